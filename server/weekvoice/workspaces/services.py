from typing import Any

from django.db import transaction

from weekvoice.accounts.models import User
from weekvoice.core.models import save_fields
from weekvoice.notifications.live import broadcast_change
from weekvoice.workspaces.access import MANAGER_ROLES, require_role
from weekvoice.workspaces.invitations import accept_invitation
from weekvoice.workspaces.models import Membership, Role, Workspace
from weekvoice.workspaces.selectors import list_received_invitations


@transaction.atomic
def provision_workspaces(user: User) -> None:
    """Runs at every sign-in. A new user joins the workspaces that invited them, or gets their own.

    A user who already has a workspace accepts or declines each invitation in the app.
    """
    if user.memberships.exists():
        return
    for invitation in list_received_invitations(user):
        accept_invitation(user, invitation)
    ensure_workspace(user)


def ensure_workspace(user: User) -> None:
    if not user.memberships.exists():
        workspace = Workspace.objects.create(owner=user, name=user.email.partition("@")[0][:100])
        Membership.objects.create(workspace=workspace, user=user, role=Role.OWNER)


def update_workspace(membership: Membership, fields: dict[str, Any]) -> None:
    """Changes no post: `two_step_approval` applies from each post's next approval."""
    require_role(membership, MANAGER_ROLES)
    workspace = membership.workspace
    save_fields(workspace, **fields)
    for resource in ("workspace", "me", "posts"):
        broadcast_change(workspace.id, resource)
