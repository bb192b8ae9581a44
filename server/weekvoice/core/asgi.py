"""What the ASGI wrappers that run before Django share."""

from collections.abc import Awaitable, Callable, Mapping
from typing import Any

import orjson

from weekvoice.core.errors import ApplicationError, build_error_body

Message = Mapping[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]
Application = Callable[[dict[str, Any], Receive, Send], Awaitable[None]]


async def send_error(send: Send, error: ApplicationError) -> None:
    body = build_error_body(error)
    headers = [(b"content-type", b"application/json")]
    await send({"type": "http.response.start", "status": error.status_code, "headers": headers})
    await send({"type": "http.response.body", "body": orjson.dumps(body)})
