from django.db import models

from weekvoice.core.errors import ApplicationError


class FailureReason(models.TextChoices):
    """Why a source could not be read. The app has a message for each."""

    CREDENTIAL_EXPIRED = "credential_expired"
    LINK_REVOKED = "link_revoked"
    PROVIDER_UNAVAILABLE = "provider_unavailable"
    PROVIDER_REJECTED = "provider_rejected"
    RATE_LIMITED = "rate_limited"
    INVALID_URL = "invalid_url"
    HOST_NOT_FOUND = "host_not_found"
    ADDRESS_NOT_PUBLIC = "address_not_public"
    TLS_REQUIRED = "tls_required"
    INVALID_CERTIFICATE = "invalid_certificate"
    RESPONSE_TOO_LARGE = "response_too_large"
    NOT_A_CALENDAR = "not_a_calendar"
    NOT_CALDAV = "not_caldav"
    NO_CALENDARS = "no_calendars"
    NOT_A_FEED = "not_a_feed"


class SourceUnreadableError(ApplicationError):
    """`details["reason"]` is a `FailureReason`."""

    code = "source_unreadable"


class SourceAccountMismatchError(ApplicationError):
    code = "source_account_mismatch"
    status_code = 409


class TooManySourcesError(ApplicationError):
    code = "too_many_sources"
