"""What members read from a connected channel during a request."""

from collections.abc import Callable
from itertools import islice
from typing import TypeVar

from weekvoice.brands.models import Channel, ChannelStatus, Network
from weekvoice.connections.errors import convert_provider_errors
from weekvoice.core.errors import NotFoundError
from weekvoice.core.models import save_fields
from weekvoice.core.rate_limits import enforce_rate_limit
from weekvoice.core.time_zones import get_local_date
from weekvoice.integrations.networks.registry import NETWORK_ADAPTERS
from weekvoice.integrations.networks.tiktok.creator import CreatorInfo, fetch_creator_info
from weekvoice.integrations.networks.types import ChannelAccess
from weekvoice.notifications.live import broadcast_change
from weekvoice.publishing.channel_checks import call_network
from weekvoice.publishing.errors import ChannelNotConnectedError, HistoryUnavailableError
from weekvoice.voice.models import SampleOrigin
from weekvoice.voice.past_posts import PastPost
from weekvoice.voice.services import ImportResult, import_samples

MAX_IMPORTED_POST_COUNT = 100
READ_RATE = "20/minute"

ResultT = TypeVar("ResultT")


def read_channel(channel: Channel, function: Callable[[ChannelAccess], ResultT]) -> ResultT:
    if channel.status == ChannelStatus.DISCONNECTED:
        raise ChannelNotConnectedError(f"channel_id={channel.id} has status={channel.status}")
    enforce_rate_limit(scope="channel_read", key=str(channel.id), rate=READ_RATE)
    with convert_provider_errors():
        return call_network(channel, function)


def import_channel_history(channel: Channel) -> ImportResult:
    adapter = NETWORK_ADAPTERS[channel.network]
    if not adapter.can_list_posts:
        raise HistoryUnavailableError(f"network={channel.network} does not list past posts")
    posts = read_channel(
        channel, lambda access: list(islice(adapter.iterate_posts(access), MAX_IMPORTED_POST_COUNT))
    )
    brand = channel.brand
    samples = [
        PastPost(post.text, get_local_date(post.created_at, brand.timezone)) for post in posts
    ]
    return import_samples(brand, samples, origin=SampleOrigin.CHANNEL, network=channel.network)


def read_tiktok_creator(channel: Channel) -> CreatorInfo:
    """Stores the account's video duration limit, so that a longer video blocks approval."""
    if channel.network != Network.TIKTOK:
        raise NotFoundError(f"channel_id={channel.id} has network={channel.network}")
    creator = read_channel(channel, fetch_creator_info)
    details = {"max_video_seconds": str(creator.max_video_post_duration_sec)}
    if details != channel.external_details:
        save_fields(channel, external_details=details)
        broadcast_change(channel.brand.workspace_id, "posts")
    return creator
