"""What code verifies in every draft, because a prompt cannot guarantee it."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from difflib import SequenceMatcher
from enum import StrEnum

from weekvoice.core.text import count_utf16_units, get_opening_line
from weekvoice.drafting.figures import find_unsupported_figures
from weekvoice.masking.placeholders import find_placeholders

OPENING_LINE_COUNT = 3
MIN_REPEAT_RATIO = 0.8
WORD_PATTERN = re.compile(r"\w+")


class ProblemKind(StrEnum):
    TOO_LONG = "too_long"
    BANNED_WORDS = "banned_words"
    OPENING_LINE_COUNT = "opening_line_count"
    REPEATED_POST = "repeated_post"
    PLACEHOLDERS = "placeholders"
    UNSUPPORTED_FIGURES = "unsupported_figures"


@dataclass(frozen=True)
class Problem:
    kind: ProblemKind
    values: Sequence[str | int] = ()


@dataclass(frozen=True, kw_only=True)
class DraftRules:
    """`original_text` is the text that a rewrite replaces; its figures and placeholders pass."""

    max_length: int
    banned_words: Sequence[str] = ()
    material_text: str = ""
    original_text: str = ""


def is_repeat(text: str, other_text: str) -> bool:
    words, other_words = (WORD_PATTERN.findall(item.casefold()) for item in (text, other_text))
    matcher = SequenceMatcher(None, words, other_words, autojunk=False)
    # `quick_ratio` is a linear upper bound of the quadratic `ratio`.
    return matcher.quick_ratio() >= MIN_REPEAT_RATIO and matcher.ratio() >= MIN_REPEAT_RATIO


def list_distinct_lines(lines: Sequence[str]) -> list[str]:
    """Returns `lines` without line breaks, empty lines and near-duplicates."""
    distinct_lines: list[str] = []
    for line in lines:
        if line.strip() and not any(is_repeat(line, other) for other in distinct_lines):
            distinct_lines.append(" ".join(line.split()))
    return distinct_lines


def find_banned_words(text: str, banned_words: Sequence[str]) -> list[str]:
    """Matches at the start of a word, which covers inflected forms. Symbols match anywhere."""

    def build_pattern(word: str) -> str:
        return (r"\b" if WORD_PATTERN.match(word) else "") + re.escape(word)

    return [word for word in banned_words if re.search(build_pattern(word), text, re.IGNORECASE)]


def find_repeated_openings(text: str, other_texts: Sequence[str]) -> list[str]:
    """Returns the opening line of each other text that `text` repeats in its opening or whole."""
    opening_line = get_opening_line(text)
    return [
        get_opening_line(other_text)
        for other_text in other_texts
        if is_repeat(opening_line, get_opening_line(other_text)) or is_repeat(text, other_text)
    ]


def find_problems(
    text: str, opening_lines: Sequence[str], rules: DraftRules, other_texts: Sequence[str]
) -> list[Problem]:
    problems = []
    # The user can choose any of the opening lines.
    all_text = "\n".join([text, *opening_lines])
    known_text = f"{rules.material_text}\n{rules.original_text}"
    if count_utf16_units(text) > rules.max_length:
        problems.append(Problem(ProblemKind.TOO_LONG, [rules.max_length]))
    if banned_words := find_banned_words(all_text, rules.banned_words):
        problems.append(Problem(ProblemKind.BANNED_WORDS, banned_words))
    if len(opening_lines) < OPENING_LINE_COUNT:
        problems.append(Problem(ProblemKind.OPENING_LINE_COUNT))
    if repeated_openings := find_repeated_openings(text, other_texts):
        problems.append(Problem(ProblemKind.REPEATED_POST, repeated_openings))
    if set(find_placeholders(all_text)) - set(find_placeholders(rules.original_text)):
        problems.append(Problem(ProblemKind.PLACEHOLDERS))
    if figures := find_unsupported_figures(all_text, known_text):
        problems.append(Problem(ProblemKind.UNSUPPORTED_FIGURES, figures))
    return problems
