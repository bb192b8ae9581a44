from collections.abc import Iterable, Iterator, Sequence
from functools import lru_cache

from weekvoice.masking.detectors.addresses import find_address_spans
from weekvoice.masking.detectors.amounts import find_amount_spans
from weekvoice.masking.detectors.companies import find_company_tokens
from weekvoice.masking.detectors.contacts import find_contact_spans
from weekvoice.masking.detectors.name_groups import (
    extend_names,
    find_partly_masked_names,
    find_repeated_names,
    join_names,
)
from weekvoice.masking.detectors.names import is_name
from weekvoice.masking.detectors.places import find_compound_place_tokens
from weekvoice.masking.detectors.terms import (
    KnownNameIndex,
    PhraseIndex,
    WholeNameIndex,
    split_term,
)
from weekvoice.masking.folding import fold_text
from weekvoice.masking.placeholders import PLACEHOLDER_PATTERN, PlaceholderKind
from weekvoice.masking.spans import Span, blank_spans, merge_spans
from weekvoice.masking.tokens import Token, tokenize_text

# The prompts of one job repeat the same topics, samples and edits.
MAX_CACHED_TEXT_COUNT = 256
MAX_CACHED_TEXT_LENGTH = 4000


def find_placeholder_spans(text: str) -> Iterator[Span]:
    for match in PLACEHOLDER_PATTERN.finditer(text):
        yield Span(*match.span(), PlaceholderKind[match["kind"]])


class Masker:
    """Finds the sensitive values of a text. Threads can share one.

    `known_names` also match by their parts, `hidden_terms` match whole and win over everything,
    and `allowed_terms` stay unless they are part of a longer value. `whole_names` match whole and
    yield to `allowed_terms`.
    """

    def __init__(
        self,
        *,
        known_names: Iterable[str] | KnownNameIndex = (),
        whole_names: Iterable[str] = (),
        hidden_terms: Iterable[str] = (),
        allowed_terms: Iterable[str] = (),
    ) -> None:
        hidden_phrases = set(map(split_term, hidden_terms))
        self._allowed_phrases = set(map(split_term, allowed_terms)) - hidden_phrases
        self._known_names = (
            known_names if isinstance(known_names, KnownNameIndex) else KnownNameIndex(known_names)
        )
        self._whole_names = WholeNameIndex(whole_names)
        self._hidden_terms = PhraseIndex(hidden_phrases)
        self._allowed_terms = PhraseIndex(self._allowed_phrases)
        self._detect_cached_spans = lru_cache(MAX_CACHED_TEXT_COUNT)(self._detect_spans)

    def find_spans(self, text: str, language: str) -> Sequence[Span]:
        """Returns ordered, disjoint spans, including the placeholders that `text` already holds.

        `text` must be normalized. `language` applies where the text's own is unclear.
        """
        if len(text) <= MAX_CACHED_TEXT_LENGTH:
            return self._detect_cached_spans(text, language)
        return self._detect_spans(text, language)

    def _detect_spans(self, text: str, language: str) -> Sequence[Span]:
        folded_text = fold_text(text)
        spans = list(find_placeholder_spans(text))
        spans += self._remove_allowed_spans(text, find_contact_spans(folded_text))
        spans += self._remove_allowed_spans(text, find_address_spans(text, folded_text))
        amount_spans = find_amount_spans(text, blank_spans(folded_text, spans))
        name_spans = self._find_name_spans(tokenize_text(blank_spans(text, spans), language))
        return merge_spans([*spans, *self._remove_allowed_spans(text, amount_spans), *name_spans])

    def _remove_allowed_spans(self, text: str, spans: Iterable[Span]) -> Iterator[Span]:
        for span in spans:
            if split_term(text[span.start : span.end]) not in self._allowed_phrases:
                yield span

    def _find_allowed_tokens(self, tokens: Sequence[Token]) -> Iterator[Token]:
        """An ending must not turn an allowed term into somebody's name: Mart, but not Márton."""
        for match in self._allowed_terms.find_matches(tokens):
            is_exact = tuple(token.key for token in match) in self._allowed_phrases
            if is_exact or not match[-1].word.uninflected_name:
                yield from match

    def _find_name_spans(self, tokens: Sequence[Token]) -> list[Span]:
        for token in self._find_allowed_tokens(tokens):
            token.is_protected = True
        names = {*self._known_names.find_tokens(tokens), *self._whole_names.find_tokens(tokens)}
        for token in find_compound_place_tokens(tokens):
            token.is_protected = True
        names = extend_names(names.union(filter(is_name, tokens)))
        names |= set(find_repeated_names(tokens, names))
        names.update(find_company_tokens(tokens))
        names |= set(find_partly_masked_names(tokens, names))
        names.update(*self._hidden_terms.find_matches(tokens))
        return join_names(tokens, names)
