"""Reads the occurrences of iCalendar data (RFC 5545) within a window."""

import re
import time
from collections import Counter, defaultdict
from collections.abc import Iterable, Iterator
from datetime import datetime, timedelta

import recurring_ical_events
from icalendar import Calendar, Event

from weekvoice.integrations.errors import PermanentError
from weekvoice.integrations.sources.adapter import Snapshot, SyncWindow, clean_title
from weekvoice.integrations.sources.calendars.entries import CalendarEntry, convert_to_instant
from weekvoice.integrations.sources.calendars.ical_document import CalendarDocument
from weekvoice.integrations.sources.calendars.ical_events import (
    EventParser,
    get_text,
    list_values,
    normalize_event,
)
from weekvoice.integrations.sources.calendars.ical_zones import ZoneResolver
from weekvoice.integrations.sources.calendars.snapshot import build_calendar_snapshot
from weekvoice.integrations.sources.people import Person, list_other_names

MAX_CALENDAR_BYTE_COUNT = 20 * 1024 * 1024
MAX_CPU_SECONDS = 30
MIN_OWNER_MEETING_COUNT = 3
MIN_OWNER_MEETING_SHARE = 0.8
ADDRESS_PATTERN = re.compile(r":mailto:(\S+)")
RECURRENCE_PROPERTY_NAMES = ("RRULE", "RDATE", "RECURRENCE-ID")
# What icalendar, zoneinfo, dateutil and recurring_ical_events raise for malformed values.
MALFORMED_EVENT_ERRORS = (ValueError, TypeError, LookupError, OverflowError, OSError)


def read_address(attendee: object) -> str:
    return str(attendee).lower().removeprefix("mailto:")


def infer_owner_addresses(document: CalendarDocument) -> set[str]:
    """An ICS file does not name its owner, but the owner takes part in nearly all its meetings."""
    addresses_by_event = (set(ADDRESS_PATTERN.findall(text.lower())) for text in document.events)
    meetings = list(filter(None, addresses_by_event))
    counts = Counter(address for addresses in meetings for address in addresses)
    min_count = max(MIN_OWNER_MEETING_COUNT, MIN_OWNER_MEETING_SHARE * len(meetings))
    return {address for address, count in counts.items() if count >= min_count}


def is_cancelled_or_declined(event: Event, own_addresses: set[str]) -> bool:
    return get_text(event, "STATUS").upper() == "CANCELLED" or any(
        str(attendee.params.get("PARTSTAT")).upper() == "DECLINED"
        # iCloud identifies the user by a URL and gives the address as a parameter.
        and read_address(attendee.params.get("EMAIL", attendee)) in own_addresses
        for attendee in list_values(event, "ATTENDEE")
    )


def is_private_event(event: Event) -> bool:
    return get_text(event, "CLASS").upper() not in ("", "PUBLIC")


def list_people(event: Event) -> list[Person]:
    return [
        Person(str(person.params.get("CN", "")), read_address(person.params.get("EMAIL", person)))
        for person in [*list_values(event, "ORGANIZER"), *list_values(event, "ATTENDEE")]
        if person.params.get("CUTYPE") not in ("ROOM", "RESOURCE")
    ]


def get_uid(event: Event) -> str:
    return get_text(event, "UID") or f"{get_text(event, 'SUMMARY')}/{event.start}"


def is_recurring(event: Event) -> bool:
    return any(name in event for name in RECURRENCE_PROPERTY_NAMES)


class CalendarReader:
    """`own_addresses` identify the user among attendees. Unreadable events are only counted."""

    def __init__(self, window: SyncWindow, own_addresses: Iterable[str] = ()) -> None:
        self.window = window
        self.own_addresses = {address.lower() for address in own_addresses}
        self.parser = EventParser()
        self.skipped_count = 0
        self.cpu_deadline = time.thread_time() + MAX_CPU_SECONDS

    def build_snapshot(self, documents: Iterable[CalendarDocument]) -> Snapshot:
        snapshot = build_calendar_snapshot(
            entry for document in documents for entry in self.iterate_entries(document)
        )
        snapshot.is_partial |= self.skipped_count > 0
        return snapshot

    def iterate_entries(self, document: CalendarDocument) -> Iterator[CalendarEntry]:
        zones = ZoneResolver(document, self.window.zone)
        # An inferred address only decides what is declined; its name is still masked.
        owner_addresses = self.own_addresses | infer_owner_addresses(document)
        for uid, events in self.group_events(document, zones).items():
            self.check_cpu_time()
            try:
                yield from self.read_series(uid, events, zones, owner_addresses)
            except MALFORMED_EVENT_ERRORS:
                self.skipped_count += 1

    def check_cpu_time(self) -> None:
        if time.thread_time() > self.cpu_deadline:
            message = f"reading the calendar exceeds MAX_CPU_SECONDS={MAX_CPU_SECONDS}"
            raise PermanentError(message, reason="response_too_large")

    def group_events(
        self, document: CalendarDocument, zones: ZoneResolver
    ) -> dict[str, list[Event]]:
        events_by_uid = defaultdict(list)
        for text in document.events:
            self.check_cpu_time()
            try:
                event = normalize_event(self.parser.parse_event(text), zones)
                events_by_uid[get_uid(event)].append(event)
            except MALFORMED_EVENT_ERRORS:
                self.skipped_count += 1
        return events_by_uid

    def read_series(
        self, uid: str, events: list[Event], zones: ZoneResolver, owner_addresses: set[str]
    ) -> Iterator[CalendarEntry]:
        series_id = uid if any(map(is_recurring, events)) else ""
        if series_id or len(events) > 1:
            events = self.expand_series(uid, events, zones)
        for event in events:
            if is_cancelled_or_declined(event, owner_addresses):
                continue
            entry = self.build_entry(event, uid, series_id)
            has_ended = entry.start < self.window.start and entry.end <= self.window.start
            if entry.start < self.window.end and not has_ended:
                yield entry

    def expand_series(self, uid: str, events: list[Event], zones: ZoneResolver) -> list[Event]:
        calendar = Calendar()
        if zones.calendar_zone:
            calendar["X-WR-TIMEZONE"] = zones.calendar_zone.key
        is_private = any(map(is_private_event, events))
        for event in events:
            event["UID"] = uid
            # A changed occurrence does not always repeat the CLASS of its series.
            if is_private and not get_text(event, "CLASS"):
                event["CLASS"] = "PRIVATE"
            calendar.add_component(event)
        return list(recurring_ical_events.of(calendar).between(self.window.start, self.window.end))

    def build_entry(self, event: Event, uid: str, series_id: str) -> CalendarEntry:
        start = event.start
        is_date = not isinstance(start, datetime)
        end = event.DTEND or start + (event.DURATION or timedelta(days=1 if is_date else 0))
        return CalendarEntry(
            external_id=f"{uid}/{start.isoformat()}" if series_id else uid,
            series_id=series_id,
            title=clean_title(get_text(event, "SUMMARY")),
            location=clean_title(get_text(event, "LOCATION").strip().replace("\n", ", ")),
            start=convert_to_instant(start, self.window.zone),
            end=convert_to_instant(end, self.window.zone),
            is_all_day=is_date or get_text(event, "X-MICROSOFT-CDO-ALLDAYEVENT") == "TRUE",
            is_private=is_private_event(event),
            attendee_names=list_other_names(list_people(event), self.own_addresses),
        )
