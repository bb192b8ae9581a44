"""Links in running text."""

import re
from collections.abc import Iterator

LINK_PATTERN = re.compile(
    r"(?<![\w@./])(?:https?://|www\.)[\w\-.~:/?#\[\]@!$&'()*+,;=%|]+", re.IGNORECASE
)
TRAILING_PUNCTUATION = ".,;:!?'*)]"


def trim_link(candidate: str) -> str:
    """Removes the sentence's punctuation, but keeps a parenthesis that the link itself opened."""
    link = candidate.rstrip(TRAILING_PUNCTUATION)
    is_unclosed = link.count("(") > link.count(")")
    return f"{link})" if is_unclosed and candidate.startswith(f"{link})") else link


def find_links(text: str) -> Iterator[tuple[int, str]]:
    """Yields the index and text of each link that starts with `http(s)://` or `www.`."""
    for match in LINK_PATTERN.finditer(text):
        yield match.start(), trim_link(match[0])
