from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.db import transaction

from weekvoice.core.jobs import register_periodic_task
from weekvoice.reports.building import (
    build_requested_reports,
    fail_abandoned_reports,
    get_due_month,
    list_due_workspaces,
    mark_reports_requested,
)
from weekvoice.reports.models import NotionExport
from weekvoice.reports.notion.runs import (
    claim_run,
    execute_run,
    fail_abandoned_runs,
    list_resumable_exports,
)
from weekvoice.workspaces.models import Workspace

# On the 2nd every workspace is due, and week generation shares the queue.
MAX_DISPATCH_COUNT = 20


@shared_task
def run_report_build(workspace_id: str, month: str) -> None:
    build_requested_reports(UUID(workspace_id), month)


def enqueue_reports(workspace: Workspace, month: str, *, is_scheduled: bool = False) -> None:
    mark_reports_requested(workspace, month, is_scheduled=is_scheduled)
    transaction.on_commit(lambda: run_report_build.delay(str(workspace.id), month), robust=True)


@register_periodic_task(timedelta(minutes=1))
def build_due_reports() -> None:
    fail_abandoned_reports()
    month = get_due_month()
    for workspace in list_due_workspaces(month)[:MAX_DISPATCH_COUNT]:
        enqueue_reports(workspace, month, is_scheduled=True)


@shared_task
def run_notion_export(run_id: str) -> None:
    execute_run(UUID(run_id))


def enqueue_notion_export(export: NotionExport) -> None:
    """Does nothing while the export is already running."""
    if run_id := claim_run(export):
        transaction.on_commit(lambda: run_notion_export.delay(str(run_id)), robust=True)


@register_periodic_task(timedelta(minutes=1))
def sweep_notion_exports() -> None:
    fail_abandoned_runs()
    for export in list_resumable_exports():
        enqueue_notion_export(export)
