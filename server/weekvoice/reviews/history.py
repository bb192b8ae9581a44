"""A post's submissions, decisions and comments as one timeline for the team."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db import models

from weekvoice.posts.models import Post
from weekvoice.reviews.models import Approval, Decision, ReviewComment, Submission


class EntryKind(models.TextChoices):
    SUBMITTED = "submitted"
    SENT_TO_CLIENT = "sent_to_client"
    APPROVED = "approved"
    CHANGES_REQUESTED = "changes_requested"
    COMMENT = "comment"


@dataclass(frozen=True, kw_only=True)
class HistoryEntry:
    """`author_name` is empty for a deleted account and for a client who gave no name."""

    id: UUID
    kind: EntryKind
    created_at: datetime
    author_name: str
    is_by_client: bool = False
    # An approval that no longer counts, after an edit or a change request.
    is_superseded: bool = False
    text: str = ""
    is_internal: bool = True


def build_submission_entry(submission: Submission) -> HistoryEntry:
    return HistoryEntry(
        id=submission.id,
        kind=EntryKind.SENT_TO_CLIENT if submission.is_for_client else EntryKind.SUBMITTED,
        created_at=submission.created_at,
        author_name=submission.user.display_name if submission.user else "",
    )


def build_decision_entry(approval: Approval, post: Post) -> HistoryEntry:
    is_approval = approval.decision == Decision.APPROVE
    return HistoryEntry(
        id=approval.id,
        kind=EntryKind.APPROVED if is_approval else EntryKind.CHANGES_REQUESTED,
        created_at=approval.created_at,
        author_name=approval.author_name,
        is_by_client=approval.is_by_client,
        is_superseded=is_approval and (approval.is_void or approval.revision != post.revision),
    )


def build_comment_entry(comment: ReviewComment) -> HistoryEntry:
    return HistoryEntry(
        id=comment.id,
        kind=EntryKind.COMMENT,
        created_at=comment.created_at,
        author_name=comment.author_name,
        is_by_client=comment.is_by_client,
        text=comment.text,
        is_internal=comment.is_internal,
    )


def list_history(post: Post) -> list[HistoryEntry]:
    entries = [
        *(build_submission_entry(row) for row in post.submissions.select_related("user")),
        *(build_decision_entry(row, post) for row in post.approvals.select_related("user")),
        *(build_comment_entry(row) for row in post.review_comments.select_related("user")),
    ]
    return sorted(entries, key=lambda entry: entry.created_at)
