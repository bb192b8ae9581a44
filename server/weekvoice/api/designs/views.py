from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from weekvoice.api.common.views import WorkspaceView
from weekvoice.api.connections.serializers import (
    AuthorizationResultSerializer,
    AuthorizationUrlSerializer,
)
from weekvoice.api.designs.serializers import (
    DesignConnectionSerializer,
    DesignExportSerializer,
    DesignImportSerializer,
    DesignListSerializer,
    DesignPageSerializer,
    DesignQuerySerializer,
)
from weekvoice.core.rate_limits import enforce_rate_limit
from weekvoice.uploads.design_connections import (
    connect_canva,
    disconnect_canva,
    get_connection_status,
    start_canva_authorization,
)
from weekvoice.uploads.designs import import_design_export, list_designs, start_design_export

# Canva allows 5,000 exports a day for all users together.
EXPORT_RATE = "200/day"


class DesignConnectionView(WorkspaceView):
    methods_allowed_after_expiry = ("DELETE",)

    @extend_schema(
        operation_id="getDesignConnection",
        tags=["designConnection"],
        responses=DesignConnectionSerializer,
    )
    def get(self, request: Request) -> Response:
        return Response({"status": get_connection_status(self.membership)})

    @extend_schema(
        operation_id="connectDesignTool",
        tags=["designConnection", "designs"],
        request=AuthorizationResultSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        connect_canva(self.membership, self.read_body(AuthorizationResultSerializer)["result_id"])
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(
        operation_id="disconnectDesignTool", tags=["designConnection"], responses={204: None}
    )
    def delete(self, request: Request) -> Response:
        disconnect_canva(self.membership)
        return Response(status=status.HTTP_204_NO_CONTENT)


class DesignAuthorizationView(WorkspaceView):
    @extend_schema(
        operation_id="startDesignAuthorization",
        tags=["authorizations"],
        request=None,
        responses=AuthorizationUrlSerializer,
    )
    def post(self, request: Request) -> Response:
        return Response({"authorization_url": start_canva_authorization(self.membership)})


class DesignListView(WorkspaceView):
    @extend_schema(
        operation_id="listDesigns",
        tags=["designs"],
        parameters=[DesignQuerySerializer],
        responses=DesignListSerializer,
    )
    def get(self, request: Request) -> Response:
        page = list_designs(self.membership, **self.read_query(DesignQuerySerializer))
        return Response(DesignListSerializer(page).data)


class DesignExportView(WorkspaceView):
    @extend_schema(
        operation_id="startDesignExport",
        tags=["media"],
        request=DesignPageSerializer,
        responses={202: DesignExportSerializer},
    )
    def post(self, request: Request) -> Response:
        body = self.read_body(DesignPageSerializer)
        enforce_rate_limit(scope="design_export", key=str(self.user.id), rate=EXPORT_RATE)
        export_id = start_design_export(self.membership, **body)
        return Response({"id": export_id}, status.HTTP_202_ACCEPTED)


class DesignImportView(WorkspaceView):
    @extend_schema(
        operation_id="importDesignExport",
        tags=["media"],
        request=None,
        responses=DesignImportSerializer,
    )
    def post(self, request: Request, export_id: str) -> Response:
        """Repeat the request until `media` is set."""
        media = import_design_export(self.membership, export_id)
        return Response(DesignImportSerializer({"media": media}).data)
