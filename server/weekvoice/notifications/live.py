"""Events for open WebSockets. Delivery is best effort: clients refetch after a reconnect."""

import asyncio
from collections.abc import Iterable, Mapping
from functools import cache
from threading import Thread
from typing import Any
from uuid import UUID

import orjson
from channels.layers import get_channel_layer
from django.db import transaction


def get_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"


def get_workspace_group(workspace_id: UUID) -> str:
    return f"workspace.{workspace_id}"


@cache
def get_sender_loop() -> asyncio.AbstractEventLoop:
    """Returns an event loop that runs as long as the process.

    The channel layer keeps its Redis connections per loop. In a worker, `async_to_sync` would
    create a loop, and so a connection, for every message.
    """
    loop = asyncio.new_event_loop()
    Thread(target=loop.run_forever, name="live-events", daemon=True).start()
    return loop


def send_after_commit(messages_by_group: Mapping[str, dict[str, Any]]) -> None:
    def send_messages() -> None:
        for group, message in messages_by_group.items():
            coroutine = get_channel_layer().group_send(group, message)
            asyncio.run_coroutine_threadsafe(coroutine, get_sender_loop()).result()

    transaction.on_commit(send_messages, robust=True)


def build_message(event: dict[str, Any]) -> dict[str, Any]:
    # The channel layer's own encoding has no UUID or date type.
    return {"type": "forward.event", "json": orjson.dumps(event)}


def send_event(group: str, event: dict[str, Any]) -> None:
    send_after_commit({group: build_message(event)})


def broadcast_changes(resource: str, ids_by_workspace: Mapping[UUID, Iterable[UUID]]) -> None:
    messages_by_group = {}
    for workspace_id, ids in ids_by_workspace.items():
        event = {"type": "changed", "resource": resource, "ids": list(ids)}
        messages_by_group[get_workspace_group(workspace_id)] = build_message(event)
    send_after_commit(messages_by_group)


def broadcast_change(workspace_id: UUID, resource: str, ids: Iterable[UUID] = ()) -> None:
    """Makes the members' apps refetch `resource`, which is an OpenAPI tag such as `posts`."""
    broadcast_changes(resource, {workspace_id: ids})


def close_live_connections(user_id: UUID) -> None:
    """Closes the user's WebSockets, so that each has to authenticate again."""
    send_after_commit({get_user_group(user_id): {"type": "close.connection"}})
