"""Keeps automatically timed posts off travel days and blocked days, and moves them back.

Call these outside a transaction: each post is locked on its own, and then its channel.
"""

from collections.abc import Collection
from contextlib import suppress
from uuid import UUID

from django.db.models import F, QuerySet
from django.utils import timezone

from weekvoice.brands.models import Brand
from weekvoice.core.errors import NotFoundError
from weekvoice.core.time_zones import get_local_date
from weekvoice.posts.errors import TimeInPastError
from weekvoice.posts.locking import lock_post
from weekvoice.posts.models import Post, TimeReason
from weekvoice.posts.selectors import IS_VISIBLE, LOCAL_DATE
from weekvoice.posts.services import PostTime, change_post_time, set_post_time
from weekvoice.posts.transitions import OPEN_STATUSES, PUBLISHABLE_STATUSES
from weekvoice.scheduling.availability import (
    UnavailableKind,
    find_unavailable_day,
    list_unavailable_days,
)
from weekvoice.scheduling.errors import NoFreeSlotError
from weekvoice.scheduling.models import PostMove
from weekvoice.scheduling.move_notifications import notify_moves
from weekvoice.scheduling.slots import list_filled_slots, lock_channel_slots, reserve_next_slots
from weekvoice.workspaces.models import Membership

AUTOMATIC_TIME_REASONS = (TimeReason.DEFAULT_TIME, TimeReason.BEST_HOUR)


def list_movable_posts() -> QuerySet[Post]:
    return Post.objects.filter(
        IS_VISIBLE,
        status__in=OPEN_STATUSES | PUBLISHABLE_STATUSES,
        time_reason__in=AUTOMATIC_TIME_REASONS,
        scheduled_at__gt=timezone.now(),
        publishing_started_at=None,
    )


def list_current_moves() -> QuerySet[PostMove]:
    """Returns the moves whose post still has the time that it was moved to."""
    return PostMove.objects.filter(post__in=list_movable_posts(), moved_to=F("post__scheduled_at"))


def is_previous_slot_free(post: Post, move: PostMove) -> bool:
    day = get_local_date(move.moved_from, post.brand.timezone)
    is_filled = (post.channel_id, day) in list_filled_slots([post.channel], day, day, post.id)
    return not is_filled and find_unavailable_day(post.brand, day) is None


def restore_post(post_id: UUID) -> None:
    """Returns the post to the earliest of its previous times that is free again."""
    with lock_post(post_id) as post:
        if not list_current_moves().filter(post=post).exists():
            return
        lock_channel_slots(post.channel_id)
        moves = post.moves.filter(moved_from__gt=timezone.now()).order_by("moved_from")
        if move := next((item for item in moves if is_previous_slot_free(post, item)), None):
            set_post_time(post, PostTime(move.moved_from, move.time_reason, move.time_sample_count))
            post.moves.filter(moved_from__gte=move.moved_from).delete()


def move_post(post_id: UUID) -> PostMove | None:
    """Returns None if the post, once locked, no longer has to move."""
    with lock_post(post_id) as post:
        day = get_local_date(post.scheduled_at, post.brand.timezone)
        unavailable_day = find_unavailable_day(post.brand, day)
        if not unavailable_day or not list_movable_posts().filter(id=post.id).exists():
            return None
        [slot] = reserve_next_slots(post.channel, after=post.scheduled_at, ignored_post_id=post.id)
        if not list_current_moves().filter(post=post).exists():
            # A member has chosen another slot since, so the earlier times no longer apply.
            post.moves.all().delete()
        move = post.moves.create(
            is_for_travel=unavailable_day.kind == UnavailableKind.TRAVEL,
            moved_from=post.scheduled_at,
            moved_to=slot.scheduled_at,
            time_reason=post.time_reason,
            time_sample_count=post.time_sample_count,
        )
        set_post_time(post, PostTime(**slot.get_time_fields()))
        return move


def list_conflicting_post_ids(brands: Collection[Brand]) -> list[UUID]:
    """Returns the movable posts that are on a travel day or a blocked day, earliest first."""
    posts = list_movable_posts().filter(brand__in=brands).order_by("scheduled_at")
    rows = list(posts.values_list("id", "brand_id", LOCAL_DATE))
    if not rows:
        return []
    dates = [day for _, _, day in rows]
    days_by_brand = list_unavailable_days(brands, min(dates), max(dates))
    return [
        post_id
        for post_id, brand_id, day in rows
        if (unavailable_day := days_by_brand[brand_id].get(day))
        and unavailable_day.kind != UnavailableKind.HOLIDAY
    ]


def update_post_times(brands: Collection[Brand]) -> int:
    """Applies the brands' current travel and blocked days. Returns the count of posts moved off."""
    current_moves = list_current_moves().filter(post__brand__in=brands).order_by("moved_from")
    for post_id in current_moves.values_list("post_id", flat=True):
        with suppress(NotFoundError):
            restore_post(post_id)
    moves = []
    for post_id in list_conflicting_post_ids(brands):
        with suppress(NotFoundError, NoFreeSlotError):
            if move := move_post(post_id):
                moves.append(move)
    notify_moves([move for move in moves if move.is_for_travel])
    return len(moves)


def revert_post_move(membership: Membership, post_id: UUID) -> Post:
    """Implements "Post anyway": the previous time returns as a manual one, which is never moved."""
    with lock_post(post_id) as post:
        move = list_current_moves().filter(post=post).first()
        if move is None:
            raise NotFoundError(f"post_id={post_id} has no current move")
        if move.moved_from <= timezone.now():
            raise TimeInPastError(f"moved_from={move.moved_from} is not in the future")
        post.moves.all().delete()
        return change_post_time(membership, post_id, PostTime(move.moved_from))
