from collections import Counter

from weekvoice.masking.folding import normalize_text
from weekvoice.masking.masker import Masker
from weekvoice.masking.placeholders import PLACEHOLDER_PATTERN, PlaceholderKind, format_placeholder


class MaskingSession:
    """Masks the texts of one AI request, so that one value has one placeholder in all of them.

    A placeholder that a text already holds refers to a value of that text alone, so it is
    renumbered like any other value.
    """

    def __init__(self, masker: Masker, language: str) -> None:
        self.masker = masker
        self.language = language
        self.counts: Counter[PlaceholderKind] = Counter()
        self._placeholders: dict[tuple[str, str], str] = {}

    def mask_text(self, text: str) -> str:
        """Returns `text` in NFC with a placeholder for each sensitive value."""
        text = normalize_text(text)
        segments = []
        index = 0
        for start, end, kind in self.masker.find_spans(text, self.language):
            segments += [text[index:start], self._assign_placeholder(kind, text[start:end], text)]
            index = end
        return "".join([*segments, text[index:]])

    def restore_values(self, masked_text: str, original_text: str) -> str:
        """Replaces the placeholders whose value was masked in `original_text`; others remain."""
        original_text = normalize_text(original_text)
        restorable_values = {}
        for start, end, _kind in self.masker.find_spans(original_text, self.language):
            value = original_text[start:end]
            if placeholder := self._placeholders.get(build_value_key(value, original_text)):
                restorable_values[placeholder] = value
        return PLACEHOLDER_PATTERN.sub(
            lambda match: restorable_values.get(match[0], match[0]), masked_text
        )

    def _assign_placeholder(self, kind: PlaceholderKind, value: str, text: str) -> str:
        key = build_value_key(value, text)
        if key not in self._placeholders:
            self.counts[kind] += 1
            self._placeholders[key] = format_placeholder(kind, self.counts[kind])
        return self._placeholders[key]


def build_value_key(value: str, text: str) -> tuple[str, str]:
    return value, text if PLACEHOLDER_PATTERN.fullmatch(value) else ""
