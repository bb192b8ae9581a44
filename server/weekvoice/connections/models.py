from django.db import models

from weekvoice.core.encryption import EncryptedTextField
from weekvoice.core.models import BaseModel
from weekvoice.workspaces.models import Workspace


class Credential(BaseModel):
    workspace = models.ForeignKey(Workspace, models.CASCADE, related_name="credentials")
    provider = models.CharField(max_length=30)
    access_token = EncryptedTextField()
    refresh_token = EncryptedTextField(blank=True)
    expires_at = models.DateTimeField(null=True)
    refresh_expires_at = models.DateTimeField(null=True)
