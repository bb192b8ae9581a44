from html import escape

from starlette.requests import Request
from starlette.responses import HTMLResponse, Response
from starlette.routing import BaseRoute, Route

from dev.sample_article import SECTIONS, TITLE
from dev.standins.base import StandIn


def render_page(content: str) -> Response:
    return HTMLResponse(
        f"<!doctype html><html lang='en'><head><title>{escape(TITLE)}</title>"
        f"<meta property='og:title' content='{escape(TITLE)}'></head><body>"
        "<nav><a href='/'>Home</a> <a href='/about'>About</a></nav>"
        f"<article>{content}</article><footer>Imprint and privacy</footer></body></html>"
    )


class BlogStandIn(StandIn):
    """Pages whose address can be saved as an idea: one readable, one behind a paywall."""

    def get_routes(self) -> list[BaseRoute]:
        return [
            Route("/blog.example/pricing", self.get_article),
            Route("/blog.example/paywall", self.get_paywall),
        ]

    async def get_article(self, _request: Request) -> Response:
        sections = "".join(
            f"<h2>{escape(heading)}</h2><p>{escape(text)}</p>" for heading, text in SECTIONS.items()
        )
        return render_page(sections)

    async def get_paywall(self, _request: Request) -> Response:
        return render_page("<p>Subscribe to keep reading.</p>")
