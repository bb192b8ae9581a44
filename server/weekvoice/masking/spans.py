import re
from collections.abc import Iterable, Iterator
from typing import NamedTuple

from weekvoice.masking.placeholders import PlaceholderKind


class Span(NamedTuple):
    """The character range `[start, end)` of a sensitive value."""

    start: int
    end: int
    kind: PlaceholderKind


def find_pattern_spans(
    patterns: Iterable[re.Pattern[str]], text: str, kind: PlaceholderKind
) -> Iterator[Span]:
    """Yields each named group that took part in a match, or the match if there is no such group."""
    for pattern in patterns:
        groups: list[str | int] = [*pattern.groupindex] or [0]
        for match in pattern.finditer(text):
            yield from (Span(*match.span(group), kind) for group in groups if match[group])


def blank_spans(text: str, spans: Iterable[Span]) -> str:
    """Overwrites each span with U+FFFC, so that later detectors skip it and indices stay valid."""
    characters = list(text)
    for start, end, _kind in spans:
        characters[start:end] = "\ufffc" * (end - start)
    return "".join(characters)


def merge_spans(spans: Iterable[Span]) -> list[Span]:
    """Unites overlapping spans. The union has the kind of the first, longest span."""
    merged_spans: list[Span] = []
    for span in sorted(spans, key=lambda span: (span.start, -span.end)):
        if merged_spans and span.start < merged_spans[-1].end:
            merged_spans[-1] = merged_spans[-1]._replace(end=max(span.end, merged_spans[-1].end))
        else:
            merged_spans.append(span)
    return merged_spans
