"""Cities are named in the language that the serializer's context has under `language`."""

from math import isnan
from typing import Any

from babel import Locale
from rest_framework import serializers

from weekvoice.api.common.serializers import BoundedDateField, Serializer
from weekvoice.brands.regions import get_time_zone_names
from weekvoice.locations.models import City, LocationOrigin
from weekvoice.locations.timeline import MAX_STAY_DURATION

MAX_CITY_ID = 2**31 - 1


class CityIdField(serializers.IntegerField):
    def __init__(self, **options: Any) -> None:
        super().__init__(min_value=1, max_value=MAX_CITY_ID, **options)


class CitySerializer(Serializer):
    id = serializers.IntegerField()
    name = serializers.CharField()
    area = serializers.CharField(help_text="The country, after the state in the US.")

    def to_representation(self, instance: City) -> dict[str, Any]:
        language = self.context["language"]
        country_name = Locale(language).territories.get(instance.country, instance.country)
        area = ", ".join(filter(None, [instance.region, country_name]))
        return {"id": instance.id, "name": instance.get_name(language), "area": area}


class CityListSerializer(Serializer):
    results = CitySerializer(many=True)


class CityQuerySerializer(Serializer):
    text = serializers.CharField(max_length=100)


class LocationSerializer(Serializer):
    id = serializers.UUIDField()
    place = CitySerializer(allow_null=True)
    start_date = serializers.DateField()
    end_date = serializers.DateField()
    origin = serializers.ChoiceField(LocationOrigin.choices)
    is_flight = serializers.BooleanField()


class LocationSettingsSerializer(Serializer):
    home_city = CitySerializer(allow_null=True)
    device_city = CitySerializer(allow_null=True, help_text="Reported in the last 24 hours.")
    manual_stays = LocationSerializer(many=True)


class HomeCitySerializer(Serializer):
    city_id = CityIdField()


class DeviceReadingSerializer(Serializer):
    latitude = serializers.FloatField(min_value=-90, max_value=90)
    longitude = serializers.FloatField(min_value=-180, max_value=180)
    timezone = serializers.CharField(max_length=64, help_text="The IANA zone that defines today.")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if isnan(attrs["latitude"]) or isnan(attrs["longitude"]):
            raise serializers.ValidationError("latitude or longitude is NaN")
        if attrs["timezone"] not in get_time_zone_names():
            raise serializers.ValidationError({"timezone": "is not an IANA time zone"})
        return attrs


class NewStaySerializer(Serializer):
    city_id = CityIdField()
    start_date = BoundedDateField()
    end_date = BoundedDateField(help_text="Inclusive.")
    replaced_location_id = serializers.UUIDField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if not 0 <= (attrs["end_date"] - attrs["start_date"]).days < MAX_STAY_DURATION.days:
            raise serializers.ValidationError(
                {"end_date": f"the range must hold 1 to {MAX_STAY_DURATION.days} days"}
            )
        return attrs


class RejectionSerializer(Serializer):
    city_id = CityIdField(allow_null=True, help_text="Null for a flight day without a city.")
    date = BoundedDateField()


class MovedPostCountSerializer(Serializer):
    moved_post_count = serializers.IntegerField()
