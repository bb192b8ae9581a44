from datetime import timedelta

import httpx
import pytest
from django.db import connection

from tests.connections.providers import ExampleGoogleProvider
from tests.connections.support import give_consent, open_callback, submit_consent_form
from tests.factories import ChannelFactory, MembershipFactory
from weekvoice.connections import errors
from weekvoice.connections.authorization import (
    get_authorization_result,
    redeem_authorization,
    start_authorization,
)
from weekvoice.connections.models import Authorization, Credential
from weekvoice.connections.tasks import delete_unused_credentials

PURPOSE = "example"


@pytest.fixture
def authorization_url(standins, membership):
    return start_authorization(
        membership, ExampleGoogleProvider(), purpose=PURPOSE, context={"brand": "Nordlicht"}
    )


def redeem_result(membership, result_id):
    return redeem_authorization(membership, result_id, purpose=PURPOSE)


def test_consent_yields_credential_and_context(authorization_url, membership):
    result = redeem_result(membership, give_consent(authorization_url))

    assert result.context == {"brand": "Nordlicht"}
    assert result.credential.workspace_id == membership.workspace_id
    assert result.credential.scopes == ["events.read", "calendars.read"]


def test_authorization_url_holds_challenge_but_not_verifier(authorization_url):
    assert httpx.URL(authorization_url).params["code_challenge_method"] == "S256"
    assert Authorization.objects.get().code_verifier not in authorization_url


def test_return_link_carries_only_result_id(authorization_url, anonymous_client):
    response = anonymous_client.get(submit_consent_form(authorization_url))

    assert list(httpx.URL(response.headers["Location"]).params) == ["result"]


def test_tokens_are_encrypted_at_rest(authorization_url):
    give_consent(authorization_url)

    with connection.cursor() as cursor:
        cursor.execute("SELECT access_token || refresh_token FROM connections_credential")
        assert "google" not in cursor.fetchone()[0]


def test_state_is_single_use(authorization_url):
    give_consent(authorization_url)

    assert give_consent(authorization_url) is None
    assert Credential.objects.count() == 1


def test_state_expires(authorization_url, clock):
    clock.shift(timedelta(minutes=16))

    assert give_consent(authorization_url) is None


def test_callback_ignores_unknown_state(db):
    assert open_callback("/api/v1/oauth/google/callback?state=%00&code=abc") is None


def test_callback_of_another_client_exchanges_nothing(authorization_url, membership):
    callback_url = submit_consent_form(authorization_url).replace("/google/", "/microsoft/")

    with pytest.raises(errors.AuthorizationFailedError):
        redeem_result(membership, open_callback(callback_url))


def test_result_is_single_use(authorization_url, membership):
    result_id = give_consent(authorization_url)
    redeem_result(membership, result_id)

    with pytest.raises(errors.AuthorizationExpiredError):
        redeem_result(membership, result_id)


def test_reading_result_leaves_it_redeemable(authorization_url, membership):
    result_id = give_consent(authorization_url)

    result = get_authorization_result(membership, result_id, purpose=PURPOSE)

    assert redeem_result(membership, result_id) == result


def test_result_expires(authorization_url, membership, clock):
    result_id = give_consent(authorization_url)
    clock.shift(timedelta(minutes=16))

    with pytest.raises(errors.AuthorizationExpiredError):
        redeem_result(membership, result_id)


def test_another_member_cannot_redeem_result(authorization_url, workspace):
    result_id = give_consent(authorization_url)

    with pytest.raises(errors.AuthorizationExpiredError):
        redeem_result(MembershipFactory(workspace=workspace), result_id)


def test_starter_cannot_redeem_consent_from_another_browser(authorization_url, membership):
    give_consent(authorization_url, account="somebody-else")

    for known_value in ["", *httpx.URL(authorization_url).params.values()]:
        with pytest.raises(errors.AuthorizationExpiredError):
            redeem_result(membership, known_value)


def test_result_is_bound_to_its_purpose(authorization_url, membership):
    with pytest.raises(errors.AuthorizationExpiredError):
        redeem_authorization(membership, give_consent(authorization_url), purpose="other")


def test_denied_consent_is_reported(authorization_url, membership):
    with pytest.raises(errors.ConsentDeniedError):
        redeem_result(membership, give_consent(authorization_url, decision="deny"))


def test_deselected_scope_is_reported(authorization_url, membership):
    with pytest.raises(errors.ConsentIncompleteError):
        redeem_result(membership, give_consent(authorization_url, scopes=["events.read"]))


def test_failed_exchange_is_reported(authorization_url, membership, add_fault):
    add_fault("oauth2.googleapis.com/token", 503)

    with pytest.raises(errors.AuthorizationFailedError):
        redeem_result(membership, give_consent(authorization_url))


def test_unconfigured_provider_is_refused(membership, settings):
    settings.OAUTH_CLIENTS = {"google": {"client_id": "", "client_secret": ""}}

    with pytest.raises(errors.ProviderNotConfiguredError, match="GOOGLE_CLIENT_ID"):
        start_authorization(membership, ExampleGoogleProvider(), purpose=PURPOSE)


def test_sweep_deletes_unredeemed_credential(authorization_url, clock):
    give_consent(authorization_url)
    clock.shift(timedelta(minutes=21))

    delete_unused_credentials()

    assert not Credential.objects.exists()


def test_sweep_keeps_referenced_credential(authorization_url, membership, brand, clock):
    credential = redeem_result(membership, give_consent(authorization_url)).credential
    ChannelFactory(brand=brand, token_ref=credential)
    clock.shift(timedelta(days=1))

    delete_unused_credentials()

    assert Credential.objects.get() == credential
