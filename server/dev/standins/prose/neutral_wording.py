"""Words a masked text without its placeholders, as the prompt asks of a real model."""

import re

from weekvoice.masking.placeholders import PLACEHOLDER_PATTERN

SENTENCE_END_PATTERN = re.compile(r"(?<=[^\d\s][.!?])\s+|\s*\n\s*")
TITLE = r"\b(?:mrs?|ms|dr|prof|frau|herrn?|familie|firma)\.? "
ONE_CLIENT = rf"(?:{TITLE})*\[CLIENT(?:_\d+)?\](?: úr\b)?"
# A person and their company, as in "[CLIENT] from [CLIENT_2]", count as one client.
CLIENT = rf"{ONE_CLIENT}(?:,? (?:(?:from|at|of|and|von|von der|bei|und|és) )?{ONE_CLIENT})*"
AMOUNT = r"\[AMOUNT(?:_\d+)?\]"
HUNGARIAN_CLIENT = rf"(?:\baz? )?{CLIENT}-?"
# Masking hides a Hungarian name with its case ending. A verb of the same clause implies it.
DATIVE_CLAUSE = r"(?=[^,.!?]*(?:küldt|írt|mondt|adt|mutatt|segített)(?:[ae]m|[uü]nk)\b)"
COMITATIVE_CLAUSE = r"(?=[^,.!?]*t(?:[ae]m|[uü]nk)\b)"

REPLACEMENTS = {
    "en": [
        (rf"\b(?:an?|the|our) (?:client )?{CLIENT}|{CLIENT}", "a client"),
        (rf",? (?:for|worth|at|of) {AMOUNT}|(?<=\ba) {AMOUNT}|(?<=\bthe) {AMOUNT}", ""),
        (rf"\s*[,:–(-]\s*{AMOUNT}\)?", ""),
        (AMOUNT, "a fair sum"),
    ],
    "de": [
        (rf"\b(mit|bei|von|zu|nach) (?:der |dem )?{CLIENT}", r"\1 einem Kunden"),
        (rf"\b(für|an|über|ohne) (?:die |den )?{CLIENT}", r"\1 einen Kunden"),
        # Before a noun it can be a genitive, whose article depends on the gender of that noun.
        (rf"{CLIENT}s?(?= (?-i:[A-ZÄÖÜ]))", "[…]"),
        (rf"(?:\b(?:die|der) )?{CLIENT}s?", "ein Kunde"),
        (rf", (Auftrag|Angebot|Projekt|Vertrag) (?:für|über) {AMOUNT}(?=\.|$)", r", dazu ein \1"),
        (rf",? (?:für|über|im Wert von) {AMOUNT}|\s*[,:–(-]\s*{AMOUNT}\)?", ""),
        (AMOUNT, "eine faire Summe"),
    ],
    "hu": [
        # The period of "Kft." does not end the sentence.
        (rf"({CLIENT})\.(?=-|(?: {AMOUNT})? (?-i:[a-záéíóöőúüű]))", r"\1"),
        (rf"{HUNGARIAN_CLIENT}n[ae]k\b", "egy ügyfélnek"),
        (rf"{HUNGARIAN_CLIENT}n[áé]l\b", "egy ügyfélnél"),
        (rf"{HUNGARIAN_CLIENT}t[óő]l\b", "egy ügyféltől"),
        (rf"{HUNGARIAN_CLIENT}\w{{0,2}}[ae]l\b", "egy ügyféllel"),
        (rf"{HUNGARIAN_CLIENT}\w?t\b", "egy ügyfelet"),
        (rf"{HUNGARIAN_CLIENT}{DATIVE_CLAUSE}", "egy ügyfélnek"),
        (rf"{HUNGARIAN_CLIENT}{COMITATIVE_CLAUSE}", "egy ügyféllel"),
        (rf"(?:^|(?<=[.!?,] )){HUNGARIAN_CLIENT}\w*", "egy ügyfél"),
        # Inside a sentence, "with" is the likeliest ending.
        (rf"{HUNGARIAN_CLIENT}\w*", "egy ügyféllel"),
        (rf"\s*[,:–(]?\s*{AMOUNT}-?\w*\)?(?: értékben)?", ""),
    ],
}


def list_neutral_sentences(text: str, language: str) -> list[str]:
    """Omits the sentences that hold contact details or other placeholders with no neutral words."""
    for pattern, replacement in REPLACEMENTS[language]:
        text = re.sub(pattern, replacement, text, flags=re.IGNORECASE)
    return [
        sentence[0].upper() + sentence[1:] + ("." if sentence[-1].isalnum() else "")
        for sentence in SENTENCE_END_PATTERN.split(text.strip())
        if sentence and not PLACEHOLDER_PATTERN.search(sentence)
    ]
