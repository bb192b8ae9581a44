"""The approval rules that members and clients share. Every function takes a locked post."""

from dataclasses import asdict, dataclass

from django.utils import timezone

from weekvoice.accounts.models import User
from weekvoice.notifications.live import broadcast_change
from weekvoice.posts.blockers import list_post_blockers
from weekvoice.posts.models import Post, TimeReason
from weekvoice.posts.services import PostTime, set_post_time
from weekvoice.posts.transitions import PUBLISHABLE_STATUSES, PostEvent, apply_event
from weekvoice.reviews.comments import record_comment
from weekvoice.reviews.errors import AlreadyApprovedError, PostBlockedError
from weekvoice.reviews.models import Decision
from weekvoice.reviews.reviewers import Reviewer
from weekvoice.reviews.selectors import get_approver_keys, list_valid_approvals, meets_requirements
from weekvoice.scheduling.slots import reserve_next_slots


@dataclass(frozen=True)
class ReviewResult:
    """`is_moved` says that the post's time had passed and it now has the next free slot."""

    post: Post
    is_moved: bool = False


def require_no_blockers(post: Post) -> None:
    if blockers := list_post_blockers(post):
        raise PostBlockedError(
            f"post_id={post.id} has blockers={','.join(blocker.code for blocker in blockers)}",
            blockers=[asdict(blocker) for blocker in blockers],
        )


def record_submission(post: Post, user: User) -> None:
    apply_event(post, PostEvent.SUBMIT)
    post.submissions.create(revision=post.revision, user=user)


def move_late_post(post: Post) -> bool:
    """Returns whether `post` got another slot. A "Post now" post goes out now instead."""
    now = timezone.now()
    if post.scheduled_at > now:
        return False
    if post.time_reason == TimeReason.IMMEDIATE:
        set_post_time(post, PostTime(now, TimeReason.IMMEDIATE))
        return False
    (slot,) = reserve_next_slots(post.channel, ignored_post_id=post.id)
    set_post_time(post, PostTime(**slot.get_time_fields()))
    return True


def store_decision(post: Post, reviewer: Reviewer, decision: Decision) -> None:
    step = 2 if list_valid_approvals(post).exists() else 1
    post.approvals.create(revision=post.revision, step=step, decision=decision, **vars(reviewer))
    broadcast_change(post.workspace_id, "reviews", [post.id])


def complete_approval(post: Post, reviewer: Reviewer) -> ReviewResult:
    apply_event(post, PostEvent.APPROVE)
    approvals = list_valid_approvals(post)
    approvals.filter(reviewer_key=reviewer.reviewer_key).update(is_final=True)
    return ReviewResult(post, is_moved=move_late_post(post))


def record_approval(post: Post, reviewer: Reviewer) -> ReviewResult:
    """Counts each reviewer once. On a post that is approved already, only stores the decision.

    Relaxing the requirements approves nothing by itself, so the first approver may then approve
    again to complete the post.
    """
    require_no_blockers(post)
    approver_keys = get_approver_keys(post)
    is_approved = post.status in PUBLISHABLE_STATUSES
    is_final = not is_approved and meets_requirements(post, {*approver_keys, reviewer.reviewer_key})
    if reviewer.reviewer_key not in approver_keys:
        store_decision(post, reviewer, Decision.APPROVE)
    elif not is_final:
        raise AlreadyApprovedError(
            f"reviewer_key={reviewer.reviewer_key} has approved revision={post.revision}"
        )
    if is_final:
        return complete_approval(post, reviewer)
    if not is_approved:
        apply_event(post, PostEvent.APPROVE_PARTIALLY)
    return ReviewResult(post)


def record_change_request(post: Post, reviewer: Reviewer, *, comment: str) -> None:
    """Unschedules `post` and voids its approvals, since it can be resubmitted without an edit."""
    apply_event(post, PostEvent.REQUEST_CHANGES)
    store_decision(post, reviewer, Decision.CHANGES)
    list_valid_approvals(post).update(is_void=True)
    record_comment(post, reviewer, text=comment, is_internal=reviewer.review_link is None)
