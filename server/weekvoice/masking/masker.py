import re
from collections.abc import Iterable

from weekvoice.masking.placeholders import PLACEHOLDER_PATTERN, PlaceholderKind
from weekvoice.masking.spans import Span, find_pattern_spans, merge_spans

NUMBER = r"\d(?:[\d.,']{0,20}\d)?"
PATTERNS = {
    PlaceholderKind.EMAIL: re.compile(r"\b[\w.+-]{1,64}@[\w.-]{1,255}\w"),
    PlaceholderKind.IBAN: re.compile(r"\b[A-Z]{2}\d\d(?: ?[A-Z\d]){11,30}\b"),
    PlaceholderKind.PHONE: re.compile(r"(?<![\w.,-])(?:\+|0)\d(?:[ /-]?\d){7,13}"),
    PlaceholderKind.AMOUNT: re.compile(rf"[€$£] ?{NUMBER}|{NUMBER} ?(?:[€$£]|EUR\b|Euro\b|Ft\b)"),
    PlaceholderKind.CLIENT: re.compile(
        r"\b(?:[A-Z]\w{1,30} ){1,2}(?:GmbH|AG|Ltd|Inc|Kft|Zrt)\b"
        r"|(?:(?<=with )|(?<=mit ))[A-Z]\w{1,30} [A-Z]\w{1,30}"
    ),
}


class Masker:
    """Finds the sensitive values of a text. It is immutable, so threads can share one."""

    def __init__(
        self,
        *,
        known_names: Iterable[str] = (),
        hidden_terms: Iterable[str] = (),
        allowed_terms: Iterable[str] = (),
    ) -> None:
        self.term_patterns = [
            re.compile(rf"\b{re.escape(term)}", re.IGNORECASE)
            for term in (*known_names, *hidden_terms)
        ]
        self.allowed_terms = {term.casefold() for term in allowed_terms}

    def find_spans(self, text: str, language: str) -> list[Span]:
        """Returns ordered, disjoint spans. Placeholders that `text` already holds are included."""
        spans = [
            Span(*match.span(), PlaceholderKind[match["kind"]])
            for match in PLACEHOLDER_PATTERN.finditer(text)
        ]
        for kind, pattern in PATTERNS.items():
            spans += find_pattern_spans([pattern], text, kind)
        spans += find_pattern_spans(self.term_patterns, text, PlaceholderKind.CLIENT)
        return merge_spans(
            span
            for span in spans
            if text[span.start : span.end].casefold() not in self.allowed_terms
        )
