"""Recognizes a post in an account's post list, for networks that have no idempotency key."""

import re
from collections.abc import Collection, Iterable
from dataclasses import dataclass
from datetime import datetime, timedelta
from itertools import takewhile

from weekvoice.integrations.errors import OutcomeUnknownError
from weekvoice.integrations.networks.types import PastPost

MAX_CLOCK_SKEW = timedelta(minutes=2)
URL_PATTERN = re.compile(r"https?://\S+")


def list_comparable_words(text: str) -> list[str]:
    """Ignores links and whitespace, which networks rewrite."""
    return URL_PATTERN.sub(" ", text).split()


@dataclass(frozen=True)
class PostLookup:
    """`linked_ids` are the account's recent posts that are known to be other posts."""

    sent_at: datetime
    linked_ids: Collection[str]

    def find_match(self, text: str, posts: Iterable[PastPost]) -> PastPost | None:
        """Searches `posts`, newest first. None means that the account has no new post at all.

        A new post with another text could be this one after an edit, so it proves nothing.
        """
        earliest = self.sent_at - MAX_CLOCK_SKEW
        recent_posts = takewhile(lambda post: post.created_at >= earliest, posts)
        candidates = [post for post in recent_posts if post.external_id not in self.linked_ids]
        for candidate in candidates:
            if list_comparable_words(candidate.text) == list_comparable_words(text):
                return candidate
        if candidates:
            raise OutcomeUnknownError(f"none of candidate_count={len(candidates)} has the text")
        return None
