from datetime import timedelta

from django.utils import timezone

from weekvoice.integrations.errors import CredentialExpiredError, ProviderError, RetryableError
from weekvoice.sources.errors import FailureReason
from weekvoice.sources.models import Source, SourceStatus

RETRY_DELAYS = [timedelta(minutes=minutes) for minutes in (5, 15, 60, 180, 360)]
MAX_RETRY_DELAY = timedelta(days=1)
# An outage changes the status only when it has lasted for this many syncs.
MAX_TRANSIENT_FAILURE_COUNT = 3


def get_failure_reason(error: ProviderError) -> FailureReason:
    if error.reason in FailureReason.values:
        return FailureReason(error.reason)
    if isinstance(error, RetryableError):
        return FailureReason.PROVIDER_UNAVAILABLE
    return FailureReason.PROVIDER_REJECTED


def compute_retry_delay(error: ProviderError, failure_count: int) -> timedelta:
    if not isinstance(error, RetryableError):
        return RETRY_DELAYS[-1]
    backoff = RETRY_DELAYS[min(failure_count, len(RETRY_DELAYS)) - 1]
    requested_seconds = min(error.retry_after_seconds or 0, MAX_RETRY_DELAY.total_seconds())
    return max(backoff, timedelta(seconds=requested_seconds))


def record_failure(source: Source, error: ProviderError) -> None:
    """Ends a failed sync. The stored events remain."""
    source.failure_count += 1
    source.failure_reason = get_failure_reason(error)
    is_transient = isinstance(error, RetryableError)
    if isinstance(error, CredentialExpiredError):
        source.status = SourceStatus.EXPIRED
    elif not is_transient or source.failure_count >= MAX_TRANSIENT_FAILURE_COUNT:
        source.status = SourceStatus.ERROR
    source.next_sync_at = timezone.now() + compute_retry_delay(error, source.failure_count)
    source.sync_started_at = None
    source.save()
