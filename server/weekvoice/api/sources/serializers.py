import re
from typing import Any

from django.core.validators import URLValidator
from rest_framework import serializers

from weekvoice.api.common.serializers import Serializer
from weekvoice.sources.errors import FailureReason
from weekvoice.sources.models import Source, SourceKind, SourceProvider, SourceStatus
from weekvoice.sources.selectors import can_manage_source
from weekvoice.workspaces.models import Membership

IMAP_TLS_PORT = 993
MAX_BRAND_ID_COUNT = 500


class SourceUrlField(serializers.CharField):
    """Also accepts `webcal://` and a URL without a scheme, and gives both `https://`."""

    default_validators = [URLValidator(["http", "https"])]

    def to_internal_value(self, data: Any) -> str:
        url = re.sub(r"^webcals?://", "", super().to_internal_value(data), flags=re.IGNORECASE)
        return url if re.match(r"\w+://", url) else f"https://{url}"


class SourceProviderSerializer(Serializer):
    provider = serializers.ChoiceField(SourceProvider.choices)
    kind = serializers.ChoiceField(SourceKind.choices)
    is_configured = serializers.BooleanField()


class SourceProviderListSerializer(Serializer):
    results = SourceProviderSerializer(many=True)


class SourceAuthorizationSerializer(Serializer):
    provider = serializers.ChoiceField(SourceProvider.choices)


class SourceCredentialSerializer(Serializer):
    result_id = serializers.CharField(max_length=100, required=False, help_text="For OAuth.")
    url = SourceUrlField(max_length=2000, required=False, help_text="For caldav, ics and feed.")
    host = serializers.RegexField(
        r"^[\w.-]+$", max_length=253, required=False, help_text="For imap."
    )
    port = serializers.IntegerField(
        min_value=1, max_value=65535, default=IMAP_TLS_PORT, help_text="For imap."
    )
    username = serializers.CharField(
        max_length=254, required=False, help_text="For caldav and imap."
    )
    password = serializers.CharField(
        max_length=500, required=False, trim_whitespace=False, help_text="For caldav and imap."
    )


class SourceBrandsSerializer(Serializer):
    brand_ids = serializers.ListField(child=serializers.UUIDField(), max_length=MAX_BRAND_ID_COUNT)


class NewSourceSerializer(
    SourceAuthorizationSerializer, SourceBrandsSerializer, SourceCredentialSerializer
):
    pass


class SourceLoginSerializer(Serializer):
    url = serializers.CharField(required=False)
    host = serializers.CharField(required=False)
    port = serializers.IntegerField(required=False)
    username = serializers.CharField(required=False)


class SourceSerializer(Serializer):
    id = serializers.UUIDField()
    provider = serializers.ChoiceField(SourceProvider.choices)
    kind = serializers.ChoiceField(SourceKind.choices)
    account_name = serializers.CharField()
    brand_ids = serializers.ListField(child=serializers.UUIDField())
    status = serializers.ChoiceField(SourceStatus.choices)
    failure_reason = serializers.ChoiceField(FailureReason.choices, allow_null=True)
    last_sync_at = serializers.DateTimeField(allow_null=True)
    is_syncing = serializers.BooleanField()
    is_partial = serializers.BooleanField()
    event_count = serializers.IntegerField()
    connected_by = serializers.CharField()
    is_own = serializers.BooleanField()
    can_manage = serializers.BooleanField()


class SourceListSerializer(Serializer):
    results = SourceSerializer(many=True)


class SourceEventSerializer(Serializer):
    id = serializers.UUIDField()
    title = serializers.CharField()
    date = serializers.DateTimeField()


class SourceDetailsSerializer(Serializer):
    login = SourceLoginSerializer(help_text="The form's values other than its secret.")
    events = SourceEventSerializer(many=True, help_text="The stored events nearest to now.")


def build_source_data(source: Source, membership: Membership) -> dict[str, Any]:
    """Returns the input of `SourceSerializer` for a row of `list_sources`."""
    return {
        **vars(source),
        "brand_ids": [brand.id for brand in source.brands.all()],
        "failure_reason": source.failure_reason or None,
        "is_syncing": source.is_syncing,
        "connected_by": source.user.display_name,
        "is_own": source.user_id == membership.user_id,
        "can_manage": can_manage_source(membership, source),
    }
