from weekvoice.integrations.oauth.provider import OAuthProvider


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
