from dataclasses import asdict

from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from weekvoice.api.common.serializers import Serializer
from weekvoice.api.common.views import PublicView
from weekvoice.publishing.health import check_health


class HealthSerializer(Serializer):
    database = serializers.BooleanField()
    redis = serializers.BooleanField()
    dispatcher = serializers.BooleanField(help_text="Whether it ran in the last 5 minutes.")


class HealthView(PublicView):
    @extend_schema(
        operation_id="getHealth",
        tags=["health"],
        responses={200: HealthSerializer, 503: HealthSerializer},
    )
    def get(self, request: Request) -> Response:
        checks = asdict(check_health())
        return Response(checks, status=200 if all(checks.values()) else 503)
