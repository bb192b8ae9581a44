import pytest

from dev.standins.grants import build_standin_tokens
from weekvoice.integrations.errors import CredentialExpiredError
from weekvoice.integrations.notion.client import NotionProvider
from weekvoice.integrations.sources.oauth_providers import MicrosoftMailProvider


def test_microsoft_refresh_names_the_graph_scopes(standins):
    provider = MicrosoftMailProvider()

    tokens = provider.refresh_tokens(build_standin_tokens(provider).refresh_token)

    assert tokens.scopes == ["offline_access", "User.Read", "Mail.ReadBasic"]


@pytest.mark.parametrize("error_field", ["error", "code"])
def test_refused_notion_refresh_token_expires_the_credential(add_fault, error_field):
    add_fault("/oauth/token", 400, {error_field: "invalid_grant"})

    with pytest.raises(CredentialExpiredError):
        NotionProvider().refresh_tokens("revoked")
