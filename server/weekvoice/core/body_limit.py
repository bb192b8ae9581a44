"""Caps request bodies. Django's ASGI handler writes a whole body to disk before any view runs."""

from typing import Any

from django.conf import settings
from django.urls import Resolver404, resolve

from weekvoice.core.asgi import Application, Message, Receive, Send, send_error
from weekvoice.core.errors import RequestTooLargeError


def is_upload_route(method: str, path: str) -> bool:
    try:
        view_class = getattr(resolve(path).func, "view_class", None)
    except Resolver404:
        return False
    media_types = [parser.media_type for parser in getattr(view_class, "parser_classes", ())]
    return method in ("POST", "PUT") and "multipart/form-data" in media_types


def find_exceeded_limit(scope: Message, byte_count: int) -> int | None:
    """Resolves the route only for a body that exceeds the limit for JSON."""
    max_byte_count: int = settings.DATA_UPLOAD_MAX_MEMORY_SIZE
    if byte_count > max_byte_count and is_upload_route(scope["method"], scope["path"]):
        max_byte_count = settings.MAX_REQUEST_BYTE_COUNT
    return max_byte_count if byte_count > max_byte_count else None


async def send_refusal(send: Send, max_byte_count: int) -> None:
    await send_error(send, RequestTooLargeError(f"body exceeds max_byte_count={max_byte_count}"))


def limit_body_size(application: Application) -> Application:
    async def handle_request(scope: dict[str, Any], receive: Receive, send: Send) -> None:
        declared_byte_count = int(dict(scope["headers"]).get(b"content-length", 0))
        if max_byte_count := find_exceeded_limit(scope, declared_byte_count):
            await send_refusal(send, max_byte_count)
            return
        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            if max_byte_count := find_exceeded_limit(scope, received_byte_count):
                await send_refusal(send, max_byte_count)
                # Makes Django drop the request without a response of its own.
                return {"type": "http.disconnect"}
            return message

        await application(scope, receive_within_limit, send)

    return handle_request
