"""Membership changes, with their effects in the packages that `workspaces` cannot import."""

from django.db import transaction

from weekvoice.connections.credentials import release_credential
from weekvoice.notifications.live import broadcast_change
from weekvoice.reviews.links import revoke_member_links
from weekvoice.sources.deletion import delete_sources
from weekvoice.uploads.models import DesignConnection
from weekvoice.workspaces.access import APPROVER_ROLES
from weekvoice.workspaces.members import change_role, delete_membership
from weekvoice.workspaces.models import Membership


@transaction.atomic
def change_member_role(membership: Membership, member: Membership, *, role: str) -> None:
    change_role(membership, member, role=role)
    if role not in APPROVER_ROLES:
        revoke_member_links(member)


@transaction.atomic
def remove_member(membership: Membership, member: Membership) -> None:
    """Ends the access of `member`, and the workspace's access to their sources and location."""
    workspace = member.workspace
    credential_ids = [
        *DesignConnection.objects.filter(membership=member).values_list("credential", flat=True),
        *member.authorizations.values_list("credential", flat=True),
    ]
    delete_membership(membership, member)
    for credential_id in credential_ids:
        release_credential(credential_id)
    revoke_member_links(member)
    delete_sources(workspace.sources.filter(user=member.user))
    workspace.brands.filter(followed_user=member.user).update(followed_user=None)
    broadcast_change(workspace.id, "brands")
