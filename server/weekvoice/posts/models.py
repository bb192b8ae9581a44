from django.contrib.postgres.fields import ArrayField
from django.db import models

from weekvoice.accounts.models import User
from weekvoice.brands.models import Brand, Channel
from weekvoice.core.models import BaseModel
from weekvoice.ideas.models import Idea
from weekvoice.sources.models import SourceEvent
from weekvoice.workspaces.models import Workspace


class PostStatus(models.TextChoices):
    DRAFT = "draft"
    IN_REVIEW = "in_review"
    CHANGES_REQUESTED = "changes_requested"
    APPROVED_1 = "approved_1"
    APPROVED = "approved"
    SCHEDULED = "scheduled"
    PUBLISHED = "published"
    FAILED = "failed"


class TimeReason(models.TextChoices):
    DEFAULT_TIME = "default_time"
    BEST_HOUR = "best_hour"
    MANUAL = "manual"
    IMMEDIATE = "immediate"


class MaterialKind(models.TextChoices):
    MANUAL = "manual"
    IDEA = "idea"
    VOICE_NOTE = "voice_note"
    ARTICLE = "article"
    DEAL = "deal"
    MEETING = "meeting"
    NOTE = "note"
    NEWS = "news"
    MAIL = "mail"
    TOPIC = "topic"


class Post(BaseModel):
    """Holds the content of its current `revision`."""

    workspace = models.ForeignKey(Workspace, models.CASCADE, related_name="posts")
    brand = models.ForeignKey(Brand, models.CASCADE, related_name="posts")
    channel = models.ForeignKey(Channel, models.CASCADE, related_name="posts")
    created_by = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    status = models.CharField(max_length=20, choices=PostStatus, default=PostStatus.DRAFT)

    revision = models.PositiveIntegerField(default=1)
    text = models.TextField(blank=True)
    media_ids = ArrayField(models.UUIDField(), default=list)
    network_options = models.JSONField(default=dict)

    scheduled_at = models.DateTimeField()
    time_reason = models.CharField(max_length=15, choices=TimeReason, default=TimeReason.MANUAL)
    time_sample_count = models.PositiveIntegerField(default=0)

    opening_lines = ArrayField(models.TextField(), default=list)
    topic = models.CharField(max_length=100, blank=True)
    material_kind = models.CharField(
        max_length=10, choices=MaterialKind, default=MaterialKind.MANUAL
    )
    material_label = models.CharField(max_length=200, blank=True)
    source_idea = models.ForeignKey(Idea, models.SET_NULL, null=True, related_name="posts")
    source_event = models.ForeignKey(SourceEvent, models.SET_NULL, null=True, related_name="posts")

    # Set while the dispatcher holds the post; nothing else may change the post until it is cleared.
    publishing_started_at = models.DateTimeField(null=True)
    published_at = models.DateTimeField(null=True)
    external_post_id = models.CharField(max_length=255, blank=True)
    external_url = models.URLField(max_length=2000, blank=True)
    failure_reason = models.CharField(max_length=50, blank=True)

    class Meta:
        indexes = [
            models.Index(fields=["workspace", "scheduled_at"]),
            models.Index(fields=["channel", "scheduled_at"]),
            models.Index(fields=["channel", "published_at"]),
            models.Index(fields=["status", "scheduled_at"]),
        ]


class PostRevision(BaseModel):
    post = models.ForeignKey(Post, models.CASCADE, related_name="revisions")
    number = models.PositiveIntegerField()
    author = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    # True while `text` is the AI's wording, which the voice must not learn from.
    is_generated = models.BooleanField(default=False)
    # The earlier revision whose content this one repeats, as after an undo.
    restored_number = models.PositiveIntegerField(null=True)
    channel = models.ForeignKey(Channel, models.CASCADE, related_name="+")
    text = models.TextField(blank=True)
    media_ids = ArrayField(models.UUIDField(), default=list)
    network_options = models.JSONField(default=dict)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["post", "number"], name="unique_post_revision")
        ]

    @property
    def content_number(self) -> int:
        """The number of the revision that introduced this content."""
        return self.restored_number or self.number
