from collections.abc import Iterator, Mapping
from dataclasses import asdict
from typing import Any

from weekvoice.integrations.articles import extract_article


def inspect_content(content: bytes, _options: Mapping[str, Any]) -> Iterator[dict[str, str]]:
    yield asdict(extract_article(content))
