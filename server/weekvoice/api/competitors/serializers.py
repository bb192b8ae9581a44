from rest_framework import serializers

from weekvoice.api.common.serializers import Serializer


class CompetitorSerializer(Serializer):
    id = serializers.UUIDField()
    brand_id = serializers.UUIDField()
    handle = serializers.CharField()
    is_own = serializers.BooleanField()
    followers = serializers.IntegerField(allow_null=True)
    avg_engagement = serializers.FloatField(allow_null=True)
    sample_count = serializers.IntegerField()


class CompetitorListSerializer(Serializer):
    max_count = serializers.IntegerField(help_text="Per brand, without its own account.")
    results = CompetitorSerializer(many=True)


class NewCompetitorSerializer(Serializer):
    brand_id = serializers.UUIDField()
    handle = serializers.CharField(max_length=500, help_text="`name`, `@name` or a profile URL.")
