from datetime import timedelta

import pytest
from django.core.cache import cache
from django.db import OperationalError, connection
from redis import RedisError

from weekvoice.publishing.tasks import dispatch_posts


def test_health_fails_before_the_dispatcher_has_run(anonymous_client):
    response = anonymous_client.get("/api/v1/health")

    assert response.status_code == 503
    assert response.json() == {"database": True, "redis": True, "dispatcher": False}


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(4, 200), (6, 503)])
def test_health_needs_a_heartbeat_of_the_last_5_minutes(
    anonymous_client, clock, age_minutes, expected_status
):
    dispatch_posts()
    clock.shift(timedelta(minutes=age_minutes))

    assert anonymous_client.get("/api/v1/health").status_code == expected_status


def test_health_reports_unreachable_redis(anonymous_client, monkeypatch):
    def raise_error(_key):
        raise RedisError("connection refused")

    monkeypatch.setattr(cache, "get", raise_error)

    assert anonymous_client.get("/api/v1/health").json()["redis"] is False


def test_health_reports_an_unreachable_database(anonymous_client):
    def raise_error(*_arguments):
        raise OperationalError("connection refused")

    with connection.execute_wrapper(raise_error):
        assert anonymous_client.get("/api/v1/health").json()["database"] is False
