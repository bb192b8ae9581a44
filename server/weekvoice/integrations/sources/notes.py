from itertools import takewhile

from weekvoice.integrations.fetching import take_items
from weekvoice.integrations.notion.pages import iterate_pages
from weekvoice.integrations.sources.adapter import (
    Snapshot,
    SourceAccount,
    SourceAdapter,
    SourceItem,
    SyncWindow,
)

MAX_NOTE_COUNT = 500


class NotionAdapter(SourceAdapter):
    """Reads the titles of the pages that the user shared during consent."""

    def fetch_account(self) -> SourceAccount:
        return SourceAccount(self.metadata["workspace_id"], self.metadata.get("workspace_name", ""))

    def fetch_snapshot(self, window: SyncWindow) -> Snapshot:
        recent_pages = takewhile(
            lambda page: page.last_edited_time >= window.start, iterate_pages(self.secret)
        )
        pages, is_partial = take_items(recent_pages, MAX_NOTE_COUNT)
        items = [SourceItem(page.id, "note", page.title, page.last_edited_time) for page in pages]
        return Snapshot(items=items, is_partial=is_partial)
