"""A unit of work that reviews any number of locked posts with a constant number of queries."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from functools import cached_property
from uuid import UUID

from django.db.models import F

from weekvoice.notifications.live import broadcast_change
from weekvoice.posts.models import Post
from weekvoice.reviews.models import Approval, Submission
from weekvoice.reviews.selectors import IS_VALID_APPROVAL
from weekvoice.uploads.models import Media
from weekvoice.uploads.selectors import get_media_by_id


class ReviewChanges:
    """Covers posts of one workspace. Nothing undoes a change, so check a post before adding any."""

    def __init__(self, posts: Sequence[Post]) -> None:
        self._posts = posts
        self._changed_posts: list[Post] = []
        self._approvals: list[Approval] = []
        self._submissions: list[Submission] = []

    @cached_property
    def media_by_id(self) -> dict[UUID, Media]:
        media_ids = [media_id for post in self._posts for media_id in post.media_ids]
        return get_media_by_id(self._posts[0].workspace_id, media_ids)

    @cached_property
    def approver_keys(self) -> defaultdict[UUID, set[str]]:
        """Maps a post id to the `reviewer_key` of each approval of its current revision."""
        approvals = Approval.objects.filter(
            IS_VALID_APPROVAL, post__in=self._posts, revision=F("post__revision")
        )
        keys = defaultdict(set)
        for post_id, reviewer_key in approvals.values_list("post_id", "reviewer_key"):
            keys[post_id].add(reviewer_key)
        return keys

    @cached_property
    def sent_post_ids(self) -> set[UUID]:
        """The posts whose current revision was sent to the client."""
        submissions = Submission.objects.filter(
            post__in=self._posts, revision=F("post__revision"), is_for_client=True
        )
        return set(submissions.values_list("post_id", flat=True))

    def set_status(self, post: Post, status: str) -> None:
        """`status` is a result of `get_next_status`."""
        post.status = status
        self._changed_posts.append(post)

    def add_approval(self, approval: Approval) -> None:
        self.approver_keys[approval.post_id].add(approval.reviewer_key)
        self._approvals.append(approval)

    def add_submission(self, submission: Submission) -> None:
        if submission.is_for_client:
            self.sent_post_ids.add(submission.post_id)
        self._submissions.append(submission)

    def save_rows(self) -> None:
        Submission.objects.bulk_create(self._submissions)
        Approval.objects.bulk_create(self._approvals)
        if self._approvals:
            post_ids = [approval.post_id for approval in self._approvals]
            broadcast_change(self._posts[0].workspace_id, "reviews", post_ids)
        for status in {post.status for post in self._changed_posts}:
            post_ids = [post.id for post in self._changed_posts if post.status == status]
            Post.objects.filter(id__in=post_ids).update(status=status)
            broadcast_change(self._posts[0].workspace_id, "posts", post_ids)


@contextmanager
def collect_changes(posts: Sequence[Post]) -> Iterator[ReviewChanges]:
    """Saves the changes when the block ends. Use it in the transaction that locked `posts`."""
    changes = ReviewChanges(posts)
    yield changes
    changes.save_rows()
