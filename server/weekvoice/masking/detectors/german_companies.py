"""Finds German companies, whose capitals look like those of any noun."""

import re

from weekvoice.masking.detectors.company_words import (
    is_specific,
    is_unusual_noun,
    list_capitalized_run,
)
from weekvoice.masking.detectors.cues import (
    GERMAN_ADJECTIVE_ENDINGS,
    has_determiner,
    is_subject,
)
from weekvoice.masking.lexicon.ordinary_words import is_german_adjective
from weekvoice.masking.lexicon.words import (
    COMMON_FREQUENCY,
    UNCOMMON_FREQUENCY,
)
from weekvoice.masking.tokens import Casing, Token, list_preceding_tokens

# These adjectives are capitalized in fixed terms: Künstliche Intelligenz, Soziale Medien.
CLASSIFYING_ADJECTIVE_PATTERN = re.compile(r"(?:lich|sch|al|iv|ell|ar|ig|st)e[mnrs]?$")
GERMAN_NAME_PREPOSITIONS = ("zum", "zur", "am")
GERMAN_TRADE_PREFIX_PATTERN = re.compile(
    r"(?:erei|praxis|kanzlei|.buro|.haus|.heim|residenz|hotel|studio|.schule|.zentrum|klinik|salon"
    r"|.laden|.halle|[ck]lub|werkstatt|.betrieb|verein|agentur|boutique|galerie)$"
)
GERMAN_TRADE_SUFFIX_PATTERN = re.compile(
    r"...(?<!auf)(?<!aus)(?<!ein)(?<!neu)(?<!um)(?<!ab)(?<!an)(?:bau|bedarf|technik|handel|werke?|transporte)$"
)


def match_german_subject(token: Token) -> list[Token]:
    """Matches "Leuchtturm Recht will": two ordinary nouns would be written as one word."""
    is_noun = not token.key.endswith(GERMAN_ADJECTIVE_ENDINGS)
    is_uncommon = token.word.frequency < UNCOMMON_FREQUENCY
    if not (token.word.language == "de" and token.is_sentence_start and is_noun and is_uncommon):
        return []
    run = [] if token.key in token.vocabulary.company_prefixes else list_capitalized_run(token)
    is_spaced = len(run) > 1 and run[1].gap == " "
    return run if is_spaced and is_specific(run) and is_subject(run[-1]) else []


def match_german_adjective_name(token: Token) -> list[Token]:
    """Matches "bei Goldene Ernte": an ordinary adjective would be in lower case."""
    if token.word.language != "de" or not token.is_capitalized or has_determiner(token):
        return []
    run = list_capitalized_run(token)
    if len(run) < 2 or token.is_sentence_start or CLASSIFYING_ADJECTIVE_PATTERN.search(token.key):
        return []
    is_unusual = token.word.frequency < COMMON_FREQUENCY and is_specific(run)
    return run if is_unusual and is_german_adjective(token.word.text) else []


def match_german_inn_name(token: Token) -> list[Token]:
    """Matches "Gasthaus zum Hirschen" and "Apotheke am Stadtpark"."""
    preposition = token.previous
    if preposition is None or token.previous_key not in GERMAN_NAME_PREPOSITIONS:
        return []
    if preposition.previous_key not in token.vocabulary.company_prefixes:
        return []
    run = list_capitalized_run(token)
    is_name = preposition.is_capitalized or len(run) > 1 or token.word.name
    return [preposition, *run] if is_name and is_specific(run) else []


def match_german_trade(token: Token) -> list[Token]:
    """Matches "Seniorenresidenz Wiesenblick" and "Burg Gerüstbau" by the compound's last part."""
    first = token.previous
    if token.word.language != "de" or first is None or token.gap != " ":
        return []
    if GERMAN_TRADE_PREFIX_PATTERN.search(first.key):
        if token.casing is Casing.CASELESS:
            is_location = any(item.key in ("in", "im") for item in list_preceding_tokens(first, 2))
            return [token] if is_unusual_noun(token) and not is_location else []
        is_name = token.word.frequency < UNCOMMON_FREQUENCY or bool(token.word.name)
        return list_capitalized_run(token) if is_name and is_specific([token]) else []
    if not (first.is_capitalized and token.is_capitalized):
        return []
    is_trade = GERMAN_TRADE_SUFFIX_PATTERN.search(token.key) and is_specific([first])
    return [first, token] if is_trade and not is_german_adjective(first.word.text) else []


GERMAN_RULES = (
    match_german_subject,
    match_german_adjective_name,
    match_german_inn_name,
    match_german_trade,
)
