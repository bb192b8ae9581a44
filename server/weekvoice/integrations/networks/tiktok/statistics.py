from collections.abc import Sequence

from pydantic import BaseModel

from weekvoice.integrations.networks.statistics import (
    PostFigures,
    StatisticsAdapter,
    fetch_unless_refused,
)
from weekvoice.integrations.networks.tiktok.client import Envelope, TikTokClient
from weekvoice.integrations.networks.types import ChannelAccess


class VideoCounts(BaseModel):
    id: str
    view_count: int | None = None
    like_count: int | None = None
    comment_count: int | None = None


class VideoQuery(BaseModel):
    videos: list[VideoCounts] = []


class UserCounts(BaseModel):
    follower_count: int | None = None


class UserInfo(BaseModel):
    user: UserCounts


class TikTokStatistics(StatisticsAdapter):
    has_reach = False
    batch_size = 20
    daily_batch_limit = 100

    def fetch_figures(
        self, access: ChannelAccess, post_ids: Sequence[str]
    ) -> dict[str, PostFigures]:
        result = fetch_unless_refused(
            TikTokClient(access.access_token).send_request,
            "POST",
            "/video/query/",
            Envelope[VideoQuery],
            fields="id,view_count,like_count,comment_count",
            json={"filters": {"video_ids": list(post_ids)}},
        )
        return {
            video.id: PostFigures(
                views=video.view_count, reactions=video.like_count, comments=video.comment_count
            )
            for video in (result.videos if result else [])
        }

    def fetch_follower_count(self, access: ChannelAccess) -> int | None:
        info = TikTokClient(access.access_token).send_request(
            "GET", "/user/info/", Envelope[UserInfo], fields="follower_count"
        )
        return info.user.follower_count
