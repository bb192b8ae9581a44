"""What each network accepts. Lengths are in UTF-16 code units; None means no known limit."""

from dataclasses import dataclass, replace

from django.db import models

from weekvoice.brands.models import Channel, Network

MEGABYTE = 1_000_000
MAX_TIKTOK_VIDEO_SECONDS = 10 * 60


class RequiredMedia(models.TextChoices):
    NONE = "none"
    IMAGE_OR_VIDEO = "image_or_video"
    VIDEO = "video"


@dataclass(frozen=True, kw_only=True)
class NetworkLimits:
    """A post has images or one video, never both."""

    max_text_length: int
    # Where the feed hides the rest behind "more". Approximate: it depends on the reader's screen.
    fold_length: int
    max_image_count: int
    required_media: RequiredMedia = RequiredMedia.NONE
    # In UTF-8.
    max_text_bytes: int | None = None
    forbidden_characters: str = ""
    max_hashtag_count: int | None = None
    max_mention_count: int | None = None
    # Width divided by height.
    min_image_ratio: float | None = None
    max_image_ratio: float | None = None
    min_video_seconds: int | None = None
    max_video_seconds: int | None = None
    max_video_bytes: int | None = None


LINKEDIN_LIMITS = NetworkLimits(
    max_text_length=3000,
    fold_length=140,
    max_image_count=20,
    min_video_seconds=3,
    max_video_seconds=30 * 60,
    max_video_bytes=500 * MEGABYTE,
)
FACEBOOK_LIMITS = NetworkLimits(max_text_length=63206, fold_length=240, max_image_count=10)
INSTAGRAM_LIMITS = NetworkLimits(
    max_text_length=2200,
    fold_length=125,
    max_image_count=10,
    required_media=RequiredMedia.IMAGE_OR_VIDEO,
    max_hashtag_count=30,
    max_mention_count=20,
    min_image_ratio=4 / 5,
    max_image_ratio=1.91,
    min_video_seconds=3,
    max_video_seconds=15 * 60,
    max_video_bytes=300 * MEGABYTE,
)
TIKTOK_LIMITS = NetworkLimits(
    max_text_length=2200,
    fold_length=90,
    max_image_count=0,
    required_media=RequiredMedia.VIDEO,
    max_video_seconds=MAX_TIKTOK_VIDEO_SECONDS,
    max_video_bytes=4000 * MEGABYTE,
)
YOUTUBE_LIMITS = NetworkLimits(
    max_text_length=5000,
    fold_length=100,
    max_image_count=0,
    required_media=RequiredMedia.VIDEO,
    max_text_bytes=5000,
    forbidden_characters="<>",
)
SCHEDULER_LIMITS = NetworkLimits(max_text_length=2196, fold_length=280, max_image_count=4)

NETWORK_LIMITS: dict[str, NetworkLimits] = {
    Network.LINKEDIN_PROFILE: LINKEDIN_LIMITS,
    Network.LINKEDIN_PAGE: LINKEDIN_LIMITS,
    Network.FB_PAGE: FACEBOOK_LIMITS,
    Network.INSTAGRAM: INSTAGRAM_LIMITS,
    Network.TIKTOK: TIKTOK_LIMITS,
    Network.YOUTUBE: YOUTUBE_LIMITS,
    Network.SCHEDULER: SCHEDULER_LIMITS,
}

# By Buffer's name for the network behind a scheduler channel.
SCHEDULER_SERVICE_LIMITS: dict[str, NetworkLimits] = {
    "bluesky": replace(SCHEDULER_LIMITS, max_text_length=300),
    "facebook": replace(FACEBOOK_LIMITS, max_text_length=5000),
    "instagram": replace(INSTAGRAM_LIMITS, max_text_length=2196),
    "linkedin": LINKEDIN_LIMITS,
    "mastodon": replace(SCHEDULER_LIMITS, max_text_length=500),
    "threads": replace(SCHEDULER_LIMITS, max_text_length=500),
    "tiktok": TIKTOK_LIMITS,
    "twitter": replace(SCHEDULER_LIMITS, max_text_length=280),
}


def get_channel_limits(channel: Channel) -> NetworkLimits:
    """A connected scheduler channel has the limits of the network that it publishes to.

    A TikTok channel has its account's video duration, once the app has read the account's options.
    """
    if account_seconds := channel.external_details.get("max_video_seconds"):
        seconds = min(int(account_seconds), MAX_TIKTOK_VIDEO_SECONDS)
        return replace(TIKTOK_LIMITS, max_video_seconds=seconds)
    if channel.network == Network.SCHEDULER and channel.external_details:
        return SCHEDULER_SERVICE_LIMITS[channel.external_details["service"]]
    return NETWORK_LIMITS[channel.network]
