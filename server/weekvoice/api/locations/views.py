"""The signed-in member's own locations, which are the same in each of their workspaces."""

from uuid import UUID

from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from weekvoice.api.common.views import WorkspaceView
from weekvoice.api.locations.serializers import (
    CityListSerializer,
    CityQuerySerializer,
    DeviceReadingSerializer,
    HomeCitySerializer,
    LocationSerializer,
    LocationSettingsSerializer,
    MovedPostCountSerializer,
    NewStaySerializer,
    RejectionSerializer,
)
from weekvoice.core.geometry import Position
from weekvoice.core.rate_limits import enforce_rate_limit
from weekvoice.core.time_zones import get_local_date
from weekvoice.locations import services
from weekvoice.locations.cities import search_cities
from weekvoice.locations.selectors import find_device_city, find_home_city, list_manual_stays
from weekvoice.scheduling.travel import apply_travel
from weekvoice.scheduling.travel_notices import flag_posts

ENTRY_RATE = "120/hour"
WRITE_TAGS = ["calendar", "posts"]


class CityListView(WorkspaceView):
    @extend_schema(
        operation_id="searchCities",
        tags=["me"],
        parameters=[CityQuerySerializer],
        responses=CityListSerializer,
    )
    def get(self, request: Request) -> Response:
        cities = search_cities(self.read_query(CityQuerySerializer)["text"])
        context = {"language": self.user.locale}
        return Response(CityListSerializer({"results": cities}, context=context).data)


class LocationListView(WorkspaceView):
    @extend_schema(
        operation_id="getLocationSettings",
        tags=["calendar", "me"],
        responses=LocationSettingsSerializer,
    )
    def get(self, request: Request) -> Response:
        values = {
            "home_city": find_home_city(self.user.id),
            "device_city": find_device_city(self.user),
            "manual_stays": list_manual_stays(self.user),
        }
        context = {"language": self.user.locale}
        return Response(LocationSettingsSerializer(values, context=context).data)

    @extend_schema(
        operation_id="addStay",
        tags=WRITE_TAGS,
        request=NewStaySerializer,
        responses={201: MovedPostCountSerializer},
    )
    def post(self, request: Request) -> Response:
        enforce_rate_limit(scope="location-entry", key=str(self.user.id), rate=ENTRY_RATE)
        services.add_manual_stay(self.user, **self.read_body(NewStaySerializer))
        return Response({"moved_post_count": apply_travel(self.user.id)}, status=201)


class LocationView(WorkspaceView):
    @extend_schema(operation_id="deleteLocation", tags=WRITE_TAGS, responses={204: None})
    def delete(self, request: Request, location_id: UUID) -> Response:
        """Removes a manual stay, or undoes "I'm not here"."""
        services.delete_manual_location(self.user, location_id)
        apply_travel(self.user.id)
        return Response(status=204)


class HomeCityView(WorkspaceView):
    @extend_schema(
        operation_id="setHomeCity",
        tags=WRITE_TAGS,
        request=HomeCitySerializer,
        responses=MovedPostCountSerializer,
    )
    def put(self, request: Request) -> Response:
        services.set_home_city(self.user, self.read_body(HomeCitySerializer)["city_id"])
        return Response({"moved_post_count": apply_travel(self.user.id)})


class DeviceReadingView(WorkspaceView):
    methods_allowed_after_expiry = ("DELETE",)

    @extend_schema(
        operation_id="reportDeviceReading",
        tags=["calendar"],
        request=DeviceReadingSerializer,
        responses={204: None},
    )
    def put(self, request: Request) -> Response:
        body = self.read_body(DeviceReadingSerializer)
        position = Position(body["latitude"], body["longitude"])
        today = get_local_date(timezone.now(), body["timezone"])
        if services.record_device_reading(self.user, position, today):
            apply_travel(self.user.id)
        return Response(status=204)

    @extend_schema(operation_id="deleteDeviceReading", tags=WRITE_TAGS, responses={204: None})
    def delete(self, request: Request) -> Response:
        services.delete_device_reading(self.user)
        apply_travel(self.user.id)
        return Response(status=204)


class RejectionListView(WorkspaceView):
    @extend_schema(
        operation_id="rejectPlace",
        tags=WRITE_TAGS,
        request=RejectionSerializer,
        responses={201: LocationSerializer},
    )
    def post(self, request: Request) -> Response:
        enforce_rate_limit(scope="location-entry", key=str(self.user.id), rate=ENTRY_RATE)
        body = self.read_body(RejectionSerializer)
        rejection = services.reject_place(self.user, body["city_id"], body["date"])
        flag_posts(rejection)
        apply_travel(self.user.id)
        context = {"language": self.user.locale}
        return Response(LocationSerializer(rejection, context=context).data, status=201)
