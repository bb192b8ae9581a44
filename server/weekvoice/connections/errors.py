from collections.abc import Iterator
from contextlib import contextmanager

from weekvoice.core.errors import ApplicationError
from weekvoice.integrations.errors import CredentialExpiredError, PermanentError, ProviderError


class ProviderNotConfiguredError(ApplicationError):
    code = "provider_not_configured"
    status_code = 409


class AuthorizationExpiredError(ApplicationError):
    code = "authorization_expired"
    status_code = 404


class ConsentDeniedError(ApplicationError):
    code = "consent_denied"


class ConsentIncompleteError(ApplicationError):
    code = "consent_incomplete"


class AuthorizationFailedError(ApplicationError):
    code = "authorization_failed"


class ReconnectRequiredError(ApplicationError):
    code = "reconnect_required"
    status_code = 409


class ProviderRejectedError(ApplicationError):
    code = "provider_rejected"
    status_code = 409


class ProviderUnavailableError(ApplicationError):
    code = "provider_unavailable"
    status_code = 503


@contextmanager
def convert_provider_errors() -> Iterator[None]:
    """Turns the failure of a provider call made during a request into an API error."""
    try:
        yield
    except CredentialExpiredError as error:
        raise ReconnectRequiredError(str(error), reason=error.reason) from error
    except PermanentError as error:
        raise ProviderRejectedError(str(error), reason=error.reason) from error
    except ProviderError as error:
        raise ProviderUnavailableError(str(error), reason=error.reason) from error
