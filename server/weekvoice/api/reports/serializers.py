from datetime import timedelta

from django.conf import settings
from django.urls import reverse
from django.utils import timezone
from django.utils.text import slugify
from rest_framework import serializers

from weekvoice.api.common.serializers import Serializer
from weekvoice.reports.models import Report, ReportStatus
from weekvoice.reports.months import get_month

MONTH_PATTERN = r"^20[0-9]{2}-(0[1-9]|1[0-2])$"
MAX_UTC_OFFSET = timedelta(hours=14)


def build_file_name(report: Report) -> str:
    return f"{slugify(f'{(report.brand or report.workspace).name} {report.month}')}.pdf"


class ReportMonthSerializer(Serializer):
    month = serializers.RegexField(MONTH_PATTERN)

    def validate_month(self, month: str) -> str:
        if month > get_month((timezone.now() + MAX_UTC_OFFSET).date()):
            raise serializers.ValidationError(f"month={month} has not begun")
        return month


class ReportSerializer(Serializer):
    id = serializers.UUIDField()
    month = serializers.CharField()
    brand_id = serializers.UUIDField(allow_null=True, help_text="Null for the whole workspace.")
    status = serializers.ChoiceField(ReportStatus.choices)
    built_at = serializers.DateTimeField(allow_null=True)
    file_name = serializers.SerializerMethodField()
    pdf_url = serializers.SerializerMethodField(help_text="Requires the bearer token.")

    def get_file_name(self, report: Report) -> str:
        return build_file_name(report)

    def get_pdf_url(self, report: Report) -> str | None:
        path = reverse("report-file", args=[report.id])
        return f"{settings.PUBLIC_URL}{path}" if report.built_at else None


class ReportListSerializer(Serializer):
    results = ReportSerializer(many=True)
