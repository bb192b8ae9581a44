"""The Graph API answers 400 to almost everything, so errors are read by subcode, then by code."""

from dataclasses import dataclass

import httpx
from pydantic import BaseModel, TypeAdapter, ValidationError

from weekvoice.integrations.errors import (
    CredentialExpiredError,
    OutcomeUnknownError,
    PermanentError,
    ProviderError,
    RetryableError,
)
from weekvoice.integrations.http import check_status
from weekvoice.integrations.networks.errors import (
    AccessDeniedError,
    DuplicatePostError,
    FailureReason,
    MediaProcessingError,
    MediaRejectedError,
)
from weekvoice.integrations.responses import parse_error_body

# The reason of code 100, which also covers an object that the token can no longer see.
INVALID_PARAMETER = "invalid_parameter"
# The reason of an Instagram error that is often returned although the post went live.
SPAM_BLOCK = "spam_block"
DUPLICATE_CODE = 506
THROTTLING_CODES = (4, 17, 32, 341, 613, 80001, 80002)
SERVER_ERROR_CODES = (-2, -1, 1, 2)


@dataclass(frozen=True)
class ErrorRule:
    numbers: tuple[int, ...]
    error_class: type[ProviderError]
    reason: str | None = None


SUBCODE_RULES = (
    ErrorRule((2207050, 1404078, 4854002), AccessDeniedError),
    ErrorRule((2207051,), OutcomeUnknownError, SPAM_BLOCK),
    ErrorRule((2207027, 2207008), MediaProcessingError),
    ErrorRule((2207003, 2207052), RetryableError, FailureReason.MEDIA_UNREACHABLE),
    ErrorRule((2207020, 2207032, 2207053), RetryableError),
    ErrorRule((1390008,), RetryableError, FailureReason.RATE_LIMITED),
    ErrorRule((2207042,), PermanentError, FailureReason.DAILY_LIMIT_REACHED),
    ErrorRule((1366046, 2207004, 2207005, 2207009, 2207026, 2207028, 2207057), MediaRejectedError),
    ErrorRule((2207010,), PermanentError, FailureReason.TEXT_TOO_LONG),
    ErrorRule((1346003, 1404082, 1404102, 2207040), PermanentError, FailureReason.CONTENT_REJECTED),
    ErrorRule((2207013,), PermanentError, "not_found"),
)
CODE_RULES = (
    ErrorRule((102, 190), CredentialExpiredError),
    ErrorRule((10, *range(200, 300)), AccessDeniedError),
    ErrorRule((100,), PermanentError, INVALID_PARAMETER),
    ErrorRule((368, 1609005), PermanentError, FailureReason.CONTENT_REJECTED),
)


class GraphError(BaseModel):
    code: int
    error_subcode: int = 0
    is_transient: bool = False


class ErrorBody(BaseModel):
    error: GraphError


class Usage(BaseModel):
    estimated_time_to_regain_access: int = 0


USAGE_HEADER = TypeAdapter(dict[str, list[Usage]])


def parse_throttling_seconds(response: httpx.Response) -> int | None:
    try:
        usages = USAGE_HEADER.validate_json(response.headers.get("X-Business-Use-Case-Usage", ""))
    except ValidationError:
        return None
    minutes = [item.estimated_time_to_regain_access for items in usages.values() for item in items]
    return 60 * max(minutes, default=0) or None


def apply_rules(rules: tuple[ErrorRule, ...], number: int, message: str) -> None:
    for rule in rules:
        if number in rule.numbers:
            raise rule.error_class(message, reason=rule.reason)


def check_response(response: httpx.Response, *, is_repeatable: bool) -> None:
    body = None if response.is_success else parse_error_body(response, ErrorBody)
    if body:
        error = body.error
        message = f"the Graph API answered code={error.code} subcode={error.error_subcode}"
        apply_rules(SUBCODE_RULES, error.error_subcode, message)
        apply_rules(CODE_RULES, error.code, message)
        if error.code == DUPLICATE_CODE:
            raise DuplicatePostError(message)
        if error.code in THROTTLING_CODES:
            raise RetryableError(
                message,
                reason=FailureReason.RATE_LIMITED,
                retry_after_seconds=parse_throttling_seconds(response),
            )
        if error.code in SERVER_ERROR_CODES or error.is_transient:
            raise RetryableError(message) if is_repeatable else OutcomeUnknownError(message)
    check_status(response, is_repeatable=is_repeatable)
