"""Tokens of the OAuth stand-ins.

A token names its own account and grant, so it is still accepted after the stand-ins restart, and
seed steps and tests can store one without a consent.
"""

import re
import secrets
from dataclasses import dataclass, field
from uuid import UUID

from weekvoice.integrations.oauth.provider import OAuthProvider
from weekvoice.integrations.oauth.tokens import TokenSet

DEFAULT_ACCOUNT = "demo"
TOKEN_PATTERN = re.compile(
    r"(?P<client_name>\w+)\.(?P<kind>access|refresh)\.(?P<account>[\w-]+)"
    r"\.(?P<grant_id>\w+)\.(?P<generation>\d+)"
)


@dataclass
class Grant:
    """One consent. Each refresh increments `generation`."""

    account: str = DEFAULT_ACCOUNT
    id: str = field(default_factory=lambda: secrets.token_hex(6))
    scopes: list[str] = field(default_factory=list)
    generation: int = 0
    min_access_generation: int = 0
    is_revoked: bool = False

    def build_token(self, client_name: str, kind: str) -> str:
        return f"{client_name}.{kind}.{self.account}.{self.id}.{self.generation}"


def build_standin_tokens(
    provider: OAuthProvider, account: str | UUID = DEFAULT_ACCOUNT, **metadata: str
) -> TokenSet:
    """Returns tokens for `create_credential` that the stand-in of `provider` accepts."""
    grant = Grant(str(account))
    return TokenSet(
        access_token=grant.build_token(provider.client_name, "access"),
        refresh_token=grant.build_token(provider.client_name, "refresh"),
        metadata=metadata,
    )
