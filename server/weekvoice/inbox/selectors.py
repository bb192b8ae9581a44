from datetime import datetime
from uuid import UUID

from django.db.models import OuterRef, Q, QuerySet, Subquery
from django.shortcuts import get_object_or_404

from weekvoice.brands.selectors import list_channels
from weekvoice.inbox.models import CommentCheck, InboxComment
from weekvoice.workspaces.models import Membership


def list_comments(membership: Membership, brand_id: UUID | None = None) -> QuerySet[InboxComment]:
    comments = InboxComment.objects.filter(
        workspace_id=membership.workspace_id,
        channel__is_archived=False,
        channel__brand__is_archived=False,
    ).order_by("-received_at", "-id")
    return comments.filter(channel__brand_id=brand_id) if brand_id else comments


def filter_older(
    comments: QuerySet[InboxComment], received_at: datetime, comment_id: UUID
) -> QuerySet[InboxComment]:
    return comments.filter(
        Q(received_at__lt=received_at) | Q(received_at=received_at, id__lt=comment_id)
    )


def get_comment(membership: Membership, comment_id: UUID) -> InboxComment:
    comments = list_comments(membership).select_related(
        "post", "channel__brand", "channel__token_ref"
    )
    return get_object_or_404(comments, id=comment_id)


def list_denied_channel_ids(membership: Membership) -> list[UUID]:
    """Returns the channels whose latest check with their current credential was denied."""
    checks = CommentCheck.objects.filter(
        post__channel=OuterRef("id"), checked_at__gte=OuterRef("token_ref__created_at")
    )
    is_denied = Subquery(checks.order_by("-checked_at").values("is_denied")[:1])
    channels = list_channels(membership).alias(is_denied=is_denied).filter(is_denied=True)
    return list(channels.values_list("id", flat=True))
