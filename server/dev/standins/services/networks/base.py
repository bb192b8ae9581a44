import re

from starlette.requests import Request

from dev.standins.base import StandIn, StandInRegistry
from dev.standins.services.networks.conditions import ConditionsStandIn
from dev.standins.services.networks.downloads import DownloadStandIn
from dev.standins.services.networks.feed import FeedStandIn

CONTENT_RANGE_PATTERN = re.compile(r"bytes (\d+)-(\d+)/(\d+)")


class NetworkStandIn(StandIn):
    def __init__(self, registry: StandInRegistry) -> None:
        super().__init__(registry)
        self.feed = registry.get(FeedStandIn)
        self.network = registry.get(ConditionsStandIn)
        self.downloads = registry.get(DownloadStandIn)


async def is_next_chunk(request: Request, received_count: int, total_count: int) -> bool:
    """Whether `Content-Range` describes the body and continues an upload at `received_count`."""
    match = CONTENT_RANGE_PATTERN.fullmatch(request.headers.get("Content-Range", ""))
    last_offset = received_count + len(await request.body()) - 1
    expected = (received_count, last_offset, total_count)
    return match is not None and tuple(map(int, match.groups())) == expected
