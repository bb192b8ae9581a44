"""Everything that a report shows, read from the database before it is drawn."""

from dataclasses import dataclass
from datetime import date

from weekvoice.core.colors import DEFAULT_ACCENT_COLOR
from weekvoice.reports.models import Report
from weekvoice.reports.months import get_compared_periods
from weekvoice.stats.periods import Period
from weekvoice.stats.post_results import PostOrdering, PostResult, list_post_results
from weekvoice.stats.rankings import Rankings, compute_rankings
from weekvoice.stats.selectors import get_recent_period, list_measured_channels
from weekvoice.stats.totals import Totals, compute_totals
from weekvoice.workspaces.models import Workspace

TOP_POST_COUNT = 5


@dataclass(frozen=True, kw_only=True)
class ReportContent:
    language: str
    month: str
    subject_name: str
    sender_name: str
    color: str
    logo: bytes | None
    period: Period
    previous_period: Period
    built_on: date
    totals: Totals
    rankings: Rankings
    top_posts: list[PostResult]


def read_logo(workspace: Workspace) -> bytes | None:
    if not workspace.white_label_logo:
        return None
    with workspace.white_label_logo.open("rb") as file:
        return bytes(file.read())


def load_content(report: Report) -> ReportContent:
    workspace, brand = report.workspace, report.brand
    all_channels = list_measured_channels(workspace.id)
    channels = list(all_channels.filter(brand=brand) if brand else all_channels)
    today = get_recent_period(channels, day_count=1).end_date
    period, previous_period = get_compared_periods(report.month, today)
    return ReportContent(
        language=brand.language if brand else workspace.owner.locale,
        month=report.month,
        subject_name=(brand or workspace).name,
        sender_name=workspace.name,
        color=workspace.white_label_color or (brand.color if brand else DEFAULT_ACCENT_COLOR),
        logo=read_logo(workspace),
        period=period,
        previous_period=previous_period,
        built_on=today,
        totals=compute_totals(channels, period, previous_period),
        rankings=compute_rankings(channels, period),
        top_posts=list_post_results(
            channels, period, ordering=PostOrdering.REACTIONS, count=TOP_POST_COUNT
        ),
    )
