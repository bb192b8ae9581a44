import re
from dataclasses import dataclass
from functools import partial
from io import BytesIO
from typing import Any

from PIL import Image
from starlette.requests import Request
from starlette.responses import JSONResponse, Response
from starlette.routing import BaseRoute

from dev.standins.base import StandInRegistry
from dev.standins.services.networks.base import NetworkStandIn
from dev.standins.services.networks.conditions import Processing
from dev.standins.services.networks.feed import FeedMedia, FeedPost
from dev.standins.services.networks.graph import (
    GRAPH_PATH,
    GraphStandIn,
    build_edge,
    build_refusal,
    format_timestamp,
)
from weekvoice.core.text import count_utf16_units

ACCOUNT_PATH = f"{GRAPH_PATH}/{{account_id}}"
STATUS_CODES = {
    Processing.PENDING: "IN_PROGRESS",
    Processing.FINISHED: "FINISHED",
    Processing.FAILED: "ERROR",
}


@dataclass
class Container:
    id: str
    caption: str
    media: list[FeedMedia]
    status_code: str = "IN_PROGRESS"


def validate_caption(caption: str) -> None:
    if count_utf16_units(caption) > 2200:
        raise build_refusal(36004, 2207010)
    if len(re.findall(r"#\w+", caption)) > 30:
        raise build_refusal(100, 2207040)


class InstagramStandIn(NetworkStandIn):
    def __init__(self, registry: StandInRegistry) -> None:
        super().__init__(registry)
        self.graph = registry.get(GraphStandIn)
        self.containers: dict[str, Container] = {}
        # Publishes the post and answers with the spam block, as Instagram sometimes does.
        self.reports_false_spam_block = False

    def get_routes(self) -> list[BaseRoute]:
        build_route = self.network.build_route
        return [
            build_route("POST", f"{ACCOUNT_PATH}/media", self.create_container),
            build_route("POST", f"{ACCOUNT_PATH}/media_publish", self.publish_container),
            build_route("GET", f"{ACCOUNT_PATH}/media", self.list_media),
        ]

    def authorize_account(self, request: Request) -> str:
        account_id = self.graph.authenticate_request(request).login.instagram_id
        if account_id != request.path_params["account_id"]:
            raise build_refusal(100, 33)
        return account_id

    async def download_file(self, url: str, content_type: str) -> bytes:
        download = await self.downloads.download_file(url)
        if download is None or download.headers["Content-Type"] != content_type:
            raise build_refusal(9004, 2207052)
        return download.content

    async def read_image(self, body: dict[str, Any]) -> FeedMedia:
        content = await self.download_file(body.get("image_url", ""), "image/jpeg")
        image = Image.open(BytesIO(content))
        if image.format != "JPEG":
            raise build_refusal(36001, 2207005)
        if len(content) > 8_000_000:
            raise build_refusal(36000, 2207004)
        if not 0.8 <= image.width / image.height <= 1.91:
            raise build_refusal(36003, 2207009)
        return FeedMedia(len(content), body.get("alt_text", ""))

    async def read_media(self, body: dict[str, Any]) -> list[FeedMedia]:
        if body.get("media_type") == "REELS":
            return [FeedMedia(len(await self.download_file(body["video_url"], "video/mp4")))]
        if body.get("media_type") != "CAROUSEL":
            return [await self.read_image(body)]
        child_ids = body["children"].split(",")
        if not 2 <= len(child_ids) <= 10:
            raise build_refusal(100, 2207028)
        return [self.get_finished_container(child_id).media[0] for child_id in child_ids]

    def get_finished_container(self, container_id: str) -> Container:
        if container_id not in self.containers:
            raise build_refusal(24, 2207008)
        if self.containers[container_id].status_code != "FINISHED":
            raise build_refusal(9007, 2207027)
        return self.containers[container_id]

    async def create_container(self, request: Request) -> Response:
        self.authorize_account(request)
        body = await request.json()
        caption = body.get("caption", "")
        validate_caption(caption)
        container = Container(self.feed.create_id(), caption, await self.read_media(body))
        self.containers[container.id] = container
        self.graph.node_readers[container.id] = partial(self.read_container, container)
        return JSONResponse({"id": container.id})

    def read_container(self, container: Container) -> dict[str, Any]:
        if container.status_code == "IN_PROGRESS":
            container.status_code = STATUS_CODES[self.network.poll_processing(container.id)]
        status = container.status_code
        if status == "ERROR":
            status = "Error: Media upload has failed with error code 2207026"
        return {"status_code": container.status_code, "status": status}

    async def publish_container(self, request: Request) -> Response:
        account_id = self.authorize_account(request)
        container = self.get_finished_container((await request.json())["creation_id"])
        post = FeedPost(
            id=self.feed.create_id(),
            owner_id=account_id,
            text=container.caption,
            media=container.media,
        )
        self.feed.add_post(request, post)
        self.graph.node_readers[post.id] = partial(self.serialize_post, post)
        if self.reports_false_spam_block:
            raise build_refusal(4, 2207051)
        container.status_code = "PUBLISHED"
        return JSONResponse({"id": post.id})

    def serialize_post(self, post: FeedPost) -> dict[str, Any]:
        return {
            "id": post.id,
            "caption": post.text,
            "permalink": self.feed.build_post_url(post.id),
            "timestamp": format_timestamp(post.created_at),
        }

    async def list_media(self, request: Request) -> Response:
        posts = self.feed.list_posts(self.authorize_account(request), "de")
        return build_edge(request, [self.serialize_post(post) for post in posts])
