from datetime import UTC, datetime
from zoneinfo import ZoneInfo

from django.conf import settings

from dev.standins.services.sources.accounts import APP_PASSWORD
from dev.standins.services.sources.caldav import ROOT_PATH
from dev.standins.services.sources.feed import FEED_PATH
from dev.standins.services.sources.subscription import SUBSCRIPTION_PATH
from tests.connections.support import give_consent
from weekvoice.integrations.sources.adapter import SyncWindow
from weekvoice.sources.credentials import start_source_authorization
from weekvoice.sources.tasks import run_source_sync

WINDOW = SyncWindow(
    datetime(2027, 1, 1, tzinfo=UTC), datetime(2027, 7, 1, tzinfo=UTC), ZoneInfo("Europe/Berlin")
)


def build_connection_fields(membership, provider, account_name=None):
    """Returns what the app sends for the stand-in account, by default the one named as the user."""
    name = account_name or membership.user.email.partition("@")[0]
    login = {"username": f"{name}@weekvoice.example", "password": APP_PASSWORD}
    match provider:
        case "caldav":
            return {"url": settings.STANDIN_URL + ROOT_PATH, **login}
        case "ics":
            return {"url": settings.STANDIN_URL + SUBSCRIPTION_PATH.format(account=name)}
        case "feed":
            return {"url": settings.STANDIN_URL + FEED_PATH.format(account=name)}
        case "imap":
            return {"host": "127.0.0.1", "port": settings.IMAP_PORT, **login}
    authorization_url = start_source_authorization(membership, provider)
    return {"result_id": give_consent(authorization_url, account=name)}


def run_sync(source):
    run_source_sync(str(source.id))
    source.refresh_from_db()
    return source


def list_titles(source):
    return sorted(source.events.values_list("title", flat=True))


def build_calendar(*events, header=""):
    """Each of `events` holds the lines of one VEVENT, separated by `|`."""
    components = "".join(
        f"BEGIN:VEVENT|{event}|{'' if 'UID:' in event else f'UID:{index}|'}END:VEVENT|"
        for index, event in enumerate(events)
    )
    text = f"BEGIN:VCALENDAR|VERSION:2.0|PRODID:test|{header}{components}END:VCALENDAR|"
    return text.replace("|", "\r\n").encode()
