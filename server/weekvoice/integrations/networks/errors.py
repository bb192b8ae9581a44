from enum import StrEnum, auto

from weekvoice.integrations.errors import PermanentError, RetryableError
from weekvoice.integrations.networks.types import RemotePost


class FailureReason(StrEnum):
    """Why a post is not published. The app and the notifications have a text for each."""

    # Reported by a network.
    ACCESS_DENIED = auto()
    API_VERSION_RETIRED = auto()
    APP_NOT_APPROVED = auto()
    CONTENT_REJECTED = auto()
    CREDENTIAL_EXPIRED = auto()
    DAILY_LIMIT_REACHED = auto()
    DUPLICATE_POST = auto()
    MEDIA_PROCESSING = auto()
    MEDIA_REJECTED = auto()
    MEDIA_UNREACHABLE = auto()
    OPTIONS_REJECTED = auto()
    OUTCOME_UNKNOWN = auto()
    PROVIDER_REJECTED = auto()
    PROVIDER_UNAVAILABLE = auto()
    RATE_LIMITED = auto()
    TEXT_TOO_LONG = auto()
    # Decided by the dispatcher.
    APPROVAL_MISSING = auto()
    BRAND_PAUSED = auto()
    INTERNAL_ERROR = auto()
    MISSED = auto()
    PLAN_EXPIRED = auto()


class MediaProcessingError(RetryableError):
    """The post cannot be sent until the network has processed its media."""

    default_reason = FailureReason.MEDIA_PROCESSING


class MediaRejectedError(PermanentError):
    default_reason = FailureReason.MEDIA_REJECTED


class AccessDeniedError(PermanentError):
    """The token is valid, but lacks a scope or a role for this account."""

    default_reason = FailureReason.ACCESS_DENIED


class DuplicatePostError(PermanentError):
    """The network already has this content, as `existing_post` where it says so."""

    default_reason = FailureReason.DUPLICATE_POST

    def __init__(self, message: str, existing_post: RemotePost | None = None) -> None:
        super().__init__(message)
        self.existing_post = existing_post


class PostRejectedError(PermanentError):
    """The network accepted a post and reported afterwards that it will not appear."""
