import hashlib
import time

from django.core.cache import cache

from weekvoice.core.errors import RateLimitedError

PERIOD_SECONDS = {"minute": 60, "hour": 60 * 60, "day": 24 * 60 * 60}


def enforce_rate_limit(*, scope: str, key: str, rate: str) -> None:
    """Counts one use by `key` in a fixed window, and raises past `rate`, such as "6/hour".

    DRF's throttles read and then write their counter, so concurrent requests can exceed them.
    """
    limit, period = rate.split("/")
    period_seconds = PERIOD_SECONDS[period]
    window_index, elapsed_seconds = divmod(int(time.time()), period_seconds)
    cache_key = f"rate:{scope}:{hashlib.sha256(key.encode()).hexdigest()}:{window_index}"
    cache.add(cache_key, 0, timeout=2 * period_seconds)
    if cache.incr(cache_key) > int(limit):
        raise RateLimitedError(
            f"scope={scope} exceeds rate={rate}",
            retry_after_seconds=period_seconds - elapsed_seconds,
        )
