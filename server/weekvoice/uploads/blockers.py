"""Why a network would refuse a post's media or options. Each reason blocks approval."""

from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass, field
from typing import Any

from django.db import models

from weekvoice.brands.limits import MEGABYTE, NetworkLimits, RequiredMedia
from weekvoice.brands.models import Network
from weekvoice.core.text import count_utf16_units
from weekvoice.uploads.models import Media, MediaKind
from weekvoice.uploads.network_options import (
    MAX_YOUTUBE_TAGS_LENGTH,
    MAX_YOUTUBE_TITLE_LENGTH,
    YOUTUBE_FORBIDDEN_CHARACTERS,
    TikTokPrivacyLevel,
    count_youtube_tag_characters,
)


class MediaBlockerCode(models.TextChoices):
    NEEDS_IMAGE = "needs_image"
    NEEDS_VIDEO = "needs_video"
    TOO_MANY_IMAGES = "too_many_images"
    TOO_MANY_VIDEOS = "too_many_videos"
    MIXED_MEDIA = "mixed_media"
    IMAGE_RATIO = "image_ratio"
    VIDEO_TOO_LARGE = "video_too_large"
    VIDEO_TOO_SHORT = "video_too_short"
    VIDEO_TOO_LONG = "video_too_long"
    YOUTUBE_TITLE_REQUIRED = "youtube_title_required"
    YOUTUBE_TITLE_INVALID = "youtube_title_invalid"
    YOUTUBE_VISIBILITY_REQUIRED = "youtube_visibility_required"
    YOUTUBE_AUDIENCE_REQUIRED = "youtube_audience_required"
    YOUTUBE_TAGS_TOO_LONG = "youtube_tags_too_long"
    TIKTOK_PRIVACY_REQUIRED = "tiktok_privacy_required"
    TIKTOK_DISCLOSURE_REQUIRED = "tiktok_disclosure_required"
    TIKTOK_BRANDED_PRIVATE = "tiktok_branded_private"


@dataclass(frozen=True)
class Blocker:
    """`details` holds the values that the translation of `code` needs."""

    code: str
    details: dict[str, Any] = field(default_factory=dict)


def find_image_blockers(limits: NetworkLimits, images: Sequence[Media]) -> Iterator[Blocker]:
    if len(images) > limits.max_image_count:
        yield Blocker(MediaBlockerCode.TOO_MANY_IMAGES, {"limit": limits.max_image_count})
    if limits.min_image_ratio is None or limits.max_image_ratio is None:
        return
    for position, image in enumerate(images, start=1):
        if not limits.min_image_ratio <= image.width / image.height <= limits.max_image_ratio:
            yield Blocker(MediaBlockerCode.IMAGE_RATIO, {"position": position})


def find_video_blockers(limits: NetworkLimits, video: Media) -> Iterator[Blocker]:
    if limits.max_video_bytes and video.byte_count > limits.max_video_bytes:
        yield Blocker(
            MediaBlockerCode.VIDEO_TOO_LARGE, {"limit": limits.max_video_bytes // MEGABYTE}
        )
    if video.duration_seconds is None:
        return
    if limits.min_video_seconds and video.duration_seconds < limits.min_video_seconds:
        yield Blocker(MediaBlockerCode.VIDEO_TOO_SHORT, {"limit": limits.min_video_seconds})
    if limits.max_video_seconds and video.duration_seconds > limits.max_video_seconds:
        yield Blocker(MediaBlockerCode.VIDEO_TOO_LONG, {"limit": limits.max_video_seconds // 60})


def list_media_blockers(limits: NetworkLimits, media: Sequence[Media]) -> list[Blocker]:
    """A post holds images or one video. `limit` is in images, megabytes, seconds or minutes."""
    videos = [item for item in media if item.kind == MediaKind.VIDEO]
    if limits.required_media == RequiredMedia.VIDEO and not videos:
        return [Blocker(MediaBlockerCode.NEEDS_VIDEO)]
    if limits.required_media == RequiredMedia.IMAGE_OR_VIDEO and not media:
        return [Blocker(MediaBlockerCode.NEEDS_IMAGE)]
    if not videos:
        return list(find_image_blockers(limits, media))
    if len(videos) < len(media):
        return [Blocker(MediaBlockerCode.MIXED_MEDIA)]
    if len(videos) > 1:
        return [Blocker(MediaBlockerCode.TOO_MANY_VIDEOS)]
    return list(find_video_blockers(limits, videos[0]))


def find_youtube_blockers(options: Mapping[str, Any]) -> Iterator[Blocker]:
    title = options.get("title", "")
    if not title.strip():
        yield Blocker(MediaBlockerCode.YOUTUBE_TITLE_REQUIRED)
    elif count_utf16_units(title) > MAX_YOUTUBE_TITLE_LENGTH or (
        set(title) & YOUTUBE_FORBIDDEN_CHARACTERS
    ):
        yield Blocker(MediaBlockerCode.YOUTUBE_TITLE_INVALID, {"limit": MAX_YOUTUBE_TITLE_LENGTH})
    if options.get("visibility") is None:
        yield Blocker(MediaBlockerCode.YOUTUBE_VISIBILITY_REQUIRED)
    if options.get("made_for_kids") is None:
        yield Blocker(MediaBlockerCode.YOUTUBE_AUDIENCE_REQUIRED)
    if count_youtube_tag_characters(options.get("tags", [])) > MAX_YOUTUBE_TAGS_LENGTH:
        yield Blocker(MediaBlockerCode.YOUTUBE_TAGS_TOO_LONG, {"limit": MAX_YOUTUBE_TAGS_LENGTH})


def find_tiktok_blockers(options: Mapping[str, Any]) -> Iterator[Blocker]:
    privacy_level = options.get("privacy_level")
    is_branded = options.get("is_branded_content")
    if privacy_level is None:
        yield Blocker(MediaBlockerCode.TIKTOK_PRIVACY_REQUIRED)
    if options.get("is_commercial") and not (is_branded or options.get("promotes_own_brand")):
        yield Blocker(MediaBlockerCode.TIKTOK_DISCLOSURE_REQUIRED)
    if is_branded and privacy_level == TikTokPrivacyLevel.SELF_ONLY:
        yield Blocker(MediaBlockerCode.TIKTOK_BRANDED_PRIVATE)


def list_option_blockers(network: str, network_options: Mapping[str, Any]) -> list[Blocker]:
    match network:
        case Network.YOUTUBE:
            return list(find_youtube_blockers(network_options))
        case Network.TIKTOK:
            return list(find_tiktok_blockers(network_options))
    return []
