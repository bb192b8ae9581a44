from django.db import transaction

from weekvoice.accounts.models import SignInCode, User
from weekvoice.notifications.live import close_live_connections
from weekvoice.privacy.errors import OwnershipTransferRequiredError


@transaction.atomic
def delete_account(user: User) -> None:
    """Deletes `user` with their workspaces. Their posts in other workspaces lose their author."""
    for workspace in user.owned_workspaces.select_for_update():
        if workspace.memberships.exclude(user=user).exists():
            raise OwnershipTransferRequiredError(
                f"workspace_id={workspace.id} has other members", workspace_name=workspace.name
            )
    close_live_connections(user.id)
    SignInCode.objects.filter(email=user.email).delete()
    user.delete()
