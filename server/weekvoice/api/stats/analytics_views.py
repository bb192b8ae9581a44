from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from weekvoice.api.common.views import WorkspaceView
from weekvoice.api.connections.serializers import (
    AuthorizationResultSerializer,
    AuthorizationUrlSerializer,
)
from weekvoice.api.stats.analytics_serializers import (
    AnalyticsChoiceSerializer,
    AnalyticsConnectionListSerializer,
    AnalyticsPropertyListSerializer,
)
from weekvoice.brands.selectors import get_brand, list_brands
from weekvoice.integrations.google_analytics import AnalyticsProvider
from weekvoice.stats.analytics_connections import (
    connect_analytics,
    disconnect_analytics,
    list_authorized_properties,
    start_analytics_authorization,
)
from weekvoice.stats.models import AnalyticsConnection


class AnalyticsConnectionListView(WorkspaceView):
    @extend_schema(
        operation_id="listAnalyticsConnections",
        tags=["analytics"],
        responses=AnalyticsConnectionListSerializer,
    )
    def get(self, request: Request) -> Response:
        connections = AnalyticsConnection.objects.filter(brand__in=list_brands(self.membership))
        body = {"is_available": AnalyticsProvider().is_configured, "results": connections}
        return Response(AnalyticsConnectionListSerializer(body).data)


class AnalyticsAuthorizationView(WorkspaceView):
    @extend_schema(
        operation_id="startAnalyticsAuthorization",
        tags=["authorizations"],
        request=None,
        responses=AuthorizationUrlSerializer,
    )
    def post(self, request: Request) -> Response:
        return Response({"authorization_url": start_analytics_authorization(self.membership)})


class AnalyticsPropertyListView(WorkspaceView):
    @extend_schema(
        operation_id="listAnalyticsProperties",
        tags=["authorizations"],
        request=AuthorizationResultSerializer,
        responses=AnalyticsPropertyListSerializer,
    )
    def post(self, request: Request) -> Response:
        body = self.read_body(AuthorizationResultSerializer)
        properties = list_authorized_properties(self.membership, body["result_id"])
        return Response(AnalyticsPropertyListSerializer({"results": properties}).data)


class AnalyticsConnectionView(WorkspaceView):
    methods_allowed_after_expiry = ("DELETE",)

    @extend_schema(
        operation_id="connectAnalytics",
        tags=["analytics"],
        request=AnalyticsChoiceSerializer,
        responses={204: None},
    )
    def put(self, request: Request, brand_id: UUID) -> Response:
        brand = get_brand(self.membership, brand_id)
        connect_analytics(self.membership, brand, **self.read_body(AnalyticsChoiceSerializer))
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(operation_id="disconnectAnalytics", tags=["analytics"], responses={204: None})
    def delete(self, request: Request, brand_id: UUID) -> Response:
        disconnect_analytics(self.membership, get_brand(self.membership, brand_id))
        return Response(status=status.HTTP_204_NO_CONTENT)
