from django.contrib.postgres.fields import ArrayField
from django.core.serializers.json import DjangoJSONEncoder
from django.db import models

from weekvoice.core.encryption import EncryptedTextField
from weekvoice.core.models import BaseModel
from weekvoice.workspaces.models import Membership, Workspace


class Credential(BaseModel):
    """OAuth tokens, or a password or secret URL in `access_token`. Deleted once unreferenced."""

    workspace = models.ForeignKey(Workspace, models.CASCADE, related_name="credentials")
    provider = models.CharField(max_length=30)
    access_token = EncryptedTextField()
    refresh_token = EncryptedTextField(blank=True)
    expires_at = models.DateTimeField(null=True)
    refresh_expires_at = models.DateTimeField(null=True)
    scopes = ArrayField(models.TextField(), default=list, blank=True)
    metadata = models.JSONField(default=dict, blank=True)


class AuthorizationStatus(models.TextChoices):
    STARTED = "started"
    EXCHANGING = "exchanging"
    GRANTED = "granted"
    DENIED = "denied"
    MISSING_SCOPE = "missing_scope"
    FAILED = "failed"


class Authorization(BaseModel):
    """One OAuth flow, from its start until the app redeems its result."""

    membership = models.ForeignKey(Membership, models.CASCADE, related_name="authorizations")
    purpose = models.CharField(max_length=30)
    context = models.JSONField(default=dict, encoder=DjangoJSONEncoder)
    provider_path = models.CharField(max_length=200)
    status = models.CharField(
        max_length=15, choices=AuthorizationStatus, default=AuthorizationStatus.STARTED
    )
    state_hash = models.CharField(max_length=64, unique=True)
    code_verifier = EncryptedTextField()
    result_hash = models.CharField(max_length=64, blank=True, db_index=True)
    credential = models.OneToOneField(Credential, models.CASCADE, null=True)
    expires_at = models.DateTimeField()
