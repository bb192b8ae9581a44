from pydantic import BaseModel

from weekvoice.integrations.networks.tiktok.client import Envelope, TikTokClient
from weekvoice.integrations.networks.types import ChannelAccess


class CreatorInfo(BaseModel):
    creator_nickname: str
    creator_username: str
    privacy_level_options: list[str]
    comment_disabled: bool
    duet_disabled: bool
    stitch_disabled: bool
    max_video_post_duration_sec: int


def fetch_creator_info(access: ChannelAccess) -> CreatorInfo:
    """Returns what the account may post right now; raises if it may post nothing."""
    client = TikTokClient(access.access_token)
    return client.send_request("POST", "/post/publish/creator_info/query/", Envelope[CreatorInfo])
