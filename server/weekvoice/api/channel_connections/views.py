from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from weekvoice.api.brands.serializers import ChannelListSerializer
from weekvoice.api.channel_connections.serializers import (
    AccountChoiceSerializer,
    AuthorizedAccountListSerializer,
    ChannelAuthorizationSerializer,
    ChannelConnectionListSerializer,
    TikTokCreatorSerializer,
)
from weekvoice.api.common.views import WorkspaceView
from weekvoice.api.connections.serializers import (
    AuthorizationResultSerializer,
    AuthorizationUrlSerializer,
)
from weekvoice.api.voice.serializers import VoiceImportResultSerializer
from weekvoice.brands.channels import disconnect_channel
from weekvoice.brands.selectors import get_brand, get_channel
from weekvoice.publishing.channel_connections import (
    connect_accounts,
    list_connected_ids,
    load_consent,
    start_channel_authorization,
)
from weekvoice.publishing.channel_reads import import_channel_history, read_tiktok_creator
from weekvoice.publishing.selectors import list_channel_connections, list_connectable_networks


class ChannelAuthorizationView(WorkspaceView):
    @extend_schema(
        operation_id="startChannelAuthorization",
        tags=["authorizations"],
        request=ChannelAuthorizationSerializer,
        responses=AuthorizationUrlSerializer,
    )
    def post(self, request: Request) -> Response:
        body = self.read_body(ChannelAuthorizationSerializer)
        channel_id = body.get("channel_id")
        authorization_url = start_channel_authorization(
            self.membership,
            brand=get_brand(self.membership, body["brand_id"]),
            network=body["network"],
            channel=get_channel(self.membership, channel_id) if channel_id else None,
        )
        return Response({"authorization_url": authorization_url})


class AuthorizedAccountsView(WorkspaceView):
    # A POST keeps the result id out of URLs and caches.
    @extend_schema(
        operation_id="listAuthorizedAccounts",
        tags=["authorizations"],
        request=AuthorizationResultSerializer,
        responses=AuthorizedAccountListSerializer,
    )
    def post(self, request: Request) -> Response:
        consent = load_consent(self.membership, **self.read_body(AuthorizationResultSerializer))
        connected_ids = list_connected_ids(consent.brand)
        results = [
            {
                "external_id": account.external_id,
                "name": account.name,
                "is_connected": account.external_id in connected_ids,
            }
            for account in consent.list_choices()
        ]
        return Response({"results": results})


class ChannelConnectionListView(WorkspaceView):
    @extend_schema(
        operation_id="listChannelConnections",
        tags=["channels", "brands", "posts"],
        responses=ChannelConnectionListSerializer,
    )
    def get(self, request: Request) -> Response:
        body = {
            "results": list_channel_connections(self.membership),
            "connectable_networks": list_connectable_networks(),
        }
        return Response(ChannelConnectionListSerializer(body).data)

    @extend_schema(
        operation_id="connectAccounts",
        tags=["channels"],
        request=AccountChoiceSerializer,
        responses={201: ChannelListSerializer},
    )
    def post(self, request: Request) -> Response:
        channels = connect_accounts(self.membership, **self.read_body(AccountChoiceSerializer))
        return Response(ChannelListSerializer({"results": channels}).data, status=201)


class ChannelConnectionView(WorkspaceView):
    methods_allowed_after_expiry = ("DELETE",)

    @extend_schema(operation_id="disconnectChannel", tags=["channels"], responses={204: None})
    def delete(self, request: Request, channel_id: UUID) -> Response:
        disconnect_channel(self.membership, get_channel(self.membership, channel_id))
        return Response(status=204)


class HistoryImportView(WorkspaceView):
    @extend_schema(
        operation_id="importChannelHistory",
        tags=["voice"],
        request=None,
        responses=VoiceImportResultSerializer,
    )
    def post(self, request: Request, channel_id: UUID) -> Response:
        result = import_channel_history(get_channel(self.membership, channel_id))
        return Response(VoiceImportResultSerializer(result).data)


class TikTokCreatorView(WorkspaceView):
    @extend_schema(
        operation_id="getTikTokCreator", tags=["channels"], responses=TikTokCreatorSerializer
    )
    def get(self, request: Request, channel_id: UUID) -> Response:
        creator = read_tiktok_creator(get_channel(self.membership, channel_id))
        return Response(TikTokCreatorSerializer(creator).data)
