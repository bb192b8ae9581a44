"""The HTTP client of every adapter. User-supplied URLs go through `public_http` instead."""

from datetime import UTC, datetime
from email.utils import parsedate_to_datetime
from functools import cache
from http.cookiejar import CookieJar, DefaultCookiePolicy
from typing import Any, TypeVar

import httpx
from django.conf import settings
from pydantic import BaseModel, ValidationError

from weekvoice.integrations.errors import (
    CredentialExpiredError,
    OutcomeUnknownError,
    PermanentError,
    RetryableError,
)

REQUEST_TIMEOUT = httpx.Timeout(30, connect=10)
USER_AGENT = "Weekvoice/1.0"

ModelT = TypeVar("ModelT", bound=BaseModel)


@cache
def get_client() -> httpx.Client:
    return httpx.Client(
        timeout=REQUEST_TIMEOUT,
        headers={"User-Agent": USER_AGENT},
        # The client serves every account, so it must not carry cookies between requests.
        cookies=CookieJar(DefaultCookiePolicy(allowed_domains=[])),
    )


def build_url(provider_name: str, path: str = "") -> str:
    return f"{settings.PROVIDER_URLS[provider_name]}{path}"


def build_bearer_header(access_token: str) -> dict[str, str]:
    return {"Authorization": f"Bearer {access_token}"}


def send_request(
    method: str, url: str, *, is_repeatable: bool = True, **options: Any
) -> httpx.Response:
    """Sends one request with httpx `options` and returns the response, whatever its status.

    Pass `is_repeatable=False` for a request that creates something: a transport failure after
    the connection was made then raises `OutcomeUnknownError` instead of `RetryableError`.
    """
    try:
        return get_client().request(method, url, **options)
    except httpx.RequestError as error:
        message = f"{method} to host={error.request.url.host} failed with {type(error).__name__}"
        is_unsent = isinstance(error, httpx.ConnectError | httpx.ConnectTimeout | httpx.PoolTimeout)
        if is_repeatable or is_unsent:
            raise RetryableError(message) from None
        raise OutcomeUnknownError(message) from None


def parse_retry_after(response: httpx.Response) -> float | None:
    """Returns the delay in seconds of a `Retry-After` header, given as seconds or an HTTP date."""
    value = response.headers.get("Retry-After", "")
    if value.isdecimal():
        return float(value)
    try:
        retry_at: datetime = parsedate_to_datetime(value)
    except ValueError:
        return None
    return max(0.0, retry_at.timestamp() - datetime.now(UTC).timestamp())


def check_status(response: httpx.Response, *, is_repeatable: bool = True) -> None:
    """Raises the usual error for a failure status. Adapters check provider-specific codes first."""
    if response.is_success:
        return
    message = f"host={response.url.host} answered status={response.status_code}"
    retry_after_seconds = parse_retry_after(response)
    if response.status_code == httpx.codes.UNAUTHORIZED:
        raise CredentialExpiredError(message)
    if response.status_code == httpx.codes.TOO_MANY_REQUESTS:
        raise RetryableError(
            message, reason="rate_limited", retry_after_seconds=retry_after_seconds
        )
    if not response.is_server_error:
        raise PermanentError(message)
    if is_repeatable:
        raise RetryableError(message, retry_after_seconds=retry_after_seconds)
    raise OutcomeUnknownError(message)


def parse_response(
    response: httpx.Response, model: type[ModelT], *, is_repeatable: bool = True
) -> ModelT:
    """Checks the status of `response` and validates its JSON body against `model`."""
    check_status(response, is_repeatable=is_repeatable)
    try:
        return model.model_validate_json(response.content)
    except ValidationError:
        message = f"response of host={response.url.host} does not match model={model.__name__}"
        if is_repeatable:
            raise RetryableError(message, reason="malformed_response") from None
        raise OutcomeUnknownError(message) from None
