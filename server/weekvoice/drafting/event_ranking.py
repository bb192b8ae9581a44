"""Which source events a brand can write about, best first."""

from collections import defaultdict
from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from django.db.models import F, Q
from django.utils import timezone

from weekvoice.brands.models import Brand
from weekvoice.masking.placeholders import PLACEHOLDER_PATTERN
from weekvoice.sources.models import SourceEvent, SourceEventKind
from weekvoice.sources.news import rank_news

# In order of preference.
MAX_EVENT_AGES: dict[str, timedelta] = {
    SourceEventKind.DEAL: timedelta(days=30),
    SourceEventKind.MEETING: timedelta(days=14),
    SourceEventKind.NOTE: timedelta(days=30),
    SourceEventKind.NEWS: timedelta(days=14),
    SourceEventKind.MAIL: timedelta(days=14),
}
MAX_LEAD_TIME = timedelta(days=14)


def has_subject(event: SourceEvent) -> bool:
    """A title that is only a name says nothing, except that a deal was won."""
    remainder = PLACEHOLDER_PATTERN.sub("", event.title)
    return event.kind == SourceEventKind.DEAL or any(map(str.isalpha, remainder))


def rank_events(events: list[SourceEvent], topics: list[str]) -> list[SourceEvent]:
    """Orders by kind, then past before upcoming, then as news: by topic match and recency."""
    now = timezone.now()
    kinds = list(MAX_EVENT_AGES)
    ranked_events = rank_news(filter(has_subject, events), topics)
    return sorted(ranked_events, key=lambda event: (kinds.index(event.kind), event.date > now))


def list_ranked_events(brands: Collection[Brand]) -> dict[UUID, list[SourceEvent]]:
    """Maps each brand id to the recent events of the sources assigned to it, in one query."""
    now = timezone.now()
    is_recent = Q()
    for kind, max_age in MAX_EVENT_AGES.items():
        is_recent |= Q(kind=kind, date__range=(now - max_age, now + MAX_LEAD_TIME))
    events = SourceEvent.objects.filter(is_recent, source__brands__in=brands, dismissal=None)

    events_by_brand: dict[UUID, list[SourceEvent]] = defaultdict(list)
    for event in events.annotate(brand_id=F("source__brands")):
        events_by_brand[event.brand_id].append(event)
    return {brand.id: rank_events(events_by_brand[brand.id], brand.topics) for brand in brands}
