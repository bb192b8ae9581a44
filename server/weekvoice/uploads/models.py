import uuid
from pathlib import PurePosixPath

from django.db import models

from weekvoice.connections.models import Credential
from weekvoice.core.models import BaseModel
from weekvoice.uploads.links import build_media_url, build_thumbnail_url
from weekvoice.workspaces.models import Membership, Workspace

MAX_ALT_TEXT_LENGTH = 1000
MAX_POST_MEDIA_COUNT = 20
UPLOAD_DIRECTORY = "uploads"


class MediaKind(models.TextChoices):
    IMAGE = "image"
    VIDEO = "video"


class MediaOrigin(models.TextChoices):
    UPLOAD = "upload"
    DESIGN_TOOL = "design_tool"
    TEXT_CARD = "text_card"


def build_storage_path(media: "Media", file_name: str) -> str:
    suffix = PurePosixPath(file_name).suffix
    return f"{UPLOAD_DIRECTORY}/{media.workspace_id}/{uuid.uuid4().hex}{suffix}"


class Media(BaseModel):
    """Immutable, because approvals refer to it: a crop or a new alt text creates another row.

    Such rows share files, so only `cleanup` deletes a file.
    """

    workspace = models.ForeignKey(Workspace, models.CASCADE, related_name="media")
    kind = models.CharField(max_length=5, choices=MediaKind)
    origin = models.CharField(max_length=15, choices=MediaOrigin, default=MediaOrigin.UPLOAD)
    file = models.FileField(max_length=200, upload_to=build_storage_path)
    thumbnail = models.FileField(max_length=200, upload_to=build_storage_path, blank=True)
    # The image before any crop or padding; empty when that is `file`.
    original_file = models.FileField(max_length=200, upload_to=build_storage_path, blank=True)
    content_type = models.CharField(max_length=30)
    byte_count = models.PositiveBigIntegerField()
    width = models.PositiveIntegerField()
    height = models.PositiveIntegerField()
    duration_seconds = models.FloatField(null=True)
    alt_text = models.CharField(max_length=MAX_ALT_TEXT_LENGTH, blank=True)
    # The words on a text card; empty for other media.
    headline = models.TextField(blank=True, db_default="", default="")

    @property
    def url(self) -> str:
        return build_media_url(self.id)

    @property
    def thumbnail_url(self) -> str:
        return build_thumbnail_url(self.id)


class DesignConnection(BaseModel):
    """A member's own Canva account. Other members never see its designs."""

    membership = models.OneToOneField(Membership, models.CASCADE, related_name="+")
    credential = models.ForeignKey(Credential, models.CASCADE, related_name="+")
    is_expired = models.BooleanField(default=False)
