"""Whose turn it is, for many posts at once.

Flat queries over the few posts in review cost less than subqueries on a whole list of posts.
"""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, field
from uuid import UUID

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


def load_review_states(posts: Iterable[tuple[UUID, int, str]]) -> defaultdict[UUID, ReviewState]:
    """Takes each post's id, revision and status. A post that is not in review has an empty state.

    Makes no query without a post in review, and a second one only for a first approval.
    """
    revisions: dict[UUID, int] = {}
    approved_ids: list[UUID] = []
    for post_id, revision, status in posts:
        if status in IN_REVIEW_STATUSES:
            revisions[post_id] = revision
        if status == PostStatus.APPROVED_1:
            approved_ids.append(post_id)
    states: defaultdict[UUID, ReviewState] = defaultdict(ReviewState)
    if revisions:
        submissions = Submission.objects.filter(
            post_id__in=revisions,
            is_for_client=True,
            post__review_links__revoked=False,
            post__review_links__expires_at__gt=timezone.now(),
        )
        for post_id, revision in submissions.values_list("post_id", "revision"):
            states[post_id].is_sent |= revision == revisions[post_id]
    if approved_ids:
        approvals = Approval.objects.filter(IS_VALID_APPROVAL, post_id__in=approved_ids)
        for post_id, revision, key in approvals.values_list("post_id", "revision", "reviewer_key"):
            if revision == revisions[post_id]:
                states[post_id].approver_keys.add(key)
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
