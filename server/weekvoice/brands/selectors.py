from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from weekvoice.brands.models import Brand, Channel
from weekvoice.workspaces.models import Membership


def list_brands(membership: Membership) -> QuerySet[Brand]:
    """Includes archived brands, which can be restored."""
    return Brand.objects.filter(workspace_id=membership.workspace_id).order_by("created_at")


def get_brand(membership: Membership, brand_id: UUID) -> Brand:
    return get_object_or_404(list_brands(membership), id=brand_id)


def list_channels(membership: Membership) -> QuerySet[Channel]:
    """Excludes removed channels and those of archived brands."""
    return Channel.objects.filter(
        brand__workspace_id=membership.workspace_id, brand__is_archived=False, is_archived=False
    ).order_by("brand__created_at", "created_at")


def get_channel(membership: Membership, channel_id: UUID) -> Channel:
    return get_object_or_404(list_channels(membership).select_related("brand"), id=channel_id)
