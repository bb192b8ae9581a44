"""Turns a consent or a filled-in form into a verified credential."""

from typing import Any

from weekvoice.connections.authorization import redeem_authorization, start_authorization
from weekvoice.connections.models import Credential
from weekvoice.core.database import release_connection
from weekvoice.core.errors import ApplicationError
from weekvoice.core.rate_limits import enforce_rate_limit
from weekvoice.integrations.errors import ProviderError
from weekvoice.integrations.sources.adapter import SourceAccount
from weekvoice.sources.errors import SourceUnreadableError
from weekvoice.sources.failures import get_failure_reason
from weekvoice.sources.models import SourceProvider
from weekvoice.sources.providers import PROVIDERS, create_adapter
from weekvoice.workspaces.models import Membership

CONNECT_RATE = "60/hour"
# The first field of each form is its secret and is stored encrypted.
FORM_FIELDS: dict[str, tuple[str, ...]] = {
    SourceProvider.CALDAV: ("password", "url", "username"),
    SourceProvider.ICS: ("url",),
    SourceProvider.IMAP: ("password", "host", "port", "username"),
    SourceProvider.FEED: ("url",),
}
OAUTH_FIELDS = ("result_id",)


def get_authorization_purpose(provider: str) -> str:
    return f"source:{provider}"


def start_source_authorization(membership: Membership, provider: str) -> str:
    oauth = PROVIDERS[provider].oauth
    if oauth is None:
        raise ApplicationError(f"provider={provider} does not use OAuth")
    return start_authorization(membership, oauth, purpose=get_authorization_purpose(provider))


def build_credential(membership: Membership, provider: str, fields: dict[str, Any]) -> Credential:
    """The credential of a form is not saved yet."""
    secret_name, *other_names = FORM_FIELDS.get(provider, OAUTH_FIELDS)
    if missing_names := sorted({secret_name, *other_names} - fields.keys()):
        raise ApplicationError(f"provider={provider} requires fields={','.join(missing_names)}")
    if PROVIDERS[provider].oauth:
        purpose = get_authorization_purpose(provider)
        return redeem_authorization(membership, fields[secret_name], purpose=purpose).credential
    metadata = {name: fields[name] for name in other_names}
    return Credential(
        workspace_id=membership.workspace_id,
        provider=provider,
        access_token=fields[secret_name],
        metadata={**metadata, "user_address": membership.user.email},
    )


def verify_credential(
    membership: Membership, provider: str, fields: dict[str, Any]
) -> tuple[Credential, SourceAccount]:
    enforce_rate_limit(scope="source_connection", key=str(membership.user_id), rate=CONNECT_RATE)
    credential = build_credential(membership, provider, fields)
    release_connection()
    try:
        return credential, create_adapter(credential).fetch_account()
    except ProviderError as error:
        raise SourceUnreadableError(str(error), reason=get_failure_reason(error).value) from error
