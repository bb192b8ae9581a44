from collections.abc import Collection

from weekvoice.accounts.models import Plan
from weekvoice.core.errors import PlanExpiredError, RoleRequiredError
from weekvoice.workspaces.models import Membership, Role, Workspace

MANAGER_ROLES = (Role.OWNER, Role.ADMIN)
APPROVER_ROLES = (*MANAGER_ROLES, Role.APPROVER)


def require_role(membership: Membership, roles: Collection[Role]) -> None:
    if membership.role not in roles:
        raise RoleRequiredError(
            f"role={membership.role} is not one of roles={','.join(roles)}", role=membership.role
        )


def has_active_plan(workspace: Workspace) -> bool:
    return workspace.owner.plan != Plan.EXPIRED


def require_active_plan(workspace: Workspace) -> None:
    if not has_active_plan(workspace):
        raise PlanExpiredError(f"the owner of workspace_id={workspace.id} has plan=expired")
