"""What members do in a review. The functions for one post reload the `post` that they are given."""

from collections.abc import Sequence
from functools import partial

from weekvoice.posts.models import Post, PostStatus
from weekvoice.posts.selectors import list_visible_posts
from weekvoice.reviews.batches import Batch, RevisionReference, lock_revision, run_batch
from weekvoice.reviews.changes import ReviewChanges, collect_changes
from weekvoice.reviews.decisions import (
    ReviewResult,
    record_approval,
    record_change_request,
    record_submission,
    record_withdrawal,
)
from weekvoice.reviews.errors import ChangesPendingError
from weekvoice.reviews.notifications import (
    notify_changes_requested,
    request_approval,
    request_second_approval,
)
from weekvoice.reviews.reviewers import Reviewer, build_member_reviewer
from weekvoice.workspaces.access import APPROVER_ROLES, require_role
from weekvoice.workspaces.models import Membership


def approve_batch_post(changes: ReviewChanges, post: Post, reviewer: Reviewer) -> ReviewResult:
    """Overriding a change request takes a decision on that one post."""
    if post.status == PostStatus.CHANGES_REQUESTED:
        raise ChangesPendingError(f"post_id={post.id} has status=changes_requested")
    return record_approval(changes, post, reviewer)


def submit_post(membership: Membership, post: Post, *, revision: int) -> ReviewResult:
    with lock_revision(post.id, revision) as locked_post:
        with collect_changes([locked_post]) as changes:
            result = record_submission(changes, locked_post, membership.user)
        request_approval([locked_post], build_member_reviewer(membership.user))
        post.refresh_from_db()
    return result


def approve_post(membership: Membership, post: Post, *, revision: int) -> ReviewResult:
    require_role(membership, APPROVER_ROLES)
    reviewer = build_member_reviewer(membership.user)
    with lock_revision(post.id, revision) as locked_post:
        with collect_changes([locked_post]) as changes:
            result = record_approval(changes, locked_post, reviewer)
        request_second_approval([locked_post], reviewer)
        post.refresh_from_db()
    return result


def request_changes(
    membership: Membership, post: Post, *, revision: int, comment: str
) -> ReviewResult:
    require_role(membership, APPROVER_ROLES)
    reviewer = build_member_reviewer(membership.user)
    with lock_revision(post.id, revision) as locked_post:
        record_change_request(locked_post, reviewer, comment=comment)
        notify_changes_requested(locked_post, reviewer, comment=comment)
        post.refresh_from_db()
    return ReviewResult(locked_post)


def withdraw_post(membership: Membership, post: Post, *, revision: int) -> ReviewResult:
    """Returns `post` to draft without an edit."""
    require_role(membership, APPROVER_ROLES)
    with lock_revision(post.id, revision) as locked_post:
        record_withdrawal(locked_post)
        post.refresh_from_db()
    return ReviewResult(locked_post)


def submit_posts(membership: Membership, references: Sequence[RevisionReference]) -> Batch:
    posts = list_visible_posts(membership.workspace_id)
    batch = run_batch(posts, references, partial(record_submission, user=membership.user))
    request_approval(batch.posts, build_member_reviewer(membership.user))
    return batch


def approve_posts(membership: Membership, references: Sequence[RevisionReference]) -> Batch:
    require_role(membership, APPROVER_ROLES)
    posts = list_visible_posts(membership.workspace_id)
    reviewer = build_member_reviewer(membership.user)
    batch = run_batch(posts, references, partial(approve_batch_post, reviewer=reviewer))
    request_second_approval(batch.posts, reviewer)
    return batch
