from django.db import transaction
from django.db.models import QuerySet

from weekvoice.connections.credentials import release_credential
from weekvoice.masking.services import replace_source_terms
from weekvoice.notifications.live import broadcast_change
from weekvoice.sources.models import Source, SourceKind, TravelChange


@transaction.atomic
def delete_sources(sources: QuerySet[Source]) -> None:
    """Deletes `sources` with their events, travel, masking terms and credentials."""
    for source in sources.select_for_update(of=["self"]):
        replace_source_terms(workspace_id=source.workspace_id, source_id=source.id, names=[])
        if source.kind == SourceKind.CALENDAR:
            TravelChange.objects.create(user_id=source.user_id)
        source.delete()
        release_credential(source.token_ref_id)
        broadcast_change(source.workspace_id, "sources")
