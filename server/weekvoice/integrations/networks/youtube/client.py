"""Requests to the YouTube Data API, and the meaning of its error reasons."""

from collections.abc import Iterator
from dataclasses import dataclass, field
from typing import Any, Generic

import httpx

from weekvoice.integrations.errors import PermanentError
from weekvoice.integrations.fetching import add_cursor, iterate_items
from weekvoice.integrations.http import (
    ModelT,
    build_bearer_header,
    build_url,
    parse_response,
    send_request,
)
from weekvoice.integrations.networks.errors import AccessDeniedError, FailureReason
from weekvoice.integrations.oauth.google import check_google_status, read_google_error_reasons
from weekvoice.integrations.responses import CamelCaseModel

PAGE_SIZE = 50
ACCESS_REASONS = {"authenticatedUserAccountSuspended", "forbidden", "youtubeSignupRequired"}
DAILY_LIMIT_REASONS = {"dailyLimitExceeded", "quotaExceeded", "uploadLimitExceeded"}
# The daily upload quota shares the reason `rateLimitExceeded` with short-lived limits.
DAILY_UPLOAD_QUOTA_NAME = "defaultVideoInsertPerDayPerProject"
METADATA_REASONS = {
    "invalidCategoryId",
    "invalidDescription",
    "invalidTags",
    "invalidTitle",
    "invalidVideoMetadata",
}


class ItemList(CamelCaseModel, Generic[ModelT]):
    items: list[ModelT] = []
    next_page_token: str = ""


def check_response(response: httpx.Response, *, is_repeatable: bool = True) -> None:
    if response.is_client_error:
        reasons = read_google_error_reasons(response)
        message = f"YouTube answered status={response.status_code} reasons={sorted(reasons)}"
        if reasons & ACCESS_REASONS:
            raise AccessDeniedError(message)
        if reasons & DAILY_LIMIT_REASONS or DAILY_UPLOAD_QUOTA_NAME in response.text:
            raise PermanentError(message, reason=FailureReason.DAILY_LIMIT_REACHED)
        if reasons & METADATA_REASONS:
            raise PermanentError(message, reason=FailureReason.OPTIONS_REJECTED)
        if response.status_code == httpx.codes.NOT_FOUND:
            raise PermanentError(message, reason="not_found")
    check_google_status(response, is_repeatable=is_repeatable)


@dataclass(frozen=True)
class YouTubeClient:
    access_token: str = field(repr=False)

    def fetch_list(
        self, path: str, model: type[ItemList[ModelT]], **parameters: Any
    ) -> ItemList[ModelT]:
        headers = build_bearer_header(self.access_token)
        url = build_url("youtube", path)
        response = send_request("GET", url, headers=headers, params=parameters)
        check_response(response)
        return parse_response(response, model)

    def iterate_items(
        self, path: str, model: type[ItemList[ModelT]], **parameters: Any
    ) -> Iterator[ModelT]:
        def fetch_page(cursor: str) -> tuple[list[ModelT], str | None]:
            query = add_cursor(parameters, "pageToken", cursor)
            page = self.fetch_list(path, model, maxResults=PAGE_SIZE, **query)
            return page.items, page.next_page_token

        return iterate_items(fetch_page)
