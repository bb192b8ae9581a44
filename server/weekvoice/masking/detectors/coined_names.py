"""Finds rare words that serve as a company's name, by their form and their position."""

import re

from weekvoice.masking.detectors.company_words import (
    MAX_SHORT_NAME_LENGTH,
    is_unusual_noun,
)
from weekvoice.masking.detectors.cues import has_determiner
from weekvoice.masking.tokens import Casing, Token

PLAIN_ARTICLES = ("the", "a", "an", "der", "die", "dem", "den", "ein", "eine", "az", "egy")
DEFINITE_ARTICLES = {"en": ("the",), "hu": ("a", "az")}
PROJECT_NOUNS = ("project", "projekt", "projektet", "deal", "dealt", "account", "pitch")
# The last parts of compounds that name companies more often than goods or tasks.
COINED_NAME_PATTERNS = {
    "en": re.compile(
        r"...(?:side|view|field|bridge|brook|gate|stone|point|crest|haven|dale|ridge|top|works|bird)$"
    ),
    "de": re.compile(
        r"...(?:blick|stern|schein|glanz|feuer|wind|quelle?|gluck|zauber|traum|schmiede|werk|hof"
        r"|insel|oase|perle|nest|tal|eck|bogen|sprung|fuchs|vogel|linde|birke|gold|grun)$"
    ),
    "hu": re.compile(
        r"..(?:feny|sugar|csillag|varazs|liget|sziget|kucko|zug|sarok|feszek|volgy|hegy|var|hid)$"
    ),
}


def match_coined_compound(token: Token) -> list[Token]:
    """Matches "Seeblick" and "Foltvarázs" without an article."""
    word = token.word
    if word.frequency or token.casing is Casing.LOWER or token.is_in_tag or has_determiner(token):
        return []
    is_coined = COINED_NAME_PATTERNS[word.language].search(token.key)
    return [token] if is_coined and is_unusual_noun(token) else []


def match_bracketed_name(token: Token) -> list[Token]:
    """Matches "Rehearsal (Nimbus)" and "[Nimbus] Draft 3"."""
    if token.word.frequency or not (token.is_capitalized and token.gap.endswith(("(", "["))):
        return []
    is_alone = token.next is None or token.next.gap.startswith((")", "]"))
    is_short = len(token.key) <= MAX_SHORT_NAME_LENGTH
    return [token] if is_alone and is_short and is_unusual_noun(token) else []


def match_apposition(token: Token) -> list[Token]:
    """Matches "new client sunrise", "unser Kunde, Granit," and "új ügyfél a napkelte"."""
    cue = token.previous
    if cue and token.word.language == "hu" and cue.key in ("a", "az"):
        cue = cue.previous
    if cue is None or cue.key not in token.vocabulary.company_cues or token.is_sentence_start:
        return []
    # An article or a plural introduces no name: "the client survey", "warum Kunden Klartext mögen".
    is_introduced = cue.previous_key not in PLAIN_ARTICLES and cue.key != "kunden"
    is_name = is_introduced and token.casing is not Casing.LOWER and is_unusual_noun(token)
    return [token] if is_name else []


def match_project_name(token: Token) -> list[Token]:
    """Matches "the lighthouse project", "das projekt leuchtturm" and "a mozaik projekt"."""
    if token.word.language == "de":
        is_project = token.previous_key in PROJECT_NOUNS
    else:
        is_project = (
            token.next_key in PROJECT_NOUNS
            and token.previous_key in DEFINITE_ARTICLES[token.word.language]
        )
    is_name = is_project and token.casing is not Casing.LOWER and is_unusual_noun(token)
    return [token] if is_name else []


COINED_NAME_RULES = (
    match_coined_compound,
    match_bracketed_name,
    match_apposition,
    match_project_name,
)
