"""The interface through which comments are read and answered."""

from abc import ABC, abstractmethod
from collections.abc import Iterator
from dataclasses import dataclass, field
from datetime import datetime, timedelta

from weekvoice.integrations.networks.types import ChannelAccess


@dataclass(frozen=True, kw_only=True)
class RemoteComment:
    """`thread_id` names the top-level comment, to which every reply of its thread is attached."""

    id: str
    thread_id: str
    author: str = field(repr=False)
    text: str = field(repr=False)
    created_at: datetime
    is_own: bool


class CommentAdapter(ABC):
    """`daily_check_limit` caps the calls of `iterate_comments` per channel."""

    retention_period = timedelta(days=90)
    daily_check_limit = 600
    max_reply_length: int

    @abstractmethod
    def iterate_comments(self, access: ChannelAccess, post_id: str) -> Iterator[RemoteComment]:
        """Yields the comments of a post and their replies, the channel's own included."""

    @abstractmethod
    def send_reply(self, access: ChannelAccess, *, post_id: str, thread_id: str, text: str) -> str:
        """Returns the id of the reply."""
