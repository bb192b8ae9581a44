"""Gives every error the shape `{code, message, details, fields}`."""

from collections.abc import Iterator
from typing import Any

from django.core.exceptions import RequestDataTooBig
from django.http import Http404
from rest_framework import exceptions
from rest_framework.response import Response

from weekvoice.api.common.json_codec import convert_to_camel_case
from weekvoice.core.errors import (
    ApplicationError,
    NotAuthenticatedError,
    NotFoundError,
    RequestTooLargeError,
    build_error_body,
)
from weekvoice.core.outages import OUTAGE_ERRORS, convert_outage


def list_field_errors(detail: Any, path: tuple[str, ...] = ()) -> Iterator[dict[str, str]]:
    if isinstance(detail, dict):
        for name, item in detail.items():
            yield from list_field_errors(item, (*path, convert_to_camel_case(str(name))))
    elif isinstance(detail, list):
        for item in detail:
            yield from list_field_errors(item, path)
    else:
        yield {"field": ".".join(path), "code": detail.code, "message": str(detail)}


def convert_exception(exception: Exception) -> ApplicationError | None:
    if isinstance(exception, OUTAGE_ERRORS):
        return convert_outage(exception)
    match exception:
        case ApplicationError():
            return exception
        case Http404():
            return NotFoundError("the resource does not exist in this workspace")
        case RequestDataTooBig():
            return RequestTooLargeError(str(exception))
        case exceptions.NotAuthenticated():
            return NotAuthenticatedError("the Authorization header has no bearer token")
        case exceptions.ValidationError():
            return ApplicationError("the request has invalid fields")
        case exceptions.APIException():
            error = ApplicationError(str(exception.detail))
            error.status_code = exception.status_code
            return error
    return None


def handle_exception(exception: Exception, _context: dict[str, Any]) -> Response | None:
    error = convert_exception(exception)
    if error is None:
        return None
    response = Response(build_error_body(error), status=error.status_code)
    if isinstance(exception, exceptions.ValidationError):
        response.data["fields"] = list(list_field_errors(exception.detail))
    if isinstance(error, NotAuthenticatedError):
        response["WWW-Authenticate"] = "Bearer"
    if retry_after_seconds := error.details.get("retry_after_seconds"):
        response["Retry-After"] = str(retry_after_seconds)
    return response
