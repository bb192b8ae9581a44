import hmac
import json
import time

import pytest
from django.conf import settings
from django.core.management import call_command


@pytest.fixture(autouse=True)
def _expire_plan(membership):
    call_command("set_plan", membership.user.email, "expired")
    membership.user.refresh_from_db()


def send_webhook(client, user, paid_until="2027-02-08T00:00:00Z", *, secret=None, age_seconds=0):
    body = json.dumps({"userId": str(user.id), "paidUntil": paid_until})
    timestamp = int(time.time()) - age_seconds
    key = settings.BILLING_WEBHOOK_SECRET if secret is None else secret
    signature = hmac.new(key.encode(), f"{timestamp}.{body}".encode(), "sha256").hexdigest()
    headers = {"X-Weekvoice-Timestamp": str(timestamp), "X-Weekvoice-Signature": signature}
    response = client.post(
        "/api/v1/billing/webhook", body, content_type="application/json", headers=headers
    )
    user.refresh_from_db()
    return response


def test_expired_plan_refuses_writes(client, brand):
    response = client.patch(f"/api/v1/brands/{brand.id}", {"name": "Renamed"})

    assert (response.status_code, response.json()["code"]) == (402, "plan_expired")


def test_expired_plan_allows_reads(client):
    assert client.get("/api/v1/brands").status_code == 200


def test_app_cannot_set_its_own_plan(client):
    response = client.patch("/api/v1/me", {"plan": "active", "paidUntil": "2030-01-01T00:00:00Z"})

    assert response.json()["plan"] == "expired"


def test_signed_webhook_activates_the_plan(anonymous_client, membership):
    send_webhook(anonymous_client, membership.user)

    assert membership.user.plan == "active"


def test_webhook_with_another_secret_is_refused(anonymous_client, membership):
    assert send_webhook(anonymous_client, membership.user, secret="other").status_code == 401


def test_webhook_is_refused_while_no_secret_is_configured(anonymous_client, membership, settings):
    settings.BILLING_WEBHOOK_SECRET = ""

    assert send_webhook(anonymous_client, membership.user).status_code == 401


def test_replayed_webhook_is_refused(anonymous_client, membership):
    assert send_webhook(anonymous_client, membership.user, age_seconds=600).status_code == 401


def test_webhook_older_than_the_last_change_is_ignored(anonymous_client, membership):
    send_webhook(anonymous_client, membership.user)

    send_webhook(anonymous_client, membership.user, None, age_seconds=60)

    assert membership.user.plan == "active"


def test_checkout_url_keeps_the_operators_query(client, membership, settings):
    settings.BILLING_CHECKOUT_URL = "https://pay.example/start?product=7"

    url = client.get("/api/v1/billing").json()["checkoutUrl"]

    assert url == f"https://pay.example/start?product=7&userId={membership.user_id}&locale=en"
