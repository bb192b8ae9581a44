from weekvoice.integrations.oauth.provider import OAuthProvider


class BufferProvider(OAuthProvider):
    """A refresh token is single-use, and a second use revokes the whole grant."""

    name = "buffer"
    client_name = "buffer"
    authorization_endpoint = ("buffer_auth", "/auth")
    token_endpoint = ("buffer_auth", "/token")
    scopes = ("account:read", "posts:read", "posts:write", "offline_access")
    uses_pkce = True
    extra_authorization_parameters = {"prompt": "consent"}
