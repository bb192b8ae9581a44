"""Requests to the Graph API, which serves both Facebook pages and Instagram."""

import hmac
from collections.abc import Iterator
from dataclasses import dataclass, field
from typing import Any, Generic

from django.conf import settings
from pydantic import BaseModel

from weekvoice.integrations.fetching import add_cursor, iterate_items
from weekvoice.integrations.http import (
    ModelT,
    build_bearer_header,
    build_url,
    parse_response,
    send_request,
)
from weekvoice.integrations.networks.meta.errors import check_response

PAGE_SIZE = 50


class Node(BaseModel):
    id: str


class Cursors(BaseModel):
    after: str = ""


class Paging(BaseModel):
    cursors: Cursors = Cursors()
    next: str = ""


class Edge(BaseModel, Generic[ModelT]):
    data: list[ModelT]
    paging: Paging = Paging()


def compute_secret_proof(access_token: str) -> str:
    client_secret = settings.OAUTH_CLIENTS["meta"]["client_secret"]
    return hmac.new(client_secret.encode(), access_token.encode(), "sha256").hexdigest()


@dataclass(frozen=True)
class GraphClient:
    access_token: str = field(repr=False)

    def send_request(
        self,
        method: str,
        path: str,
        model: type[ModelT],
        *,
        parameters: dict[str, Any] | None = None,
        is_repeatable: bool = True,
        **options: Any,
    ) -> ModelT:
        response = send_request(
            method,
            build_url("meta", path),
            headers=build_bearer_header(self.access_token),
            params={
                "appsecret_proof": compute_secret_proof(self.access_token),
                **(parameters or {}),
            },
            is_repeatable=is_repeatable,
            **options,
        )
        check_response(response, is_repeatable=is_repeatable)
        return parse_response(response, model, is_repeatable=is_repeatable)

    def fetch_node(self, path: str, model: type[ModelT], **parameters: Any) -> ModelT:
        return self.send_request("GET", path, model, parameters=parameters)

    def iterate_edge(
        self, path: str, model: type[Edge[ModelT]], **parameters: Any
    ) -> Iterator[ModelT]:
        def fetch_page(cursor: str) -> tuple[list[ModelT], str | None]:
            query = add_cursor(parameters, "after", cursor)
            page = self.fetch_node(path, model, limit=PAGE_SIZE, **query)
            # The last page has a cursor too, but no `next`.
            return page.data, page.paging.cursors.after if page.paging.next else None

        return iterate_items(fetch_page)
