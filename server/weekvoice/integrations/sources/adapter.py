from abc import ABC, abstractmethod
from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import date, datetime
from typing import Any, Literal
from zoneinfo import ZoneInfo

MAX_TITLE_LENGTH = 300


@dataclass(frozen=True)
class SourceAccount:
    """`external_id` tells whether two connections lead to the same account. It can be a secret."""

    external_id: str = field(repr=False)
    name: str


@dataclass(frozen=True)
class SyncWindow:
    """`zone` applies to dates and times that name no zone of their own."""

    start: datetime
    end: datetime
    zone: ZoneInfo


@dataclass(frozen=True)
class SourceItem:
    """Material for a post. `title` is not masked yet. `date` is None if the provider gives none."""

    external_id: str
    kind: Literal["meeting", "deal", "note", "trip", "news", "mail"]
    title: str
    date: datetime | None
    url: str = ""


@dataclass(frozen=True)
class FlightEndpoint:
    airport: str = ""
    city: str = ""
    country: str = ""


@dataclass(frozen=True)
class FlightRoute:
    departure: FlightEndpoint
    arrival: FlightEndpoint
    flight_number: str = ""


@dataclass(frozen=True)
class Flight:
    external_id: str
    route: FlightRoute
    departs_at: datetime
    arrives_at: datetime


@dataclass(frozen=True)
class Stay:
    external_id: str
    place: str
    start_date: date
    end_date: date


@dataclass
class Snapshot:
    """Everything that a source holds in a window. `names` are its people and companies."""

    items: list[SourceItem] = field(default_factory=list)
    names: set[str] = field(default_factory=set)
    flights: list[Flight] = field(default_factory=list)
    stays: list[Stay] = field(default_factory=list)
    is_partial: bool = False


class SourceAdapter(ABC):
    """Reads one account. `secret` is its access token, password or URL."""

    def __init__(self, secret: str, metadata: Mapping[str, Any]) -> None:
        self.secret = secret
        self.metadata = metadata

    @abstractmethod
    def fetch_account(self) -> SourceAccount:
        """Identifies the account. Raises a `ProviderError` if it cannot be read."""

    @abstractmethod
    def fetch_snapshot(self, window: SyncWindow) -> Snapshot:
        """Reads the whole `window`, so that what is absent can be taken as deleted."""


def clean_title(text: str) -> str:
    """Returns one line of bounded length, without the NUL character that PostgreSQL refuses."""
    line = " ".join(text.replace("\x00", "").split())
    return line if len(line) <= MAX_TITLE_LENGTH else line[:MAX_TITLE_LENGTH].rsplit(" ", 1)[0]
