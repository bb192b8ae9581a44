from django.db import transaction

from weekvoice.accounts.models import User
from weekvoice.workspaces.models import Membership, Role, Workspace


@transaction.atomic
def provision_workspaces(user: User) -> None:
    """Runs at every sign-in and gives a user without a workspace their own."""
    if not user.memberships.exists():
        workspace = Workspace.objects.create(owner=user, name=user.email.partition("@")[0][:100])
        Membership.objects.create(workspace=workspace, user=user, role=Role.OWNER)
