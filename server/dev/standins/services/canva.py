"""The Canva Connect API. Every account has the same designs."""

import uuid
from dataclasses import dataclass
from functools import cache
from itertools import product
from typing import Any

from starlette.requests import Request
from starlette.responses import JSONResponse, Response
from starlette.routing import BaseRoute, Route

from dev.standins.base import StandInRegistry
from dev.standins.oauth import OAuthStandIn
from weekvoice.uploads.images import encode_jpeg
from weekvoice.uploads.text_cards.rendering import render_text_card

API_PATH = "/api.canva.com/rest/v1"
DOWNLOAD_PATH = "/export-download.canva.com"
UPDATED_TIMESTAMP = 1_799_000_000
COLORS = ("#C2410C", "#1D4ED8", "#F6C945", "#166A3C", "#8A2D52", "#10242E", "#F4B6C2")


@dataclass(frozen=True)
class Design:
    title: str
    # 0 for a document, which has neither a thumbnail nor an image export.
    page_count: int = 1
    export_error_code: str = ""


@dataclass
class ExportJob:
    account: str
    design_id: str
    page_numbers: list[int]
    poll_count: int = 0


SERIES_TITLES = ("Workshop notes", "Quote of the week", "Behind the scenes")
DESIGN_LIST = [
    Design("Open studio night"),
    Design("Three questions for your next meeting", page_count=3),
    Design("We are hiring"),
    Design("Spring workshop dates"),
    Design("Premium poster", export_error_code="license_required"),
    Design("Team announcement", export_error_code="approval_required"),
    *(Design(f"{title} {number}") for number, title in product(range(1, 9), SERIES_TITLES)),
    Design("", page_count=0),
]
DESIGNS = {f"DAF{index:08}": design for index, design in enumerate(DESIGN_LIST)}


def build_error(status: int, code: str) -> Response:
    return JSONResponse({"code": code, "message": code.replace("_", " ")}, status)


@cache
def render_page(design_id: str, page_number: int) -> bytes:
    title = DESIGNS[design_id].title if page_number == 1 else f"Page {page_number}"
    color = COLORS[list(DESIGNS).index(design_id) % len(COLORS)]
    return bytes(encode_jpeg(render_text_card(title, color)).read())


class CanvaStandIn(OAuthStandIn):
    title = "Canva"
    client_name = "canva"
    authorization_path = "/www.canva.com/api/oauth/authorize"
    token_path = f"{API_PATH}/oauth/token"
    client_authentication = "basic"
    requires_pkce = True
    access_token_seconds = 14_400
    refresh_token_policy = "single_use"

    def __init__(self, registry: StandInRegistry) -> None:
        super().__init__(registry)
        self.jobs: dict[str, ExportJob] = {}

    def get_routes(self) -> list[BaseRoute]:
        return [
            *super().get_routes(),
            Route(f"{API_PATH}/oauth/revoke", self.revoke_token, methods=["POST"]),
            Route(f"{API_PATH}/designs", self.list_designs),
            Route(f"{API_PATH}/exports", self.create_export, methods=["POST"]),
            Route(f"{API_PATH}/exports/{{export_id}}", self.get_export),
            Route(f"{DOWNLOAD_PATH}/{{design_id}}/{{page_number:int}}.jpg", self.download_page),
        ]

    def build_token_error(self, error_code: str, status: int) -> Response:
        return build_error(status, error_code)

    def build_page_url(self, design_id: str, page_number: int) -> str:
        return f"{self.registry.url}{DOWNLOAD_PATH}/{design_id}/{page_number}.jpg?signature=valid"

    def serialize_design(self, design_id: str) -> dict[str, Any]:
        design = DESIGNS[design_id]
        design_url = f"{self.registry.url}/www.canva.com/api/design/{design_id}"
        body: dict[str, Any] = {
            "id": design_id,
            "owner": {"user_id": "user", "team_id": "team"},
            "urls": {"edit_url": f"{design_url}/edit", "view_url": f"{design_url}/view"},
            "design_types": ["custom" if design.page_count else "doc"],
            "created_at": UPDATED_TIMESTAMP,
            "updated_at": UPDATED_TIMESTAMP,
        }
        if design.page_count:
            thumbnail = {"width": 1080, "height": 1350, "url": self.build_page_url(design_id, 1)}
            body |= {"title": design.title, "page_count": design.page_count, "thumbnail": thumbnail}
        return body

    async def revoke_token(self, request: Request) -> Response:
        if not self.is_known_client(request, {}):
            return build_error(401, "invalid_access_token")
        if grant := self.find_token_grant(str((await request.form())["token"]), "refresh"):
            grant.is_revoked = True
        return JSONResponse({})

    async def list_designs(self, request: Request) -> Response:
        if not self.find_grant(request):
            return build_error(401, "invalid_access_token")
        query = request.query_params.get("query", "").casefold()
        continuation = request.query_params.get("continuation", "0")
        if not continuation.isdecimal():
            return build_error(400, "bad_query_params")
        start = int(continuation)
        end = start + int(request.query_params.get("limit", 25))
        design_ids = [key for key, design in DESIGNS.items() if query in design.title.casefold()]
        body: dict[str, Any] = {"items": list(map(self.serialize_design, design_ids[start:end]))}
        if end < len(design_ids):
            body["continuation"] = str(end)
        return JSONResponse(body)

    async def create_export(self, request: Request) -> Response:
        grant = self.find_grant(request)
        if not grant:
            return build_error(401, "invalid_access_token")
        body = await request.json()
        design, export_format = DESIGNS.get(body["design_id"]), body["format"]
        if design is None:
            return build_error(404, "design_not_found")
        all_page_numbers = list(range(1, design.page_count + 1))
        page_numbers = export_format.get("pages", all_page_numbers)
        is_jpeg = export_format["type"] == "jpg" and 1 <= export_format.get("quality", 0) <= 100
        if not is_jpeg or not page_numbers or not set(page_numbers) <= set(all_page_numbers):
            return build_error(400, "bad_request_body")
        export_id = str(uuid.uuid4())
        self.jobs[export_id] = ExportJob(grant.account, body["design_id"], page_numbers)
        return JSONResponse({"job": {"id": export_id, "status": "in_progress"}})

    async def get_export(self, request: Request) -> Response:
        """A job is still in progress at its first poll."""
        grant = self.find_grant(request)
        if not grant:
            return build_error(401, "invalid_access_token")
        export_id = request.path_params["export_id"]
        job = self.jobs.get(export_id)
        if job is None:
            return build_error(404, "not_found")
        if job.account != grant.account:
            return build_error(403, "permission_denied")
        job.poll_count += 1
        result: dict[str, Any]
        if job.poll_count == 1:
            result = {"status": "in_progress"}
        elif code := DESIGNS[job.design_id].export_error_code:
            result = {"status": "failed", "error": {"code": code, "message": code}}
        else:
            urls = [self.build_page_url(job.design_id, number) for number in job.page_numbers]
            result = {"status": "success", "urls": urls}
        return JSONResponse({"job": {"id": export_id, **result}})

    def download_page(self, request: Request) -> Response:
        if "signature" not in request.query_params or "Authorization" in request.headers:
            return Response(status_code=403)
        return Response(render_page(**request.path_params), media_type="image/jpeg")
