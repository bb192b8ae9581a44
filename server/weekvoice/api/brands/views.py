from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from weekvoice.api.brands.serializers import (
    BrandListSerializer,
    BrandSerializer,
    BrandSettingsSerializer,
    ChannelListSerializer,
    ChannelSerializer,
    NewBrandSerializer,
    NewChannelSerializer,
)
from weekvoice.api.common.views import WorkspaceView
from weekvoice.brands.channels import create_channel, remove_channel
from weekvoice.brands.selectors import get_brand, get_channel, list_brands, list_channels
from weekvoice.brands.services import create_brand
from weekvoice.scheduling.brand_settings import change_brand_settings


class BrandListView(WorkspaceView):
    @extend_schema(operation_id="listBrands", tags=["brands"], responses=BrandListSerializer)
    def get(self, request: Request) -> Response:
        return Response(BrandListSerializer({"results": list_brands(self.membership)}).data)

    @extend_schema(
        operation_id="createBrand",
        tags=["brands"],
        request=NewBrandSerializer,
        responses={201: BrandSerializer},
    )
    def post(self, request: Request) -> Response:
        brand = create_brand(self.membership, self.read_body(NewBrandSerializer))
        return Response(BrandSerializer(brand).data, status=201)


class BrandView(WorkspaceView):
    @extend_schema(
        operation_id="updateBrand",
        tags=["brands", "channels", "posts"],
        request=BrandSettingsSerializer,
        responses=BrandSerializer,
    )
    def patch(self, request: Request, brand_id: UUID) -> Response:
        brand = get_brand(self.membership, brand_id)
        change_brand_settings(self.membership, brand, self.read_body(BrandSettingsSerializer))
        return Response(BrandSerializer(brand).data)


class ChannelListView(WorkspaceView):
    @extend_schema(
        operation_id="listChannels", tags=["channels", "brands"], responses=ChannelListSerializer
    )
    def get(self, request: Request) -> Response:
        return Response(ChannelListSerializer({"results": list_channels(self.membership)}).data)

    @extend_schema(
        operation_id="createChannel",
        tags=["channels"],
        request=NewChannelSerializer,
        responses={201: ChannelSerializer},
    )
    def post(self, request: Request) -> Response:
        body = self.read_body(NewChannelSerializer)
        brand = get_brand(self.membership, body["brand_id"])
        channel = create_channel(self.membership, brand=brand, network=body["network"])
        return Response(ChannelSerializer(channel).data, status=201)


class ChannelView(WorkspaceView):
    @extend_schema(operation_id="removeChannel", tags=["channels", "posts"], responses={204: None})
    def delete(self, request: Request, channel_id: UUID) -> Response:
        remove_channel(self.membership, get_channel(self.membership, channel_id))
        return Response(status=204)
