from django.http import StreamingHttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from weekvoice.api.common.serializers import Serializer
from weekvoice.api.common.views import PublicView, UserView
from weekvoice.api.privacy.export_file import build_export_response
from weekvoice.privacy.deletion import delete_account
from weekvoice.privacy.export_links import authorize_export, build_export_url


class ExportLinkSerializer(Serializer):
    url = serializers.URLField()


class AccountView(UserView):
    @extend_schema(operation_id="deleteAccount", tags=["account"], responses={204: None})
    def delete(self, request: Request) -> Response:
        delete_account(self.user)
        return Response(status=204)


class ExportLinkView(UserView):
    @extend_schema(
        operation_id="createExportLink",
        tags=["account"],
        request=None,
        responses=ExportLinkSerializer,
    )
    def post(self, request: Request) -> Response:
        return Response({"url": build_export_url(self.session)})


class ExportView(PublicView):
    @extend_schema(operation_id="downloadExport", tags=["account"], responses=OpenApiTypes.OBJECT)
    def get(self, request: Request, token: str) -> StreamingHttpResponse:
        return build_export_response(authorize_export(token))
