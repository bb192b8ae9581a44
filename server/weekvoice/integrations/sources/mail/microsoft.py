from collections.abc import Iterator
from itertools import islice

from pydantic import AwareDatetime, Field

from weekvoice.integrations.sources.adapter import (
    Snapshot,
    SourceAccount,
    SourceAdapter,
    SyncWindow,
)
from weekvoice.integrations.sources.graph import (
    GraphModel,
    GraphPage,
    GraphRecipient,
    fetch_graph_account,
    format_graph_time,
    iterate_graph_items,
)
from weekvoice.integrations.sources.mail.headers import (
    MAX_MESSAGE_COUNT,
    MessageHeaders,
    build_mail_snapshot,
)


class InternetHeader(GraphModel):
    name: str = ""
    value: str = ""


class Message(GraphModel):
    """Sent messages have no `internet_message_headers`."""

    received_date_time: AwareDatetime
    subject: str = ""
    author: GraphRecipient | None = Field(None, alias="from")
    to_recipients: list[GraphRecipient] = []
    internet_message_headers: list[InternetHeader] = []


def read_headers(message: Message) -> MessageHeaders:
    return MessageHeaders(
        date=message.received_date_time,
        subject=message.subject,
        senders=[message.author.person] if message.author else [],
        recipients=[recipient.person for recipient in message.to_recipients],
        fields={header.name.lower(): header.value for header in message.internet_message_headers},
    )


class MicrosoftMailAdapter(SourceAdapter):
    def fetch_account(self) -> SourceAccount:
        return fetch_graph_account(self.secret)

    def fetch_snapshot(self, window: SyncWindow) -> Snapshot:
        messages = [
            *self.iterate_messages("inbox", window),
            *self.iterate_messages("sentitems", window),
        ]
        return build_mail_snapshot(messages, self.fetch_account().name)

    def iterate_messages(self, mail_folder: str, window: SyncWindow) -> Iterator[MessageHeaders]:
        parameters = {
            "$select": "subject,receivedDateTime,from,toRecipients,internetMessageHeaders",
            "$filter": f"receivedDateTime ge {format_graph_time(window.start)}",
            "$orderby": "receivedDateTime desc",
            "$top": 50,
        }
        path = f"/me/mailFolders/{mail_folder}/messages"
        messages = iterate_graph_items(path, self.secret, GraphPage[Message], parameters)
        return map(read_headers, islice(messages, MAX_MESSAGE_COUNT))
