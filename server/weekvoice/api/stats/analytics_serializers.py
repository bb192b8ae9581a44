from rest_framework import serializers

from weekvoice.api.common.serializers import Serializer
from weekvoice.api.connections.serializers import AuthorizationResultSerializer
from weekvoice.stats.models import AnalyticsStatus


class AnalyticsConnectionSerializer(Serializer):
    brand_id = serializers.UUIDField()
    property_name = serializers.CharField(allow_blank=True)
    status = serializers.ChoiceField(AnalyticsStatus.choices)
    last_sync_at = serializers.DateTimeField(allow_null=True)


class AnalyticsConnectionListSerializer(Serializer):
    is_available = serializers.BooleanField(help_text="False without a Google OAuth client.")
    results = AnalyticsConnectionSerializer(many=True)


class AnalyticsPropertySerializer(Serializer):
    id = serializers.CharField()
    name = serializers.CharField(allow_blank=True)
    account_name = serializers.CharField(allow_blank=True)


class AnalyticsPropertyListSerializer(Serializer):
    results = AnalyticsPropertySerializer(many=True)


class AnalyticsChoiceSerializer(AuthorizationResultSerializer):
    property_id = serializers.CharField(max_length=50)
