"""The networks whose figures and comments can be read. Buffer gives OAuth apps neither."""

from django.conf import settings

from weekvoice.integrations.networks.comments import CommentAdapter
from weekvoice.integrations.networks.linkedin.comments import LinkedInComments
from weekvoice.integrations.networks.linkedin.statistics import (
    LinkedInPageStatistics,
    LinkedInProfileStatistics,
)
from weekvoice.integrations.networks.meta.comments import FacebookComments, InstagramComments
from weekvoice.integrations.networks.meta.statistics import FacebookStatistics, InstagramStatistics
from weekvoice.integrations.networks.statistics import StatisticsAdapter
from weekvoice.integrations.networks.tiktok.statistics import TikTokStatistics
from weekvoice.integrations.networks.youtube.statistics import YouTubeStatistics

COMMENT_ADAPTERS: dict[str, CommentAdapter] = {
    "linkedin_page": LinkedInComments(),
    "fb_page": FacebookComments(),
    "instagram": InstagramComments(),
}


def get_statistics_adapters() -> dict[str, StatisticsAdapter]:
    adapters: dict[str, StatisticsAdapter] = {
        "fb_page": FacebookStatistics(),
        "instagram": InstagramStatistics(),
        "tiktok": TikTokStatistics(),
        "youtube": YouTubeStatistics(),
    }
    if settings.LINKEDIN_COMMUNITY_MANAGEMENT:
        adapters["linkedin_profile"] = LinkedInProfileStatistics()
        adapters["linkedin_page"] = LinkedInPageStatistics()
    return adapters
