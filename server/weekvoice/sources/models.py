from datetime import timedelta

from django.db import models
from django.utils import timezone

from weekvoice.accounts.models import User
from weekvoice.brands.models import Brand
from weekvoice.connections.models import Credential
from weekvoice.core.encryption import EncryptedTextField
from weekvoice.core.models import BaseModel
from weekvoice.workspaces.models import Workspace

# A sync that has not ended after this long has lost its worker, and another may start.
SYNC_LEASE = timedelta(minutes=10)


class SourceKind(models.TextChoices):
    MAIL = "mail"
    CALENDAR = "calendar"
    CRM = "crm"
    NOTES = "notes"
    NEWS = "news"


class SourceProvider(models.TextChoices):
    GOOGLE_CALENDAR = "google_calendar"
    MICROSOFT_CALENDAR = "microsoft_calendar"
    CALDAV = "caldav"
    ICS = "ics"
    GMAIL = "gmail"
    MICROSOFT_MAIL = "microsoft_mail"
    IMAP = "imap"
    HUBSPOT = "hubspot"
    PIPEDRIVE = "pipedrive"
    NOTION = "notion"
    FEED = "feed"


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
    """`user` connected it. `is_partial` says that the last sync left entries out."""

    workspace = models.ForeignKey(Workspace, models.CASCADE, related_name="sources")
    user = models.ForeignKey(User, models.CASCADE, related_name="sources")
    brands = models.ManyToManyField(Brand, related_name="sources")
    kind = models.CharField(max_length=10, choices=SourceKind)
    provider = models.CharField(max_length=30, choices=SourceProvider)
    account_hash = models.CharField(max_length=64, blank=True)
    account_name = models.CharField(max_length=255, blank=True)
    status = models.CharField(max_length=10, choices=SourceStatus, default=SourceStatus.CONNECTED)
    token_ref = models.ForeignKey(Credential, models.SET_NULL, null=True, related_name="sources")
    last_sync_at = models.DateTimeField(null=True)
    next_sync_at = models.DateTimeField(default=timezone.now, db_index=True)
    sync_started_at = models.DateTimeField(null=True)
    is_partial = models.BooleanField(default=False)
    failure_reason = models.CharField(max_length=40, blank=True)
    failure_count = models.PositiveIntegerField(default=0)

    @property
    def is_syncing(self) -> bool:
        return bool(self.sync_started_at and self.sync_started_at > timezone.now() - SYNC_LEASE)


class SyncedModel(BaseModel):
    """A copy of something at a provider, which keeps its id for as long as the original exists."""

    external_id = models.CharField(max_length=255)

    class Meta:
        abstract = True


class SourceEvent(SyncedModel):
    """`title` is masked before it is stored. `url` is set for news, which drafts cite by link."""

    source = models.ForeignKey(Source, models.CASCADE, related_name="events")
    kind = models.CharField(max_length=10, choices=SourceEventKind)
    title = models.TextField()
    date = models.DateTimeField()
    url = models.URLField(max_length=2000, blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["source", "external_id"], name="unique_source_event")
        ]


class TripSegment(SyncedModel):
    """One flight, once for each calendar that holds it.

    Each end has an IATA airport code, or else the city as the calendar spells it, or neither.
    """

    source = models.ForeignKey(Source, models.CASCADE, related_name="trip_segments")
    user = models.ForeignKey(User, models.CASCADE, related_name="trip_segments")
    flight_number = models.CharField(max_length=8, blank=True)
    departs_at = models.DateTimeField()
    departure_airport = models.CharField(max_length=3, blank=True)
    departure_city = models.CharField(max_length=100, blank=True)
    departure_country = models.CharField(max_length=2, blank=True)
    arrives_at = models.DateTimeField()
    arrival_airport = models.CharField(max_length=3, blank=True)
    arrival_city = models.CharField(max_length=100, blank=True)
    arrival_country = models.CharField(max_length=2, blank=True)


class Trip(SyncedModel):
    """Days at one place, `end_date` included. `place` is calendar text and can be an address."""

    source = models.ForeignKey(Source, models.CASCADE, related_name="trips")
    user = models.ForeignKey(User, models.CASCADE, related_name="trips")
    place = EncryptedTextField()
    start_date = models.DateField()
    end_date = models.DateField()


class TravelChange(BaseModel):
    """Queues a user whose segments or trips changed, until their stays have been derived again."""

    user = models.ForeignKey(User, models.CASCADE, related_name="travel_changes")
