from datetime import timedelta

import pytest
from django.utils import timezone

from dev.standins.services.oauth.google import GoogleOAuthStandIn
from dev.standins.services.oauth.microsoft import MicrosoftOAuthStandIn
from dev.standins.services.oauth.notion import NotionOAuthStandIn
from dev.standins.services.sources.hubspot import HubSpotOAuthStandIn
from dev.standins.services.sources.pipedrive import PipedriveOAuthStandIn
from tests.sources.support import list_titles, run_sync
from weekvoice.integrations.sources.adapter import Snapshot, SourceItem
from weekvoice.masking.models import SensitiveTerm
from weekvoice.sources.deletion import delete_sources
from weekvoice.sources.models import Source, SourceEvent, TravelChange
from weekvoice.sources.storage import store_snapshot
from weekvoice.sources.sync import claim_sync, fetch_snapshot, finish_sync, list_due_sources
from weekvoice.sources.tasks import sync_due_sources

OAUTH_STANDINS = [
    ("google_calendar", GoogleOAuthStandIn),
    ("microsoft_mail", MicrosoftOAuthStandIn),
    ("hubspot", HubSpotOAuthStandIn),
    ("pipedrive", PipedriveOAuthStandIn),
    ("notion", NotionOAuthStandIn),
]


@pytest.fixture
def source(sync_new_source):
    return sync_new_source("google_calendar")


def test_repeated_sync_changes_nothing(source):
    expected_rows = list(source.events.order_by("id").values())

    run_sync(source)

    assert list(source.events.order_by("id").values()) == expected_rows
    assert TravelChange.objects.count() == 1


def test_changed_event_keeps_its_id(source, account):
    event = source.events.get(title__startswith="Strategy")
    account.events[0].title = "Positioning workshop"
    account.events[0].start -= timedelta(days=1)

    run_sync(source)

    event.refresh_from_db()
    assert (event.title, event.date) == ("Positioning workshop", account.events[0].start)


def test_event_that_becomes_private_is_deleted(source, account):
    account.events[0].is_private = True

    assert "Strategy workshop with [CLIENT]" not in list_titles(run_sync(source))


def test_deleted_flight_queues_travel_change(source, account):
    TravelChange.objects.all().delete()
    account.events.pop()

    run_sync(source)

    assert source.trip_segments.count() == 2
    assert TravelChange.objects.get().user == source.user


def test_undated_item_keeps_first_seen_date(source, clock):
    snapshot = Snapshot(items=[SourceItem("id", "news", "A headline", None)])
    store_snapshot(source, snapshot)
    first_date = source.events.get().date
    clock.shift(timedelta(days=3))

    store_snapshot(source, snapshot)

    assert source.events.get().date == first_date


@pytest.mark.parametrize(("provider", "standin_class"), OAUTH_STANDINS)
def test_refused_access_token_is_refreshed(sync_new_source, standins, provider, standin_class):
    source = sync_new_source(provider)
    standins.get(standin_class).expire_access_token(source.token_ref.access_token)

    assert run_sync(source).failure_reason == ""
    assert standins.get(standin_class).refresh_count == 1


def test_withdrawn_consent_expires_source(source, standins):
    standins.get(GoogleOAuthStandIn).revoke_grant(source.token_ref.access_token)

    assert run_sync(source).status == "expired"


def test_revoked_subscription_url_expires_source(sync_new_source, add_fault):
    source = sync_new_source("ics")
    add_fault("basic.ics", 404)

    assert (run_sync(source).status, source.failure_reason) == ("expired", "link_revoked")


def test_outage_keeps_status_and_events(source, add_fault):
    add_fault("/events", 503)

    run_sync(source)

    assert (source.status, source.failure_reason) == ("connected", "provider_unavailable")
    assert source.events.count() == 3


def test_status_follows_lasting_outage_and_recovery(source, add_fault):
    add_fault("/events", 503, count=3)

    statuses = [run_sync(source).status for _ in range(4)]

    assert statuses == ["connected", "connected", "error", "connected"]


@pytest.mark.parametrize(
    ("status", "body", "headers", "expected_delay"),
    [
        (429, {}, {"Retry-After": "7"}, 7),
        (403, {"error": {"errors": [{"reason": "userRateLimitExceeded"}]}}, {}, 2),
    ],
)
def test_short_rate_limit_is_retried(
    source, add_fault, sleep_delays, status, body, headers, expected_delay
):
    add_fault("/events", status, body, headers)

    assert run_sync(source).failure_reason == ""
    assert sleep_delays == [expected_delay]


def test_long_rate_limit_postpones_next_sync(source, add_fault, sleep_delays):
    add_fault("/events", 429, headers={"Retry-After": "7200"})

    run_sync(source)

    assert sleep_delays == []
    assert source.next_sync_at > timezone.now() + timedelta(minutes=110)


def test_endless_paging_is_cut_off(source, add_fault, monkeypatch):
    monkeypatch.setattr("weekvoice.integrations.fetching.MAX_PAGE_COUNT", 5)
    add_fault("/events", 200, {"nextPageToken": "again"}, count=100)

    assert run_sync(source).failure_reason == "response_too_large"


def test_oversized_subscription_is_refused(sync_new_source, monkeypatch):
    source = sync_new_source("ics")
    module = "weekvoice.integrations.sources.calendars.subscription"
    monkeypatch.setattr(f"{module}.MAX_CALENDAR_BYTE_COUNT", 100)

    assert (run_sync(source).status, source.failure_reason) == ("error", "response_too_large")


def test_crashing_source_stops_no_other(
    source, sync_new_source, clock, monkeypatch, django_capture_on_commit_callbacks
):
    other_source = sync_new_source("hubspot")
    monkeypatch.setattr("weekvoice.integrations.sources.calendars.google.read_event", None)
    clock.shift(timedelta(hours=2))

    with django_capture_on_commit_callbacks(execute=True):
        sync_due_sources()

    source.refresh_from_db()
    assert (source.is_syncing, source.failure_count) == (False, 1)
    assert Source.objects.get(id=other_source.id).last_sync_at > other_source.last_sync_at


def test_source_is_due_after_its_interval(source, clock):
    assert list(list_due_sources()) == []

    clock.shift(timedelta(minutes=31))

    assert list(list_due_sources()) == [source]


def test_source_of_expired_plan_is_not_due(source, clock):
    clock.move_to(source.user.trial_ends_at + timedelta(days=1))

    assert list(list_due_sources()) == []


def test_lease_excludes_second_sync_until_it_expires(source, clock):
    assert [claim_sync(source.id), claim_sync(source.id)] == [True, False]

    clock.shift(timedelta(minutes=11))

    assert claim_sync(source.id)


def test_disconnect_during_sync_stores_nothing(source):
    snapshot = fetch_snapshot(source)
    delete_sources(Source.objects.all())

    finish_sync(source, snapshot)

    assert not SourceEvent.objects.exists()
    assert not SensitiveTerm.objects.exists()
