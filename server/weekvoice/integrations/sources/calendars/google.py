import datetime
from collections.abc import Iterator
from typing import Any, Generic
from urllib.parse import quote

from weekvoice.integrations.errors import PermanentError
from weekvoice.integrations.fetching import add_cursor, fetch_json, iterate_items
from weekvoice.integrations.http import ModelT, build_url
from weekvoice.integrations.oauth.google import check_google_status
from weekvoice.integrations.responses import CamelCaseModel
from weekvoice.integrations.sources.adapter import (
    Snapshot,
    SourceAccount,
    SourceAdapter,
    SyncWindow,
    clean_title,
)
from weekvoice.integrations.sources.calendars.entries import (
    MAX_CALENDAR_COUNT,
    CalendarEntry,
    convert_to_instant,
)
from weekvoice.integrations.sources.calendars.snapshot import build_calendar_snapshot
from weekvoice.integrations.sources.people import Person, list_other_names

# Descriptions and attachments are never requested.
EVENT_FIELDS = (
    "nextPageToken,items(id,recurringEventId,status,summary,location,visibility,eventType,start,"
    "end,organizer(email,displayName,self),attendees(email,displayName,self,resource,responseStatus))"
)


class GooglePage(CamelCaseModel, Generic[ModelT]):
    items: list[ModelT] = []
    next_page_token: str | None = None


class Calendar(CamelCaseModel):
    id: str
    primary: bool = False
    data_owner: str = ""


class EventTime(CamelCaseModel):
    date: datetime.date | None = None
    date_time: datetime.datetime | None = None


class Attendee(CamelCaseModel):
    email: str = ""
    display_name: str = ""
    self: bool = False
    resource: bool = False
    response_status: str = ""


class Event(CamelCaseModel):
    id: str
    recurring_event_id: str = ""
    status: str = ""
    summary: str = ""
    location: str = ""
    visibility: str = ""
    event_type: str = ""
    start: EventTime = EventTime()
    end: EventTime = EventTime()
    organizer: Attendee = Attendee()
    attendees: list[Attendee] = []


def read_event(event: Event, window: SyncWindow) -> CalendarEntry | None:
    start = event.start.date_time or event.start.date
    is_declined = any(
        attendee.self and attendee.response_status == "declined" for attendee in event.attendees
    )
    if start is None or is_declined or event.status == "cancelled":
        return None
    people = [
        Person(attendee.display_name, attendee.email)
        for attendee in [event.organizer, *event.attendees]
        if not attendee.self and not attendee.resource
    ]
    is_booking = event.event_type == "fromGmail"
    return CalendarEntry(
        external_id=event.id,
        series_id=event.recurring_event_id,
        title=clean_title(event.summary),
        location=clean_title(event.location),
        start=convert_to_instant(start, window.zone),
        end=convert_to_instant(event.end.date_time or event.end.date or start, window.zone),
        is_all_day=event.start.date_time is None,
        is_private=is_booking or event.visibility in ("private", "confidential"),
        attendee_names=list_other_names(people, []),
    )


class GoogleCalendarAdapter(SourceAdapter):
    """Reads the calendars that the user owns, not subscribed ones or those of colleagues."""

    def iterate_list(
        self, path: str, model: type[GooglePage[ModelT]], query: dict[str, Any]
    ) -> Iterator[ModelT]:
        def fetch_page(cursor: str) -> tuple[list[ModelT], str | None]:
            page = fetch_json(
                build_url("google_calendar", path),
                self.secret,
                model,
                check=check_google_status,
                params=add_cursor(query, "pageToken", cursor),
            )
            return page.items, page.next_page_token

        return iterate_items(fetch_page)

    def list_calendar_ids(self) -> list[str]:
        """Returns the primary calendar first. Its id is the address of the account."""
        query = {"minAccessRole": "owner"}
        calendars = list(self.iterate_list("/users/me/calendarList", GooglePage[Calendar], query))
        primary_ids = [calendar.id for calendar in calendars if calendar.primary]
        if not primary_ids:
            raise PermanentError("the account has no primary calendar", reason="no_calendars")
        # The role `owner` also covers other people's calendars that the user may manage.
        return primary_ids + [
            calendar.id
            for calendar in calendars
            if calendar.id.endswith("@group.calendar.google.com")
            and calendar.data_owner.lower() in ("", primary_ids[0].lower())
        ]

    def fetch_account(self) -> SourceAccount:
        address = self.list_calendar_ids()[0]
        return SourceAccount(address, address)

    def fetch_snapshot(self, window: SyncWindow) -> Snapshot:
        calendar_ids = self.list_calendar_ids()
        snapshot = build_calendar_snapshot(
            entry
            for calendar_id in calendar_ids[:MAX_CALENDAR_COUNT]
            for event in self.iterate_events(calendar_id, window)
            if (entry := read_event(event, window))
        )
        snapshot.is_partial |= len(calendar_ids) > MAX_CALENDAR_COUNT
        return snapshot

    def iterate_events(self, calendar_id: str, window: SyncWindow) -> Iterator[Event]:
        query = {
            "singleEvents": "true",
            "timeMin": window.start.isoformat(timespec="seconds"),
            "timeMax": window.end.isoformat(timespec="seconds"),
            "eventTypes": ["default", "fromGmail"],
            "maxResults": 2500,
            "fields": EVENT_FIELDS,
        }
        path = f"/calendars/{quote(calendar_id, safe='')}/events"
        return self.iterate_list(path, GooglePage[Event], query)
