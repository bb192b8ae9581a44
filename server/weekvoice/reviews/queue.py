"""The posts that the app's review flow steps through."""

from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from django.utils import timezone

from weekvoice.posts.blockers import list_content_blockers
from weekvoice.posts.models import Post, TimeReason
from weekvoice.posts.selectors import list_posts_between
from weekvoice.posts.transitions import OPEN_STATUSES, PostEvent, can_apply_event
from weekvoice.reviews.states import (
    ReviewState,
    is_waiting_for,
    load_review_states,
    needs_review_link,
)
from weekvoice.uploads.blockers import Blocker
from weekvoice.uploads.models import Media
from weekvoice.uploads.selectors import get_media_by_id
from weekvoice.workspaces.models import Membership


@dataclass(frozen=True)
class QueueItem:
    post: Post
    media: list[Media]
    blockers: list[Blocker]
    is_with_client: bool

    @property
    def is_late(self) -> bool:
        """Whether the final approval would move the post to another slot."""
        is_past = self.post.scheduled_at <= timezone.now()
        return is_past and self.post.time_reason != TimeReason.IMMEDIATE


def needs_decision(post: Post, membership: Membership, state: ReviewState) -> bool:
    """Omits a post that waits for its client alone, so "Approve all" cannot answer for them."""
    if can_apply_event(post.status, PostEvent.SUBMIT):
        return True
    if needs_review_link(
        state, status=post.status, requires_client_approval=post.brand.requires_client_approval
    ):
        return False
    return is_waiting_for(membership, state, status=post.status, author_id=post.created_by_id)


def list_review_queue(
    membership: Membership, *, week_start: date, brand_id: UUID | None = None
) -> list[QueueItem]:
    """Returns the week's posts that wait for a decision by `membership`, earliest first."""
    week_posts = list_posts_between(
        membership.workspace_id, week_start, week_start + timedelta(days=6)
    )
    if brand_id:
        week_posts = week_posts.filter(brand_id=brand_id)
    open_posts = week_posts.filter(status__in=OPEN_STATUSES).select_related(
        "workspace", "brand", "channel"
    )
    states = load_review_states(list(open_posts))
    media_ids = [media_id for post in open_posts for media_id in post.media_ids]
    media_by_id = get_media_by_id(membership.workspace_id, media_ids)
    items = []
    for post in open_posts:
        if needs_decision(post, membership, states[post.id]):
            media = [media_by_id[media_id] for media_id in post.media_ids]
            blockers = list_content_blockers(post.channel, post.text, media, post.network_options)
            items.append(QueueItem(post, media, blockers, states[post.id].is_with_client))
    return items
