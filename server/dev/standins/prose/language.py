import re

from weekvoice.masking.folding import fold_word
from weekvoice.masking.lexicon.language import detect_language
from weekvoice.masking.placeholders import PLACEHOLDER_PATTERN


def detect_text_language(text: str, default_language: str) -> str:
    words = re.findall(r"\w+", fold_word(PLACEHOLDER_PATTERN.sub("", text)))
    return detect_language(words, default_language)
