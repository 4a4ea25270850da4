"""The caller's own account, photo and blocks, and the signed route that serves photos."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Response, UploadFile
from limits import RateLimitItemPerDay, RateLimitItemPerHour

from esquina.auth.dependencies import CurrentCaller
from esquina.core.body_limit import MAX_BODY_BYTES
from esquina.core.runtime import CurrentRuntime
from esquina.use_cases import block_user as block_user_use_case
from esquina.use_cases.delete_account import delete_account
from esquina.users import blocks, photos, service
from esquina.users.presenters import present_account
from esquina.users.schemas import Account, AccountUpdate, BlockedUserPage, ProfileUpdate

PHOTO_RATE_LIMIT = RateLimitItemPerHour(30, namespace="photos")
BLOCK_RATE_LIMIT = RateLimitItemPerDay(100, namespace="blocks")

UserId = Annotated[UUID, Path(alias="userId")]

router = APIRouter(tags=["users"])


@router.get("/me")
def get_me(caller: CurrentCaller) -> Account:
    with caller.begin_transaction() as (_, user):
        service.record_activity(user)
        return present_account(user)


@router.put("/me")
def update_profile(profile: ProfileUpdate, caller: CurrentCaller) -> Account:
    with caller.begin_transaction() as (session, user):
        service.update_profile(session, user, profile)
        return present_account(user)


@router.patch("/me")
def update_account(changes: AccountUpdate, caller: CurrentCaller) -> Account:
    with caller.begin_transaction() as (_, user):
        service.update_account(user, changes)
        return present_account(user)


@router.delete("/me", status_code=204)
def delete_me(caller: CurrentCaller) -> None:
    with caller.begin_transaction() as (session, user):
        delete_account(session, caller.runtime.settings, user)


@router.put("/me/photo", max_body_size=photos.MAX_PHOTO_BYTES + MAX_BODY_BYTES)
def upload_photo(photo: UploadFile, caller: CurrentCaller) -> Account:
    with caller.begin_transaction(PHOTO_RATE_LIMIT) as (session, user):
        photos.save_photo(session, caller.runtime.settings, user, photo.file)
        return present_account(user)


@router.delete("/me/photo")
def delete_photo(caller: CurrentCaller) -> Account:
    with caller.begin_transaction() as (session, user):
        photos.delete_photo(session, caller.runtime.settings, user)
        return present_account(user)


@router.get(
    "/users/{userId}/photo",
    response_class=Response,
    responses={200: {"content": {"image/jpeg": {}}}},
)
def get_photo(user_id: UserId, token: str, runtime: CurrentRuntime) -> Response:
    """The target of a `photoUrl`, whose signed `token` takes the place of a session."""
    with runtime.begin_transaction() as session:
        content = photos.read_photo(session, runtime.settings, user_id, token)
    headers = {"Cache-Control": "private, max-age=86400"}
    return Response(content, media_type="image/jpeg", headers=headers)


@router.get("/blocks")
def list_blocks(caller: CurrentCaller) -> BlockedUserPage:
    with caller.begin_transaction() as (session, user):
        return BlockedUserPage(items=blocks.list_blocked_users(session, user))


@router.put("/blocks/{userId}", status_code=204)
def block_user(user_id: UserId, caller: CurrentCaller) -> None:
    with caller.begin_transaction(BLOCK_RATE_LIMIT) as (session, user):
        block_user_use_case.block_user(session, user, user_id)


@router.delete("/blocks/{userId}", status_code=204)
def unblock_user(user_id: UserId, caller: CurrentCaller) -> None:
    with caller.begin_transaction() as (session, user):
        blocks.delete_block(session, user, user_id)
