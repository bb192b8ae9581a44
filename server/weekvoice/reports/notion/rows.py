"""The content calendar as rows of a Notion database."""

import hashlib
from dataclasses import asdict
from datetime import timedelta
from zoneinfo import ZoneInfo

import orjson
from django.db.models import Q, QuerySet
from django.utils import timezone

from weekvoice.core.translation import translate_message
from weekvoice.integrations.notion.calendar_table import COLUMN_TYPES, CalendarRow, CalendarTable
from weekvoice.integrations.notion.client import EXPORT_ID_PROPERTY
from weekvoice.posts.models import Post
from weekvoice.posts.selectors import list_visible_posts
from weekvoice.reports.models import NotionExport
from weekvoice.stats.rankings import extract_opening_line

HISTORY_PERIOD = timedelta(days=30)


def list_exported_posts(export: NotionExport) -> QuerySet[Post]:
    """Returns the recent and upcoming posts, and the older ones that already have a row."""
    is_recent = Q(scheduled_at__gte=timezone.now() - HISTORY_PERIOD)
    return (
        list_visible_posts(export.workspace_id)
        .filter(is_recent | Q(id__in=export.rows.values("post_id")))
        .select_related("brand", "channel")
        .order_by("scheduled_at")
    )


def get_column_names(language: str) -> dict[str, str]:
    return {
        key: EXPORT_ID_PROPERTY
        if key == "post_id"
        else translate_message(language, f"reports.column_{key}")
        for key in COLUMN_TYPES
    }


def build_row(post: Post, language: str) -> CalendarRow:
    return CalendarRow(
        title=extract_opening_line(post.text),
        date=post.scheduled_at.astimezone(ZoneInfo(post.brand.timezone)),
        brand=post.brand.name,
        network=translate_message(language, f"reports.network_{post.channel.network}"),
        status=translate_message(language, f"reports.status_{post.status}"),
        text=post.text,
        link=post.external_url,
        post_id=str(post.id),
    )


def compute_checksum(row: CalendarRow, table: CalendarTable) -> str:
    """Covers the column ids, so that a column that was added again is filled."""
    values = [asdict(row), dict(table.column_ids)]
    return hashlib.sha256(orjson.dumps(values, option=orjson.OPT_SORT_KEYS)).hexdigest()
