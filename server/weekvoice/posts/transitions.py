"""The status flow of a post. Every change of status goes through `TRANSITIONS`."""

from enum import StrEnum, auto
from typing import Any, NamedTuple

from weekvoice.core.models import save_fields
from weekvoice.notifications.live import broadcast_change
from weekvoice.posts.errors import InvalidTransitionError
from weekvoice.posts.models import Post
from weekvoice.posts.models import PostStatus as Status


class PostEvent(StrEnum):
    EDIT = auto()
    SUBMIT = auto()
    # An approval after which another is still required.
    APPROVE_PARTIALLY = auto()
    APPROVE = auto()
    REQUEST_CHANGES = auto()
    WITHDRAW = auto()
    SCHEDULE = auto()
    UNSCHEDULE = auto()
    PUBLISH = auto()
    FAIL = auto()
    RETRY = auto()
    # The user or a later lookup confirms that the post is on the network.
    CONFIRM_PUBLISHED = auto()


class Transition(NamedTuple):
    sources: set[Status]
    target: Status


IN_REVIEW_STATUSES = {Status.IN_REVIEW, Status.APPROVED_1}
OPEN_STATUSES = {Status.DRAFT, Status.CHANGES_REQUESTED, *IN_REVIEW_STATUSES}
PUBLISHABLE_STATUSES = {Status.APPROVED, Status.SCHEDULED}
UNPUBLISHED_STATUSES = set(Status) - {Status.PUBLISHED}

TRANSITIONS = {
    PostEvent.EDIT: Transition(UNPUBLISHED_STATUSES, Status.DRAFT),
    PostEvent.SUBMIT: Transition({Status.DRAFT, Status.CHANGES_REQUESTED}, Status.IN_REVIEW),
    PostEvent.APPROVE_PARTIALLY: Transition(IN_REVIEW_STATUSES, Status.APPROVED_1),
    PostEvent.APPROVE: Transition(IN_REVIEW_STATUSES, Status.APPROVED),
    PostEvent.REQUEST_CHANGES: Transition(
        UNPUBLISHED_STATUSES - {Status.DRAFT}, Status.CHANGES_REQUESTED
    ),
    PostEvent.WITHDRAW: Transition(UNPUBLISHED_STATUSES - {Status.DRAFT}, Status.DRAFT),
    PostEvent.SCHEDULE: Transition({Status.APPROVED}, Status.SCHEDULED),
    PostEvent.UNSCHEDULE: Transition({Status.SCHEDULED}, Status.APPROVED),
    PostEvent.PUBLISH: Transition(PUBLISHABLE_STATUSES, Status.PUBLISHED),
    PostEvent.FAIL: Transition(PUBLISHABLE_STATUSES, Status.FAILED),
    PostEvent.RETRY: Transition({Status.FAILED}, Status.APPROVED),
    PostEvent.CONFIRM_PUBLISHED: Transition(
        {*PUBLISHABLE_STATUSES, Status.FAILED}, Status.PUBLISHED
    ),
}


def can_apply_event(status: str, event: PostEvent) -> bool:
    return status in TRANSITIONS[event].sources


def get_next_status(status: str, event: PostEvent) -> Status:
    if not can_apply_event(status, event):
        raise InvalidTransitionError(
            f"event={event} is not allowed in status={status}", status=status
        )
    return TRANSITIONS[event].target


def update_post_fields(post: Post, **fields: Any) -> None:
    """Saves `fields` of a locked `post` and tells the workspace's open apps after commit."""
    save_fields(post, **fields)
    broadcast_change(post.workspace_id, "posts", [post.id])


def apply_event(post: Post, event: PostEvent, **fields: Any) -> None:
    """Moves a locked `post` to the target status of `event`, and saves `fields` with it.

    `failure_reason` is cleared unless `fields` sets it.
    """
    status = get_next_status(post.status, event)
    update_post_fields(post, status=status, **({"failure_reason": ""} | fields))
