from datetime import UTC, datetime

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.sources.support import WINDOW, build_calendar
from weekvoice.integrations.errors import PermanentError, RetryableError
from weekvoice.integrations.sources.calendars import ical_reader, snapshot
from weekvoice.integrations.sources.calendars.ical_document import (
    USED_PROPERTY_NAMES,
    split_document,
)

MEETING = "SUMMARY:Workshop|DTSTART:20270111T090000Z"
CUSTOM_ZONE = (
    "BEGIN:VTIMEZONE|TZID:Customized Time Zone|BEGIN:STANDARD|DTSTART:16010101T000000|{rule}"
    "TZOFFSETFROM:{offset}|TZOFFSETTO:{offset}|END:STANDARD|END:VTIMEZONE|"
)
CUSTOM_ZONE_EVENT = "DTSTART;TZID=Customized Time Zone:20270601T100000"


def read_snapshot(content):
    reader = ical_reader.CalendarReader(WINDOW, ["mara@example.com"])
    return reader.build_snapshot([split_document(content)])


def read_titles(*events):
    return [item.title for item in read_snapshot(build_calendar(*events)).items]


def read_starts(*events, header=""):
    document = split_document(build_calendar(*events, header=header))
    entries = ical_reader.CalendarReader(WINDOW).iterate_entries(document)
    return sorted(entry.start.astimezone(UTC) for entry in entries)


@pytest.mark.parametrize(
    ("line", "expected_utc_hour"),
    [
        ("DTSTART;TZID=America/New_York:20270601T100000", 14),
        ("DTSTART;TZID=GMT Standard Time:20270601T100000", 9),
        ('DTSTART;TZID="(UTC-05:00) Eastern Time (US & Canada)":20270601T100000', 14),
        ('DTSTART;TZID="(UTC+02:00) Helsinki, Kyiv, Riga":20270601T100000', 7),
        ('DTSTART;TZID="(GMT+04:00) Unknown":20270601T100000', 6),
        ('DTSTART;TZID="GMT Standard Time:20270601T100000"', 9),
        ("DTSTART:20270601T100000", 8),
    ],
)
def test_start_is_read_in_its_zone(line, expected_utc_hour):
    assert read_starts(line) == [datetime(2027, 6, 1, expected_utc_hour, tzinfo=UTC)]


def test_floating_time_uses_calendar_zone():
    (start,) = read_starts("DTSTART:20270601T100000", header="X-WR-TIMEZONE:Asia/Tokyo|")

    assert start.hour == 1


def test_custom_zone_does_not_leak_into_next_calendar():
    headers = [CUSTOM_ZONE.format(offset=offset, rule="") for offset in ("+0300", "-0500")]

    hours = [read_starts(CUSTOM_ZONE_EVENT, header=header)[0].hour for header in headers]

    assert hours == [7, 15]


def test_custom_zone_with_unbounded_rule_is_ignored():
    header = CUSTOM_ZONE.format(offset="+0300", rule="RRULE:FREQ=SECONDLY|")

    assert read_starts(CUSTOM_ZONE_EVENT, header=header)[0].hour == 8


def test_series_keeps_local_time_across_daylight_saving():
    starts = read_starts("DTSTART;TZID=Europe/Berlin:20270323T090000|RRULE:FREQ=WEEKLY;COUNT=2")

    assert [start.hour for start in starts] == [8, 7]


def test_series_follows_moved_cancelled_and_excluded_occurrences():
    starts = read_starts(
        f"UID:a|{MEETING}|RRULE:FREQ=DAILY;COUNT=4|EXDATE:20270112T090000Z",
        "UID:a|RECURRENCE-ID:20270113T090000Z|DTSTART:20270120T090000Z",
        "UID:a|RECURRENCE-ID:20270114T090000Z|DTSTART:20270114T090000Z|STATUS:CANCELLED",
    )

    assert [start.day for start in starts] == [11, 20]


def test_rule_with_spaces_is_read():
    assert len(read_starts(f"{MEETING}|RRULE:FREQ=DAILY;COUNT=3;BYDAY=MO, TU")) == 3


def test_endless_series_gives_one_item_a_month():
    assert len(read_titles(f"{MEETING}|RRULE:FREQ=DAILY")) == 6


@pytest.mark.parametrize(
    "event",
    [
        f"{MEETING}|RRULE:FREQ=SECONDLY",
        f"{MEETING}|RRULE:FREQ=DAILY;INTERVAL=0",
        f"{MEETING}|RRULE:FREQ=DAILY;BYHOUR=1,2;BYMINUTE=1,2",
        f"{MEETING}|RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30",
        "SUMMARY:Invalid start|DTSTART:tomorrow",
        "SUMMARY:No start",
    ],
)
def test_unreadable_event_is_skipped_and_reported(event):
    result = read_snapshot(build_calendar(event, MEETING))

    assert (len(result.items), result.is_partial) == (1, True)


@pytest.mark.parametrize(
    "event",
    [
        f"{MEETING}|CLASS:PRIVATE",
        f"{MEETING}|class:confidential",
        f"{MEETING}|STATUS:CANCELLED",
        f"{MEETING}|ATTENDEE;PARTSTAT=DECLINED:MAILTO:Mara@example.com",
        f"{MEETING}|ATTENDEE;EMAIL=mara@example.com;PARTSTAT=DECLINED:/123/principal/",
        MEETING.replace("Workshop", "Abgesagt: Workshop"),
        MEETING.replace("Workshop", "Busy"),
        MEETING.replace("Workshop", "Check-in: Hotel Adler"),
        MEETING.replace("Workshop", "Ulm Hbf ➞ Wien Hbf"),
    ],
)
def test_event_is_not_material(event):
    assert read_titles(event) == []


def test_event_declined_by_somebody_else_is_material():
    assert read_titles(f"{MEETING}|ATTENDEE;PARTSTAT=DECLINED:mailto:x@example.com") == ["Workshop"]


def test_event_declined_under_another_address_of_owner_is_not_material():
    attendance = MEETING + "|ATTENDEE;PARTSTAT={}:mailto:mara@work.example"
    events = map(attendance.format, ["ACCEPTED", "ACCEPTED", "DECLINED"])

    assert len(read_titles(*events)) == 2


def test_moved_occurrence_of_private_series_stays_private():
    series = f"UID:a|{MEETING}|RRULE:FREQ=DAILY;COUNT=2|CLASS:PRIVATE"
    override = "UID:a|SUMMARY:Therapy|RECURRENCE-ID:20270112T090000Z|DTSTART:20270113T090000Z"

    assert read_titles(series, override) == []


def test_attendee_without_name_is_named_by_address():
    content = build_calendar(f"{MEETING}|ATTENDEE:mailto:anna.keller@example.org")

    assert read_snapshot(content).names == {"Anna Keller"}


def test_fold_inside_multibyte_character_is_joined():
    content = build_calendar(MEETING.replace("Workshop", "Műhely")).replace(b"\xc5", b"\xc5\r\n ")

    assert read_snapshot(b"\xef\xbb\xbf" + content).items[0].title == "Műhely"


@pytest.mark.parametrize(
    ("lines", "expected_places"),
    [
        ("SUMMARY:Conference|LOCATION:Vienna|DTEND;VALUE=DATE:20270204", ["Vienna"]),
        ("SUMMARY:Dienstreise nach Köln", ["Köln"]),
        ("SUMMARY:Public holiday|LOCATION:Berlin", []),
        ("SUMMARY:Clinic|LOCATION:Vienna|DTEND;VALUE=DATE:20270204|CLASS:PRIVATE", []),
        ("SUMMARY:Semester|LOCATION:Vienna|DTEND;VALUE=DATE:20270630", []),
    ],
)
def test_stay_is_recognized(lines, expected_places):
    stays = read_snapshot(build_calendar(f"DTSTART;VALUE=DATE:20270201|{lines}")).stays

    assert [stay.place for stay in stays] == expected_places


def test_truncated_calendar_is_refused():
    with pytest.raises(RetryableError):
        split_document(build_calendar(MEETING)[:-16])


def test_entries_past_limit_are_cut_off(monkeypatch):
    monkeypatch.setattr(snapshot, "MAX_ENTRY_COUNT", 2)

    result = read_snapshot(build_calendar(MEETING, MEETING, MEETING))

    assert (len(result.items), result.is_partial) == (2, True)


def test_reading_stops_at_cpu_time_limit(monkeypatch):
    monkeypatch.setattr(ical_reader, "MAX_CPU_SECONDS", -1)

    with pytest.raises(PermanentError, match="MAX_CPU_SECONDS"):
        read_titles(MEETING)


PROPERTY_LINES = st.builds(
    "{}{}:{}".format,
    st.sampled_from(sorted(USED_PROPERTY_NAMES["VEVENT"] - {"UID"})),
    st.sampled_from(
        ["", ";VALUE=DATE", ";VALUE=PERIOD", ";VALUE=TEXT", ";TZID=Europe", ";TZID=a,b"]
    ),
    st.sampled_from(
        ["", "x", "20270112", "20270112T090000", "99991231T235959Z", "-P9999999D", "FREQ=DAILY"]
    ),
)


@given(st.lists(PROPERTY_LINES, max_size=4), st.sampled_from(["", MEETING]))
def test_malformed_event_never_hides_others(lines, prefix):
    assert "Kept" in read_titles("|".join([prefix, *lines]), MEETING.replace("Workshop", "Kept"))
