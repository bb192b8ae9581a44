"""Ranks news by the words that a headline shares with a brand's topics."""

import re
from collections.abc import Iterable

from weekvoice.masking.folding import fold_word
from weekvoice.masking.placeholders import PLACEHOLDER_PATTERN
from weekvoice.sources.models import SourceEvent

MIN_STEM_LENGTH = 4
MAX_SUFFIX_LENGTH = 3
MIN_COMPOUND_PART_LENGTH = 6
STOP_WORDS = {
    *("a", "about", "an", "and", "at", "for", "from", "how", "in", "of", "on", "the", "to", "with"),
    *("am", "auf", "bei", "das", "den", "der", "die", "fur", "im", "mit", "und", "von", "zu"),
    *("az", "egy", "es", "vagy"),
}


def list_keywords(text: str) -> set[str]:
    return set(re.findall(r"\w{2,}", fold_word(PLACEHOLDER_PATTERN.sub("", text)))) - STOP_WORDS


def is_related_word(keyword: str, word: str) -> bool:
    """Accepts inflected forms (pricing, prices) and compounds (Markendesign, Design)."""
    if len(keyword) < MIN_STEM_LENGTH:
        return word == keyword
    stem = keyword[: max(MIN_STEM_LENGTH, len(keyword) - MAX_SUFFIX_LENGTH)]
    shorter, longer = sorted((keyword, word), key=len)
    return word.startswith(stem) or (len(shorter) >= MIN_COMPOUND_PART_LENGTH and shorter in longer)


def count_matching_keywords(keywords: set[str], title: str) -> int:
    words = list_keywords(title)
    return sum(any(is_related_word(keyword, word) for word in words) for keyword in keywords)


def rank_news(events: Iterable[SourceEvent], topics: Iterable[str]) -> list[SourceEvent]:
    """Returns `events` with the most topic words first, and the newest first among equals."""
    keywords = list_keywords(" ".join(topics))
    return sorted(
        events,
        key=lambda event: (count_matching_keywords(keywords, event.title), event.date),
        reverse=True,
    )
