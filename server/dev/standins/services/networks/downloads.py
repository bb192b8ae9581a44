import httpx
from django.conf import settings
from starlette.routing import BaseRoute

from dev.standins.base import StandIn


class DownloadStandIn(StandIn):
    """Fetches a post's media as a network does: without credentials, following no redirect."""

    # Tests have no listening API server and set an in-process transport.
    transport: httpx.AsyncBaseTransport | None = None

    def get_routes(self) -> list[BaseRoute]:
        return []

    async def download_file(self, url: str) -> httpx.Response | None:
        """Returns None if `url` is not served. Only the development API is ever contacted."""
        if not url.startswith(f"{settings.PUBLIC_URL}/"):
            return None
        try:
            async with httpx.AsyncClient(transport=self.transport, timeout=30) as client:
                response = await client.get(url)
        except httpx.RequestError:
            return None
        return response if response.status_code == httpx.codes.OK else None
