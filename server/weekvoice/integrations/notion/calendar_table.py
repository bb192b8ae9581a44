"""The Notion database that holds the exported content calendar."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any

import httpx
from pydantic import BaseModel

from weekvoice.integrations.errors import PermanentError, RetryableError
from weekvoice.integrations.fetching import add_cursor, iterate_items, send_with_retries
from weekvoice.integrations.http import ModelT, check_status, parse_response, parse_retry_after
from weekvoice.integrations.notion.client import (
    EXPORT_ID_PROPERTY,
    NotionProvider,
    send_notion_request,
)

# An element holds 2,000 UTF-16 code units, and a code point takes at most two.
RICH_TEXT_CHUNK_LENGTH = 1000
MAX_OPTION_LENGTH = 100
# `conflict_error` and `service_overload`. Like a rate limit, both ask for a later retry.
CONTENTION_STATUSES = (409, 529)
# The keys are the fields of `CalendarRow`.
COLUMN_TYPES = {
    "title": "title",
    "date": "date",
    "brand": "select",
    "network": "select",
    "status": "select",
    "text": "rich_text",
    "link": "url",
    "post_id": "rich_text",
}


class NotionExportProvider(NotionProvider):
    """The integration that may insert and update content."""

    name = "notion_export"
    client_name = "notion_export"


@dataclass(frozen=True, kw_only=True)
class CalendarRow:
    title: str
    date: datetime
    brand: str
    network: str
    status: str
    text: str
    link: str
    post_id: str


class Reference(BaseModel):
    id: str
    type: str = ""


class ReferenceList(BaseModel):
    results: list[Reference]
    next_cursor: str | None = None


class Database(BaseModel):
    id: str
    url: str
    in_trash: bool = False
    data_sources: list[Reference]


class PageState(BaseModel):
    in_trash: bool = False


class DataSource(BaseModel):
    properties: dict[str, Reference]


def check_notion_status(response: httpx.Response) -> None:
    if response.status_code == httpx.codes.NOT_FOUND:
        raise PermanentError("the Notion object is deleted or not shared", reason="not_found")
    if response.status_code in CONTENTION_STATUSES:
        raise RetryableError(
            f"Notion answered status={response.status_code}",
            reason="rate_limited",
            retry_after_seconds=parse_retry_after(response),
        )
    check_status(response)


def call_notion(
    access_token: str, method: str, path: str, model: type[ModelT], **options: Any
) -> ModelT:
    response = send_with_retries(
        lambda: send_notion_request(method, path, access_token, **options), check_notion_status
    )
    return parse_response(response, model)


def build_rich_text(text: str) -> list[dict[str, Any]]:
    return [
        {"text": {"content": text[index : index + RICH_TEXT_CHUNK_LENGTH]}}
        for index in range(0, len(text), RICH_TEXT_CHUNK_LENGTH)
    ]


def format_cell(column_type: str, value: Any) -> dict[str, Any]:
    match column_type:
        case "date":
            return {"date": {"start": value.isoformat(timespec="seconds")}}
        case "select":
            # The name of an option cannot contain a comma.
            return {"select": {"name": value.replace(",", " ·")[:MAX_OPTION_LENGTH]}}
        case "url":
            return {"url": value or None}
    return {column_type: build_rich_text(value)}


def fetch_database(access_token: str, database_id: str) -> Database | None:
    """Returns None for one that is deleted, not shared, or only a view of another database."""
    try:
        database = call_notion(access_token, "GET", f"/databases/{database_id}", Database)
    except PermanentError:
        return None
    return database if database.data_sources and not database.in_trash else None


def get_data_source_path(database: Database) -> str:
    return f"/data_sources/{database.data_sources[0].id}"


def fetch_columns(access_token: str, database: Database) -> dict[str, Reference]:
    return call_notion(access_token, "GET", get_data_source_path(database), DataSource).properties


def find_database(access_token: str, page_id: str) -> Database | None:
    """Finds the calendar that an earlier connection or an interrupted export left on the page."""

    def fetch_blocks(cursor: str) -> tuple[list[Reference], str | None]:
        parameters = add_cursor({"page_size": 100}, "start_cursor", cursor)
        path = f"/blocks/{page_id}/children"
        blocks = call_notion(access_token, "GET", path, ReferenceList, params=parameters)
        return blocks.results, blocks.next_cursor

    for block in iterate_items(fetch_blocks):
        if block.type == "child_database":
            database = fetch_database(access_token, block.id)
            if database and EXPORT_ID_PROPERTY in fetch_columns(access_token, database):
                return database
    return None


def build_schema(column_names: Mapping[str, str]) -> dict[str, Any]:
    return {"properties": {name: {COLUMN_TYPES[key]: {}} for key, name in column_names.items()}}


def create_database(
    access_token: str, page_id: str, title: str, column_names: Mapping[str, str]
) -> Database:
    body = {
        "parent": {"type": "page_id", "page_id": page_id},
        "title": build_rich_text(title),
        "initial_data_source": build_schema(column_names),
    }
    return call_notion(access_token, "POST", "/databases", Database, json=body)


def resolve_column_ids(
    access_token: str,
    database: Database,
    column_names: Mapping[str, str],
    known_ids: Mapping[str, str],
) -> dict[str, str]:
    """A column in `known_ids` may have been renamed. A deleted one is added again."""
    columns = fetch_columns(access_token, database)
    names_by_id = {column.id: name for name, column in columns.items()}
    # Notion gives every title column the same id.
    known_ids = {**known_ids, "title": "title"}
    names = {
        key: names_by_id.get(known_ids.get(key, ""), name) for key, name in column_names.items()
    }
    if missing_names := {key: name for key, name in names.items() if name not in columns}:
        path, body = get_data_source_path(database), build_schema(missing_names)
        columns = call_notion(access_token, "PATCH", path, DataSource, json=body).properties
    return {key: columns[name].id for key, name in names.items()}


@dataclass(frozen=True)
class CalendarTable:
    access_token: str = field(repr=False)
    database: Database
    column_ids: Mapping[str, str]

    def find_page_id(self, post_id: str) -> str | None:
        path = f"{get_data_source_path(self.database)}/query"
        condition = {"property": self.column_ids["post_id"], "rich_text": {"equals": post_id}}
        pages = call_notion(
            self.access_token, "POST", path, ReferenceList, json={"filter": condition}
        )
        return pages.results[0].id if pages.results else None

    def update_page(self, page_id: str, **body: Any) -> bool:
        """Returns False if the user has deleted the page."""
        path = f"/pages/{page_id}"
        try:
            call_notion(self.access_token, "PATCH", path, Reference, json=body)
        except PermanentError as error:
            # A page in the trash gets the same `validation_error` as an invalid value.
            if error.reason == "not_found" or self.is_trashed(path):
                return False
            raise
        return True

    def is_trashed(self, page_path: str) -> bool:
        return call_notion(self.access_token, "GET", page_path, PageState).in_trash

    def save_row(self, row: CalendarRow, known_page_id: str | None) -> str:
        """Returns the page id. Notion has no upsert, so an unknown row is looked up first."""
        properties = {
            self.column_ids[key]: format_cell(column_type, getattr(row, key))
            for key, column_type in COLUMN_TYPES.items()
        }
        if known_page_id and self.update_page(known_page_id, properties=properties):
            return known_page_id
        page_id = self.find_page_id(row.post_id)
        if page_id and self.update_page(page_id, properties=properties):
            return page_id
        parent = {"data_source_id": self.database.data_sources[0].id}
        body = {"parent": parent, "properties": properties}
        return call_notion(self.access_token, "POST", "/pages", Reference, json=body).id
