"""Caps request bodies. Django's ASGI handler writes a whole body to disk before any view runs."""

from collections.abc import Awaitable, Callable, Mapping
from typing import Any

import orjson

from weekvoice.core.errors import RequestTooLargeError

Message = Mapping[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]
Application = Callable[[dict[str, Any], Receive, Send], Awaitable[None]]


async def send_refusal(send: Send, max_byte_count: int) -> None:
    message = f"body exceeds max_byte_count={max_byte_count}"
    body = {"code": RequestTooLargeError.code, "message": message, "details": {}, "fields": []}
    headers = [(b"content-type", b"application/json")]
    status = RequestTooLargeError.status_code
    await send({"type": "http.response.start", "status": status, "headers": headers})
    await send({"type": "http.response.body", "body": orjson.dumps(body)})


def limit_body_size(application: Application, max_byte_count: int) -> Application:
    async def handle_request(scope: dict[str, Any], receive: Receive, send: Send) -> None:
        declared_byte_count = int(dict(scope["headers"]).get(b"content-length", 0))
        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            if max(declared_byte_count, received_byte_count) <= max_byte_count:
                return message
            await send_refusal(send, max_byte_count)
            # Makes Django drop the request without a response of its own.
            return {"type": "http.disconnect"}

        await application(scope, receive_within_limit, send)

    return handle_request
