from typing import Any

from dev.standins.grants import Grant
from dev.standins.oauth import OAuthStandIn


class MicrosoftOAuthStandIn(OAuthStandIn):
    title = "Microsoft"
    client_name = "microsoft"
    authorization_path = "/login.microsoftonline.com/common/oauth2/v2.0/authorize"
    token_path = "/login.microsoftonline.com/common/oauth2/v2.0/token"

    def build_token_body(self, grant: Grant, fields: dict[str, str]) -> dict[str, Any]:
        body = super().build_token_body(grant, fields)
        body["scope"] = fields.get("scope", body["scope"])
        if fields["grant_type"] == "authorization_code" and "offline_access" not in grant.scopes:
            del body["refresh_token"]
        return body
