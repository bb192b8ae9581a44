"""Browses a member's Canva designs and copies a page into media storage."""

from collections.abc import Callable
from functools import partial
from typing import TypeVar
from uuid import uuid5

from django.core.files.base import ContentFile

from weekvoice.brands.limits import MEGABYTE
from weekvoice.connections.credentials import call_with_token
from weekvoice.connections.errors import convert_provider_errors
from weekvoice.integrations import canva
from weekvoice.integrations.errors import CredentialExpiredError, PermanentError
from weekvoice.uploads.design_connections import find_connection
from weekvoice.uploads.errors import (
    DesignApprovalRequiredError,
    DesignLicenseRequiredError,
    DesignNotExportableError,
    DesignToolNotConnectedError,
)
from weekvoice.uploads.images import MAX_IMAGE_MEGABYTES
from weekvoice.uploads.models import DesignConnection, Media, MediaOrigin
from weekvoice.uploads.selectors import find_media
from weekvoice.uploads.services import store_upload
from weekvoice.workspaces.models import Membership

# By Canva's error code.
DESIGN_ERRORS = {
    "license_required": DesignLicenseRequiredError,
    "approval_required": DesignApprovalRequiredError,
    "bad_request_body": DesignNotExportableError,
    "design_not_found": DesignNotExportableError,
}

ResultT = TypeVar("ResultT")


def call_canva(membership: Membership, function: Callable[[str], ResultT]) -> ResultT:
    """Calls `function` with the member's access token and turns failures into API errors."""
    connection = find_connection(membership)
    if connection is None:
        raise DesignToolNotConnectedError(f"membership_id={membership.id} has no Canva connection")
    with convert_provider_errors():
        try:
            return call_with_token(connection.credential, canva.CanvaProvider(), function)
        except CredentialExpiredError:
            connections = DesignConnection.objects.filter(credential_id=connection.credential_id)
            connections.update(is_expired=True)
            raise
        except PermanentError as error:
            if error.reason in DESIGN_ERRORS:
                raise DESIGN_ERRORS[error.reason](str(error)) from error
            raise


def list_designs(membership: Membership, *, query: str = "", cursor: str = "") -> canva.DesignPage:
    return call_canva(membership, partial(canva.list_designs, query=query, continuation=cursor))


def start_design_export(membership: Membership, *, design_id: str, page_number: int) -> str:
    return call_canva(
        membership, partial(canva.start_export, design_id=design_id, page_number=page_number)
    )


def import_design_export(membership: Membership, export_id: str) -> Media | None:
    """Returns the export as media, the same on every call, or None while Canva renders it."""
    media_id = uuid5(membership.id, export_id)
    if media := find_media(membership.workspace_id, media_id):
        return media
    url = call_canva(membership, partial(canva.get_export_url, export_id=export_id))
    if url is None:
        return None
    with convert_provider_errors():
        content = canva.download_export(url, max_byte_count=MAX_IMAGE_MEGABYTES * MEGABYTE)
    return store_upload(
        membership.workspace_id,
        ContentFile(content),
        media_id=media_id,
        origin=MediaOrigin.DESIGN_TOOL,
    )
