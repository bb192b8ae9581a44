from django.db import models
from django.db.models import Q

from weekvoice.brands.models import Channel
from weekvoice.core.models import BaseModel
from weekvoice.posts.models import Post


class AttemptState(models.TextChoices):
    # Nothing is sent. At `due_at` the lease ends and the dispatcher takes the post back.
    PREPARING = "preparing"
    # The post may be on the network. At `due_at` a worker looks it up.
    SENDING = "sending"
    # The network is processing the post. At `due_at` a worker polls `receipt`.
    CONFIRMING = "confirming"
    # Nothing is sent, and the post can be changed. From `due_at` the dispatcher may queue it again.
    DEFERRED = "deferred"
    PUBLISHED = "published"
    FAILED = "failed"
    # Its outcome was unknown, and the user has confirmed that the post is not on the network.
    ABSENT = "absent"
    # The channel was not connected, so the members were asked to post by hand.
    REMINDED = "reminded"


class PublishAttempt(BaseModel):
    """The publication of one revision at one scheduled time, including automatic retries."""

    post = models.ForeignKey(Post, models.CASCADE, related_name="publish_attempts")
    channel = models.ForeignKey(Channel, models.CASCADE, related_name="+")
    revision = models.PositiveIntegerField()
    scheduled_at = models.DateTimeField()

    state = models.CharField(max_length=10, choices=AttemptState)
    due_at = models.DateTimeField(null=True)
    # The fencing token of the worker that holds the attempt.
    claim_id = models.UUIDField(null=True)
    progress = models.JSONField(default=dict)
    receipt = models.JSONField(default=dict)
    retry_count = models.PositiveIntegerField(default=0)
    # The lookups, or polls, made in the current state.
    lookup_count = models.PositiveIntegerField(default=0)
    reason = models.CharField(max_length=50, blank=True)
    needs_broadcast = models.BooleanField(default=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["post", "revision", "scheduled_at"], name="unique_publish_attempt"
            )
        ]
        indexes = [
            models.Index(
                fields=["due_at"], condition=Q(due_at__isnull=False), name="attempt_due_at"
            ),
            models.Index(
                fields=["post"], condition=Q(needs_broadcast=True), name="attempt_needs_broadcast"
            ),
        ]


class AccessCheck(BaseModel):
    """When the network last confirmed or refused a channel's access."""

    channel = models.OneToOneField(Channel, models.CASCADE, related_name="access_check")
    checked_at = models.DateTimeField()
