"""What a client does through a review link, from the web page or the JSON routes."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from uuid import UUID

from weekvoice.core.errors import NotFoundError
from weekvoice.core.rate_limits import enforce_rate_limit
from weekvoice.posts.locking import lock_post, require_editable
from weekvoice.posts.models import Post, PostStatus
from weekvoice.reviews.batches import Batch, RevisionReference, run_batch
from weekvoice.reviews.changes import ReviewChanges, collect_changes
from weekvoice.reviews.client_posts import get_valid_link, list_link_posts
from weekvoice.reviews.comments import record_comment
from weekvoice.reviews.decisions import ReviewResult, record_approval, record_change_request
from weekvoice.reviews.errors import RevisionNotSentError
from weekvoice.reviews.models import ReviewLink
from weekvoice.reviews.notifications import (
    notify_changes_requested,
    notify_client_approved,
    notify_client_commented,
)
from weekvoice.reviews.reviewers import Reviewer, build_client_reviewer
from weekvoice.workspaces.access import require_active_plan

ADDRESS_RATE = "120/minute"
LINK_WRITE_RATE = "300/hour"


def open_link(token: str, *, client_address: str) -> ReviewLink:
    """Throttles before the lookup, so that guessed tokens count too."""
    enforce_rate_limit(scope="review-address", key=client_address, rate=ADDRESS_RATE)
    return get_valid_link(token)


def authorize_write(link: ReviewLink) -> None:
    require_active_plan(link.workspace)
    enforce_rate_limit(scope="review-write", key=str(link.id), rate=LINK_WRITE_RATE)


@contextmanager
def lock_link_post(link: ReviewLink, post_id: UUID) -> Iterator[Post]:
    authorize_write(link)
    if not list_link_posts(link).filter(id=post_id).exists():
        raise NotFoundError(f"post_id={post_id} is not a post of the review link")
    with lock_post(post_id) as post:
        yield post


def require_sent_revision(changes: ReviewChanges, post: Post, revision: int) -> None:
    require_editable(post)
    if revision != post.revision or post.id not in changes.sent_post_ids:
        raise RevisionNotSentError(f"revision={revision} is not both current and sent")


def is_repeated_comment(post: Post, text: str) -> bool:
    """Detects a form that a double tap or a reload submitted again."""
    last_comment = post.review_comments.order_by("created_at").last()
    return bool(last_comment and last_comment.is_by_client and last_comment.text == text)


def record_client_comment(post: Post, reviewer: Reviewer, text: str) -> None:
    if not is_repeated_comment(post, text):
        record_comment(post, reviewer, text=text, is_internal=False)
        notify_client_commented(post, reviewer, comment=text)


def comment_as_client(link: ReviewLink, *, post_id: UUID, text: str, author: str = "") -> None:
    with lock_link_post(link, post_id) as post:
        record_client_comment(post, build_client_reviewer(link, author), text)


def approve_as_client(
    link: ReviewLink, *, post_id: UUID, revision: int, text: str = "", author: str = ""
) -> None:
    reviewer = build_client_reviewer(link, author)
    with lock_link_post(link, post_id) as post:
        with collect_changes([post]) as changes:
            require_sent_revision(changes, post, revision)
            record_approval(changes, post, reviewer)
        notify_client_approved([post], reviewer, sender=link.created_by)
        if text:
            record_client_comment(post, reviewer, text)


def request_changes_as_client(
    link: ReviewLink, *, post_id: UUID, revision: int, text: str, author: str = ""
) -> None:
    reviewer = build_client_reviewer(link, author)
    with lock_link_post(link, post_id) as post:
        require_sent_revision(ReviewChanges([post]), post, revision)
        if post.status == PostStatus.CHANGES_REQUESTED and is_repeated_comment(post, text):
            return
        record_change_request(post, reviewer, comment=text)
        notify_changes_requested(post, reviewer, comment=text)


def approve_all_as_client(
    link: ReviewLink, references: Sequence[RevisionReference], *, author: str = ""
) -> Batch:
    reviewer = build_client_reviewer(link, author)

    def approve_locked_post(changes: ReviewChanges, post: Post) -> ReviewResult:
        require_sent_revision(changes, post, post.revision)
        return record_approval(changes, post, reviewer)

    authorize_write(link)
    batch = run_batch(list_link_posts(link), references, approve_locked_post)
    notify_client_approved(batch.posts, reviewer, sender=link.created_by)
    return batch
