from collections.abc import Iterator
from datetime import datetime, timedelta

from weekvoice.integrations.errors import PermanentError
from weekvoice.integrations.networks.comments import CommentAdapter, RemoteComment
from weekvoice.integrations.networks.linkedin.client import Collection, LinkedInClient, encode_urn
from weekvoice.integrations.networks.types import ChannelAccess
from weekvoice.integrations.responses import CamelCaseModel


class Message(CamelCaseModel):
    text: str = ""


class AuditStamp(CamelCaseModel):
    time: datetime


class ReplySummary(CamelCaseModel):
    aggregated_total_comments: int = 0


class Comment(CamelCaseModel):
    id: str
    comment_urn: str
    actor: str
    message: Message = Message()
    created: AuditStamp
    comments_summary: ReplySummary = ReplySummary()


def build_comments_path(target_urn: str) -> str:
    return f"/rest/socialActions/{encode_urn(target_urn)}/comments"


def iterate_children(access: ChannelAccess, target_urn: str) -> Iterator[Comment]:
    client = LinkedInClient(access.access_token)
    try:
        yield from client.iterate_elements(build_comments_path(target_urn), Collection[Comment])
    except PermanentError as error:
        # A post without comments can be answered with status 404.
        if error.reason != "not_found":
            raise


class LinkedInComments(CommentAdapter):
    """LinkedIn gives no commenter's name, and lets apps keep a member's comment for 48 hours."""

    retention_period = timedelta(hours=48)
    daily_check_limit = 150
    max_reply_length = 1250

    def iterate_comments(self, access: ChannelAccess, post_id: str) -> Iterator[RemoteComment]:
        for parent in iterate_children(access, post_id):
            thread = [parent]
            if parent.comments_summary.aggregated_total_comments:
                thread += iterate_children(access, parent.comment_urn)
            for comment in thread:
                yield RemoteComment(
                    id=comment.id,
                    thread_id=parent.comment_urn,
                    author="",
                    text=comment.message.text,
                    created_at=comment.created.time,
                    is_own=comment.actor == access.external_id,
                )

    def send_reply(self, access: ChannelAccess, *, post_id: str, thread_id: str, text: str) -> str:
        """Unlike a post's commentary, a comment is plain text and must not be escaped."""
        body = {
            "actor": access.external_id,
            "object": post_id,
            "parentComment": thread_id,
            "message": {"text": text},
        }
        response = LinkedInClient(access.access_token).send_request(
            "POST", build_comments_path(thread_id), json=body, is_repeatable=False
        )
        return str(response.headers.get("x-restli-id", ""))
