from collections.abc import Collection
from uuid import UUID

from django.db.models import Count, Prefetch, QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone

from weekvoice.brands.models import Brand
from weekvoice.brands.selectors import list_brands
from weekvoice.core.errors import NotFoundError
from weekvoice.sources.models import Source, SourceEvent
from weekvoice.workspaces.access import MANAGER_ROLES
from weekvoice.workspaces.models import Membership

PREVIEW_EVENT_COUNT = 5


def list_sources(membership: Membership) -> QuerySet[Source]:
    return (
        Source.objects.filter(workspace_id=membership.workspace_id)
        .select_related("user")
        .prefetch_related(Prefetch("brands", list_brands(membership).only("id")))
        .annotate(event_count=Count("events"))
        .order_by("created_at")
    )


def get_source(membership: Membership, source_id: UUID) -> Source:
    return get_object_or_404(list_sources(membership), id=source_id)


def get_own_source(membership: Membership, source_id: UUID) -> Source:
    return get_object_or_404(list_sources(membership), id=source_id, user_id=membership.user_id)


def can_manage_source(membership: Membership, source: Source) -> bool:
    return source.user_id == membership.user_id or membership.role in MANAGER_ROLES


def list_assigned_brands(membership: Membership, brand_ids: Collection[UUID]) -> list[Brand]:
    brands = list(list_brands(membership).filter(id__in=brand_ids))
    if len(brands) != len(set(brand_ids)):
        raise NotFoundError("brand_ids holds a brand that does not exist in this workspace")
    return brands


def list_nearest_events(source: Source) -> list[SourceEvent]:
    """Returns the events nearest to now, latest first."""
    now = timezone.now()
    events = [
        *source.events.filter(date__lte=now).order_by("-date")[:PREVIEW_EVENT_COUNT],
        *source.events.filter(date__gt=now).order_by("date")[:PREVIEW_EVENT_COUNT],
    ]
    nearest_events = sorted(events, key=lambda event: abs(event.date - now))[:PREVIEW_EVENT_COUNT]
    return sorted(nearest_events, key=lambda event: event.date, reverse=True)
