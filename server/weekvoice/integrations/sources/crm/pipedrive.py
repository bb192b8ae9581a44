from collections.abc import Iterator
from datetime import UTC

from pydantic import AwareDatetime, BaseModel

from weekvoice.integrations.fetching import (
    add_cursor,
    fetch_json,
    iterate_items,
    take_items,
)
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

LIST_PARAMETERS = {"limit": 500, "sort_by": "update_time", "sort_direction": "desc"}


class Record(BaseModel):
    """A deal, an organization or a person."""

    id: int
    name: str | None = None
    title: str | None = None
    won_time: AwareDatetime | None = None
    org_id: int | None = None
    person_id: int | None = None


class AdditionalData(BaseModel):
    next_cursor: str | None = None


class RecordPage(BaseModel):
    data: list[Record] | None
    additional_data: AdditionalData | None = None


class CurrentUser(BaseModel):
    company_id: int
    company_name: str = ""


class CurrentUserResponse(BaseModel):
    data: CurrentUser


class PipedriveAdapter(SourceAdapter):
    def build_api_url(self, path: str) -> str:
        return f"{self.metadata['api_domain']}/api{path}"

    def fetch_account(self) -> SourceAccount:
        user = fetch_json(self.build_api_url("/v1/users/me"), self.secret, CurrentUserResponse).data
        return SourceAccount(str(user.company_id), user.company_name)

    def fetch_snapshot(self, window: SyncWindow) -> Snapshot:
        deals, is_partial = take_items(self.iterate_won_deals(window), MAX_DEAL_COUNT)
        items = [
            SourceItem(str(deal.id), "deal", deal.title or "", deal.won_time) for deal in deals
        ]
        related_ids_by_path = {
            "/organizations": {str(deal.org_id) for deal in deals if deal.org_id},
            "/persons": {str(deal.person_id) for deal in deals if deal.person_id},
        }
        names: set[str] = set()
        for path, related_ids in related_ids_by_path.items():
            records, has_more = take_items(self.iterate_records(path), MAX_NAME_COUNT)
            if has_more:
                for ids in split_into_batches(related_ids):
                    records += self.iterate_records(path, ids=",".join(ids))
                is_partial = True
            names.update(record.name for record in records if record.name)
        return Snapshot(items=items, names=names, is_partial=is_partial)

    def iterate_won_deals(self, window: SyncWindow) -> Iterator[Record]:
        updated_since = f"{window.start.astimezone(UTC):%Y-%m-%dT%H:%M:%SZ}"
        deals = self.iterate_records("/deals", status="won", updated_since=updated_since)
        # The API cannot filter by `won_time`, so it also returns old wins that were edited since.
        return (deal for deal in deals if deal.won_time and deal.won_time >= window.start)

    def iterate_records(self, path: str, **filters: str) -> Iterator[Record]:
        url = self.build_api_url(f"/v2{path}")

        def fetch_page(cursor: str) -> tuple[list[Record], str | None]:
            parameters = add_cursor({**LIST_PARAMETERS, **filters}, "cursor", cursor)
            page = fetch_json(url, self.secret, RecordPage, params=parameters)
            return page.data or [], (page.additional_data or AdditionalData()).next_cursor

        return iterate_items(fetch_page)
