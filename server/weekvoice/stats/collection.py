"""Reads the figures of posts and the follower counts of channels."""

from dataclasses import asdict
from datetime import date, timedelta
from functools import partial
from typing import Any

from django.db.models import Exists, OuterRef, Q, QuerySet
from django.utils import timezone

from weekvoice.brands.channel_access import call_channel
from weekvoice.brands.models import Channel, Network
from weekvoice.core.rate_limits import enforce_rate_limit
from weekvoice.core.time_zones import get_local_date
from weekvoice.integrations.networks.result_adapters import get_statistics_adapters
from weekvoice.integrations.networks.statistics import (
    PostFigures,
    StatisticsAdapter,
    fetch_unless_refused,
)
from weekvoice.notifications.live import broadcast_change
from weekvoice.posts.models import Post
from weekvoice.stats.models import FollowerCheck, PostStat
from weekvoice.stats.polling import (
    PollingTier,
    build_due_filter,
    list_linked_posts,
    list_polled_channels,
)

POLLING_TIERS = (
    PollingTier(max_age=timedelta(hours=6), interval=timedelta(hours=2)),
    PollingTier(max_age=timedelta(days=2), interval=timedelta(hours=8)),
    PollingTier(max_age=timedelta(days=7), interval=timedelta(days=1)),
    PollingTier(max_age=timedelta(days=30), interval=timedelta(days=4)),
    PollingTier(max_age=timedelta(days=90), interval=timedelta(days=14)),
)
# YouTube's policy has stored figures refreshed or deleted within 30 days, at any age.
YOUTUBE_REFRESH_INTERVAL = timedelta(days=25)
FOLLOWER_INTERVAL = timedelta(hours=12)


def list_due_posts() -> QuerySet[Post]:
    is_expiring = Q(
        channel__network=Network.YOUTUBE,
        stat__fetched_at__lte=timezone.now() - YOUTUBE_REFRESH_INTERVAL,
    )
    return list_linked_posts().filter(
        build_due_filter(POLLING_TIERS, "stat__fetched_at") | is_expiring
    )


def list_recent_follower_checks() -> QuerySet[FollowerCheck]:
    return FollowerCheck.objects.filter(checked_at__gt=timezone.now() - FOLLOWER_INTERVAL)


def list_due_channels() -> QuerySet[Channel]:
    """Old YouTube posts are left to the run that the follower count causes."""
    due_posts = list_linked_posts().filter(build_due_filter(POLLING_TIERS, "stat__fetched_at"))
    return list_polled_channels(get_statistics_adapters()).filter(
        Exists(due_posts.filter(channel=OuterRef("id")))
        | ~Exists(list_recent_follower_checks().filter(channel=OuterRef("id")))
    )


def get_copied_fields(post: Post) -> dict[str, Any]:
    """Returns the fields that a `PostStat` repeats from its post."""
    return {
        "channel_id": post.channel_id,
        "local_date": get_local_date(post.scheduled_at, post.brand.timezone),
        "topic": post.topic,
    }


def save_post_stat(post: Post, **values: Any) -> None:
    PostStat.objects.update_or_create(post=post, defaults=get_copied_fields(post) | values)


def save_follower_count(channel: Channel, day: date, follower_count: int) -> None:
    previous_stat = channel.stats.filter(date__lt=day).order_by("date").last()
    gain = follower_count - previous_stat.followers if previous_stat else None
    channel.stats.update_or_create(
        date=day, defaults={"followers": follower_count, "follower_gain": gain}
    )


def collect_followers(channel: Channel, adapter: StatisticsAdapter) -> None:
    if list_recent_follower_checks().filter(channel=channel).exists():
        return
    follower_count = fetch_unless_refused(call_channel, channel, adapter.fetch_follower_count)
    now = timezone.now()
    if follower_count is not None:
        save_follower_count(channel, get_local_date(now, channel.brand.timezone), follower_count)
    FollowerCheck.objects.update_or_create(channel=channel, defaults={"checked_at": now})


def collect_batch(channel: Channel, adapter: StatisticsAdapter, posts: list[Post]) -> None:
    rate = f"{adapter.daily_batch_limit}/day"
    enforce_rate_limit(scope="statistics", key=channel.external_id, rate=rate)
    external_ids = [post.external_post_id for post in posts]
    figures_by_id = call_channel(channel, partial(adapter.fetch_figures, post_ids=external_ids))
    for post in posts:
        figures = figures_by_id.get(post.external_post_id, PostFigures())
        # A post that is gone from the network keeps its last figures, where the terms allow it.
        keeps_figures = figures == PostFigures() and channel.network != Network.YOUTUBE
        save_post_stat(
            post, fetched_at=timezone.now(), **({} if keeps_figures else asdict(figures))
        )


def collect_statistics(channel: Channel) -> None:
    """Takes the newest posts first, so that an exhausted quota delays only the old ones."""
    adapter = get_statistics_adapters()[channel.network]
    due_posts = list_due_posts().filter(channel=channel).select_related("brand")
    posts = list(due_posts.order_by("-published_at"))
    try:
        collect_followers(channel, adapter)
        for index in range(0, len(posts), adapter.batch_size):
            collect_batch(channel, adapter, posts[index : index + adapter.batch_size])
        Channel.objects.filter(id=channel.id).update(last_sync_at=timezone.now())
    finally:
        broadcast_change(channel.brand.workspace_id, "stats")
