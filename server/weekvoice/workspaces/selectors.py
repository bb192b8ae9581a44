from collections.abc import Collection
from uuid import UUID

from django.db.models import Q, QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone

from weekvoice.accounts.models import User
from weekvoice.core.errors import NotFoundError
from weekvoice.workspaces.models import Invitation, Membership, Role

MEMBERSHIPS = Membership.objects.select_related("workspace__owner")


def list_memberships(user: User) -> QuerySet[Membership]:
    """Returns the user's memberships, the default one first: the oldest that the user owns."""
    memberships = MEMBERSHIPS.filter(user=user).alias(is_owner=Q(role=Role.OWNER))
    return memberships.order_by("-is_owner", "created_at")


def get_membership(user: User, workspace_id: UUID | None) -> Membership:
    """Returns the membership in `workspace_id`, or the default one when it is None."""
    if workspace_id:
        memberships = MEMBERSHIPS.filter(user_id=user.id, workspace_id=workspace_id)
    else:
        memberships = list_memberships(user)[:1]
    membership = next(iter(memberships), None)
    if membership is None:
        raise NotFoundError(f"user is not a member of workspace_id={workspace_id}")
    membership.user = user
    return membership


def list_users_with_roles(workspace_id: UUID, roles: Collection[Role]) -> QuerySet[User]:
    return User.objects.filter(memberships__workspace_id=workspace_id, memberships__role__in=roles)


def list_members(membership: Membership) -> QuerySet[Membership]:
    return membership.workspace.memberships.select_related("user").order_by("created_at")


def get_member(membership: Membership, user_id: UUID) -> Membership:
    return get_object_or_404(list_members(membership), user_id=user_id)


def list_sent_invitations(membership: Membership) -> QuerySet[Invitation]:
    """Includes expired invitations, which can be sent again."""
    return membership.workspace.invitations.order_by("created_at")


def list_received_invitations(user: User) -> QuerySet[Invitation]:
    return (
        Invitation.objects.filter(email=user.email, expires_at__gt=timezone.now())
        .select_related("workspace", "invited_by")
        .order_by("created_at")
    )
