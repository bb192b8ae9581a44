"""Splits iCalendar text into components before icalendar parses them.

Parsing a whole file has three drawbacks: one malformed component fails all of it, most of the time
goes to unused properties, and icalendar caches each VTIMEZONE by name for the whole process, so one
user's "Customized Time Zone" would apply to every other user's calendar.
"""

import re
from dataclasses import dataclass, field

from weekvoice.integrations.errors import PermanentError, RetryableError

FOLD_PATTERN = re.compile(rb"\r?\n[ \t]")
NAME_END_PATTERN = re.compile(r"[;:]")
# Outlook can close the quotes of a TZID after the value.
MISPLACED_QUOTE_PATTERN = re.compile(r'TZID="([^"]*):(\d{8}T\d{6})"$')
MAX_LINE_LENGTH = 100_000
TIME_PROPERTY_NAMES = ("DTSTART", "DTEND", "RECURRENCE-ID", "EXDATE", "RDATE")
USED_PROPERTY_NAMES = {
    "VCALENDAR": {"X-WR-CALNAME", "X-WR-TIMEZONE"},
    "VEVENT": {
        *TIME_PROPERTY_NAMES,
        *("UID", "SEQUENCE", "DURATION", "RRULE", "SUMMARY", "LOCATION", "STATUS", "CLASS"),
        *("ATTENDEE", "ORGANIZER", "X-MICROSOFT-CDO-ALLDAYEVENT"),
    },
    "VTIMEZONE": {"TZID"},
    "STANDARD": {"DTSTART", "TZOFFSETFROM", "TZOFFSETTO", "RRULE", "RDATE"},
    "DAYLIGHT": {"DTSTART", "TZOFFSETFROM", "TZOFFSETTO", "RRULE", "RDATE"},
}


@dataclass
class CalendarDocument:
    """`events` and `zones` hold the text of each VEVENT and VTIMEZONE."""

    properties: dict[str, str] = field(default_factory=dict)
    events: list[str] = field(default_factory=list)
    zones: list[str] = field(default_factory=list)

    @property
    def name(self) -> str:
        return re.sub(r"\\([,;\\])", r"\1", self.properties.get("X-WR-CALNAME", ""))


def repair_line(name: str, line: str) -> str:
    if name == "RRULE":
        return line.replace(" ", "").upper()
    if name in TIME_PROPERTY_NAMES:
        return MISPLACED_QUOTE_PATTERN.sub(r'TZID="\1":\2', line)
    return line


def read_lines(content: bytes) -> list[str]:
    # Unfolding precedes decoding, because a fold can split a multi-byte character.
    text = FOLD_PATTERN.sub(b"", content).decode("utf-8-sig", errors="replace")
    lines = [line.strip() for line in re.split(r"[\r\n]+", text.strip())]
    if lines[0].upper() != "BEGIN:VCALENDAR":
        message = "the content does not start with BEGIN:VCALENDAR in UTF-8"
        raise PermanentError(message, reason="not_a_calendar")
    return lines


def split_document(content: bytes) -> CalendarDocument:
    document = CalendarDocument()
    open_components: list[str] = []
    component_lines: list[str] = []
    for line in read_lines(content):
        name = NAME_END_PATTERN.split(line, maxsplit=1)[0].upper()
        if name == "BEGIN":
            open_components.append(line.partition(":")[2].upper())
        component = open_components[-1] if open_components else ""
        if name == "END" and open_components:
            open_components.pop()
        if component not in USED_PROPERTY_NAMES:
            continue
        if component == "VCALENDAR":
            if name in USED_PROPERTY_NAMES[component]:
                document.properties[name] = line.partition(":")[2]
        elif name in ("BEGIN", "END"):
            component_lines.append(f"{name}:{component}")
        elif name in USED_PROPERTY_NAMES[component]:
            component_lines.append(repair_line(name, name + line[len(name) : MAX_LINE_LENGTH]))
        if name == "END" and component in ("VEVENT", "VTIMEZONE"):
            texts = document.events if component == "VEVENT" else document.zones
            texts.append("\r\n".join(component_lines))
            component_lines = []
    if open_components:
        # Reading an interrupted download would delete the events in its missing part.
        raise RetryableError("the calendar ends before END:VCALENDAR", reason="malformed_response")
    return document
