"""What a review link shows: the last revision that was sent, and nothing internal."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db import models
from django.db.models import OuterRef, Prefetch, QuerySet, Subquery

from weekvoice.brands.models import Network
from weekvoice.posts.locking import is_editable
from weekvoice.posts.models import Post, PostRevision, PostStatus
from weekvoice.posts.selectors import list_visible_posts
from weekvoice.posts.transitions import IN_REVIEW_STATUSES, PUBLISHABLE_STATUSES
from weekvoice.reviews.errors import LinkNotValidError
from weekvoice.reviews.links import list_valid_links
from weekvoice.reviews.models import (
    CLIENT_KEY,
    Approval,
    Decision,
    ReviewComment,
    ReviewLink,
    Submission,
)
from weekvoice.uploads.models import Media
from weekvoice.uploads.selectors import get_media_by_id


class ClientState(models.TextChoices):
    WAITING = "waiting"
    APPROVED = "approved"
    CHANGES_REQUESTED = "changes_requested"
    REVISING = "revising"
    PUBLISHED = "published"


@dataclass(frozen=True)
class ClientComment:
    author: str
    is_by_client: bool
    text: str
    created_at: datetime


@dataclass(frozen=True, kw_only=True)
class ClientPost:
    id: UUID
    revision: int
    network: Network
    title: str
    text: str
    media: list[Media]
    scheduled_at: datetime
    state: ClientState
    # The post has a newer revision that was not sent.
    is_outdated: bool
    is_changed_since_decision: bool
    # The post has its final approval and goes out unless the client objects.
    is_scheduled: bool
    can_request_changes: bool
    comments: list[ClientComment]

    @property
    def can_approve(self) -> bool:
        return self.state == ClientState.WAITING


def get_valid_link(token: str) -> ReviewLink:
    """Raises the same error for an unknown, an expired and a revoked `token`."""
    links = list_valid_links().select_related("workspace__owner", "brand", "created_by")
    link = links.filter(token=token).first() if token.isalnum() else None
    if link is None:
        raise LinkNotValidError("token is unknown, expired or revoked")
    return link


def list_link_posts(link: ReviewLink) -> QuerySet[Post]:
    return list_visible_posts(link.workspace_id).filter(review_links=link)


def list_sent_revisions(link: ReviewLink) -> QuerySet[PostRevision]:
    submissions = Submission.objects.filter(post_id=OuterRef("post_id"), is_for_client=True)
    last_sent_number = Subquery(submissions.order_by("-revision").values("revision")[:1])
    return PostRevision.objects.filter(post__in=list_link_posts(link), number=last_sent_number)


def compute_state(revision: PostRevision, last_decision: Approval | None) -> ClientState:
    post = revision.post
    if post.status == PostStatus.PUBLISHED:
        return ClientState.PUBLISHED
    decision = None
    if last_decision and last_decision.revision == revision.number and not last_decision.is_void:
        decision = last_decision.decision
    is_current = revision.number == post.revision
    if is_current and decision == Decision.APPROVE:
        return ClientState.APPROVED
    if is_current and post.status in IN_REVIEW_STATUSES | PUBLISHABLE_STATUSES:
        return ClientState.WAITING
    return ClientState.CHANGES_REQUESTED if decision == Decision.CHANGES else ClientState.REVISING


def build_client_comment(link: ReviewLink, comment: ReviewComment) -> ClientComment:
    """A member without a name appears as the workspace, never as an e-mail address."""
    if comment.is_by_client:
        author = comment.client_name or link.brand.name
    else:
        author = comment.user.name if comment.user and comment.user.name else link.workspace.name
    return ClientComment(author, comment.is_by_client, comment.text, comment.created_at)


def build_client_post(
    link: ReviewLink, revision: PostRevision, media_by_id: Mapping[UUID, Media]
) -> ClientPost:
    post = revision.post
    last_decision = next(iter(post.approvals.all()), None)
    state = compute_state(revision, last_decision)
    return ClientPost(
        id=post.id,
        revision=revision.number,
        network=Network(revision.channel.network),
        title=revision.network_options.get("title", ""),
        text=revision.text,
        media=[media_by_id[media_id] for media_id in revision.media_ids],
        scheduled_at=post.scheduled_at,
        state=state,
        is_outdated=revision.number != post.revision,
        is_changed_since_decision=bool(last_decision and last_decision.revision != post.revision),
        is_scheduled=post.status in PUBLISHABLE_STATUSES,
        can_request_changes=(
            is_editable(post) and state in (ClientState.WAITING, ClientState.APPROVED)
        ),
        comments=[build_client_comment(link, comment) for comment in post.review_comments.all()],
    )


def list_client_posts(link: ReviewLink) -> list[ClientPost]:
    client_decisions = Approval.objects.filter(reviewer_key=CLIENT_KEY).order_by("-created_at")
    shared_comments = ReviewComment.objects.filter(is_internal=False).order_by("created_at")
    revisions = (
        list_sent_revisions(link)
        .select_related("post", "channel")
        .prefetch_related(
            Prefetch("post__approvals", client_decisions),
            Prefetch("post__review_comments", shared_comments.select_related("user")),
        )
        .order_by("post__scheduled_at", "channel__created_at", "post__created_at")
    )
    media_ids = [media_id for revision in revisions for media_id in revision.media_ids]
    media_by_id = get_media_by_id(link.workspace_id, media_ids)
    return [build_client_post(link, revision, media_by_id) for revision in revisions]
