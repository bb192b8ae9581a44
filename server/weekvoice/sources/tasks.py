from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.db import transaction

from weekvoice.core.jobs import register_periodic_task
from weekvoice.sources.models import SYNC_LEASE, Source
from weekvoice.sources.sync import claim_sync, list_due_sources, sync_source

# After an outage every source is due, and week generation shares the queue.
MAX_DISPATCH_COUNT = 200


@shared_task(expires=int(SYNC_LEASE.total_seconds()))
def run_source_sync(source_id: str) -> None:
    if source := Source.objects.select_related("token_ref").filter(id=source_id).first():
        sync_source(source)


def enqueue_sync(source_id: UUID) -> None:
    """Does nothing while the source is already syncing."""
    if claim_sync(source_id):
        transaction.on_commit(lambda: run_source_sync.delay(str(source_id)), robust=True)


@register_periodic_task(timedelta(minutes=1))
def sync_due_sources() -> None:
    for source in list_due_sources()[:MAX_DISPATCH_COUNT]:
        enqueue_sync(source.id)
