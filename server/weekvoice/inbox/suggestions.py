"""Suggested replies. A comment is a stranger's text, so it reaches the AI only as masked data."""

import logging
import re
from collections.abc import Sequence
from datetime import timedelta

from django.db.models import QuerySet
from django.utils import timezone

from weekvoice.brands.models import FormOfAddress, Network
from weekvoice.core.errors import RateLimitedError
from weekvoice.core.models import Language
from weekvoice.inbox.errors import ReplyPlaceholderError, ReplyTooLongError
from weekvoice.inbox.models import CommentStatus, DraftState, InboxComment
from weekvoice.inbox.replies import validate_reply
from weekvoice.llm.errors import LlmError, LlmInvalidOutputError
from weekvoice.llm.gateway import request_completion
from weekvoice.llm.prompts import Prompt, PromptOutput
from weekvoice.masking.placeholders import PlaceholderKind, format_placeholder
from weekvoice.notifications.live import broadcast_change, broadcast_changes
from weekvoice.voice.context import VoiceContext, build_excerpt, load_voice_context

logger = logging.getLogger(__name__)

SUGGESTION_TIMEOUT = timedelta(minutes=15)
MENTION_PATTERN = re.compile(r"(?<![\w.])@\w(?:[\w.]*\w)?")


class ReplyOutput(PromptOutput):
    reply: str


REPLY_PROMPT = Prompt(
    name="comment_reply", template_name="inbox/prompts/comment_reply.txt", output_model=ReplyOutput
)


def list_pending_comments() -> QuerySet[InboxComment]:
    comments = InboxComment.objects.filter(draft_state=DraftState.PENDING)
    return comments.exclude(status=CommentStatus.REPLIED)


def write_suggestion(comment: InboxComment, voice: VoiceContext) -> str:
    """The author is never sent. Mentions are hidden here, as a handle need not look like a name."""
    brand = comment.channel.brand
    text = MENTION_PATTERN.sub(format_placeholder(PlaceholderKind.CLIENT, 1), comment.text)
    completion = request_completion(
        prompt=REPLY_PROMPT,
        brand=brand,
        data={
            "brand": {
                "name": brand.name,
                "language": Language(brand.language),
                "form_of_address": FormOfAddress(brand.form_of_address),
            },
            "voice": voice.stable_data,
            "network": Network(comment.channel.network),
            "post": build_excerpt(comment.post.text),
            "comment": build_excerpt(text),
        },
    )
    reply = completion.output.reply
    if not reply:
        raise LlmInvalidOutputError("reply is empty")
    validate_reply(comment.channel.network, reply)
    return reply


def suggest_replies(comments: Sequence[InboxComment]) -> None:
    """`comments` belong to one brand. A reply that a person has begun meanwhile is kept."""
    voice = load_voice_context(comments[0].channel.brand)
    for comment in comments:
        pending_comment = list_pending_comments().filter(id=comment.id)
        try:
            reply = write_suggestion(comment, voice)
        except (LlmError, RateLimitedError, ReplyPlaceholderError, ReplyTooLongError) as error:
            logger.warning("comment_id=%s got no suggestion: code=%s", comment.id, error.code)
            pending_comment.update(draft_state=DraftState.FAILED)
        else:
            pending_comment.update(draft_state=DraftState.SUGGESTED, suggested_reply=reply)
        broadcast_change(comment.workspace_id, "inbox", [comment.id])


def fail_abandoned_suggestions() -> None:
    comments = list_pending_comments().filter(
        suggestion_requested_at__lt=timezone.now() - SUGGESTION_TIMEOUT
    )
    workspace_ids = set(comments.values_list("workspace_id", flat=True))
    comments.update(draft_state=DraftState.FAILED)
    broadcast_changes("inbox", dict.fromkeys(workspace_ids, ()))
