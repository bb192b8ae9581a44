from typing import Any
from uuid import UUID

from django.db.models import Q
from django.db.models.functions import Substr

from weekvoice.brands.selectors import list_channels
from weekvoice.drafting.ideas.suggestions import Suggestion, suggest_slots
from weekvoice.ideas.selectors import NEEDS_TEXT, list_new_ideas
from weekvoice.workspaces.models import Membership

PAGE_SIZE = 20
EXCERPT_LENGTH = 280


def describe_suggestion(suggestion: Suggestion | None) -> dict[str, Any]:
    if suggestion is None:
        return {"suggested_channel_id": None, "suggested_slot": None}
    return {
        "suggested_brand_id": suggestion.channel.brand_id,
        "suggested_channel_id": suggestion.channel.id,
        "suggested_slot": suggestion.slots[0].scheduled_at if suggestion.slots else None,
    }


def build_idea_page(
    membership: Membership, offset: int, brand_id: UUID | None = None
) -> dict[str, Any]:
    """The ideas before `offset` are loaded too, because they take the earlier slots."""
    new_ideas = list_new_ideas(membership.workspace_id)
    if brand_id:
        new_ideas = new_ideas.filter(Q(brand=brand_id) | Q(brand=None, suggested_brand=brand_id))
    end_offset = offset + PAGE_SIZE
    summaries = new_ideas.defer("text").annotate(
        excerpt=Substr("text", 1, EXCERPT_LENGTH), needs_text=NEEDS_TEXT
    )
    ideas = list(summaries[:end_offset])
    suggestions = suggest_slots(ideas, list(list_channels(membership).select_related("brand")))
    total_count = new_ideas.count()
    return {
        "results": [
            vars(idea) | describe_suggestion(suggestions.get(idea.id)) for idea in ideas[offset:]
        ],
        "total_count": total_count,
        "next_offset": end_offset if end_offset < total_count else None,
    }
