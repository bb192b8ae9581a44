from typing import Any

import httpx

from weekvoice.integrations.http import build_bearer_header, build_url, send_request
from weekvoice.integrations.oauth.provider import OAuthProvider

NOTION_VERSION = "2026-03-11"
# The column of the exported content calendar that holds the post id.
EXPORT_ID_PROPERTY = "Weekvoice ID"


class NotionProvider(OAuthProvider):
    """The read-only integration. Notion fixes capabilities per integration, not per consent."""

    name = "notion"
    client_name = "notion"
    authorization_endpoint = ("notion", "/oauth/authorize")
    token_endpoint = ("notion", "/oauth/token")
    client_authentication = "basic"
    token_request_format = "json"
    extra_authorization_parameters = {"owner": "user"}
    extra_token_headers = {"Notion-Version": NOTION_VERSION}
    metadata_fields = ("workspace_id", "workspace_name")

    def read_error_code(self, body: dict[str, Any]) -> str:
        """The token endpoint uses both the OAuth error format and that of Notion's API."""
        return super().read_error_code(body) or str(body.get("code") or "")


def send_notion_request(
    method: str, path: str, access_token: str, **options: Any
) -> httpx.Response:
    headers = {**build_bearer_header(access_token), "Notion-Version": NOTION_VERSION}
    return send_request(method, build_url("notion", path), headers=headers, **options)
