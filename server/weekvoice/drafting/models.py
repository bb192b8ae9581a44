from django.contrib.postgres.fields import ArrayField
from django.db import models

from weekvoice.accounts.models import User
from weekvoice.brands.models import Channel
from weekvoice.core.encryption import EncryptedTextField
from weekvoice.core.models import BaseModel
from weekvoice.ideas.models import Idea
from weekvoice.posts.models import Post
from weekvoice.sources.models import SourceEvent
from weekvoice.workspaces.models import Workspace


class JobSlotStatus(models.TextChoices):
    PENDING = "pending"
    RUNNING = "running"
    CREATED = "created"
    SKIPPED = "skipped"
    FAILED = "failed"


UNFINISHED_STATUSES = (JobSlotStatus.PENDING, JobSlotStatus.RUNNING)


class GenerationJob(BaseModel):
    """One run of Generate week. It is running while any of its slots is unfinished."""

    workspace = models.ForeignKey(Workspace, models.CASCADE, related_name="generation_jobs")
    requested_by = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    brand_ids = ArrayField(models.UUIDField())
    week_start = models.DateField()
    is_automatic = models.BooleanField(default=False)

    class Meta:
        indexes = [models.Index(fields=["week_start", "workspace"])]


class JobSlot(BaseModel):
    """The work on one slot. `reason` is a skip reason or the code of an error."""

    job = models.ForeignKey(GenerationJob, models.CASCADE, related_name="slots")
    channel = models.ForeignKey(Channel, models.CASCADE, related_name="+")
    local_date = models.DateField()
    status = models.CharField(max_length=10, choices=JobSlotStatus, db_index=True)
    reason = models.CharField(max_length=50, blank=True)
    # A running slot has `queued_at`, and `started_at` once a worker has taken its task.
    queued_at = models.DateTimeField(null=True)
    started_at = models.DateTimeField(null=True)

    # With neither an idea nor an event, the draft is about `topic`.
    source_idea = models.ForeignKey(Idea, models.SET_NULL, null=True, related_name="job_slots")
    source_event = models.ForeignKey(SourceEvent, models.SET_NULL, null=True, related_name="+")
    topic = models.CharField(max_length=100, blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["channel", "local_date"],
                condition=models.Q(status__in=UNFINISHED_STATUSES),
                name="unique_unfinished_job_slot",
            )
        ]


class DismissedEvent(BaseModel):
    """A source event that the user excluded from drafting."""

    source_event = models.OneToOneField(SourceEvent, models.CASCADE, related_name="dismissal")


class PromptRecord(BaseModel):
    """One request to the model on behalf of a post.

    `material_text` is not masked and was not sent; the post's figures are checked against it.
    """

    post = models.ForeignKey(Post, models.CASCADE, related_name="prompt_records")
    instructions = models.TextField()
    sent_text = models.TextField()
    hidden_counts = models.JSONField(default=list)
    material_text = EncryptedTextField(blank=True)
