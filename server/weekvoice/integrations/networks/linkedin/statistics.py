from collections.abc import Sequence

from weekvoice.integrations.networks.linkedin.client import Collection, LinkedInClient, encode_urn
from weekvoice.integrations.networks.statistics import (
    PostFigures,
    StatisticsAdapter,
    fetch_unless_refused,
)
from weekvoice.integrations.networks.types import ChannelAccess
from weekvoice.integrations.responses import CamelCaseModel


class MemberMetric(CamelCaseModel):
    count: int


class MemberFollowers(CamelCaseModel):
    member_followers_count: int


class NetworkSize(CamelCaseModel):
    first_degree_size: int


class ShareTotals(CamelCaseModel):
    unique_impressions_count: int | None = None
    like_count: int
    comment_count: int


class ShareStatistics(CamelCaseModel):
    share: str = ""
    ugc_post: str = ""
    total_share_statistics: ShareTotals


def is_ugc_post(urn: str) -> bool:
    return urn.startswith("urn:li:ugcPost:")


def fetch_member_metric(access: ChannelAccess, urn: str, query_type: str) -> int | None:
    entity = f"({'ugc' if is_ugc_post(urn) else 'share'}:{encode_urn(urn)})"
    metrics = fetch_unless_refused(
        LinkedInClient(access.access_token).fetch_entity,
        f"/rest/memberCreatorPostAnalytics?q=entity&entity={entity}"
        f"&queryType={query_type}&aggregation=TOTAL",
        Collection[MemberMetric],
    )
    return metrics.elements[0].count if metrics and metrics.elements else None


def fetch_page_figures(
    access: ChannelAccess, parameter_name: str, urns: Sequence[str]
) -> dict[str, PostFigures]:
    statistics = fetch_unless_refused(
        LinkedInClient(access.access_token).fetch_entity,
        "/rest/organizationalEntityShareStatistics?q=organizationalEntity"
        f"&organizationalEntity={encode_urn(access.external_id)}"
        f"&{parameter_name}=List({','.join(map(encode_urn, urns))})",
        Collection[ShareStatistics],
    )
    if statistics is None:
        return {}
    # LinkedIn omits a post without activity.
    figures = dict.fromkeys(urns, PostFigures(reach=0, reactions=0, comments=0))
    for element in statistics.elements:
        totals = element.total_share_statistics
        # An organic count turns negative when a member withdraws a sponsored like or comment.
        figures[element.ugc_post or element.share] = PostFigures(
            reach=totals.unique_impressions_count,
            reactions=max(0, totals.like_count),
            comments=max(0, totals.comment_count),
        )
    return figures


class LinkedInProfileStatistics(StatisticsAdapter):
    # A post takes 3 requests, and the lowest tier allows a member 100 a day.
    daily_batch_limit = 25

    def fetch_figures(
        self, access: ChannelAccess, post_ids: Sequence[str]
    ) -> dict[str, PostFigures]:
        return {
            urn: PostFigures(
                reach=fetch_member_metric(access, urn, "MEMBERS_REACHED"),
                reactions=fetch_member_metric(access, urn, "REACTION"),
                comments=fetch_member_metric(access, urn, "COMMENT"),
            )
            for urn in post_ids
        }

    def fetch_follower_count(self, access: ChannelAccess) -> int | None:
        counts = LinkedInClient(access.access_token).fetch_entity(
            "/rest/memberFollowersCount?q=me", Collection[MemberFollowers]
        )
        return counts.elements[0].member_followers_count if counts.elements else None


class LinkedInPageStatistics(StatisticsAdapter):
    batch_size = 20
    daily_batch_limit = 20

    def fetch_figures(
        self, access: ChannelAccess, post_ids: Sequence[str]
    ) -> dict[str, PostFigures]:
        figures: dict[str, PostFigures] = {}
        if share_urns := [urn for urn in post_ids if not is_ugc_post(urn)]:
            figures |= fetch_page_figures(access, "shares", share_urns)
        if ugc_urns := [urn for urn in post_ids if is_ugc_post(urn)]:
            figures |= fetch_page_figures(access, "ugcPosts", ugc_urns)
        return figures

    def fetch_follower_count(self, access: ChannelAccess) -> int | None:
        urn = encode_urn(access.external_id)
        size = LinkedInClient(access.access_token).fetch_entity(
            f"/rest/networkSizes/{urn}?edgeType=COMPANY_FOLLOWED_BY_MEMBER", NetworkSize
        )
        return size.first_degree_size
