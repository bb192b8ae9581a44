from datetime import date, timedelta

import pytest

from dev.seed.results import create_analytics_connection
from dev.standins.services.results.google_analytics import EMPTY_ACCOUNT, GoogleAnalyticsStandIn
from tests.connections.support import give_consent
from tests.stats.support import create_linked_post, create_published_post, get_post_figures
from weekvoice.connections.models import Credential
from weekvoice.integrations.google_analytics import fetch_session_counts
from weekvoice.stats.tasks import collect_due_statistics


@pytest.fixture
def session_counts(standins):
    return standins.get(GoogleAnalyticsStandIn).session_counts


@pytest.fixture
def connection(brand, standins):
    return create_analytics_connection(brand)


def authorize_analytics(client, **options):
    url = client.post("/api/v1/analytics-authorizations").json()["authorizationUrl"]
    return {"resultId": give_consent(url, **options)}


def test_connecting_a_property_counts_visits(
    client, brand, channel, session_counts, django_capture_on_commit_callbacks
):
    session_counts[str(create_linked_post(channel).id)] = 61
    body = {**authorize_analytics(client), "propertyId": "properties/1002"}

    with django_capture_on_commit_callbacks(execute=True):
        client.put(f"/api/v1/brands/{brand.id}/analytics-connection", body)

    assert get_post_figures(client)["web_visits"] == 61


def test_property_outside_the_consent_is_refused(client, brand, standins):
    body = {**authorize_analytics(client), "propertyId": "properties/9"}

    assert client.put(f"/api/v1/brands/{brand.id}/analytics-connection", body).status_code == 404


def test_google_user_without_analytics_has_no_properties(client, standins):
    body = authorize_analytics(client, account=EMPTY_ACCOUNT)

    response = client.post("/api/v1/analytics-authorizations/properties", body)

    assert response.json() == {"results": []}


def test_revised_count_replaces_the_earlier(client, channel, connection, session_counts, clock):
    post_id = str(create_linked_post(channel).id)
    for session_count in (10, 8):
        session_counts[post_id] = session_count
        collect_due_statistics()
        clock.shift(timedelta(hours=7))

    assert get_post_figures(client)["web_visits"] == 8


def test_tracked_link_without_a_row_has_zero_visits(client, channel, connection, session_counts):
    session_counts[str(create_linked_post(channel).id)] = 0

    collect_due_statistics()

    assert get_post_figures(client)["web_visits"] == 0


@pytest.mark.parametrize(
    "metadata",
    [
        {"subjectToThresholding": True},
        {"dataLossFromOtherRow": True},
        {"emptyReason": "DATA_NOT_AVAILABLE"},
        {"samplingMetadatas": [{"samplesReadCount": "10", "samplingSpaceSize": "100"}]},
        {"dataTruncationReasons": [{"dataTruncationType": "DATA_TRUNCATION_TYPE_PROPERTY"}]},
    ],
)
def test_missing_row_of_an_incomplete_report_is_not_zero(add_fault, metadata):
    add_fault(":runReport", 200, {"metadata": metadata})

    counts = fetch_session_counts(
        "token", property_id="properties/1001", utm_contents=["post"], start_date=date(2027, 1, 1)
    )

    assert counts == {}


def test_post_without_a_tracked_link_is_not_measurable(client, channel, connection):
    create_published_post(channel)

    collect_due_statistics()

    assert get_post_figures(client)["web_visits"] == "no_tracked_link"


@pytest.mark.parametrize(
    ("status_code", "expected"), [(401, "expired"), (403, "error"), (503, "connected")]
)
def test_failure_sets_the_status(client, channel, connection, add_fault, status_code, expected):
    create_linked_post(channel)
    add_fault(":runReport", status_code, count=2)

    collect_due_statistics()

    assert client.get("/api/v1/analytics-connections").json()["results"][0]["status"] == expected


def test_disconnecting_deletes_the_credential(client, brand, connection):
    client.delete(f"/api/v1/brands/{brand.id}/analytics-connection")

    assert not Credential.objects.exists()
