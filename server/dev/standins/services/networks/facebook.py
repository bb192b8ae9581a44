from functools import partial
from typing import Any

from starlette.datastructures import UploadFile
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

PAGE_PATH = f"{GRAPH_PATH}/{{page_id}}"
MAX_PHOTO_BYTES = 10_000_000
VIDEO_STATUSES = {
    Processing.PENDING: "processing",
    Processing.FINISHED: "ready",
    Processing.FAILED: "error",
}


class FacebookStandIn(NetworkStandIn):
    def __init__(self, registry: StandInRegistry) -> None:
        super().__init__(registry)
        self.graph = registry.get(GraphStandIn)
        self.photos: dict[str, FeedMedia] = {}

    def get_routes(self) -> list[BaseRoute]:
        build_route = self.network.build_route
        return [
            build_route("POST", f"{PAGE_PATH}/feed", self.create_post),
            build_route("GET", f"{PAGE_PATH}/published_posts", self.list_posts),
            build_route("POST", f"{PAGE_PATH}/photos", self.upload_photo),
            build_route("POST", f"{PAGE_PATH}/videos", self.create_video),
            build_route("GET", f"{PAGE_PATH}/videos", self.list_videos),
        ]

    def authorize_page(self, request: Request) -> str:
        """Returns the page id. A user token or another page's token is refused."""
        page_id = self.graph.authenticate_request(request).page_id
        if page_id != request.path_params["page_id"]:
            raise build_refusal(200)
        return page_id

    async def upload_photo(self, request: Request) -> Response:
        self.authorize_page(request)
        async with request.form() as form:
            source = form.get("source")
            if not isinstance(source, UploadFile) or form.get("published") != "false":
                raise build_refusal(100)
            photo = FeedMedia(len(await source.read()), str(form.get("alt_text_custom", "")))
        if photo.byte_count > MAX_PHOTO_BYTES:
            raise build_refusal(100, 1366046)
        photo_id = self.feed.create_id()
        self.photos[photo_id] = photo
        return JSONResponse({"id": photo_id})

    async def create_post(self, request: Request) -> Response:
        page_id = self.authorize_page(request)
        body = await request.json()
        text = body.get("message", "")
        photos = [self.photos[item["media_fbid"]] for item in body.get("attached_media", [])]
        if not (text or photos) or count_utf16_units(text) > 63206:
            raise build_refusal(100)
        previous_post = self.feed.list_posts(page_id, "en")[0]
        is_repeated = (previous_post.text, previous_post.media) == (text, photos)
        if is_repeated and self.network.conditions.refuses_duplicates:
            raise build_refusal(506)
        post_id = self.feed.create_id(f"{page_id}_")
        self.feed.add_post(request, FeedPost(id=post_id, owner_id=page_id, text=text, media=photos))
        return JSONResponse({"id": post_id})

    async def list_posts(self, request: Request) -> Response:
        page_id = self.authorize_page(request)
        items = [
            {"id": post.id, "message": post.text, "created_time": format_timestamp(post.created_at)}
            for post in self.feed.list_posts(page_id, "en", f"{page_id}_")
        ]
        return build_edge(request, items)

    async def create_video(self, request: Request) -> Response:
        page_id = self.authorize_page(request)
        body = await request.json()
        download = await self.downloads.download_file(body["file_url"])
        if download is None:
            raise build_refusal(389, 1363057)
        video_id = self.feed.create_id()
        post = FeedPost(
            id=self.feed.create_id(f"{page_id}_"),
            owner_id=page_id,
            text=body.get("description", ""),
            media=[FeedMedia(len(download.content))],
            options={"video_id": video_id},
        )
        self.feed.add_post(request, post)
        self.graph.node_readers[video_id] = partial(self.read_video, post)
        return JSONResponse({"id": video_id})

    def read_video(self, post: FeedPost) -> dict[str, Any]:
        processing = self.network.poll_processing(post.id)
        story_id = post.id.partition("_")[2] if processing == Processing.FINISHED else None
        return {"status": {"video_status": VIDEO_STATUSES[processing]}, "post_id": story_id}

    async def list_videos(self, request: Request) -> Response:
        items = [
            {
                "id": post.options["video_id"],
                "description": post.text,
                "created_time": format_timestamp(post.created_at),
            }
            for post in self.feed.list_posts(self.authorize_page(request), "en")
            if "video_id" in post.options
        ]
        return build_edge(request, items)
