from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from weekvoice.api.common.views import WorkspaceView
from weekvoice.api.connections.serializers import (
    AuthorizationResultSerializer,
    AuthorizationUrlSerializer,
)
from weekvoice.api.exports.serializers import (
    NotionExportStateSerializer,
    NotionPageChoiceSerializer,
    NotionPageListSerializer,
)
from weekvoice.integrations.notion.calendar_table import NotionExportProvider
from weekvoice.reports.notion.connection import (
    connect_notion,
    disconnect_notion,
    list_authorized_pages,
    start_notion_authorization,
    start_notion_export,
)
from weekvoice.reports.selectors import find_notion_export


@extend_schema(tags=["notionExport"])
class NotionExportView(WorkspaceView):
    methods_allowed_after_expiry = ("DELETE",)

    @extend_schema(operation_id="getNotionExport", responses=NotionExportStateSerializer)
    def get(self, request: Request) -> Response:
        state = {
            "is_available": NotionExportProvider().is_configured,
            "connection": find_notion_export(self.membership),
        }
        return Response(NotionExportStateSerializer(state).data)

    @extend_schema(
        operation_id="connectNotionExport",
        request=NotionPageChoiceSerializer,
        responses={204: None},
    )
    def put(self, request: Request) -> Response:
        connect_notion(self.membership, **self.read_body(NotionPageChoiceSerializer))
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(operation_id="disconnectNotionExport", responses={204: None})
    def delete(self, request: Request) -> Response:
        disconnect_notion(self.membership)
        return Response(status=status.HTTP_204_NO_CONTENT)


class NotionAuthorizationView(WorkspaceView):
    @extend_schema(
        operation_id="startNotionExportAuthorization",
        tags=["authorizations"],
        request=None,
        responses=AuthorizationUrlSerializer,
    )
    def post(self, request: Request) -> Response:
        return Response({"authorization_url": start_notion_authorization(self.membership)})


class NotionPageListView(WorkspaceView):
    @extend_schema(
        operation_id="listNotionPages",
        tags=["authorizations"],
        request=AuthorizationResultSerializer,
        responses=NotionPageListSerializer,
    )
    def post(self, request: Request) -> Response:
        body = self.read_body(AuthorizationResultSerializer)
        pages = list_authorized_pages(self.membership, body["result_id"])
        return Response(NotionPageListSerializer({"results": pages}).data)


class NotionRunView(WorkspaceView):
    @extend_schema(
        operation_id="runNotionExport", tags=["notionExport"], request=None, responses={202: None}
    )
    def post(self, request: Request) -> Response:
        start_notion_export(self.membership)
        return Response(status=status.HTTP_202_ACCEPTED)
