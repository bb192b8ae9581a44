import re
from typing import Any

from starlette.requests import Request
from starlette.responses import JSONResponse, Response
from starlette.routing import BaseRoute

from dev.standins.services.networks.accounts import Login
from dev.standins.services.networks.base import NetworkStandIn
from dev.standins.services.networks.conditions import Processing, RefusalError
from dev.standins.services.networks.feed import FeedMedia, FeedPost
from dev.standins.services.networks.oauth import BufferOAuthStandIn
from weekvoice.core.text import count_utf16_units

ROOT_FIELD_PATTERN = re.compile(r"\{\s*(\w+)")
TEXT_LIMITS = {"linkedin": 3000, "instagram": 2196, "twitter": 280, "pinterest": 500}
POST_STATUSES = {
    Processing.PENDING: "sending",
    Processing.FINISHED: "sent",
    Processing.FAILED: "error",
}


def build_refusal(code: str, status: int = 200) -> RefusalError:
    body = {"data": None, "errors": [{"message": code, "extensions": {"code": code}}]}
    return RefusalError(JSONResponse(body, status))


def is_valid_post(post_input: dict[str, Any], service: str) -> bool:
    if count_utf16_units(post_input["text"]) > TEXT_LIMITS[service]:
        return False
    metadata = post_input.get("metadata", {}).get(service, {})
    required_keys = {"instagram": {"type", "shouldShareToFeed"}, "pinterest": {"boardServiceId"}}
    if service in required_keys:
        return bool(post_input["assets"]) and metadata.keys() >= required_keys[service]
    return bool(post_input["text"] or post_input["assets"])


def list_channels(login: Login) -> list[dict[str, Any]]:
    return [
        {
            "id": channel_id,
            "name": "nordlicht",
            "service": service,
            "type": "business" if service == "instagram" else "profile",
            "isDisconnected": False,
            "isLocked": False,
        }
        for channel_id, service in login.buffer_services.items()
    ]


class BufferStandIn(NetworkStandIn):
    """Resolves an operation by its root field and ignores the selection."""

    def get_routes(self) -> list[BaseRoute]:
        return [self.network.build_route("POST", "/api.buffer.com", self.execute_operation)]

    def authenticate_request(self, request: Request) -> Login:
        grant = self.registry.get(BufferOAuthStandIn).find_grant(request)
        if grant is None:
            raise build_refusal("UNAUTHENTICATED", 401)
        return Login(grant.account)

    async def execute_operation(self, request: Request) -> Response:
        body = await request.json()
        root_field = ROOT_FIELD_PATTERN.findall(body["query"])[0]
        value = await self.resolve_field(request, root_field, body["variables"])
        return JSONResponse({"data": {root_field: value}})

    async def resolve_field(self, request: Request, name: str, variables: dict[str, Any]) -> Any:
        login = self.authenticate_request(request)
        arguments = variables.get("input", {})
        is_own_organization = arguments.get("organizationId") == login.buffer_organization_id
        match name:
            case "account":
                return {"organizations": [{"id": login.buffer_organization_id}]}
            case "channels" if is_own_organization:
                return list_channels(login)
            case "posts" if is_own_organization:
                return self.list_posts(variables)
            case "post":
                return self.get_post(arguments["id"])
            case "createPost":
                return await self.create_post(request, login, arguments)
        raise build_refusal("FORBIDDEN")

    def serialize_post(self, post: FeedPost, status: str) -> dict[str, Any]:
        return {
            "id": post.id,
            "status": status,
            "text": post.text,
            "createdAt": post.created_at.isoformat(),
            "externalLink": self.feed.build_post_url(post.id) if status == "sent" else None,
        }

    async def read_asset(self, asset: dict[str, Any]) -> FeedMedia | None:
        (source,) = asset.values()
        download = await self.downloads.download_file(source["url"])
        alt_text = source.get("metadata", {}).get("altText", "")
        return FeedMedia(len(download.content), alt_text) if download else None

    async def create_post(
        self, request: Request, login: Login, post_input: dict[str, Any]
    ) -> dict[str, Any]:
        service = login.buffer_services.get(post_input["channelId"])
        if service is None:
            return {"__typename": "NotFoundError"}
        media = [await self.read_asset(asset) for asset in post_input["assets"]]
        if not all(media) or not is_valid_post(post_input, service):
            return {"__typename": "InvalidInputError"}
        post = FeedPost(
            id=self.feed.create_id(),
            owner_id=post_input["channelId"],
            text=post_input["text"],
            media=list(filter(None, media)),
            options={name: post_input[name] for name in ("mode", "schedulingType")},
        )
        self.feed.add_post(request, post)
        return {"__typename": "PostActionSuccess", "post": self.serialize_post(post, "sending")}

    def get_post(self, post_id: str) -> dict[str, Any]:
        post = next((post for post in self.feed.posts if post.id == post_id), None)
        if post is None:
            raise build_refusal("NOT_FOUND")
        return self.serialize_post(post, POST_STATUSES[self.network.poll_processing(post_id)])

    def list_posts(self, variables: dict[str, Any]) -> dict[str, Any]:
        (channel_id,) = variables["input"]["filter"]["channelIds"]
        posts = self.feed.list_posts(channel_id, "en")
        start = int(variables.get("after") or 0)
        stop = start + variables["first"]
        return {
            "edges": [{"node": self.serialize_post(post, "sent")} for post in posts[start:stop]],
            "pageInfo": {"hasNextPage": stop < len(posts), "endCursor": str(stop)},
        }
