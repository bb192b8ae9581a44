"""Rate limits and paging of the providers' JSON APIs."""

from collections.abc import Callable, Iterable, Iterator
from itertools import islice
from time import sleep
from typing import Any, TypeVar

import httpx

from weekvoice.integrations.errors import PermanentError, RetryableError
from weekvoice.integrations.http import (
    ModelT,
    build_bearer_header,
    check_status,
    parse_response,
    send_request,
)

MAX_RATE_LIMIT_RETRY_COUNT = 3
MAX_RATE_LIMIT_DELAY_SECONDS = 10
MAX_PAGE_COUNT = 250

ItemT = TypeVar("ItemT")
StatusCheck = Callable[[httpx.Response], None]


def send_with_retries(
    send: Callable[[], httpx.Response], check: StatusCheck = check_status
) -> httpx.Response:
    """Waits for a short rate limit to end. A longer one is raised, and the sync is rescheduled."""
    retry_count = 0
    while True:
        response = send()
        try:
            check(response)
        except RetryableError as error:
            retry_count += 1
            delay_seconds = error.retry_after_seconds or 2**retry_count
            if (
                error.reason != "rate_limited"
                or retry_count > MAX_RATE_LIMIT_RETRY_COUNT
                or delay_seconds > MAX_RATE_LIMIT_DELAY_SECONDS
            ):
                raise
            sleep(delay_seconds)
        else:
            return response


def fetch_json(
    url: str,
    access_token: str,
    model: type[ModelT],
    *,
    method: str = "GET",
    check: StatusCheck = check_status,
    **options: Any,
) -> ModelT:
    headers = {**build_bearer_header(access_token), **options.pop("headers", {})}
    response = send_with_retries(
        lambda: send_request(method, url, headers=headers, **options), check
    )
    return parse_response(response, model)


def iterate_items(fetch_page: Callable[[str], tuple[list[ItemT], str | None]]) -> Iterator[ItemT]:
    """`fetch_page` maps a cursor, at first empty, to its items and the next cursor.

    Only a missing cursor ends the list: an empty page can have a successor.
    """
    cursor = ""
    for _ in range(MAX_PAGE_COUNT):
        items, next_cursor = fetch_page(cursor)
        yield from items
        if not next_cursor:
            return
        cursor = next_cursor
    message = f"the list exceeds MAX_PAGE_COUNT={MAX_PAGE_COUNT}"
    raise PermanentError(message, reason="response_too_large")


def add_cursor(parameters: dict[str, Any], name: str, cursor: str) -> dict[str, Any]:
    return {**parameters, name: cursor} if cursor else parameters


def take_items(items: Iterable[ItemT], limit: int) -> tuple[list[ItemT], bool]:
    """Returns the first `limit` items, and whether there are more."""
    taken_items = list(islice(items, limit + 1))
    return taken_items[:limit], len(taken_items) > limit
