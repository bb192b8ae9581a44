import asyncio
from typing import Any

import orjson
from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from rest_framework import serializers
from rest_framework.exceptions import APIException

from weekvoice.accounts.sessions import get_session
from weekvoice.api.common.json_codec import decode_json, encode_json
from weekvoice.api.common.serializers import Serializer, validate_data
from weekvoice.core.errors import ApplicationError
from weekvoice.notifications.live import get_user_group, get_workspace_group
from weekvoice.workspaces.models import Membership
from weekvoice.workspaces.selectors import get_membership

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHENTICATED_CLOSE_CODE = 4401


class AuthenticationSerializer(Serializer):
    token = serializers.CharField(max_length=2000)
    workspace_id = serializers.UUIDField(default=None, allow_null=True)


def authenticate_message(text: str) -> Membership:
    message = validate_data(AuthenticationSerializer(data=decode_json(text)))
    return get_membership(get_session(message["token"]).user, message["workspace_id"])


class LiveConsumer(AsyncWebsocketConsumer):
    """The client sends one message, `{token, workspaceId}`, and from then on only listens.

    The token travels in a message because a URL would end up in access logs.
    """

    groups: list[str]

    async def connect(self) -> None:
        self.timeout_task = asyncio.create_task(self.close_after_timeout())
        await self.accept()

    async def disconnect(self, code: int) -> None:
        self.timeout_task.cancel()

    async def close_after_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        await self.close(UNAUTHENTICATED_CLOSE_CODE)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.groups:
            return
        try:
            membership = await database_sync_to_async(authenticate_message)(text_data or "")
        except (ApplicationError, APIException):
            await self.close(UNAUTHENTICATED_CLOSE_CODE)
            return
        self.timeout_task.cancel()
        self.groups = [
            get_user_group(membership.user_id),
            get_workspace_group(membership.workspace_id),
        ]
        for group in self.groups:
            await self.channel_layer.group_add(group, self.channel_name)
        await self.send_event({"type": "ready"})

    async def send_event(self, event: dict[str, Any]) -> None:
        await self.send(encode_json(event).decode())

    async def forward_event(self, message: dict[str, Any]) -> None:
        await self.send_event(orjson.loads(message["json"]))

    async def close_connection(self, _message: dict[str, Any]) -> None:
        await self.close(UNAUTHENTICATED_CLOSE_CODE)
