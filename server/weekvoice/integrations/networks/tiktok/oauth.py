from weekvoice.integrations.oauth.provider import OAuthProvider

REQUIRED_SCOPES = ("user.info.basic", "video.publish")


class TikTokProvider(OAuthProvider):
    """Each refresh replaces the refresh token. A web client uses no PKCE."""

    name = "tiktok"
    client_name = "tiktok"
    authorization_endpoint = ("tiktok_web", "/v2/auth/authorize/")
    token_endpoint = ("tiktok", "/oauth/token/")
    client_id_parameter = "client_key"
    scopes = (*REQUIRED_SCOPES, "user.info.stats", "video.list")
    scope_separator = ","

    def get_required_scopes(self) -> tuple[str, ...]:
        return REQUIRED_SCOPES
