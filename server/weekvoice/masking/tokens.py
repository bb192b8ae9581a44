"""Splits a text into words, each with its language and with what its letter case reveals."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field
from enum import Enum, auto
from itertools import pairwise

import regex

from weekvoice.masking.folding import fold_word
from weekvoice.masking.lexicon.language import detect_language
from weekvoice.masking.lexicon.vocabulary import LANGUAGES, Vocabulary, load_vocabulary
from weekvoice.masking.lexicon.words import Word, get_word

# An apostrophe belongs to the word in O'Rourke and won't, but not in Anna's or we'll.
WORD_PATTERN = re.compile(
    r"(?P<link>(?:https?://|www\.)\S+)"
    r"|#(?P<hashtag>\w+)"
    r"|(?P<word>[^\W_]+(?:['’](?!(?:s|d|m|ll|re|ve)\b)[^\W_]+)?)(?:['’]\w{1,2}\b)?",
    re.IGNORECASE,
)
TAG_PART_PATTERN = regex.compile(r"\p{Lu}?\p{Ll}+|\p{Lu}+(?!\p{Ll})|\p{L}+|\d+")
SENTENCE_BREAK_PATTERN = re.compile(r"[^\w \u00a0,;&/()'’+%€$£#@.-]|\.\W|\s[-/]\s")
MAX_ACRONYM_LENGTH = 4
MIN_TITLE_CASE_SHARE = 0.9
TITLE_CASE_MINOR_WORDS = {
    *("a", "an", "the", "and", "or", "but", "of", "in", "on", "at", "to", "for", "from", "by"),
    *("with", "about", "as", "into", "per", "via", "vs", "re", "w", "x", "up", "off"),
}


class Casing(Enum):
    LOWER = auto()  # Lower case in a sentence that has capitals elsewhere.
    CASELESS = auto()  # In a passage that is all lower case or all capitals.
    EXPECTED_CAPITAL = auto()  # At a sentence's start, in Title Case, or anywhere in German.
    MARKED_CAPITAL = auto()  # Capitalized where an ordinary word would not be.
    ACRONYM = auto()


CAPITALIZED_CASINGS = (Casing.EXPECTED_CAPITAL, Casing.MARKED_CAPITAL)


@dataclass(slots=True, eq=False)
class Token:
    """`gap` is the text between the previous token and this one."""

    start: int
    end: int
    text: str
    key: str
    gap: str
    is_in_tag: bool
    is_sentence_start: bool = False
    is_protected: bool = False
    previous: "Token | None" = field(default=None, repr=False)
    next: "Token | None" = field(default=None, repr=False)
    casing: Casing = field(init=False)
    word: Word = field(init=False)
    vocabulary: Vocabulary = field(init=False, repr=False)

    @property
    def is_capitalized(self) -> bool:
        return self.casing in CAPITALIZED_CASINGS

    @property
    def is_attached(self) -> bool:
        """Whether only a space or a hyphen separates this token from the previous one."""
        return self.gap in (" ", "-", "\u00a0", "  ", "") and self.previous is not None

    @property
    def previous_key(self) -> str:
        """The previous word of the same clause, or an empty string."""
        is_same_clause = not self.is_sentence_start and "," not in self.gap
        return self.previous.key if self.previous and is_same_clause else ""

    @property
    def next_key(self) -> str:
        return self.next.key if self.next and self.next.is_attached else ""


def find_word_ranges(text: str) -> Iterator[tuple[int, int, bool]]:
    """Yields start, end and whether the word is a part of a hashtag or a link."""
    for match in WORD_PATTERN.finditer(text):
        if match["word"]:
            yield *match.span("word"), False
        else:
            for part in TAG_PART_PATTERN.finditer(text, *match.span()):
                yield *part.span(), True


def starts_sentence(token: Token) -> bool:
    previous = token.previous
    if previous is None:
        return True
    if token.gap == ". ":
        vocabulary = load_vocabulary(*LANGUAGES)
        is_initial = len(previous.text) == 1 and previous.text.isalpha()
        return not (is_initial or previous.key in vocabulary.titles)
    return token.gap != " " and bool(SENTENCE_BREAK_PATTERN.search(token.gap))


def split_sentences(tokens: Sequence[Token]) -> list[list[Token]]:
    sentences: list[list[Token]] = []
    for token in tokens:
        token.is_sentence_start = starts_sentence(token)
        if token.is_sentence_start:
            sentences.append([])
        sentences[-1].append(token)
    return sentences


def is_title_case(sentence: Sequence[Token]) -> bool:
    initials = [
        token.text[0]
        for token in sentence
        if token.text.isalpha() and token.key not in TITLE_CASE_MINOR_WORDS
    ]
    return sum(map(str.isupper, initials)) >= MIN_TITLE_CASE_SHARE * len(initials)


def is_in_upper_case_passage(token: Token) -> bool:
    return any(
        neighbor and len(neighbor.text) > 1 and neighbor.text.isalpha() and neighbor.text.isupper()
        for neighbor in (token.previous, token.next)
    )


def assign_casing(sentence: Sequence[Token], language: str) -> None:
    letters = "".join(token.text for token in sentence)
    is_caseless = letters.islower() or (letters.isupper() and len(sentence) > 1)
    expects_capitals = language == "de" or (language == "en" and is_title_case(sentence))
    for token in sentence:
        if is_caseless:
            token.casing = Casing.CASELESS
        elif not token.text[0].isupper():
            token.casing = Casing.LOWER
        elif token.text.isupper() and len(token.text) > 1:
            is_word = len(token.text) > MAX_ACRONYM_LENGTH or is_in_upper_case_passage(token)
            token.casing = Casing.CASELESS if is_word else Casing.ACRONYM
        elif expects_capitals or token.is_sentence_start or token.is_in_tag:
            token.casing = Casing.EXPECTED_CAPITAL
        else:
            token.casing = Casing.MARKED_CAPITAL


def tokenize_text(text: str, default_language: str) -> list[Token]:
    tokens: list[Token] = []
    for start, end, is_in_tag in find_word_ranges(text):
        gap = text[tokens[-1].end if tokens else 0 : start]
        tokens.append(
            Token(start, end, text[start:end], fold_word(text[start:end]), gap, is_in_tag)
        )
    for previous, token in pairwise(tokens):
        previous.next, token.previous = token, previous
    text_language = detect_language((token.key for token in tokens), default_language)
    for sentence in split_sentences(tokens):
        language = detect_language((token.key for token in sentence), text_language)
        for token in sentence:
            token.word = get_word(token.text.lower().replace("’", "'"), language)
            token.vocabulary = load_vocabulary(language)
        assign_casing(sentence, language)
    return tokens


def list_following_tokens(token: Token, max_count: int) -> list[Token]:
    tokens: list[Token] = []
    while token.next and len(tokens) < max_count:
        token = token.next
        tokens.append(token)
    return tokens


def list_preceding_tokens(token: Token, max_count: int) -> list[Token]:
    """Nearest first."""
    tokens: list[Token] = []
    while token.previous and len(tokens) < max_count:
        token = token.previous
        tokens.append(token)
    return tokens
