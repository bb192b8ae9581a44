"""Failures of outside services, classified by what the caller may do next."""


class ProviderError(Exception):
    """`reason` is a stable identifier such as `rate_limited`. `message` never holds a secret."""

    default_reason = "provider_error"

    def __init__(self, message: str, *, reason: str | None = None) -> None:
        super().__init__(message)
        self.reason = reason or self.default_reason


class CredentialExpiredError(ProviderError):
    """The user has to reconnect."""

    default_reason = "credential_expired"


class RetryableError(ProviderError):
    """The request had no effect and may be repeated."""

    default_reason = "provider_unavailable"

    def __init__(
        self, message: str, *, reason: str | None = None, retry_after_seconds: float | None = None
    ) -> None:
        super().__init__(message, reason=reason)
        self.retry_after_seconds = retry_after_seconds


class PermanentError(ProviderError):
    """The request was refused, and repeating it would not help."""

    default_reason = "provider_rejected"


class OutcomeUnknownError(ProviderError):
    """A request that is not safe to repeat may or may not have taken effect."""

    default_reason = "outcome_unknown"
