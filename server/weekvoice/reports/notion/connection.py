from itertools import islice

from weekvoice.connections.authorization import (
    get_authorization_result,
    redeem_authorization,
    start_authorization,
)
from weekvoice.connections.credentials import call_with_token, release_credential
from weekvoice.connections.errors import convert_provider_errors
from weekvoice.core.errors import NotFoundError
from weekvoice.core.rate_limits import enforce_rate_limit
from weekvoice.integrations.notion.calendar_table import NotionExportProvider
from weekvoice.integrations.notion.pages import NotionPage, iterate_pages
from weekvoice.notifications.live import broadcast_change
from weekvoice.reports.errors import NotionNotConnectedError
from weekvoice.reports.models import ExportStatus, NotionExport
from weekvoice.reports.selectors import find_notion_export
from weekvoice.reports.tasks import enqueue_notion_export
from weekvoice.workspaces.access import MANAGER_ROLES, require_role
from weekvoice.workspaces.models import Membership

AUTHORIZATION_PURPOSE = "notion_export"
MAX_SEARCHED_PAGE_COUNT = 500
EXPORT_RATE = "60/hour"


def start_notion_authorization(membership: Membership) -> str:
    require_role(membership, MANAGER_ROLES)
    return start_authorization(membership, NotionExportProvider(), purpose=AUTHORIZATION_PURPOSE)


def fetch_parent_pages(access_token: str) -> list[NotionPage]:
    pages = islice(iterate_pages(access_token), MAX_SEARCHED_PAGE_COUNT)
    return [page for page in pages if not page.is_database_row]


def list_authorized_pages(membership: Membership, result_id: str) -> list[NotionPage]:
    require_role(membership, MANAGER_ROLES)
    result = get_authorization_result(membership, result_id, purpose=AUTHORIZATION_PURPOSE)
    with convert_provider_errors():
        return call_with_token(result.credential, NotionExportProvider(), fetch_parent_pages)


def connect_notion(membership: Membership, *, result_id: str, page_id: str) -> None:
    """Starts the first export. Reconnecting to the same page keeps its database and rows."""
    titles = {page.id: page.title for page in list_authorized_pages(membership, result_id)}
    if page_id not in titles:
        raise NotFoundError("the consent does not cover page_id")
    result = redeem_authorization(membership, result_id, purpose=AUTHORIZATION_PURPOSE)
    NotionExport.objects.filter(workspace=membership.workspace).exclude(page_id=page_id).delete()
    export, _ = NotionExport.objects.update_or_create(
        workspace=membership.workspace,
        defaults={
            "credential": result.credential,
            "language": membership.user.locale,
            "page_id": page_id,
            "page_title": titles[page_id],
            "status": ExportStatus.IDLE,
        },
    )
    enqueue_notion_export(export)


def start_notion_export(membership: Membership) -> None:
    export = find_notion_export(membership)
    if export is None:
        raise NotionNotConnectedError(f"workspace_id={membership.workspace_id} has no export")
    enforce_rate_limit(scope="notion_export", key=str(export.id), rate=EXPORT_RATE)
    enqueue_notion_export(export)


def disconnect_notion(membership: Membership) -> None:
    """The database stays in Notion."""
    require_role(membership, MANAGER_ROLES)
    if export := find_notion_export(membership):
        export.delete()
        release_credential(export.credential_id)
        broadcast_change(membership.workspace_id, "notionExport")
