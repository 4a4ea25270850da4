from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from esquina.auth.dependencies import CurrentCaller
from esquina.messages import badges, chats, schemas, service
from esquina.messages.presenters import present_chat

router = APIRouter(tags=["messages"])

RequestId = Annotated[UUID, Path(alias="requestId")]


@router.get("/messages")
def list_messages(
    query: Annotated[schemas.MessageQuery, Query()], caller: CurrentCaller
) -> schemas.MessagePage:
    """List a chat's messages, newest first."""
    with caller.begin_transaction() as (session, user):
        messages, next_cursor = service.list_messages(session, user, query)
    items = [schemas.Message.model_validate(message) for message in messages]
    return schemas.MessagePage(items=items, next_cursor=next_cursor)


@router.post("/messages", status_code=201)
def send_message(body: schemas.MessageCreate, caller: CurrentCaller) -> schemas.Message:
    """Send a message. Repeating an `id` returns the stored message."""
    with caller.begin_transaction(service.MESSAGE_RATE_LIMIT) as (session, user):
        return schemas.Message.model_validate(service.send_message(session, user, body))


@router.get("/chats/{requestId}")
def get_chat(request_id: RequestId, caller: CurrentCaller) -> schemas.Chat:
    with caller.begin_transaction() as (session, user):
        return present_chat(session, user, chats.get_chat(session, user, request_id))


@router.post("/chats/{requestId}/read")
def mark_chat_read(
    request_id: RequestId, body: schemas.ChatReadMarker, caller: CurrentCaller
) -> schemas.Badges:
    """Mark messages as read, and return the badges that remain."""
    with caller.begin_transaction() as (session, user):
        service.mark_chat_read(session, user, request_id, body.sequence)
        return badges.get_badges(session, user)


@router.get("/badges")
def get_badges(caller: CurrentCaller) -> schemas.Badges:
    with caller.begin_transaction() as (session, user):
        return badges.get_badges(session, user)
