from typing import Any

from starlette.requests import Request
from starlette.responses import JSONResponse, Response
from starlette.routing import BaseRoute, Route

from dev.standins.services.oauth.google import GoogleOAuthStandIn, build_google_error
from dev.standins.services.sources.accounts import OAuthSourceStandIn, SampleAccount
from dev.standins.services.sources.samples import SampleEvent

CALENDAR_PATH = "/www.googleapis.com/calendar/v3"
GMAIL_PATH = "/gmail.googleapis.com/gmail/v1/users/me"
COLLEAGUE_ADDRESS = "colleague@weekvoice.example"


def build_page_response(key: str, items: Any, next_cursor: str | None) -> Response:
    """Google omits an empty list and a missing token."""
    body = {key: items, "nextPageToken": next_cursor}
    return JSONResponse({name: value for name, value in body.items() if value})


def format_event(event: SampleEvent, account: SampleAccount) -> dict[str, Any]:
    if event.is_cancelled:
        return {"id": event.id, "status": "cancelled"}
    time_key = "date" if event.is_all_day else "dateTime"
    own_response = "declined" if event.is_declined else "accepted"
    return {
        "id": event.id,
        "status": "confirmed",
        "summary": event.title,
        "location": event.location,
        "visibility": "private" if event.is_private else "default",
        "start": {time_key: event.start.isoformat()},
        "end": {time_key: event.end.isoformat()},
        "organizer": {"email": account.owner.address, "self": True},
        "attendees": [
            {"email": account.owner.address, "self": True, "responseStatus": own_response},
            *({"email": person.address, "displayName": person.name} for person in event.attendees),
        ],
    }


class GoogleCalendarStandIn(OAuthSourceStandIn):
    oauth_class = GoogleOAuthStandIn

    def get_routes(self) -> list[BaseRoute]:
        return [
            Route(f"{CALENDAR_PATH}/users/me/calendarList", self.list_calendars),
            Route(f"{CALENDAR_PATH}/calendars/{{calendar_id}}/events", self.list_events),
        ]

    async def list_calendars(self, request: Request) -> Response:
        address = self.get_account(request).owner.address
        calendars = [
            {"id": COLLEAGUE_ADDRESS, "accessRole": "owner"},
            {
                "id": "shared@group.calendar.google.com",
                "accessRole": "owner",
                "dataOwner": COLLEAGUE_ADDRESS,
            },
            {"id": address, "accessRole": "owner", "primary": True},
        ]
        return build_page_response("items", calendars, None)

    async def list_events(self, request: Request) -> Response:
        account, query = self.get_account(request), request.query_params
        if request.path_params["calendar_id"] != account.owner.address:
            return build_google_error(404, "notFound")
        all_events = account.list_events(query["timeMin"], query["timeMax"])
        events, next_cursor = account.get_page(all_events, query.get("pageToken"))
        items = [format_event(event, account) for event in events]
        return build_page_response("items", items, next_cursor)


class GmailStandIn(OAuthSourceStandIn):
    """Refuses what the metadata scope refuses."""

    oauth_class = GoogleOAuthStandIn

    def get_routes(self) -> list[BaseRoute]:
        return [
            Route(f"{GMAIL_PATH}/profile", self.get_profile),
            Route(f"{GMAIL_PATH}/messages", self.list_messages),
            Route(f"{GMAIL_PATH}/messages/{{index:int}}", self.get_message),
        ]

    async def get_profile(self, request: Request) -> Response:
        return JSONResponse({"emailAddress": self.get_account(request).owner.address})

    async def list_messages(self, request: Request) -> Response:
        account, query = self.get_account(request), request.query_params
        if "q" in query:
            return build_google_error(403, "forbidden")
        references = [
            {"id": str(index), "threadId": str(index)}
            for index, message in enumerate(account.messages)
            if message.is_sent == (query["labelIds"] == "SENT")
        ]
        return build_page_response(
            "messages", *account.get_page(references, query.get("pageToken"))
        )

    async def get_message(self, request: Request) -> Response:
        account, query = self.get_account(request), request.query_params
        if query.get("format") != "metadata":
            return build_google_error(403, "forbidden")
        message = account.messages[request.path_params["index"]]
        requested_names = {name.lower() for name in query.getlist("metadataHeaders")}
        headers = [
            {"name": name, "value": value}
            for name, value in account.build_headers(message).items()
            if name.lower() in requested_names
        ]
        return JSONResponse(
            {
                "internalDate": str(int(message.date.timestamp() * 1000)),
                "labelIds": ["SENT" if message.is_sent else "INBOX"],
                "payload": {"headers": headers},
            }
        )
