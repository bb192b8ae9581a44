"""Connects Google Analytics and the Notion export to their stand-ins without a consent."""

from dev.standins.grants import build_standin_tokens
from dev.standins.services.results.google_analytics import PROPERTIES
from dev.standins.services.sources.samples import build_notes
from weekvoice.brands.models import Brand
from weekvoice.connections.credentials import create_credential
from weekvoice.integrations.google_analytics import AnalyticsProvider
from weekvoice.integrations.notion.calendar_table import NotionExportProvider
from weekvoice.integrations.notion.client import NotionProvider
from weekvoice.reports.models import NotionExport
from weekvoice.stats.models import AnalyticsConnection
from weekvoice.workspaces.models import Workspace


def create_analytics_connection(brand: Brand) -> AnalyticsConnection:
    provider = AnalyticsProvider()
    property_id, property_name = next(iter(PROPERTIES.items()))
    return AnalyticsConnection.objects.create(
        brand=brand,
        credential=create_credential(brand.workspace_id, provider, build_standin_tokens(provider)),
        property_id=property_id,
        property_name=property_name,
    )


def create_notion_export(workspace: Workspace) -> NotionExport:
    provider, page = NotionExportProvider(), build_notes()[0]
    return NotionExport.objects.create(
        workspace=workspace,
        credential=create_credential(
            workspace.id, provider, build_standin_tokens(NotionProvider())
        ),
        language=workspace.owner.locale,
        page_id=page.id,
        page_title=page.title,
    )
