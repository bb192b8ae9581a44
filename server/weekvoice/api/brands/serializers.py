from typing import Any

from django.core.validators import URLValidator
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from weekvoice.api.common.serializers import ColorField, Serializer
from weekvoice.brands.limits import RequiredMedia
from weekvoice.brands.models import ChannelStatus, FormOfAddress, Network
from weekvoice.core.models import Language

MAX_TOPIC_COUNT = 30
MAX_DEFAULT_TIME_COUNT = 7


@extend_schema_field({"type": "string", "pattern": "^([01][0-9]|2[0-3]):[0-5][0-9]$"})
class LocalTimeField(serializers.TimeField):
    format = "%H:%M"
    input_formats = ["%H:%M"]


class BrandSettingsSerializer(Serializer):
    name = serializers.CharField(max_length=80)
    language = serializers.ChoiceField(Language.choices)
    timezone = serializers.CharField(max_length=64)
    posting_days = serializers.ListField(
        child=serializers.IntegerField(min_value=0, max_value=6),
        max_length=7,
        help_text="0 is Monday.",
    )
    default_times = serializers.ListField(
        child=LocalTimeField(), min_length=1, max_length=MAX_DEFAULT_TIME_COUNT
    )
    topics = serializers.ListField(
        child=serializers.CharField(max_length=100), max_length=MAX_TOPIC_COUNT
    )
    audience = serializers.CharField(max_length=500, allow_blank=True)
    color = ColorField()
    form_of_address = serializers.ChoiceField(FormOfAddress.choices)
    website_url = serializers.CharField(
        max_length=200, allow_blank=True, validators=[URLValidator(["http", "https"])]
    )
    holiday_country = serializers.CharField(max_length=2, allow_blank=True)
    holiday_region = serializers.CharField(max_length=40, allow_blank=True)
    is_paused = serializers.BooleanField()
    is_archived = serializers.BooleanField()
    generates_automatically = serializers.BooleanField()
    generation_day = serializers.IntegerField(min_value=0, max_value=6)
    requires_client_approval = serializers.BooleanField()
    followed_user_id = serializers.UUIDField(allow_null=True)
    posts_on_travel_days = serializers.BooleanField()

    def validate_posting_days(self, posting_days: list[int]) -> list[int]:
        return sorted(set(posting_days))


class NewBrandSerializer(BrandSettingsSerializer):
    REQUIRED_FIELD_NAMES = ("name", "language", "timezone", "posting_days")

    def get_fields(self) -> dict[str, Any]:
        fields = super().get_fields()
        for name, field in fields.items():
            field.required = name in self.REQUIRED_FIELD_NAMES
        return fields


class BrandSerializer(BrandSettingsSerializer):
    id = serializers.UUIDField()


class BrandListSerializer(Serializer):
    results = BrandSerializer(many=True)


class NewChannelSerializer(Serializer):
    brand_id = serializers.UUIDField()
    network = serializers.ChoiceField(Network.choices)


class ChannelSerializer(NewChannelSerializer):
    id = serializers.UUIDField()
    status = serializers.ChoiceField(ChannelStatus.choices)
    account_name = serializers.CharField()
    last_sync_at = serializers.DateTimeField(allow_null=True)


class ChannelListSerializer(Serializer):
    results = ChannelSerializer(many=True)


class NetworkLimitsSerializer(Serializer):
    network = serializers.ChoiceField(Network.choices)
    max_text_length = serializers.IntegerField()
    fold_length = serializers.IntegerField()
    max_image_count = serializers.IntegerField()
    required_media = serializers.ChoiceField(RequiredMedia.choices)


class NetworkLimitsListSerializer(Serializer):
    results = NetworkLimitsSerializer(many=True)


class TimeZoneSerializer(Serializer):
    name = serializers.CharField()
    holiday_country = serializers.CharField()


class RegionSerializer(Serializer):
    code = serializers.CharField()
    name = serializers.CharField()


class BrandOptionsSerializer(Serializer):
    time_zones = TimeZoneSerializer(many=True)
    holiday_countries = RegionSerializer(many=True)


class RegionListSerializer(Serializer):
    results = RegionSerializer(many=True)
