"""What a new account holds at the source stand-ins, dated relative to today.

The trip is in the week after next: on Wednesday from Munich to Lisbon, with a layover of six hours
in Frankfurt, and back on Friday.
"""

from dataclasses import dataclass, field
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from weekvoice.core.time_zones import get_week_start
from weekvoice.integrations.sources.people import Person

BERLIN = ZoneInfo("Europe/Berlin")
LISBON = ZoneInfo("Europe/Lisbon")
TRIP_START_OFFSET = timedelta(days=16)

ANNA = Person("Anna Keller", "anna.keller@brightwater.example")
TOBIAS = Person("Tobias Reinholt", "t.reinholt@falkenrath.example")
ESZTER = Person("Eszter Halmos", "eszter@kekduna.example")
CONTACTS = [ANNA, TOBIAS, ESZTER]
COMPANIES = ["Brightwater Logistics", "Falkenrath GmbH", "Kékduna Kft."]


@dataclass
class SampleEvent:
    id: str
    title: str
    start: date | datetime
    end: date | datetime
    location: str = ""
    attendees: list[Person] = field(default_factory=list)
    is_private: bool = False
    is_declined: bool = False
    is_cancelled: bool = False

    @property
    def is_all_day(self) -> bool:
        return not isinstance(self.start, datetime)


@dataclass
class SampleMessage:
    subject: str
    correspondent: Person
    date: datetime
    is_sent: bool = False
    extra_headers: dict[str, str] = field(default_factory=dict)


@dataclass
class SampleDeal:
    """`client_index` selects the company and the contact. An open deal has no `won_at`."""

    id: int
    title: str
    client_index: int
    won_at: datetime | None


@dataclass
class SampleEntry:
    """A note or a news item."""

    id: str
    title: str
    date: datetime


def get_past_time(day_count: int) -> datetime:
    return datetime.combine(datetime.now(UTC).date() - timedelta(days=day_count), time(9), UTC)


def get_trip_start_date() -> date:
    return get_week_start(datetime.now(BERLIN).date()) + TRIP_START_OFFSET


def build_meetings() -> list[SampleEvent]:
    def get_span(day_offset: int, hour: int) -> tuple[datetime, datetime]:
        day = datetime.now(BERLIN).date() + timedelta(days=day_offset)
        start = datetime.combine(day, time(hour), BERLIN)
        return start, start + timedelta(hours=2)

    workshop_title = "Strategy workshop with Anna Keller"
    review_title = "Pricing review with Falkenrath GmbH, budget €12,500"
    return [
        SampleEvent("workshop", workshop_title, *get_span(-2, 10), attendees=[ANNA]),
        SampleEvent("review", review_title, *get_span(-4, 14), attendees=[TOBIAS]),
        SampleEvent("talk", "Talk on leading small teams at the founders' club", *get_span(5, 18)),
        SampleEvent("dentist", "Dentist", *get_span(-1, 8), is_private=True),
        SampleEvent("pitch", "Software vendor pitch", *get_span(-3, 16), is_declined=True),
        SampleEvent("offsite", "Partner offsite", *get_span(3, 9), is_cancelled=True),
    ]


def build_trip() -> list[SampleEvent]:
    first_day = get_trip_start_date()
    last_day = first_day + timedelta(days=2)

    def build_flight(title: str, location: str, start: datetime, end: datetime) -> SampleEvent:
        return SampleEvent(f"flight-{location[-3:]}", title, start, end, location, is_private=True)

    return [
        build_flight(
            "Flight to Frankfurt (LH 93)",
            "Munich MUC",
            datetime.combine(first_day, time(7), BERLIN),
            datetime.combine(first_day, time(8), BERLIN),
        ),
        build_flight(
            "Flight to Lisbon (LH 1168)",
            "Frankfurt FRA",
            datetime.combine(first_day, time(14), BERLIN),
            datetime.combine(first_day, time(16, 10), LISBON),
        ),
        SampleEvent(
            "hotel",
            "Stay at Casa do Miradouro",
            first_day,
            last_day + timedelta(days=1),
            "Rua das Flores 12, Lisbon, Portugal",
            is_private=True,
        ),
        build_flight(
            "Flight to Munich (LH 1779)",
            "Lisbon LIS",
            datetime.combine(last_day, time(14, 30), LISBON),
            datetime.combine(last_day, time(18, 35), BERLIN),
        ),
    ]


def build_messages() -> list[SampleMessage]:
    digest = Person("Growth Digest", "digest@growth.example")
    shop = Person("Paper Shop", "no-reply@papershop.example")
    list_headers = {"List-Unsubscribe": "<https://growth.example/leave>"}
    reply_headers = {"Auto-Submitted": "auto-replied"}
    return [
        SampleMessage("Re: Results of the pricing test", ANNA, get_past_time(1)),
        SampleMessage("Ten growth tips", digest, get_past_time(1), extra_headers=list_headers),
        SampleMessage("Results of the pricing test", ANNA, get_past_time(2), is_sent=True),
        SampleMessage("Your order has shipped", shop, get_past_time(2)),
        SampleMessage("Back on Monday", TOBIAS, get_past_time(3), extra_headers=reply_headers),
        SampleMessage("Offer for Eszter Halmos: €4,000", ESZTER, get_past_time(4), is_sent=True),
        SampleMessage("Last year's planning", TOBIAS, get_past_time(90)),
    ]


def build_deals() -> list[SampleDeal]:
    return [
        SampleDeal(
            1, "Leadership programme for Brightwater Logistics, €48,000", 0, get_past_time(3)
        ),
        SampleDeal(2, "Pricing project for Falkenrath", 1, None),
        SampleDeal(3, "Team retreat for Kékduna", 2, get_past_time(200)),
    ]


def build_notes() -> list[SampleEntry]:
    return [
        SampleEntry("agenda", "Why every agenda should be three questions", get_past_time(1)),
        SampleEntry("one-page", "What a one-page strategy leaves out", get_past_time(6)),
        SampleEntry("archive", "Ideas from last spring", get_past_time(250)),
    ]


def build_news() -> list[SampleEntry]:
    return [
        SampleEntry("office-rents", "Office rents level off in large cities", get_past_time(1)),
        SampleEntry("prices", "Survey: small firms review pricing too rarely", get_past_time(2)),
        SampleEntry("year-in-review", "The year in review", get_past_time(40)),
    ]
