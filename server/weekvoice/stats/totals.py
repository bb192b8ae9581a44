"""Sums the latest snapshots. A post counts with its lifetime figures on the day it went out."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from typing import Any
from uuid import UUID

from django.db.models import Count, OuterRef, Q, Subquery, Sum

from weekvoice.brands.models import Channel
from weekvoice.stats.gaps import (
    POST_METRICS,
    GapReason,
    Metric,
    explain_network_gap,
    explain_visit_gap,
)
from weekvoice.stats.models import ChannelStat
from weekvoice.stats.periods import Period
from weekvoice.stats.selectors import list_post_stats, list_published_posts

METRIC_SUMS = {f"{metric}_sum": Sum(metric.value) for metric in POST_METRICS}


@dataclass(frozen=True)
class ChannelTotals:
    channel: Channel
    post_count: int
    values: dict[Metric, int | None]
    has_linked_post: bool
    has_requested_post: bool
    has_requested_followers: bool

    def explain_gap(self, metric: Metric) -> GapReason | None:
        """Returns None if the figure is there, or if there was nothing to measure."""
        channel = self.channel
        if self.values[metric] is not None:
            return None
        if metric == Metric.FOLLOWERS:
            if channel.is_archived:
                return None
            return explain_network_gap(
                channel, metric, is_linked=True, was_requested=self.has_requested_followers
            )
        if not self.post_count:
            return None
        if metric == Metric.WEB_VISITS:
            return explain_visit_gap(channel, has_tracked_link=False)
        return explain_network_gap(
            channel, metric, is_linked=self.has_linked_post, was_requested=self.has_requested_post
        )


@dataclass(frozen=True)
class ChannelGap:
    channel_id: UUID
    network: str
    reason: GapReason


@dataclass(frozen=True)
class MetricSummary:
    """`daily_values` has one entry per date: that day's posts' sum, or the follower count."""

    metric: Metric
    value: int | None
    previous_value: int | None
    daily_values: list[int | None]
    previous_daily_values: list[int | None]
    gaps: list[ChannelGap]


@dataclass(frozen=True)
class Totals:
    channels: list[ChannelTotals]
    metrics: dict[Metric, MetricSummary]

    @property
    def post_count(self) -> int:
        return sum(totals.post_count for totals in self.channels)


def sum_known(values: Iterable[int | None]) -> int | None:
    known_values = [value for value in values if value is not None]
    return sum(known_values) if known_values else None


def get_follower_counts(channels: Sequence[Channel], day: date) -> dict[UUID, int | None]:
    stats = ChannelStat.objects.filter(channel=OuterRef("id"), date__lte=day).order_by("-date")
    return dict(
        Channel.objects.filter(id__in=[channel.id for channel in channels], is_archived=False)
        .annotate(follower_count=Subquery(stats.values("followers")[:1]))
        .values_list("id", "follower_count")
    )


def was_checked_by(channel: Channel, day: date) -> bool:
    return hasattr(channel, "follower_check") and channel.follower_check.created_at.date() <= day


def sum_by_channel(channels: Sequence[Channel], period: Period) -> list[ChannelTotals]:
    stats = list_post_stats(channels, period).values("channel_id")
    posts = list_published_posts(channels, period).values("channel_id")
    rows: dict[UUID, dict[str, Any]] = {channel.id: {} for channel in channels}
    for sums in stats.annotate(requested_count=Count("fetched_at"), **METRIC_SUMS):
        rows[sums["channel_id"]].update(sums)
    for counts in posts.annotate(
        post_count=Count("*"), linked_count=Count("id", filter=~Q(external_post_id=""))
    ):
        rows[counts["channel_id"]].update(counts)
    for channel_id, follower_count in get_follower_counts(channels, period.end_date).items():
        rows[channel_id]["followers_sum"] = follower_count
    return [
        ChannelTotals(
            channel=channel,
            post_count=row.get("post_count", 0),
            values={metric: row.get(f"{metric}_sum") for metric in Metric},
            has_linked_post=bool(row.get("linked_count")),
            has_requested_post=bool(row.get("requested_count")),
            has_requested_followers=was_checked_by(channel, period.end_date),
        )
        for channel, row in zip(channels, rows.values(), strict=True)
    ]


def list_gaps(channel_totals: Sequence[ChannelTotals], metric: Metric) -> list[ChannelGap]:
    return [
        ChannelGap(totals.channel.id, totals.channel.network, reason)
        for totals in channel_totals
        if (reason := totals.explain_gap(metric))
    ]


def summarize_followers(channel_totals: Sequence[ChannelTotals], period: Period) -> MetricSummary:
    """Walks back from the last count by the daily gains, so a new channel causes no jump."""
    follower_count = sum_known(totals.values[Metric.FOLLOWERS] for totals in channel_totals)
    channel_ids = [totals.channel.id for totals in channel_totals if not totals.channel.is_archived]
    stats = ChannelStat.objects.filter(channel_id__in=channel_ids, date__range=period.bounds)
    gains: dict[date, int | None] = dict(stats.values_list("date").annotate(Sum("follower_gain")))
    first_date = min(gains, default=period.end_date)

    daily_values: list[int | None] = []
    running_count = follower_count or 0
    for day in reversed(period.list_dates()):
        is_known = follower_count is not None and day >= first_date
        daily_values.insert(0, running_count if is_known else None)
        running_count -= gains.get(day) or 0
    return MetricSummary(
        metric=Metric.FOLLOWERS,
        value=follower_count,
        previous_value=None if sum_known(gains.values()) is None else running_count,
        daily_values=daily_values,
        previous_daily_values=[],
        gaps=list_gaps(channel_totals, Metric.FOLLOWERS),
    )


def compute_totals(channels: Sequence[Channel], period: Period, previous_period: Period) -> Totals:
    """Takes five queries, whatever the number of channels and posts."""
    channel_totals = sum_by_channel(channels, period)
    stats = list_post_stats(channels, Period(previous_period.start_date, period.end_date))
    sums_by_date: dict[date, Any] = {
        sums["local_date"]: sums for sums in stats.values("local_date").annotate(**METRIC_SUMS)
    }

    def summarize_metric(metric: Metric) -> MetricSummary:
        if metric == Metric.FOLLOWERS:
            return summarize_followers(channel_totals, period)
        values, previous_values = (
            [sums_by_date.get(day, {}).get(f"{metric}_sum") for day in dates]
            for dates in (period.list_dates(), previous_period.list_dates())
        )
        return MetricSummary(
            metric=metric,
            value=sum_known(values),
            previous_value=sum_known(previous_values),
            daily_values=values,
            previous_daily_values=previous_values,
            gaps=list_gaps(channel_totals, metric),
        )

    return Totals(channel_totals, {metric: summarize_metric(metric) for metric in Metric})
