import secrets
from functools import partial

from django.conf import settings
from django.core.files import File
from django.core.files.storage import default_storage
from django.db import transaction
from django.urls import reverse

from weekvoice.core.rate_limits import enforce_rate_limit
from weekvoice.uploads.images import normalize_logo
from weekvoice.workspaces.access import MANAGER_ROLES, require_role
from weekvoice.workspaces.models import Membership, Workspace
from weekvoice.workspaces.services import update_workspace

LOGO_DIRECTORY = "logos/"
LOGO_UPLOAD_RATE = "60/hour"


def build_logo_url(workspace: Workspace) -> str | None:
    """Each logo has a new random name, so its URL can be cached without limit."""
    if not workspace.white_label_logo:
        return None
    file_name = workspace.white_label_logo.name.removeprefix(LOGO_DIRECTORY)
    return f"{settings.PUBLIC_URL}{reverse('review-logo', args=[file_name])}"


def replace_logo(membership: Membership, logo: "File[bytes] | None") -> None:
    previous_name = membership.workspace.white_label_logo.name
    update_workspace(membership, {"white_label_logo": logo or ""})
    if previous_name:
        transaction.on_commit(partial(default_storage.delete, previous_name))


def upload_logo(membership: Membership, file: "File[bytes]") -> None:
    require_role(membership, MANAGER_ROLES)
    enforce_rate_limit(scope="logo", key=str(membership.workspace_id), rate=LOGO_UPLOAD_RATE)
    logo = normalize_logo(file)
    logo.name = f"{secrets.token_hex(16)}.png"
    replace_logo(membership, logo)
