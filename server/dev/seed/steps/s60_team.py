"""A sign-in for each role, and the review history behind the statuses of the seeded posts."""

from datetime import timedelta

from django.utils import timezone

from dev.seed.account import DemoAccount
from weekvoice.accounts.models import User
from weekvoice.posts.blockers import list_content_blockers
from weekvoice.posts.models import Post, PostStatus
from weekvoice.posts.transitions import IN_REVIEW_STATUSES, PUBLISHABLE_STATUSES
from weekvoice.reviews.models import Decision, ReviewLink
from weekvoice.reviews.reviewers import Reviewer, build_client_reviewer, build_member_reviewer
from weekvoice.uploads.selectors import list_media
from weekvoice.workspaces.invitations import INVITATION_LIFETIME
from weekvoice.workspaces.models import Role, Workspace

REVIEW_TOKEN = "demo" * 8
NAMES_BY_ROLE = {
    Role.ADMIN: "Jonas Weber",
    Role.APPROVER: "Réka Szabó",
    Role.EDITOR: "Theo Adeyemi",
}
ONE_HOUR = timedelta(hours=1)


def has_blockers(post: Post) -> bool:
    media = list_media(post.workspace_id, post.media_ids)
    return bool(list_content_blockers(post.channel, post.text, media, post.network_options))


def create_member(workspace: Workspace, role: Role) -> User:
    user = User.objects.create(
        email=f"{role}@weekvoice.example",
        name=NAMES_BY_ROLE[role],
        trial_ends_at=workspace.owner.trial_ends_at,
    )
    workspace.memberships.create(user=user, role=role)
    return user


def create_comment(post: Post, reviewer: Reviewer, text: str, *, is_internal: bool) -> None:
    post.review_comments.create(text=text, is_internal=is_internal, **vars(reviewer))


def create_history(post: Post, *, editor: User, approver: User) -> None:
    submitted_at = min(timezone.now(), post.scheduled_at) - 5 * ONE_HOUR
    post.submissions.create(revision=post.revision, user=editor, created_at=submitted_at)
    if post.status == PostStatus.IN_REVIEW:
        text = "I kept this one short. Does the last line land?"
        create_comment(post, build_member_reviewer(editor), text, is_internal=True)
        return
    reviewer = build_member_reviewer(approver)
    is_approval = post.status != PostStatus.CHANGES_REQUESTED
    post.approvals.create(
        revision=post.revision,
        step=1,
        decision=Decision.APPROVE if is_approval else Decision.CHANGES,
        is_final=is_approval and post.status != PostStatus.APPROVED_1,
        created_at=submitted_at + ONE_HOUR,
        **vars(reviewer),
    )
    if not is_approval:
        create_comment(post, reviewer, "Could we open with the result?", is_internal=True)


def create_client_review(account: DemoAccount) -> None:
    """Sends the studio's upcoming posts, and submits its first ready draft for that."""
    owner = account.membership.user
    upcoming_posts = account.studio.posts.filter(scheduled_at__gt=timezone.now())
    ready_posts = [
        post for post in upcoming_posts.order_by("scheduled_at") if not has_blockers(post)
    ]
    if draft := next((post for post in ready_posts if post.status == PostStatus.DRAFT), None):
        draft.status = PostStatus.IN_REVIEW
        draft.save(update_fields=["status"])
    sendable_statuses = IN_REVIEW_STATUSES | PUBLISHABLE_STATUSES
    posts = [post for post in ready_posts if post.status in sendable_statuses]
    link = ReviewLink.objects.create(
        workspace=account.studio.workspace,
        brand=account.studio,
        created_by=owner,
        token=REVIEW_TOKEN,
    )
    link.posts.set(posts)
    for post in posts:
        post.submissions.create(revision=post.revision, user=owner, is_for_client=True)
    if posts:
        client = build_client_reviewer(link, "Elif Kaya")
        create_comment(posts[0], client, "Gefällt mir. Passt die Uhrzeit?", is_internal=False)
        answer = "Ja, mittags erreichen wir die meisten."
        create_comment(posts[0], build_member_reviewer(owner), answer, is_internal=False)


def seed_data(account: DemoAccount) -> None:
    workspace = account.membership.workspace
    users = {role: create_member(workspace, role) for role in NAMES_BY_ROLE}
    workspace.invitations.create(
        email="invitee@weekvoice.example",
        role=Role.EDITOR,
        invited_by=workspace.owner,
        expires_at=timezone.now() + INVITATION_LIFETIME,
    )
    for post in workspace.posts.exclude(status=PostStatus.DRAFT):
        create_history(post, editor=users[Role.EDITOR], approver=users[Role.APPROVER])
    create_client_review(account)
