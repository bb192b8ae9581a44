"""The row lock and the preconditions that every change of a post shares."""

from collections.abc import Collection, Iterator
from contextlib import contextmanager
from uuid import UUID

from django.db import transaction

from weekvoice.core.errors import NotFoundError
from weekvoice.posts.errors import PostPublishedError, PostPublishingError, RevisionConflictError
from weekvoice.posts.models import Post, PostStatus


@contextmanager
def lock_posts(post_ids: Collection[UUID]) -> Iterator[list[Post]]:
    """Opens a transaction and yields the rows that exist, locked until the transaction ends."""
    with transaction.atomic():
        # The lock is taken without joins. After waiting for a change of channel, PostgreSQL would
        # recheck a join against the previous channel and return no row.
        # The fixed order prevents deadlocks between overlapping calls.
        rows = Post.objects.select_for_update(no_key=True).filter(id__in=post_ids).order_by("id")
        posts = Post.objects.filter(id__in=list(rows.values_list("id", flat=True)))
        locked_posts = list(posts.select_related("brand", "channel", "workspace__owner"))
        for post in locked_posts:
            post.channel.brand = post.brand
        yield locked_posts


@contextmanager
def lock_post(post_id: UUID) -> Iterator[Post]:
    with lock_posts([post_id]) as posts:
        if not posts:
            raise NotFoundError(f"post_id={post_id} does not exist")
        yield posts[0]


def is_editable(post: Post) -> bool:
    return post.status != PostStatus.PUBLISHED and post.publishing_started_at is None


def require_editable(post: Post) -> None:
    if post.status == PostStatus.PUBLISHED:
        raise PostPublishedError(f"post_id={post.id} has status=published")
    require_not_publishing(post)


def require_not_publishing(post: Post) -> None:
    if post.publishing_started_at and post.status != PostStatus.PUBLISHED:
        raise PostPublishingError(
            f"post_id={post.id} has publishing_started_at={post.publishing_started_at}"
        )


def require_revision(post: Post, revision: int) -> None:
    if revision != post.revision:
        raise RevisionConflictError(
            f"revision={revision} is not the current revision={post.revision}",
            revision=post.revision,
            text=post.text,
        )
