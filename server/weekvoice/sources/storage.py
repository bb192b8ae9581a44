"""Makes a source's stored rows equal to a snapshot."""

import hashlib
from datetime import UTC
from typing import Any

from django.db.models import QuerySet
from django.utils import timezone

from weekvoice.integrations.sources.adapter import Flight, Snapshot, SourceItem, Stay, clean_title
from weekvoice.masking.selectors import get_workspace_masker
from weekvoice.masking.services import replace_source_terms
from weekvoice.masking.session import MaskingSession
from weekvoice.sources.models import Source, SourceKind, SourceStatus, TravelChange
from weekvoice.sources.providers import SYNC_POLICIES

BATCH_SIZE = 1000

Values = dict[str, Any]


def hash_identifier(source: Source, identifier: str) -> str:
    """A provider's id can hold a name or a title, so only its hash is stored."""
    return hashlib.sha256(f"{source.id}/{identifier}".encode(errors="replace")).hexdigest()


def replace_rows(
    source: Source, rows: QuerySet[Any], values_by_identifier: dict[str, Values]
) -> bool:
    """Writes only the differences, keeps the id of a changed row, and returns whether it wrote."""
    stored_rows = {row["external_id"]: row for row in rows.values()}
    changed_rows = []
    field_names: set[str] = set()
    for identifier, values in values_by_identifier.items():
        external_id = hash_identifier(source, identifier)
        row = stored_rows.pop(external_id, {"source_id": source.id, "external_id": external_id})
        if not values.items() <= row.items():
            changed_rows.append(rows.model(**row | values))
            field_names.update(values)
    if stored_rows:
        rows.filter(external_id__in=list(stored_rows)).delete()
    if changed_rows:
        rows.bulk_create(
            changed_rows,
            batch_size=BATCH_SIZE,
            update_conflicts=True,
            unique_fields=["id"],
            update_fields=field_names,
        )
    return bool(changed_rows or stored_rows)


def mask_titles(source: Source, items: list[SourceItem]) -> dict[str, str]:
    masker = get_workspace_masker(source.workspace_id)
    brand_languages = source.brands.order_by("created_at").values_list("language", flat=True)
    language = brand_languages.first() or source.user.locale
    return {
        title: MaskingSession(masker, language).mask_text(clean_title(title))
        for title in {item.title for item in items}
    }


def store_items(source: Source, items: list[SourceItem]) -> None:
    masked_titles = mask_titles(source, items)
    stored_dates = dict(source.events.values_list("external_id", "date"))
    now = timezone.now()

    def build_event_values(item: SourceItem) -> Values:
        # An undated item keeps the time at which it was first seen.
        date = item.date or stored_dates.get(hash_identifier(source, item.external_id), now)
        return {
            "kind": item.kind,
            "title": masked_titles[item.title],
            "date": date.astimezone(UTC),
            "url": item.url,
        }

    values = {
        item.external_id: build_event_values(item) for item in items if masked_titles[item.title]
    }
    replace_rows(source, source.events.all(), values)


def build_segment_values(source: Source, flight: Flight) -> Values:
    route = flight.route
    return {
        "user_id": source.user_id,
        "flight_number": route.flight_number,
        "departs_at": flight.departs_at,
        "departure_airport": route.departure.airport,
        "departure_city": route.departure.city,
        "departure_country": route.departure.country,
        "arrives_at": flight.arrives_at,
        "arrival_airport": route.arrival.airport,
        "arrival_city": route.arrival.city,
        "arrival_country": route.arrival.country,
    }


def build_trip_values(source: Source, stay: Stay) -> Values:
    dates = {"start_date": stay.start_date, "end_date": stay.end_date}
    return {"user_id": source.user_id, "place": stay.place, **dates}


def store_travel(source: Source, snapshot: Snapshot) -> None:
    segments = {
        flight.external_id: build_segment_values(source, flight) for flight in snapshot.flights
    }
    trips = {stay.external_id: build_trip_values(source, stay) for stay in snapshot.stays}
    have_segments_changed = replace_rows(source, source.trip_segments.all(), segments)
    have_trips_changed = replace_rows(source, source.trips.all(), trips)
    if have_segments_changed or have_trips_changed:
        TravelChange.objects.create(user_id=source.user_id)


def store_snapshot(source: Source, snapshot: Snapshot) -> None:
    """Ends a successful sync. Its names become masking terms before titles are masked."""
    replace_source_terms(
        workspace_id=source.workspace_id, source_id=source.id, names=snapshot.names
    )
    store_items(source, snapshot.items)
    if source.kind == SourceKind.CALENDAR:
        store_travel(source, snapshot)
    source.status = SourceStatus.CONNECTED
    source.is_partial = snapshot.is_partial
    source.failure_reason = ""
    source.failure_count = 0
    source.last_sync_at = timezone.now()
    source.next_sync_at = source.last_sync_at + SYNC_POLICIES[source.kind].interval
    source.sync_started_at = None
    source.save()
