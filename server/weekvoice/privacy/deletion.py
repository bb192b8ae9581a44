from django.core.files.storage import default_storage
from django.db import transaction

from weekvoice.accounts.models import SignInCode, User
from weekvoice.notifications.live import broadcast_change, close_live_connections
from weekvoice.privacy.errors import OwnershipTransferRequiredError
from weekvoice.privacy.member_access import remove_member
from weekvoice.uploads.cleanup import delete_workspace_files
from weekvoice.workspaces.models import Invitation, Role, Workspace


def delete_workspace(workspace: Workspace) -> None:
    """Deletes a workspace whose only member is its owner, and its files after the commit."""
    if workspace.memberships.exclude(role=Role.OWNER).exists():
        raise OwnershipTransferRequiredError(
            f"workspace_id={workspace.id} has other members", workspace_name=workspace.name
        )
    # The dispatcher skips locked posts, so none starts publishing during the deletion.
    list(workspace.posts.select_for_update().values_list("id"))
    workspace_id, logo_name = workspace.id, workspace.white_label_logo.name
    workspace.delete()
    transaction.on_commit(lambda: delete_workspace_files(workspace_id), robust=True)
    if logo_name:
        transaction.on_commit(lambda: default_storage.delete(logo_name), robust=True)


def delete_received_invitations(user: User) -> None:
    for invitation in Invitation.objects.filter(email__iexact=user.email):
        broadcast_change(invitation.workspace_id, "invitations")
        invitation.delete()


@transaction.atomic
def delete_account(user: User) -> None:
    """Deletes `user` and their workspaces, or nothing if one of those has other members.

    Other workspaces keep the user's posts, comments and approvals, without an author.
    """
    for membership in user.memberships.exclude(role=Role.OWNER):
        remove_member(membership, membership)
    for workspace in user.owned_workspaces.select_for_update():
        delete_workspace(workspace)
    delete_received_invitations(user)
    SignInCode.objects.filter(email=user.email).delete()
    close_live_connections(user.id)
    user.delete()
