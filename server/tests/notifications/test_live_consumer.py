import json

import pytest
from asgiref.testing import ApplicationCommunicator
from channels.db import database_sync_to_async

from tests.factories import WorkspaceFactory
from weekvoice.accounts.sessions import start_session
from weekvoice.api.live.consumer import LiveConsumer
from weekvoice.notifications.live import broadcast_change, close_live_connections

pytestmark = [pytest.mark.asyncio, pytest.mark.django_db(transaction=True)]

TIMEOUT_SECONDS = 20


@pytest.fixture
def token(workspace):
    return start_session(workspace.owner).access


@pytest.fixture
def other_workspace():
    return WorkspaceFactory()


async def open_socket(**message):
    """Returns the socket and the server's answer to the authentication `message`."""
    socket = ApplicationCommunicator(LiveConsumer.as_asgi(), {"type": "websocket"})
    await socket.send_input({"type": "websocket.connect"})
    await socket.receive_output(TIMEOUT_SECONDS)
    await socket.send_input({"type": "websocket.receive", "text": json.dumps(message)})
    return socket, await socket.receive_output(TIMEOUT_SECONDS)


async def test_member_receives_only_the_changes_of_the_workspace(token, workspace, other_workspace):
    socket, _ = await open_socket(token=token)

    await database_sync_to_async(broadcast_change)(other_workspace.id, "ideas")
    await database_sync_to_async(broadcast_change)(workspace.id, "posts")

    event = json.loads((await socket.receive_output(TIMEOUT_SECONDS))["text"])
    assert event == {"type": "changed", "resource": "posts", "ids": []}


async def test_invalid_token_closes_the_socket():
    _, answer = await open_socket(token="invalid")

    assert answer["type"] == "websocket.close"


async def test_non_member_cannot_subscribe(token, other_workspace):
    _, answer = await open_socket(token=token, workspaceId=str(other_workspace.id))

    assert answer["type"] == "websocket.close"


async def test_close_live_connections_closes_an_open_socket(token, workspace):
    socket, _ = await open_socket(token=token)

    await database_sync_to_async(close_live_connections)(workspace.owner_id)

    assert (await socket.receive_output(TIMEOUT_SECONDS))["type"] == "websocket.close"
