"""Requests to Buffer's GraphQL API, which reports most errors with status 200."""

from dataclasses import dataclass, field
from typing import Any, Generic

import httpx
from pydantic import BaseModel

from weekvoice.integrations.errors import (
    CredentialExpiredError,
    OutcomeUnknownError,
    RetryableError,
)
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


class ErrorExtensions(BaseModel):
    code: str = ""


class GraphQlError(BaseModel):
    extensions: ErrorExtensions = ErrorExtensions()


class ErrorBody(BaseModel):
    errors: list[GraphQlError]


class Result(BaseModel, Generic[ModelT]):
    data: ModelT


def check_response(response: httpx.Response, *, is_repeatable: bool) -> None:
    check_status(response, is_repeatable=is_repeatable)
    body = parse_error_body(response, ErrorBody)
    if not body or not body.errors:
        return
    code = body.errors[0].extensions.code
    message = f"Buffer answered code={code}"
    if code in ("UNAUTHENTICATED", "UNAUTHORIZED"):
        raise CredentialExpiredError(message)
    if code in ("FORBIDDEN", "NOT_FOUND"):
        raise AccessDeniedError(message)
    if code == "RATE_LIMIT_EXCEEDED":
        raise RetryableError(message, reason=FailureReason.RATE_LIMITED)
    raise RetryableError(message) if is_repeatable else OutcomeUnknownError(message)


@dataclass(frozen=True)
class BufferClient:
    access_token: str = field(repr=False)

    def execute_operation(
        self,
        operation: str,
        model: type[Result[ModelT]],
        *,
        is_repeatable: bool = True,
        **variables: Any,
    ) -> ModelT:
        response = send_request(
            "POST",
            build_url("buffer"),
            headers=build_bearer_header(self.access_token),
            json={"query": operation, "variables": variables},
            is_repeatable=is_repeatable,
        )
        check_response(response, is_repeatable=is_repeatable)
        return parse_response(response, model, is_repeatable=is_repeatable).data
