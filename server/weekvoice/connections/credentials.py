from collections.abc import Callable
from datetime import timedelta
from typing import TypeVar
from uuid import UUID

from django.db import transaction
from django.db.models import Exists, ForeignObjectRel, OuterRef, QuerySet
from django.utils import timezone

from weekvoice.connections.models import Credential
from weekvoice.core.database import release_connection
from weekvoice.integrations.errors import CredentialExpiredError
from weekvoice.integrations.oauth.provider import OAuthProvider
from weekvoice.integrations.oauth.tokens import TokenSet

REFRESH_MARGIN = timedelta(minutes=5)

ResultT = TypeVar("ResultT")


def create_credential(workspace_id: UUID, provider: OAuthProvider, tokens: TokenSet) -> Credential:
    return Credential.objects.create(
        workspace_id=workspace_id,
        provider=provider.name,
        access_token=tokens.access_token,
        refresh_token=tokens.refresh_token,
        expires_at=tokens.expires_at,
        refresh_expires_at=tokens.refresh_expires_at,
        scopes=list(provider.get_scopes()) if tokens.scopes is None else tokens.scopes,
        metadata=tokens.metadata,
    )


def refresh_credential(credential: Credential, provider: OAuthProvider) -> None:
    """Replaces the access token that `credential` holds, unless another worker already has.

    Some providers revoke the whole grant when a refresh token is used twice. The row therefore
    stays locked during the request, and the transaction is durable: no caller can roll it back.
    """
    stale_access_token = credential.access_token
    with transaction.atomic(durable=True):
        try:
            credential.refresh_from_db(
                from_queryset=Credential.objects.select_for_update(no_key=True)
            )
        except Credential.DoesNotExist:
            raise CredentialExpiredError(f"credential_id={credential.id} was deleted") from None
        if credential.access_token != stale_access_token:
            return
        tokens = provider.refresh_tokens(credential.refresh_token)
        credential.access_token = tokens.access_token
        credential.expires_at = tokens.expires_at
        credential.refresh_token = tokens.refresh_token or credential.refresh_token
        credential.refresh_expires_at = tokens.refresh_expires_at or credential.refresh_expires_at
        credential.metadata |= tokens.metadata
        credential.save()


def get_access_token(credential: Credential, provider: OAuthProvider) -> str:
    """Returns the access token, refreshed if it is about to expire. Not for use in `atomic`."""
    is_expiring = credential.expires_at and credential.expires_at <= timezone.now() + REFRESH_MARGIN
    if is_expiring and credential.refresh_token:
        refresh_credential(credential, provider)
    release_connection()
    return credential.access_token


def call_with_token(
    credential: Credential, provider: OAuthProvider, function: Callable[[str], ResultT]
) -> ResultT:
    """Calls `function` with the access token; if that is refused, once more after a refresh."""
    access_token = get_access_token(credential, provider)
    try:
        return function(access_token)
    except CredentialExpiredError:
        if not credential.refresh_token:
            raise
    refresh_credential(credential, provider)
    release_connection()
    return function(credential.access_token)


def list_unreferenced_credentials() -> QuerySet[Credential]:
    """Returns the credentials that no foreign key of any model refers to."""
    credentials = Credential.objects.all()
    for relation in Credential._meta.get_fields(include_hidden=True):
        if isinstance(relation, ForeignObjectRel):
            rows = relation.field.model._base_manager.filter(
                **{relation.field.name: OuterRef("id")}
            )
            credentials = credentials.filter(~Exists(rows))
    return credentials


def release_credential(credential_id: UUID | None) -> None:
    """Deletes a credential after a disconnect, unless another row still refers to it."""
    if credential_id:
        list_unreferenced_credentials().filter(id=credential_id).delete()
