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
from dev.standins.services.oauth.google import GoogleOAuthStandIn, build_google_error

API_PATH = "/www.googleapis.com/youtube/v3"
UPLOAD_PATH = "/www.googleapis.com/upload/youtube/v3/videos"
CHUNK_MULTIPLE = 256 * 1024
UPLOAD_STATUSES = {
    Processing.PENDING: "uploaded",
    Processing.FINISHED: "processed",
    Processing.FAILED: "failed",
}


@dataclass
class Upload:
    resource: dict[str, Any]
    total_count: int
    received_count: int = 0
    post: FeedPost | None = None

    def build_response(self) -> Response:
        if self.post:
            return JSONResponse({"id": self.post.id, **self.resource})
        headers = {"Range": f"bytes=0-{self.received_count - 1}"} if self.received_count else {}
        return Response(status_code=308, headers=headers)


def build_refusal(status: int, reason: str) -> RefusalError:
    return RefusalError(build_google_error(status, reason))


def validate_snippet(snippet: dict[str, Any]) -> None:
    title, description = snippet.get("title", ""), snippet.get("description", "")
    if not 1 <= len(title) <= 100 or set(title) & set("<>"):
        raise build_refusal(400, "invalidTitle")
    if len(description.encode()) > 5000 or set(description) & set("<>"):
        raise build_refusal(400, "invalidDescription")


class YouTubeStandIn(NetworkStandIn):
    """Another stand-in serves a `part` of `GET /videos` by adding it to `video_part_readers`."""

    def __init__(self, registry: StandInRegistry) -> None:
        super().__init__(registry)
        self.uploads: dict[str, Upload] = {}
        self.video_part_readers = {"status": self.read_video_status}

    def get_routes(self) -> list[BaseRoute]:
        build_route = self.network.build_route
        return [
            build_route("GET", f"{API_PATH}/channels", self.list_channels),
            build_route("GET", f"{API_PATH}/videos", self.list_videos),
            build_route("GET", f"{API_PATH}/playlistItems", self.list_playlist_items),
            build_route("POST", UPLOAD_PATH, self.start_upload),
            build_route("PUT", UPLOAD_PATH, self.receive_chunk),
        ]

    def authenticate_request(self, request: Request) -> Login:
        grant = self.registry.get(GoogleOAuthStandIn).find_grant(request)
        if grant is None:
            raise build_refusal(401, "authError")
        return Login(grant.account)

    async def list_channels(self, request: Request) -> Response:
        login = self.authenticate_request(request)
        parts = {
            "snippet": {"title": "Studio Elf", "publishedAt": "2021-03-04T10:00:00Z"},
            "contentDetails": {"relatedPlaylists": {"uploads": login.youtube_playlist_id}},
            "statistics": {"subscriberCount": "612", "hiddenSubscriberCount": False},
        }
        channel = {name: parts[name] for name in request.query_params["part"].split(",")}
        return JSONResponse({"items": [{"id": login.youtube_channel_id, **channel}]})

    def read_video_status(self, video_id: str) -> dict[str, Any]:
        return {"uploadStatus": UPLOAD_STATUSES[self.network.poll_processing(video_id)]}

    async def list_videos(self, request: Request) -> Response:
        self.authenticate_request(request)
        names = request.query_params["part"].split(",")
        items = [
            {"id": video_id, **{name: self.video_part_readers[name](video_id) for name in names}}
            for video_id in request.query_params["id"].split(",")
        ]
        return JSONResponse({"items": items})

    async def list_playlist_items(self, request: Request) -> Response:
        login = self.authenticate_request(request)
        posts = self.feed.list_posts(login.youtube_channel_id, "de")
        if request.query_params["playlistId"] != login.youtube_playlist_id or not posts:
            raise build_refusal(404, "playlistNotFound")
        start = int(request.query_params.get("pageToken", 0))
        stop = start + int(request.query_params.get("maxResults", 5))
        items = [
            {
                "snippet": {
                    "title": post.text[:100],
                    "description": post.text,
                    "publishedAt": post.created_at.isoformat(),
                },
                "contentDetails": {"videoId": post.id},
            }
            for post in posts[start:stop]
        ]
        paging = {"nextPageToken": str(stop)} if stop < len(posts) else {}
        return JSONResponse({"items": items, **paging})

    async def start_upload(self, request: Request) -> Response:
        self.authenticate_request(request)
        resource = await request.json()
        validate_snippet(resource["snippet"])
        upload_id = self.feed.create_id()
        self.uploads[upload_id] = Upload(resource, int(request.headers["X-Upload-Content-Length"]))
        location = f"{self.registry.url}{UPLOAD_PATH}?upload_id={upload_id}"
        return Response(headers={"Location": location})

    async def receive_chunk(self, request: Request) -> Response:
        login = self.authenticate_request(request)
        upload = self.uploads.get(request.query_params["upload_id"])
        if upload is None:
            return Response(status_code=404)
        if not await is_next_chunk(request, upload.received_count, upload.total_count):
            return upload.build_response()
        chunk_size = len(await request.body())
        is_last = upload.received_count + chunk_size == upload.total_count
        if not is_last and chunk_size % CHUNK_MULTIPLE:
            raise build_refusal(400, "badRequest")
        upload.received_count += chunk_size
        if is_last:
            upload.post = FeedPost(
                id=self.feed.create_id("v"),
                owner_id=login.youtube_channel_id,
                text=upload.resource["snippet"]["description"],
                media=[FeedMedia(upload.received_count)],
                options=upload.resource,
            )
            self.feed.add_post(request, upload.post)
        return upload.build_response()
