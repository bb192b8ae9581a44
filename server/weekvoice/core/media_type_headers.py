"""Refuses RFC 2231 parameters, such as `charset*=`, in the Content-Type and Accept headers.

No client needs them there, and Django's parser raises unhandled errors for malformed ones.
"""

import re
from typing import Any

from weekvoice.core.asgi import Application, Receive, Send, send_error
from weekvoice.core.errors import ApplicationError

HEADER_NAMES = (b"content-type", b"accept")
EXTENDED_PARAMETER_PATTERN = re.compile(rb";[^;,=]*\*")


def validate_media_type_headers(application: Application) -> Application:
    async def handle_request(scope: dict[str, Any], receive: Receive, send: Send) -> None:
        for name, value in scope["headers"]:
            if name in HEADER_NAMES and EXTENDED_PARAMETER_PATTERN.search(value):
                message = f"header={name.decode()} has an RFC 2231 parameter"
                await send_error(send, ApplicationError(message))
                return
        await application(scope, receive, send)

    return handle_request
