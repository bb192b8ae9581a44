"""Writes an export to a temporary file, so neither memory nor a connection is held to send it."""

from tempfile import TemporaryFile
from typing import IO

from django.core.files import File
from django.http import StreamingHttpResponse
from django.utils import timezone

from weekvoice.accounts.models import User
from weekvoice.api.common.json_codec import convert_to_camel_case, encode_json
from weekvoice.core.database import release_connection
from weekvoice.privacy.export import EXPORT_TABLES, read_rows
from weekvoice.uploads.streaming import read_chunks


def write_export(file: IO[bytes], user: User) -> None:
    """Writes one JSON object with a list per table and a line per row."""
    file.write(b'{"exportedAt":' + encode_json(timezone.now()))
    for table in EXPORT_TABLES:
        file.write(f',\n"{convert_to_camel_case(table.name)}":['.encode())
        for index, row in enumerate(read_rows(table, user)):
            file.write((b",\n" if index else b"\n") + encode_json(row))
        file.write(b"]")
    file.write(b"}\n")


def build_export_response(user: User) -> StreamingHttpResponse:
    file = TemporaryFile()  # noqa: SIM115 (read_chunks closes it)
    write_export(file, user)
    release_connection()
    byte_count = file.tell()
    headers = {
        "Content-Type": "application/json",
        "Content-Length": str(byte_count),
        "Content-Disposition": 'attachment; filename="weekvoice-export.json"',
    }
    return StreamingHttpResponse(read_chunks(File(file), range(byte_count)), headers=headers)
