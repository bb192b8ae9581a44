"""Whose turn it is, for many posts at once."""

from collections.abc import Collection, Iterable
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Case, OuterRef, QuerySet, When
from django.utils import timezone

from weekvoice.posts.models import Post, PostStatus
from weekvoice.posts.transitions import IN_REVIEW_STATUSES
from weekvoice.reviews.models import CLIENT_KEY, Submission
from weekvoice.reviews.selectors import build_approval_subquery
from weekvoice.workspaces.access import APPROVER_ROLES
from weekvoice.workspaces.models import Membership


def build_review_array(rows: QuerySet[Any, Any]) -> Case:
    """Is null for a post that is not in review, which spares most posts the subquery."""
    return Case(When(status__in=IN_REVIEW_STATUSES, then=ArraySubquery(rows)))


# The arguments of `build_review_state`, as expressions for a queryset of posts.
APPROVER_KEYS = build_review_array(build_approval_subquery().values("reviewer_key"))
LINK_EXPIRY_TIMES = build_review_array(
    Submission.objects.filter(
        post_id=OuterRef("id"),
        revision=OuterRef("revision"),
        is_for_client=True,
        post__review_links__revoked=False,
    ).values("post__review_links__expires_at")
)


@dataclass(frozen=True)
class ReviewState:
    """A post `is_with_client` while a valid link shows its revision, until the client approves."""

    approver_keys: Collection[str] = ()
    is_with_client: bool = False


NOT_IN_REVIEW = ReviewState()


def build_review_state(
    approver_keys: Collection[str] | None, link_expiry_times: Iterable[datetime] | None
) -> ReviewState:
    if approver_keys is None or link_expiry_times is None:
        return NOT_IN_REVIEW
    is_sent = any(expires_at > timezone.now() for expires_at in link_expiry_times)
    return ReviewState(approver_keys, is_with_client=is_sent and CLIENT_KEY not in approver_keys)


def load_review_states(posts: Collection[Post]) -> dict[UUID, ReviewState]:
    """Makes one query, or none without a post in review."""
    states = {post.id: NOT_IN_REVIEW for post in posts}
    post_ids = [post.id for post in posts if post.status in IN_REVIEW_STATUSES]
    rows = Post.objects.filter(id__in=post_ids)
    for post_id, *fields in rows.values_list("id", APPROVER_KEYS, LINK_EXPIRY_TIMES):
        states[post_id] = build_review_state(*fields)
    return states


def is_waiting_for(
    membership: Membership, state: ReviewState, *, status: str, author_id: UUID | None
) -> bool:
    """A change request waits for the post's author, or for everybody when it has none.

    A post in review waits for an approver unless the client's answer alone would complete it.
    """
    if status == PostStatus.CHANGES_REQUESTED:
        return author_id in (membership.user_id, None)
    if status not in IN_REVIEW_STATUSES or membership.role not in APPROVER_ROLES:
        return False
    if not membership.workspace.two_step_approval:
        return not state.is_with_client
    if status == PostStatus.IN_REVIEW:
        return True
    return not state.is_with_client and str(membership.user_id) not in state.approver_keys


def needs_review_link(state: ReviewState, *, status: str, requires_client_approval: bool) -> bool:
    """Returns whether only the client's approval is missing and no valid link shows the post."""
    return (
        requires_client_approval
        and status == PostStatus.APPROVED_1
        and not state.is_with_client
        and CLIENT_KEY not in state.approver_keys
    )
