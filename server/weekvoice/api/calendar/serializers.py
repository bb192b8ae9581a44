from rest_framework import serializers

from weekvoice.api.common.serializers import BoundedDateField, Serializer
from weekvoice.api.locations.serializers import LocationSerializer
from weekvoice.api.posts.request_serializers import PostQuerySerializer
from weekvoice.api.posts.serializers import PostSummarySerializer
from weekvoice.scheduling.models import MAX_LABEL_LENGTH


class CalendarQuerySerializer(PostQuerySerializer):
    brand_id = serializers.UUIDField(required=False)


class HolidaySerializer(Serializer):
    date = serializers.DateField()
    name = serializers.CharField()
    brand_ids = serializers.ListField(child=serializers.UUIDField())


class BlockedDaySerializer(Serializer):
    id = serializers.UUIDField()
    date = serializers.DateField()
    reason = serializers.CharField(source="label", allow_blank=True)
    brand_id = serializers.UUIDField(allow_null=True, help_text="Null applies to every brand.")


class NewBlockedDaySerializer(Serializer):
    date = BoundedDateField()
    reason = serializers.CharField(max_length=MAX_LABEL_LENGTH, allow_blank=True, default="")
    brand_id = serializers.UUIDField(required=False, help_text="Defaults to every brand.")


class TravelDaySerializer(Serializer):
    date = serializers.DateField()
    location = LocationSerializer()
    user_id = serializers.UUIDField()
    user_name = serializers.CharField()
    blocks_posting = serializers.BooleanField()


class CalendarDaysSerializer(Serializer):
    holidays = HolidaySerializer(many=True)
    blocked_days = BlockedDaySerializer(many=True)
    travel_days = TravelDaySerializer(many=True)
    rejections = LocationSerializer(many=True)


class CalendarPeriodSerializer(CalendarDaysSerializer):
    posts = PostSummarySerializer(many=True)


class PostMoveSerializer(Serializer):
    post_id = serializers.UUIDField()
    moved_from = serializers.DateTimeField()
    is_for_travel = serializers.BooleanField(help_text="False for a blocked day.")


class FlaggedPostSerializer(Serializer):
    post_id = serializers.UUIDField()
    city_name = serializers.CharField()


class TravelNoticesSerializer(Serializer):
    moves = PostMoveSerializer(many=True)
    flagged_posts = FlaggedPostSerializer(many=True)
