from dataclasses import replace
from typing import Any

import httpx
from django.conf import settings
from pydantic import BaseModel

from weekvoice.integrations.errors import CredentialExpiredError, PermanentError
from weekvoice.integrations.networks.meta.client import Edge, GraphClient, Node
from weekvoice.integrations.networks.meta.errors import INVALID_PARAMETER
from weekvoice.integrations.networks.types import ChannelAccess
from weekvoice.integrations.oauth.provider import OAuthProvider
from weekvoice.integrations.oauth.tokens import TokenSet

PAGE_LIST_SCOPES = ("pages_show_list", "pages_read_engagement", "business_management")


class Permission(BaseModel):
    permission: str
    status: str


class MetaProvider(OAuthProvider):
    """Meta issues no refresh token. A user token lasts about 60 days; a page token has no end."""

    client_name = "meta"
    authorization_endpoint = ("meta_login", "/dialog/oauth")
    token_endpoint = ("meta", "/oauth/access_token")
    token_request_format = "query"
    scope_separator = ","
    extra_authorization_parameters = {"auth_type": "rerequest"}
    publishing_scope: str

    def build_authorization_url(self, **arguments: Any) -> str:
        url = super().build_authorization_url(**arguments)
        if not settings.META_LOGIN_CONFIG_ID:
            return url
        parameters = {
            "config_id": settings.META_LOGIN_CONFIG_ID,
            "override_default_response_type": "true",
        }
        return str(httpx.URL(url).copy_remove_param("scope").copy_merge_params(parameters))

    def extend_tokens(self, tokens: TokenSet) -> TokenSet:
        """Also reads the granted scopes, which the token response does not name."""
        client = GraphClient(tokens.access_token)
        permissions = client.iterate_edge("/me/permissions", Edge[Permission])
        scopes = [item.permission for item in permissions if item.status == "granted"]
        if self.publishing_scope not in scopes:
            message = f"the consent lacks scope={self.publishing_scope}"
            raise PermanentError(message, reason="missing_scope")
        fields = {"grant_type": "fb_exchange_token", "fb_exchange_token": tokens.access_token}
        return replace(self.request_tokens(fields), scopes=scopes)


class FacebookProvider(MetaProvider):
    name = "facebook"
    publishing_scope = "pages_manage_posts"
    scopes = (
        *PAGE_LIST_SCOPES,
        publishing_scope,
        "read_insights",
        "pages_read_user_content",
        "pages_manage_engagement",
    )


class InstagramProvider(MetaProvider):
    name = "instagram"
    publishing_scope = "instagram_content_publish"
    scopes = (
        *PAGE_LIST_SCOPES,
        publishing_scope,
        "instagram_basic",
        "instagram_manage_comments",
        "instagram_manage_insights",
    )


def check_node_access(access: ChannelAccess) -> None:
    """A token that has lost its page or account gets code 100, not an authentication error."""
    try:
        GraphClient(access.access_token).fetch_node(f"/{access.external_id}", Node, fields="id")
    except PermanentError as error:
        if error.reason == INVALID_PARAMETER:
            raise CredentialExpiredError(str(error)) from error
        raise
