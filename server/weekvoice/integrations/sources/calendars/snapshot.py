"""Sorts calendar entries into flights, stays and material."""

import re
from collections.abc import Iterable
from datetime import UTC, datetime, timedelta

from weekvoice.integrations.fetching import take_items
from weekvoice.integrations.sources.adapter import Flight, Snapshot, SourceItem, Stay
from weekvoice.integrations.sources.calendars.entries import MAX_ENTRY_COUNT, CalendarEntry
from weekvoice.integrations.sources.calendars.flights import parse_flight

MAX_STAY_DURATION = timedelta(days=60)
# Some producers mark a cancellation only in the title.
CANCELLED_PATTERN = re.compile(
    r"(cancell?ed( event)?|declined|abgesagt|abgelehnt|storniert|lemondva|törölve):", re.IGNORECASE
)
HOTEL_PATTERN = re.compile(r"(stay at|aufenthalt (in|im)|szállás:?|hotel:) ", re.IGNORECASE)
TRIP_PATTERN = re.compile(
    r"((business )?(trip|travel) to|(dienst|geschäfts)?reise nach|utazás( ide)?:|üzleti út:)"
    r" (?P<place>.+)",
    re.IGNORECASE,
)
# Travel arrangements, and the titles that a calendar shows in place of private ones.
NON_MATERIAL_PATTERN = re.compile(
    r"^(check-(in|out):|(pick-up|drop-off) rental car|directions from|journey details:"
    r"|(your )?train (from|to)\b|zug(fahrt)? (von|nach)\b)|(?<![a-z])hbf\b.*(->|[→➞]| to )"
    r"|^\[?(busy|free|away|private( appointment)?|privat(er termin)?|gebucht|beschäftigt"
    r"|elfoglalt|foglalt)\]?$",
    re.IGNORECASE,
)


def has_cancelled_title(entry: CalendarEntry) -> bool:
    return CANCELLED_PATTERN.match(entry.title) is not None


def find_flight(entry: CalendarEntry) -> Flight | None:
    departs_at, arrives_at = entry.start.astimezone(UTC), entry.end.astimezone(UTC)
    route = parse_flight(entry.title, entry.location, arrives_at - departs_at)
    if route is None:
        return None
    if entry.is_all_day:
        departs_at = arrives_at = departs_at + timedelta(hours=12)
    return Flight(entry.external_id, route, departs_at, max(departs_at, arrives_at))


def find_stay(entry: CalendarEntry) -> Stay | None:
    """A stay is a hotel booking, a titled trip, or a public event with a place on several days."""
    start_date = entry.start.date()
    end_date = max(start_date, (entry.end - timedelta(seconds=1)).date())
    duration = entry.end - entry.start
    if trip_match := TRIP_PATTERN.match(entry.title):
        place = trip_match["place"] if entry.is_all_day or end_date > start_date else ""
    elif HOTEL_PATTERN.match(entry.title):
        place = entry.location
    else:
        is_overnight = end_date > start_date and duration >= timedelta(days=1)
        place = entry.location if is_overnight and not entry.is_private else ""
    if not place or duration > MAX_STAY_DURATION:
        return None
    return Stay(entry.external_id, place, start_date, end_date)


def is_material(entry: CalendarEntry) -> bool:
    is_arrangement = HOTEL_PATTERN.match(entry.title) or NON_MATERIAL_PATTERN.search(entry.title)
    return not entry.is_private and not is_arrangement


def build_items(entries: list[CalendarEntry]) -> list[SourceItem]:
    """A series gives one item a month, its occurrence nearest to now, so that it fills no week."""
    now = datetime.now(UTC)
    items: dict[str, SourceItem] = {}
    for entry in sorted(entries, key=lambda entry: abs(entry.start - now)):
        monthly_id = f"{entry.series_id}/{entry.start:%Y-%m}/{entry.title}"
        external_id = monthly_id if entry.series_id else entry.external_id
        if external_id not in items:
            is_trip = TRIP_PATTERN.match(entry.title)
            items[external_id] = SourceItem(
                external_id, "trip" if is_trip else "meeting", entry.title, entry.start
            )
    return list(items.values())


def build_calendar_snapshot(all_entries: Iterable[CalendarEntry]) -> Snapshot:
    """Private entries count as travel, because Gmail makes the flights that it adds private."""
    entries, is_partial = take_items(all_entries, MAX_ENTRY_COUNT)
    snapshot = Snapshot(is_partial=is_partial)
    material_entries = []
    for entry in entries:
        if has_cancelled_title(entry):
            continue
        if flight := find_flight(entry):
            snapshot.flights.append(flight)
            continue
        if stay := find_stay(entry):
            snapshot.stays.append(stay)
        if is_material(entry):
            material_entries.append(entry)
            snapshot.names |= entry.attendee_names
    snapshot.items = build_items(material_entries)
    return snapshot
