"""RSS and Atom feeds."""

import re
from dataclasses import dataclass
from datetime import UTC, datetime
from html import unescape
from io import BytesIO
from typing import Any

import feedparser
import httpx
from feedparser.encodings import convert_to_utf8

from weekvoice.integrations.errors import PermanentError
from weekvoice.integrations.http import check_status
from weekvoice.integrations.public_http import send_public_request
from weekvoice.integrations.sources.adapter import (
    Snapshot,
    SourceAccount,
    SourceAdapter,
    SourceItem,
    SyncWindow,
    clean_title,
)
from weekvoice.integrations.sources.feed_dates import parse_localized_date

MAX_NEWS_COUNT = 200
MAX_URL_LENGTH = 2000
FEED_MEDIA_TYPES = ("application/atom+xml", "application/rss+xml")
ACCEPT_HEADER = {"Accept": ", ".join([*FEED_MEDIA_TYPES, "*/*;q=0.5"])}
TAG_PATTERN = re.compile(r"</?[A-Za-z][^<>]*>")
# feedparser expands each reference to an entity, so a long one could exhaust the memory.
LONG_ENTITY_PATTERN = re.compile(rb"<!ENTITY[^>]{80}")
LINK_PATTERN = re.compile(r"https?://[^\s\x00]+")


@dataclass(frozen=True)
class Feed:
    title: str
    items: list[SourceItem]


def parse_document(content: bytes, response_headers: dict[str, str] | None = None) -> Any:
    try:
        if LONG_ENTITY_PATTERN.search(convert_to_utf8(response_headers or {}, content, {})):
            raise PermanentError("the document declares a long entity", reason="response_too_large")
        # Given bytes instead of a stream, feedparser would try them as a file name.
        return feedparser.parse(
            BytesIO(content),
            response_headers=response_headers,
            sanitize_html=False,
            resolve_relative_uris=False,
        )
    # feedparser lets these escape for invalid character references and malformed markup.
    except (ValueError, OverflowError, LookupError, AssertionError):
        raise PermanentError("the document cannot be parsed", reason="not_a_feed") from None


def read_title(element: Any) -> str:
    title = element.get("title", "")
    is_markup = "html" in element.get("title_detail", {}).get("type", "")
    return clean_title(unescape(TAG_PATTERN.sub("", title)) if is_markup else title)


def read_entry_date(entry: Any) -> datetime | None:
    # A plain dict avoids feedparser's deprecated alias of `updated_parsed`.
    fields = dict(entry)
    parsed_time = fields.get("published_parsed") or fields.get("updated_parsed")
    if not parsed_time:
        return parse_localized_date(fields.get("published", ""))
    year, month, day, hour, minute = parsed_time[:5]
    return datetime(year, month, day, hour, minute, tzinfo=UTC) if 1970 < year <= 9999 else None


def read_entry(entry: Any) -> SourceItem:
    title, link = read_title(entry), entry.get("link", "")
    url = link if LINK_PATTERN.fullmatch(link) and len(link) <= MAX_URL_LENGTH else ""
    external_id = entry.get("id") or f"{url} {title}"
    return SourceItem(external_id, "news", title, read_entry_date(entry), url)


def read_feed(document: Any) -> Feed:
    if not document.get("version"):
        raise PermanentError("the document is neither RSS nor Atom", reason="not_a_feed")
    items = [item for item in map(read_entry, document.entries) if item.title]
    return Feed(read_title(document.feed), items)


def fetch_document(url: str) -> Any:
    response = send_public_request("GET", url, headers=ACCEPT_HEADER)
    check_status(response)
    # Relative links resolve against this URL and end up in posts, so it must hold no secret.
    base_url = response.url.copy_with(userinfo=b"", query=None)
    content_type = response.headers.get("Content-Type", "") if response.charset_encoding else ""
    headers = {"content-location": str(base_url), "content-type": content_type or "application/xml"}
    return parse_document(response.content, headers)


def fetch_feed(url: str) -> Feed:
    """`url` is a feed, or a web page that links to its feed."""
    document = fetch_document(url)
    if not document.get("version"):
        for link in document.feed.get("links", []):
            if link.get("type") in FEED_MEDIA_TYPES and link.get("href"):
                return read_feed(fetch_document(link["href"]))
    return read_feed(document)


class FeedAdapter(SourceAdapter):
    def fetch_account(self) -> SourceAccount:
        title = fetch_feed(self.secret).title
        return SourceAccount(self.secret, title or httpx.URL(self.secret).host)

    def fetch_snapshot(self, window: SyncWindow) -> Snapshot:
        feed = fetch_feed(self.secret)
        items = [item for item in feed.items if item.date is None or item.date >= window.start]
        items.sort(key=lambda item: item.date or window.start, reverse=True)
        return Snapshot(items=items[:MAX_NEWS_COUNT], is_partial=len(items) > MAX_NEWS_COUNT)
