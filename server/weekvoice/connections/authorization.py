"""The three steps of connecting an account: start, browser callback and redemption.

Redemption needs both the starter's session and the result id, which is created in the callback and
given only to the browser that consented. A consent URL sent to someone else therefore connects
nothing: the sender lacks the result id, and the recipient lacks the session.
"""

import hashlib
import logging
import secrets
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import timedelta
from typing import Any

from django.conf import settings
from django.utils import timezone
from django.utils.module_loading import import_string

from weekvoice.connections.credentials import create_credential
from weekvoice.connections.errors import (
    AuthorizationExpiredError,
    AuthorizationFailedError,
    ConsentDeniedError,
    ConsentIncompleteError,
    ProviderNotConfiguredError,
)
from weekvoice.connections.models import Authorization, AuthorizationStatus, Credential
from weekvoice.core.database import release_connection
from weekvoice.core.rate_limits import enforce_rate_limit
from weekvoice.integrations.errors import ProviderError
from weekvoice.integrations.oauth.provider import OAuthProvider
from weekvoice.workspaces.models import Membership

logger = logging.getLogger(__name__)

STATE_LIFETIME = timedelta(minutes=15)
RESULT_LIFETIME = timedelta(minutes=15)
START_RATE = "60/hour"
# The first is the standard's; the others are LinkedIn's.
DENIAL_ERROR_CODES = ("access_denied", "user_cancelled_login", "user_cancelled_authorize")


@dataclass(frozen=True)
class AuthorizationResult:
    credential: Credential
    context: dict[str, Any]


def hash_secret(secret: str) -> str:
    return hashlib.sha256(secret.encode()).hexdigest()


def build_redirect_uri(provider: OAuthProvider) -> str:
    """Each client has its own URI, so a code cannot be sent to another provider (RFC 9700)."""
    return f"{settings.PUBLIC_URL}/api/v1/oauth/{provider.client_name}/callback"


def start_authorization(
    membership: Membership,
    provider: OAuthProvider,
    *,
    purpose: str,
    context: Mapping[str, Any] | None = None,
) -> str:
    """Returns the consent URL. The result carries `context`, with its UUIDs as strings."""
    if not provider.is_configured:
        variable = f"{provider.client_name.upper()}_CLIENT_ID"
        raise ProviderNotConfiguredError(
            f"{variable} or its secret is not set for provider={provider.name}",
            provider=provider.name,
        )
    enforce_rate_limit(scope="authorization", key=str(membership.user_id), rate=START_RATE)
    state = secrets.token_urlsafe(32)
    code_verifier = secrets.token_urlsafe(64)
    Authorization.objects.create(
        membership=membership,
        purpose=purpose,
        context=dict(context or {}),
        provider_path=f"{type(provider).__module__}.{type(provider).__name__}",
        state_hash=hash_secret(state),
        code_verifier=code_verifier,
        expires_at=timezone.now() + STATE_LIFETIME,
    )
    return provider.build_authorization_url(
        redirect_uri=build_redirect_uri(provider), state=state, code_verifier=code_verifier
    )


def claim_state(state: str) -> Authorization | None:
    authorizations = Authorization.objects.filter(state_hash=hash_secret(state))
    unused = authorizations.filter(
        status=AuthorizationStatus.STARTED, expires_at__gt=timezone.now()
    )
    is_claimed = unused.update(
        status=AuthorizationStatus.EXCHANGING, expires_at=timezone.now() + RESULT_LIFETIME
    )
    return authorizations.select_related("membership").first() if is_claimed else None


def exchange_code(
    authorization: Authorization, provider: OAuthProvider, code: str
) -> tuple[AuthorizationStatus, Credential | None]:
    release_connection()
    try:
        tokens = provider.exchange_code(
            code=code,
            redirect_uri=build_redirect_uri(provider),
            code_verifier=authorization.code_verifier,
        )
    except ProviderError as error:
        if error.reason == "missing_scope":
            return AuthorizationStatus.MISSING_SCOPE, None
        logger.warning("code exchange failed with reason=%s: %s", error.reason, error)
        return AuthorizationStatus.FAILED, None
    credential = create_credential(authorization.membership.workspace_id, provider, tokens)
    return AuthorizationStatus.GRANTED, credential


def complete_authorization(*, client_name: str, state: str, code: str, error: str) -> str | None:
    """Returns the result id, or None for a `state` that is unknown, expired or already used."""
    authorization = claim_state(state)
    if authorization is None:
        return None
    provider: OAuthProvider = import_string(authorization.provider_path)()
    if error in DENIAL_ERROR_CODES:
        status, credential = AuthorizationStatus.DENIED, None
    elif not code or client_name != provider.client_name:
        status, credential = AuthorizationStatus.FAILED, None
    else:
        status, credential = exchange_code(authorization, provider, code)
    result_id = secrets.token_urlsafe(32)
    Authorization.objects.filter(id=authorization.id).update(
        status=status, credential=credential, result_hash=hash_secret(result_id)
    )
    return result_id


def get_authorization_result(
    membership: Membership, result_id: str, *, purpose: str
) -> AuthorizationResult:
    """Reads a result and leaves it redeemable, for a flow that first lets the user choose."""
    authorization = (
        Authorization.objects.select_related("credential")
        .filter(
            result_hash=hash_secret(result_id),
            membership=membership,
            purpose=purpose,
            expires_at__gt=timezone.now(),
        )
        .first()
    )
    if authorization is None:
        raise AuthorizationExpiredError("result_id is unknown, expired or already redeemed")
    message = f"the authorization ended with status={authorization.status}"
    if authorization.status == AuthorizationStatus.DENIED:
        raise ConsentDeniedError(message)
    if authorization.status == AuthorizationStatus.MISSING_SCOPE:
        raise ConsentIncompleteError(message)
    if authorization.credential is None:
        raise AuthorizationFailedError(message)
    return AuthorizationResult(authorization.credential, authorization.context)


def redeem_authorization(
    membership: Membership, result_id: str, *, purpose: str
) -> AuthorizationResult:
    """Returns a result once. The caller keeps its credential by a foreign key to it."""
    result = get_authorization_result(membership, result_id, purpose=purpose)
    deleted_count, _ = Authorization.objects.filter(credential=result.credential).delete()
    if not deleted_count:
        raise AuthorizationExpiredError("result_id was redeemed by a concurrent request")
    return result
