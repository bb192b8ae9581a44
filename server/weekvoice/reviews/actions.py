from collections.abc import Collection

from django.db import models

from weekvoice.posts.locking import is_editable
from weekvoice.posts.models import Post, PostStatus
from weekvoice.posts.transitions import OPEN_STATUSES, PostEvent, can_apply_event
from weekvoice.reviews.selectors import get_approver_keys, meets_requirements
from weekvoice.workspaces.access import APPROVER_ROLES
from weekvoice.workspaces.models import Membership


class ReviewAction(models.TextChoices):
    SUBMIT = "submit"
    APPROVE = "approve"
    REQUEST_CHANGES = "request_changes"
    SEND_REVIEW_LINK = "send_review_link"


def can_approve(post: Post, membership: Membership, approver_keys: Collection[str]) -> bool:
    return (
        membership.role in APPROVER_ROLES
        and post.status in OPEN_STATUSES
        and (
            str(membership.user_id) not in approver_keys or meets_requirements(post, approver_keys)
        )
    )


def list_review_actions(post: Post, membership: Membership) -> list[ReviewAction]:
    """Returns what role and status allow, regardless of blockers and plan.

    Makes one query for a post with its first approval, and none otherwise.
    """
    if not is_editable(post):
        return []
    is_approver = membership.role in APPROVER_ROLES
    approver_keys = get_approver_keys(post) if post.status == PostStatus.APPROVED_1 else set()
    is_allowed = {
        ReviewAction.SUBMIT: can_apply_event(post.status, PostEvent.SUBMIT),
        ReviewAction.APPROVE: can_approve(post, membership, approver_keys),
        ReviewAction.REQUEST_CHANGES: (
            is_approver and post.status not in (PostStatus.DRAFT, PostStatus.CHANGES_REQUESTED)
        ),
        ReviewAction.SEND_REVIEW_LINK: is_approver and post.status != PostStatus.FAILED,
    }
    return [action for action in ReviewAction if is_allowed[action]]
