"""What readers did on the networks: figures and comments, by the network's id of the post.

Figures follow from the id, so they survive a restart. `POST /control/comments` takes
`{post_id, author, text}` and adds a comment; `GET /inspect/comments` lists all of them.
"""

import re
import tomllib
import zlib
from dataclasses import dataclass, field
from datetime import UTC, date, datetime, timedelta
from pathlib import Path
from random import Random
from typing import Any

import orjson
from starlette.requests import Request
from starlette.responses import Response
from starlette.routing import BaseRoute, Route

from dev.standins.base import StandInRegistry
from dev.standins.services.networks.base import NetworkStandIn

FIGURES_PATTERN = re.compile(r"figures-(\d+)-(\d+)-(\d+)-")
DEMO_COMMENTS = tomllib.loads(Path(__file__).with_name("demo_comments.toml").read_text("utf-8"))
DEMO_COMMENT_SEPARATOR = "-number-"
FIRST_FOLLOWER_DATE = date(2026, 1, 1)
SAMPLE_AUTHOR = "Sam Example"
SAMPLE_TEXT = "How long did that take you?"


@dataclass(frozen=True)
class Figures:
    reach: int
    reactions: int
    comments: int

    def build_post_id(self, suffix: str) -> str:
        """Returns a post id for which the stand-ins report these figures."""
        return f"figures-{self.reach}-{self.reactions}-{self.comments}-{suffix}"


@dataclass(kw_only=True)
class AudienceComment:
    """`owner_id` is set where a page or account wrote it; `parent_id` where it is a reply."""

    id: str
    post_id: str
    text: str
    author: str = ""
    owner_id: str = ""
    parent_id: str = ""
    is_hidden: bool = False
    created_at: datetime = field(default_factory=lambda: datetime.now(UTC))


def compute_hash(text: str) -> int:
    return zlib.crc32(text.encode())


def compute_follower_count(account_id: str, day: date | None = None) -> int:
    day = day or datetime.now(UTC).date()
    account_hash = compute_hash(account_id)
    growth = max(0, (day - FIRST_FOLLOWER_DATE).days) * (1 + account_hash % 2)
    return 200 + account_hash % 500 + growth + Random(f"{account_id}{day}").randrange(7)


def derive_figures(post_id: str) -> Figures:
    if match := FIGURES_PATTERN.search(post_id):
        return Figures(*map(int, match.groups()))
    post_hash = compute_hash(post_id)
    return Figures(reach=200 + post_hash % 600, reactions=8 + post_hash % 30, comments=1)


def build_demo_comments(post_id: str) -> list[AudienceComment]:
    entries = DEMO_COMMENTS.get(post_id.partition("-comments-")[2], [])
    return [
        AudienceComment(
            id=f"{post_id}{DEMO_COMMENT_SEPARATOR}{index}",
            post_id=post_id,
            author=entry["author"],
            text=entry["text"],
            created_at=datetime.now(UTC) - timedelta(minutes=entry["minutes_ago"]),
        )
        for index, entry in enumerate(entries)
    ]


class AudienceStandIn(NetworkStandIn):
    def __init__(self, registry: StandInRegistry) -> None:
        super().__init__(registry)
        self.figures: dict[str, Figures] = {}
        self.comments: dict[str, list[AudienceComment]] = {}

    def get_routes(self) -> list[BaseRoute]:
        return [
            Route("/control/comments", self.receive_comment, methods=["POST"]),
            Route("/inspect/comments", self.inspect_comments),
        ]

    def get_figures(self, post_id: str) -> Figures:
        return self.figures.get(post_id) or derive_figures(post_id)

    def add_comment(self, post_id: str, text: str, **fields: Any) -> AudienceComment:
        comment = AudienceComment(id=self.feed.create_id(), post_id=post_id, text=text, **fields)
        self.list_comments(post_id).append(comment)
        return comment

    def list_comments(self, post_id: str) -> list[AudienceComment]:
        """Oldest first. A demo post, and a post that a stand-in accepted, start with samples."""
        if post_id not in self.comments:
            self.comments[post_id] = build_demo_comments(post_id)
            if any(post.id == post_id for post in self.feed.posts):
                self.add_comment(post_id, SAMPLE_TEXT, author=SAMPLE_AUTHOR)
        return self.comments[post_id]

    def find_comment(self, comment_id: str) -> AudienceComment | None:
        demo_post_id, is_demo_comment, _ = comment_id.partition(DEMO_COMMENT_SEPARATOR)
        post_ids = [demo_post_id] if is_demo_comment else list(self.comments)
        comments = (comment for post_id in post_ids for comment in self.list_comments(post_id))
        return next((comment for comment in comments if comment.id == comment_id), None)

    def list_replies(self, parent: AudienceComment) -> list[AudienceComment]:
        return [item for item in self.list_comments(parent.post_id) if item.parent_id == parent.id]

    def add_reply(
        self, request: Request, parent: AudienceComment, owner_id: str, text: str
    ) -> AudienceComment:
        # Lets the conditions drop the response, as they do for an accepted post.
        request.state.has_created_post = True
        return self.add_comment(parent.post_id, text, owner_id=owner_id, parent_id=parent.id)

    async def receive_comment(self, request: Request) -> Response:
        self.add_comment(**await request.json())
        return Response(status_code=204)

    async def inspect_comments(self, _request: Request) -> Response:
        comments = [comment for comments in self.comments.values() for comment in comments]
        return Response(orjson.dumps(comments), media_type="application/json")
