from collections.abc import Collection
from typing import Any
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from weekvoice.connections.authorization import hash_secret
from weekvoice.connections.credentials import release_credential
from weekvoice.connections.errors import ReconnectRequiredError
from weekvoice.connections.models import Credential
from weekvoice.core.rate_limits import enforce_rate_limit
from weekvoice.integrations.sources.adapter import SourceAccount, clean_title
from weekvoice.notifications.live import broadcast_change
from weekvoice.sources.credentials import verify_credential
from weekvoice.sources.deletion import delete_sources
from weekvoice.sources.errors import SourceAccountMismatchError, TooManySourcesError
from weekvoice.sources.models import Source, SourceStatus
from weekvoice.sources.providers import PROVIDERS
from weekvoice.sources.selectors import list_assigned_brands
from weekvoice.sources.tasks import enqueue_sync
from weekvoice.workspaces.access import MANAGER_ROLES, require_role
from weekvoice.workspaces.models import Membership, Workspace

MAX_SOURCE_COUNT = 200
MAX_ACCOUNT_NAME_LENGTH = 255
MANUAL_SYNC_RATE = "30/hour"


def require_source_manager(membership: Membership, source: Source) -> None:
    if source.user_id != membership.user_id:
        require_role(membership, MANAGER_ROLES)


def lock_source(source: Source) -> Source:
    return get_object_or_404(Source.objects.select_for_update(no_key=True), id=source.id)


def attach_credential(source: Source, credential: Credential, account: SourceAccount) -> None:
    """Replaces the credential and starts a sync, which supersedes any that is running."""
    previous_credential_id = source.token_ref_id
    credential.save()
    source.token_ref = credential
    source.account_hash = hash_secret(account.external_id)
    source.account_name = clean_title(account.name)[:MAX_ACCOUNT_NAME_LENGTH]
    source.status = SourceStatus.CONNECTED
    source.failure_reason = ""
    source.failure_count = 0
    source.next_sync_at = timezone.now()
    source.sync_started_at = None
    source.save()
    release_credential(previous_credential_id)
    enqueue_sync(source.id)
    broadcast_change(source.workspace_id, "sources", [source.id])


def connect_source(
    membership: Membership, *, provider: str, brand_ids: Collection[UUID], fields: dict[str, Any]
) -> Source:
    """Connecting an account a second time renews the existing source and adds `brand_ids` to it."""
    brands = list_assigned_brands(membership, brand_ids)
    credential, account = verify_credential(membership, provider, fields)
    with transaction.atomic():
        workspace = Workspace.objects.select_for_update(no_key=True).get(id=membership.workspace_id)
        source, is_created = Source.objects.select_for_update(no_key=True).get_or_create(
            workspace=workspace,
            user_id=membership.user_id,
            kind=PROVIDERS[provider].kind,
            provider=provider,
            account_hash=hash_secret(account.external_id),
        )
        if is_created and workspace.sources.count() > MAX_SOURCE_COUNT:
            raise TooManySourcesError(
                f"source count reached limit={MAX_SOURCE_COUNT}", limit=MAX_SOURCE_COUNT
            )
        source.brands.add(*brands)
        attach_credential(source, credential, account)
    return source


def reconnect_source(membership: Membership, source: Source, fields: dict[str, Any]) -> None:
    """A consent must be for the same account. A form may name a new URL or server."""
    credential, account = verify_credential(membership, source.provider, fields)
    account_hash = hash_secret(account.external_id)
    if account_hash != source.account_hash:
        is_connected_already = Source.objects.filter(
            workspace_id=source.workspace_id,
            user_id=source.user_id,
            provider=source.provider,
            account_hash=account_hash,
        ).exists()
        if is_connected_already or PROVIDERS[source.provider].oauth:
            raise SourceAccountMismatchError(
                f"the credential belongs to another account than source_id={source.id}",
                account_name=source.account_name,
            )
    with transaction.atomic():
        attach_credential(lock_source(source), credential, account)


@transaction.atomic
def assign_brands(membership: Membership, source: Source, brand_ids: Collection[UUID]) -> None:
    require_source_manager(membership, source)
    lock_source(source).brands.set(list_assigned_brands(membership, brand_ids))
    broadcast_change(source.workspace_id, "sources", [source.id])


def request_sync(membership: Membership, source: Source) -> None:
    require_source_manager(membership, source)
    if source.status == SourceStatus.EXPIRED:
        raise ReconnectRequiredError(f"source_id={source.id} has status=expired")
    enforce_rate_limit(scope="source_sync", key=str(source.id), rate=MANUAL_SYNC_RATE)
    enqueue_sync(source.id)


def disconnect_source(membership: Membership, source: Source) -> None:
    require_source_manager(membership, source)
    delete_sources(Source.objects.filter(id=source.id))
