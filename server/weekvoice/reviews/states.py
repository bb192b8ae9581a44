"""Whose turn it is, for many posts at once.

A flat query over the few posts in review costs less than subqueries on a whole list of posts.
"""

from collections import defaultdict
from collections.abc import Collection, Iterable
from dataclasses import dataclass, field
from uuid import UUID

from django.db.models import Value
from django.utils import timezone

from weekvoice.posts.models import PostStatus
from weekvoice.posts.transitions import IN_REVIEW_STATUSES
from weekvoice.reviews.models import CLIENT_KEY, Approval, Submission
from weekvoice.reviews.selectors import IS_VALID_APPROVAL
from weekvoice.workspaces.access import APPROVER_ROLES
from weekvoice.workspaces.models import Membership


@dataclass
class ReviewState:
    """`is_sent` says that a valid review link shows the current revision."""

    approver_keys: set[str] = field(default_factory=set)
    is_sent: bool = False

    @property
    def is_with_client(self) -> bool:
        return self.is_sent and CLIENT_KEY not in self.approver_keys


def list_review_rows(
    pending_ids: Collection[UUID], approved_ids: Collection[UUID]
) -> Iterable[tuple[UUID, int, str]]:
    """Returns post id, revision and `reviewer_key`, which is empty for a revision on a link."""
    rows = Submission.objects.filter(
        post_id__in=pending_ids,
        is_for_client=True,
        post__review_links__revoked=False,
        post__review_links__expires_at__gt=timezone.now(),
    ).values_list("post_id", "revision", Value(""))
    if not approved_ids:
        return rows
    approvals = Approval.objects.filter(IS_VALID_APPROVAL, post_id__in=approved_ids)
    return rows.union(approvals.values_list("post_id", "revision", "reviewer_key"), all=True)


def load_review_states(posts: Iterable[tuple[UUID, int, str]]) -> defaultdict[UUID, ReviewState]:
    """Takes each post's id, revision and status. A post that is not in review has an empty state.

    Makes one query, or none without a post in review.
    """
    revisions: dict[UUID, int] = {}
    approved_ids: list[UUID] = []
    for post_id, revision, status in posts:
        if status in IN_REVIEW_STATUSES:
            revisions[post_id] = revision
        if status == PostStatus.APPROVED_1:
            approved_ids.append(post_id)
    states: defaultdict[UUID, ReviewState] = defaultdict(ReviewState)
    if not revisions:
        return states
    for post_id, revision, reviewer_key in list_review_rows(revisions, approved_ids):
        if revision != revisions[post_id]:
            continue
        if reviewer_key:
            states[post_id].approver_keys.add(reviewer_key)
        else:
            states[post_id].is_sent = True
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
