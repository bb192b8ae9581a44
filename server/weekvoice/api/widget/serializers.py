from typing import Any

from django.utils.text import Truncator
from rest_framework import serializers

from weekvoice.api.common.serializers import Serializer
from weekvoice.brands.models import Network

MAX_FIRST_LINE_LENGTH = 140


class UpcomingPostSerializer(Serializer):
    id = serializers.UUIDField()
    scheduled_at = serializers.DateTimeField()
    timezone = serializers.CharField(source="brand__timezone")
    brand_name = serializers.CharField(source="brand__name")
    network = serializers.ChoiceField(Network.choices, source="channel__network")
    first_line = serializers.SerializerMethodField()

    def get_first_line(self, row: dict[str, Any]) -> str:
        first_line = row["text"].strip().partition("\n")[0].strip()
        return Truncator(first_line).chars(MAX_FIRST_LINE_LENGTH)


class UpcomingPostListSerializer(Serializer):
    results = UpcomingPostSerializer(many=True)
