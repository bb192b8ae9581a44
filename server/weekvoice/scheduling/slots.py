"""A slot is one channel on one brand-local posting day. Any post on that date fills it.

Pass channels with `select_related("brand")`; the query count is then constant.
"""

from collections import Counter
from collections.abc import Collection
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from typing import Any
from uuid import UUID

from django.utils import timezone

from weekvoice.brands.models import Channel
from weekvoice.core.time_zones import convert_to_utc, get_local_date, list_dates
from weekvoice.posts.models import Post, TimeReason
from weekvoice.scheduling.availability import UnavailableKind, list_unavailable_days
from weekvoice.scheduling.best_hour import BestHour, compute_best_hours
from weekvoice.scheduling.errors import NoFreeSlotError

ONE_DAY = timedelta(days=1)
# Most searches end in the first range, which keeps them cheap.
SEARCH_HORIZONS = (timedelta(weeks=4), timedelta(weeks=53))

PAST = "past"
FILLED = "filled"
SKIP_REASONS = [PAST, FILLED, *UnavailableKind.values]


@dataclass(frozen=True)
class Slot:
    """`skip_reason` is one of `SKIP_REASONS`, or None for a free slot."""

    channel: Channel
    local_date: date
    scheduled_at: datetime
    time_reason: TimeReason
    time_sample_count: int
    skip_reason: str | None = None

    def get_time_fields(self) -> dict[str, Any]:
        """Returns the values of the `Post` fields that put a post into this slot."""
        return {
            "scheduled_at": self.scheduled_at,
            "time_reason": self.time_reason,
            "time_sample_count": self.time_sample_count,
        }


def count_slot_posts(
    channels: Collection[Channel],
    start_date: date,
    end_date: date,
    ignored_post_id: UUID | None = None,
) -> Counter[tuple[UUID, date]]:
    """Counts the posts in or next to the range by channel id and brand-local date."""
    zone_names = {channel.id: channel.brand.timezone for channel in channels}
    posts = Post.objects.filter(
        channel_id__in=zone_names,
        scheduled_at__gte=datetime.combine(start_date - ONE_DAY, time.min, UTC),
        scheduled_at__lte=datetime.combine(end_date + ONE_DAY, time.max, UTC),
    )
    return Counter(
        (channel_id, get_local_date(scheduled_at, zone_names[channel_id]))
        for post_id, channel_id, scheduled_at in posts.values_list("id", "channel", "scheduled_at")
        if post_id != ignored_post_id
    )


def compute_slot_time(channel: Channel, day: date, best_hour: BestHour | None) -> datetime:
    """Returns the best hour on `day`, or else the brand's first default time that is to come."""
    brand = channel.brand
    local_times = [time(best_hour.hour)] if best_hour else brand.default_times
    instants = [convert_to_utc(day, local_time, brand.timezone) for local_time in local_times]
    return next((instant for instant in instants if instant > timezone.now()), instants[0])


def list_slots(
    channels: Collection[Channel],
    start_date: date,
    end_date: date,
    *,
    ignored_post_id: UUID | None = None,
) -> list[Slot]:
    """Returns the free and the skipped slots of the inclusive brand-local range, earliest first.

    The post with `ignored_post_id` fills no slot, which suits a post that is being moved.
    """
    brands = {channel.brand for channel in channels}
    unavailable_days = list_unavailable_days(brands, start_date, end_date)
    filled_slots = count_slot_posts(channels, start_date, end_date, ignored_post_id)
    best_hours = compute_best_hours(channels)

    def find_skip_reason(channel: Channel, day: date, scheduled_at: datetime) -> str | None:
        if (channel.id, day) in filled_slots:
            return FILLED
        if scheduled_at <= timezone.now():
            return PAST
        unavailable_day = unavailable_days[channel.brand_id].get(day)
        return unavailable_day.kind.value if unavailable_day else None

    def build_slot(channel: Channel, day: date) -> Slot:
        best_hour = best_hours[channel.id]
        scheduled_at = compute_slot_time(channel, day, best_hour)
        return Slot(
            channel=channel,
            local_date=day,
            scheduled_at=scheduled_at,
            time_reason=TimeReason.BEST_HOUR if best_hour else TimeReason.DEFAULT_TIME,
            time_sample_count=best_hour.sample_count if best_hour else 0,
            skip_reason=find_skip_reason(channel, day, scheduled_at),
        )

    slots = [
        build_slot(channel, day)
        for day in list_dates(start_date, end_date)
        for channel in channels
        if day.weekday() in channel.brand.posting_days
    ]
    return sorted(slots, key=lambda slot: slot.scheduled_at)


def find_free_slots(
    channels: Collection[Channel],
    start_date: date,
    end_date: date,
    *,
    ignored_post_id: UUID | None = None,
) -> list[Slot]:
    slots = list_slots(channels, start_date, end_date, ignored_post_id=ignored_post_id)
    return [slot for slot in slots if slot.skip_reason is None]


def find_next_slots(
    channels: Collection[Channel],
    *,
    count: int = 1,
    after: datetime | None = None,
    ignored_post_id: UUID | None = None,
) -> dict[UUID, list[Slot]]:
    """Maps each channel id to its next `count` free slots, or fewer if a year has no more."""
    after = after or timezone.now()
    start_date = after.astimezone(UTC).date() - ONE_DAY
    for horizon in SEARCH_HORIZONS:
        next_slots: dict[UUID, list[Slot]] = {channel.id: [] for channel in channels}
        for slot in find_free_slots(
            channels, start_date, start_date + horizon, ignored_post_id=ignored_post_id
        ):
            if slot.scheduled_at > after and len(next_slots[slot.channel.id]) < count:
                next_slots[slot.channel.id].append(slot)
        if all(len(slots) == count for slots in next_slots.values()):
            break
    return next_slots


def lock_channel_slots(*channel_ids: UUID) -> None:
    """Serializes the writers of the channels' slots until the current transaction ends."""
    # NO KEY UPDATE does not block the foreign key checks of rows that refer to the channel.
    # The fixed order prevents deadlocks.
    channels = Channel.objects.select_for_update(no_key=True).filter(id__in=channel_ids)
    list(channels.order_by("id").values_list("id"))


def reserve_slot(channel: Channel, local_date: date) -> Slot | None:
    """Returns the slot on `local_date` if it is free. Save its post in the same transaction."""
    lock_channel_slots(channel.id)
    return next(iter(find_free_slots([channel], local_date, local_date)), None)


def reserve_next_slots(
    channel: Channel,
    *,
    count: int = 1,
    after: datetime | None = None,
    ignored_post_id: UUID | None = None,
) -> list[Slot]:
    """Returns the next `count` free slots. Save their posts in the same transaction."""
    lock_channel_slots(channel.id)
    slots = find_next_slots([channel], count=count, after=after, ignored_post_id=ignored_post_id)
    if len(slots[channel.id]) < count:
        raise NoFreeSlotError(f"channel_id={channel.id} has fewer than count={count} free slots")
    return slots[channel.id]
