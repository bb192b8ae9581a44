"""A report's life: requested, then built or visibly failed, then announced."""

import logging
from datetime import time, timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import Exists, OuterRef, QuerySet
from django.utils import timezone
from django.utils.module_loading import import_string

from weekvoice.accounts.billing import build_active_plan_filter
from weekvoice.brands.models import Brand
from weekvoice.notifications.live import broadcast_change, broadcast_changes
from weekvoice.notifications.models import NotificationKind
from weekvoice.notifications.services import NotificationTarget, notify_user
from weekvoice.reports.content import load_content
from weekvoice.reports.models import Report, ReportFile, ReportStatus
from weekvoice.reports.months import format_month, get_month, get_month_period, get_previous_month
from weekvoice.workspaces.access import APPROVER_ROLES
from weekvoice.workspaces.models import Workspace
from weekvoice.workspaces.selectors import list_users_with_roles

logger = logging.getLogger(__name__)

BUILD_TIMEOUT = timedelta(minutes=10)
# In UTC. The month has then been over for most of a day in every time zone.
BUILD_DAY = 2
BUILD_TIME = time(7)
# Loaded on first use, which keeps the PDF library out of the processes that build no report.
RENDERER_PATH = "weekvoice.reports.pdf.document.render_report"


def get_due_month() -> str:
    """Returns the latest month whose build time has passed."""
    now = timezone.now()
    month = get_previous_month(get_month(now.date()))
    return month if (now.day, now.time()) >= (BUILD_DAY, BUILD_TIME) else get_previous_month(month)


def list_due_workspaces(month: str) -> QuerySet[Workspace]:
    brands = Brand.objects.filter(
        workspace=OuterRef("id"),
        is_archived=False,
        created_at__date__lte=get_month_period(month).end_date,
    )
    reports = Report.objects.filter(workspace=OuterRef("id"), month=month, is_scheduled=True)
    return Workspace.objects.filter(
        build_active_plan_filter("owner"), Exists(brands), ~Exists(reports)
    )


@transaction.atomic
def mark_reports_requested(workspace: Workspace, month: str, *, is_scheduled: bool) -> None:
    """One report covers the workspace, and one each brand. An earlier file stays until replaced."""
    fields: dict[str, object] = {"status": ReportStatus.BUILDING, "requested_at": timezone.now()}
    if is_scheduled:
        fields["is_scheduled"] = True
    for brand in (None, *workspace.brands.filter(is_archived=False)):
        workspace.reports.update_or_create(brand=brand, month=month, defaults=fields)
    broadcast_change(workspace.id, "reports")


def build_report(report: Report) -> None:
    content = import_string(RENDERER_PATH)(load_content(report))
    with transaction.atomic():
        ReportFile.objects.update_or_create(report=report, defaults={"content": content})
        Report.objects.filter(id=report.id).update(
            status=ReportStatus.READY, built_at=timezone.now()
        )


def announce_reports(workspace: Workspace, month: str) -> None:
    for user in list_users_with_roles(workspace.id, APPROVER_ROLES):
        notify_user(
            user=user,
            kind=NotificationKind.REPORT_READY,
            message_key="reports.ready",
            values={"month": format_month(month, user.locale), "workspace_name": workspace.name},
            target=NotificationTarget(workspace.id),
            deduplication_key=f"{workspace.id}:{month}",
        )


def build_requested_reports(workspace_id: UUID, month: str) -> None:
    reports = Report.objects.select_related("workspace__owner", "brand").filter(
        workspace_id=workspace_id, month=month
    )
    for report in reports.exclude(status=ReportStatus.READY):
        try:
            build_report(report)
        except Exception:
            logger.exception("report_id=%s could not be built", report.id)
            reports.filter(id=report.id).update(status=ReportStatus.FAILED)
        broadcast_change(workspace_id, "reports", [report.id])
    if ready_report := reports.filter(is_scheduled=True, status=ReportStatus.READY).first():
        announce_reports(ready_report.workspace, month)


def fail_abandoned_reports() -> None:
    reports = Report.objects.filter(
        status=ReportStatus.BUILDING, requested_at__lt=timezone.now() - BUILD_TIMEOUT
    )
    workspace_ids = set(reports.values_list("workspace_id", flat=True))
    reports.update(status=ReportStatus.FAILED)
    broadcast_changes("reports", dict.fromkeys(workspace_ids, ()))
