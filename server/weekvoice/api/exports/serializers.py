from rest_framework import serializers

from weekvoice.api.common.serializers import Serializer
from weekvoice.api.connections.serializers import AuthorizationResultSerializer
from weekvoice.reports.models import ExportFailure, ExportStatus


class NotionExportSerializer(Serializer):
    page_title = serializers.CharField(allow_blank=True)
    database_url = serializers.CharField(allow_blank=True)
    status = serializers.ChoiceField(ExportStatus.choices)
    failure_reason = serializers.ChoiceField(ExportFailure.choices, allow_blank=True)
    exported_at = serializers.DateTimeField(allow_null=True)
    row_count = serializers.IntegerField(source="rows.count")


class NotionExportStateSerializer(Serializer):
    is_available = serializers.BooleanField(help_text="False without the export's OAuth client.")
    connection = NotionExportSerializer(allow_null=True)


class NotionPageSerializer(Serializer):
    id = serializers.CharField()
    title = serializers.CharField(allow_blank=True)


class NotionPageListSerializer(Serializer):
    results = NotionPageSerializer(many=True)


class NotionPageChoiceSerializer(AuthorizationResultSerializer):
    page_id = serializers.CharField(max_length=100)
