import re
from typing import Any

from starlette.requests import Request
from starlette.responses import JSONResponse, Response
from starlette.routing import BaseRoute

from dev.standins.base import StandInRegistry
from dev.standins.services.networks.base import NetworkStandIn
from dev.standins.services.networks.linkedin import (
    API_PATH,
    LinkedInStandIn,
    build_collection,
    build_refusal,
)
from dev.standins.services.results.audience import (
    AudienceComment,
    AudienceStandIn,
    Figures,
    compute_follower_count,
    compute_hash,
)
from weekvoice.core.text import count_utf16_units

REST_PATH = f"{API_PATH}/rest"
COMMENTS_PATH = f"{REST_PATH}/socialActions/{{urn}}/comments"
# Both match the raw query, in which Rest.li expects plain parentheses and encoded URNs.
ENTITY_PATTERN = re.compile(r"entity=\((?:share|ugc):[^:()]+\)")
POST_LIST_PATTERN = re.compile(r"(shares|ugcPosts)=List\([^:()]+\)")
COMMENT_URN_PATTERN = re.compile(r"urn:li:comment:\(urn:li:activity:\d+,(.+)\)")


def build_comment_urn(comment: AudienceComment) -> str:
    return f"urn:li:comment:(urn:li:activity:{compute_hash(comment.post_id)},{comment.id})"


class LinkedInResultsStandIn(NetworkStandIn):
    def __init__(self, registry: StandInRegistry) -> None:
        super().__init__(registry)
        self.linkedin = registry.get(LinkedInStandIn)
        self.audience = registry.get(AudienceStandIn)

    def get_routes(self) -> list[BaseRoute]:
        readers = {
            f"{REST_PATH}/memberCreatorPostAnalytics": self.get_member_metric,
            f"{REST_PATH}/organizationalEntityShareStatistics": self.get_share_statistics,
            f"{REST_PATH}/memberFollowersCount": self.get_member_followers,
            f"{REST_PATH}/networkSizes/{{urn}}": self.get_page_followers,
            COMMENTS_PATH: self.list_comments,
        }
        return [
            *(self.network.build_route("GET", path, handler) for path, handler in readers.items()),
            self.network.build_route("POST", COMMENTS_PATH, self.create_reply),
        ]

    async def get_member_metric(self, request: Request) -> Response:
        self.linkedin.authenticate_request(request)
        if not ENTITY_PATTERN.search(request.url.query):
            raise build_refusal(400, "ILLEGAL_ARGUMENT")
        figures = self.audience.get_figures(request.query_params["entity"][:-1].partition(":")[2])
        counts = {
            "MEMBERS_REACHED": figures.reach,
            "REACTION": figures.reactions,
            "COMMENT": figures.comments,
        }
        query_type = request.query_params.get("queryType", "")
        if query_type not in counts:
            raise build_refusal(400, "ILLEGAL_ARGUMENT")
        return build_collection(request, [{"count": counts[query_type], "metricType": query_type}])

    async def get_share_statistics(self, request: Request) -> Response:
        self.linkedin.authorize_author(request, request.query_params["organizationalEntity"])
        match = POST_LIST_PATTERN.search(request.url.query)
        if match is None:
            raise build_refusal(400, "ILLEGAL_ARGUMENT")
        urns = request.query_params[match[1]].removeprefix("List(").removesuffix(")").split(",")
        if any(urn.startswith("urn:li:ugcPost:") != (match[1] == "ugcPosts") for urn in urns):
            raise build_refusal(400, "INVALID_URN_TYPE")
        elements = [
            {
                match[1].removesuffix("s"): urn,
                "totalShareStatistics": {
                    "uniqueImpressionsCount": figures.reach,
                    "likeCount": figures.reactions,
                    "commentCount": figures.comments,
                },
            }
            for urn in urns
            if (figures := self.audience.get_figures(urn)) != Figures(0, 0, 0)
        ]
        return JSONResponse({"elements": elements})

    async def get_member_followers(self, request: Request) -> Response:
        urn = self.linkedin.authenticate_request(request).linkedin_member_urn
        return build_collection(request, [{"memberFollowersCount": compute_follower_count(urn)}])

    async def get_page_followers(self, request: Request) -> Response:
        self.linkedin.authenticate_request(request)
        if request.query_params.get("edgeType") != "COMPANY_FOLLOWED_BY_MEMBER":
            raise build_refusal(400, "ILLEGAL_ARGUMENT")
        return JSONResponse({"firstDegreeSize": compute_follower_count(request.path_params["urn"])})

    def find_comment(self, urn: str) -> AudienceComment | None:
        match = COMMENT_URN_PATTERN.fullmatch(urn)
        return self.audience.find_comment(match[1]) if match else None

    def serialize_comment(self, comment: AudienceComment) -> dict[str, Any]:
        body = {
            "id": comment.id,
            "commentUrn": build_comment_urn(comment),
            "actor": comment.owner_id or f"urn:li:person:{compute_hash(comment.author)}",
            "message": {"text": comment.text},
            "created": {"time": int(comment.created_at.timestamp() * 1000)},
        }
        if replies := self.audience.list_replies(comment):
            body["commentsSummary"] = {"aggregatedTotalComments": len(replies)}
        return body

    async def list_comments(self, request: Request) -> Response:
        self.linkedin.authenticate_request(request)
        urn = request.path_params["urn"]
        if parent := self.find_comment(urn):
            comments = self.audience.list_replies(parent)
        else:
            comments = [item for item in self.audience.list_comments(urn) if not item.parent_id]
        if not comments:
            raise build_refusal(404, "NOT_FOUND")
        return build_collection(request, [self.serialize_comment(item) for item in comments])

    async def create_reply(self, request: Request) -> Response:
        body, urn = await request.json(), request.path_params["urn"]
        self.linkedin.authorize_author(request, body["actor"])
        parent, text = self.find_comment(urn), body["message"]["text"]
        if parent is None:
            raise build_refusal(404, "NOT_FOUND")
        if parent.parent_id or (body.get("parentComment"), body["object"]) != (urn, parent.post_id):
            raise build_refusal(400, "ILLEGAL_ARGUMENT")
        if count_utf16_units(text) > 1250:
            raise build_refusal(400, "FIELD_LENGTH_TOO_LONG")
        reply = self.audience.add_reply(request, parent, body["actor"], text)
        return JSONResponse(self.serialize_comment(reply), 201, {"x-restli-id": reply.id})
