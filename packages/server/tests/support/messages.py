"""Shortcuts for arranging and reading chats."""

from uuid import uuid4

from tests.support.api_user import read_json


def build_message_body(request_id, body="I’m at the corner"):
    return {"id": str(uuid4()), "requestId": request_id, "body": body}


def post_message(user, request_id, body="I’m at the corner"):
    return user.post("/messages", json=build_message_body(request_id, body))


def send_message(user, request_id, body="I’m at the corner"):
    return read_json(post_message(user, request_id, body))


def list_bodies(user, request_id, **params):
    return [item["body"] for item in user.list_items("/messages", requestId=request_id, **params)]


def get_chat(user, request_id):
    return read_json(user.get(f"/chats/{request_id}"))


def mark_read(user, message):
    path = f"/chats/{message['requestId']}/read"
    return read_json(user.post(path, json={"sequence": message["sequence"]}))
