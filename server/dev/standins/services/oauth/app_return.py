from django.conf import settings
from starlette.requests import Request
from starlette.responses import HTMLResponse, Response
from starlette.routing import BaseRoute, Route

from dev.standins.base import StandIn

RETURN_PAGE = """<!doctype html><title>Weekvoice</title><p>Returning to Weekvoice.</p><script>
const link = '%s://oauth' + location.search;
if (opener) { opener.postMessage({link}, '*'); } else { location.replace(link); }
</script>"""


class AppReturnStandIn(StandIn):
    """Plays the phone's link dispatch for the preview, which cannot register a URL scheme."""

    def get_routes(self) -> list[BaseRoute]:
        return [Route("/oauth-return", self.show_return_page)]

    async def show_return_page(self, _request: Request) -> Response:
        return HTMLResponse(RETURN_PAGE % settings.APP_URL_SCHEME)
