"""One sync: take the lease, read the provider without a database connection, store the outcome."""

import logging
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db import transaction
from django.db.models import Q, QuerySet
from django.utils import timezone

from weekvoice.accounts.billing import build_active_plan_filter
from weekvoice.brands.models import Brand
from weekvoice.connections.credentials import call_with_token
from weekvoice.core.database import release_connection
from weekvoice.integrations.errors import CredentialExpiredError, ProviderError, RetryableError
from weekvoice.integrations.sources.adapter import Snapshot, SyncWindow
from weekvoice.notifications.live import broadcast_change
from weekvoice.sources.failures import record_failure
from weekvoice.sources.models import SYNC_LEASE, Source, SourceStatus
from weekvoice.sources.providers import PROVIDERS, SYNC_POLICIES, create_adapter
from weekvoice.sources.storage import store_snapshot

logger = logging.getLogger(__name__)


def list_idle_sources() -> QuerySet[Source]:
    lease_cutoff = timezone.now() - SYNC_LEASE
    return Source.objects.filter(Q(sync_started_at=None) | Q(sync_started_at__lte=lease_cutoff))


def list_due_sources() -> QuerySet[Source]:
    return (
        list_idle_sources()
        .filter(build_active_plan_filter("workspace__owner"), next_sync_at__lte=timezone.now())
        .exclude(status=SourceStatus.EXPIRED)
        .order_by("next_sync_at")
    )


def claim_sync(source_id: UUID) -> bool:
    """Takes the lease, and returns False if another sync holds it."""
    return bool(list_idle_sources().filter(id=source_id).update(sync_started_at=timezone.now()))


def build_window(source: Source) -> SyncWindow:
    workspace_brands = Brand.objects.filter(workspace_id=source.workspace_id).order_by("created_at")
    brand = workspace_brands.filter(sources=source).first() or workspace_brands.first()
    policy, now = SYNC_POLICIES[source.kind], timezone.now()
    zone = ZoneInfo(brand.timezone if brand else "UTC")
    return SyncWindow(now - policy.past_period, now + policy.future_period, zone)


def fetch_snapshot(source: Source) -> Snapshot:
    credential = source.token_ref
    if credential is None:
        raise CredentialExpiredError(f"source_id={source.id} has no credential")
    window = build_window(source)
    if oauth := PROVIDERS[source.provider].oauth:
        return call_with_token(
            credential, oauth, lambda _token: create_adapter(credential).fetch_snapshot(window)
        )
    release_connection()
    return create_adapter(credential).fetch_snapshot(window)


@transaction.atomic
def finish_sync(source: Source, outcome: Snapshot | ProviderError) -> None:
    """Discards `outcome` if the source was disconnected or reconnected during the sync."""
    sources = Source.objects.select_for_update(no_key=True)
    locked_source = sources.filter(id=source.id, sync_started_at=source.sync_started_at).first()
    if locked_source is None:
        return
    if isinstance(outcome, Snapshot):
        store_snapshot(locked_source, outcome)
    else:
        record_failure(locked_source, outcome)
    broadcast_change(source.workspace_id, "sources", [source.id])


def sync_source(source: Source) -> None:
    try:
        finish_sync(source, fetch_snapshot(source))
    except ProviderError as error:
        logger.info("sync of source_id=%s failed with reason=%s", source.id, error.reason)
        finish_sync(source, error)
    # A defect that one source's data triggers must still end that sync visibly.
    except Exception:
        logger.exception("sync of source_id=%s failed unexpectedly", source.id)
        finish_sync(source, RetryableError("the sync failed unexpectedly"))
