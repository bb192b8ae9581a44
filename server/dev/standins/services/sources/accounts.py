from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import UTC, datetime
from email.utils import formataddr
from typing import TypeVar

from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.routing import BaseRoute

from dev.standins.base import StandIn, StandInRegistry
from dev.standins.oauth import OAuthStandIn
from dev.standins.services.sources import samples
from weekvoice.integrations.sources.calendars.entries import convert_to_instant
from weekvoice.integrations.sources.people import Person

# Far below the providers' own page sizes, so that every list needs paging.
PAGE_SIZE = 2
# CalDAV and IMAP accept this password with any username.
APP_PASSWORD = "app-password"

ItemT = TypeVar("ItemT")


@dataclass
class SampleAccount:
    """One person's data, which every protocol of a kind serves alike."""

    name: str
    page_size: int = PAGE_SIZE
    events: list[samples.SampleEvent] = field(
        default_factory=lambda: samples.build_meetings() + samples.build_trip()
    )
    messages: list[samples.SampleMessage] = field(default_factory=samples.build_messages)
    deals: list[samples.SampleDeal] = field(default_factory=samples.build_deals)
    notes: list[samples.SampleEntry] = field(default_factory=samples.build_notes)
    news: list[samples.SampleEntry] = field(default_factory=samples.build_news)

    @property
    def owner(self) -> Person:
        return Person("Mara Lindqvist", f"{self.name}@weekvoice.example")

    def get_page(
        self, items: Sequence[ItemT], cursor: str | None
    ) -> tuple[Sequence[ItemT], str | None]:
        end_index = int(cursor or 0) + self.page_size
        next_cursor = str(end_index) if end_index < len(items) else None
        return items[end_index - self.page_size : end_index], next_cursor

    def list_events(self, start: str, end: str) -> list[samples.SampleEvent]:
        """Returns the events that overlap two ISO 8601 times."""
        start_time, end_time = datetime.fromisoformat(start), datetime.fromisoformat(end)
        return [
            event
            for event in self.events
            if convert_to_instant(event.end, UTC) > start_time
            and convert_to_instant(event.start, UTC) < end_time
        ]

    def get_participants(self, message: samples.SampleMessage) -> tuple[Person, Person]:
        """Returns the sender and the recipient."""
        if message.is_sent:
            return self.owner, message.correspondent
        return message.correspondent, self.owner

    def build_headers(self, message: samples.SampleMessage) -> dict[str, str]:
        sender, recipient = map(formataddr, self.get_participants(message))
        headers = {"Subject": message.subject, "From": sender, "To": recipient}
        return headers | message.extra_headers


class SampleAccounts(StandIn):
    """The accounts behind the source stand-ins, created on first use. Tests edit them in place."""

    def __init__(self, registry: StandInRegistry) -> None:
        super().__init__(registry)
        self.accounts: dict[str, SampleAccount] = {}

    def get_routes(self) -> list[BaseRoute]:
        return []

    def get_account(self, login: str) -> SampleAccount:
        name = login.partition("@")[0]
        if name not in self.accounts:
            self.accounts[name] = SampleAccount(name)
        return self.accounts[name]


class OAuthSourceStandIn(StandIn):
    oauth_class: type[OAuthStandIn]

    def get_account(self, request: Request) -> SampleAccount:
        grant = self.registry.get(self.oauth_class).find_grant(request)
        if grant is None:
            raise HTTPException(401)
        return self.registry.get(SampleAccounts).get_account(grant.account)
