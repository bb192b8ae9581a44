from collections.abc import Iterator
from datetime import date, timedelta
from typing import Any
from zoneinfo import ZoneInfo

from django.utils import timezone

from weekvoice.integrations.fetching import take_items
from weekvoice.integrations.sources.adapter import SyncWindow
from weekvoice.integrations.sources.calendars.entries import MAX_ENTRY_COUNT, convert_to_instant
from weekvoice.integrations.sources.calendars.ical_document import split_document
from weekvoice.integrations.sources.calendars.ical_reader import CalendarReader
from weekvoice.integrations.sources.calendars.snapshot import (
    find_flight,
    find_stay,
    has_cancelled_title,
)

DEFAULT_START_DATE = date(1970, 1, 1)
DEFAULT_FUTURE_PERIOD = timedelta(days=365)
ZONE = ZoneInfo("UTC")


def inspect_content(content: bytes, options: dict[str, Any]) -> Iterator[dict[str, Any]]:
    """Yields the occurrences that a sync would use. Both dates are included and are in UTC."""
    start_date = options["start_date"] or DEFAULT_START_DATE
    end_date = options["end_date"] or timezone.now().date() + DEFAULT_FUTURE_PERIOD
    end = convert_to_instant(end_date, ZONE) + timedelta(days=1, microseconds=-1)
    reader = CalendarReader(SyncWindow(convert_to_instant(start_date, ZONE), end, ZONE))
    entries, _ = take_items(reader.iterate_entries(split_document(content)), MAX_ENTRY_COUNT)
    for entry in sorted(entries, key=lambda entry: entry.start):
        flight, stay = find_flight(entry), find_stay(entry)
        if has_cancelled_title(entry) or (entry.is_private and not flight and not stay):
            continue
        yield {
            "title": entry.title,
            "start": (entry.start.date() if entry.is_all_day else entry.start).isoformat(),
            "flight": flight.route if flight else None,
            "place": stay.place if stay and not flight else None,
        }
