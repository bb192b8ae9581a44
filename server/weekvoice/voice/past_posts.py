import re
from dataclasses import dataclass
from datetime import date

# Phone keyboards turn two hyphens into a dash, so "---" can arrive as "—-".
SEPARATOR_LINE_PATTERN = re.compile(r"^[ \t]*+(?:-{3,}+|-?[—–][-—–]++)[ \t]*$", re.MULTILINE)
BLANK_LINES_PATTERN = re.compile(r"\n(?:[ \t]*+\n){2,}")


@dataclass(frozen=True)
class PastPost:
    text: str
    published_on: date | None = None


def normalize_line_breaks(text: str) -> str:
    return text.replace("\r\n", "\n").replace("\r", "\n")


def split_pasted_posts(text: str) -> list[PastPost]:
    """Splits at lines of `---` or, if `text` has none, at two or more blank lines."""
    text = normalize_line_breaks(text)
    has_separator_line = SEPARATOR_LINE_PATTERN.search(text)
    pattern = SEPARATOR_LINE_PATTERN if has_separator_line else BLANK_LINES_PATTERN
    return [PastPost(part.strip()) for part in pattern.split(text) if part.strip()]
