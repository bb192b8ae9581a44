"""Authorization and the error format that all Google APIs share."""

import httpx
from pydantic import BaseModel

from weekvoice.integrations.errors import CredentialExpiredError, RetryableError
from weekvoice.integrations.http import check_status
from weekvoice.integrations.oauth.provider import OAuthProvider
from weekvoice.integrations.responses import parse_error_body

RATE_LIMIT_REASONS = {"rateLimitExceeded", "userRateLimitExceeded"}


class GoogleProvider(OAuthProvider):
    """A subclass sets `name` and `scopes`."""

    client_name = "google"
    authorization_endpoint = ("google_accounts", "/o/oauth2/v2/auth")
    token_endpoint = ("google_oauth", "/token")
    uses_pkce = True
    # Without `prompt=consent`, only the user's first consent returns a refresh token.
    extra_authorization_parameters = {"access_type": "offline", "prompt": "consent select_account"}

    def get_required_scopes(self) -> tuple[str, ...]:
        return self.get_scopes()


class ErrorItem(BaseModel):
    reason: str = ""


class ErrorDetail(BaseModel):
    errors: list[ErrorItem] = []


class ErrorResponse(BaseModel):
    error: ErrorDetail


def read_google_error_reasons(response: httpx.Response) -> set[str]:
    body = parse_error_body(response, ErrorResponse)
    return {item.reason for item in body.error.errors} if body else set()


def check_google_status(response: httpx.Response, *, is_repeatable: bool = True) -> None:
    """Like `check_status`, but Google also reports rate limits and lost scopes as 403."""
    if response.status_code == httpx.codes.FORBIDDEN:
        reasons = read_google_error_reasons(response)
        message = f"host={response.url.host} answered status=403 reasons={sorted(reasons)}"
        if reasons & RATE_LIMIT_REASONS:
            raise RetryableError(message, reason="rate_limited")
        if "insufficientPermissions" in reasons:
            raise CredentialExpiredError(message)
    check_status(response, is_repeatable=is_repeatable)
