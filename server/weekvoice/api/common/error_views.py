"""Django's handlers for requests that reach no view, in the API's error shape."""

from django.http import HttpRequest, JsonResponse

from weekvoice.api.common.exception_handler import build_error_body
from weekvoice.core.errors import NotFoundError


def handle_not_found(_request: HttpRequest, exception: Exception) -> JsonResponse:
    error = NotFoundError("no resource has this path")
    return JsonResponse(build_error_body(error), status=error.status_code)
