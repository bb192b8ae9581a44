"""Blocking and unblocking a date. Both can move approved posts, so they need an approver."""

from datetime import date
from uuid import UUID

from django.shortcuts import get_object_or_404

from weekvoice.brands.selectors import get_brand
from weekvoice.notifications.live import broadcast_change
from weekvoice.scheduling.models import SpecialDay
from weekvoice.scheduling.post_moves import update_post_times
from weekvoice.workspaces.access import APPROVER_ROLES, require_role
from weekvoice.workspaces.models import Membership, Workspace


def apply_blocked_days(workspace: Workspace) -> int:
    broadcast_change(workspace.id, "calendar")
    return update_post_times(list(workspace.brands.all()))


def block_day(membership: Membership, day: date, *, label: str, brand_id: UUID | None) -> int:
    """Returns the count of posts moved. Blocking a date again replaces its label."""
    require_role(membership, APPROVER_ROLES)
    SpecialDay.objects.update_or_create(
        workspace=membership.workspace,
        brand=get_brand(membership, brand_id) if brand_id else None,
        date=day,
        defaults={"label": label},
    )
    return apply_blocked_days(membership.workspace)


def unblock_day(membership: Membership, special_day_id: UUID) -> None:
    require_role(membership, APPROVER_ROLES)
    get_object_or_404(SpecialDay, id=special_day_id, workspace=membership.workspace).delete()
    apply_blocked_days(membership.workspace)
