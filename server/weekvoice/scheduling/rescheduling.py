"""A member's own choice of time for a post."""

from datetime import date, datetime, time, timedelta

from django.utils import timezone

from weekvoice.brands.models import Channel
from weekvoice.core.time_zones import convert_to_utc, get_local_date
from weekvoice.posts.errors import SlotTakenError, TimeInPastError, TimeNeedsConfirmationError
from weekvoice.posts.locking import lock_post
from weekvoice.posts.models import Post, TimeReason
from weekvoice.posts.services import PostTime, change_post_time
from weekvoice.scheduling.slots import Slot, find_free_slots, lock_channel_slots, reserve_next_slots
from weekvoice.scheduling.time_warnings import find_time_warning
from weekvoice.workspaces.models import Membership


def is_confirmed_date(post: Post, scheduled_at: datetime) -> bool:
    """Whether the user has already put `post` on that date manually."""
    dates = {
        get_local_date(item, post.brand.timezone) for item in (post.scheduled_at, scheduled_at)
    }
    return post.time_reason == TimeReason.MANUAL and len(dates) == 1


def move_post_to_time(
    membership: Membership, post: Post, scheduled_at: datetime, *, is_confirmed: bool
) -> Post:
    """A holiday, travel day or non-posting day needs `is_confirmed`, once per date."""
    if scheduled_at <= timezone.now():
        raise TimeInPastError(f"scheduled_at={scheduled_at} is not in the future")
    warning = find_time_warning(post.brand, scheduled_at, membership.user.locale)
    if warning and not is_confirmed and not is_confirmed_date(post, scheduled_at):
        raise TimeNeedsConfirmationError(
            f"scheduled_at={scheduled_at} has warning kind={warning.kind}",
            kind=warning.kind,
            label=warning.label,
        )
    return change_post_time(membership, post.id, PostTime(scheduled_at))


def move_post_to_slot(membership: Membership, post: Post, local_date: date) -> Post:
    with lock_post(post.id) as locked_post:
        channel = locked_post.channel
        lock_channel_slots(channel.id)
        slots = find_free_slots([channel], local_date, local_date, ignored_post_id=post.id)
        if not slots:
            raise SlotTakenError(f"channel_id={channel.id} has no free slot on date={local_date}")
        return change_post_time(membership, post.id, PostTime(**slots[0].get_time_fields()))


def reserve_slots_from(channel: Channel, local_date: date | None, count: int) -> list[Slot]:
    """Returns the first `count` free slots on or after `local_date`, under the channel's lock."""
    after = timezone.now()
    if local_date:
        day_before = local_date - timedelta(days=1)
        after = max(after, convert_to_utc(day_before, time.max, channel.brand.timezone))
    return reserve_next_slots(channel, count=count, after=after)
