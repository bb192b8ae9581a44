from dataclasses import dataclass
from typing import Any

from starlette.requests import Request
from starlette.responses import JSONResponse, Response
from starlette.routing import BaseRoute

from dev.standins.base import StandInRegistry
from dev.standins.services.networks.accounts import Login
from dev.standins.services.networks.base import NetworkStandIn, is_next_chunk
from dev.standins.services.networks.conditions import Processing, RefusalError
from dev.standins.services.networks.feed import FeedMedia, FeedPost
from dev.standins.services.networks.oauth import TikTokOAuthStandIn
from weekvoice.core.text import count_utf16_units

API_PATH = "/open.tiktokapis.com/v2"
UPLOAD_PATH = "/open-upload.tiktokapis.com/video/"
MIN_CHUNK_BYTES = 5 * 1024 * 1024
MAX_CHUNK_BYTES = 64_000_000
PRIVACY_LEVELS = ["PUBLIC_TO_EVERYONE", "MUTUAL_FOLLOW_FRIENDS", "SELF_ONLY"]
CREATOR_INFO = {
    "creator_nickname": "Studio Elf",
    "creator_username": "studio.elf",
    "privacy_level_options": PRIVACY_LEVELS,
    "comment_disabled": False,
    "duet_disabled": False,
    "stitch_disabled": True,
    "max_video_post_duration_sec": 180,
}


@dataclass
class Upload:
    open_id: str
    post_info: dict[str, Any]
    video_size: int
    received_count: int = 0
    post: FeedPost | None = None


def build_response(data: dict[str, Any], code: str = "ok", status: int = 200) -> Response:
    return JSONResponse({"data": data, "error": {"code": code, "message": ""}}, status)


def build_refusal(status: int, code: str) -> RefusalError:
    return RefusalError(build_response({}, code, status))


def has_valid_chunks(source: dict[str, int]) -> bool:
    video_size, chunk_size = source["video_size"], source["chunk_size"]
    is_valid_size = min(MIN_CHUNK_BYTES, video_size) <= chunk_size <= MAX_CHUNK_BYTES
    return is_valid_size and source["total_chunk_count"] == video_size // chunk_size > 0


class TikTokStandIn(NetworkStandIn):
    def __init__(self, registry: StandInRegistry) -> None:
        super().__init__(registry)
        self.uploads: dict[str, Upload] = {}

    def get_routes(self) -> list[BaseRoute]:
        build_route = self.network.build_route
        return [
            build_route("GET", f"{API_PATH}/user/info/", self.get_user),
            build_route("POST", f"{API_PATH}/post/publish/creator_info/query/", self.get_creator),
            build_route("POST", f"{API_PATH}/post/publish/video/init/", self.start_upload),
            build_route("PUT", UPLOAD_PATH, self.receive_chunk),
            build_route("POST", f"{API_PATH}/post/publish/status/fetch/", self.get_status),
            build_route("POST", f"{API_PATH}/video/list/", self.list_videos),
        ]

    def authenticate_request(self, request: Request) -> Login:
        grant = self.registry.get(TikTokOAuthStandIn).find_grant(request)
        if grant is None:
            raise build_refusal(401, "access_token_invalid")
        return Login(grant.account)

    async def get_user(self, request: Request) -> Response:
        open_id = self.authenticate_request(request).tiktok_open_id
        user = {"open_id": open_id, "display_name": "Studio Elf", "follower_count": 1840}
        fields = request.query_params.get("fields", "").split(",")
        if not user.keys() >= set(fields):
            raise build_refusal(400, "invalid_params")
        return build_response({"user": {name: user[name] for name in fields}})

    async def get_creator(self, request: Request) -> Response:
        self.authenticate_request(request)
        return build_response(CREATOR_INFO)

    async def start_upload(self, request: Request) -> Response:
        open_id = self.authenticate_request(request).tiktok_open_id
        body = await request.json()
        post_info = body["post_info"]
        if post_info.get("privacy_level") not in PRIVACY_LEVELS:
            raise build_refusal(403, "privacy_level_option_mismatch")
        if (
            count_utf16_units(post_info["title"]) > 2200
            or (post_info["brand_content_toggle"] and post_info["privacy_level"] == "SELF_ONLY")
            or not has_valid_chunks(body["source_info"])
        ):
            raise build_refusal(400, "invalid_params")
        publish_id = self.feed.create_id("v_pub_file~v2-1.")
        self.uploads[publish_id] = Upload(open_id, post_info, body["source_info"]["video_size"])
        upload_url = f"{self.registry.url}{UPLOAD_PATH}?upload_id={publish_id}"
        return build_response({"publish_id": publish_id, "upload_url": upload_url})

    async def receive_chunk(self, request: Request) -> Response:
        upload = self.uploads.get(request.query_params["upload_id"])
        if upload is None:
            return Response(status_code=403)
        if not await is_next_chunk(request, upload.received_count, upload.video_size):
            return Response(status_code=416)
        upload.received_count += len(await request.body())
        if upload.received_count < upload.video_size:
            return Response(status_code=206)
        upload.post = FeedPost(
            id=self.feed.create_id(),
            owner_id=upload.open_id,
            text=upload.post_info["title"],
            media=[FeedMedia(upload.received_count)],
            options=upload.post_info,
        )
        self.feed.add_post(request, upload.post)
        return Response(status_code=201)

    async def get_status(self, request: Request) -> Response:
        self.authenticate_request(request)
        upload = self.uploads.get((await request.json())["publish_id"])
        if upload is None:
            raise build_refusal(400, "invalid_publish_id")
        pending = {"status": "PROCESSING_UPLOAD", "uploaded_bytes": upload.received_count}
        if upload.post is None:
            return build_response(pending)
        match self.network.poll_processing(upload.post.id):
            case Processing.PENDING:
                return build_response(pending)
            case Processing.FAILED:
                return build_response({"status": "FAILED", "fail_reason": "duration_check_failed"})
        is_public = upload.post_info["privacy_level"] == "PUBLIC_TO_EVERYONE"
        post_ids = [int(upload.post.id)] if is_public else []
        return build_response(
            {"status": "PUBLISH_COMPLETE", "publicaly_available_post_id": post_ids}
        )

    async def list_videos(self, request: Request) -> Response:
        posts = self.feed.list_posts(self.authenticate_request(request).tiktok_open_id, "de")
        body = await request.json()
        if body["max_count"] > 20:
            raise build_refusal(400, "invalid_params")
        start = body.get("cursor", 0)
        stop = start + body["max_count"]
        videos = [
            {
                "id": post.id,
                "create_time": int(post.created_at.timestamp()),
                "video_description": post.text[:150],
                "share_url": self.feed.build_post_url(post.id),
            }
            for post in posts[start:stop]
        ]
        return build_response({"videos": videos, "cursor": stop, "has_more": stop < len(posts)})
