"""Matches the workspace's own terms, in time that does not depend on their number."""

import re
from collections.abc import Iterable, Iterator, Sequence
from functools import lru_cache

from weekvoice.masking.detectors.cues import has_person_cue
from weekvoice.masking.folding import fold_word, normalize_text
from weekvoice.masking.lexicon.index import get_entry
from weekvoice.masking.lexicon.inflection import list_stems
from weekvoice.masking.lexicon.vocabulary import LANGUAGES, load_vocabulary
from weekvoice.masking.lexicon.words import (
    COMMON_FREQUENCY,
    MAX_CACHED_WORD_COUNT,
    RARE_FREQUENCY,
    UNCOMMON_FREQUENCY,
    Category,
    Word,
)
from weekvoice.masking.tokens import Casing, Token, find_word_ranges

Phrase = tuple[str, ...]

UMLAUT_DIGRAPH_PATTERN = re.compile(r"(?<=[aou])e")
MAX_DISTINCTIVE_FREQUENCIES = {
    Casing.LOWER: RARE_FREQUENCY,
    Casing.CASELESS: UNCOMMON_FREQUENCY,
    Casing.EXPECTED_CAPITAL: COMMON_FREQUENCY,
}


def reduce_umlauts(key: str) -> str:
    """Makes Mueller equal to the folded Müller."""
    return UMLAUT_DIGRAPH_PATTERN.sub("", key) if len(key) > 4 else key


def split_term(term: str) -> Phrase:
    term = normalize_text(term)
    return tuple(fold_word(term[start:end]) for start, end, _ in find_word_ranges(term))


@lru_cache(maxsize=MAX_CACHED_WORD_COUNT)
def list_word_forms(word: Word) -> tuple[str, ...]:
    """Hungarian endings count in any text, unless they turn the term into a frequent word."""
    stems = word.stems
    if word.language != "hu" and not word.frequency:
        stems = [*stems, *list_stems(word.key, "hu")]
    return tuple(map(reduce_umlauts, stems))


class PhraseIndex:
    """Ignores case, accents, punctuation, missing spaces and the last word's ending."""

    def __init__(self, phrases: Iterable[Phrase]) -> None:
        self.phrases: set[str] = set()
        self.prefixes: set[str] = set()
        for phrase in phrases:
            keys = [reduce_umlauts(key) for key in phrase]
            self.phrases.update((" ".join(keys), reduce_umlauts("".join(phrase))))
            self.prefixes.update(" ".join(keys[:count]) + " " for count in range(1, len(keys)))

    def find_matches(self, tokens: Sequence[Token]) -> Iterator[Sequence[Token]]:
        if not self.phrases:
            return
        token_forms = [list_word_forms(token.word) for token in tokens]
        for start in range(len(tokens)):
            prefix = ""
            for end in range(start, len(tokens)):
                if any(prefix + form in self.phrases for form in token_forms[end]):
                    yield tokens[start : end + 1]
                prefix += f"{token_forms[end][0]} "
                if prefix not in self.prefixes:
                    break


def remove_affixes(phrase: Phrase) -> Phrase:
    """Drops leading titles and articles and trailing legal forms."""
    vocabulary = load_vocabulary(*LANGUAGES)
    while len(phrase) > 1 and phrase[-1] in vocabulary.legal_forms:
        phrase = phrase[:-1]
    while len(phrase) > 1 and (phrase[0] in vocabulary.titles or phrase[0] == "the"):
        phrase = phrase[1:]
    return phrase


def list_short_forms(phrase: Phrase) -> Phrase:
    """A person goes by any of their names, and a company by its first word."""
    is_person = any(get_entry(key).given_name for key in phrase[:1] + phrase[-1:])
    return phrase if is_person else phrase[:1]


def is_distinctive(token: Token) -> bool:
    """Whether `token`, which equals the short form of a known name, refers to that name."""
    word = token.word
    if word.is_reserved or word.key in token.vocabulary.company_nouns:
        return False
    if not word.is_ordinary or token.casing in (Casing.MARKED_CAPITAL, Casing.ACRONYM):
        return True
    if token.casing is not Casing.LOWER and has_person_cue(token):
        return True
    return word.frequency < MAX_DISTINCTIVE_FREQUENCIES[token.casing]


class KnownNameIndex:
    """People and companies from the sources, which texts rarely spell out in full."""

    def __init__(self, names: Iterable[str]) -> None:
        full_names = set(map(split_term, names))
        core_names = set(map(remove_affixes, full_names))
        self.phrases = PhraseIndex(name for name in full_names | core_names if len(name) > 1)
        self.parts = {reduce_umlauts(key) for name in core_names for key in name}
        self.short_forms = {
            reduce_umlauts(key) for name in core_names for key in list_short_forms(name)
        }

    def find_tokens(self, tokens: Sequence[Token]) -> Iterator[Token]:
        if not self.parts:
            return
        for match in self.phrases.find_matches(tokens):
            if not all(token.word.is_reserved or token.is_protected for token in match):
                yield from match
        yield from filter(self.is_name_part, tokens)

    def is_name_part(self, token: Token) -> bool:
        forms = list_word_forms(token.word)
        if self.parts.isdisjoint(forms) or token.is_protected:
            return False
        if len(token.key) < 2 or token.key.isdigit():
            return False
        if not self.short_forms.isdisjoint(forms):
            is_city = token.word.category is Category.PLACE and not token.word.name
            return is_distinctive(token) and not (is_city and token.word.frequency)
        return token.word.category in (Category.NAME, Category.UNKNOWN)


class WholeNameIndex:
    """Names whose single words say nothing: the brand Leadership Lab must not hide a topic."""

    def __init__(self, names: Iterable[str]) -> None:
        self.phrases = PhraseIndex(remove_affixes(split_term(name)) for name in names)

    def find_tokens(self, tokens: Sequence[Token]) -> Iterator[Token]:
        for match in self.phrases.find_matches(tokens):
            is_allowed = all(token.is_protected for token in match)
            if not is_allowed and (len(match) > 1 or is_distinctive(match[0])):
                yield from match
