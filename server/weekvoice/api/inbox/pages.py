from typing import Any

from django.db.models import F, Q
from django.utils import timezone

from weekvoice.inbox.selectors import filter_older, list_comments
from weekvoice.stats.rankings import extract_opening_line
from weekvoice.workspaces.models import Membership

PAGE_SIZE = 30


def describe_comment(row: dict[str, Any]) -> dict[str, Any]:
    opening_line = extract_opening_line(row.pop("post_text"))
    return {**row, "post_opening_line": opening_line}


def build_inbox_page(membership: Membership, query: dict[str, Any]) -> dict[str, Any]:
    comments = list_comments(membership, query.get("brand_id")).filter(status=query["status"])
    if "channel_id" in query:
        comments = comments.filter(channel_id=query["channel_id"])
    if "before_id" in query:
        comments = filter_older(comments, query["before_time"], query["before_id"])
    rows = comments.values(
        "id",
        "channel_id",
        "post_id",
        "author",
        "text",
        "received_at",
        "status",
        "suggested_reply",
        "draft_state",
        network=F("channel__network"),
        post_text=F("post__text"),
        post_url=F("post__external_url"),
        external_post_id=F("post__external_post_id"),
        is_unconfirmed=Q(sending_until__isnull=False, sending_until__lte=timezone.now()),
    )
    results = [describe_comment(dict(row)) for row in rows[: PAGE_SIZE + 1]]
    return {"results": results[:PAGE_SIZE], "has_more": len(results) > PAGE_SIZE}
