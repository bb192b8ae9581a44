"""Public figures of Instagram professional accounts."""

import re

from pydantic import BaseModel

from weekvoice.integrations.networks.meta.client import Edge, GraphClient
from weekvoice.integrations.networks.meta.statistics import MediaCounts
from weekvoice.integrations.networks.types import ChannelAccess

RECENT_POST_COUNT = 12
HANDLE_PATTERN = re.compile(r"[a-z0-9._]{1,30}")
PROFILE_FIELDS = (
    f"username,followers_count,media.limit({RECENT_POST_COUNT}){{like_count,comments_count}}"
)


class InstagramProfile(BaseModel):
    username: str
    followers_count: int
    media: Edge[MediaCounts] = Edge[MediaCounts](data=[])


class Discovery(BaseModel):
    business_discovery: InstagramProfile


def fetch_own_profile(access: ChannelAccess) -> InstagramProfile:
    return GraphClient(access.access_token).fetch_node(
        f"/{access.external_id}", InstagramProfile, fields=PROFILE_FIELDS
    )


def fetch_other_profile(access: ChannelAccess, handle: str) -> InstagramProfile:
    """Raises `PermanentError` with the reason `not_found` for an unknown or personal account."""
    if not HANDLE_PATTERN.fullmatch(handle):
        raise ValueError("handle must match HANDLE_PATTERN, as it becomes part of a field query")
    discovery = GraphClient(access.access_token).fetch_node(
        f"/{access.external_id}",
        Discovery,
        fields=f"business_discovery.username({handle}){{{PROFILE_FIELDS}}}",
    )
    return discovery.business_discovery
