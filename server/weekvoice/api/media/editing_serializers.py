from rest_framework import serializers

from weekvoice.api.common.serializers import Serializer
from weekvoice.api.posts.request_serializers import PostTextField
from weekvoice.uploads.framing import FramingMode, ImageRatio
from weekvoice.uploads.models import MAX_ALT_TEXT_LENGTH


class MediaUploadSerializer(Serializer):
    id = serializers.UUIDField(
        required=False, help_text="Repeating an id returns the first upload."
    )
    file = serializers.FileField(allow_empty_file=True)


class MediaLimitsSerializer(Serializer):
    max_video_megabytes = serializers.IntegerField()


class AltTextSerializer(Serializer):
    alt_text = serializers.CharField(max_length=MAX_ALT_TEXT_LENGTH, allow_blank=True)


class FramingSerializer(Serializer):
    ratio = serializers.ChoiceField(ImageRatio.choices)
    mode = serializers.ChoiceField(FramingMode.choices)
    position = serializers.FloatField(min_value=0, max_value=1, required=False)


class RatioPresetSerializer(Serializer):
    ratio = serializers.ChoiceField(ImageRatio.choices)
    name = serializers.CharField()
    width = serializers.IntegerField()
    height = serializers.IntegerField()


class FramingOptionsSerializer(Serializer):
    original_url = serializers.URLField()
    original_width = serializers.IntegerField()
    original_height = serializers.IntegerField()
    presets = RatioPresetSerializer(many=True)


class TextCardSerializer(Serializer):
    brand_id = serializers.UUIDField()
    text = PostTextField()


class PostTextCardSerializer(Serializer):
    revision = serializers.IntegerField(min_value=1)
