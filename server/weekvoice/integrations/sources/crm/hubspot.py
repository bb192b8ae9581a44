from collections.abc import Iterator
from typing import Any

from pydantic import AwareDatetime, BaseModel, Field

from weekvoice.integrations.fetching import (
    add_cursor,
    fetch_json,
    iterate_items,
    take_items,
)
from weekvoice.integrations.http import ModelT, build_url
from weekvoice.integrations.sources.adapter import (
    Snapshot,
    SourceAccount,
    SourceAdapter,
    SourceItem,
    SyncWindow,
)
from weekvoice.integrations.sources.crm.limits import (
    MAX_DEAL_COUNT,
    MAX_NAME_COUNT,
    split_into_batches,
)
from weekvoice.integrations.sources.oauth_providers import HUBSPOT_API_VERSION

OBJECTS_PATH = f"/crm/objects/{HUBSPOT_API_VERSION}"
ASSOCIATIONS_PATH = f"/crm/associations/{HUBSPOT_API_VERSION}"
NAME_PROPERTIES = {"companies": ["name"], "contacts": ["firstname", "lastname"]}


class Properties(BaseModel):
    dealname: str | None = None
    closedate: AwareDatetime | None = None
    name: str | None = None
    firstname: str | None = None
    lastname: str | None = None

    @property
    def full_name(self) -> str:
        return " ".join(filter(None, [self.name, self.firstname, self.lastname]))


class CrmObject(BaseModel):
    id: str
    properties: Properties


class NextPage(BaseModel):
    after: str | None = None


class Paging(BaseModel):
    next: NextPage = NextPage()


class ObjectPage(BaseModel):
    results: list[CrmObject]
    paging: Paging = Paging()


class AssociatedObject(BaseModel):
    id: int | str = Field(alias="toObjectId")


class Association(BaseModel):
    to: list[AssociatedObject]


class AssociationBatch(BaseModel):
    results: list[Association]


class HubSpotAdapter(SourceAdapter):
    """Reads the names of won deals, companies and contacts. It never requests an amount."""

    def fetch_account(self) -> SourceAccount:
        hub_id = self.metadata.get("hub_id", "")
        return SourceAccount(hub_id or self.secret, f"#{hub_id}" if hub_id else "")

    def fetch_snapshot(self, window: SyncWindow) -> Snapshot:
        deals, is_partial = take_items(self.iterate_won_deals(window), MAX_DEAL_COUNT)
        items = [
            SourceItem(deal.id, "deal", deal.properties.dealname or "", deal.properties.closedate)
            for deal in deals
        ]
        names: set[str] = set()
        for object_type in NAME_PROPERTIES:
            objects, has_more = take_items(self.iterate_objects(object_type), MAX_NAME_COUNT)
            if has_more:
                objects += self.iterate_associated_objects(object_type, deals)
                is_partial = True
            names.update(crm_object.properties.full_name for crm_object in objects)
        return Snapshot(items=items, names=names, is_partial=is_partial)

    def post_query(self, path: str, model: type[ModelT], body: dict[str, Any]) -> ModelT:
        return fetch_json(build_url("hubspot", path), self.secret, model, method="POST", json=body)

    def iterate_won_deals(self, window: SyncWindow) -> Iterator[CrmObject]:
        start_milliseconds = str(int(window.start.timestamp() * 1000))
        # Unlike `dealstage`, `hs_is_closed_won` also covers custom pipelines.
        filters = [
            {"propertyName": "hs_is_closed_won", "operator": "EQ", "value": "true"},
            {"propertyName": "closedate", "operator": "GTE", "value": start_milliseconds},
        ]
        query = {
            "filterGroups": [{"filters": filters}],
            "properties": ["dealname", "closedate"],
            "sorts": ["-closedate"],
            "limit": 200,
        }

        def fetch_page(cursor: str) -> tuple[list[CrmObject], str | None]:
            body = {**query, "after": cursor or "0"}
            page = self.post_query(f"{OBJECTS_PATH}/deals/search", ObjectPage, body)
            return page.results, page.paging.next.after

        return iterate_items(fetch_page)

    def iterate_objects(self, object_type: str) -> Iterator[CrmObject]:
        url = build_url("hubspot", f"{OBJECTS_PATH}/{object_type}")
        query = {"limit": 100, "properties": ",".join(NAME_PROPERTIES[object_type])}

        def fetch_page(cursor: str) -> tuple[list[CrmObject], str | None]:
            parameters = add_cursor(query, "after", cursor)
            page = fetch_json(url, self.secret, ObjectPage, params=parameters)
            return page.results, page.paging.next.after

        return iterate_items(fetch_page)

    def iterate_associated_objects(
        self, object_type: str, deals: list[CrmObject]
    ) -> Iterator[CrmObject]:
        object_ids: set[str] = set()
        for deal_ids in split_into_batches({deal.id for deal in deals}):
            batch = self.post_query(
                f"{ASSOCIATIONS_PATH}/deals/{object_type}/batch/read",
                AssociationBatch,
                {"inputs": [{"id": deal_id} for deal_id in deal_ids]},
            )
            object_ids.update(str(target.id) for result in batch.results for target in result.to)
        for ids in split_into_batches(object_ids):
            body = {
                "inputs": [{"id": object_id} for object_id in ids],
                "properties": NAME_PROPERTIES[object_type],
                "propertiesWithHistory": [],
            }
            path = f"{OBJECTS_PATH}/{object_type}/batch/read"
            yield from self.post_query(path, ObjectPage, body).results
