from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from weekvoice.api.common.views import WorkspaceView
from weekvoice.api.connections.serializers import AuthorizationUrlSerializer
from weekvoice.api.sources.serializers import (
    NewSourceSerializer,
    SourceAuthorizationSerializer,
    SourceBrandsSerializer,
    SourceCredentialSerializer,
    SourceDetailsSerializer,
    SourceListSerializer,
    SourceProviderListSerializer,
    SourceSerializer,
    build_source_data,
)
from weekvoice.sources import services
from weekvoice.sources.credentials import start_source_authorization
from weekvoice.sources.providers import PROVIDERS
from weekvoice.sources.selectors import (
    get_own_source,
    get_source,
    list_nearest_events,
    list_sources,
)


class SourceProviderListView(WorkspaceView):
    @extend_schema(
        operation_id="listSourceProviders",
        tags=["sourceProviders"],
        responses=SourceProviderListSerializer,
    )
    def get(self, request: Request) -> Response:
        results = [
            {"provider": name, "kind": definition.kind, "is_configured": definition.is_configured}
            for name, definition in PROVIDERS.items()
        ]
        return Response(SourceProviderListSerializer({"results": results}).data)


class SourceAuthorizationView(WorkspaceView):
    @extend_schema(
        operation_id="startSourceAuthorization",
        tags=["sourceAuthorizations"],
        request=SourceAuthorizationSerializer,
        responses={201: AuthorizationUrlSerializer},
    )
    def post(self, request: Request) -> Response:
        provider = self.read_body(SourceAuthorizationSerializer)["provider"]
        url = start_source_authorization(self.membership, provider)
        return Response({"authorization_url": url}, status=201)


class SourceListView(WorkspaceView):
    @extend_schema(operation_id="listSources", tags=["sources"], responses=SourceListSerializer)
    def get(self, request: Request) -> Response:
        sources = list_sources(self.membership)
        results = [build_source_data(source, self.membership) for source in sources]
        return Response(SourceListSerializer({"results": results}).data)

    @extend_schema(
        operation_id="connectSource",
        tags=["sources"],
        request=NewSourceSerializer,
        responses={201: SourceSerializer},
    )
    def post(self, request: Request) -> Response:
        body = self.read_body(NewSourceSerializer)
        source_id = services.connect_source(
            self.membership, provider=body["provider"], brand_ids=body["brand_ids"], fields=body
        ).id
        data = build_source_data(get_source(self.membership, source_id), self.membership)
        return Response(SourceSerializer(data).data, status=201)


class SourceView(WorkspaceView):
    methods_allowed_after_expiry = ("DELETE",)

    @extend_schema(operation_id="disconnectSource", tags=["sources"], responses={204: None})
    def delete(self, request: Request, source_id: UUID) -> Response:
        services.disconnect_source(self.membership, get_source(self.membership, source_id))
        return Response(status=204)


class SourceDetailsView(WorkspaceView):
    @extend_schema(
        operation_id="getSourceDetails", tags=["sources"], responses=SourceDetailsSerializer
    )
    def get(self, request: Request, source_id: UUID) -> Response:
        """Available only to the member who connected the source."""
        source = get_own_source(self.membership, source_id)
        login = source.token_ref.metadata if source.token_ref else {}
        details = {"login": login, "events": list_nearest_events(source)}
        return Response(SourceDetailsSerializer(details).data)


class SourceBrandsView(WorkspaceView):
    @extend_schema(
        operation_id="assignSourceBrands",
        tags=["sources"],
        request=SourceBrandsSerializer,
        responses={204: None},
    )
    def put(self, request: Request, source_id: UUID) -> Response:
        source = get_source(self.membership, source_id)
        brand_ids = self.read_body(SourceBrandsSerializer)["brand_ids"]
        services.assign_brands(self.membership, source, brand_ids)
        return Response(status=204)


class SourceCredentialView(WorkspaceView):
    @extend_schema(
        operation_id="reconnectSource",
        tags=["sources"],
        request=SourceCredentialSerializer,
        responses={204: None},
    )
    def put(self, request: Request, source_id: UUID) -> Response:
        """Available only to the member who connected the source."""
        source = get_own_source(self.membership, source_id)
        fields = self.read_body(SourceCredentialSerializer)
        services.reconnect_source(self.membership, source, fields)
        return Response(status=204)


class SourceSyncView(WorkspaceView):
    @extend_schema(operation_id="syncSource", tags=["sources"], request=None, responses={202: None})
    def post(self, request: Request, source_id: UUID) -> Response:
        services.request_sync(self.membership, get_source(self.membership, source_id))
        return Response(status=202)
