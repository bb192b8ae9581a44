from django.db import transaction

from weekvoice.notifications.live import broadcast_change
from weekvoice.sources.deletion import delete_sources
from weekvoice.workspaces.members import delete_membership
from weekvoice.workspaces.models import Membership


@transaction.atomic
def remove_member(membership: Membership, member: Membership) -> None:
    """Ends the access of `member`, and the workspace's access to their sources and location.

    Their review links are revoked, because a token is enough to read and approve posts.
    """
    workspace, user = member.workspace, member.user
    delete_membership(membership, member)
    workspace.brands.filter(followed_user=user).update(followed_user=None)
    workspace.review_links.filter(created_by=user).update(revoked=True)
    delete_sources(workspace.sources.filter(user=user))
    for resource in ("brands", "reviewLinks"):
        broadcast_change(workspace.id, resource)
