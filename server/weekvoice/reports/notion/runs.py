"""One run of the export. It can stop anywhere; the next run continues without duplicates."""

import logging
from contextlib import suppress
from datetime import timedelta
from functools import partial
from typing import Any
from uuid import UUID, uuid4

from django.db.models import QuerySet
from django.utils import timezone

from weekvoice.accounts.billing import build_active_plan_filter
from weekvoice.connections.credentials import call_with_token
from weekvoice.core.database import release_connection
from weekvoice.core.translation import translate_message
from weekvoice.integrations.errors import (
    CredentialExpiredError,
    PermanentError,
    ProviderError,
    RetryableError,
)
from weekvoice.integrations.notion.calendar_table import (
    CalendarTable,
    NotionExportProvider,
    create_database,
    fetch_database,
    find_database,
    resolve_column_ids,
)
from weekvoice.notifications.live import broadcast_change
from weekvoice.reports.models import ExportFailure, ExportStatus, NotionExport
from weekvoice.reports.notion.rows import (
    build_row,
    compute_checksum,
    get_column_names,
    list_exported_posts,
)

logger = logging.getLogger(__name__)

RUN_LEASE = timedelta(minutes=5)
DEFAULT_RATE_LIMIT_SECONDS = 60


class RunSupersededError(Exception):
    """The export was disconnected, or its lease expired and another run has begun."""


def claim_run(export: NotionExport) -> UUID | None:
    run_id = uuid4()
    exports = NotionExport.objects.filter(id=export.id).exclude(status=ExportStatus.RUNNING)
    is_claimed = exports.update(
        status=ExportStatus.RUNNING,
        failure_reason="",
        run_id=run_id,
        deadline_at=timezone.now() + RUN_LEASE,
    )
    broadcast_change(export.workspace_id, "notionExport")
    return run_id if is_claimed else None


def update_run(export: NotionExport, **fields: Any) -> None:
    """Also renews the lease, and releases the database connection for the next request."""
    fields = {"deadline_at": timezone.now() + RUN_LEASE, **fields}
    if not NotionExport.objects.filter(id=export.id, run_id=export.run_id).update(**fields):
        raise RunSupersededError(f"run_id={export.run_id} no longer holds export_id={export.id}")
    release_connection()


def open_table(export: NotionExport, access_token: str) -> CalendarTable:
    column_names = get_column_names(export.language)
    title = translate_message(export.language, "reports.calendar_title")
    database = (
        (fetch_database(access_token, export.database_id) if export.database_id else None)
        or find_database(access_token, export.page_id)
        or create_database(access_token, export.page_id, title, column_names)
    )
    known_ids = export.column_ids
    if database.id != export.database_id:
        known_ids = {}
        export.rows.all().delete()
        release_connection()
    column_ids = resolve_column_ids(access_token, database, column_names, known_ids)
    update_run(export, database_id=database.id, database_url=database.url, column_ids=column_ids)
    return CalendarTable(access_token, database, column_ids)


def write_rows(export: NotionExport, access_token: str) -> None:
    table = open_table(export, access_token)
    known_rows = {row.post_id: row for row in export.rows.all()}
    for post in list_exported_posts(export):
        known_row = known_rows.pop(post.id, None)
        row = build_row(post, export.language)
        checksum = compute_checksum(row, table)
        if known_row is None or known_row.checksum != checksum:
            update_run(export)
            page_id = table.save_row(row, known_row.page_id if known_row else None)
            update_run(export)
            export.rows.update_or_create(
                post_id=post.id, defaults={"page_id": page_id, "checksum": checksum}
            )
    for orphaned_row in known_rows.values():
        update_run(export)
        table.update_page(orphaned_row.page_id, in_trash=True)
        orphaned_row.delete()


def describe_failure(error: ProviderError) -> dict[str, Any]:
    match error:
        case RetryableError(reason="rate_limited"):
            delay = timedelta(seconds=error.retry_after_seconds or DEFAULT_RATE_LIMIT_SECONDS)
            return {"status": ExportStatus.WAITING, "deadline_at": timezone.now() + delay}
        case CredentialExpiredError():
            reason = ExportFailure.ACCESS_EXPIRED
        case PermanentError(reason="not_found"):
            reason = ExportFailure.PAGE_MISSING
        case PermanentError():
            reason = ExportFailure.REFUSED
        case _:
            reason = ExportFailure.UNAVAILABLE
    return {"status": ExportStatus.FAILED, "failure_reason": reason}


def export_calendar(export: NotionExport) -> None:
    try:
        call_with_token(export.credential, NotionExportProvider(), partial(write_rows, export))
    except ProviderError as error:
        logger.warning("export_id=%s stopped with reason=%s: %s", export.id, error.reason, error)
        update_run(export, run_id=None, **describe_failure(error))
    else:
        update_run(export, run_id=None, status=ExportStatus.IDLE, exported_at=timezone.now())


def execute_run(run_id: UUID) -> None:
    if export := NotionExport.objects.select_related("credential").filter(run_id=run_id).first():
        with suppress(RunSupersededError):
            export_calendar(export)
        broadcast_change(export.workspace_id, "notionExport")


def list_resumable_exports() -> QuerySet[NotionExport]:
    return NotionExport.objects.filter(
        build_active_plan_filter("workspace__owner"),
        status=ExportStatus.WAITING,
        deadline_at__lte=timezone.now(),
    )


def fail_abandoned_runs() -> None:
    exports = NotionExport.objects.filter(
        status=ExportStatus.RUNNING, deadline_at__lte=timezone.now()
    )
    for export in exports:
        exports.filter(id=export.id).update(
            status=ExportStatus.FAILED, failure_reason=ExportFailure.INTERRUPTED, run_id=None
        )
        broadcast_change(export.workspace_id, "notionExport")
