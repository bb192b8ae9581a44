from typing import Any

from starlette.responses import JSONResponse, Response

from dev.standins.grants import Grant
from dev.standins.oauth import OAuthStandIn


class NotionOAuthStandIn(OAuthStandIn):
    title = "Notion"
    client_name = "notion"
    authorization_path = "/api.notion.com/v1/oauth/authorize"
    token_path = "/api.notion.com/v1/oauth/token"
    client_authentication = "basic"
    token_request_format = "json"
    access_token_seconds = None
    refresh_token_policy = "single_use"

    def build_token_body(self, grant: Grant, fields: dict[str, str]) -> dict[str, Any]:
        body = super().build_token_body(grant, fields)
        del body["scope"]
        workspace = {"workspace_id": f"workspace-{grant.account}", "workspace_name": "Lindqvist HQ"}
        return {**body, **workspace, "bot_id": grant.id}

    def build_token_error(self, error_code: str, status: int) -> Response:
        body = {"object": "error", "status": status, "code": error_code, "message": error_code}
        return JSONResponse(body, status)
