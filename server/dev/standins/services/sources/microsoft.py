from datetime import UTC, date, datetime
from typing import Any

from starlette.requests import Request
from starlette.responses import JSONResponse, Response
from starlette.routing import BaseRoute, Route

from dev.standins.services.oauth.microsoft import MicrosoftOAuthStandIn
from dev.standins.services.sources.accounts import OAuthSourceStandIn, SampleAccount
from dev.standins.services.sources.samples import SampleEvent, SampleMessage
from weekvoice.integrations.sources.calendars.entries import convert_to_instant
from weekvoice.integrations.sources.people import Person

USER_PATH = "/graph.microsoft.com/v1.0/me"


def format_recipient(person: Person) -> dict[str, Any]:
    return {"emailAddress": person._asdict()}


def format_time(value: date | datetime) -> dict[str, str]:
    instant = convert_to_instant(value, UTC).astimezone(UTC)
    return {"dateTime": f"{instant:%Y-%m-%dT%H:%M:%S}.0000000", "timeZone": "UTC"}


def format_event(event: SampleEvent, account: SampleAccount) -> dict[str, Any]:
    return {
        "id": event.id,
        "seriesMasterId": None,
        "subject": event.title,
        "location": {"displayName": event.location},
        "start": format_time(event.start),
        "end": format_time(event.end),
        "isAllDay": event.is_all_day,
        "isCancelled": event.is_cancelled,
        "sensitivity": "private" if event.is_private else "normal",
        "responseStatus": {"response": "declined" if event.is_declined else "organizer"},
        "organizer": format_recipient(account.owner),
        "attendees": [format_recipient(person) for person in event.attendees],
    }


def format_message(message: SampleMessage, account: SampleAccount) -> dict[str, Any]:
    sender, recipient = account.get_participants(message)
    body: dict[str, Any] = {
        "subject": message.subject,
        "receivedDateTime": message.date.isoformat(),
        "from": format_recipient(sender),
        "toRecipients": [format_recipient(recipient)],
    }
    if not message.is_sent:
        headers = message.extra_headers.items()
        body["internetMessageHeaders"] = [{"name": name, "value": value} for name, value in headers]
    return body


class MicrosoftGraphStandIn(OAuthSourceStandIn):
    oauth_class = MicrosoftOAuthStandIn

    def get_routes(self) -> list[BaseRoute]:
        return [
            Route(USER_PATH, self.get_user),
            Route(f"{USER_PATH}/calendars", self.list_calendars),
            Route(f"{USER_PATH}/calendars/default/calendarView", self.list_events),
            Route(f"{USER_PATH}/mailFolders/{{mail_folder}}/messages", self.list_messages),
        ]

    def build_page_response(self, request: Request, all_items: list[Any]) -> Response:
        cursor = request.query_params.get("$skip")
        items, next_cursor = self.get_account(request).get_page(all_items, cursor)
        body: dict[str, Any] = {"value": items}
        if next_cursor:
            body["@odata.nextLink"] = str(
                request.url.include_query_params(**{"$skip": next_cursor})
            )
        return JSONResponse(body)

    async def get_user(self, request: Request) -> Response:
        account = self.get_account(request)
        address = account.owner.address
        return JSONResponse({"id": account.name, "mail": None, "userPrincipalName": address})

    async def list_calendars(self, request: Request) -> Response:
        owner = self.get_account(request).owner._asdict()
        calendars = [
            {"id": "holidays", "canEdit": False, "isDefaultCalendar": None, "owner": owner},
            {"id": "shared", "canEdit": True, "owner": {"address": "colleague@weekvoice.example"}},
            {"id": "default", "canEdit": True, "isDefaultCalendar": True, "owner": owner},
        ]
        return self.build_page_response(request, calendars)

    async def list_events(self, request: Request) -> Response:
        account, query = self.get_account(request), request.query_params
        events = account.list_events(query["startDateTime"], query["endDateTime"])
        return self.build_page_response(request, [format_event(event, account) for event in events])

    async def list_messages(self, request: Request) -> Response:
        account = self.get_account(request)
        since = request.query_params["$filter"].removeprefix("receivedDateTime ge ")
        is_sent = request.path_params["mail_folder"] == "sentitems"
        messages = [
            format_message(message, account)
            for message in account.messages
            if message.is_sent == is_sent and message.date >= datetime.fromisoformat(since)
        ]
        return self.build_page_response(request, messages)
