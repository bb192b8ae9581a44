from django.db import transaction

from weekvoice.brands.errors import TooManyChannelsError
from weekvoice.brands.models import Brand, Channel, ChannelStatus
from weekvoice.connections.credentials import release_credential
from weekvoice.core.models import save_fields
from weekvoice.notifications.live import broadcast_change
from weekvoice.workspaces.access import MANAGER_ROLES, require_role
from weekvoice.workspaces.models import Membership

MAX_CHANNELS_PER_BRAND = 25


def create_channel(membership: Membership, *, brand: Brand, network: str) -> Channel:
    require_role(membership, MANAGER_ROLES)
    if brand.channels.filter(is_archived=False).count() >= MAX_CHANNELS_PER_BRAND:
        raise TooManyChannelsError(
            f"channel count of brand_id={brand.id} reached limit={MAX_CHANNELS_PER_BRAND}",
            limit=MAX_CHANNELS_PER_BRAND,
        )
    channel = Channel.objects.create(brand=brand, network=network)
    broadcast_change(brand.workspace_id, "channels", [channel.id])
    return channel


@transaction.atomic
def disconnect_channel(membership: Membership, channel: Channel) -> None:
    """Keeps the channel and its posts. Deletes its credential unless another channel shares it."""
    require_role(membership, MANAGER_ROLES)
    credential_id = channel.token_ref_id
    save_fields(channel, token_ref=None, status=ChannelStatus.DISCONNECTED)
    release_credential(credential_id)
    broadcast_change(membership.workspace_id, "channels", [channel.id])


@transaction.atomic
def remove_channel(membership: Membership, channel: Channel) -> None:
    disconnect_channel(membership, channel)
    save_fields(channel, is_archived=True)
    broadcast_change(membership.workspace_id, "posts")
