from datetime import time

from django.contrib.postgres.fields import ArrayField
from django.db import models

from weekvoice.accounts.models import User
from weekvoice.connections.models import Credential
from weekvoice.core.colors import DEFAULT_ACCENT_COLOR
from weekvoice.core.models import BaseModel, Language
from weekvoice.workspaces.models import Workspace

FRIDAY = 4


def get_default_times() -> list[time]:
    return [time(9)]


class FormOfAddress(models.TextChoices):
    INFORMAL = "informal"
    FORMAL = "formal"


class Network(models.TextChoices):
    LINKEDIN_PROFILE = "linkedin_profile", "LinkedIn"
    LINKEDIN_PAGE = "linkedin_page", "LinkedIn"
    FB_PAGE = "fb_page", "Facebook"
    INSTAGRAM = "instagram", "Instagram"
    TIKTOK = "tiktok", "TikTok"
    YOUTUBE = "youtube", "YouTube"
    SCHEDULER = "scheduler", "Buffer"


class ChannelStatus(models.TextChoices):
    DISCONNECTED = "disconnected"
    CONNECTED = "connected"
    EXPIRED = "expired"
    ERROR = "error"


class Brand(BaseModel):
    """Weekdays count from 0 for Monday. Times are local to `timezone`."""

    workspace = models.ForeignKey(Workspace, models.CASCADE, related_name="brands")
    name = models.CharField(max_length=80)
    language = models.CharField(max_length=2, choices=Language)
    timezone = models.CharField(max_length=64)
    posting_days = ArrayField(models.PositiveSmallIntegerField())
    default_times = ArrayField(models.TimeField(), default=get_default_times)
    topics = ArrayField(models.CharField(max_length=100), default=list, blank=True)
    audience = models.CharField(max_length=500, blank=True)
    color = models.CharField(max_length=7, default=DEFAULT_ACCENT_COLOR)
    form_of_address = models.CharField(
        max_length=10, choices=FormOfAddress, default=FormOfAddress.INFORMAL
    )
    website_url = models.URLField(blank=True)
    holiday_country = models.CharField(max_length=2, blank=True)
    holiday_region = models.CharField(max_length=40, blank=True)
    is_paused = models.BooleanField(default=False)
    is_archived = models.BooleanField(default=False)
    generates_automatically = models.BooleanField(default=True)
    generation_day = models.PositiveSmallIntegerField(default=FRIDAY)
    requires_client_approval = models.BooleanField(default=False)
    followed_user = models.ForeignKey(
        User, models.SET_NULL, null=True, related_name="following_brands"
    )
    posts_on_travel_days = models.BooleanField(default=False)


class Channel(BaseModel):
    """A removed channel is archived, so that its published posts and statistics remain."""

    brand = models.ForeignKey(Brand, models.CASCADE, related_name="channels")
    network = models.CharField(max_length=20, choices=Network)
    status = models.CharField(
        max_length=15, choices=ChannelStatus, default=ChannelStatus.DISCONNECTED
    )
    external_id = models.CharField(max_length=255, blank=True)
    # What the adapter needs beside `external_id`, such as the network behind a Buffer channel.
    external_details = models.JSONField(default=dict)
    account_name = models.CharField(max_length=255, blank=True)
    token_ref = models.ForeignKey(Credential, models.SET_NULL, null=True, related_name="channels")
    last_sync_at = models.DateTimeField(null=True)
    is_archived = models.BooleanField(default=False)
