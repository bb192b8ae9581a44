from typing import Any

from starlette.requests import Request
from starlette.responses import Response
from starlette.routing import BaseRoute

from dev.standins.base import StandInRegistry
from dev.standins.services.networks import tiktok
from dev.standins.services.networks.base import NetworkStandIn
from dev.standins.services.networks.youtube import YouTubeStandIn
from dev.standins.services.results.audience import AudienceStandIn

MAX_TIKTOK_ID_COUNT = 20


class VideoResultsStandIn(NetworkStandIn):
    """The counts of TikTok and YouTube, which report views and no reach."""

    def __init__(self, registry: StandInRegistry) -> None:
        super().__init__(registry)
        self.audience = registry.get(AudienceStandIn)
        registry.get(YouTubeStandIn).video_part_readers["statistics"] = self.read_youtube_counts

    def get_routes(self) -> list[BaseRoute]:
        path = f"{tiktok.API_PATH}/video/query/"
        return [self.network.build_route("POST", path, self.query_tiktok_videos)]

    def read_youtube_counts(self, video_id: str) -> dict[str, Any]:
        figures = self.audience.get_figures(video_id)
        return {
            "viewCount": str(figures.reach),
            "likeCount": str(figures.reactions),
            "commentCount": str(figures.comments),
        }

    def read_tiktok_counts(self, video_id: str) -> dict[str, Any]:
        figures = self.audience.get_figures(video_id)
        return {
            "id": video_id,
            "view_count": figures.reach,
            "like_count": figures.reactions,
            "comment_count": figures.comments,
        }

    async def query_tiktok_videos(self, request: Request) -> Response:
        self.registry.get(tiktok.TikTokStandIn).authenticate_request(request)
        video_ids = (await request.json())["filters"]["video_ids"]
        has_string_ids = all(isinstance(video_id, str) for video_id in video_ids)
        if not (has_string_ids and 1 <= len(video_ids) <= MAX_TIKTOK_ID_COUNT):
            raise tiktok.build_refusal(400, "invalid_params")
        videos = [self.read_tiktok_counts(video_id) for video_id in video_ids]
        names = request.query_params.get("fields", "").split(",")
        if not videos[0].keys() >= set(names):
            raise tiktok.build_refusal(400, "invalid_params")
        selected_videos = [{name: video[name] for name in names} for video in videos]
        return tiktok.build_response({"videos": selected_videos})
