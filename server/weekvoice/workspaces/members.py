from django.db import transaction
from django.shortcuts import get_object_or_404

from weekvoice.notifications.live import broadcast_change, close_live_connections
from weekvoice.workspaces.access import MANAGER_ROLES, require_role
from weekvoice.workspaces.errors import OwnerMembershipError
from weekvoice.workspaces.models import Membership, Role, Workspace
from weekvoice.workspaces.services import ensure_workspace


def lock_memberships(*memberships: Membership) -> None:
    """Serializes the role changes of a workspace and reloads each role, so one owner remains."""
    Workspace.objects.select_for_update(no_key=True).get(id=memberships[0].workspace_id)
    for membership in memberships:
        membership.role = get_object_or_404(Membership, id=membership.id).role


def require_non_owner(member: Membership) -> None:
    if member.role == Role.OWNER:
        raise OwnerMembershipError(f"user_id={member.user_id} owns the workspace")


def delete_sent_invitations(member: Membership) -> None:
    """An invitation must not outlive its sender's right to invite."""
    member.workspace.invitations.filter(invited_by=member.user).delete()


def broadcast_member_change(member: Membership) -> None:
    for resource in ("members", "invitations", "me", "posts"):
        broadcast_change(member.workspace_id, resource)


def save_role(member: Membership, role: str) -> None:
    member.role = role
    member.save(update_fields=["role"])


@transaction.atomic
def change_role(membership: Membership, member: Membership, *, role: str) -> None:
    lock_memberships(membership, member)
    require_role(membership, MANAGER_ROLES)
    require_non_owner(member)
    save_role(member, role)
    if role not in MANAGER_ROLES:
        delete_sent_invitations(member)
    broadcast_member_change(member)


@transaction.atomic
def transfer_ownership(membership: Membership, member: Membership) -> None:
    """The previous owner becomes an admin, and the plan of `member` governs from now on."""
    lock_memberships(membership, member)
    require_role(membership, [Role.OWNER])
    require_non_owner(member)
    save_role(membership, Role.ADMIN)
    save_role(member, Role.OWNER)
    Workspace.objects.filter(id=member.workspace_id).update(owner=member.user)
    broadcast_member_change(member)


@transaction.atomic
def delete_membership(membership: Membership, member: Membership) -> None:
    """Any member but the owner can leave; removing somebody else needs a manager."""
    lock_memberships(membership, member)
    if member != membership:
        require_role(membership, MANAGER_ROLES)
    require_non_owner(member)
    member.delete()
    delete_sent_invitations(member)
    member.user.notifications.filter(workspace_id=member.workspace_id).delete()
    ensure_workspace(member.user)
    close_live_connections(member.user_id)
    broadcast_member_change(member)
