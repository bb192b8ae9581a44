"""Errors that reach API clients. The app translates each `code`."""

from typing import Any


class ApplicationError(Exception):
    """`message` is for developers; `details` holds the values that the translation needs."""

    code = "invalid_input"
    status_code = 400

    def __init__(self, message: str, **details: Any) -> None:
        super().__init__(message)
        self.details = details


class NotAuthenticatedError(ApplicationError):
    code = "not_authenticated"
    status_code = 401


class PlanExpiredError(ApplicationError):
    code = "plan_expired"
    status_code = 402


class RoleRequiredError(ApplicationError):
    code = "role_required"
    status_code = 403


class NotFoundError(ApplicationError):
    code = "not_found"
    status_code = 404


class RequestTooLargeError(ApplicationError):
    code = "request_too_large"
    status_code = 413


class RateLimitedError(ApplicationError):
    code = "rate_limited"
    status_code = 429


class MailUnavailableError(ApplicationError):
    code = "mail_unavailable"
    status_code = 503


class ServiceUnavailableError(ApplicationError):
    code = "service_unavailable"
    status_code = 503


class UnexpectedError(ApplicationError):
    code = "unexpected"
    status_code = 500


def build_error_body(error: ApplicationError) -> dict[str, Any]:
    return {"code": error.code, "message": str(error), "details": error.details, "fields": []}
