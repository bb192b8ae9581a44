from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from dev.standins.grants import build_standin_tokens
from dev.standins.services.oauth.google import GoogleOAuthStandIn
from dev.standins.services.oauth.microsoft import MicrosoftOAuthStandIn
from tests.connections.providers import ExampleGoogleProvider, ExampleMicrosoftProvider
from tests.support import run_concurrently
from weekvoice.connections.credentials import call_with_token, create_credential, get_access_token
from weekvoice.connections.models import Credential
from weekvoice.integrations.errors import CredentialExpiredError, PermanentError, RetryableError

GOOGLE = ExampleGoogleProvider()
MICROSOFT = ExampleMicrosoftProvider()


def create_expiring_credential(workspace, provider, lifetime=timedelta(minutes=1)):
    credential = create_credential(workspace.id, provider, build_standin_tokens(provider))
    credential.expires_at = timezone.now() + lifetime
    credential.save()
    return credential


def test_valid_token_is_not_refreshed(standins, workspace):
    get_access_token(create_expiring_credential(workspace, GOOGLE, timedelta(hours=1)), GOOGLE)

    assert standins.get(GoogleOAuthStandIn).refresh_count == 0


def test_expiring_token_is_refreshed_and_stored(standins, workspace):
    credential = create_expiring_credential(workspace, GOOGLE)
    stale_token = credential.access_token

    access_token = get_access_token(credential, GOOGLE)

    assert stale_token != access_token == Credential.objects.get().access_token


def test_refresh_keeps_refresh_token_when_response_has_none(standins, workspace):
    credential = create_expiring_credential(workspace, GOOGLE)
    refresh_token = credential.refresh_token

    get_access_token(credential, GOOGLE)

    assert Credential.objects.get().refresh_token == refresh_token


def test_refresh_stores_rotated_refresh_token(standins, workspace):
    credential = create_expiring_credential(workspace, MICROSOFT)
    refresh_token = credential.refresh_token

    get_access_token(credential, MICROSOFT)

    assert Credential.objects.get().refresh_token not in ("", refresh_token)


def test_concurrent_workers_refresh_once(standins, transactional_db, workspace):
    create_expiring_credential(workspace, MICROSOFT)
    calls = [partial(get_access_token, Credential.objects.get(), MICROSOFT) for _ in range(3)]

    access_tokens = run_concurrently(*calls)

    assert len(set(access_tokens)) == 1
    assert standins.get(MicrosoftOAuthStandIn).refresh_count == 1


def test_refused_token_is_refreshed_only_once(standins, workspace):
    credential = create_expiring_credential(workspace, GOOGLE, timedelta(hours=1))
    received_tokens = []

    def refuse_token(access_token):
        received_tokens.append(access_token)
        raise CredentialExpiredError("status=401")

    with pytest.raises(CredentialExpiredError):
        call_with_token(credential, GOOGLE, refuse_token)

    assert len(received_tokens) == len(set(received_tokens)) == 2


@pytest.mark.parametrize(
    ("status", "body", "expected_error"),
    [
        (400, {"error": "invalid_grant"}, CredentialExpiredError),
        (200, {"error": "invalid_grant"}, CredentialExpiredError),
        (401, {"error": "invalid_client"}, PermanentError),
        (400, {"error": "temporarily_unavailable"}, RetryableError),
        (429, {"error": "rate_limit_exceeded"}, RetryableError),
        (503, "unavailable", RetryableError),
        (200, {}, RetryableError),
    ],
)
def test_refresh_failure_is_classified(workspace, add_fault, status, body, expected_error):
    add_fault("oauth2.googleapis.com/token", status, body)

    with pytest.raises(expected_error):
        get_access_token(create_expiring_credential(workspace, GOOGLE), GOOGLE)
