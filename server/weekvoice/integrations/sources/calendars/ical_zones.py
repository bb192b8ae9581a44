"""Resolves the TZID values of one calendar."""

import re
from datetime import datetime, timedelta, timezone, tzinfo
from functools import cache
from typing import cast
from zoneinfo import ZoneInfo, available_timezones

from icalendar import Timezone
from icalendar.timezone.windows_to_olson import WINDOWS_TO_OLSON

from weekvoice.integrations.sources.calendars.ical_document import CalendarDocument

MAX_ZONE_RULE_COUNT = 30
TZID_PATTERN = re.compile(r"^TZID[^:]*:([^\r]+)", re.MULTILINE)
RULE_PATTERN = re.compile(r"^RRULE[^:]*:([^\r]*)", re.MULTILINE)
# A transition happens once a year. Other rules could take unbounded time to evaluate.
TRANSITION_PART_PATTERN = re.compile(
    r"FREQ=YEARLY|INTERVAL=1|BYMONTH=\d+|BYDAY=[-+]?\d?[A-Z]{2}|BYMONTHDAY=[\d,]+|(UNTIL|WKST)=\w+"
)
# Outlook on the web: "(UTC+01:00) Amsterdam, Berlin, Bern".
DISPLAY_NAME_PATTERN = re.compile(
    r"\((?:UTC|GMT)(?:(?P<sign>[+-])(?P<hours>[01]?\d)[:.](?P<minutes>\d\d))?\) ?(?P<label>.*)"
)


@cache
def list_zone_names() -> frozenset[str]:
    return frozenset(available_timezones())


def find_named_zone(tzid: str) -> ZoneInfo | None:
    """Accepts IANA names, also after a vendor's prefix, and Windows names."""
    parts = WINDOWS_TO_OLSON.get(tzid, tzid).split("/")[-3:]
    names = ("/".join(parts[index:]) for index in range(len(parts)))
    return next((ZoneInfo(name) for name in names if name in list_zone_names()), None)


def get_standard_offset(zone: ZoneInfo) -> timedelta:
    year = datetime.now(zone).year
    offsets = (datetime(year, month, 1, tzinfo=zone).utcoffset() for month in (1, 7))
    return min(offset or timedelta() for offset in offsets)


def find_display_zone(tzid: str) -> tzinfo | None:
    """Prefers the zone of a listed place to the stated offset, which ignores daylight saving."""
    match = DISPLAY_NAME_PATTERN.fullmatch(tzid)
    if match is None:
        return None
    offset = timedelta(hours=int(match["hours"] or 0), minutes=int(match["minutes"] or 0))
    offset = -offset if match["sign"] == "-" else offset
    windows_name = match["label"].partition(" (")[0].replace(" Time", " Standard Time")
    cities = {city.strip().replace(" ", "_") for city in re.split("[,/]", match["label"])}
    city_zone_names = sorted(name for name in list_zone_names() if name.split("/")[-1] in cities)
    zones = filter(None, map(find_named_zone, [windows_name, *city_zone_names]))
    return next((zone for zone in zones if get_standard_offset(zone) == offset), timezone(offset))


def build_defined_zone(definition: str) -> tzinfo | None:
    rules = RULE_PATTERN.findall(definition)
    parts = [part for rule in rules for part in rule.split(";") if part]
    if len(rules) > MAX_ZONE_RULE_COUNT or not all(map(TRANSITION_PART_PATTERN.fullmatch, parts)):
        return None
    # Parsed without its TZID, the definition stays out of icalendar's process-wide cache.
    component = cast(Timezone, Timezone.from_ical(TZID_PATTERN.sub("", definition).encode()))
    component["TZID"] = "Custom"
    return cast(tzinfo, component.to_tz(lookup_tzid=False))


class ZoneResolver:
    def __init__(self, document: CalendarDocument, default_zone: tzinfo) -> None:
        self.definitions = {
            match[1].replace("\\", "").strip('"'): text
            for text in document.zones
            if (match := TZID_PATTERN.search(text))
        }
        self.zones: dict[str, tzinfo | None] = {}
        self.calendar_zone = find_named_zone(document.properties.get("X-WR-TIMEZONE", ""))
        # Deutsche Bahn writes floating times next to the one VTIMEZONE that they are meant in.
        only_zone = find_named_zone(*self.definitions) if len(self.definitions) == 1 else None
        self.floating_zone = self.calendar_zone or only_zone or default_zone

    def resolve_zone(self, tzid: str) -> tzinfo:
        """Returns the zone for floating times if `tzid` is empty or unknown."""
        if tzid not in self.zones:
            definition = self.definitions.get(tzid)
            self.zones[tzid] = (
                find_named_zone(tzid)
                or (build_defined_zone(definition) if definition else None)
                or find_display_zone(tzid)
            )
        return self.zones[tzid] or self.floating_zone
