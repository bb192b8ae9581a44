import random
from datetime import datetime, timedelta
from typing import NamedTuple

from django.conf import settings
from django.utils import timezone

from weekvoice.integrations.errors import RetryableError
from weekvoice.integrations.networks.errors import FailureReason

MAX_PUBLISH_DELAY = timedelta(minutes=60)
# How long after its scheduled time a post's lookups and polls go on.
MAX_OUTCOME_DELAY = timedelta(hours=3)
MAX_JITTER_FACTOR = 1.25


class Backoff(NamedTuple):
    min_seconds: float
    max_seconds: float

    def compute_delay_seconds(self, previous_count: int) -> float:
        jitter_factor = random.uniform(1, MAX_JITTER_FACTOR)
        return min(self.min_seconds * 2.0**previous_count, self.max_seconds) * jitter_factor


DEFAULT_BACKOFF = Backoff(2, 300)
BACKOFFS_BY_REASON: dict[str, Backoff] = {
    FailureReason.MEDIA_PROCESSING: Backoff(2, 60),
    FailureReason.RATE_LIMITED: Backoff(60, 900),
}


def compute_lease_expiry() -> datetime:
    return timezone.now() + timedelta(seconds=settings.PUBLISH_LEASE_SECONDS)


def compute_lookup_time() -> datetime:
    return timezone.now() + timedelta(seconds=settings.PUBLISH_LOOKUP_DELAY_SECONDS)


def compute_retry_time(error: RetryableError, retry_count: int) -> datetime:
    """Honours the delay that the network asked for; otherwise backs off exponentially."""
    backoff = BACKOFFS_BY_REASON.get(error.reason, DEFAULT_BACKOFF)
    delay_seconds = error.retry_after_seconds or backoff.compute_delay_seconds(retry_count)
    return timezone.now() + timedelta(seconds=delay_seconds)


def compute_poll_time(poll_count: int) -> datetime:
    return timezone.now() + timedelta(seconds=DEFAULT_BACKOFF.compute_delay_seconds(poll_count))
