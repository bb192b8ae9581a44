from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime

from pydantic import AwareDatetime, BaseModel

from weekvoice.integrations.fetching import add_cursor, iterate_items, send_with_retries
from weekvoice.integrations.http import parse_response
from weekvoice.integrations.notion.client import EXPORT_ID_PROPERTY, send_notion_request

SEARCH_BODY = {
    "filter": {"property": "object", "value": "page"},
    "sort": {"timestamp": "last_edited_time", "direction": "descending"},
    "page_size": 100,
}


@dataclass(frozen=True)
class NotionPage:
    id: str
    title: str
    last_edited_time: datetime
    is_database_row: bool


class RichText(BaseModel):
    plain_text: str


class PageProperty(BaseModel):
    title: list[RichText] = []


class Parent(BaseModel):
    type: str = ""


class SearchResult(BaseModel):
    """A partial result has nothing but `id`."""

    id: str
    last_edited_time: AwareDatetime | None = None
    in_trash: bool = False
    parent: Parent = Parent()
    properties: dict[str, PageProperty] = {}


class SearchResponse(BaseModel):
    results: list[SearchResult]
    next_cursor: str | None = None


def iterate_pages(access_token: str) -> Iterator[NotionPage]:
    """Yields the shared pages, last edited first, without the rows that Weekvoice exported."""

    def fetch_results(cursor: str) -> tuple[list[SearchResult], str | None]:
        body = add_cursor(SEARCH_BODY, "start_cursor", cursor)
        response = send_with_retries(
            lambda: send_notion_request("POST", "/search", access_token, json=body)
        )
        search = parse_response(response, SearchResponse)
        return search.results, search.next_cursor

    for result in iterate_items(fetch_results):
        is_exported = EXPORT_ID_PROPERTY in result.properties
        if result.last_edited_time and not result.in_trash and not is_exported:
            texts = (text for value in result.properties.values() for text in value.title)
            yield NotionPage(
                id=result.id,
                title="".join(text.plain_text for text in texts),
                last_edited_time=result.last_edited_time,
                is_database_row=result.parent.type == "data_source_id",
            )
