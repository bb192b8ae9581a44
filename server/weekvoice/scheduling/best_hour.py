"""The brand-local hour at which a channel's posts got the most reactions per reach."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from datetime import timedelta
from statistics import fmean
from uuid import UUID
from zoneinfo import ZoneInfo

from django.utils import timezone

from weekvoice.brands.models import Channel
from weekvoice.stats.models import PostStat

HISTORY_PERIOD = timedelta(days=90)
MIN_CHANNEL_POST_COUNT = 10
MIN_HOUR_POST_COUNT = 2
# Rounding keeps floating-point error from deciding between equal means.
MEAN_DIGIT_COUNT = 9

RatesByHour = dict[int, list[float]]


@dataclass(frozen=True)
class BestHour:
    """`sample_count` is the number of the channel's posts that were compared."""

    hour: int
    sample_count: int


def choose_best_hour(rates_by_hour: RatesByHour, default_hour: int) -> BestHour | None:
    sample_count = sum(len(rates) for rates in rates_by_hour.values())
    hours = [hour for hour, rates in rates_by_hour.items() if len(rates) >= MIN_HOUR_POST_COUNT]
    if sample_count < MIN_CHANNEL_POST_COUNT or not hours:
        return None

    def get_sort_key(hour: int) -> tuple[float, int, int]:
        mean_rate = round(fmean(rates_by_hour[hour]), MEAN_DIGIT_COUNT)
        return -mean_rate, abs(hour - default_hour), hour

    return BestHour(min(hours, key=get_sort_key), sample_count)


def compute_best_hours(channels: Collection[Channel]) -> dict[UUID, BestHour | None]:
    """Maps each channel id to its best hour, or to None with too little history. One query."""
    zones = {channel.id: ZoneInfo(channel.brand.timezone) for channel in channels}
    rows = PostStat.objects.filter(
        post__channel_id__in=zones,
        post__published_at__gte=timezone.now() - HISTORY_PERIOD,
        reach__gt=0,
        reactions__isnull=False,
    ).values_list("post__channel_id", "post__published_at", "reactions", "reach")

    rates: dict[UUID, RatesByHour] = {channel_id: defaultdict(list) for channel_id in zones}
    for channel_id, published_at, reactions, reach in rows:
        hour = timezone.localtime(published_at, zones[channel_id]).hour
        rates[channel_id][hour].append((reactions or 0) / (reach or 1))
    return {
        channel.id: choose_best_hour(rates[channel.id], channel.brand.default_times[0].hour)
        for channel in channels
    }
