from collections.abc import Iterator
from datetime import UTC, datetime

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
from weekvoice.integrations.sources.graph import (
    GraphAddress,
    GraphModel,
    GraphPage,
    GraphRecipient,
    fetch_graph_account,
    format_graph_time,
    iterate_graph_items,
)
from weekvoice.integrations.sources.people import list_other_names

EVENT_FIELDS = (
    "id,seriesMasterId,subject,location,start,end,isAllDay,isCancelled,sensitivity,"
    "responseStatus,attendees,organizer"
)


class Calendar(GraphModel):
    id: str
    can_edit: bool = False
    is_default_calendar: bool = False
    owner: GraphAddress = GraphAddress()

    @property
    def owner_address(self) -> str:
        return self.owner.address.lower()


class EventTime(GraphModel):
    date_time: datetime


class Location(GraphModel):
    display_name: str = ""


class ResponseStatus(GraphModel):
    response: str = ""


class Event(GraphModel):
    id: str
    series_master_id: str = ""
    subject: str = ""
    location: Location = Location()
    start: EventTime
    end: EventTime
    is_all_day: bool = False
    is_cancelled: bool = False
    sensitivity: str = "normal"
    response_status: ResponseStatus = ResponseStatus()
    attendees: list[GraphRecipient] = []
    organizer: GraphRecipient | None = None


def read_event_time(value: EventTime, is_all_day: bool, window: SyncWindow) -> datetime:
    """Times arrive in UTC without an offset. The date of an all-day event is not converted."""
    if is_all_day:
        return convert_to_instant(value.date_time.date(), window.zone)
    return value.date_time.replace(tzinfo=UTC).astimezone(window.zone)


def read_event(event: Event, window: SyncWindow, own_address: str) -> CalendarEntry:
    recipients = filter(None, [event.organizer, *event.attendees])
    people = [recipient.person for recipient in recipients if recipient.type != "resource"]
    return CalendarEntry(
        external_id=event.id,
        series_id=event.series_master_id,
        title=clean_title(event.subject),
        location=clean_title(event.location.display_name),
        start=read_event_time(event.start, event.is_all_day, window),
        end=read_event_time(event.end, event.is_all_day, window),
        is_all_day=event.is_all_day,
        is_private=event.sensitivity != "normal",
        attendee_names=list_other_names(people, [own_address]),
    )


class MicrosoftCalendarAdapter(SourceAdapter):
    def fetch_account(self) -> SourceAccount:
        return fetch_graph_account(self.secret)

    def fetch_snapshot(self, window: SyncWindow) -> Snapshot:
        calendars = self.list_own_calendars()
        snapshot = build_calendar_snapshot(
            read_event(event, window, calendar.owner_address)
            for calendar in calendars[:MAX_CALENDAR_COUNT]
            for event in self.iterate_events(calendar, window)
            if not event.is_cancelled and event.response_status.response != "declined"
        )
        snapshot.is_partial |= len(calendars) > MAX_CALENDAR_COUNT
        return snapshot

    def list_own_calendars(self) -> list[Calendar]:
        """Leaves out shared calendars, and the read-only ones for holidays and birthdays."""
        parameters = {"$select": "id,canEdit,isDefaultCalendar,owner", "$top": 100}
        calendars = list(
            iterate_graph_items("/me/calendars", self.secret, GraphPage[Calendar], parameters)
        )
        own_addresses = {item.owner_address for item in calendars if item.is_default_calendar}
        return [item for item in calendars if item.can_edit and item.owner_address in own_addresses]

    def iterate_events(self, calendar: Calendar, window: SyncWindow) -> Iterator[Event]:
        parameters = {
            "startDateTime": format_graph_time(window.start),
            "endDateTime": format_graph_time(window.end),
            "$select": EVENT_FIELDS,
            "$top": 500,
        }
        path = f"/me/calendars/{calendar.id}/calendarView"
        return iterate_graph_items(path, self.secret, GraphPage[Event], parameters)
