from django.db import models

from weekvoice.core.models import BaseModel
from weekvoice.workspaces.models import Workspace


class MediaKind(models.TextChoices):
    IMAGE = "image"
    VIDEO = "video"


class MediaOrigin(models.TextChoices):
    UPLOAD = "upload"
    DESIGN_TOOL = "design_tool"
    TEXT_CARD = "text_card"


class Media(BaseModel):
    """Immutable, because approvals refer to it: a crop or a new alt text creates another row."""

    workspace = models.ForeignKey(Workspace, models.CASCADE, related_name="media")
    kind = models.CharField(max_length=5, choices=MediaKind)
    origin = models.CharField(max_length=15, choices=MediaOrigin, default=MediaOrigin.UPLOAD)
    file = models.FileField(max_length=200)
    content_type = models.CharField(max_length=30)
    byte_count = models.PositiveBigIntegerField()
    width = models.PositiveIntegerField(null=True)
    height = models.PositiveIntegerField(null=True)
    duration_seconds = models.FloatField(null=True)
    alt_text = models.CharField(max_length=1000, blank=True)
