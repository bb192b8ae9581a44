from typing import Any

from weekvoice.ideas.errors import IdeaTooLongError
from weekvoice.ideas.matching import build_suggestion_fields
from weekvoice.ideas.models import MAX_IDEA_LENGTH, Idea
from weekvoice.ideas.splitting import compute_split_count, count_words


def build_text_fields(idea: Idea, text: str) -> dict[str, Any]:
    """Returns `text` with the fields of `idea` that follow from it. A chosen channel stays."""
    if len(text) > MAX_IDEA_LENGTH:
        raise IdeaTooLongError(
            f"text length {len(text)} exceeds MAX_IDEA_LENGTH={MAX_IDEA_LENGTH}",
            limit=MAX_IDEA_LENGTH,
        )
    fields: dict[str, Any] = {
        "text": text,
        "word_count": count_words(text),
        "split_count": compute_split_count(text),
    }
    if idea.brand_id and idea.suggested_channel_id:
        return fields
    return fields | build_suggestion_fields(idea.workspace_id, text, idea.brand_id)
