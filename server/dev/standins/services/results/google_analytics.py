from starlette.requests import Request
from starlette.responses import JSONResponse, Response
from starlette.routing import BaseRoute, Route

from dev.standins.base import StandIn, StandInRegistry
from dev.standins.services.oauth.google import GoogleOAuthStandIn
from dev.standins.services.results.audience import compute_hash

PROPERTIES = {"properties/1001": "nordlicht.example", "properties/1002": "studio-elf.example"}
# The consent page's account name of a Google user who has no Analytics.
EMPTY_ACCOUNT = "no-analytics"


def build_error(status_code: int, status: str) -> Response:
    error = {"code": status_code, "message": status, "status": status}
    return JSONResponse({"error": error}, status_code)


def derive_session_count(utm_content: str) -> int:
    return 12 + compute_hash(utm_content) % 60


class GoogleAnalyticsStandIn(StandIn):
    def __init__(self, registry: StandInRegistry) -> None:
        super().__init__(registry)
        self.oauth = registry.get(GoogleOAuthStandIn)
        self.session_counts: dict[str, int] = {}

    def get_routes(self) -> list[BaseRoute]:
        return [
            Route("/analyticsadmin.googleapis.com/v1beta/accountSummaries", self.list_accounts),
            Route(
                "/analyticsdata.googleapis.com/v1beta/properties/{number}:runReport",
                self.run_report,
                methods=["POST"],
            ),
        ]

    async def list_accounts(self, request: Request) -> Response:
        """The first page has an account without properties."""
        grant = self.oauth.find_grant(request)
        if grant is None:
            return build_error(401, "UNAUTHENTICATED")
        if grant.account == EMPTY_ACCOUNT:
            return JSONResponse({})
        if "pageToken" not in request.query_params:
            accounts = [{"account": "accounts/1", "displayName": "Sandbox"}]
            return JSONResponse({"accountSummaries": accounts, "nextPageToken": "2"})
        summaries = [{"property": key, "displayName": name} for key, name in PROPERTIES.items()]
        account = {"account": "accounts/2", "displayName": "Lindqvist & Co"}
        return JSONResponse({"accountSummaries": [{**account, "propertySummaries": summaries}]})

    async def run_report(self, request: Request) -> Response:
        if self.oauth.find_grant(request) is None:
            return build_error(401, "UNAUTHENTICATED")
        if f"properties/{request.path_params['number']}" not in PROPERTIES:
            return build_error(403, "PERMISSION_DENIED")
        body = await request.json()
        values = body["dimensionFilter"]["filter"]["inListFilter"]["values"]
        if (
            body["dimensions"] != [{"name": "sessionManualAdContent"}]
            or body["metrics"] != [{"name": "sessions"}]
            or not (values and body.get("dateRanges"))
        ):
            return build_error(400, "INVALID_ARGUMENT")
        rows = [
            {"dimensionValues": [{"value": value}], "metricValues": [{"value": str(count)}]}
            for value in values
            if (count := self.session_counts.get(value, derive_session_count(value)))
        ]
        metadata = {"metadata": {"timeZone": "Europe/Berlin"}}
        return JSONResponse({**metadata, "rows": rows, "rowCount": len(rows)} if rows else metadata)
