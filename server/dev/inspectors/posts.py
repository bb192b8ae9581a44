from collections.abc import Iterator
from typing import Any

from weekvoice.voice.linkedin_export import read_linkedin_export


def inspect_content(content: bytes, _options: dict[str, Any]) -> Iterator[dict[str, Any]]:
    for post in read_linkedin_export(content):
        yield {"text": post.text, "date": post.published_on}
