from unittest import mock

import kombu.exceptions
import redis
from channels.layers import InMemoryChannelLayer
from django.core.cache import cache
from django.db import OperationalError, connection

from tests.factories import MediaFactory
from weekvoice.drafting.job_runner import draft_slot


def fail_query(*_args):
    raise OperationalError("connection to database.internal failed")


def test_database_outage_has_a_stable_code(client):
    with connection.execute_wrapper(fail_query):
        response = client.get("/api/v1/brands")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
    assert response["Retry-After"] == "10"


def test_outage_response_names_no_host(client):
    with connection.execute_wrapper(fail_query):
        assert "database.internal" not in client.get("/api/v1/brands").text


def test_plain_django_view_reports_the_outage(anonymous_client):
    url = MediaFactory().url
    anonymous_client.raise_request_exception = False

    with connection.execute_wrapper(fail_query):
        assert anonymous_client.get(url).json()["code"] == "service_unavailable"


def test_review_page_explains_the_outage(anonymous_client):
    with connection.execute_wrapper(fail_query):
        response = anonymous_client.get(f"/review/{'0' * 32}", headers={"Accept-Language": "de"})

    assert response.status_code == 503
    assert "Vorübergehend nicht verfügbar" in response.text


def test_sign_in_sends_no_code_without_its_rate_limit(anonymous_client, mailoutbox):
    with mock.patch.object(cache, "add", side_effect=redis.ConnectionError):
        response = anonymous_client.post("/api/v1/auth/code", {"email": "mara@example.com"})

    assert (response.json()["code"], mailoutbox) == ("service_unavailable", [])


def test_write_succeeds_without_live_updates(transactional_db, client, workspace):
    with mock.patch.object(InMemoryChannelLayer, "group_send", side_effect=redis.ConnectionError):
        response = client.post("/api/v1/ideas", {"text": "One page."})

    assert (response.status_code, workspace.ideas.get().text) == (201, "One page.")


def test_generation_reports_a_broker_outage(transactional_db, client, channel):
    with mock.patch.object(draft_slot, "delay", side_effect=kombu.exceptions.OperationalError):
        response = client.post("/api/v1/weeks/generate", {"weekStart": "2027-01-11"})

    assert response.json()["code"] == "service_unavailable"
