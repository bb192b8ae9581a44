from django.db import models

from weekvoice.accounts.models import User
from weekvoice.brands.models import Brand, Channel
from weekvoice.core.models import BaseModel
from weekvoice.workspaces.models import Workspace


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


class Idea(BaseModel):
    """`brand` is the user's choice and takes precedence over `suggested_brand`."""

    workspace = models.ForeignKey(Workspace, models.CASCADE, related_name="ideas")
    created_by = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    text = models.TextField()
    origin = models.CharField(max_length=10, choices=IdeaOrigin, default=IdeaOrigin.TYPED)
    status = models.CharField(max_length=10, choices=IdeaStatus, default=IdeaStatus.NEW)
    brand = models.ForeignKey(Brand, models.CASCADE, null=True, related_name="ideas")
    suggested_brand = models.ForeignKey(Brand, models.SET_NULL, null=True, related_name="+")
    suggested_channel = models.ForeignKey(Channel, models.SET_NULL, null=True, related_name="+")
    suggested_slot = models.DateTimeField(null=True)
