from django.db import models

from weekvoice.accounts.models import User
from weekvoice.brands.models import Brand
from weekvoice.connections.models import Credential
from weekvoice.core.models import BaseModel
from weekvoice.workspaces.models import Workspace


class SourceKind(models.TextChoices):
    MAIL = "mail"
    CALENDAR = "calendar"
    CRM = "crm"
    NOTES = "notes"
    NEWS = "news"


class SourceStatus(models.TextChoices):
    CONNECTED = "connected"
    EXPIRED = "expired"
    ERROR = "error"


class SourceEventKind(models.TextChoices):
    MEETING = "meeting"
    DEAL = "deal"
    NOTE = "note"
    TRIP = "trip"
    NEWS = "news"
    MAIL = "mail"


class Source(BaseModel):
    workspace = models.ForeignKey(Workspace, models.CASCADE, related_name="sources")
    user = models.ForeignKey(User, models.CASCADE, related_name="sources")
    brands = models.ManyToManyField(Brand, related_name="sources")
    kind = models.CharField(max_length=10, choices=SourceKind)
    provider = models.CharField(max_length=30)
    status = models.CharField(max_length=10, choices=SourceStatus, default=SourceStatus.CONNECTED)
    token_ref = models.ForeignKey(Credential, models.SET_NULL, null=True, related_name="sources")
    last_sync_at = models.DateTimeField(null=True)


class SourceEvent(BaseModel):
    """`title` is masked before it is stored. `url` is set for news, which drafts cite by link."""

    source = models.ForeignKey(Source, models.CASCADE, related_name="events")
    external_id = models.CharField(max_length=255)
    kind = models.CharField(max_length=10, choices=SourceEventKind)
    title = models.TextField()
    date = models.DateTimeField()
    url = models.URLField(max_length=2000, blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["source", "external_id"], name="unique_source_event")
        ]
