import re
from datetime import timedelta

import pytest
from django.core import mail

from weekvoice.accounts.models import SignInCode, User

EMAIL = "anna@example.com"


def request_code(client, email=EMAIL, **fields):
    return client.post("/api/v1/auth/code", {"email": email, **fields})


def receive_code(client, email=EMAIL):
    request_code(client, email)
    return re.search(r"\d{6}", mail.outbox[-1].body)[0]


def verify_code(client, code, email=EMAIL):
    return client.post("/api/v1/auth/verify", {"email": email, "code": code})


def test_first_sign_in_starts_a_trial_of_14_days(anonymous_client):
    verify_code(anonymous_client, receive_code(anonymous_client))

    user = User.objects.get()
    assert (user.plan, user.trial_ends_at - user.created_at) == ("trial", timedelta(days=14))


def test_first_sign_in_creates_an_own_workspace(anonymous_client):
    access = verify_code(anonymous_client, receive_code(anonymous_client)).json()["access"]

    me = anonymous_client.get("/api/v1/me", headers={"Authorization": f"Bearer {access}"}).json()

    assert [workspace["role"] for workspace in me["workspaces"]] == ["owner"]


def test_addresses_are_case_insensitive(anonymous_client):
    verify_code(anonymous_client, receive_code(anonymous_client))

    response = verify_code(anonymous_client, receive_code(anonymous_client), "Anna@Example.COM")

    assert (response.status_code, User.objects.count()) == (200, 1)


def test_code_is_stored_hashed(anonymous_client):
    code = receive_code(anonymous_client)

    assert code not in SignInCode.objects.values_list().get()


def test_incorrect_code_is_refused(anonymous_client):
    receive_code(anonymous_client)

    assert verify_code(anonymous_client, "incorrect").json()["code"] == "code_incorrect"


def test_code_works_once(anonymous_client):
    code = receive_code(anonymous_client)
    verify_code(anonymous_client, code)

    assert verify_code(anonymous_client, code).json()["code"] == "code_expired"


def test_code_expires_after_10_minutes(anonymous_client, clock):
    code = receive_code(anonymous_client)
    clock.shift(timedelta(minutes=10, seconds=1))

    assert verify_code(anonymous_client, code).json()["code"] == "code_expired"


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_5_attempts(anonymous_client, failure_count, expected_status):
    code = receive_code(anonymous_client)
    for _ in range(failure_count):
        verify_code(anonymous_client, "incorrect")

    assert verify_code(anonymous_client, code).status_code == expected_status


def test_code_mail_is_in_the_requested_language(anonymous_client):
    request_code(anonymous_client, locale="hu")

    assert mail.outbox[0].subject.startswith("A Weekvoice-kódod")


def test_code_requests_are_limited_per_address(anonymous_client, settings):
    settings.SIGN_IN_ADDRESS_RATE = "1/hour"
    request_code(anonymous_client)

    assert request_code(anonymous_client, EMAIL.upper()).status_code == 429


def test_code_requests_are_limited_per_client_address(anonymous_client, settings):
    settings.SIGN_IN_IP_RATE = "1/hour"
    request_code(anonymous_client)

    assert request_code(anonymous_client, "other@example.com").status_code == 429


def test_smtp_failure_is_reported(anonymous_client, settings, unused_tcp_port):
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_PORT = unused_tcp_port

    assert request_code(anonymous_client).json()["code"] == "mail_unavailable"
