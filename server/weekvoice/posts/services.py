from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID, uuid4

from django.db import transaction

from weekvoice.accounts.models import User
from weekvoice.core.errors import NotFoundError
from weekvoice.integrations.errors import OutcomeUnknownError
from weekvoice.notifications.live import broadcast_change
from weekvoice.posts.locking import lock_post, require_editable, require_not_publishing
from weekvoice.posts.models import MaterialKind, Post, PostStatus, TimeReason
from weekvoice.posts.revisions import (
    PostContent,
    get_current_revision,
    restore_revision,
    tag_content_links,
    validate_content,
)
from weekvoice.posts.transitions import PostEvent, apply_event, update_post_fields
from weekvoice.workspaces.access import APPROVER_ROLES
from weekvoice.workspaces.models import Membership


@dataclass(frozen=True)
class PostTime:
    """When a post goes out, and why then. The field names are those of `Post`."""

    scheduled_at: datetime
    time_reason: str = TimeReason.MANUAL
    time_sample_count: int = 0


@dataclass(frozen=True, kw_only=True)
class PostOrigin:
    """What a post was drafted from. The field names are those of `Post`."""

    material_kind: str = MaterialKind.MANUAL
    material_label: str = ""
    source_idea_id: UUID | None = None
    source_event_id: UUID | None = None
    topic: str = ""
    opening_lines: list[str] = field(default_factory=list)


@transaction.atomic
def create_post(
    content: PostContent,
    time: PostTime,
    *,
    author: User | None,
    origin: PostOrigin | None = None,
    is_generated: bool = False,
    post_id: UUID | None = None,
) -> Post:
    """Creates a draft with its first revision. A known `post_id` returns that post unchanged."""
    brand = content.channel.brand
    post_id = post_id or uuid4()
    validate_content(content, brand)
    content = tag_content_links(content, brand, post_id)
    post, is_created = Post.objects.get_or_create(
        id=post_id,
        defaults={
            "workspace_id": brand.workspace_id,
            "brand": brand,
            "created_by": author,
            **vars(content),
            **vars(time),
            **vars(origin or PostOrigin()),
        },
    )
    if post.workspace_id != brand.workspace_id:
        raise NotFoundError(f"post_id={post_id} is not in workspace_id={brand.workspace_id}")
    if is_created:
        post.revisions.create(number=1, author=author, is_generated=is_generated, **vars(content))
        broadcast_change(post.workspace_id, "posts", [post.id])
    return post


def set_post_time(post: Post, time: PostTime) -> None:
    """Moves a locked `post` on the system's behalf. Its status and approvals stay."""
    require_editable(post)
    update_post_fields(post, **vars(time))


def change_post_time(membership: Membership, post_id: UUID, time: PostTime) -> Post:
    """Moves a post on a member's behalf. Only an approver's move keeps the approvals.

    An approver's move also queues a failed post again, unless it may already be on the network.
    """
    with lock_post(post_id) as post:
        is_moved = time.scheduled_at != post.scheduled_at
        set_post_time(post, time)
        if not is_moved or post.status == PostStatus.DRAFT:
            return post
        if membership.role not in APPROVER_ROLES:
            # Approvals refer to a revision, so repeating the revision voids them.
            restore_revision(post, get_current_revision(post), author=membership.user)
        elif (
            post.status == PostStatus.FAILED
            and post.failure_reason != OutcomeUnknownError.default_reason
        ):
            apply_event(post, PostEvent.RETRY)
        return post


def delete_post(post_id: UUID) -> None:
    """A published post is deleted here only; it stays on the network."""
    with lock_post(post_id) as post:
        require_not_publishing(post)
        broadcast_change(post.workspace_id, "posts", [post.id])
        post.delete()
