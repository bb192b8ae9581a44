"""The approval rules that members and clients share. Every function takes a locked post."""

from dataclasses import asdict, dataclass

from django.utils import timezone

from weekvoice.accounts.models import User
from weekvoice.posts.blockers import list_content_blockers
from weekvoice.posts.models import Post, TimeReason
from weekvoice.posts.services import PostTime, set_post_time
from weekvoice.posts.transitions import (
    PUBLISHABLE_STATUSES,
    PostEvent,
    apply_event,
    can_apply_event,
    get_next_status,
)
from weekvoice.reviews.changes import ReviewChanges
from weekvoice.reviews.comments import record_comment
from weekvoice.reviews.errors import AlreadyApprovedError, PostBlockedError
from weekvoice.reviews.models import Approval, Decision, Submission
from weekvoice.reviews.reviewers import Reviewer
from weekvoice.reviews.selectors import list_valid_approvals, meets_requirements
from weekvoice.scheduling.slots import reserve_next_slots


@dataclass(frozen=True)
class ReviewResult:
    """`is_moved` says that the post's time had passed and it now has the next free slot."""

    post: Post
    is_moved: bool = False


def require_no_blockers(changes: ReviewChanges, post: Post) -> None:
    media = [changes.media_by_id[media_id] for media_id in post.media_ids]
    if blockers := list_content_blockers(post.channel, post.text, media, post.network_options):
        raise PostBlockedError(
            f"post_id={post.id} has blockers={','.join(blocker.code for blocker in blockers)}",
            blockers=[asdict(blocker) for blocker in blockers],
        )


def record_submission(changes: ReviewChanges, post: Post, user: User) -> ReviewResult:
    changes.set_status(post, get_next_status(post.status, PostEvent.SUBMIT))
    changes.add_submission(Submission(post=post, revision=post.revision, user=user))
    return ReviewResult(post)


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


def build_decision(
    post: Post, reviewer: Reviewer, decision: Decision, *, has_approval: bool
) -> Approval:
    step = 2 if has_approval else 1
    return Approval(
        post=post, revision=post.revision, step=step, decision=decision, **vars(reviewer)
    )


def compute_approved_status(post: Post, reviewer: Reviewer, *, is_final: bool) -> str:
    """A member's approval of a draft implies submitting it."""
    status = post.status
    if reviewer.user and can_apply_event(status, PostEvent.SUBMIT):
        status = get_next_status(status, PostEvent.SUBMIT)
    return get_next_status(status, PostEvent.APPROVE if is_final else PostEvent.APPROVE_PARTIALLY)


def record_approval(changes: ReviewChanges, post: Post, reviewer: Reviewer) -> ReviewResult:
    """Counts each reviewer once. On a post that is approved already, only stores the decision.

    Relaxing the requirements approves nothing by itself, so the first approver may then approve
    again to complete the post.
    """
    require_no_blockers(changes, post)
    approver_keys = changes.approver_keys[post.id]
    is_approved = post.status in PUBLISHABLE_STATUSES
    is_final = not is_approved and meets_requirements(post, {*approver_keys, reviewer.reviewer_key})
    is_repeated = reviewer.reviewer_key in approver_keys
    if is_repeated and not is_final:
        raise AlreadyApprovedError(
            f"reviewer_key={reviewer.reviewer_key} has approved revision={post.revision}"
        )
    is_moved = False
    if not is_approved:
        status = compute_approved_status(post, reviewer, is_final=is_final)
        is_moved = is_final and move_late_post(post)
        changes.set_status(post, status)
    if is_repeated:
        list_valid_approvals(post).filter(reviewer_key=reviewer.reviewer_key).update(is_final=True)
    else:
        approval = build_decision(
            post, reviewer, Decision.APPROVE, has_approval=bool(approver_keys)
        )
        approval.is_final = is_final
        changes.add_approval(approval)
    return ReviewResult(post, is_moved)


def record_change_request(post: Post, reviewer: Reviewer, *, comment: str) -> None:
    """Unschedules `post` and voids its approvals, since it can be resubmitted without an edit."""
    apply_event(post, PostEvent.REQUEST_CHANGES)
    void_count = list_valid_approvals(post).update(is_void=True)
    build_decision(post, reviewer, Decision.CHANGES, has_approval=void_count > 0).save()
    record_comment(post, reviewer, text=comment, is_internal=reviewer.review_link is None)


def record_withdrawal(post: Post) -> None:
    apply_event(post, PostEvent.WITHDRAW)
    list_valid_approvals(post).update(is_void=True)
