"""Events for open WebSockets. Delivery is best effort: clients refetch after a reconnect."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

import orjson
from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import transaction


def get_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"


def get_workspace_group(workspace_id: UUID) -> str:
    return f"workspace.{workspace_id}"


def send_after_commit(group: str, message: dict[str, Any]) -> None:
    def send_message() -> None:
        async_to_sync(get_channel_layer().group_send)(group, message)

    transaction.on_commit(send_message, robust=True)


def send_event(group: str, event: dict[str, Any]) -> None:
    # The channel layer's own encoding has no UUID or date type.
    send_after_commit(group, {"type": "forward.event", "json": orjson.dumps(event)})


def broadcast_change(workspace_id: UUID, resource: str, ids: Iterable[UUID] = ()) -> None:
    """Makes the members' apps refetch `resource`, which is an OpenAPI tag such as `posts`."""
    event = {"type": "changed", "resource": resource, "ids": list(ids)}
    send_event(get_workspace_group(workspace_id), event)


def close_live_connections(user_id: UUID) -> None:
    """Closes the user's WebSockets, so that each has to authenticate again."""
    send_after_commit(get_user_group(user_id), {"type": "close.connection"})
