"""Preparing, sending and dismissing. Each change is a conditional update, so one caller wins."""

from datetime import timedelta
from functools import partial
from typing import Any

from django.db.models import Q
from django.utils import timezone

from weekvoice.connections.errors import convert_provider_errors
from weekvoice.core.text import count_utf16_units
from weekvoice.inbox.collection import close_answered_comments, fetch_comments
from weekvoice.inbox.errors import (
    CommentClosedError,
    ReplyInProgressError,
    ReplyOutcomeUnknownError,
    ReplyPlaceholderError,
    ReplyRefusedError,
    ReplyTooLongError,
)
from weekvoice.inbox.models import CommentStatus, DraftState, InboxComment
from weekvoice.integrations.errors import OutcomeUnknownError, PermanentError, ProviderError
from weekvoice.integrations.networks.result_adapters import COMMENT_ADAPTERS
from weekvoice.masking.placeholders import find_placeholders
from weekvoice.notifications.live import broadcast_change
from weekvoice.publishing.channel_checks import call_network
from weekvoice.workspaces.access import APPROVER_ROLES, require_role
from weekvoice.workspaces.models import Membership

# Longer than two token refreshes and two requests can take.
SENDING_LEASE = timedelta(minutes=3)


def validate_reply(network: str, text: str) -> None:
    length, max_length = count_utf16_units(text), COMMENT_ADAPTERS[network].max_reply_length
    if length > max_length:
        raise ReplyTooLongError(
            f"text length {length} exceeds max_reply_length={max_length} for network={network}",
            max_length=max_length,
        )
    if placeholders := find_placeholders(text):
        raise ReplyPlaceholderError("text holds a placeholder", placeholder=placeholders[0])


def update_comment(comment: InboxComment, *conditions: Q, **fields: Any) -> bool:
    updated_count = InboxComment.objects.filter(*conditions, id=comment.id).update(**fields)
    if updated_count:
        broadcast_change(comment.workspace_id, "inbox", [comment.id])
    return updated_count > 0


def has_status(comment: InboxComment, status: CommentStatus) -> bool:
    return InboxComment.objects.filter(id=comment.id, status=status).exists()


def update_open_comment(comment: InboxComment, *conditions: Q, **fields: Any) -> None:
    """Raises unless the comment is `new` and no reply to it is being sent."""
    is_open = Q(status=CommentStatus.NEW) & ~Q(sending_until__gt=timezone.now())
    if update_comment(comment, is_open, *conditions, **fields):
        return
    if has_status(comment, CommentStatus.NEW):
        raise ReplyInProgressError(f"a reply to comment_id={comment.id} is being sent")
    raise CommentClosedError(f"comment_id={comment.id} is replied, dismissed or deleted")


def save_reply_draft(comment: InboxComment, text: str) -> None:
    draft_state = DraftState.EDITED if text.strip() else DraftState.MISSING
    update_open_comment(comment, suggested_reply=text, draft_state=draft_state)


def dismiss_comment(comment: InboxComment) -> None:
    if comment.status != CommentStatus.DISMISSED:
        update_open_comment(comment, status=CommentStatus.DISMISSED)


def restore_comment(comment: InboxComment) -> None:
    update_comment(comment, Q(status=CommentStatus.DISMISSED), status=CommentStatus.NEW)


def link_unconfirmed_reply(comment: InboxComment) -> bool:
    """Looks for the earlier reply on the network, and returns whether it is there."""
    with convert_provider_errors():
        remote_comments, _ = fetch_comments(comment.channel, comment.post)
    if close_answered_comments(comment.post, remote_comments):
        broadcast_change(comment.workspace_id, "inbox", [comment.id])
    return has_status(comment, CommentStatus.REPLIED)


def deliver_reply(comment: InboxComment, text: str) -> str:
    """Clears the claim only where the network has certainly not accepted the reply."""
    send = partial(
        COMMENT_ADAPTERS[comment.channel.network].send_reply,
        post_id=comment.post.external_post_id,
        thread_id=comment.external_thread_id,
        text=text,
    )
    try:
        return call_network(comment.channel, send)
    except OutcomeUnknownError as error:
        update_comment(comment, Q(status=CommentStatus.NEW), sending_until=timezone.now())
        raise ReplyOutcomeUnknownError(str(error)) from error
    except ProviderError as error:
        update_comment(comment, sending_until=comment.sending_until)
        if isinstance(error, PermanentError):
            raise ReplyRefusedError(str(error), reason=error.reason) from error
        raise


def send_reply(
    membership: Membership, comment: InboxComment, *, text: str, is_resend_confirmed: bool = False
) -> None:
    """After an unknown outcome, sends only if the reply is not found and the user confirms."""
    require_role(membership, APPROVER_ROLES)
    validate_reply(comment.channel.network, text)
    if comment.sending_until and comment.sending_until <= timezone.now():
        if link_unconfirmed_reply(comment):
            return
        if not is_resend_confirmed:
            raise ReplyOutcomeUnknownError(f"comment_id={comment.id} needs is_resend_confirmed")
    update_open_comment(
        comment,
        Q(sending_until=comment.sending_until),
        suggested_reply=text,
        draft_state=DraftState.EDITED,
        sending_until=timezone.now() + SENDING_LEASE,
    )
    with convert_provider_errors():
        reply_id = deliver_reply(comment, text)
    update_comment(
        comment, status=CommentStatus.REPLIED, external_reply_id=reply_id, sending_until=None
    )
