"""When a network is asked again. Statistics and the inbox share these rules."""

import logging
from collections.abc import Callable, Collection, Sequence
from dataclasses import dataclass
from datetime import timedelta

from django.core.cache import cache
from django.db.models import Q, QuerySet
from django.utils import timezone

from weekvoice.accounts.billing import build_active_plan_filter
from weekvoice.brands.models import Channel, ChannelStatus
from weekvoice.core.errors import RateLimitedError
from weekvoice.integrations.errors import ProviderError, RetryableError
from weekvoice.posts.models import Post, PostStatus

logger = logging.getLogger(__name__)

LEASE_SECONDS = 15 * 60
MIN_BACKOFF_SECONDS = 30 * 60


@dataclass(frozen=True)
class PollingTier:
    """Posts up to `max_age` old are polled at least every `interval`."""

    max_age: timedelta
    interval: timedelta


def build_due_filter(tiers: Sequence[PollingTier], polled_at_path: str) -> Q:
    now = timezone.now()
    is_due = Q()
    for tier in tiers:
        is_stale = Q(**{f"{polled_at_path}__isnull": True}) | Q(
            **{f"{polled_at_path}__lte": now - tier.interval}
        )
        is_due |= Q(is_stale, published_at__gte=now - tier.max_age)
    # The outer bound is implied, but lets PostgreSQL use the index on `published_at`.
    return Q(is_due, published_at__gte=now - max(tier.max_age for tier in tiers))


def list_linked_posts() -> QuerySet[Post]:
    """Returns the published posts whose id on the network is known."""
    return Post.objects.filter(status=PostStatus.PUBLISHED).exclude(external_post_id="")


def list_polled_channels(networks: Collection[str]) -> QuerySet[Channel]:
    return Channel.objects.select_related("brand", "token_ref").filter(
        build_active_plan_filter("brand__workspace__owner"),
        network__in=list(networks),
        status=ChannelStatus.CONNECTED,
        is_archived=False,
        brand__is_archived=False,
    )


def poll_exclusively(name: str, poll: Callable[[], None]) -> None:
    """Runs `poll` unless the poll `name` is already running or is backing off after a failure."""
    key = f"poll:{name}"
    if not cache.add(key, True, LEASE_SECONDS):
        return
    try:
        poll()
    except RateLimitedError as error:
        cache.set(key, True, error.details["retry_after_seconds"])
    except ProviderError as error:
        logger.warning("poll=%s failed with reason=%s: %s", name, error.reason, error)
        requested_seconds = error.retry_after_seconds if isinstance(error, RetryableError) else 0
        cache.set(key, True, max(MIN_BACKOFF_SECONDS, requested_seconds or 0))
    else:
        cache.delete(key)
