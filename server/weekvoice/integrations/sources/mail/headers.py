"""Turns mail headers into material. No adapter requests a body."""

import re
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from datetime import datetime
from email.utils import getaddresses

from weekvoice.integrations.sources.adapter import Snapshot, SourceItem, clean_title
from weekvoice.integrations.sources.people import Person, list_other_names

# Applies to the inbox and to sent mail.
MAX_MESSAGE_COUNT = 100
BULK_HEADER_NAMES = ("list-id", "list-unsubscribe", "feedback-id", "x-autoreply")
HEADER_NAMES = (
    "subject",
    "from",
    "to",
    "auto-submitted",
    "precedence",
    "sensitivity",
    *BULK_HEADER_NAMES,
)
PRIVATE_SENSITIVITIES = ("personal", "private", "company-confidential")
AUTOMATED_ADDRESS_PATTERN = re.compile(
    r"no[-_.]?reply|do[-_.]?not[-_.]?reply"
    r"|^(mailer-daemon|postmaster|newsletters?|notifications?|hirlevel|bounces?)[@+.-]",
    re.IGNORECASE,
)
AUTOMATED_SUBJECT_PATTERN = re.compile(
    r"(automatic reply|out of office|undeliverable|accepted|declined|tentative|cancell?ed( event)?"
    r"|automatische antwort|abwesenheitsnotiz|unzustellbar|zugesagt|angenommen|abgelehnt|abgesagt"
    r"|automatikus válasz|házon kívül|kézbesíthetetlen|elfogadva|elutasítva|lemondva):",
    re.IGNORECASE,
)
REPLY_PREFIX_PATTERN = re.compile(r"^((re|aw|fwd?|wg|vá|tov|továbbítás) ?: ?)+", re.IGNORECASE)


@dataclass(frozen=True)
class MessageHeaders:
    """`fields` holds the available `HEADER_NAMES`, in lower case."""

    date: datetime
    subject: str
    senders: list[Person]
    recipients: list[Person]
    fields: Mapping[str, str]


def parse_people(header_value: str) -> list[Person]:
    return [Person(name, address) for name, address in getaddresses([header_value])]


def is_automated_message(message: MessageHeaders) -> bool:
    return (
        any(name in message.fields for name in BULK_HEADER_NAMES)
        or message.fields.get("auto-submitted", "no").lower() != "no"
        or message.fields.get("precedence", "").lower() in ("bulk", "list", "junk", "auto_reply")
        or any(AUTOMATED_ADDRESS_PATTERN.search(sender.address) for sender in message.senders)
        or AUTOMATED_SUBJECT_PATTERN.match(message.subject) is not None
    )


def build_mail_snapshot(messages: Iterable[MessageHeaders], own_address: str) -> Snapshot:
    """Gives each conversation one item, dated by its newest message."""
    items: dict[str, SourceItem] = {}
    names: set[str] = set()
    for message in sorted(messages, key=lambda message: message.date):
        is_private = message.fields.get("sensitivity", "").lower() in PRIVATE_SENSITIVITIES
        if is_private or is_automated_message(message):
            continue
        subject = REPLY_PREFIX_PATTERN.sub("", clean_title(message.subject))
        items[subject.casefold()] = SourceItem(subject.casefold(), "mail", subject, message.date)
        names |= list_other_names([*message.senders, *message.recipients], [own_address])
    return Snapshot(items=list(items.values()), names=names)
