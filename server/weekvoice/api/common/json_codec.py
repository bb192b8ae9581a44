"""JSON with camelCase keys on the wire and snake_case keys in Python.

Every key is converted, so data never serves as a key: use a list of objects instead.
"""

import re
from collections.abc import Mapping
from functools import lru_cache
from typing import IO, Any

import orjson
from django.conf import settings
from rest_framework.exceptions import ParseError
from rest_framework.parsers import BaseParser
from rest_framework.renderers import BaseRenderer

from weekvoice.core.errors import RequestTooLargeError

MAX_JSON_DEPTH = 16
MAX_KEY_LENGTH = 100
CONTAINER_TYPES = (dict, list)


@lru_cache(maxsize=2048)
def convert_to_camel_case(name: str) -> str:
    return re.sub(r"_([a-z0-9])", lambda match: match[1].upper(), name)


def convert_to_snake_case(name: str) -> str:
    if len(name) > MAX_KEY_LENGTH:
        raise ParseError(f"key length {len(name)} exceeds MAX_KEY_LENGTH={MAX_KEY_LENGTH}")
    return re.sub(r"[A-Z]", lambda match: f"_{match[0].lower()}", name)


def camelize_keys(value: Any) -> Any:
    if isinstance(value, dict):
        # Most items are scalars, and a call for each slows a long list down.
        return {
            convert_to_camel_case(key): camelize_keys(item)
            if isinstance(item, CONTAINER_TYPES)
            else item
            for key, item in value.items()
        }
    if isinstance(value, list):
        return [camelize_keys(item) for item in value]
    return value


def decode_value(value: Any, depth: int = 0) -> Any:
    """Converts keys to snake_case. Refuses deep nesting and NUL, which PostgreSQL cannot store."""
    if depth > MAX_JSON_DEPTH:
        raise ParseError(f"nesting exceeds MAX_JSON_DEPTH={MAX_JSON_DEPTH}")
    if isinstance(value, dict):
        return {
            convert_to_snake_case(decode_value(key)): decode_value(item, depth + 1)
            for key, item in value.items()
        }
    if isinstance(value, list):
        return [decode_value(item, depth + 1) for item in value]
    if isinstance(value, str) and "\0" in value:
        raise ParseError("a string contains a NUL character")
    return value


def decode_json(body: bytes | str) -> Any:
    try:
        return decode_value(orjson.loads(body))
    except orjson.JSONDecodeError as error:
        raise ParseError(f"body is not valid JSON: {error}") from None


def encode_json(value: Any) -> bytes:
    return orjson.dumps(camelize_keys(value), option=orjson.OPT_UTC_Z)


class CamelCaseParser(BaseParser):
    media_type = "application/json"

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        max_byte_count = settings.DATA_UPLOAD_MAX_MEMORY_SIZE
        body = stream.read(max_byte_count + 1)
        if len(body) > max_byte_count:
            raise RequestTooLargeError(f"body exceeds max_byte_count={max_byte_count}")
        return decode_json(body)


class CamelCaseRenderer(BaseRenderer):
    media_type = "application/json"
    format = "json"
    charset = None

    def render(
        self,
        data: Any,
        accepted_media_type: str | None = None,
        renderer_context: Mapping[str, Any] | None = None,
    ) -> bytes:
        return b"" if data is None else encode_json(data)
