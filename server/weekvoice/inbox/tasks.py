from collections.abc import Collection
from datetime import timedelta
from functools import partial
from uuid import UUID

from celery import shared_task
from django.db import transaction
from django.utils import timezone

from weekvoice.brands.models import Channel
from weekvoice.core.jobs import register_periodic_task
from weekvoice.inbox.collection import (
    collect_post_comments,
    delete_expired_comments,
    list_due_channels,
    list_due_posts,
)
from weekvoice.inbox.models import CommentStatus, DraftState, InboxComment
from weekvoice.inbox.suggestions import (
    fail_abandoned_suggestions,
    list_pending_comments,
    suggest_replies,
)
from weekvoice.notifications.live import broadcast_change
from weekvoice.stats.polling import poll_exclusively

DISPATCH_SECONDS = 60
# A viral post must not use up the workspace's AI rate. The others are suggested on request.
MAX_AUTOMATIC_SUGGESTION_COUNT = 20


@shared_task
def run_reply_suggestion(comment_ids: list[str]) -> None:
    comments = list_pending_comments().filter(id__in=comment_ids).order_by("-received_at")
    if pending_comments := list(comments.select_related("post", "channel__brand")):
        suggest_replies(pending_comments)


def enqueue_suggestions(workspace_id: UUID, comment_ids: Collection[UUID]) -> None:
    """`comment_ids` belong to one brand. A comment whose reply a person wrote is skipped."""
    comments = InboxComment.objects.filter(id__in=comment_ids, status=CommentStatus.NEW).exclude(
        draft_state=DraftState.EDITED
    )
    newest_ids = comments.order_by("-received_at").values_list("id", flat=True)
    if ids := [str(comment_id) for comment_id in newest_ids[:MAX_AUTOMATIC_SUGGESTION_COUNT]]:
        comments.filter(id__in=ids).update(
            draft_state=DraftState.PENDING, suggestion_requested_at=timezone.now()
        )
        broadcast_change(workspace_id, "inbox")
        transaction.on_commit(lambda: run_reply_suggestion.delay(ids), robust=True)


def collect_channel_comments(channel: Channel) -> None:
    for post in list_due_posts().filter(channel=channel):
        enqueue_suggestions(post.workspace_id, collect_post_comments(channel, post))


@shared_task(expires=DISPATCH_SECONDS)
def run_comment_collection(channel_id: str) -> None:
    if channel := list_due_channels().filter(id=channel_id).first():
        name = f"comments:{channel.id}:{channel.token_ref_id}"
        poll_exclusively(name, partial(collect_channel_comments, channel))


@register_periodic_task(timedelta(seconds=DISPATCH_SECONDS))
def collect_due_comments() -> None:
    for channel_id in list_due_channels().values_list("id", flat=True):
        run_comment_collection.delay(str(channel_id))


@register_periodic_task(timedelta(minutes=1))
def sweep_inbox() -> None:
    delete_expired_comments()
    fail_abandoned_suggestions()
