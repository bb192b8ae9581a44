"""Who hears of a review step. A step on several posts makes one notification."""

from collections.abc import Sequence
from uuid import uuid4

from django.db.models import Q, QuerySet
from django.utils.text import Truncator

from weekvoice.accounts.models import User
from weekvoice.core.time_zones import get_local_date, get_week_start
from weekvoice.notifications.models import NotificationKind
from weekvoice.notifications.services import NotificationTarget, notify_user
from weekvoice.posts.models import Post, PostStatus
from weekvoice.reviews.reviewers import Reviewer
from weekvoice.workspaces.access import APPROVER_ROLES
from weekvoice.workspaces.selectors import list_users_with_roles

EXCERPT_LENGTH = 140


def build_excerpt(text: str) -> str:
    return Truncator(" ".join(text.split())).chars(EXCERPT_LENGTH)


def get_reviewer_name(reviewer: Reviewer, post: Post) -> str:
    return reviewer.user.display_name if reviewer.user else reviewer.client_name or post.brand.name


def build_target(posts: Sequence[Post]) -> NotificationTarget:
    """One post opens in the editor; several open the week of the earliest."""
    post = min(posts, key=lambda post: post.scheduled_at)
    if len(posts) == 1:
        return NotificationTarget(post.workspace_id, post_id=post.id, revision=post.revision)
    local_date = get_local_date(post.scheduled_at, post.brand.timezone)
    return NotificationTarget(post.workspace_id, week_start=get_week_start(local_date))


def notify_users(
    users: QuerySet[User],
    kind: NotificationKind,
    posts: Sequence[Post],
    reviewer: Reviewer,
    *,
    comment: str = "",
) -> None:
    """Skips the reviewer. A review step happens once, so nothing needs deduplication."""
    values = {
        "name": get_reviewer_name(reviewer, posts[0]),
        "brand": ", ".join(sorted({post.brand.name for post in posts})),
        "count": len(posts),
        "excerpt": build_excerpt(posts[0].text),
        "comment": comment,
    }
    for user in users:
        if user != reviewer.user:
            notify_user(
                user=user,
                kind=kind,
                message_key=f"reviews.{kind}",
                values=values,
                target=build_target(posts),
                deduplication_key=str(uuid4()),
            )


def list_involved_users(post: Post) -> QuerySet[User]:
    """Returns the members who wrote, submitted, sent or decided on `post`."""
    return User.objects.filter(
        Q(id=post.created_by_id)
        | Q(id__in=post.submissions.values("user"))
        | Q(id__in=post.review_links.values("created_by"))
        | Q(id__in=post.approvals.values("user")),
        memberships__workspace_id=post.workspace_id,
    )


def request_approval(posts: Sequence[Post], reviewer: Reviewer) -> None:
    if posts:
        approvers = list_users_with_roles(posts[0].workspace_id, APPROVER_ROLES)
        notify_users(approvers, NotificationKind.APPROVAL_REQUESTED, posts, reviewer)


def request_second_approval(posts: Sequence[Post], reviewer: Reviewer) -> None:
    """Asks the team, except for a post that only the client can complete."""
    waiting_posts = [
        post
        for post in posts
        if post.status == PostStatus.APPROVED_1
        and (reviewer.review_link or not post.brand.requires_client_approval)
    ]
    request_approval(waiting_posts, reviewer)


def notify_changes_requested(post: Post, reviewer: Reviewer, *, comment: str) -> None:
    users = list_involved_users(post)
    notify_users(users, NotificationKind.CHANGES_REQUESTED, [post], reviewer, comment=comment)


def notify_client_commented(post: Post, reviewer: Reviewer, *, comment: str) -> None:
    users = list_involved_users(post)
    notify_users(users, NotificationKind.CLIENT_COMMENTED, [post], reviewer, comment=comment)


def notify_client_approved(posts: Sequence[Post], reviewer: Reviewer, *, sender: User) -> None:
    """A post that still needs the team's approval asks for it instead."""
    request_second_approval(posts, reviewer)
    if approved_posts := [post for post in posts if post.status != PostStatus.APPROVED_1]:
        users = User.objects.filter(id=sender.id)
        notify_users(users, NotificationKind.CLIENT_APPROVED, approved_posts, reviewer)
