from collections.abc import Sequence

from weekvoice.integrations.networks.statistics import PostFigures, StatisticsAdapter
from weekvoice.integrations.networks.types import ChannelAccess
from weekvoice.integrations.networks.youtube.client import ItemList, YouTubeClient
from weekvoice.integrations.responses import CamelCaseModel


class VideoCounts(CamelCaseModel):
    view_count: int | None = None
    like_count: int | None = None
    comment_count: int | None = None


class Video(CamelCaseModel):
    id: str
    statistics: VideoCounts


class ChannelCounts(CamelCaseModel):
    subscriber_count: int | None = None
    hidden_subscriber_count: bool = False


class Channel(CamelCaseModel):
    statistics: ChannelCounts


class YouTubeStatistics(StatisticsAdapter):
    has_reach = False
    batch_size = 50
    # All customers share the project's 10,000 units a day, and a batch costs one.
    daily_batch_limit = 20

    def fetch_figures(
        self, access: ChannelAccess, post_ids: Sequence[str]
    ) -> dict[str, PostFigures]:
        videos = YouTubeClient(access.access_token).fetch_list(
            "/videos", ItemList[Video], part="statistics", id=",".join(post_ids)
        )
        return {
            video.id: PostFigures(
                views=video.statistics.view_count,
                reactions=video.statistics.like_count,
                comments=video.statistics.comment_count,
            )
            for video in videos.items
        }

    def fetch_follower_count(self, access: ChannelAccess) -> int | None:
        channels = YouTubeClient(access.access_token).fetch_list(
            "/channels", ItemList[Channel], part="statistics", mine="true"
        )
        counts = channels.items[0].statistics if channels.items else ChannelCounts()
        return None if counts.hidden_subscriber_count else counts.subscriber_count
