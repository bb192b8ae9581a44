"""Consent pages and token endpoints. YouTube uses `GoogleOAuthStandIn`."""

from typing import Any

from starlette.requests import Request
from starlette.responses import Response
from starlette.routing import BaseRoute, Route

from config.providers.networks import META_API_VERSION
from dev.standins.base import StandIn
from dev.standins.grants import Grant
from dev.standins.oauth import OAuthStandIn


class LinkedInOAuthStandIn(OAuthStandIn):
    title = "LinkedIn"
    client_name = "linkedin"
    authorization_path = "/www.linkedin.com/oauth/v2/authorization"
    token_path = "/www.linkedin.com/oauth/v2/accessToken"
    access_token_seconds = 60 * 24 * 60 * 60
    refresh_token_policy = "none"
    denial_error_code = "user_cancelled_authorize"


class MetaOAuthStandIn(OAuthStandIn):
    title = "Facebook"
    client_name = "meta"
    authorization_path = f"/www.facebook.com/{META_API_VERSION}/dialog/oauth"
    token_path = f"/graph.facebook.com/{META_API_VERSION}/oauth/access_token"
    token_request_format = "query"
    scope_separator = ","
    refresh_token_policy = "none"

    def redeem_grant(self, fields: dict[str, str]) -> Grant | None:
        if fields.get("grant_type") == "fb_exchange_token":
            return self.find_token_grant(fields["fb_exchange_token"])
        return super().redeem_grant(fields)

    def build_token_body(self, grant: Grant, fields: dict[str, str]) -> dict[str, Any]:
        body = super().build_token_body(grant, fields)
        del body["scope"]
        if fields.get("grant_type") == "fb_exchange_token":
            body["expires_in"] = 60 * 24 * 60 * 60
        return body


class TikTokOAuthStandIn(OAuthStandIn):
    title = "TikTok"
    client_name = "tiktok"
    authorization_path = "/www.tiktok.com/v2/auth/authorize/"
    token_path = "/open.tiktokapis.com/v2/oauth/token/"
    client_id_parameter = "client_key"
    scope_separator = ","
    access_token_seconds = 2 * 60 * 60
    refresh_token_policy = "single_use"

    def build_token_body(self, grant: Grant, fields: dict[str, str]) -> dict[str, Any]:
        return super().build_token_body(grant, fields) | {"refresh_expires_in": 180 * 24 * 60 * 60}

    def build_token_error(self, error_code: str, status: int) -> Response:
        return super().build_token_error(error_code, 200)


class BufferOAuthStandIn(OAuthStandIn):
    title = "Buffer"
    client_name = "buffer"
    authorization_path = "/auth.buffer.com/auth"
    token_path = "/auth.buffer.com/token"
    requires_pkce = True
    refresh_token_policy = "single_use"


class RevocationStandIn(StandIn):
    """`DELETE /control/networks/consents/{account}` withdraws the consents of that login."""

    def get_routes(self) -> list[BaseRoute]:
        path = "/control/networks/consents/{account}"
        return [Route(path, self.revoke_consents, methods=["DELETE"])]

    async def revoke_consents(self, request: Request) -> Response:
        classes = (LinkedInOAuthStandIn, MetaOAuthStandIn, TikTokOAuthStandIn, BufferOAuthStandIn)
        for standin_class in classes:
            for grant in self.registry.get(standin_class).grants.values():
                grant.is_revoked |= grant.account == request.path_params["account"]
        return Response(status_code=204)
