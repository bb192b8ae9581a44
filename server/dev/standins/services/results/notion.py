"""Notion's databases and their rows. A database's `url` shows its rows as JSON."""

import secrets
from collections.abc import Callable
from dataclasses import dataclass, field
from typing import Any
from uuid import uuid4

from starlette.requests import Request
from starlette.responses import JSONResponse, Response
from starlette.routing import BaseRoute, Route

from dev.standins.base import StandIn, StandInRegistry
from dev.standins.services.networks.conditions import RefusalError
from dev.standins.services.oauth.notion import NotionOAuthStandIn
from dev.standins.services.sources.accounts import SampleAccounts
from weekvoice.core.text import count_utf16_units

API_PATH = "/api.notion.com/v1"

Body = dict[str, Any]
# Takes the account, the id in the path and the request body.
Handler = Callable[[str, str, Body], Body]


def build_refusal(status: int, code: str) -> RefusalError:
    return RefusalError(JSONResponse({"object": "error", "status": status, "code": code}, status))


def require_valid(condition: object) -> None:
    if not condition:
        raise build_refusal(400, "validation_error")


def read_cell(column_type: str, cell: Body) -> str | None:
    require_valid(column_type in cell)
    value = cell[column_type]
    match column_type:
        case "date":
            return str(value["start"])
        case "select":
            require_valid("," not in value["name"])
            return str(value["name"])
        case "url":
            require_valid(value != "")
            return None if value is None else str(value)
    chunks = [element["text"]["content"] for element in value]
    require_valid(len(chunks) <= 100 and all(count_utf16_units(text) <= 2000 for text in chunks))
    return "".join(chunks)


@dataclass
class Row:
    cells: dict[str, str | None] = field(default_factory=dict)
    in_trash: bool = False


@dataclass
class Database:
    """`columns` maps a name to its id and type. The cells of a row are keyed by that id."""

    account: str
    page_id: str
    id: str = field(default_factory=lambda: str(uuid4()))
    data_source_id: str = field(default_factory=lambda: str(uuid4()))
    columns: dict[str, dict[str, str]] = field(default_factory=dict)
    rows: dict[str, Row] = field(default_factory=dict)
    in_trash: bool = False

    def add_columns(self, schema: Body) -> None:
        for name, (column_type,) in schema.items():
            column_id = "title" if column_type == "title" else secrets.token_hex(4)
            self.columns[name] = {"id": column_id, "type": column_type}
        require_valid([column["type"] for column in self.columns.values()].count("title") == 1)

    def read_cells(self, properties: Body) -> dict[str, str | None]:
        types = {column["id"]: column["type"] for column in self.columns.values()}
        require_valid(properties.keys() <= types.keys())
        return {key: read_cell(types[key], cell) for key, cell in properties.items()}

    def list_visible_rows(self) -> list[dict[str, str | None]]:
        return [
            {name: row.cells.get(column["id"]) for name, column in self.columns.items()}
            for row in self.rows.values()
            if not row.in_trash
        ]


class NotionDatabaseStandIn(StandIn):
    def __init__(self, registry: StandInRegistry) -> None:
        super().__init__(registry)
        self.databases: list[Database] = []
        self.requests: list[str] = []
        # Such as `POST /pages`. The next such request takes effect, and is answered with 504.
        self.late_error_request = ""

    def get_routes(self) -> list[BaseRoute]:
        return [
            self.build_route("GET", "/blocks/{id}/children", self.list_blocks),
            self.build_route("POST", "/databases", self.create_database),
            self.build_route("GET", "/databases/{id}", self.get_database),
            self.build_route("GET", "/data_sources/{id}", self.update_data_source),
            self.build_route("PATCH", "/data_sources/{id}", self.update_data_source),
            self.build_route("POST", "/data_sources/{id}/query", self.query_rows),
            self.build_route("POST", "/pages", self.create_row),
            self.build_route("GET", "/pages/{id}", self.get_row),
            self.build_route("PATCH", "/pages/{id}", self.update_row),
            Route("/www.notion.so/{id}", self.show_database),
        ]

    def build_route(self, method: str, path: str, handler: Handler) -> Route:
        async def handle_request(request: Request) -> Response:
            self.requests.append(f"{method} {path}")
            body = {} if method == "GET" else await request.json()
            try:
                account = self.authorize_request(request)
                response = JSONResponse(handler(account, request.path_params.get("id", ""), body))
            except RefusalError as refusal:
                return refusal.response
            if self.late_error_request == f"{method} {path}":
                self.late_error_request = ""
                return build_refusal(504, "gateway_timeout").response
            return response

        return Route(f"{API_PATH}{path}", handle_request, methods=[method])

    def authorize_request(self, request: Request) -> str:
        if "Notion-Version" not in request.headers:
            raise build_refusal(400, "missing_version")
        grant = self.registry.get(NotionOAuthStandIn).find_grant(request)
        if grant is None:
            raise build_refusal(401, "unauthorized")
        return grant.account

    def require_page(self, account: str, page_id: str) -> None:
        pages = self.registry.get(SampleAccounts).get_account(account).notes
        if page_id not in {page.id for page in pages}:
            raise build_refusal(404, "object_not_found")

    def find_database(self, account: str, is_match: Callable[[Database], bool]) -> Database:
        for database in self.databases:
            if database.account == account and is_match(database):
                return database
        raise build_refusal(404, "object_not_found")

    def find_data_source(self, account: str, data_source_id: str) -> Database:
        return self.find_database(account, lambda item: item.data_source_id == data_source_id)

    def list_blocks(self, account: str, page_id: str, _body: Body) -> Body:
        self.require_page(account, page_id)
        blocks = [
            {"id": database.id, "type": "child_database"}
            for database in self.databases
            if (database.account, database.page_id) == (account, page_id) and not database.in_trash
        ]
        return {"results": [{"id": "intro", "type": "paragraph"}, *blocks], "next_cursor": None}

    def create_database(self, account: str, _id: str, body: Body) -> Body:
        require_valid("properties" not in body)
        self.require_page(account, body["parent"]["page_id"])
        database = Database(account, body["parent"]["page_id"])
        database.add_columns(body["initial_data_source"]["properties"])
        self.databases.append(database)
        return self.get_database(account, database.id, {})

    def get_database(self, account: str, database_id: str, _body: Body) -> Body:
        database = self.find_database(account, lambda item: item.id == database_id)
        return {
            "id": database.id,
            "url": f"{self.registry.url}/www.notion.so/{database.id}",
            "in_trash": database.in_trash,
            "data_sources": [{"id": database.data_source_id, "name": ""}],
        }

    def update_data_source(self, account: str, data_source_id: str, body: Body) -> Body:
        database = self.find_data_source(account, data_source_id)
        database.add_columns(body.get("properties", {}))
        return {"id": data_source_id, "properties": database.columns}

    def query_rows(self, account: str, data_source_id: str, body: Body) -> Body:
        database = self.find_data_source(account, data_source_id)
        column_id, text = body["filter"]["property"], body["filter"]["rich_text"]["equals"]
        require_valid({"id": column_id, "type": "rich_text"} in database.columns.values())
        results = [
            {"id": page_id}
            for page_id, row in database.rows.items()
            if row.cells.get(column_id) == text and not row.in_trash
        ]
        return {"results": results, "next_cursor": None}

    def create_row(self, account: str, _id: str, body: Body) -> Body:
        database = self.find_data_source(account, body["parent"]["data_source_id"])
        page_id = str(uuid4())
        database.rows[page_id] = Row(database.read_cells(body["properties"]))
        return {"id": page_id}

    def get_row(self, account: str, page_id: str, _body: Body) -> Body:
        database = self.find_database(account, lambda item: page_id in item.rows)
        return {"id": page_id, "in_trash": database.in_trash or database.rows[page_id].in_trash}

    def update_row(self, account: str, page_id: str, body: Body) -> Body:
        database = self.find_database(account, lambda item: page_id in item.rows)
        row = database.rows[page_id]
        require_valid(not (database.in_trash or row.in_trash))
        row.cells |= database.read_cells(body.get("properties", {}))
        row.in_trash = body.get("in_trash", False)
        return {"id": page_id}

    async def show_database(self, request: Request) -> Response:
        for database in self.databases:
            if database.id == request.path_params["id"]:
                return JSONResponse(database.list_visible_rows())
        return build_refusal(404, "object_not_found").response
