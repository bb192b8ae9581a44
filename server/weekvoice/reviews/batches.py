from collections.abc import Callable, Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from django.db.models import QuerySet

from weekvoice.core.errors import ApplicationError, NotFoundError
from weekvoice.posts.locking import lock_post, require_editable, require_revision
from weekvoice.posts.models import Post
from weekvoice.reviews.decisions import ReviewResult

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


@contextmanager
def lock_revision(post_id: UUID, revision: int) -> Iterator[Post]:
    """Yields the locked post if `revision` is current and publishing has not started."""
    with lock_post(post_id) as post:
        require_editable(post)
        require_revision(post, revision)
        yield post


def run_batch(
    accessible_posts: QuerySet[Post],
    references: Sequence[RevisionReference],
    review_post: Callable[[Post], ReviewResult],
) -> Batch:
    """Runs `review_post` on each post in its own transaction, so a refusal stops no other."""
    requested_ids = [reference.id for reference in references]
    known_ids = set(accessible_posts.filter(id__in=requested_ids).values_list("id", flat=True))
    batch = Batch()
    for reference in references:
        if reference.id not in known_ids:
            batch.refusals.append(Refusal(reference.id, NotFoundError.code))
            continue
        try:
            with lock_revision(reference.id, reference.revision) as post:
                batch.results.append(review_post(post))
        except ApplicationError as error:
            blockers = error.details.get("blockers", [])
            batch.refusals.append(Refusal(reference.id, error.code, blockers))
    return batch
