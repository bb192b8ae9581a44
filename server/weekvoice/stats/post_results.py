"""The figures of single posts."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from django.db import models
from django.db.models import F

from weekvoice.brands.models import Channel
from weekvoice.core.time_zones import get_local_date
from weekvoice.posts.models import Post
from weekvoice.stats.gaps import (
    POST_METRICS,
    GapReason,
    Metric,
    explain_network_gap,
    explain_visit_gap,
)
from weekvoice.stats.models import PostStat
from weekvoice.stats.periods import Period
from weekvoice.stats.rankings import extract_opening_line
from weekvoice.stats.selectors import list_published_posts
from weekvoice.stats.web_visits import is_measurable


class PostOrdering(models.TextChoices):
    NEWEST = "newest"
    REACH = "reach"
    REACTIONS = "reactions"
    COMMENTS = "comments"
    WEB_VISITS = "web_visits"


@dataclass(frozen=True)
class PostFigure:
    metric: Metric
    value: int | None
    gap_reason: GapReason | None


@dataclass(frozen=True)
class PostResult:
    post_id: UUID
    network: str
    brand_name: str
    opening_line: str
    local_date: date
    views: int | None
    figures: list[PostFigure]


def describe_figure(post: Post, stat: PostStat, metric: Metric) -> PostFigure:
    value = getattr(stat, metric)
    if value is not None:
        return PostFigure(metric, value, None)
    if metric == Metric.WEB_VISITS:
        reason = explain_visit_gap(post.channel, has_tracked_link=is_measurable(post))
    else:
        reason = explain_network_gap(
            post.channel,
            metric,
            is_linked=bool(post.external_post_id),
            was_requested=stat.fetched_at is not None,
        )
    return PostFigure(metric, None, reason)


def describe_post(post: Post) -> PostResult:
    stat = getattr(post, "stat", PostStat())
    brand = post.channel.brand
    return PostResult(
        post_id=post.id,
        network=post.channel.network,
        brand_name=brand.name,
        opening_line=extract_opening_line(post.text),
        local_date=get_local_date(post.scheduled_at, brand.timezone),
        views=stat.views,
        figures=[describe_figure(post, stat, metric) for metric in POST_METRICS],
    )


def list_post_results(
    channels: Sequence[Channel], period: Period, *, ordering: str, offset: int = 0, count: int
) -> list[PostResult]:
    sort_keys = [F("scheduled_at").desc(), F("id").asc()]
    if ordering != PostOrdering.NEWEST:
        sort_keys.insert(0, F(f"stat__{ordering}").desc(nulls_last=True))
    all_posts = list_published_posts(channels, period).select_related("stat").order_by(*sort_keys)
    posts = list(all_posts[offset : offset + count])
    channels_by_id = {channel.id: channel for channel in channels}
    for post in posts:
        post.channel = channels_by_id[post.channel_id]
    return [describe_post(post) for post in posts]
