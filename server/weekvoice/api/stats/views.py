from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from weekvoice.api.common.views import WorkspaceView
from weekvoice.api.stats.serializers import (
    PostResultPageSerializer,
    PostStatsQuerySerializer,
    StatsQuerySerializer,
    StatsSerializer,
)
from weekvoice.brands.models import Channel
from weekvoice.stats.periods import get_preceding_period
from weekvoice.stats.post_results import list_post_results
from weekvoice.stats.rankings import compute_rankings
from weekvoice.stats.selectors import get_recent_period, list_measured_channels
from weekvoice.stats.totals import compute_totals
from weekvoice.workspaces.models import Membership

PAGE_SIZE = 20
STATS_TAGS = ["stats", "channels", "analytics"]


def select_channels(membership: Membership, query: dict[str, Any]) -> list[Channel]:
    channels = list_measured_channels(membership.workspace_id)
    if "brand_id" in query:
        channels = channels.filter(brand_id=query["brand_id"])
    if "channel_id" in query:
        channels = channels.filter(id=query["channel_id"])
    return list(channels)


class StatsView(WorkspaceView):
    @extend_schema(
        operation_id="getStats",
        tags=STATS_TAGS,
        parameters=[StatsQuerySerializer],
        responses=StatsSerializer,
    )
    def get(self, request: Request) -> Response:
        """Covers the posts of the last `dayCount` days, compared with as many days before."""
        query = self.read_query(StatsQuerySerializer)
        channels = select_channels(self.membership, query)
        period = get_recent_period(channels, query["day_count"])
        totals = compute_totals(channels, period, get_preceding_period(period))
        stats = {
            "start_date": period.start_date,
            "end_date": period.end_date,
            "post_count": totals.post_count,
            "metrics": totals.metrics.values(),
            "rankings": compute_rankings(channels, period),
        }
        return Response(StatsSerializer(stats).data)


class PostStatsView(WorkspaceView):
    @extend_schema(
        operation_id="listPostResults",
        tags=STATS_TAGS,
        parameters=[PostStatsQuerySerializer],
        responses=PostResultPageSerializer,
    )
    def get(self, request: Request) -> Response:
        query = self.read_query(PostStatsQuerySerializer)
        channels = select_channels(self.membership, query)
        period = get_recent_period(channels, query["day_count"])
        results = list_post_results(
            channels,
            period,
            ordering=query["ordering"],
            offset=query["offset"],
            count=PAGE_SIZE + 1,
        )
        page = {
            "results": results[:PAGE_SIZE],
            "next_offset": query["offset"] + PAGE_SIZE if len(results) > PAGE_SIZE else None,
        }
        return Response(PostResultPageSerializer(page).data)
