"""Requests to TikTok's API. Every response has an `error`, whose code is `ok` on success."""

from dataclasses import dataclass, field
from typing import Any, Generic

import httpx
from pydantic import BaseModel

from weekvoice.integrations.errors import CredentialExpiredError, PermanentError
from weekvoice.integrations.http import (
    ModelT,
    build_bearer_header,
    build_url,
    check_status,
    parse_response,
    send_request,
)
from weekvoice.integrations.networks.errors import AccessDeniedError, FailureReason
from weekvoice.integrations.responses import parse_error_body

ACCESS_ERROR_CODES = (
    "scope_not_authorized",
    "scope_permission_missed",
    "spam_risk_user_banned_from_posting",
)
REASONS_BY_ERROR_CODE = {
    "invalid_file_upload": FailureReason.MEDIA_REJECTED,
    "privacy_level_option_mismatch": FailureReason.OPTIONS_REJECTED,
    "reached_active_user_cap": FailureReason.DAILY_LIMIT_REACHED,
    "spam_risk_too_many_pending_share": FailureReason.DAILY_LIMIT_REACHED,
    "spam_risk_too_many_posts": FailureReason.DAILY_LIMIT_REACHED,
    "unaudited_client_can_only_post_to_private_accounts": FailureReason.APP_NOT_APPROVED,
}


class ErrorDetail(BaseModel):
    code: str


class ErrorBody(BaseModel):
    error: ErrorDetail


class Envelope(BaseModel, Generic[ModelT]):
    data: ModelT


def check_response(response: httpx.Response) -> None:
    """Posting caps and bans can arrive with status 200."""
    body = parse_error_body(response, ErrorBody)
    code = body.error.code if body else "ok"
    message = f"TikTok answered status={response.status_code} code={code}"
    if code == "access_token_invalid":
        raise CredentialExpiredError(message)
    if code in ACCESS_ERROR_CODES:
        raise AccessDeniedError(message)
    if code in REASONS_BY_ERROR_CODE:
        raise PermanentError(message, reason=REASONS_BY_ERROR_CODE[code])
    check_status(response)
    if code != "ok":
        raise PermanentError(message)


@dataclass(frozen=True)
class TikTokClient:
    """Every call is safe to repeat, because only the last chunk of an upload creates a post."""

    access_token: str = field(repr=False)

    def send_request(
        self,
        method: str,
        path: str,
        model: type[Envelope[ModelT]],
        *,
        fields: str = "",
        json: Any = None,
    ) -> ModelT:
        headers = build_bearer_header(self.access_token)
        headers["Content-Type"] = "application/json; charset=UTF-8"
        response = send_request(
            method,
            build_url("tiktok", path),
            headers=headers,
            params={"fields": fields} if fields else None,
            json=json,
        )
        check_response(response)
        return parse_response(response, model).data
