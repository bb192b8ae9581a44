from uuid import UUID

from django.db.models import Q, QuerySet
from django.shortcuts import get_object_or_404

from weekvoice.ideas.models import Idea, IdeaStatus, LinkStatus
from weekvoice.workspaces.models import Membership

# The link itself counts as one word.
MIN_LINK_NOTE_WORD_COUNT = 5
NEEDS_TEXT = Q(
    link_status__in=(LinkStatus.PENDING, LinkStatus.FAILED), word_count__lt=MIN_LINK_NOTE_WORD_COUNT
)


def list_new_ideas(workspace_id: UUID) -> QuerySet[Idea]:
    """Returns the ideas that are neither used nor dismissed, newest first."""
    ideas = Idea.objects.filter(workspace_id=workspace_id, status=IdeaStatus.NEW)
    return ideas.order_by("-created_at", "id")


def list_usable_ideas(workspace_id: UUID) -> QuerySet[Idea]:
    """Returns the new ideas that a post can be written from, which an unread link is not."""
    return list_new_ideas(workspace_id).exclude(NEEDS_TEXT)


def get_idea(membership: Membership, idea_id: UUID) -> Idea:
    return get_object_or_404(Idea, workspace_id=membership.workspace_id, id=idea_id)
