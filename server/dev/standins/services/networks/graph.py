"""What Facebook and Instagram share: tokens, errors, paging and `GET /{node id}?fields=`."""

import hmac
import re
from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from typing import Any

from django.conf import settings
from starlette.requests import Request
from starlette.responses import JSONResponse, Response
from starlette.routing import BaseRoute

from config.providers.networks import META_API_VERSION
from dev.standins.base import StandInRegistry
from dev.standins.grants import Grant
from dev.standins.services.networks.accounts import Login
from dev.standins.services.networks.base import NetworkStandIn
from dev.standins.services.networks.conditions import RefusalError
from dev.standins.services.networks.oauth import MetaOAuthStandIn

GRAPH_PATH = f"/graph.facebook.com/{META_API_VERSION}"
PAGE_TOKEN_SEPARATOR = "~"
INNERMOST_GROUP_PATTERN = re.compile(r"\{[^{}]*\}|\([^()]*\)")

# Takes the request, whose path parameter `node_id` names the node, and returns the field's value.
FieldReader = Callable[[Request], Any]


@dataclass(frozen=True)
class Caller:
    """`page_id` is blank for a user token."""

    grant: Grant
    page_id: str

    @property
    def login(self) -> Login:
        return Login(self.grant.account)


def build_page_token(user_token: str, page_id: str) -> str:
    return f"{user_token}{PAGE_TOKEN_SEPARATOR}{page_id}"


def build_refusal(code: int, subcode: int | None = None) -> RefusalError:
    error = {"message": f"(#{code})", "type": "OAuthException", "code": code}
    if subcode:
        error["error_subcode"] = subcode
    return RefusalError(JSONResponse({"error": error}, 400))


def build_edge(request: Request, items: list[dict[str, Any]]) -> Response:
    start = int(request.query_params.get("after", 0))
    stop = start + int(request.query_params.get("limit", 25))
    paging: dict[str, Any] = {"cursors": {"after": str(stop)}}
    if stop < len(items):
        paging["next"] = str(request.url.include_query_params(after=stop))
    return JSONResponse({"data": items[start:stop], "paging": paging})


def format_timestamp(instant: datetime) -> str:
    return instant.strftime("%Y-%m-%dT%H:%M:%S%z")


def list_field_names(fields: str) -> list[str]:
    """Reduces `id,comments.limit(0){id}` to `id` and `comments`."""
    while INNERMOST_GROUP_PATTERN.search(fields):
        fields = INNERMOST_GROUP_PATTERN.sub("", fields)
    return [field.partition(".")[0] for field in fields.split(",")]


class GraphStandIn(NetworkStandIn):
    """Another stand-in adds a field of any node to `field_readers`, or a node to `node_readers`."""

    def __init__(self, registry: StandInRegistry) -> None:
        super().__init__(registry)
        self.field_readers: dict[str, FieldReader] = {
            "id": lambda request: request.path_params["node_id"]
        }
        self.node_readers: dict[str, Callable[[], dict[str, Any]]] = {}

    def get_routes(self) -> list[BaseRoute]:
        build_route = self.network.build_route
        return [
            build_route("GET", f"{GRAPH_PATH}/me/permissions", self.list_permissions),
            build_route("GET", f"{GRAPH_PATH}/me/accounts", self.list_pages),
            build_route("GET", f"{GRAPH_PATH}/{{node_id}}", self.get_node),
        ]

    def authenticate_request(self, request: Request) -> Caller:
        token = request.headers.get("Authorization", "").removeprefix("Bearer ")
        user_token, _, page_id = token.partition(PAGE_TOKEN_SEPARATOR)
        grant = self.registry.get(MetaOAuthStandIn).find_token_grant(user_token)
        if grant is None:
            raise build_refusal(190, 463)
        secret = settings.OAUTH_CLIENTS["meta"]["client_secret"]
        expected_proof = hmac.digest(secret.encode(), token.encode(), "sha256").hex()
        if request.query_params.get("appsecret_proof") != expected_proof:
            raise build_refusal(100)
        return Caller(grant, page_id)

    async def list_permissions(self, request: Request) -> Response:
        scopes = self.authenticate_request(request).grant.scopes
        return build_edge(request, [{"permission": scope, "status": "granted"} for scope in scopes])

    async def list_pages(self, request: Request) -> Response:
        caller = self.authenticate_request(request)
        user_token = caller.grant.build_token("meta", "access")
        pages: list[dict[str, Any]] = [
            {
                "id": page_id,
                "name": name,
                "access_token": build_page_token(user_token, page_id),
                "tasks": ["ANALYZE", "MODERATE", "CREATE_CONTENT"],
            }
            for page_id, name in caller.login.facebook_pages.items()
        ]
        account = {"id": caller.login.instagram_id, "username": "studio.elf"}
        pages[-1]["instagram_business_account"] = account
        return build_edge(
            request, [*pages, {"id": "1", "name": "Chess Club", "tasks": ["ANALYZE"]}]
        )

    async def get_node(self, request: Request) -> Response:
        self.authenticate_request(request)
        names = {"id", *list_field_names(request.query_params.get("fields", "id"))}
        values = self.node_readers.get(request.path_params["node_id"], dict)()
        for name in names - values.keys():
            if name not in self.field_readers:
                raise build_refusal(100)
            values[name] = self.field_readers[name](request)
        return JSONResponse({name: values[name] for name in names if values[name] is not None})
