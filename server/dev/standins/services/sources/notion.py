from typing import Any

from starlette.requests import Request
from starlette.responses import JSONResponse, Response
from starlette.routing import BaseRoute, Route

from dev.standins.services.oauth.notion import NotionOAuthStandIn
from dev.standins.services.sources.accounts import OAuthSourceStandIn
from dev.standins.services.sources.samples import SampleEntry


def format_page(note: SampleEntry) -> dict[str, Any]:
    return {
        "object": "page",
        "id": note.id,
        "last_edited_time": note.date.isoformat(),
        "in_trash": False,
        "parent": {"type": "workspace", "workspace": True},
        "properties": {"title": {"type": "title", "title": [{"plain_text": note.title}]}},
    }


class NotionSearchStandIn(OAuthSourceStandIn):
    oauth_class = NotionOAuthStandIn

    def get_routes(self) -> list[BaseRoute]:
        return [Route("/api.notion.com/v1/search", self.search_pages, methods=["POST"])]

    async def search_pages(self, request: Request) -> Response:
        if "Notion-Version" not in request.headers:
            return JSONResponse({"object": "error", "status": 400, "code": "missing_version"}, 400)
        account, body = self.get_account(request), await request.json()
        all_notes = sorted(account.notes, key=lambda note: note.date, reverse=True)
        notes, next_cursor = account.get_page(all_notes, body.get("start_cursor"))
        return JSONResponse(
            {
                "object": "list",
                "results": [format_page(note) for note in notes],
                "has_more": next_cursor is not None,
                "next_cursor": next_cursor,
            }
        )
