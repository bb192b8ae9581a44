from collections.abc import Iterable

from icalendar import Calendar, Event
from starlette.requests import Request
from starlette.responses import Response
from starlette.routing import BaseRoute, Route

from dev.standins.base import StandIn
from dev.standins.services.sources.accounts import SampleAccount, SampleAccounts
from dev.standins.services.sources.samples import SampleEvent

CALENDAR_NAME = "Work"
SUBSCRIPTION_PATH = "/calendar.example/{account}/basic.ics"


def build_event(sample: SampleEvent, account: SampleAccount) -> Event:
    event = Event.new(uid=sample.id, summary=sample.title, start=sample.start, end=sample.end)
    event.add("LOCATION", sample.location)
    event.add("CLASS", "PRIVATE" if sample.is_private else "PUBLIC")
    event.add("STATUS", "CANCELLED" if sample.is_cancelled else "CONFIRMED")
    for person in [account.owner, *sample.attendees]:
        has_declined = sample.is_declined and person == account.owner
        parameters = {"CN": person.name, "PARTSTAT": "DECLINED" if has_declined else "ACCEPTED"}
        event.add("ATTENDEE", f"mailto:{person.address}", parameters)
    return event


def format_calendar(events: Iterable[SampleEvent], account: SampleAccount) -> bytes:
    calendar = Calendar.new(name=CALENDAR_NAME)
    calendar["X-WR-CALNAME"] = CALENDAR_NAME
    for event in events:
        calendar.add_component(build_event(event, account))
    return bytes(calendar.to_ical())


class SubscriptionStandIn(StandIn):
    def get_routes(self) -> list[BaseRoute]:
        return [Route(SUBSCRIPTION_PATH, self.get_calendar)]

    async def get_calendar(self, request: Request) -> Response:
        account = self.registry.get(SampleAccounts).get_account(request.path_params["account"])
        return Response(format_calendar(account.events, account), media_type="text/calendar")
