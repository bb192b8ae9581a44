"""Shorter, More personal and Custom instruction."""

from dataclasses import replace

from django.db import models, transaction

from weekvoice.accounts.models import User
from weekvoice.core.text import count_utf16_units
from weekvoice.core.time_zones import get_local_date
from weekvoice.drafting.context import build_draft_context
from weekvoice.drafting.prompt_records import save_prompt_records
from weekvoice.drafting.writing import Draft, DraftOutput, write_checked_draft
from weekvoice.llm.prompts import Prompt
from weekvoice.posts.errors import NothingToRewriteError, RewriteNotShorterError
from weekvoice.posts.locking import require_editable, require_revision
from weekvoice.posts.models import Post
from weekvoice.posts.revisions import save_revision
from weekvoice.posts.transitions import update_post_fields

REWRITE_PROMPT = Prompt(
    name="rewrite", template_name="drafting/prompts/rewrite.txt", output_model=DraftOutput
)
SHORTER_TARGET_RATIO = 0.7


class RewriteKind(models.TextChoices):
    SHORTER = "shorter"
    MORE_PERSONAL = "more_personal"
    CUSTOM = "custom"


def write_rewrite(post: Post, kind: RewriteKind, instruction: str) -> Draft:
    local_date = get_local_date(post.scheduled_at, post.brand.timezone)
    context = build_draft_context(post.channel, local_date, post.text)
    rules = replace(context.rules, original_text=post.text, material_text=instruction)
    request: dict[str, object] = {"kind": kind}
    if kind == RewriteKind.CUSTOM:
        request["instruction"] = instruction
    if kind == RewriteKind.SHORTER:
        length = count_utf16_units(post.text)
        # A reply that is not shorter then fails the length check, which causes the one retry.
        rules = replace(rules, max_length=min(rules.max_length, length - 1))
        request["target_length"] = min(rules.max_length, round(length * SHORTER_TARGET_RATIO))
    post_data = {"topic": post.topic, "text": post.text, "opening_lines": post.opening_lines}
    return write_checked_draft(
        REWRITE_PROMPT, context, data={"post": post_data, "request": request}, rules=rules
    )


def rewrite_post(
    post: Post, kind: RewriteKind, *, instruction: str, author: User, base_revision: int
) -> Post:
    """Stores the rewrite as a revision, unless the post changed while the model was writing."""
    require_editable(post)
    require_revision(post, base_revision)
    if not post.text.strip():
        raise NothingToRewriteError(f"post_id={post.id} has no text")
    draft = write_rewrite(post, kind, instruction)
    with transaction.atomic():
        rewritten_post = save_revision(
            post.id, author=author, base_revision=base_revision, is_generated=True, text=draft.text
        )
        # The stored text is compared, because saving can add UTM parameters.
        length, new_length = count_utf16_units(post.text), count_utf16_units(rewritten_post.text)
        if kind == RewriteKind.SHORTER and new_length >= length:
            raise RewriteNotShorterError(f"new_length={new_length} is not below length={length}")
        update_post_fields(
            rewritten_post, opening_lines=draft.opening_lines, topic=post.topic or draft.topic
        )
        # The figures of a text that the user wrote alone need no other support.
        own_text = "" if post.prompt_records.exists() else post.text
        save_prompt_records(post, draft.completions, f"{own_text}\n{instruction}")
    return rewritten_post
