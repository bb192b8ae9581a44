from abc import abstractmethod
from collections.abc import Sequence

from pydantic import BaseModel

from weekvoice.integrations.networks.meta.client import Edge, GraphClient
from weekvoice.integrations.networks.statistics import (
    PostFigures,
    StatisticsAdapter,
    fetch_unless_refused,
)
from weekvoice.integrations.networks.types import ChannelAccess


class InsightValue(BaseModel):
    value: int | None = None


class Insight(BaseModel):
    period: str = "lifetime"
    values: list[InsightValue] = []
    total_value: InsightValue = InsightValue()


class Summary(BaseModel):
    total_count: int | None = None


class SummarizedEdge(BaseModel):
    summary: Summary = Summary()


class PagePostCounts(BaseModel):
    reactions: SummarizedEdge = SummarizedEdge()
    comments: SummarizedEdge = SummarizedEdge()


class MediaCounts(BaseModel):
    """`like_count` is absent where the owner hides it."""

    like_count: int | None = None
    comments_count: int | None = None


class Followers(BaseModel):
    followers_count: int | None = None


def fetch_insight(client: GraphClient, post_id: str, metric: str) -> int | None:
    """Requests one metric alone, because an invalid one fails every metric of its request."""
    insights = fetch_unless_refused(
        client.fetch_node, f"/{post_id}/insights", Edge[Insight], metric=metric
    )
    for insight in insights.data if insights else []:
        if insight.period == "lifetime":
            return (insight.values[0] if insight.values else insight.total_value).value
    return None


class MetaStatistics(StatisticsAdapter):
    daily_batch_limit = 200

    @abstractmethod
    def fetch_post_figures(self, client: GraphClient, post_id: str) -> PostFigures: ...

    def fetch_figures(
        self, access: ChannelAccess, post_ids: Sequence[str]
    ) -> dict[str, PostFigures]:
        client = GraphClient(access.access_token)
        return {post_id: self.fetch_post_figures(client, post_id) for post_id in post_ids}

    def fetch_follower_count(self, access: ChannelAccess) -> int | None:
        account = GraphClient(access.access_token).fetch_node(
            f"/{access.external_id}", Followers, fields="followers_count"
        )
        return account.followers_count


class FacebookStatistics(MetaStatistics):
    def fetch_post_figures(self, client: GraphClient, post_id: str) -> PostFigures:
        fields = "comments.limit(0).summary(true),reactions.limit(0).summary(true)"
        counts = fetch_unless_refused(
            client.fetch_node, f"/{post_id}", PagePostCounts, fields=fields
        )
        return PostFigures(
            reach=fetch_insight(client, post_id, "post_total_media_view_unique"),
            reactions=counts.reactions.summary.total_count if counts else None,
            comments=counts.comments.summary.total_count if counts else None,
        )


class InstagramStatistics(MetaStatistics):
    def fetch_post_figures(self, client: GraphClient, post_id: str) -> PostFigures:
        counts = fetch_unless_refused(
            client.fetch_node, f"/{post_id}", MediaCounts, fields="like_count,comments_count"
        )
        return PostFigures(
            reach=fetch_insight(client, post_id, "reach"),
            reactions=counts.like_count if counts else None,
            comments=counts.comments_count if counts else None,
        )
