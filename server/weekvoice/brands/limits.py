"""What each network accepts. Lengths are in UTF-16 code units."""

from dataclasses import dataclass

from django.db import models

from weekvoice.brands.models import Network


class RequiredMedia(models.TextChoices):
    NONE = "none"
    IMAGE_OR_VIDEO = "image_or_video"
    VIDEO = "video"


@dataclass(frozen=True, kw_only=True)
class NetworkLimits:
    max_text_length: int
    # Where the feed hides the rest behind "more". Approximate: it depends on the reader's screen.
    fold_length: int
    max_image_count: int
    required_media: RequiredMedia = RequiredMedia.NONE


LINKEDIN_LIMITS = NetworkLimits(max_text_length=3000, fold_length=140, max_image_count=20)

NETWORK_LIMITS: dict[str, NetworkLimits] = {
    Network.LINKEDIN_PROFILE: LINKEDIN_LIMITS,
    Network.LINKEDIN_PAGE: LINKEDIN_LIMITS,
    Network.FB_PAGE: NetworkLimits(max_text_length=63206, fold_length=240, max_image_count=10),
    Network.INSTAGRAM: NetworkLimits(
        max_text_length=2200,
        fold_length=125,
        max_image_count=10,
        required_media=RequiredMedia.IMAGE_OR_VIDEO,
    ),
    Network.TIKTOK: NetworkLimits(
        max_text_length=2200, fold_length=90, max_image_count=0, required_media=RequiredMedia.VIDEO
    ),
    Network.YOUTUBE: NetworkLimits(
        max_text_length=5000, fold_length=100, max_image_count=0, required_media=RequiredMedia.VIDEO
    ),
    Network.SCHEDULER: NetworkLimits(max_text_length=2200, fold_length=280, max_image_count=4),
}
