from django.db import models

from weekvoice.accounts.models import Session, User
from weekvoice.core.models import BaseModel


class NotificationKind(models.TextChoices):
    WEEK_READY = "week_ready"
    APPROVAL_REQUESTED = "approval_requested"
    CHANGES_REQUESTED = "changes_requested"
    CLIENT_APPROVED = "client_approved"
    CLIENT_COMMENTED = "client_commented"
    CLIENT_REVIEW_PENDING = "client_review_pending"
    POST_DUE = "post_due"
    POST_FAILED = "post_failed"
    POSTS_MISSED = "posts_missed"
    POST_MOVED = "post_moved"
    CHANNEL_EXPIRING = "channel_expiring"
    CHANNEL_EXPIRED = "channel_expired"
    SOURCE_EXPIRED = "source_expired"
    REPORT_READY = "report_ready"


class Notification(BaseModel):
    """The ids name what a tap opens. They are plain values because those packages import this."""

    user = models.ForeignKey(User, models.CASCADE, related_name="notifications")
    kind = models.CharField(max_length=30, choices=NotificationKind)
    title = models.TextField()
    body = models.TextField()
    deduplication_key = models.TextField()
    workspace_id = models.UUIDField()
    post_id = models.UUIDField(null=True)
    revision = models.PositiveIntegerField(null=True)
    channel_id = models.UUIDField(null=True)
    week_start = models.DateField(null=True)
    # When its e-mail is next attempted. Null when it has none, or that was sent.
    email_due_at = models.DateTimeField(null=True, db_index=True)

    class Meta:
        indexes = [models.Index(fields=["user", "created_at"])]
        constraints = [
            models.UniqueConstraint(
                fields=["user", "kind", "deduplication_key"], name="unique_notification"
            )
        ]


class DeviceRegistration(BaseModel):
    """An installation that receives notifications. It ends with its session."""

    session = models.OneToOneField(Session, models.CASCADE)
    token = models.CharField(max_length=255)
    device_name = models.CharField(max_length=100, blank=True)
