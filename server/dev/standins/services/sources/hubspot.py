import zlib
from typing import Any

from starlette.requests import Request
from starlette.responses import JSONResponse, Response
from starlette.routing import BaseRoute, Route

from dev.standins.grants import Grant
from dev.standins.oauth import OAuthStandIn
from dev.standins.services.sources.accounts import OAuthSourceStandIn
from dev.standins.services.sources.samples import COMPANIES, CONTACTS

OBJECTS_PATH = "/api.hubapi.com/crm/objects/2026-09"
ASSOCIATIONS_PATH = "/api.hubapi.com/crm/associations/2026-09"
PROPERTIES_BY_OBJECT_TYPE = {
    "companies": [{"name": name} for name in COMPANIES],
    "contacts": [
        dict(zip(("firstname", "lastname"), person.name.split(), strict=True))
        for person in CONTACTS
    ],
}


def compute_hub_id(account_name: str) -> int:
    return zlib.crc32(account_name.encode()) % 100_000_000


def list_objects(object_type: str) -> list[dict[str, Any]]:
    return [
        {"id": str(index), "properties": properties, "archived": False}
        for index, properties in enumerate(PROPERTIES_BY_OBJECT_TYPE[object_type])
    ]


class HubSpotOAuthStandIn(OAuthStandIn):
    title = "HubSpot"
    client_name = "hubspot"
    authorization_path = "/app.hubspot.com/oauth/authorize"
    token_path = "/api.hubapi.com/oauth/2026-09/token"
    access_token_seconds = 1800

    def build_token_body(self, grant: Grant, fields: dict[str, str]) -> dict[str, Any]:
        body = super().build_token_body(grant, fields)
        del body["scope"]
        return {**body, "scopes": grant.scopes, "hub_id": compute_hub_id(grant.account)}


class HubSpotStandIn(OAuthSourceStandIn):
    oauth_class = HubSpotOAuthStandIn

    def get_routes(self) -> list[BaseRoute]:
        associations_path = f"{ASSOCIATIONS_PATH}/deals/{{object_type}}/batch/read"
        return [
            Route(f"{OBJECTS_PATH}/deals/search", self.search_deals, methods=["POST"]),
            Route(f"{OBJECTS_PATH}/{{object_type}}", self.list_page),
            Route(f"{OBJECTS_PATH}/{{object_type}}/batch/read", self.read_batch, methods=["POST"]),
            Route(associations_path, self.read_associations, methods=["POST"]),
        ]

    def build_page_response(
        self, request: Request, objects: list[Any], cursor: str | None
    ) -> Response:
        results, next_cursor = self.get_account(request).get_page(objects, cursor)
        paging = {"paging": {"next": {"after": next_cursor}}} if next_cursor else {}
        return JSONResponse({"total": len(objects), "results": results, **paging})

    async def search_deals(self, request: Request) -> Response:
        body = await request.json()
        filters = {
            item["propertyName"]: item["value"] for item in body["filterGroups"][0]["filters"]
        }
        deals = self.get_account(request).deals
        if filters.get("hs_is_closed_won") == "true":
            min_seconds = int(filters.get("closedate", 0)) / 1000
            deals = [
                deal for deal in deals if deal.won_at and deal.won_at.timestamp() >= min_seconds
            ]
        objects = [
            {
                "id": str(deal.id),
                "properties": {
                    "dealname": deal.title,
                    "closedate": deal.won_at.isoformat() if deal.won_at else None,
                },
            }
            for deal in deals
        ]
        return self.build_page_response(request, objects, body.get("after"))

    async def list_page(self, request: Request) -> Response:
        objects = list_objects(request.path_params["object_type"])
        return self.build_page_response(request, objects, request.query_params.get("after"))

    async def read_batch(self, request: Request) -> Response:
        self.get_account(request)
        ids = {item["id"] for item in (await request.json())["inputs"]}
        objects = list_objects(request.path_params["object_type"])
        return JSONResponse({"results": [item for item in objects if item["id"] in ids]})

    async def read_associations(self, request: Request) -> Response:
        ids = {item["id"] for item in (await request.json())["inputs"]}
        results = [
            {"from": {"id": str(deal.id)}, "to": [{"toObjectId": str(deal.client_index)}]}
            for deal in self.get_account(request).deals
            if str(deal.id) in ids
        ]
        return JSONResponse({"status": "COMPLETE", "results": results})
