from typing import Any

from rest_framework import serializers

from weekvoice.api.common.serializers import Serializer
from weekvoice.brands.models import Network
from weekvoice.stats.rankings import extract_opening_line


class UpcomingPostSerializer(Serializer):
    id = serializers.UUIDField()
    scheduled_at = serializers.DateTimeField()
    timezone = serializers.CharField(source="brand__timezone")
    brand_name = serializers.CharField(source="brand__name")
    network = serializers.ChoiceField(Network.choices, source="channel__network")
    first_line = serializers.SerializerMethodField()

    def get_first_line(self, row: dict[str, Any]) -> str:
        return extract_opening_line(row["text"])


class UpcomingPostListSerializer(Serializer):
    results = UpcomingPostSerializer(many=True)
