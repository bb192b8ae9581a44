from weekvoice.integrations.oauth.provider import OAuthProvider
from weekvoice.integrations.oauth.tokens import TokenSet


class MicrosoftProvider(OAuthProvider):
    """Work and personal accounts. A subclass sets `name` and its Microsoft Graph `scopes`."""

    client_name = "microsoft"
    authorization_endpoint = ("microsoft_login", "/authorize")
    token_endpoint = ("microsoft_login", "/token")
    uses_pkce = True
    extra_authorization_parameters = {"response_mode": "query", "prompt": "select_account"}
    expired_error_codes = ("invalid_grant", "interaction_required", "consent_required")

    def get_scopes(self) -> tuple[str, ...]:
        return ("offline_access", *self.scopes)

    def request_tokens(self, fields: dict[str, str]) -> TokenSet:
        """Without `scope`, Microsoft chooses the resource that the access token is for."""
        return super().request_tokens({**fields, "scope": " ".join(self.get_scopes())})
