"""Django's handlers for errors that no API view has handled, in the API's error shape."""

import sys

from django.http import HttpRequest, JsonResponse

from weekvoice.api.common.json_codec import camelize_keys
from weekvoice.core.errors import ApplicationError, NotFoundError, UnexpectedError, build_error_body
from weekvoice.core.outages import OUTAGE_ERRORS, convert_outage


def build_error_response(error: ApplicationError) -> JsonResponse:
    return JsonResponse(camelize_keys(build_error_body(error)), status=error.status_code)


def handle_bad_request(_request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(ApplicationError(f"refused with {type(exception).__name__}"))


def handle_not_found(_request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(NotFoundError("no resource has this path"))


def handle_server_error(_request: HttpRequest) -> JsonResponse:
    # Django calls this while it handles the exception, but does not pass it.
    exception = sys.exception()
    if isinstance(exception, OUTAGE_ERRORS):
        return build_error_response(convert_outage(exception))
    return build_error_response(UnexpectedError("the server log has the traceback"))
