from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import contextmanager
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from weekvoice.core.errors import ApplicationError, NotFoundError
from weekvoice.posts.locking import lock_post, lock_posts, require_editable, require_revision
from weekvoice.posts.models import Post
from weekvoice.reviews.changes import ReviewChanges, collect_changes
from weekvoice.reviews.decisions import ReviewResult
from weekvoice.scheduling.slots import lock_channel_slots

MAX_BATCH_SIZE = 300


@dataclass(frozen=True)
class RevisionReference:
    """A post's `id` and the revision that the reviewer saw."""

    id: UUID
    revision: int


@dataclass(frozen=True)
class Refusal:
    id: UUID
    code: str
    blockers: list[dict[str, Any]] = field(default_factory=list)


@dataclass(frozen=True)
class Batch:
    results: list[ReviewResult] = field(default_factory=list)
    refusals: list[Refusal] = field(default_factory=list)

    @property
    def posts(self) -> list[Post]:
        return [result.post for result in self.results]


def require_reviewable(post: Post, revision: int) -> None:
    require_editable(post)
    require_revision(post, revision)


@contextmanager
def lock_revision(post_id: UUID, revision: int) -> Iterator[Post]:
    """Yields the locked post if `revision` is current and publishing has not started."""
    with lock_post(post_id) as post:
        require_reviewable(post, revision)
        yield post


def lock_late_channels(posts: Sequence[Post]) -> None:
    """Approving a late post locks its channel, and locking them one by one could deadlock."""
    now = timezone.now()
    lock_channel_slots(*{post.channel_id for post in posts if post.scheduled_at <= now})


def get_referenced_post(posts_by_id: Mapping[UUID, Post], reference: RevisionReference) -> Post:
    if reference.id not in posts_by_id:
        raise NotFoundError(f"post_id={reference.id} does not exist")
    require_reviewable(posts_by_id[reference.id], reference.revision)
    return posts_by_id[reference.id]


def run_batch(
    accessible_posts: QuerySet[Post],
    references: Sequence[RevisionReference],
    review_post: Callable[[ReviewChanges, Post], ReviewResult],
) -> Batch:
    """Runs `review_post` on each post, in one transaction. A refusal stops no other post."""
    requested_ids = [reference.id for reference in references]
    known_ids = set(accessible_posts.filter(id__in=requested_ids).values_list("id", flat=True))
    batch = Batch()
    with lock_posts(known_ids) as posts, collect_changes(posts) as changes:
        lock_late_channels(posts)
        posts_by_id = {post.id: post for post in posts}
        for reference in references:
            try:
                post = get_referenced_post(posts_by_id, reference)
                batch.results.append(review_post(changes, post))
            except ApplicationError as error:
                blockers = error.details.get("blockers", [])
                batch.refusals.append(Refusal(reference.id, error.code, blockers))
    return batch
