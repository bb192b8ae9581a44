from collections.abc import Iterator
from datetime import datetime

from pydantic import BaseModel, Field

from weekvoice.integrations.networks.comments import CommentAdapter, RemoteComment
from weekvoice.integrations.networks.meta.client import Edge, GraphClient, Node
from weekvoice.integrations.networks.types import ChannelAccess

INSTAGRAM_FIELDS = "id,text,timestamp,username,from,hidden"


class Author(BaseModel):
    id: str = ""
    name: str = ""


class PageComment(Node):
    message: str = ""
    created_time: datetime
    author: Author = Field(Author(), alias="from")
    parent: Node | None = None


class MediaReply(Node):
    text: str = ""
    timestamp: datetime
    username: str = ""
    author: Author = Field(Author(), alias="from")
    hidden: bool = False


class MediaComment(MediaReply):
    replies: Edge[MediaReply] = Edge[MediaReply](data=[])


class Account(BaseModel):
    username: str


class MetaComments(CommentAdapter):
    reply_edge: str

    def send_reply(self, access: ChannelAccess, *, post_id: str, thread_id: str, text: str) -> str:
        path = f"/{thread_id}/{self.reply_edge}"
        reply = GraphClient(access.access_token).send_request(
            "POST", path, Node, json={"message": text}, is_repeatable=False
        )
        return reply.id


class FacebookComments(MetaComments):
    reply_edge = "comments"
    max_reply_length = 8000

    def iterate_comments(self, access: ChannelAccess, post_id: str) -> Iterator[RemoteComment]:
        comments = GraphClient(access.access_token).iterate_edge(
            f"/{post_id}/comments",
            Edge[PageComment],
            filter="stream",
            order="reverse_chronological",
            fields="id,message,created_time,from,parent{id}",
        )
        for comment in comments:
            yield RemoteComment(
                id=comment.id,
                thread_id=(comment.parent or comment).id,
                author=comment.author.name,
                text=comment.message,
                created_at=comment.created_time,
                is_own=comment.author.id == access.external_id,
            )


class InstagramComments(MetaComments):
    reply_edge = "replies"
    max_reply_length = 2200

    def iterate_comments(self, access: ChannelAccess, post_id: str) -> Iterator[RemoteComment]:
        """Skips hidden comments, which cannot be answered."""
        client = GraphClient(access.access_token)
        # `from` can be absent, which leaves the username to recognize an own comment by.
        account = client.fetch_node(f"/{access.external_id}", Account, fields="username")
        parents = client.iterate_edge(
            f"/{post_id}/comments",
            Edge[MediaComment],
            fields=f"{INSTAGRAM_FIELDS},replies{{{INSTAGRAM_FIELDS}}}",
        )
        return (
            RemoteComment(
                id=comment.id,
                thread_id=parent.id,
                author=f"@{comment.username}" if comment.username else "",
                text=comment.text,
                created_at=comment.timestamp,
                is_own=comment.author.id == access.external_id
                or comment.username == account.username,
            )
            for parent in parents
            for comment in (parent, *parent.replies.data)
            if not (parent.hidden or comment.hidden)
        )
