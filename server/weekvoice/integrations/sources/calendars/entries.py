from dataclasses import dataclass, field
from datetime import date, datetime, time, tzinfo

MAX_CALENDAR_COUNT = 20
MAX_ENTRY_COUNT = 20_000


@dataclass(frozen=True, kw_only=True)
class CalendarEntry:
    """One occurrence that is neither cancelled nor declined.

    `start` and `end` are aware. An all-day entry runs from midnight to midnight in the user's zone.
    `series_id` is empty unless the entry recurs.
    """

    external_id: str
    series_id: str = ""
    title: str
    location: str = ""
    start: datetime
    end: datetime
    is_all_day: bool = False
    is_private: bool = False
    attendee_names: set[str] = field(default_factory=set)


def convert_to_instant(value: date | datetime, zone: tzinfo) -> datetime:
    """Places a date (at midnight) or a floating time in `zone`."""
    if not isinstance(value, datetime):
        return datetime.combine(value, time(), zone)
    return value if value.tzinfo else value.replace(tzinfo=zone)
