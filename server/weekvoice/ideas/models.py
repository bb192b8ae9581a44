from django.db import models

from weekvoice.accounts.models import User
from weekvoice.brands.models import Brand, Channel
from weekvoice.core.models import BaseModel
from weekvoice.workspaces.models import Workspace

MAX_IDEA_LENGTH = 200_000
MAX_TITLE_LENGTH = 200
MAX_URL_LENGTH = 2000


class IdeaOrigin(models.TextChoices):
    TYPED = "typed"
    VOICE = "voice"
    SHARE = "share"
    REMINDER = "reminder"
    ASSISTANT = "assistant"


class IdeaStatus(models.TextChoices):
    NEW = "new"
    USED = "used"
    DISMISSED = "dismissed"


class LinkStatus(models.TextChoices):
    NONE = "none"
    PENDING = "pending"
    READ = "read"
    FAILED = "failed"


class Idea(BaseModel):
    """`brand` is the user's choice and takes precedence over `suggested_brand`.

    `suggested_slot` is stored only once the user has chosen one. Until then the suggestion is
    computed on each read, because any new post can fill a slot.
    """

    workspace = models.ForeignKey(Workspace, models.CASCADE, related_name="ideas")
    created_by = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    text = models.TextField()
    origin = models.CharField(max_length=10, choices=IdeaOrigin, default=IdeaOrigin.TYPED)
    status = models.CharField(max_length=10, choices=IdeaStatus, default=IdeaStatus.NEW)
    brand = models.ForeignKey(Brand, models.CASCADE, null=True, related_name="ideas")
    suggested_brand = models.ForeignKey(Brand, models.SET_NULL, null=True, related_name="+")
    suggested_channel = models.ForeignKey(Channel, models.SET_NULL, null=True, related_name="+")
    suggested_slot = models.DateTimeField(null=True)

    word_count = models.PositiveIntegerField(default=0)
    # The number of posts that `text` can be split into; 0 when it is too short to split.
    split_count = models.PositiveSmallIntegerField(default=0)

    # Set when the idea is a shared link. Its article is appended to `text` once it is read.
    url = models.URLField(max_length=MAX_URL_LENGTH, blank=True)
    link_status = models.CharField(max_length=10, choices=LinkStatus, default=LinkStatus.NONE)
    title = models.CharField(max_length=MAX_TITLE_LENGTH, blank=True)

    class Meta:
        indexes = [models.Index(fields=["workspace", "status", "-created_at"])]
