from datetime import datetime
from uuid import UUID

from django.db.models import Q, QuerySet
from django.shortcuts import get_object_or_404

from weekvoice.inbox.models import InboxComment
from weekvoice.workspaces.models import Membership


def list_comments(membership: Membership) -> QuerySet[InboxComment]:
    return InboxComment.objects.filter(
        workspace_id=membership.workspace_id,
        channel__is_archived=False,
        channel__brand__is_archived=False,
    ).order_by("-received_at", "-id")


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
