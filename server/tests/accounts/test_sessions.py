from datetime import timedelta

import pytest

from weekvoice.accounts.sessions import start_session


@pytest.fixture
def tokens(workspace):
    return start_session(workspace.owner)


def get_me(client, token):
    return client.get("/api/v1/me", headers={"Authorization": f"Bearer {token}"})


def sign_out(client, token):
    client.post("/api/v1/auth/sign-out", headers={"Authorization": f"Bearer {token}"})


def refresh_tokens(client, token):
    return client.post("/api/v1/auth/refresh", {"refresh": token})


def test_access_token_expires(anonymous_client, tokens, clock):
    clock.shift(timedelta(hours=1))

    assert get_me(anonymous_client, tokens.access).status_code == 401


def test_refresh_token_yields_a_valid_access_token(anonymous_client, tokens, clock):
    clock.shift(timedelta(days=30))

    access = refresh_tokens(anonymous_client, tokens.refresh).json()["access"]

    assert get_me(anonymous_client, access).status_code == 200


def test_refresh_token_is_not_an_access_token(anonymous_client, tokens):
    assert get_me(anonymous_client, tokens.refresh).status_code == 401


def test_sign_out_invalidates_the_access_token(anonymous_client, tokens):
    sign_out(anonymous_client, tokens.access)

    assert get_me(anonymous_client, tokens.access).status_code == 401


def test_sign_out_invalidates_the_refresh_token(anonymous_client, tokens):
    sign_out(anonymous_client, tokens.access)

    assert refresh_tokens(anonymous_client, tokens.refresh).status_code == 401


def test_sign_out_keeps_other_devices_signed_in(anonymous_client, tokens, workspace):
    sign_out(anonymous_client, start_session(workspace.owner).access)

    assert get_me(anonymous_client, tokens.access).status_code == 200
