"""Countable properties of one post's text."""

from dataclasses import dataclass

import regex

from weekvoice.masking.placeholders import PLACEHOLDER_PATTERN

URL_PATTERN = regex.compile(r"https?://\S+")
HASHTAG_PATTERN = regex.compile(r"(?<![\w&])#\d*+\p{L}\w*")
WORD_PATTERN = regex.compile(r"\p{L}[\p{L}\p{M}\d'’-]*")
# One grapheme cluster each, so a flag or a family counts once.
EMOJI_PATTERN = regex.compile(r"(?=\p{Emoji_Presentation}|\p{Emoji}\uFE0F)\X")
# A period after a digit marks an ordinal in German and Hungarian.
SENTENCE_END_PATTERN = regex.compile(r"(?:(?<!\b\d{1,2})\.|[!?…])(?=\s)|\n")
DASH_PATTERN = regex.compile(r"—| – ")


@dataclass(frozen=True)
class TextFeatures:
    word_count: int
    sentence_count: int
    line_count: int
    emoji_count: int
    hashtag_count: int
    question_count: int
    exclamation_count: int
    dash_count: int


def extract_prose(text: str) -> str:
    """Returns `text` without links, hashtags and placeholders."""
    return PLACEHOLDER_PATTERN.sub("", HASHTAG_PATTERN.sub("", URL_PATTERN.sub("", text)))


def list_words(text: str) -> list[str]:
    return WORD_PATTERN.findall(extract_prose(text))


def measure_text(text: str) -> TextFeatures:
    prose = extract_prose(text)
    sentences = SENTENCE_END_PATTERN.split(prose)
    return TextFeatures(
        word_count=len(WORD_PATTERN.findall(prose)),
        sentence_count=sum(bool(WORD_PATTERN.search(sentence)) for sentence in sentences),
        line_count=sum(bool(line.strip()) for line in prose.splitlines()),
        emoji_count=0 if text.isascii() else len(EMOJI_PATTERN.findall(text)),
        hashtag_count=len(HASHTAG_PATTERN.findall(URL_PATTERN.sub("", text))),
        question_count=prose.count("?"),
        exclamation_count=prose.count("!"),
        dash_count=len(DASH_PATTERN.findall(prose)),
    )
