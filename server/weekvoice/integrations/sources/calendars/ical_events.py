"""Parses one VEVENT into a form that is safe to expand."""

import re
from datetime import date, datetime, timedelta
from functools import cache
from typing import Any, cast

from icalendar import Event, vRecur

from weekvoice.integrations.sources.calendars.ical_document import TIME_PROPERTY_NAMES
from weekvoice.integrations.sources.calendars.ical_zones import ZoneResolver

MIN_YEAR = 1900
MAX_YEAR = 2200
MAX_SET_POSITION_COUNT = 5
DAY_SELECTORS = {"BYMONTHDAY", "BYYEARDAY", "BYWEEKNO", "BYSETPOS"}
TIME_SELECTORS = ("BYHOUR", "BYMINUTE", "BYSECOND")
# An event with one of these unreadable would appear at a wrong time.
REQUIRED_VALID_NAMES = {*TIME_PROPERTY_NAMES, "DURATION", "RRULE"}
REPEATED_LINE_PATTERN = re.compile(
    r"\r\n((?:ATTENDEE|ORGANIZER|LOCATION|CLASS|STATUS|SEQUENCE|X-)[^\r]*)"
)


def list_values(event: Event, name: str) -> list[Any]:
    """icalendar returns a list only for a property that occurs more than once."""
    value = event.get(name, [])
    return value if isinstance(value, list) else [value]


def get_text(event: Event, name: str) -> str:
    return str(next(iter(list_values(event, name)), ""))


def is_supported_rule(rule: vRecur) -> bool:
    """Accepts rules with at most one occurrence a day, which take bounded time to evaluate."""
    frequency = rule.get("FREQ", [""])[0]
    if frequency in ("DAILY", "WEEKLY") and DAY_SELECTORS & rule.keys():
        return False
    return (
        frequency in ("DAILY", "WEEKLY", "MONTHLY", "YEARLY")
        and rule.get("INTERVAL", [1])[0] >= 1
        and all(len(rule.get(name, [])) <= 1 for name in TIME_SELECTORS)
        and len(rule.get("BYSETPOS", [])) <= MAX_SET_POSITION_COUNT
    )


def localize_time(value: Any, parameters: dict[str, str], zones: ZoneResolver) -> Any:
    if isinstance(value, tuple):
        return tuple(localize_time(item, parameters, zones) for item in value)
    if isinstance(value, timedelta):
        return value
    if not isinstance(value, date) or not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"time value is not a date in the years {MIN_YEAR}-{MAX_YEAR}")
    if not isinstance(value, datetime):
        return value
    if str(parameters.get("VALUE", "")).upper() == "DATE":
        return value.date()
    if value.tzinfo:
        return value
    return value.replace(tzinfo=zones.resolve_zone(str(parameters.get("TZID", ""))))


def parse_property(line: str) -> dict[str, Any]:
    return dict(Event.from_ical(f"BEGIN:VEVENT\r\n{line}\r\nEND:VEVENT".encode()))


class EventParser:
    """Parses each distinct attendee, place and status line once, which halves the total time."""

    def __init__(self) -> None:
        self.parse_property = cache(parse_property)

    def parse_event(self, text: str) -> Event:
        event = cast(Event, Event.from_ical(REPEATED_LINE_PATTERN.sub("", text).encode()))
        for line in REPEATED_LINE_PATTERN.findall(text):
            for name, value in self.parse_property(line).items():
                event.add(name, value, encode=False)
        return event


def normalize_event(event: Event, zones: ZoneResolver) -> Event:
    """Makes the times of `event` dates or aware. Raises `ValueError` if it is unreadable."""
    invalid_names = REQUIRED_VALID_NAMES & {name for name, _message in event.errors}
    if invalid_names or event.DTSTART is None:
        raise ValueError(f"VEVENT lacks DTSTART or has invalid properties={sorted(invalid_names)}")
    if abs(event.DURATION or timedelta()).days > (MAX_YEAR - MIN_YEAR) * 365:
        raise ValueError("DURATION exceeds the range of supported years")
    for name in TIME_PROPERTY_NAMES:
        for value in list_values(event, name):
            # EXDATE and RDATE hold several times in `dts`.
            for item in getattr(value, "dts", [value]):
                item.dt = localize_time(item.dt, value.params, zones)
    if rules := list_values(event, "RRULE"):
        if not is_supported_rule(rules[0]):
            raise ValueError("RRULE repeats more than daily or has unsupported parts")
        event["RRULE"] = rules[0]
    return event
