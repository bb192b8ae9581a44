"""IMAP has no read-only password, so this adapter limits itself to EXAMINE and BODY.PEEK."""

import imaplib
import re
from collections.abc import Iterator
from datetime import UTC, datetime
from email import policy
from email.parser import HeaderParser
from email.utils import format_datetime, parsedate_to_datetime
from itertools import pairwise
from typing import Any

from weekvoice.integrations.errors import RetryableError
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
from weekvoice.integrations.sources.mail.imap_connection import open_imap_session
from weekvoice.integrations.sources.people import Person

FETCH_ITEMS = f"(INTERNALDATE BODY.PEEK[HEADER.FIELDS ({' '.join(HEADER_NAMES).upper()})])"
INTERNAL_DATE_PATTERN = re.compile(rb'INTERNALDATE "([^"]+)"')
LIST_PATTERN = re.compile(r'\((?P<attributes>[^)]*)\) (?:"\\?."|NIL) (?P<name>[ -~]+)')
# For servers without the \Sent attribute. Names are in modified UTF-7; the last is "Elküldött".
SENT_NAME_PATTERN = re.compile(
    r'"?(INBOX[./])?(sent( items| messages| mail)?|gesendet(e \w+)?|Elk&APw-ld&APY-tt.*)"?',
    re.IGNORECASE,
)


def require_success(response: tuple[str, list[Any]]) -> list[Any]:
    """imaplib returns a NO as a status. Taking it for an empty list would delete stored events."""
    status, data = response
    if status != "OK":
        raise RetryableError(f"the IMAP server answered status={status}")
    return data


def find_sent_mailbox(client: imaplib.IMAP4) -> str | None:
    """Returns the name as the server quoted it, which is how a command needs it."""
    lines = [line for line in require_success(client.list()) if isinstance(line, bytes)]
    matches = [LIST_PATTERN.fullmatch(line.decode("latin-1")) for line in lines]
    mailboxes = [(match["name"], match["attributes"].lower().split()) for match in matches if match]
    marked_names = [name for name, attributes in mailboxes if "\\sent" in attributes]
    usual_names = [name for name, _ in mailboxes if SENT_NAME_PATTERN.fullmatch(name)]
    return next(iter(marked_names or usual_names), None)


def decode_words(value: str) -> str:
    """Decodes RFC 2047 encoded words."""
    return str(policy.default.header_factory("subject", value))


def read_people(value: str) -> list[Person]:
    return [Person(decode_words(name), address) for name, address in parse_people(value)]


def read_headers(header_block: bytes, internal_date: str) -> MessageHeaders:
    message = HeaderParser().parsestr(header_block.decode(errors="replace"))
    fields = {name.lower(): " ".join(str(value).split()) for name, value in message.items()}
    date = parsedate_to_datetime(internal_date)
    return MessageHeaders(
        date=date if date.tzinfo else date.replace(tzinfo=UTC),
        subject=decode_words(fields.get("subject", "")),
        senders=read_people(fields.get("from", "")),
        recipients=read_people(fields.get("to", "")),
        fields=fields,
    )


def read_fetch_response(parts: list[Any]) -> Iterator[MessageHeaders]:
    """Each message is a tuple (prefix, header block) and a suffix. Either can hold the date."""
    for part, suffix in pairwise(parts):
        if not isinstance(part, tuple) or not isinstance(suffix, bytes):
            continue
        prefix, header_block = part
        if date_match := INTERNAL_DATE_PATTERN.search(prefix + suffix):
            try:
                yield read_headers(header_block, date_match[1].decode())
            except ValueError:
                continue


def format_search_date(instant: datetime) -> str:
    """Returns a date such as 08-Jan-2027, with the English month name in every locale."""
    return "-".join(format_datetime(instant).split()[1:4])


def fetch_messages(client: imaplib.IMAP4, mailbox: str, since: datetime) -> list[MessageHeaders]:
    require_success(client.select(mailbox, readonly=True))
    lines = require_success(client.uid("SEARCH", "UNDELETED", "SINCE", format_search_date(since)))
    uids = sorted(int(uid) for line in lines if line for uid in re.findall(rb"\d{1,10}", line))
    if not uids:
        return []
    uid_set = ",".join(map(str, uids[-MAX_MESSAGE_COUNT:]))
    return list(read_fetch_response(require_success(client.uid("FETCH", uid_set, FETCH_ITEMS))))


class ImapAdapter(SourceAdapter):
    """`metadata` holds `host`, `port` and `username`."""

    def get_login(self) -> dict[str, Any]:
        address = {name: self.metadata[name] for name in ("host", "port", "username")}
        return {**address, "password": self.secret}

    def fetch_account(self) -> SourceAccount:
        with open_imap_session(**self.get_login()) as client:
            require_success(client.select("INBOX", readonly=True))
        username = self.metadata["username"]
        return SourceAccount(f"{username}@{self.metadata['host']}".lower(), username)

    def fetch_snapshot(self, window: SyncWindow) -> Snapshot:
        with open_imap_session(**self.get_login()) as client:
            messages = fetch_messages(client, "INBOX", window.start)
            if sent_mailbox := find_sent_mailbox(client):
                messages += fetch_messages(client, sent_mailbox, window.start)
        return build_mail_snapshot(messages, self.metadata["username"])
