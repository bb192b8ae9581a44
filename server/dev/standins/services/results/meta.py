"""Insights, comments and business discovery. A handle that contains `personal` is not found."""

import re
from typing import Any

from starlette.requests import Request
from starlette.responses import JSONResponse, Response
from starlette.routing import BaseRoute

from dev.standins.base import StandInRegistry
from dev.standins.services.networks.base import NetworkStandIn
from dev.standins.services.networks.graph import (
    GRAPH_PATH,
    GraphStandIn,
    build_edge,
    build_refusal,
    format_timestamp,
)
from dev.standins.services.results.audience import (
    AudienceComment,
    AudienceStandIn,
    Figures,
    compute_follower_count,
    compute_hash,
)

NODE_PATH = f"{GRAPH_PATH}/{{node_id}}"
OWN_USERNAME = "studio.elf"
DISCOVERY_PATTERN = re.compile(r"business_discovery\.username\(([\w.]{1,30})\)\{.+\}")


def build_profile(account_id: str, username: str) -> dict[str, Any]:
    typical_like_count = 12 + compute_hash(username) % 40
    media = [
        {"like_count": typical_like_count + index, "comments_count": index % 4}
        for index in range(12)
    ]
    return {
        "username": username,
        "followers_count": compute_follower_count(account_id),
        "media": {"data": media},
    }


def serialize_page_comment(comment: AudienceComment) -> dict[str, Any]:
    body: dict[str, Any] = {
        "id": comment.id,
        "message": comment.text,
        "created_time": format_timestamp(comment.created_at),
    }
    if comment.owner_id or comment.author:
        author_id = comment.owner_id or str(compute_hash(comment.author))
        body["from"] = {"id": author_id, "name": comment.author}
    if comment.parent_id:
        body["parent"] = {"id": comment.parent_id}
    return body


def serialize_media_comment(comment: AudienceComment) -> dict[str, Any]:
    """Leaves out `from`, as Instagram may."""
    return {
        "id": comment.id,
        "text": comment.text,
        "timestamp": format_timestamp(comment.created_at),
        "username": OWN_USERNAME if comment.owner_id else comment.author.lower().replace(" ", "."),
        "hidden": comment.is_hidden,
    }


class MetaResultsStandIn(NetworkStandIn):
    """A page token reaches Facebook's side of a shared path, and a user token Instagram's."""

    def __init__(self, registry: StandInRegistry) -> None:
        super().__init__(registry)
        self.graph = registry.get(GraphStandIn)
        self.audience = registry.get(AudienceStandIn)
        self.profiles: dict[str, dict[str, Any]] = {}
        self.graph.field_readers.update(
            username=lambda request: self.read_own_profile(request)["username"],
            followers_count=lambda request: self.read_own_profile(request)["followers_count"],
            media=lambda request: self.read_own_profile(request)["media"],
            business_discovery=self.discover_business,
            like_count=lambda request: self.get_figures(request).reactions,
            comments_count=lambda request: self.get_figures(request).comments,
            reactions=lambda request: self.summarize_edge(self.get_figures(request).reactions),
            comments=lambda request: self.summarize_edge(self.get_figures(request).comments),
        )

    def get_routes(self) -> list[BaseRoute]:
        build_route = self.network.build_route
        return [
            build_route("GET", f"{NODE_PATH}/insights", self.get_insights),
            build_route("GET", f"{NODE_PATH}/comments", self.list_comments),
            build_route("POST", f"{NODE_PATH}/comments", self.create_reply),
            build_route("POST", f"{NODE_PATH}/replies", self.create_reply),
        ]

    def get_figures(self, request: Request) -> Figures:
        return self.audience.get_figures(request.path_params["node_id"])

    def summarize_edge(self, count: int) -> dict[str, Any]:
        return {"data": [], "summary": {"total_count": count}}

    def read_own_profile(self, request: Request) -> dict[str, Any]:
        profile = self.profiles.get(OWN_USERNAME)
        return profile or build_profile(request.path_params["node_id"], OWN_USERNAME)

    def discover_business(self, request: Request) -> dict[str, Any]:
        match = DISCOVERY_PATTERN.fullmatch(request.query_params["fields"])
        if match is None:
            raise build_refusal(100)
        if "personal" in match[1]:
            raise build_refusal(110, 2207013)
        return self.profiles.get(match[1]) or build_profile(match[1], match[1])

    async def get_insights(self, request: Request) -> Response:
        is_page = bool(self.graph.authenticate_request(request).page_id)
        metric = request.query_params.get("metric")
        if metric != ("post_total_media_view_unique" if is_page else "reach"):
            raise build_refusal(100)
        values = {"lifetime": self.get_figures(request).reach}
        if is_page:
            values = {"day": 1, **values}
        insights = [
            {"name": metric, "period": period, "values": [{"value": value}]}
            for period, value in values.items()
        ]
        return JSONResponse({"data": insights})

    async def list_comments(self, request: Request) -> Response:
        is_page = bool(self.graph.authenticate_request(request).page_id)
        comments = self.audience.list_comments(request.path_params["node_id"])[::-1]
        if not is_page or request.query_params.get("filter") != "stream":
            comments = [comment for comment in comments if not comment.parent_id]
        serialize = serialize_page_comment if is_page else self.serialize_media_thread
        return build_edge(request, [serialize(comment) for comment in comments])

    def serialize_media_thread(self, comment: AudienceComment) -> dict[str, Any]:
        body = serialize_media_comment(comment)
        if replies := self.audience.list_replies(comment):
            body["replies"] = {"data": [serialize_media_comment(reply) for reply in replies]}
        return body

    async def create_reply(self, request: Request) -> Response:
        caller = self.graph.authenticate_request(request)
        parent = self.audience.find_comment(request.path_params["node_id"])
        text = (await request.json()).get("message")
        is_expected_edge = request.url.path.endswith("/comments" if caller.page_id else "/replies")
        if parent is None:
            raise build_refusal(100, 33)
        if parent.parent_id or parent.is_hidden or not text or not is_expected_edge:
            raise build_refusal(100)
        owner_id = caller.page_id or caller.login.instagram_id
        return JSONResponse({"id": self.audience.add_reply(request, parent, owner_id, text).id})
