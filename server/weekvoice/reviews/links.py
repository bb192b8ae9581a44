from collections.abc import Sequence
from functools import partial

from django.conf import settings
from django.db.models import Count, Exists, Max, Min, Q, QuerySet
from django.urls import reverse
from django.utils import timezone

from weekvoice.accounts.models import User
from weekvoice.notifications.live import broadcast_change
from weekvoice.posts.errors import InvalidTransitionError
from weekvoice.posts.models import Post, PostStatus
from weekvoice.posts.selectors import list_visible_posts
from weekvoice.posts.transitions import PostEvent, can_apply_event, get_next_status
from weekvoice.reviews.batches import Batch, RevisionReference, run_batch
from weekvoice.reviews.changes import ReviewChanges
from weekvoice.reviews.decisions import ReviewResult, require_no_blockers
from weekvoice.reviews.errors import MixedBrandsError
from weekvoice.reviews.models import CLIENT_KEY, ReviewLink, Submission
from weekvoice.reviews.selectors import build_approval_subquery
from weekvoice.workspaces.access import APPROVER_ROLES, require_role
from weekvoice.workspaces.models import Membership


def build_link_url(link: ReviewLink) -> str:
    return f"{settings.PUBLIC_URL}{reverse('review-page', args=[link.token])}"


def list_valid_links() -> QuerySet[ReviewLink]:
    return ReviewLink.objects.filter(
        revoked=False, expires_at__gt=timezone.now(), brand__is_archived=False
    )


def list_review_links(membership: Membership) -> QuerySet[ReviewLink]:
    """Returns the workspace's valid links, newest first, with a summary of their posts."""
    require_role(membership, APPROVER_ROLES)
    client_approvals = build_approval_subquery("posts__").filter(reviewer_key=CLIENT_KEY)
    return (
        list_valid_links()
        .filter(workspace_id=membership.workspace_id)
        .select_related("brand", "created_by")
        .annotate(
            post_count=Count("posts"),
            approved_count=Count("posts", filter=Q(Exists(client_approvals))),
            first_scheduled_at=Min("posts__scheduled_at"),
            last_scheduled_at=Max("posts__scheduled_at"),
        )
        .order_by("-created_at")
    )


def send_locked_post(changes: ReviewChanges, post: Post, user: User) -> ReviewResult:
    """Releases the current revision to the client, on this link and on the post's earlier ones."""
    if post.status == PostStatus.FAILED:
        raise InvalidTransitionError(f"post_id={post.id} has status=failed", status=post.status)
    require_no_blockers(changes, post)
    is_submitted_now = can_apply_event(post.status, PostEvent.SUBMIT)
    if is_submitted_now:
        changes.set_status(post, get_next_status(post.status, PostEvent.SUBMIT))
    if is_submitted_now or post.id not in changes.sent_post_ids:
        changes.add_submission(
            Submission(post=post, revision=post.revision, user=user, is_for_client=True)
        )
    return ReviewResult(post)


def create_review_link(
    membership: Membership, references: Sequence[RevisionReference]
) -> tuple[ReviewLink | None, Batch]:
    """Leaves out the posts that a client could not approve. Without any post there is no link."""
    require_role(membership, APPROVER_ROLES)
    posts = list_visible_posts(membership.workspace_id).filter(
        id__in=[reference.id for reference in references]
    )
    if posts.values("brand_id").distinct().count() > 1:
        raise MixedBrandsError("the posts of a review link belong to more than one brand")
    batch = run_batch(posts, references, partial(send_locked_post, user=membership.user))
    if not batch.posts:
        return None, batch
    link = ReviewLink.objects.create(
        workspace=membership.workspace, brand=batch.posts[0].brand, created_by=membership.user
    )
    link.posts.set(batch.posts)
    broadcast_link_change(link)
    return link, batch


def revoke_review_link(membership: Membership, link: ReviewLink) -> None:
    """Decisions made through `link` stay valid."""
    require_role(membership, APPROVER_ROLES)
    link.revoked = True
    link.save(update_fields=["revoked"])
    broadcast_link_change(link)


def revoke_member_links(member: Membership) -> None:
    """For a member who loses the right to approve, since a token is enough to do that."""
    member.workspace.review_links.filter(created_by=member.user).update(revoked=True)
    broadcast_change(member.workspace_id, "reviewLinks")


def broadcast_link_change(link: ReviewLink) -> None:
    broadcast_change(link.workspace_id, "reviewLinks")
    broadcast_change(link.workspace_id, "posts")
