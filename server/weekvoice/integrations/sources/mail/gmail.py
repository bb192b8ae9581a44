from collections.abc import Iterator
from datetime import UTC, datetime
from itertools import islice
from typing import Any

import httpx

from weekvoice.integrations.errors import PermanentError
from weekvoice.integrations.fetching import add_cursor, fetch_json, iterate_items
from weekvoice.integrations.http import ModelT, build_url
from weekvoice.integrations.oauth.google import check_google_status
from weekvoice.integrations.responses import CamelCaseModel
from weekvoice.integrations.sources.adapter import (
    Snapshot,
    SourceAccount,
    SourceAdapter,
    SyncWindow,
)
from weekvoice.integrations.sources.mail.headers import (
    HEADER_NAMES,
    MAX_MESSAGE_COUNT,
    MessageHeaders,
    build_mail_snapshot,
    parse_people,
)

MESSAGE_PARAMETERS = {
    "format": "metadata",
    "metadataHeaders": [name.title() for name in HEADER_NAMES],
    # Leaves out `snippet`, an excerpt of the body.
    "fields": "internalDate,labelIds,payload/headers",
}
BULK_LABELS = {"CATEGORY_PROMOTIONS", "CATEGORY_SOCIAL", "CATEGORY_UPDATES", "CATEGORY_FORUMS"}


class MessageNotFoundError(PermanentError):
    pass


class Profile(CamelCaseModel):
    email_address: str


class MessageReference(CamelCaseModel):
    id: str


class MessagePage(CamelCaseModel):
    messages: list[MessageReference] = []
    next_page_token: str | None = None


class Header(CamelCaseModel):
    name: str
    value: str = ""


class Payload(CamelCaseModel):
    headers: list[Header] = []


class Message(CamelCaseModel):
    internal_date: int
    label_ids: set[str] = set()
    payload: Payload = Payload()


def check_gmail_status(response: httpx.Response) -> None:
    if response.status_code == httpx.codes.NOT_FOUND:
        raise MessageNotFoundError("Gmail answered status=404")
    check_google_status(response)


def read_headers(message: Message) -> MessageHeaders:
    fields = {header.name.lower(): header.value for header in message.payload.headers}
    return MessageHeaders(
        date=datetime.fromtimestamp(message.internal_date / 1000, UTC),
        subject=fields.get("subject", ""),
        senders=parse_people(fields.get("from", "")),
        recipients=parse_people(fields.get("to", "")),
        fields=fields,
    )


class GmailAdapter(SourceAdapter):
    def fetch_resource(self, path: str, model: type[ModelT], parameters: dict[str, Any]) -> ModelT:
        url = build_url("gmail", f"/users/me{path}")
        return fetch_json(url, self.secret, model, check=check_gmail_status, params=parameters)

    def fetch_account(self) -> SourceAccount:
        address = self.fetch_resource("/profile", Profile, {}).email_address
        return SourceAccount(address, address)

    def fetch_snapshot(self, window: SyncWindow) -> Snapshot:
        messages = [*self.iterate_messages("INBOX", window), *self.iterate_messages("SENT", window)]
        return build_mail_snapshot(messages, self.fetch_account().name)

    def iterate_messages(self, label: str, window: SyncWindow) -> Iterator[MessageHeaders]:
        """The metadata scope allows no date filter, so this stops at the first older message."""

        def fetch_page(cursor: str) -> tuple[list[MessageReference], str | None]:
            query = {"labelIds": label, "maxResults": MAX_MESSAGE_COUNT}
            parameters = add_cursor(query, "pageToken", cursor)
            page = self.fetch_resource("/messages", MessagePage, parameters)
            return page.messages, page.next_page_token

        for reference in islice(iterate_items(fetch_page), MAX_MESSAGE_COUNT):
            try:
                path = f"/messages/{reference.id}"
                message = self.fetch_resource(path, Message, MESSAGE_PARAMETERS)
            except MessageNotFoundError:
                continue
            headers = read_headers(message)
            if headers.date < window.start:
                return
            if not message.label_ids & BULK_LABELS:
                yield headers
