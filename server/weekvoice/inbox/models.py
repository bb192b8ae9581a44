from django.db import models

from weekvoice.brands.models import Channel
from weekvoice.core.models import BaseModel
from weekvoice.posts.models import Post
from weekvoice.workspaces.models import Workspace

MAX_AUTHOR_LENGTH = 255


class CommentStatus(models.TextChoices):
    NEW = "new"
    REPLIED = "replied"
    DISMISSED = "dismissed"


class DraftState(models.TextChoices):
    """Where `suggested_reply` comes from. Only a `pending` one may be written by the AI."""

    MISSING = "missing"
    PENDING = "pending"
    FAILED = "failed"
    SUGGESTED = "suggested"
    EDITED = "edited"


class InboxComment(BaseModel):
    """Once the status is `replied`, `suggested_reply` is the text that was sent."""

    workspace = models.ForeignKey(
        Workspace, models.CASCADE, related_name="inbox_comments", db_index=False
    )
    channel = models.ForeignKey(Channel, models.CASCADE, related_name="inbox_comments")
    post = models.ForeignKey(Post, models.CASCADE, related_name="inbox_comments")
    external_id = models.CharField(max_length=255)
    external_thread_id = models.CharField(max_length=255)
    author = models.CharField(max_length=MAX_AUTHOR_LENGTH, blank=True)
    text = models.TextField()
    received_at = models.DateTimeField()
    status = models.CharField(max_length=10, choices=CommentStatus, default=CommentStatus.NEW)

    suggested_reply = models.TextField(blank=True)
    draft_state = models.CharField(max_length=10, choices=DraftState, default=DraftState.MISSING)
    suggestion_requested_at = models.DateTimeField(null=True)

    # Set before a reply is sent, and cleared once its outcome is known. A time in the past
    # therefore means that the reply may or may not be on the network.
    sending_until = models.DateTimeField(null=True)
    external_reply_id = models.CharField(max_length=255, blank=True)

    class Meta:
        indexes = [models.Index(fields=["workspace", "status", "-received_at", "-id"])]
        constraints = [
            models.UniqueConstraint(fields=["post", "external_id"], name="unique_inbox_comment")
        ]


class CommentCheck(BaseModel):
    """When the comments of a post were last read."""

    post = models.OneToOneField(Post, models.CASCADE, related_name="comment_check")
    checked_at = models.DateTimeField()
    # The token was valid, but lacked the permission to read comments.
    is_denied = models.BooleanField(default=False)
