from rest_framework import serializers

from weekvoice.api.common.serializers import Serializer
from weekvoice.api.media.serializers import MediaSerializer
from weekvoice.uploads.design_connections import DesignConnectionStatus

MAX_DESIGN_PAGE_COUNT = 500


class DesignConnectionSerializer(Serializer):
    status = serializers.ChoiceField(DesignConnectionStatus.choices)


class DesignQuerySerializer(Serializer):
    query = serializers.CharField(max_length=255, allow_blank=True, required=False)
    cursor = serializers.CharField(max_length=4000, allow_blank=True, required=False)


class DesignSerializer(Serializer):
    id = serializers.CharField()
    title = serializers.CharField(allow_blank=True)
    thumbnail_url = serializers.URLField(
        source="thumbnail.url", allow_null=True, help_text="Expires after 15 minutes."
    )
    page_count = serializers.IntegerField()


class DesignListSerializer(Serializer):
    results = DesignSerializer(source="items", many=True)
    next_cursor = serializers.CharField(source="continuation", allow_null=True)


class DesignPageSerializer(Serializer):
    design_id = serializers.SlugField(max_length=50)
    page_number = serializers.IntegerField(min_value=1, max_value=MAX_DESIGN_PAGE_COUNT)


class DesignExportSerializer(Serializer):
    id = serializers.CharField()


class DesignImportSerializer(Serializer):
    media = MediaSerializer(allow_null=True, help_text="Null while the export is in progress.")
