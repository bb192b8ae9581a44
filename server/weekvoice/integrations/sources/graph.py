"""What the calendar and mail adapters share of Microsoft Graph."""

from collections.abc import Iterator
from datetime import UTC, datetime
from typing import Any, Generic

from pydantic import Field, model_validator

from weekvoice.integrations.fetching import fetch_json, iterate_items
from weekvoice.integrations.http import ModelT, build_url
from weekvoice.integrations.responses import CamelCaseModel
from weekvoice.integrations.sources.adapter import SourceAccount
from weekvoice.integrations.sources.people import Person

# The default ids change when an item moves to another `calendar` or `mailFolder`.
IMMUTABLE_ID_HEADER = {"Prefer": 'IdType="ImmutableId"'}


class GraphModel(CamelCaseModel):
    """Graph's schema makes nearly every property nullable, so null selects a field's default."""

    @model_validator(mode="before")
    @classmethod
    def remove_nulls(cls, data: Any) -> Any:
        if not isinstance(data, dict):
            return data
        return {name: value for name, value in data.items() if value is not None}


class GraphPage(GraphModel, Generic[ModelT]):
    value: list[ModelT]
    next_link: str | None = Field(None, alias="@odata.nextLink")


class GraphUser(GraphModel):
    id: str
    mail: str | None = None
    user_principal_name: str


class GraphAddress(GraphModel):
    name: str = ""
    address: str = ""


class GraphRecipient(GraphModel):
    email_address: GraphAddress = GraphAddress()
    type: str | None = None

    @property
    def person(self) -> Person:
        return Person(self.email_address.name, self.email_address.address)


def format_graph_time(instant: datetime) -> str:
    return f"{instant.astimezone(UTC):%Y-%m-%dT%H:%M:%SZ}"


def fetch_graph_account(access_token: str) -> SourceAccount:
    user = fetch_json(build_url("microsoft_graph", "/me"), access_token, GraphUser)
    return SourceAccount(user.id, user.mail or user.user_principal_name)


def iterate_graph_items(
    path: str, access_token: str, model: type[GraphPage[ModelT]], parameters: dict[str, Any]
) -> Iterator[ModelT]:
    def fetch_page(next_link: str) -> tuple[list[ModelT], str | None]:
        page = fetch_json(
            next_link or build_url("microsoft_graph", path),
            access_token,
            model,
            params=None if next_link else parameters,
            headers=IMMUTABLE_ID_HEADER,
        )
        return page.value, page.next_link

    return iterate_items(fetch_page)
