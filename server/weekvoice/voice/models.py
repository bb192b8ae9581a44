from django.contrib.postgres.fields import ArrayField
from django.db import models

from weekvoice.brands.models import Brand, Network
from weekvoice.core.models import BaseModel

MAX_STYLE_NOTES_LENGTH = 2000
MAX_BANNED_WORD_LENGTH = 40
MAX_BANNED_WORD_COUNT = 100


class SampleOrigin(models.TextChoices):
    PASTE = "paste"
    LINKEDIN_EXPORT = "linkedin_export"
    CHANNEL = "channel"


class VoiceProfile(BaseModel):
    """What the user states about a brand's voice. The rest is computed from samples and edits."""

    brand = models.OneToOneField(Brand, models.CASCADE, related_name="voice_profile")
    style_notes = models.TextField(blank=True)
    banned_words = ArrayField(models.CharField(max_length=MAX_BANNED_WORD_LENGTH), default=list)
    # Earlier edits are ignored.
    edits_reset_at = models.DateTimeField(null=True)
    updated_at = models.DateTimeField(auto_now=True)


class VoiceSample(BaseModel):
    """A past post in the user's own words. `network` is blank for pasted text."""

    brand = models.ForeignKey(Brand, models.CASCADE, related_name="voice_samples")
    text = models.TextField()
    fingerprint = models.CharField(max_length=64)
    origin = models.CharField(max_length=20, choices=SampleOrigin)
    network = models.CharField(max_length=20, choices=Network, blank=True)
    published_on = models.DateField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["brand", "fingerprint"], name="unique_voice_sample")
        ]
