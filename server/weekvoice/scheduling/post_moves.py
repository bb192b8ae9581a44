"""Keeps automatically timed posts off travel days and blocked days, and moves them back.

Call these outside a transaction: they lock posts, and then their channels.
"""

from collections import defaultdict
from collections.abc import Collection, Iterator
from contextlib import contextmanager
from dataclasses import fields
from datetime import date, timedelta
from uuid import UUID

from django.db.models import F, QuerySet
from django.utils import timezone

from weekvoice.brands.models import Brand
from weekvoice.core.errors import NotFoundError
from weekvoice.core.time_zones import get_local_date
from weekvoice.notifications.live import broadcast_changes
from weekvoice.posts.errors import TimeInPastError
from weekvoice.posts.locking import lock_post, lock_posts
from weekvoice.posts.models import Post, TimeReason
from weekvoice.posts.selectors import IS_VISIBLE, LOCAL_DATE
from weekvoice.posts.services import PostTime, change_post_time
from weekvoice.posts.transitions import OPEN_STATUSES, PUBLISHABLE_STATUSES
from weekvoice.scheduling.availability import (
    UnavailableKind,
    list_unavailable_days,
)
from weekvoice.scheduling.models import PostMove
from weekvoice.scheduling.move_notifications import notify_moves
from weekvoice.scheduling.slots import (
    SEARCH_HORIZONS,
    count_slot_posts,
    find_free_slots,
    lock_channel_slots,
)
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


@contextmanager
def lock_movable_posts(post_ids: Collection[UUID]) -> Iterator[list[Post]]:
    """Yields those that can still be moved once they are locked, earliest first."""
    with lock_posts(post_ids) as posts:
        lock_channel_slots(*{post.channel_id for post in posts})
        movable_ids = set(list_movable_posts().filter(id__in=post_ids).values_list("id", flat=True))
        posts.sort(key=lambda post: post.scheduled_at)
        yield [post for post in posts if post.id in movable_ids]


def get_scheduled_date(post: Post) -> date:
    return get_local_date(post.scheduled_at, post.brand.timezone)


def save_post_times(times: dict[Post, PostTime]) -> None:
    ids_by_workspace = defaultdict(list)
    for post, time in times.items():
        for name, value in vars(time).items():
            setattr(post, name, value)
        ids_by_workspace[post.workspace_id].append(post.id)
    # An upsert, because `bulk_update` builds a CASE branch per value and is several times slower.
    Post.objects.bulk_create(
        list(times),
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=[field.name for field in fields(PostTime)],
    )
    broadcast_changes("posts", ids_by_workspace)


def choose_reverted_moves(posts: list[Post]) -> dict[Post, PostMove]:
    """Gives each post in turn the move from the earliest of its previous slots that is free."""
    moves = PostMove.objects.filter(post__in=posts, moved_from__gt=timezone.now())
    zone_names = {post.id: post.brand.timezone for post in posts}
    candidates = defaultdict(list)
    for move in moves.order_by("moved_from"):
        day = get_local_date(move.moved_from, zone_names[move.post_id])
        candidates[move.post_id].append((day, move))
    if not candidates:
        return {}
    dates = [day for post_candidates in candidates.values() for day, _ in post_candidates]
    unavailable_days = list_unavailable_days({post.brand for post in posts}, min(dates), max(dates))
    post_counts = count_slot_posts({post.channel for post in posts}, min(dates), max(dates))
    reverted_moves = {}
    for post in posts:
        for day, move in candidates[post.id]:
            if not post_counts[post.channel_id, day] and day not in unavailable_days[post.brand_id]:
                post_counts[post.channel_id, get_scheduled_date(post)] -= 1
                post_counts[post.channel_id, day] += 1
                reverted_moves[post] = move
                break
    return reverted_moves


def restore_posts(post_ids: Collection[UUID]) -> None:
    with lock_movable_posts(post_ids) as posts:
        posts_by_id = {post.id: post for post in posts}
        current_moves = list_current_moves().filter(post__in=posts).order_by("moved_from")
        moves = choose_reverted_moves([posts_by_id[move.post_id] for move in current_moves])
        save_post_times(
            {
                post: PostTime(move.moved_from, move.time_reason, move.time_sample_count)
                for post, move in moves.items()
            }
        )
        PostMove.objects.filter(post__in=moves, moved_from__gte=F("post__scheduled_at")).delete()


def assign_free_slots(posts: list[Post], end_date: date) -> dict[Post, PostTime]:
    """Gives each post in turn the next free slot after it, if there is one until `end_date`."""
    start_date = min(map(get_scheduled_date, posts))
    slots_by_channel = defaultdict(list)
    for free_slot in find_free_slots({post.channel for post in posts}, start_date, end_date):
        slots_by_channel[free_slot.channel.id].append(free_slot)
    times = {}
    for post in posts:
        slots = slots_by_channel[post.channel_id]
        if slot := next((slot for slot in slots if slot.scheduled_at > post.scheduled_at), None):
            slots.remove(slot)
            times[post] = PostTime(**slot.get_time_fields())
    return times


def choose_next_times(posts: list[Post]) -> dict[Post, PostTime]:
    """Searches further ahead only on the channels that need it."""
    times: dict[Post, PostTime] = {}
    for horizon in (timedelta(weeks=1), *SEARCH_HORIZONS):
        if channel_ids := {post.channel_id for post in posts if post not in times}:
            channel_posts = [post for post in posts if post.channel_id in channel_ids]
            times |= assign_free_slots(channel_posts, get_scheduled_date(posts[-1]) + horizon)
    return times


def build_move(post: Post, time: PostTime, cause: UnavailableKind) -> PostMove:
    return PostMove(
        post=post,
        is_for_travel=cause == UnavailableKind.TRAVEL,
        moved_from=post.scheduled_at,
        moved_to=time.scheduled_at,
        time_reason=post.time_reason,
        time_sample_count=post.time_sample_count,
    )


def move_posts(post_ids: Collection[UUID]) -> list[PostMove]:
    """Skips a post that no longer has to move once it is locked, or that has no free slot."""
    with lock_movable_posts(post_ids) as locked_posts:
        causes = find_conflicts({post.brand for post in locked_posts})
        if not (posts := [post for post in locked_posts if post.id in causes]):
            return []
        times = choose_next_times(posts)
        # Where a member has chosen another slot since, the earlier times no longer apply.
        current_ids = list_current_moves().filter(post__in=times).values("post")
        PostMove.objects.filter(post__in=times).exclude(post__in=current_ids).delete()
        moves = [build_move(post, time, causes[post.id]) for post, time in times.items()]
        save_post_times(times)
        return PostMove.objects.bulk_create(moves)


def find_conflicts(brands: Collection[Brand]) -> dict[UUID, UnavailableKind]:
    """Maps the id of each movable post on a travel day or a blocked day to the kind of that day."""
    posts = list_movable_posts().filter(brand__in=brands)
    rows = list(posts.values_list("id", "brand_id", LOCAL_DATE))
    if not rows:
        return {}
    dates = [day for _, _, day in rows]
    days_by_brand = list_unavailable_days(brands, min(dates), max(dates))
    return {
        post_id: unavailable_day.kind
        for post_id, brand_id, day in rows
        if (unavailable_day := days_by_brand[brand_id].get(day))
        and unavailable_day.kind != UnavailableKind.HOLIDAY
    }


def update_post_times(brands: Collection[Brand]) -> int:
    """Applies the brands' current travel and blocked days. Returns the count of posts moved off."""
    current_moves = list_current_moves().filter(post__brand__in=brands)
    if moved_ids := list(current_moves.values_list("post_id", flat=True)):
        restore_posts(moved_ids)
    conflicting_ids = list(find_conflicts(brands))
    moves = move_posts(conflicting_ids) if conflicting_ids else []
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
