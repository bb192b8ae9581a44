import json

from django.core.management import call_command

from tests.sources.support import build_calendar


def test_calendar_inspection_includes_both_dates(tmp_path, capsys):
    path = tmp_path / "calendar.ics"
    path.write_bytes(build_calendar("SUMMARY:Fair|DTSTART;VALUE=DATE:20270101|RRULE:FREQ=DAILY"))

    call_command(
        "inspect_file", "calendar", path, "--start-date=2027-02-01", "--end-date=2027-02-02"
    )

    starts = [json.loads(line)["start"] for line in capsys.readouterr().out.splitlines()]
    assert starts == ["2027-02-01", "2027-02-02"]


def test_feed_inspection_prints_titles(tmp_path, capsys):
    path = tmp_path / "feed.xml"
    path.write_text(
        '<feed xmlns="http://www.w3.org/2005/Atom"><entry><title>A</title></entry></feed>'
    )

    call_command("inspect_file", "feed", path)

    assert json.loads(capsys.readouterr().out)["title"] == "A"
