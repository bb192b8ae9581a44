"""The CalDAV adapter against Radicale, a real server, on loopback."""

from threading import Thread
from wsgiref.simple_server import make_server

import pytest
import radicale.config

from tests.sources.support import WINDOW, build_calendar
from weekvoice.integrations.errors import CredentialExpiredError
from weekvoice.integrations.http import get_client
from weekvoice.integrations.sources.calendars.caldav import CalDavAdapter

LOGIN = ("mara", "secret")
EVENTS = {
    "workshop": "SUMMARY:Műhely|DTSTART:20270111T090000Z",
    "series": "SUMMARY:Review|DTSTART:20200315T090000Z|RRULE:FREQ=YEARLY",
    "old": "SUMMARY:Old|DTSTART:20250111T090000Z",
    "private": "SUMMARY:Dentist|DTSTART:20270112T090000Z|CLASS:PRIVATE",
}


def send_dav_request(method, url, content=None):
    get_client().request(method, url, content=content, auth=LOGIN).raise_for_status()


@pytest.fixture
def server_url(tmp_path, settings):
    (tmp_path / "users").write_text(":".join(LOGIN))
    authentication = {
        "type": "htpasswd",
        "htpasswd_filename": str(tmp_path / "users"),
        "htpasswd_encryption": "plain",
        "delay": "0",
    }
    configuration = radicale.config.load()
    configuration.update({"auth": authentication, "storage": {"filesystem_folder": str(tmp_path)}})
    with make_server("127.0.0.1", 0, radicale.Application(configuration)) as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        settings.PRIVATE_ADDRESS_ALLOWLIST = [f"127.0.0.1:{server.server_port}"]
        yield f"http://127.0.0.1:{server.server_port}"
        server.shutdown()


@pytest.fixture(autouse=True)
def _create_events(server_url):
    send_dav_request("MKCALENDAR", f"{server_url}/mara/work/")
    for name, lines in EVENTS.items():
        content = build_calendar(f"UID:{name}|{lines}")
        send_dav_request("PUT", f"{server_url}/mara/work/{name}.ics", content)


def fetch_titles(url, password=LOGIN[1]):
    metadata = {"url": url, "username": LOGIN[0], "user_address": "mara@example.com"}
    snapshot = CalDavAdapter(password, metadata).fetch_snapshot(WINDOW)
    return sorted(item.title for item in snapshot.items)


@pytest.mark.parametrize("path", ["", "/mara/work/", "/not/a/collection"])
def test_calendars_are_discovered_from_any_url_of_server(server_url, path):
    assert fetch_titles(server_url + path) == ["Műhely", "Review"]


def test_deleted_event_disappears(server_url):
    send_dav_request("DELETE", f"{server_url}/mara/work/workshop.ics")

    assert fetch_titles(server_url) == ["Review"]


def test_wrong_password_requires_reconnect(server_url):
    with pytest.raises(CredentialExpiredError):
        fetch_titles(server_url, password="wrong")
