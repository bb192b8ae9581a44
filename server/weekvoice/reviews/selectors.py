from collections.abc import Collection

from django.db.models import Exists, OuterRef, Q, QuerySet
from django.utils import timezone

from weekvoice.posts.models import Post, PostStatus
from weekvoice.posts.transitions import IN_REVIEW_STATUSES
from weekvoice.reviews.models import CLIENT_KEY, Approval, Decision, Submission
from weekvoice.workspaces.access import APPROVER_ROLES
from weekvoice.workspaces.models import Membership

IS_VALID_APPROVAL = Q(decision=Decision.APPROVE, is_void=False)


def list_valid_approvals(post: Post) -> QuerySet[Approval]:
    return post.approvals.filter(IS_VALID_APPROVAL, revision=post.revision)


def build_approval_subquery(post_prefix: str = "") -> QuerySet[Approval]:
    """`post_prefix` is the lookup path from the outer query's model to its post."""
    return Approval.objects.filter(
        IS_VALID_APPROVAL,
        post_id=OuterRef(f"{post_prefix}id"),
        revision=OuterRef(f"{post_prefix}revision"),
    )


def build_approval_condition() -> Exists:
    """The `has_current_approval` check as a condition for a queryset of posts."""
    return Exists(build_approval_subquery().filter(is_final=True))


def has_current_approval(post: Post) -> bool:
    """Whether the current revision has its final approval, whatever the settings are by now."""
    return list_valid_approvals(post).filter(is_final=True).exists()


def get_approver_keys(post: Post) -> set[str]:
    """Returns the `reviewer_key` of each approval of the current revision."""
    return set(list_valid_approvals(post).values_list("reviewer_key", flat=True))


def meets_requirements(post: Post, approver_keys: Collection[str]) -> bool:
    if post.brand.requires_client_approval and CLIENT_KEY not in approver_keys:
        return False
    return len(approver_keys) >= (2 if post.workspace.two_step_approval else 1)


def build_with_client_condition() -> Q:
    """Matches pending posts whose current revision awaits the client on a valid link."""
    sent_revisions = Submission.objects.filter(
        post_id=OuterRef("id"),
        revision=OuterRef("revision"),
        is_for_client=True,
        post__review_links__revoked=False,
        post__review_links__expires_at__gt=timezone.now(),
    )
    client_approvals = build_approval_subquery().filter(reviewer_key=CLIENT_KEY)
    return Q(status__in=IN_REVIEW_STATUSES) & Q(Exists(sent_revisions), ~Exists(client_approvals))


def annotate_review_state(posts: QuerySet[Post], membership: Membership) -> QuerySet[Post]:
    """Adds `is_with_client` and `is_waiting_for_me`.

    A change request waits for the post's author, or for everybody when it has none. A pending post
    waits for an approver unless the client's answer alone would complete it.
    """
    is_waiting = Q(status=PostStatus.CHANGES_REQUESTED) & (
        Q(created_by_id=membership.user_id) | Q(created_by=None)
    )
    if membership.role in APPROVER_ROLES and membership.workspace.two_step_approval:
        my_approvals = build_approval_subquery().filter(user_id=membership.user_id)
        is_waiting |= Q(status=PostStatus.IN_REVIEW)
        is_waiting |= Q(~Exists(my_approvals), status=PostStatus.APPROVED_1, is_with_client=False)
    elif membership.role in APPROVER_ROLES:
        is_waiting |= Q(status__in=IN_REVIEW_STATUSES, is_with_client=False)
    return posts.annotate(
        is_with_client=build_with_client_condition(), is_waiting_for_me=is_waiting
    )
