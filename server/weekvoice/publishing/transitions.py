"""Status changes in one UPDATE. Unlike `apply_event`, they leave the broadcast to the caller."""

from collections import defaultdict
from collections.abc import Iterable
from typing import Any
from uuid import UUID

from weekvoice.notifications.live import broadcast_changes
from weekvoice.posts.models import Post
from weekvoice.posts.transitions import TRANSITIONS, PostEvent


def transition_posts(post_ids: Iterable[UUID], event: PostEvent, **fields: Any) -> None:
    """Also ends the dispatcher's hold. Skips a post whose status does not allow `event`."""
    sources, target = TRANSITIONS[event]
    Post.objects.filter(id__in=post_ids, status__in=sources).update(
        status=target, publishing_started_at=None, **fields
    )


def release_posts(post_ids: Iterable[UUID]) -> None:
    Post.objects.filter(id__in=post_ids).update(publishing_started_at=None)


def broadcast_posts(id_pairs: Iterable[tuple[UUID, UUID]]) -> None:
    """Takes pairs of workspace id and post id, and sends one event per workspace."""
    post_ids_by_workspace = defaultdict(list)
    for workspace_id, post_id in id_pairs:
        post_ids_by_workspace[workspace_id].append(post_id)
    broadcast_changes("posts", post_ids_by_workspace)
