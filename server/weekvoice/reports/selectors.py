from uuid import UUID

from django.db.models import F, QuerySet
from django.shortcuts import get_object_or_404

from weekvoice.reports.models import NotionExport, Report, ReportFile
from weekvoice.workspaces.access import APPROVER_ROLES, require_role
from weekvoice.workspaces.models import Membership


def list_reports(membership: Membership) -> QuerySet[Report]:
    """Newest month first; within a month, the workspace's report and then the brands'."""
    require_role(membership, APPROVER_ROLES)
    return Report.objects.filter(workspace_id=membership.workspace_id).order_by(
        "-month", F("brand__created_at").asc(nulls_first=True)
    )


def get_report_file(membership: Membership, report_id: UUID) -> ReportFile:
    report = get_object_or_404(list_reports(membership), id=report_id)
    return get_object_or_404(ReportFile.objects.select_related("report"), report=report)


def find_notion_export(membership: Membership) -> NotionExport | None:
    return NotionExport.objects.filter(workspace_id=membership.workspace_id).first()
