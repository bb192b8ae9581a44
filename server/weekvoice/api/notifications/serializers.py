from rest_framework import serializers

from weekvoice.api.common.serializers import BoundedDateTimeField, Serializer
from weekvoice.notifications.models import NotificationKind


class NotificationQuerySerializer(Serializer):
    created_after = BoundedDateTimeField(required=False)


class NotificationSerializer(Serializer):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(NotificationKind.choices)
    title = serializers.CharField()
    body = serializers.CharField()
    created_at = serializers.DateTimeField()
    workspace_id = serializers.UUIDField()
    post_id = serializers.UUIDField(allow_null=True)
    revision = serializers.IntegerField(allow_null=True)
    channel_id = serializers.UUIDField(allow_null=True)
    week_start = serializers.DateField(allow_null=True)


class NotificationListSerializer(Serializer):
    results = NotificationSerializer(many=True)


class DeviceSerializer(Serializer):
    token = serializers.CharField(max_length=255)
    device_name = serializers.CharField(max_length=100, allow_blank=True)
