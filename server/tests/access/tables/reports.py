from django.utils import timezone

from dev.seed.results import create_notion_export
from dev.standins.services.sources.samples import build_notes
from tests.access.rules import APPROVERS, MANAGERS, MEMBERS, Call, Rule
from tests.connections.support import give_consent
from weekvoice.connections.authorization import start_authorization
from weekvoice.integrations.notion.calendar_table import NotionExportProvider
from weekvoice.reports.models import ReportFile
from weekvoice.reports.notion.connection import AUTHORIZATION_PURPOSE


def create_report(scenario):
    report = scenario.workspace.reports.create(month="2026-12", requested_at=timezone.now())
    ReportFile.objects.create(report=report, content=b"%PDF-")
    return report


def build_month_call(scenario):
    return Call(path={"month": create_report(scenario).month})


def build_workspace_call(scenario):
    create_report(scenario)
    create_notion_export(scenario.workspace)
    return Call()


def build_consent_call(scenario):
    provider = NotionExportProvider()
    url = start_authorization(scenario.membership, provider, purpose=AUTHORIZATION_PURPOSE)
    return Call(body={"resultId": give_consent(url), "pageId": build_notes()[0].id})


RULES = [
    Rule("GET /reports", APPROVERS, build_workspace_call),
    Rule("GET /reports/{month}", APPROVERS, build_month_call, ignores_foreign_ids=True),
    Rule("POST /reports/{month}", APPROVERS, build_month_call, ignores_foreign_ids=True),
    Rule(
        "GET /report-files/{report_id}",
        APPROVERS,
        lambda scenario: Call(path={"report_id": create_report(scenario).id}),
    ),
    Rule("GET /notion-export", MEMBERS, build_workspace_call),
    Rule("PUT /notion-export", MANAGERS, build_consent_call),
    Rule("DELETE /notion-export", MANAGERS, build_workspace_call, is_open_after_expiry=True),
    Rule("POST /notion-export/authorization", MANAGERS),
    Rule("POST /notion-export/pages", MANAGERS, build_consent_call),
    Rule("POST /notion-export/runs", MEMBERS, build_workspace_call),
]
