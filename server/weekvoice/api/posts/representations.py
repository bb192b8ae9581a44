from datetime import date
from typing import Any
from uuid import UUID

from django.db.models import F, Q
from django.db.models.fields.json import KeyTextTransform
from django.db.models.functions import Substr

from weekvoice.api.posts.serializers import PostSerializer
from weekvoice.brands.limits import (
    NETWORK_LIMITS,
    SCHEDULER_SERVICE_LIMITS,
    RequiredMedia,
    get_channel_limits,
)
from weekvoice.core.time_zones import get_local_date
from weekvoice.drafting.prompt_records import list_unsupported_figures
from weekvoice.posts.blockers import list_content_blockers
from weekvoice.posts.locking import is_editable
from weekvoice.posts.models import Post
from weekvoice.posts.revisions import can_undo
from weekvoice.posts.selectors import (
    IS_VISIBLE,
    LOCAL_DATE,
    SCHEDULE_ORDERING,
    build_date_condition,
)
from weekvoice.posts.text_cards import has_outdated_text_card
from weekvoice.reviews.actions import list_review_actions
from weekvoice.reviews.states import (
    APPROVER_KEYS,
    LINK_EXPIRY_TIMES,
    build_review_state,
    is_waiting_for,
    needs_review_link,
)
from weekvoice.uploads.links import build_thumbnail_url
from weekvoice.uploads.models import MediaKind
from weekvoice.uploads.selectors import list_media
from weekvoice.workspaces.models import Membership

# What a card shows: two lines of text, and one that names the material.
EXCERPT_LENGTH = 88
SUMMARY_LABEL_LENGTH = 40
REQUIRED_MEDIA_KINDS = {
    RequiredMedia.NONE: None,
    RequiredMedia.IMAGE_OR_VIDEO: MediaKind.IMAGE,
    RequiredMedia.VIDEO: MediaKind.VIDEO,
}
# Built once, because resolving these expressions takes as long as PostgreSQL needs for a week.
SUMMARY_ROWS = (
    Post.objects.filter(IS_VISIBLE)
    .order_by(*SCHEDULE_ORDERING)
    .annotate(local_date=LOCAL_DATE, network=F("channel__network"))
    .values(
        # Fields that repeat together are adjacent, which makes the gzipped list smaller.
        *("id", "brand_id", "channel_id", "network"),
        *("scheduled_at", "local_date", "time_reason"),
        *("status", "revision", "failure_reason"),
        *("material_kind", "material_label", "created_by_id"),
        service=KeyTextTransform("service", "channel__external_details"),
        excerpt=Substr("text", 1, EXCERPT_LENGTH + 1),
        media_id=F("media_ids__0"),
        requires_client_approval=F("brand__requires_client_approval"),
        approver_keys=APPROVER_KEYS,
        link_expiry_times=LINK_EXPIRY_TIMES,
    )
)


def truncate_text(text: str, max_length: int) -> str:
    """Django's `Truncator` inspects every character, which is too slow for a month of posts."""
    return text if len(text) <= max_length else f"{text[: max_length - 1].rstrip()}…"


def list_post_summaries(
    membership: Membership, start_date: date, end_date: date, brand_id: UUID | None = None
) -> list[dict[str, Any]]:
    """Returns rows in the shape of `PostSummarySerializer`, without building models."""
    condition = build_date_condition(start_date, end_date)
    if brand_id:
        condition &= Q(brand_id=brand_id)
    rows: list[dict[str, Any]] = list(
        SUMMARY_ROWS.filter(condition, workspace_id=membership.workspace_id)
    )
    for row in rows:
        state = build_review_state(row.pop("approver_keys"), row.pop("link_expiry_times"))
        row["is_with_client"] = state.is_with_client
        row["is_waiting_for_me"] = is_waiting_for(
            membership, state, status=row["status"], author_id=row.pop("created_by_id")
        )
        row["needs_review_link"] = needs_review_link(
            state,
            status=row["status"],
            requires_client_approval=row.pop("requires_client_approval"),
        )
        media_id = row.pop("media_id")
        limits = SCHEDULER_SERVICE_LIMITS.get(row.pop("service"), NETWORK_LIMITS[row["network"]])
        row["thumbnail_url"] = build_thumbnail_url(media_id) if media_id else None
        row["missing_media"] = None if media_id else REQUIRED_MEDIA_KINDS[limits.required_media]
        row["material_label"] = truncate_text(row["material_label"], SUMMARY_LABEL_LENGTH)
        row["excerpt"] = truncate_text(row["excerpt"], EXCERPT_LENGTH)
    return rows


def list_hidden_counts(post: Post) -> list[dict[str, Any]] | None:
    """Returns the counts of the latest request to the model, or None if there was none."""
    records = post.prompt_records.order_by("created_at")
    return records.values_list("hidden_counts", flat=True).last()


def serialize_post(post: Post, membership: Membership) -> dict[str, Any]:
    brand, channel = post.brand, post.channel
    limits = get_channel_limits(channel)
    media = list_media(post.workspace_id, post.media_ids)
    derived_fields = {
        "network": channel.network,
        "local_date": get_local_date(post.scheduled_at, brand.timezone),
        "media": media,
        "brand_name": brand.name,
        "language": brand.language,
        "timezone": brand.timezone,
        "max_text_length": limits.max_text_length,
        "fold_length": limits.fold_length,
        "is_editable": is_editable(post),
        "can_undo": is_editable(post) and can_undo(post),
        "allowed_actions": list_review_actions(post, membership),
        "blockers": list_content_blockers(channel, post.text, media, post.network_options),
        "unsupported_figures": list_unsupported_figures(post),
        "has_outdated_text_card": has_outdated_text_card(post.text, media),
        "hidden_counts": list_hidden_counts(post),
    }
    return PostSerializer(vars(post) | derived_fields).data
