"""Normal forms under which differently typed texts compare equal."""

import re
import unicodedata
from functools import lru_cache

# Soft hyphen, zero-width space, directional marks, word joiner and byte order mark.
INVISIBLE_CHARACTER_PATTERN = re.compile("[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]")
NON_ASCII_PATTERN = re.compile(r"[^\x00-\x7f]")
# Characters that have no Unicode decomposition.
ASCII_EQUIVALENTS = dict(zip("øłđı’‘´‐‑–—−", "oldi'''-----", strict=True))


def normalize_text(text: str) -> str:
    """Returns `text` in NFC, without invisible characters that would split a word."""
    return unicodedata.normalize("NFC", INVISIBLE_CHARACTER_PATTERN.sub("", text))


@lru_cache(maxsize=4096)
def fold_character(character: str) -> str:
    if equivalent := ASCII_EQUIVALENTS.get(character.lower()):
        return equivalent
    if unicodedata.category(character) in ("So", "No"):
        return character
    return unicodedata.normalize("NFKD", character)[0].lower()


def fold_text(text: str) -> str:
    """Returns `text` in lower case without accents. Each character keeps its index."""
    return NON_ASCII_PATTERN.sub(lambda match: fold_character(match[0]), text).lower()


def fold_word(word: str) -> str:
    """Like `fold_text`, and also spells `ß` as `ss`, which changes the length."""
    return word.lower() if word.isascii() else fold_text(word).replace("ß", "ss")
