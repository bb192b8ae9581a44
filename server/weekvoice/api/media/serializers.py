from typing import Any

from rest_framework import serializers

from weekvoice.api.common.serializers import Serializer
from weekvoice.uploads.models import MAX_POST_MEDIA_COUNT, MediaKind, MediaOrigin
from weekvoice.uploads.network_options import (
    MAX_YOUTUBE_TAGS_LENGTH,
    MAX_YOUTUBE_TITLE_LENGTH,
    TikTokPrivacyLevel,
    YouTubeVisibility,
)


class MediaSerializer(Serializer):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(MediaKind.choices)
    origin = serializers.ChoiceField(MediaOrigin.choices)
    url = serializers.URLField()
    thumbnail_url = serializers.URLField()
    width = serializers.IntegerField()
    height = serializers.IntegerField()
    duration_seconds = serializers.FloatField(allow_null=True)
    alt_text = serializers.CharField(allow_blank=True)


class MediaIdsField(serializers.ListField):
    def __init__(self, **options: Any) -> None:
        super().__init__(child=serializers.UUIDField(), max_length=MAX_POST_MEDIA_COUNT, **options)


class NetworkOptionsSerializer(Serializer):
    """A draft may be incomplete: a missing option is an approval blocker, not a field error."""

    # YouTube
    title = serializers.CharField(
        required=False, allow_blank=True, trim_whitespace=False, max_length=MAX_YOUTUBE_TITLE_LENGTH
    )
    visibility = serializers.ChoiceField(YouTubeVisibility.choices, required=False)
    made_for_kids = serializers.BooleanField(required=False)
    category_id = serializers.RegexField(r"^[0-9]{1,3}$", required=False)
    tags = serializers.ListField(
        child=serializers.CharField(max_length=MAX_YOUTUBE_TAGS_LENGTH),
        max_length=MAX_YOUTUBE_TAGS_LENGTH,
        required=False,
    )

    # TikTok
    privacy_level = serializers.ChoiceField(TikTokPrivacyLevel.choices, required=False)
    allow_comment = serializers.BooleanField(required=False)
    allow_duet = serializers.BooleanField(required=False)
    allow_stitch = serializers.BooleanField(required=False)
    is_commercial = serializers.BooleanField(required=False)
    promotes_own_brand = serializers.BooleanField(required=False)
    is_branded_content = serializers.BooleanField(required=False)
