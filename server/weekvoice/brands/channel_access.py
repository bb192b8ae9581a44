from collections.abc import Callable
from typing import TypeVar

from weekvoice.brands.models import Channel
from weekvoice.connections.credentials import call_with_token
from weekvoice.integrations.errors import CredentialExpiredError
from weekvoice.integrations.networks.registry import NETWORK_ADAPTERS
from weekvoice.integrations.networks.types import ChannelAccess

ResultT = TypeVar("ResultT")


def call_channel(channel: Channel, function: Callable[[ChannelAccess], ResultT]) -> ResultT:
    """Calls `function` with a valid token of `channel`, holding no database connection."""
    if channel.token_ref is None:
        raise CredentialExpiredError(f"channel_id={channel.id} has no credential")
    return call_with_token(
        channel.token_ref,
        NETWORK_ADAPTERS[channel.network].provider,
        lambda token: function(ChannelAccess(token, channel.external_id, channel.external_details)),
    )
