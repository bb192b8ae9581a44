from collections.abc import Sequence
from uuid import UUID

from django.db.models import F, QuerySet
from django.utils import timezone

from weekvoice.brands.models import Channel
from weekvoice.core.time_zones import get_local_date
from weekvoice.posts.models import Post, PostStatus
from weekvoice.posts.selectors import list_posts_between
from weekvoice.stats.models import Competitor, PostStat
from weekvoice.stats.periods import Period, build_period


def list_measured_channels(workspace_id: UUID) -> QuerySet[Channel]:
    """Includes removed channels, whose published posts still count."""
    return (
        Channel.objects.filter(brand__workspace_id=workspace_id, brand__is_archived=False)
        .select_related("brand__analytics_connection", "follower_check")
        .order_by("brand__created_at", "created_at")
    )


def get_recent_period(channels: Sequence[Channel], day_count: int) -> Period:
    """Ends on the latest date that has begun for any of the channels' brands."""
    now = timezone.now()
    local_dates = [get_local_date(now, channel.brand.timezone) for channel in channels]
    return build_period(end_date=max(local_dates, default=now.date()), day_count=day_count)


def list_post_stats(channels: Sequence[Channel], period: Period) -> QuerySet[PostStat]:
    channel_ids = [channel.id for channel in channels]
    return PostStat.objects.filter(channel_id__in=channel_ids, local_date__range=period.bounds)


def list_published_posts(channels: Sequence[Channel], period: Period) -> QuerySet[Post]:
    """`channels` belong to one workspace."""
    if not channels:
        return Post.objects.none()
    posts = list_posts_between(channels[0].brand.workspace_id, *period.bounds)
    return posts.filter(status=PostStatus.PUBLISHED, channel__in=channels).order_by()


def list_competitors(workspace_id: UUID) -> QuerySet[Competitor]:
    competitors = Competitor.objects.filter(brand__workspace_id=workspace_id)
    return competitors.order_by(F("avg_engagement").desc(nulls_last=True), "handle")
