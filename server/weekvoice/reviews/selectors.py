from collections.abc import Collection

from django.db.models import Exists, OuterRef, Q, QuerySet

from weekvoice.posts.models import Post
from weekvoice.reviews.models import CLIENT_KEY, Approval, Decision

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
