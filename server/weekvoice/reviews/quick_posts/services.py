"""Sends one text to several channels: one post for each, created together or not at all."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid5

from django.db import models, transaction
from django.utils import timezone

from weekvoice.brands.selectors import list_channels
from weekvoice.posts.errors import TimeInPastError
from weekvoice.posts.models import Post, TimeReason
from weekvoice.posts.revisions import PostContent, get_content, tag_content_links
from weekvoice.posts.services import PostTime, create_post
from weekvoice.reviews.changes import collect_changes
from weekvoice.reviews.decisions import record_approval, record_submission
from weekvoice.reviews.notifications import request_approval, request_second_approval
from weekvoice.reviews.quick_posts.checks import require_valid_contents
from weekvoice.reviews.quick_posts.errors import QuickPostAlreadySentError
from weekvoice.reviews.reviewers import build_member_reviewer
from weekvoice.scheduling.slots import reserve_next_slots
from weekvoice.workspaces.access import APPROVER_ROLES
from weekvoice.workspaces.models import Membership


class Timing(models.TextChoices):
    NOW = "now"
    NEXT_SLOT = "next_slot"
    MANUAL = "manual"


@dataclass(frozen=True)
class QuickPost:
    """`scheduled_at` is set when `timing` is manual."""

    idempotency_key: UUID
    contents: Sequence[PostContent]
    timing: str
    scheduled_at: datetime | None = None

    def compute_post_id(self, channel_id: UUID) -> UUID:
        return uuid5(self.idempotency_key, str(channel_id))


def list_replayed_posts(membership: Membership, quick_post: QuickPost) -> list[Post]:
    """Returns the posts of an earlier request with the same key; raises if its content differed."""
    channel_ids = list_channels(membership).values_list("id", flat=True)
    post_ids = [quick_post.compute_post_id(channel_id) for channel_id in channel_ids]
    posts = list(membership.workspace.posts.filter(id__in=post_ids).order_by("channel_id"))
    stored_contents = {post.id: get_content(post.revisions.get(number=1)) for post in posts}
    requested_contents = {}
    for content in quick_post.contents:
        post_id = quick_post.compute_post_id(content.channel.id)
        requested_contents[post_id] = tag_content_links(content, content.channel.brand, post_id)
    if posts and stored_contents != requested_contents:
        raise QuickPostAlreadySentError(
            f"idempotency_key={quick_post.idempotency_key} was used with other content"
        )
    return posts


def choose_post_time(quick_post: QuickPost, content: PostContent) -> PostTime:
    if quick_post.timing == Timing.NOW:
        return PostTime(timezone.now(), TimeReason.IMMEDIATE)
    if quick_post.scheduled_at is None:
        (slot,) = reserve_next_slots(content.channel)
        return PostTime(**slot.get_time_fields())
    if quick_post.scheduled_at <= timezone.now():
        raise TimeInPastError(f"scheduled_at={quick_post.scheduled_at} is in the past")
    return PostTime(quick_post.scheduled_at)


def review_new_posts(membership: Membership, posts: Sequence[Post]) -> None:
    """An approver's request counts as one approval; an editor's submits the posts."""
    reviewer = build_member_reviewer(membership.user)
    if membership.role in APPROVER_ROLES:
        with collect_changes(posts) as changes:
            for post in posts:
                record_approval(changes, post, reviewer)
        request_second_approval(posts, reviewer)
    else:
        with collect_changes(posts) as changes:
            for post in posts:
                record_submission(changes, post, membership.user)
        request_approval(posts, reviewer)


@transaction.atomic
def send_quick_post(membership: Membership, quick_post: QuickPost) -> list[Post]:
    # Serializes a member's requests, so that a concurrent replay finds the first one's posts.
    Membership.objects.select_for_update(no_key=True).filter(id=membership.id).first()
    if posts := list_replayed_posts(membership, quick_post):
        return posts
    require_valid_contents(membership.workspace_id, quick_post.contents)
    # Reserving a slot locks its channel; a fixed order prevents deadlocks.
    contents = sorted(quick_post.contents, key=lambda content: content.channel.id)
    posts = [
        create_post(
            content,
            choose_post_time(quick_post, content),
            author=membership.user,
            post_id=quick_post.compute_post_id(content.channel.id),
        )
        for content in contents
    ]
    review_new_posts(membership, posts)
    return posts
