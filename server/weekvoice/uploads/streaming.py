"""File responses for ASGI, where Django's `FileResponse` would load the whole file into memory."""

import re
from collections.abc import AsyncIterator
from http import HTTPStatus

from asgiref.sync import sync_to_async
from django.core.files import File
from django.http import HttpRequest, HttpResponse, HttpResponseBase, StreamingHttpResponse

from weekvoice.core.database import release_connection

CHUNK_BYTE_COUNT = 512 * 1024
SINGLE_RANGE_PATTERN = re.compile(r"bytes=([0-9]{1,18})?-([0-9]{1,18})?")


def parse_byte_range(header: str, byte_count: int) -> range | None:
    """Returns the requested offsets, empty if unsatisfiable, or None to ignore `header`."""
    match = SINGLE_RANGE_PATTERN.fullmatch(header)
    if match is None or not any(match.groups()):
        return None
    first, last = match.groups()
    if first is None:
        return range(max(0, byte_count - int(last)), byte_count)
    return range(int(first), byte_count if last is None else min(byte_count, int(last) + 1))


async def read_chunks(file: "File[bytes]", offsets: range) -> AsyncIterator[bytes]:
    with await sync_to_async(file.open)("rb"):
        await sync_to_async(file.seek)(offsets.start)
        for offset in offsets[::CHUNK_BYTE_COUNT]:
            yield await sync_to_async(file.read)(min(CHUNK_BYTE_COUNT, offsets.stop - offset))


def build_file_response(
    request: HttpRequest, file: "File[bytes]", content_type: str
) -> HttpResponseBase:
    """Streams `file`, or the part that the Range header names, without a database connection."""
    release_connection()
    byte_count = file.size
    headers = {"Accept-Ranges": "bytes"}
    offsets = parse_byte_range(request.headers.get("Range", ""), byte_count)
    if offsets is None:
        status, offsets = HTTPStatus.OK, range(byte_count)
    elif len(offsets) > 0:
        status = HTTPStatus.PARTIAL_CONTENT
        headers["Content-Range"] = f"bytes {offsets[0]}-{offsets[-1]}/{byte_count}"
    else:
        headers["Content-Range"] = f"bytes */{byte_count}"
        return HttpResponse(status=HTTPStatus.REQUESTED_RANGE_NOT_SATISFIABLE, headers=headers)
    headers["Content-Length"] = str(len(offsets))
    if request.method == "HEAD":
        return HttpResponse(status=status, content_type=content_type, headers=headers)
    return StreamingHttpResponse(
        read_chunks(file, offsets), status=status, content_type=content_type, headers=headers
    )
