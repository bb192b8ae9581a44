from collections.abc import Iterable
from typing import Any

from weekvoice.drafting.figures import find_unsupported_figures
from weekvoice.drafting.models import PromptRecord
from weekvoice.llm.gateway import Completion
from weekvoice.posts.models import Post

MAX_LISTED_RECORD_COUNT = 20


def save_prompt_records(
    post: Post, completions: Iterable[Completion[Any]], material_text: str
) -> None:
    """`material_text` is what the user or a source supplied; its figures count as supported."""
    PromptRecord.objects.bulk_create(
        PromptRecord(
            post=post,
            instructions=completion.instructions,
            sent_text=completion.sent_text,
            hidden_counts=[
                {"kind": kind, "count": count} for kind, count in completion.hidden_counts.items()
            ],
            material_text=material_text,
        )
        for completion in completions
    )


def list_prompt_records(post: Post) -> list[PromptRecord]:
    """Returns the post's latest records, newest first."""
    records = post.prompt_records.defer("material_text").order_by("-created_at")
    return list(records[:MAX_LISTED_RECORD_COUNT])


def list_unsupported_figures(post: Post) -> list[str]:
    """Returns the figures of the text that are in none of its material, if a model wrote it."""
    material_texts = post.prompt_records.values_list("material_text", flat=True)
    if not material_texts:
        return []
    return find_unsupported_figures(post.text, "\n".join(material_texts))
