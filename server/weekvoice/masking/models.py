import uuid

from django.db import models

from weekvoice.core.encryption import EncryptedTextField
from weekvoice.core.models import BaseModel
from weekvoice.workspaces.models import Workspace


class TermRule(models.TextChoices):
    ALWAYS_HIDE = "always_hide"
    NEVER_HIDE = "never_hide"


class SensitiveTerm(BaseModel):
    """A term on one of the user's two lists or, if `source_id` is set, a name from a source."""

    workspace = models.ForeignKey(Workspace, models.CASCADE, related_name="sensitive_terms")
    # Not a foreign key, because `sources` depends on this package.
    source_id = models.UUIDField(null=True)
    rule = models.CharField(max_length=15, choices=TermRule, default=TermRule.ALWAYS_HIDE)
    text = EncryptedTextField()

    class Meta:
        indexes = [models.Index(fields=["workspace", "source_id"])]


class TermSetVersion(models.Model):
    """Changes with every write to a workspace's terms, which invalidates each process's cache."""

    workspace = models.OneToOneField(Workspace, models.CASCADE, primary_key=True, related_name="+")
    version = models.UUIDField(default=uuid.uuid4)

    def __str__(self) -> str:
        return str(self.version)
