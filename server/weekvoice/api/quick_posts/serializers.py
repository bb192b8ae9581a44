from typing import Any

from rest_framework import serializers

from weekvoice.api.common.serializers import BoundedDateTimeField, Serializer
from weekvoice.api.media.serializers import MediaIdsField, NetworkOptionsSerializer
from weekvoice.api.posts.blocker_serializers import BlockerSerializer
from weekvoice.api.posts.request_serializers import PostTextField
from weekvoice.posts.models import PostStatus, TimeReason
from weekvoice.reviews.quick_posts.services import Timing
from weekvoice.scheduling.time_warnings import TIME_WARNING_KINDS

MAX_TARGET_COUNT = 50


class QuickPostTargetSerializer(Serializer):
    channel_id = serializers.UUIDField()
    network_options = NetworkOptionsSerializer(required=False)


class QuickPostContentSerializer(Serializer):
    targets = serializers.ListField(
        child=QuickPostTargetSerializer(), min_length=1, max_length=MAX_TARGET_COUNT
    )
    text = PostTextField()
    media_ids = MediaIdsField()
    scheduled_at = BoundedDateTimeField(required=False)

    def validate_targets(self, targets: list[dict[str, Any]]) -> list[dict[str, Any]]:
        if len({target["channel_id"] for target in targets}) < len(targets):
            raise serializers.ValidationError("a channel_id occurs more than once")
        return targets


class QuickPostSerializer(QuickPostContentSerializer):
    idempotency_key = serializers.UUIDField()
    timing = serializers.ChoiceField(Timing.choices)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if ("scheduled_at" in attrs) != (attrs["timing"] == Timing.MANUAL):
            raise serializers.ValidationError({"scheduled_at": "set it only with timing=manual"})
        return attrs


class ChannelCheckSerializer(Serializer):
    channel_id = serializers.UUIDField()
    max_text_length = serializers.IntegerField()
    blockers = BlockerSerializer(many=True)


class BrandTimeWarningSerializer(Serializer):
    brand_id = serializers.UUIDField()
    kind = serializers.ChoiceField(TIME_WARNING_KINDS)
    name = serializers.CharField(allow_blank=True, help_text="Of the holiday or the city.")


class QuickPostCheckSerializer(Serializer):
    channels = ChannelCheckSerializer(many=True)
    time_warnings = BrandTimeWarningSerializer(many=True)


class SentPostSerializer(Serializer):
    id = serializers.UUIDField()
    channel_id = serializers.UUIDField()
    status = serializers.ChoiceField(PostStatus.choices)
    scheduled_at = serializers.DateTimeField()
    time_reason = serializers.ChoiceField(TimeReason.choices)


class SentPostListSerializer(Serializer):
    results = SentPostSerializer(many=True)
