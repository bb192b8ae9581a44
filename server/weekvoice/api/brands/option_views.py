from dataclasses import asdict

from babel import Locale
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from weekvoice.api.brands.serializers import (
    BrandOptionsSerializer,
    NetworkLimitsListSerializer,
    RegionListSerializer,
)
from weekvoice.api.common.views import UserView
from weekvoice.brands.limits import NETWORK_LIMITS
from weekvoice.brands.regions import (
    get_holiday_countries,
    get_holiday_country,
    get_holiday_regions,
    get_time_zone_names,
)
from weekvoice.core.errors import NotFoundError


class NetworkLimitsView(UserView):
    @extend_schema(
        operation_id="listNetworkLimits", tags=["options"], responses=NetworkLimitsListSerializer
    )
    def get(self, request: Request) -> Response:
        results = [
            {"network": network, **asdict(limits)} for network, limits in NETWORK_LIMITS.items()
        ]
        return Response(NetworkLimitsListSerializer({"results": results}).data)


class BrandOptionsView(UserView):
    @extend_schema(
        operation_id="getBrandOptions", tags=["options", "me"], responses=BrandOptionsSerializer
    )
    def get(self, request: Request) -> Response:
        country_names = Locale(self.user.locale).territories
        time_zones = [
            {"name": name, "holiday_country": get_holiday_country(name)}
            for name in sorted(get_time_zone_names())
        ]
        countries = [
            {"code": code, "name": country_names.get(code, code)}
            for code in sorted(get_holiday_countries())
        ]
        return Response({"time_zones": time_zones, "holiday_countries": countries})


class HolidayRegionsView(UserView):
    @extend_schema(
        operation_id="listHolidayRegions", tags=["options"], responses=RegionListSerializer
    )
    def get(self, request: Request, country: str) -> Response:
        if country not in get_holiday_countries():
            raise NotFoundError(f"no holiday calendar for country={country!r}")
        regions = get_holiday_regions(country).items()
        return Response({"results": [{"code": code, "name": name} for code, name in regions]})
