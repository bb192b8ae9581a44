"""The posts that the network stand-ins have accepted. `GET /inspect/posts` lists them."""

import itertools
import time
import tomllib
from collections import defaultdict
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from pathlib import Path
from typing import Any

import orjson
from starlette.requests import Request
from starlette.responses import PlainTextResponse, Response
from starlette.routing import BaseRoute, Route

from dev.standins.base import StandIn, StandInRegistry

HISTORY = tomllib.loads(Path(__file__).with_name("history.toml").read_text(encoding="utf-8"))
POST_PAGE_PATHS = (
    "/feed/{post_id}",
    "/www.facebook.com/{page_id}/posts/{post_id}",
    "/www.linkedin.com/feed/update/{post_id}/",
    "/www.tiktok.com/@{username}/video/{post_id}",
    "/www.youtube.com/watch",
)


@dataclass(frozen=True)
class FeedMedia:
    byte_count: int
    alt_text: str = ""


@dataclass(kw_only=True)
class FeedPost:
    """`owner_id` is the network's id of the profile or page. `text` is what a reader sees."""

    id: str
    owner_id: str
    text: str
    media: list[FeedMedia] = field(default_factory=list)
    options: dict[str, Any] = field(default_factory=dict)
    created_at: datetime = field(default_factory=lambda: datetime.now(UTC))


class FeedStandIn(StandIn):
    def __init__(self, registry: StandInRegistry) -> None:
        super().__init__(registry)
        self.posts: list[FeedPost] = []
        self.posts_by_owner: defaultdict[str, list[FeedPost]] = defaultdict(list)
        # Ids stay unique across restarts, and exceed 2**53 as TikTok's do.
        self._numbers = itertools.count(time.time_ns())

    def get_routes(self) -> list[BaseRoute]:
        pages = [Route(path, self.show_post) for path in POST_PAGE_PATHS]
        return [Route("/inspect/posts", self.inspect_posts), *pages]

    def create_id(self, prefix: str = "") -> str:
        return f"{prefix}{next(self._numbers)}"

    def add_post(self, request: Request, post: FeedPost) -> FeedPost:
        request.state.has_created_post = True
        self.posts.append(post)
        self.posts_by_owner[post.owner_id].append(post)
        return post

    def list_posts(self, owner_id: str, language: str, id_prefix: str = "") -> list[FeedPost]:
        """Returns the accepted posts and then the history in `language`, newest first."""
        history = [
            FeedPost(
                id=f"{id_prefix}{week_count}",
                owner_id=owner_id,
                text=text,
                created_at=datetime.now(UTC) - timedelta(weeks=week_count),
            )
            for week_count, text in enumerate(HISTORY[language], start=20)
        ]
        return [*reversed(self.posts_by_owner[owner_id]), *history]

    def build_post_url(self, post_id: str) -> str:
        return f"{self.registry.url}/feed/{post_id}"

    async def inspect_posts(self, _request: Request) -> Response:
        return Response(orjson.dumps(self.posts), media_type="application/json")

    async def show_post(self, request: Request) -> Response:
        post_id = request.path_params.get("post_id") or request.query_params["v"]
        for post in self.posts:
            if post.id.endswith(post_id):
                return PlainTextResponse(post.text)
        return PlainTextResponse("The stand-in has no such post since it last started.", 404)
