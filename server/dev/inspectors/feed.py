from collections.abc import Iterator
from typing import Any

from weekvoice.integrations.sources.feeds import parse_document, read_feed


def inspect_content(content: bytes, _options: dict[str, Any]) -> Iterator[dict[str, Any]]:
    for item in read_feed(parse_document(content)).items:
        yield {"title": item.title, "date": item.date, "url": item.url}
