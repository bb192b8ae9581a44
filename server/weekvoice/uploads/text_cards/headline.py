"""Reduces a post to the words that its text card shows."""

import textwrap
import unicodedata

import regex

from weekvoice.uploads.errors import TextCardEmptyError, TextCardScriptError
from weekvoice.uploads.text_cards.font import get_font_characters

PREFERRED_HEADLINE_LENGTH = 90
MAX_HEADLINE_LENGTH = 180
URL_PATTERN = regex.compile(r"https?://\S+")
# Searches backward from the end of the line.
TRAILING_HASHTAGS_PATTERN = regex.compile(r"(?:(?:^| )#\p{L}\w*)+$", regex.REVERSE)
# A full stop counts only after five letters, which excludes "Dr.", "inkl." and "3. März".
SENTENCE_END_PATTERN = regex.compile(r"(?:\p{L}{5}\.|[!?])(?= \p{Lu})")


def convert_character(character: str) -> str:
    """Turns styled letters such as 𝗔 into plain ones, and drops symbols that the font lacks."""
    if character in get_font_characters() or character.isspace():
        return character
    plain_text = unicodedata.normalize("NFKC", character)
    is_drawable = set(plain_text) <= get_font_characters()
    if is_drawable or plain_text.isalnum():
        return plain_text
    return "-" if unicodedata.category(character) == "Pd" else " "


def clean_line(line: str) -> str:
    line = URL_PATTERN.sub("", unicodedata.normalize("NFC", line))
    line = " ".join("".join(map(convert_character, line)).split())
    line = regex.sub(r" (?=[.,!?](?: |$))", "", line)
    return TRAILING_HASHTAGS_PATTERN.sub("", line)


def shorten_line(line: str) -> str:
    """Ends a long `line` after a sentence or, failing that, after a word."""
    if len(line) > PREFERRED_HEADLINE_LENGTH:
        ends = [*(match.end() for match in SENTENCE_END_PATTERN.finditer(line)), len(line)]
        fitting_ends = [end for end in ends if end <= PREFERRED_HEADLINE_LENGTH]
        line = line[: max(fitting_ends, default=ends[0])]
    return textwrap.fill(line, MAX_HEADLINE_LENGTH, max_lines=1, placeholder="…")


def has_words(text: str) -> bool:
    return any(character.isalnum() for character in text)


def build_headline(text: str) -> str:
    opening_line = next(filter(has_words, map(clean_line, text.splitlines())), "")
    return shorten_line(opening_line)


def extract_headline(text: str) -> str:
    """Like `build_headline`, but refuses a headline that cannot be drawn."""
    headline = build_headline(text)
    if not has_words(headline):
        raise TextCardEmptyError("text has no words other than links and hashtags")
    if not set(headline) <= get_font_characters():
        raise TextCardScriptError("the opening line has letters that the font does not contain")
    return headline
