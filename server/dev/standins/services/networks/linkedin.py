import re
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from typing import Any

from starlette.requests import Request
from starlette.responses import JSONResponse, Response
from starlette.routing import BaseRoute

from dev.standins.base import StandInRegistry
from dev.standins.services.networks.accounts import Login
from dev.standins.services.networks.base import NetworkStandIn
from dev.standins.services.networks.conditions import Processing, RefusalError
from dev.standins.services.networks.feed import FeedMedia, FeedPost
from dev.standins.services.networks.oauth import LinkedInOAuthStandIn
from weekvoice.core.text import count_utf16_units

API_PATH = "/api.linkedin.com"
UPLOAD_PATH = "/www.linkedin.com/dms-uploads"
OLDEST_VERSION = "202602"
VIDEO_PART_BYTES = 4 * 1024 * 1024
DUPLICATE_WINDOW = timedelta(minutes=10)
REQUIRED_POST_FIELDS = {"author", "commentary", "visibility", "lifecycleState", "distribution"}
MEDIA_STATUSES = {
    Processing.PENDING: "PROCESSING",
    Processing.FINISHED: "AVAILABLE",
    Processing.FAILED: "PROCESSING_FAILED",
}
READABLE_PREFIX_PATTERN = re.compile(r"(?:\\.|#\w|[^\\|{}@\[\]()<>#*_~])*", re.DOTALL)


@dataclass
class Upload:
    owner: str
    part_sizes: dict[str, int] = field(default_factory=dict)
    is_complete: bool = False


def build_refusal(status: int, code: str, message: str = "") -> RefusalError:
    body = {"status": status, "code": code, "message": message or code}
    return RefusalError(JSONResponse(body, status))


def build_collection(request: Request, elements: list[dict[str, Any]]) -> Response:
    start = int(request.query_params.get("start", 0))
    count = int(request.query_params.get("count", 10))
    next_url = request.url.include_query_params(start=start + count)
    next_link = {"rel": "next", "href": f"{next_url.path.removeprefix(API_PATH)}?{next_url.query}"}
    links = [next_link] if start + count < len(elements) else []
    paging = {"start": start, "count": count, "total": len(elements), "links": links}
    return JSONResponse({"elements": elements[start : start + count], "paging": paging})


def render_commentary(commentary: str) -> str:
    """Drops everything from the first unescaped reserved character, as LinkedIn does."""
    return re.sub(r"\\(.)", r"\1", READABLE_PREFIX_PATTERN.findall(commentary)[0])


def serialize_post(post: FeedPost) -> dict[str, Any]:
    commentary = post.options.get("commentary", post.text)
    return {
        "id": post.id,
        "commentary": re.sub(r"(?<!\\)#([^\W_]+)", r"{hashtag|\\#|\1}", commentary),
        "createdAt": int(post.created_at.timestamp() * 1000),
    }


class LinkedInStandIn(NetworkStandIn):
    def __init__(self, registry: StandInRegistry) -> None:
        super().__init__(registry)
        self.uploads: dict[str, Upload] = {}

    def get_routes(self) -> list[BaseRoute]:
        build_route = self.network.build_route
        return [
            build_route("POST", f"{API_PATH}/rest/posts", self.create_post),
            build_route("GET", f"{API_PATH}/rest/posts", self.list_posts),
            build_route("GET", f"{API_PATH}/v2/me", self.get_member),
            build_route("GET", f"{API_PATH}/v2/userinfo", self.get_user_info),
            build_route("GET", f"{API_PATH}/rest/organizationAcls", self.list_roles),
            build_route("GET", f"{API_PATH}/rest/organizationsLookup", self.get_organizations),
            build_route("POST", f"{API_PATH}/rest/images", self.start_image_upload),
            build_route("POST", f"{API_PATH}/rest/videos", self.run_video_action),
            build_route("GET", f"{API_PATH}/rest/images/{{urn}}", self.get_media_status),
            build_route("GET", f"{API_PATH}/rest/videos/{{urn}}", self.get_media_status),
            build_route("PUT", f"{UPLOAD_PATH}/{{urn}}/{{offset}}", self.receive_bytes),
        ]

    def authenticate_request(self, request: Request) -> Login:
        grant = self.registry.get(LinkedInOAuthStandIn).find_grant(request)
        if grant is None:
            raise build_refusal(401, "REVOKED_ACCESS_TOKEN")
        if "/rest/" in request.url.path:
            if request.headers.get("X-Restli-Protocol-Version") != "2.0.0":
                raise build_refusal(400, "ILLEGAL_ARGUMENT")
            if request.headers.get("Linkedin-Version", "") < OLDEST_VERSION:
                raise build_refusal(426, "NONEXISTENT_VERSION")
        return Login(grant.account)

    def authorize_author(self, request: Request, author_urn: str) -> None:
        login = self.authenticate_request(request)
        if author_urn not in (login.linkedin_member_urn, *login.linkedin_pages):
            raise build_refusal(403, "ACCESS_DENIED")

    def get_member_id(self, request: Request) -> str:
        return self.authenticate_request(request).linkedin_member_urn.rpartition(":")[2]

    async def get_member(self, request: Request) -> Response:
        names = {"localizedFirstName": "Mara", "localizedLastName": "Lindqvist"}
        return JSONResponse({"id": self.get_member_id(request), **names})

    async def get_user_info(self, request: Request) -> Response:
        return JSONResponse({"sub": self.get_member_id(request), "name": "Mara Lindqvist"})

    async def list_roles(self, request: Request) -> Response:
        first_urn, second_urn = self.authenticate_request(request).linkedin_pages
        roles = [
            {"organization": first_urn, "role": "ADMINISTRATOR"},
            {"organizationTarget": second_urn, "role": "CONTENT_ADMINISTRATOR"},
            {"organization": "urn:li:organization:1", "role": "ANALYST"},
        ]
        return build_collection(request, roles)

    async def get_organizations(self, request: Request) -> Response:
        pages = self.authenticate_request(request).linkedin_pages
        results = {
            page_id: {"id": int(page_id), "localizedName": name}
            for page_id in re.findall(r"\d+", request.query_params["ids"])
            if (name := pages.get(f"urn:li:organization:{page_id}"))
        }
        return JSONResponse({"results": results, "statuses": {}, "errors": {}})

    def create_upload(self, request: Request, kind: str, owner: str) -> str:
        self.authorize_author(request, owner)
        media_urn = self.feed.create_id(f"urn:li:{kind}:")
        self.uploads[media_urn] = Upload(owner)
        return media_urn

    async def start_image_upload(self, request: Request) -> Response:
        fields = (await request.json())["initializeUploadRequest"]
        image_urn = self.create_upload(request, "image", fields["owner"])
        upload_url = f"{self.registry.url}{UPLOAD_PATH}/{image_urn}/0"
        return JSONResponse({"value": {"image": image_urn, "uploadUrl": upload_url}})

    async def run_video_action(self, request: Request) -> Response:
        action = request.query_params["action"]
        fields = (await request.json())[f"{action}Request"]
        if action == "finalizeUpload":
            return self.finalize_video(request, fields)
        video_urn = self.create_upload(request, "video", fields["owner"])
        parts = [
            {
                "uploadUrl": f"{self.registry.url}{UPLOAD_PATH}/{video_urn}/{offset}",
                "firstByte": offset,
                "lastByte": min(offset + VIDEO_PART_BYTES, fields["fileSizeBytes"]) - 1,
            }
            for offset in range(0, fields["fileSizeBytes"], VIDEO_PART_BYTES)
        ]
        value = {"video": video_urn, "uploadToken": "", "uploadInstructions": parts}
        return JSONResponse({"value": value})

    def finalize_video(self, request: Request, fields: dict[str, Any]) -> Response:
        upload = self.uploads[fields["video"]]
        self.authorize_author(request, upload.owner)
        if fields["uploadedPartIds"] != list(upload.part_sizes):
            raise build_refusal(400, "INVALID_UPLOAD_PART_IDS")
        upload.is_complete = True
        return Response()

    async def receive_bytes(self, request: Request) -> Response:
        media_urn = request.path_params["urn"]
        is_image = media_urn.startswith("urn:li:image:")
        if is_image != ("Authorization" in request.headers):
            raise build_refusal(400, "INVALID_AUTHORIZATION")
        part_id = f"part-{request.path_params['offset']}"
        self.uploads[media_urn].part_sizes[part_id] = len(await request.body())
        self.uploads[media_urn].is_complete = is_image
        return Response(status_code=201, headers={"ETag": f'"{part_id}"'})

    def poll_media_status(self, media_urn: str) -> str:
        if not self.uploads[media_urn].is_complete:
            return "WAITING_UPLOAD"
        return MEDIA_STATUSES[self.network.poll_processing(media_urn)]

    async def get_media_status(self, request: Request) -> Response:
        self.authenticate_request(request)
        return JSONResponse({"status": self.poll_media_status(request.path_params["urn"])})

    def read_media(self, item: dict[str, str], author_urn: str) -> FeedMedia:
        upload = self.uploads.get(item["id"])
        if upload is None or upload.owner != author_urn:
            raise build_refusal(400, "INVALID_URN_TYPE")
        if self.poll_media_status(item["id"]) != "AVAILABLE":
            raise build_refusal(400, "MEDIA_ASSET_WAITING_UPLOAD")
        return FeedMedia(sum(upload.part_sizes.values()), item.get("altText", ""))

    def read_content(self, content: dict[str, Any], author_urn: str) -> list[FeedMedia]:
        items = [content["media"]] if "media" in content else []
        if "multiImage" in content:
            items = content["multiImage"]["images"]
            if not 2 <= len(items) <= 20:
                raise build_refusal(422, "INVALID_VALUE_FOR_FIELD")
        return [self.read_media(item, author_urn) for item in items]

    def refuse_duplicate(self, post: FeedPost) -> None:
        for other in self.feed.posts_by_owner[post.owner_id]:
            is_identical = (other.text, other.media) == (post.text, post.media)
            if is_identical and other.created_at > datetime.now(UTC) - DUPLICATE_WINDOW:
                raise build_refusal(422, "DUPLICATE_POST", f"Content is a duplicate of {other.id}")

    async def create_post(self, request: Request) -> Response:
        body = await request.json()
        if not body.keys() >= REQUIRED_POST_FIELDS:
            raise build_refusal(400, "MISSING_FIELD")
        self.authorize_author(request, body["author"])
        post = FeedPost(
            id=self.feed.create_id("urn:li:share:"),
            owner_id=body["author"],
            text=render_commentary(body["commentary"]),
            media=self.read_content(body.get("content", {}), body["author"]),
            options={"commentary": body["commentary"]},
        )
        if count_utf16_units(post.text) > 3000:
            raise build_refusal(400, "FIELD_LENGTH_TOO_LONG")
        if self.network.conditions.refuses_duplicates:
            self.refuse_duplicate(post)
        self.feed.add_post(request, post)
        return Response(status_code=201, headers={"x-restli-id": post.id})

    async def list_posts(self, request: Request) -> Response:
        author_urn = request.query_params["author"]
        if author_urn not in self.authenticate_request(request).linkedin_pages:
            raise build_refusal(403, "ACCESS_DENIED")
        posts = self.feed.list_posts(author_urn, "en", "urn:li:share:")
        return build_collection(request, [serialize_post(post) for post in posts])
