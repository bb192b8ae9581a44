from typing import Any

from starlette.responses import JSONResponse, Response

from dev.standins.grants import Grant
from dev.standins.oauth import OAuthStandIn


def build_google_error(status: int, reason: str) -> Response:
    errors = [{"domain": "global", "reason": reason, "message": reason}]
    return JSONResponse({"error": {"code": status, "message": reason, "errors": errors}}, status)


class GoogleOAuthStandIn(OAuthStandIn):
    title = "Google"
    client_name = "google"
    authorization_path = "/accounts.google.com/o/oauth2/v2/auth"
    token_path = "/oauth2.googleapis.com/token"

    def build_token_body(self, grant: Grant, fields: dict[str, str]) -> dict[str, Any]:
        body = super().build_token_body(grant, fields)
        if fields["grant_type"] == "refresh_token":
            del body["refresh_token"]
        return body
