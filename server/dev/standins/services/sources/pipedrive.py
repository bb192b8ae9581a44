import zlib
from typing import Any

from starlette.requests import Request
from starlette.responses import JSONResponse, Response
from starlette.routing import BaseRoute, Route

from dev.standins.grants import Grant
from dev.standins.oauth import OAuthStandIn
from dev.standins.services.sources.accounts import OAuthSourceStandIn
from dev.standins.services.sources.samples import COMPANIES, CONTACTS

COMPANY_HOST = "lindqvist.pipedrive.com"
NAMES_BY_COLLECTION = {"organizations": COMPANIES, "persons": [person.name for person in CONTACTS]}


class PipedriveOAuthStandIn(OAuthStandIn):
    title = "Pipedrive"
    client_name = "pipedrive"
    authorization_path = "/oauth.pipedrive.com/oauth/authorize"
    token_path = "/oauth.pipedrive.com/oauth/token"
    client_authentication = "basic"

    def build_token_body(self, grant: Grant, fields: dict[str, str]) -> dict[str, Any]:
        return {
            **super().build_token_body(grant, fields),
            "scope": "base,deals:read,contacts:read",
            "api_domain": f"{self.registry.url}/{COMPANY_HOST}",
        }


class PipedriveStandIn(OAuthSourceStandIn):
    """Every deal counts as recently updated."""

    oauth_class = PipedriveOAuthStandIn

    def get_routes(self) -> list[BaseRoute]:
        return [
            Route(f"/{COMPANY_HOST}/api/v1/users/me", self.get_user),
            Route(f"/{COMPANY_HOST}/api/v2/deals", self.list_deals),
            Route(f"/{COMPANY_HOST}/api/v2/{{collection}}", self.list_names),
        ]

    def build_page_response(self, request: Request, records: list[Any]) -> Response:
        cursor = request.query_params.get("cursor")
        data, next_cursor = self.get_account(request).get_page(records, cursor)
        return JSONResponse(
            {"success": True, "data": data, "additional_data": {"next_cursor": next_cursor}}
        )

    async def get_user(self, request: Request) -> Response:
        company_id = zlib.crc32(self.get_account(request).name.encode())
        user = {"company_id": company_id, "company_name": "Lindqvist & Co"}
        return JSONResponse({"success": True, "data": user})

    async def list_deals(self, request: Request) -> Response:
        records = [
            {
                "id": deal.id,
                "title": deal.title,
                "won_time": deal.won_at.isoformat() if deal.won_at else None,
                "org_id": deal.client_index + 1,
                "person_id": deal.client_index + 1,
            }
            for deal in self.get_account(request).deals
            if deal.won_at or request.query_params.get("status") != "won"
        ]
        return self.build_page_response(request, records)

    async def list_names(self, request: Request) -> Response:
        names = NAMES_BY_COLLECTION[request.path_params["collection"]]
        ids = request.query_params.get("ids")
        records = [
            {"id": record_id, "name": name}
            for record_id, name in enumerate(names, start=1)
            if ids is None or str(record_id) in ids.split(",")
        ]
        return self.build_page_response(request, records)
