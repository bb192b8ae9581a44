from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.http import HttpResponse
from django.utils.http import content_disposition_header
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from weekvoice.api.common.serializers import validate_data
from weekvoice.api.common.views import WorkspaceView
from weekvoice.api.reports.serializers import (
    MONTH_PATTERN,
    ReportListSerializer,
    ReportMonthSerializer,
    build_file_name,
)
from weekvoice.core.rate_limits import enforce_rate_limit
from weekvoice.reports.models import Report
from weekvoice.reports.selectors import get_report_file, list_reports
from weekvoice.reports.tasks import enqueue_reports
from weekvoice.workspaces.access import APPROVER_ROLES, require_role

BUILD_RATE = "30/hour"
MONTH_PARAMETER = OpenApiParameter("month", str, OpenApiParameter.PATH, pattern=MONTH_PATTERN)


def build_list_response(reports: QuerySet[Report]) -> Response:
    results = reports.select_related("brand", "workspace")
    return Response(ReportListSerializer({"results": results}).data)


def validate_month(month: str) -> str:
    return str(validate_data(ReportMonthSerializer(data={"month": month}))["month"])


class ReportListView(WorkspaceView):
    @extend_schema(operation_id="listReports", tags=["reports"], responses=ReportListSerializer)
    def get(self, request: Request) -> Response:
        return build_list_response(list_reports(self.membership))


@extend_schema(tags=["reports"], parameters=[MONTH_PARAMETER])
class ReportMonthView(WorkspaceView):
    @extend_schema(operation_id="listMonthReports", responses=ReportListSerializer)
    def get(self, request: Request, month: str) -> Response:
        return build_list_response(
            list_reports(self.membership).filter(month=validate_month(month))
        )

    @extend_schema(operation_id="buildReports", request=None, responses={202: None})
    def post(self, request: Request, month: str) -> Response:
        """Builds the month's reports, or builds them again with the latest figures and branding."""
        require_role(self.membership, APPROVER_ROLES)
        workspace, valid_month = self.membership.workspace, validate_month(month)
        enforce_rate_limit(scope="report", key=str(workspace.id), rate=BUILD_RATE)
        enqueue_reports(workspace, valid_month)
        return Response(status=status.HTTP_202_ACCEPTED)


class ReportFileView(WorkspaceView):
    def perform_content_negotiation(self, request: Request, force: bool = False) -> Any:
        """Accepts `Accept: application/pdf`, which no renderer serves. Errors stay JSON."""
        return super().perform_content_negotiation(request, force=True)

    @extend_schema(
        operation_id="downloadReport",
        tags=["reports"],
        responses={(200, "application/pdf"): OpenApiTypes.BINARY},
    )
    def get(self, request: Request, report_id: UUID) -> HttpResponse:
        file = get_report_file(self.membership, report_id)
        headers = {
            "Content-Disposition": content_disposition_header(True, build_file_name(file.report)),
        }
        return HttpResponse(bytes(file.content), content_type="application/pdf", headers=headers)
