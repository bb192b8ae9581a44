from typing import Any

from django.db.models import F, QuerySet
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
from weekvoice.posts.selectors import LOCAL_DATE
from weekvoice.reviews.actions import list_review_actions
from weekvoice.reviews.states import is_waiting_for, load_review_states
from weekvoice.uploads.links import build_thumbnail_url
from weekvoice.uploads.models import MediaKind
from weekvoice.uploads.selectors import list_media
from weekvoice.workspaces.models import Membership

EXCERPT_LENGTH = 120
SUMMARY_LABEL_LENGTH = 60
SUMMARY_FIELD_NAMES = (
    "id",
    "brand_id",
    "channel_id",
    "status",
    "revision",
    "scheduled_at",
    "time_reason",
    "material_kind",
    "material_label",
    "failure_reason",
)
REQUIRED_MEDIA_KINDS = {
    RequiredMedia.NONE: None,
    RequiredMedia.IMAGE_OR_VIDEO: MediaKind.IMAGE,
    RequiredMedia.VIDEO: MediaKind.VIDEO,
}


def list_post_summaries(posts: QuerySet[Post], membership: Membership) -> list[dict[str, Any]]:
    """Returns rows in the shape of `PostSummarySerializer`, without building models."""
    rows: list[dict[str, Any]] = list(
        posts.values(
            *SUMMARY_FIELD_NAMES,
            "created_by_id",
            local_date=LOCAL_DATE,
            network=F("channel__network"),
            service=KeyTextTransform("service", "channel__external_details"),
            excerpt=Substr("text", 1, EXCERPT_LENGTH),
            media_id=F("media_ids__0"),
        )
    )
    states = load_review_states((row["id"], row["revision"], row["status"]) for row in rows)
    for row in rows:
        state = states[row["id"]]
        row["is_with_client"] = state.is_with_client
        row["is_waiting_for_me"] = is_waiting_for(
            membership, state, status=row["status"], author_id=row.pop("created_by_id")
        )
        media_id = row.pop("media_id")
        limits = SCHEDULER_SERVICE_LIMITS.get(row.pop("service"), NETWORK_LIMITS[row["network"]])
        row["thumbnail_url"] = build_thumbnail_url(media_id) if media_id else None
        row["missing_media"] = None if media_id else REQUIRED_MEDIA_KINDS[limits.required_media]
        row["material_label"] = row["material_label"][:SUMMARY_LABEL_LENGTH]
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
        "hidden_counts": list_hidden_counts(post),
    }
    return PostSerializer(vars(post) | derived_fields).data
