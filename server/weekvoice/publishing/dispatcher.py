"""Decides what happens to each approved post. Any number of workers may run it at once."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.db.models import Case, Exists, OuterRef, Q, QuerySet, Value, When
from django.utils import timezone

from weekvoice.accounts.billing import build_active_plan_filter
from weekvoice.brands.models import ChannelStatus
from weekvoice.integrations.networks.errors import FailureReason
from weekvoice.posts.models import Post, PostStatus
from weekvoice.posts.transitions import PUBLISHABLE_STATUSES, PostEvent
from weekvoice.publishing.models import AttemptState, PublishAttempt
from weekvoice.publishing.notifications import notify_post_due, notify_posts_failed
from weekvoice.publishing.timing import MAX_PUBLISH_DELAY, compute_lease_expiry
from weekvoice.publishing.transitions import broadcast_posts, transition_posts
from weekvoice.reviews.selectors import build_approval_condition

BATCH_SIZE = 2000
IS_PAUSED = Q(brand__is_paused=True) | Q(brand__is_archived=True) | Q(channel__is_archived=True)
IS_DISCONNECTED = Q(channel__status=ChannelStatus.DISCONNECTED)


def lock_available_posts(posts: QuerySet[Post]) -> QuerySet[Post]:
    return posts.select_for_update(of=["self"], no_key=True, skip_locked=True)


@transaction.atomic
def update_scheduled_statuses() -> None:
    """An approved post is `scheduled` while its channel can publish it."""
    is_schedulable = Q(channel__status=ChannelStatus.CONNECTED, scheduled_at__gt=timezone.now())
    for event, condition in (
        (PostEvent.SCHEDULE, Q(is_schedulable, status=PostStatus.APPROVED)),
        (PostEvent.UNSCHEDULE, Q(IS_DISCONNECTED, status=PostStatus.SCHEDULED)),
    ):
        posts = lock_available_posts(Post.objects.filter(condition, publishing_started_at=None))
        if id_pairs := list(posts.values_list("workspace_id", "id")[:BATCH_SIZE]):
            transition_posts([post_id for _, post_id in id_pairs], event)
            broadcast_posts(id_pairs)


def list_due_posts(now: datetime) -> QuerySet[Post]:
    """Excludes posts that await a retry, their channel's rate limit, the user, or a resume."""
    is_own_attempt = Q(
        post=OuterRef("id"), revision=OuterRef("revision"), scheduled_at=OuterRef("scheduled_at")
    )
    is_rate_limit = Q(channel=OuterRef("channel"), reason=FailureReason.RATE_LIMITED)
    deferrals = PublishAttempt.objects.filter(state=AttemptState.DEFERRED, due_at__gt=now)
    reminders = PublishAttempt.objects.filter(is_own_attempt, state=AttemptState.REMINDED)
    return Post.objects.filter(
        ~Exists(deferrals.filter(is_own_attempt | is_rate_limit)),
        ~Exists(reminders),
        ~Q(IS_PAUSED, scheduled_at__gte=now - MAX_PUBLISH_DELAY),
        status__in=PUBLISHABLE_STATUSES,
        scheduled_at__lte=now,
        publishing_started_at=None,
    )


def build_decision(now: datetime) -> Case:
    """Yields a due post's `FailureReason`, or the `AttemptState` to start in. Order matters."""
    # An edit and a new approval do not answer whether an earlier revision is live.
    unresolved_attempts = PublishAttempt.objects.filter(
        post=OuterRef("id"), state=AttemptState.FAILED, reason=FailureReason.OUTCOME_UNKNOWN
    )
    rules = (
        (~build_approval_condition(), FailureReason.APPROVAL_MISSING),
        (Exists(unresolved_attempts), FailureReason.OUTCOME_UNKNOWN),
        (IS_PAUSED, FailureReason.BRAND_PAUSED),
        (~build_active_plan_filter("workspace__owner"), FailureReason.PLAN_EXPIRED),
        (Q(scheduled_at__lt=now - MAX_PUBLISH_DELAY), FailureReason.MISSED),
        (Q(channel__status=ChannelStatus.EXPIRED), FailureReason.CREDENTIAL_EXPIRED),
        (Q(channel__status=ChannelStatus.ERROR), FailureReason.ACCESS_DENIED),
        (IS_DISCONNECTED, AttemptState.REMINDED),
    )
    return Case(
        *(When(condition, then=Value(decision.value)) for condition, decision in rules),
        default=Value(AttemptState.PREPARING.value),
    )


def start_attempts(posts: Sequence[Post], state: AttemptState, due_at: datetime | None) -> None:
    """A deferred attempt is resumed with its progress and its retry count."""
    PublishAttempt.objects.bulk_create(
        [
            PublishAttempt(
                post_id=post.id,
                channel_id=post.channel_id,
                revision=post.revision,
                scheduled_at=post.scheduled_at,
                state=state,
                due_at=due_at,
            )
            for post in posts
        ],
        update_conflicts=True,
        unique_fields=["post", "revision", "scheduled_at"],
        update_fields=["state", "due_at", "lookup_count", "needs_broadcast"],
    )


def load_posts(post_ids: Sequence[UUID]) -> list[Post]:
    posts = Post.objects.filter(id__in=post_ids).select_related("brand", "channel")
    return list(posts.order_by("scheduled_at"))


def apply_decision(posts: Sequence[Post], decision: str) -> None:
    post_ids = [post.id for post in posts]
    if decision == AttemptState.PREPARING:
        transition_posts(post_ids, PostEvent.SCHEDULE)
        Post.objects.filter(id__in=post_ids).update(publishing_started_at=timezone.now())
        start_attempts(posts, AttemptState.PREPARING, compute_lease_expiry())
    elif decision == AttemptState.REMINDED:
        start_attempts(posts, AttemptState.REMINDED, due_at=None)
        for post in load_posts(post_ids):
            notify_post_due(post)
    else:
        if decision == FailureReason.APPROVAL_MISSING:
            transition_posts(post_ids, PostEvent.EDIT)
        else:
            transition_posts(post_ids, PostEvent.FAIL, failure_reason=decision)
        broadcast_posts((post.workspace_id, post.id) for post in posts)
        # A pause is the user's own choice.
        if decision != FailureReason.BRAND_PAUSED:
            notify_posts_failed(load_posts(post_ids), FailureReason(decision))


@transaction.atomic
def claim_due_posts() -> None:
    now = timezone.now()
    due_posts = lock_available_posts(list_due_posts(now)).order_by("scheduled_at")
    post_ids = list(due_posts.values_list("id", flat=True)[:BATCH_SIZE])
    if not post_ids:
        return
    # A second query, so that it sees every approval that was committed before the locks.
    posts = (
        Post.objects.filter(id__in=post_ids)
        .only("workspace_id", "channel_id", "revision", "scheduled_at")
        .annotate(decision=build_decision(now))
    )
    posts_by_decision: dict[str, list[Post]] = defaultdict(list)
    for post in posts:
        posts_by_decision[post.decision].append(post)
    for decision, decided_posts in posts_by_decision.items():
        apply_decision(decided_posts, decision)


@transaction.atomic
def broadcast_attempt_changes() -> None:
    """Tells the apps what the workers have done since the last run, in one event per workspace."""
    rows = list(
        PublishAttempt.objects.filter(needs_broadcast=True)
        .select_for_update(of=["self"], skip_locked=True)
        .values_list("id", "post__workspace_id", "post_id")[:BATCH_SIZE]
    )
    if rows:
        PublishAttempt.objects.filter(id__in=[row[0] for row in rows]).update(needs_broadcast=False)
        broadcast_posts((workspace_id, post_id) for _, workspace_id, post_id in rows)
