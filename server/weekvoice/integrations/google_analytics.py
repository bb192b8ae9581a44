"""Google Analytics 4: the Admin API lists properties, and the Data API counts their sessions."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

from weekvoice.integrations.fetching import add_cursor, fetch_json, iterate_items
from weekvoice.integrations.http import build_url
from weekvoice.integrations.oauth.google import GoogleProvider, check_google_status
from weekvoice.integrations.responses import CamelCaseModel

UTM_CONTENT_DIMENSION = "sessionManualAdContent"


class AnalyticsProvider(GoogleProvider):
    name = "google_analytics"
    scopes = ("https://www.googleapis.com/auth/analytics.readonly",)


@dataclass(frozen=True)
class AnalyticsProperty:
    """`id` has the form `properties/1234`."""

    id: str
    name: str
    account_name: str


class PropertySummary(CamelCaseModel):
    property: str
    display_name: str = ""


class AccountSummary(CamelCaseModel):
    display_name: str = ""
    property_summaries: list[PropertySummary] = []


class AccountSummaryPage(CamelCaseModel):
    account_summaries: list[AccountSummary] = []
    next_page_token: str | None = None


class DimensionValue(CamelCaseModel):
    value: str


class MetricValue(CamelCaseModel):
    value: int


class ReportRow(CamelCaseModel):
    dimension_values: tuple[DimensionValue]
    metric_values: tuple[MetricValue]


class ReportMetadata(CamelCaseModel):
    subject_to_thresholding: bool = False
    data_loss_from_other_row: bool = False
    empty_reason: str = ""
    sampling_metadatas: list[object] = []
    data_truncation_reasons: list[object] = []

    @property
    def may_omit_rows(self) -> bool:
        return bool(
            self.subject_to_thresholding
            or self.data_loss_from_other_row
            or self.empty_reason
            or self.sampling_metadatas
            or self.data_truncation_reasons
        )


class SessionReport(CamelCaseModel):
    rows: list[ReportRow] = []
    metadata: ReportMetadata = ReportMetadata()


def fetch_properties(access_token: str) -> list[AnalyticsProperty]:
    def fetch_accounts(cursor: str) -> tuple[list[AccountSummary], str | None]:
        page = fetch_json(
            build_url("google_analytics_admin", "/accountSummaries"),
            access_token,
            AccountSummaryPage,
            check=check_google_status,
            params=add_cursor({"pageSize": 200}, "pageToken", cursor),
        )
        return page.account_summaries, page.next_page_token

    return [
        AnalyticsProperty(summary.property, summary.display_name, account.display_name)
        for account in iterate_items(fetch_accounts)
        for summary in account.property_summaries
    ]


def fetch_session_counts(
    access_token: str, *, property_id: str, utm_contents: Sequence[str], start_date: date
) -> dict[str, int]:
    """A value without a row had no session, unless Google marks the report as incomplete."""
    body = {
        "dateRanges": [{"startDate": start_date.isoformat(), "endDate": "today"}],
        "dimensions": [{"name": UTM_CONTENT_DIMENSION}],
        "metrics": [{"name": "sessions"}],
        "dimensionFilter": {
            "filter": {
                "fieldName": UTM_CONTENT_DIMENSION,
                "inListFilter": {"values": list(utm_contents), "caseSensitive": True},
            }
        },
    }
    report = fetch_json(
        build_url("google_analytics_data", f"/{property_id}:runReport"),
        access_token,
        SessionReport,
        method="POST",
        check=check_google_status,
        json=body,
    )
    counts = {row.dimension_values[0].value: row.metric_values[0].value for row in report.rows}
    if report.metadata.may_omit_rows:
        return counts
    return dict.fromkeys(utm_contents, 0) | counts
