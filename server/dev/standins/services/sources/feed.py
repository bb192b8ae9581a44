from email.utils import format_datetime
from html import escape

from starlette.requests import Request
from starlette.responses import HTMLResponse, Response
from starlette.routing import BaseRoute, Route

from dev.standins.base import StandIn
from dev.standins.services.sources.accounts import SampleAccount, SampleAccounts

FEED_TITLE = "Small Business Journal"
FEED_PATH = "/news.example/{account}/feed.xml"
HOME_PAGE = """<!doctype html><html><head><title>Home</title>
<link rel="alternate" type="application/rss+xml" href="feed.xml"></head><body></body></html>"""


def format_feed(account: SampleAccount) -> str:
    items = "".join(
        f"<item><title>{escape(item.title)}</title><link>https://news.example/{item.id}</link>"
        f'<guid isPermaLink="false">{item.id}</guid>'
        f"<pubDate>{format_datetime(item.date)}</pubDate></item>"
        for item in account.news
    )
    return f'<rss version="2.0"><channel><title>{FEED_TITLE}</title>{items}</channel></rss>'


class FeedStandIn(StandIn):
    def get_routes(self) -> list[BaseRoute]:
        return [
            Route(FEED_PATH, self.get_feed),
            Route("/news.example/{account}/", self.show_home_page),
        ]

    async def get_feed(self, request: Request) -> Response:
        account = self.registry.get(SampleAccounts).get_account(request.path_params["account"])
        return Response(format_feed(account), media_type="application/rss+xml")

    async def show_home_page(self, _request: Request) -> Response:
        return HTMLResponse(HOME_PAGE)
