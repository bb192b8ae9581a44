"""Mirrors the comments on published posts into the inbox."""

import logging
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import Exists, OuterRef, Q, QuerySet
from django.utils import timezone

from weekvoice.brands.models import Channel, ChannelStatus
from weekvoice.core.rate_limits import enforce_rate_limit
from weekvoice.inbox.models import MAX_AUTHOR_LENGTH, CommentCheck, CommentStatus, InboxComment
from weekvoice.integrations.errors import PermanentError
from weekvoice.integrations.fetching import take_items
from weekvoice.integrations.networks.comments import RemoteComment
from weekvoice.integrations.networks.errors import AccessDeniedError
from weekvoice.integrations.networks.result_adapters import COMMENT_ADAPTERS
from weekvoice.notifications.live import broadcast_change, broadcast_changes
from weekvoice.posts.models import Post
from weekvoice.publishing.channel_checks import call_network
from weekvoice.stats.polling import (
    PollingTier,
    build_due_filter,
    list_linked_posts,
    list_polled_channels,
)

logger = logging.getLogger(__name__)

POLLING_TIERS = (
    PollingTier(max_age=timedelta(hours=3), interval=timedelta(minutes=5)),
    PollingTier(max_age=timedelta(days=2), interval=timedelta(hours=1)),
    PollingTier(max_age=timedelta(days=7), interval=timedelta(hours=6)),
    PollingTier(max_age=timedelta(days=30), interval=timedelta(days=1)),
)
MAX_POST_COMMENT_COUNT = 1000


def list_due_posts() -> QuerySet[Post]:
    posts = list_linked_posts().filter(build_due_filter(POLLING_TIERS, "comment_check__checked_at"))
    return posts.order_by("-published_at")


def list_due_channels() -> QuerySet[Channel]:
    return list_polled_channels(COMMENT_ADAPTERS).filter(
        Exists(list_due_posts().filter(channel=OuterRef("id")))
    )


def fetch_comments(channel: Channel, post: Post) -> tuple[list[RemoteComment], bool]:
    """Returns the comments of `post`, and whether there are more than `MAX_POST_COMMENT_COUNT`."""
    adapter = COMMENT_ADAPTERS[channel.network]
    return call_network(
        channel,
        lambda access: take_items(
            adapter.iterate_comments(access, post.external_post_id), MAX_POST_COMMENT_COUNT
        ),
    )


def remove_null_characters(text: str) -> str:
    """PostgreSQL cannot store them, and one comment must not block a post's others."""
    return text.replace("\0", "")


def store_new_comments(channel: Channel, post: Post, comments: list[RemoteComment]) -> list[UUID]:
    """Skips what retention would delete at once, so that an expired comment does not return."""
    cutoff = timezone.now() - COMMENT_ADAPTERS[channel.network].retention_period
    known_ids = set(post.inbox_comments.values_list("external_id", flat=True))
    rows = [
        InboxComment(
            workspace_id=post.workspace_id,
            channel=channel,
            post=post,
            external_id=comment.id,
            external_thread_id=comment.thread_id,
            author=remove_null_characters(comment.author)[:MAX_AUTHOR_LENGTH],
            text=remove_null_characters(comment.text),
            received_at=comment.created_at,
        )
        for comment in comments
        if comment.id not in known_ids
        and not comment.is_own
        and comment.text.strip()
        and comment.created_at > cutoff
    ]
    InboxComment.objects.bulk_create(rows, ignore_conflicts=True)
    return [row.id for row in rows]


def close_answered_comments(post: Post, comments: list[RemoteComment]) -> int:
    """Links each own reply that is not yet known to the comment of its thread that it answers.

    This covers replies written on the network and those whose sending had an unknown outcome.
    """
    known_reply_ids = set(post.inbox_comments.values_list("external_reply_id", flat=True))
    replies = [item for item in comments if item.is_own and item.id not in known_reply_ids]
    closed_count = 0
    for reply in sorted(replies, key=lambda item: item.created_at):
        text = remove_null_characters(reply.text).strip()
        thread = post.inbox_comments.filter(external_thread_id=reply.thread_id)
        answered_comment = (
            thread.filter(sending_until__isnull=False, suggested_reply=text).first()
            or thread.filter(received_at__lte=reply.created_at).order_by("received_at").last()
        )
        if answered_comment and answered_comment.status != CommentStatus.REPLIED:
            closed_count += thread.filter(id=answered_comment.id).update(
                status=CommentStatus.REPLIED,
                suggested_reply=text,
                external_reply_id=reply.id,
                sending_until=None,
            )
    return closed_count


@transaction.atomic
def mirror_comments(
    channel: Channel, post: Post, comments: list[RemoteComment], is_truncated: bool
) -> list[UUID]:
    new_ids = store_new_comments(channel, post, comments)
    changed_count = len(new_ids) + close_answered_comments(post, comments)
    if not is_truncated:
        # Others stay: if a network listed one again after a glitch, it would look unanswered.
        untouched = post.inbox_comments.filter(status=CommentStatus.NEW, sending_until=None)
        remote_ids = [comment.id for comment in comments]
        changed_count += untouched.exclude(external_id__in=remote_ids).delete()[0]
    if changed_count:
        broadcast_change(post.workspace_id, "inbox")
    return new_ids


def collect_post_comments(channel: Channel, post: Post) -> list[UUID]:
    """Returns the ids of the comments that are new to the inbox."""
    rate = f"{COMMENT_ADAPTERS[channel.network].daily_check_limit}/day"
    enforce_rate_limit(scope="comments", key=channel.external_id, rate=rate)
    new_ids, is_denied = [], False
    try:
        new_ids = mirror_comments(channel, post, *fetch_comments(channel, post))
    except PermanentError as error:
        logger.warning("comments of post_id=%s were refused: %s", post.id, error)
        is_denied = isinstance(error, AccessDeniedError)
    CommentCheck.objects.update_or_create(
        post=post, defaults={"checked_at": timezone.now(), "is_denied": is_denied}
    )
    return new_ids


def delete_expired_comments() -> None:
    """Deletes the comments past their retention period, and those of disconnected channels."""
    is_expired = Q(channel__status=ChannelStatus.DISCONNECTED)
    for network, adapter in COMMENT_ADAPTERS.items():
        cutoff = timezone.now() - adapter.retention_period
        is_expired |= Q(channel__network=network, received_at__lte=cutoff)
    comments = InboxComment.objects.filter(is_expired)
    workspace_ids = set(comments.values_list("workspace_id", flat=True))
    comments.delete()
    broadcast_changes("inbox", dict.fromkeys(workspace_ids, ()))
