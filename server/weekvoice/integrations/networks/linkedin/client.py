"""Requests to LinkedIn's Rest.li API, and the meaning of its errors."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, field
from typing import Any, Generic
from urllib.parse import quote

import httpx
from django.conf import settings
from pydantic import BaseModel

from weekvoice.integrations.errors import PermanentError, RetryableError
from weekvoice.integrations.fetching import iterate_items
from weekvoice.integrations.http import (
    ModelT,
    build_bearer_header,
    build_url,
    check_status,
    parse_response,
    send_request,
)
from weekvoice.integrations.networks.errors import (
    AccessDeniedError,
    DuplicatePostError,
    FailureReason,
    MediaProcessingError,
    MediaRejectedError,
)
from weekvoice.integrations.networks.types import RemotePost
from weekvoice.integrations.responses import parse_error_body

PAGE_SIZE = 50
DUPLICATE_PATTERN = re.compile(r"duplicate of (urn:li:(?:share|ugcPost):\d+)")


class ErrorBody(BaseModel):
    code: str = ""
    message: str = ""


class PagingLink(BaseModel):
    rel: str
    href: str


class Paging(BaseModel):
    start: int = 0
    count: int = PAGE_SIZE
    total: int = 0
    links: list[PagingLink] = []


class Collection(BaseModel, Generic[ModelT]):
    elements: list[ModelT]
    paging: Paging = Paging()

    def find_next_start(self) -> str | None:
        """Any page can have fewer than `count` elements, so their number is not an offset."""
        for link in self.paging.links:
            if link.rel == "next":
                return dict(httpx.URL(link.href).params).get("start")
        next_start = self.paging.start + self.paging.count
        return str(next_start) if self.elements and next_start < self.paging.total else None


def encode_urn(urn: str) -> str:
    return quote(urn, safe="")


def build_post_url(post_urn: str) -> str:
    return build_url("linkedin_web", f"/feed/update/{post_urn}/")


def check_response(response: httpx.Response, *, is_repeatable: bool) -> None:
    if response.is_client_error:
        error = parse_error_body(response, ErrorBody) or ErrorBody()
        message = f"LinkedIn answered status={response.status_code} code={error.code}"
        if duplicate := DUPLICATE_PATTERN.search(error.message):
            post_urn = duplicate[1]
            raise DuplicatePostError(message, RemotePost(post_urn, build_post_url(post_urn)))
        match response.status_code, error.code:
            case httpx.codes.UPGRADE_REQUIRED, _:
                message = f"LINKEDIN_API_VERSION={settings.LINKEDIN_API_VERSION} is not active"
                raise PermanentError(message, reason=FailureReason.API_VERSION_RETIRED)
            case httpx.codes.FORBIDDEN, _:
                raise AccessDeniedError(message)
            case httpx.codes.NOT_FOUND, _:
                raise PermanentError(message, reason="not_found")
            case httpx.codes.CONFLICT, _:
                raise RetryableError(message)
            case _, "DUPLICATE_POST":
                raise DuplicatePostError(message)
            case _, "FIELD_LENGTH_TOO_LONG":
                raise PermanentError(message, reason=FailureReason.TEXT_TOO_LONG)
            case _, "MEDIA_ASSET_WAITING_UPLOAD":
                raise MediaProcessingError(message)
            case _, "MEDIA_ASSET_PROCESSING_FAILED":
                raise MediaRejectedError(message)
    check_status(response, is_repeatable=is_repeatable)


@dataclass(frozen=True)
class LinkedInClient:
    """A `path` includes its query, because Rest.li needs `List(a,b)` unencoded and URNs encoded."""

    access_token: str = field(repr=False)

    def send_request(
        self, method: str, path: str, *, json: Any = None, is_repeatable: bool = True
    ) -> httpx.Response:
        headers = build_bearer_header(self.access_token) | {"X-Restli-Protocol-Version": "2.0.0"}
        if path.startswith("/rest/"):
            headers["Linkedin-Version"] = settings.LINKEDIN_API_VERSION
        url = build_url("linkedin", path)
        response = send_request(
            method, url, headers=headers, json=json, is_repeatable=is_repeatable
        )
        check_response(response, is_repeatable=is_repeatable)
        return response

    def fetch_entity(self, path: str, model: type[ModelT]) -> ModelT:
        return parse_response(self.send_request("GET", path), model)

    def iterate_elements(self, path: str, model: type[Collection[ModelT]]) -> Iterator[ModelT]:
        prefix = f"{path}&" if "?" in path else f"{path}?"

        def fetch_page(cursor: str) -> tuple[list[ModelT], str | None]:
            page = self.fetch_entity(f"{prefix}start={cursor or 0}&count={PAGE_SIZE}", model)
            return page.elements, page.find_next_start()

        return iterate_items(fetch_page)
