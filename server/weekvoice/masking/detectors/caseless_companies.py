"""Finds companies by rules that need no capitals, so that they cover dictated text."""

import re
from itertools import takewhile

from weekvoice.masking.detectors.company_words import (
    GENERIC_ENDING_PATTERNS,
    MAX_CASELESS_NAME_WORD_COUNT,
    MAX_VERB_DISTANCE,
    could_be_name_word,
    is_specific,
    is_unusual_noun,
)
from weekvoice.masking.detectors.cues import (
    ENGLISH_CLIENT_PREPOSITIONS,
    has_determiner,
    is_subject,
)
from weekvoice.masking.lexicon.entries import Prevalence
from weekvoice.masking.lexicon.index import get_frequency
from weekvoice.masking.lexicon.ordinary_words import is_german_adjective
from weekvoice.masking.lexicon.words import (
    COMMON_FREQUENCY,
    UNCOMMON_FREQUENCY,
)
from weekvoice.masking.tokens import Casing, Token, list_following_tokens, list_preceding_tokens

CONTACT_PREPOSITIONS = ("with", "from", "at", "mit", "bei", "von")
HUNGARIAN_TRADE_PATTERN = re.compile(
    r"..(?:zd[ae]|[ae]sz[ae]t|bolt|klub|szalon|muhely|studio|iroda)$"
)
# The cases for "with", "from" and "at".
HUNGARIAN_PARTNER_PATTERN = re.compile(r"(?:(?:v|n|(\w)\1[syz]?)[ae]l|tol)$")


def list_name_words_before(token: Token) -> list[Token]:
    """Nearest first."""
    tokens = list_preceding_tokens(token, MAX_CASELESS_NAME_WORD_COUNT)
    return list(takewhile(lambda item: item.next_key and could_be_name_word(item), tokens))


def list_name_words_after(token: Token) -> list[Token]:
    tokens = list_following_tokens(token, MAX_CASELESS_NAME_WORD_COUNT)
    return list(takewhile(lambda item: item.is_attached and could_be_name_word(item), tokens))


def match_introduced_name(token: Token) -> list[Token]:
    """Matches "a company called paper plane", "namens papierflieger" and "papírrepülő nevű"."""
    vocabulary = token.vocabulary
    if token.key not in vocabulary.naming_words:
        return []
    if token.word.language == "hu":
        return list_name_words_before(token)
    is_company = token.previous_key in vocabulary.company_cues | vocabulary.company_nouns
    has_article = token.previous is not None and token.previous.previous_key not in ("the", "")
    is_introduction = token.word.language == "de" or (is_company and has_article)
    return list_name_words_after(token) if is_introduction else []


def is_trade(token: Token) -> bool:
    stems = token.word.stems
    has_trade_ending = token.word.language == "hu" and any(
        map(HUNGARIAN_TRADE_PATTERN.search, stems)
    )
    return has_trade_ending or not token.vocabulary.company_nouns.isdisjoint(stems)


def is_less_common_name(token: Token) -> bool:
    return token.word.name == Prevalence.MAJOR and token.word.frequency < COMMON_FREQUENCY


def match_name_before_trade(token: Token) -> list[Token]:
    """Matches "sent to riverside dental" and "a szikra stúdióval"."""
    vocabulary = token.vocabulary
    if token.casing is not Casing.CASELESS or not is_trade(token):
        return []
    name = list_name_words_before(token)
    if not is_specific(name):
        return []
    last_word, cue = name[0].word, name[-1].previous_key
    if token.word.language == "hu":
        is_noun = not GENERIC_ENDING_PATTERNS["hu"].search(last_word.key)
        is_name = cue in ("a", "az") and is_noun and last_word.frequency < COMMON_FREQUENCY
    elif token.word.language == "de":
        name = name[:1]
        is_name = not (last_word.frequency or is_german_adjective(last_word.text))
    else:
        cue_lists = (ENGLISH_CLIENT_PREPOSITIONS, vocabulary.deal_cues, vocabulary.person_cues)
        is_client = cue == "to" or any(cue in cues for cues in cue_lists)
        is_name = (is_client or is_subject(token)) and any(
            is_unusual_noun(item) or is_less_common_name(item) for item in name
        )
    return [*name, token] if is_name else []


def match_contact_partner(token: Token) -> list[Token]:
    """Matches "retainer with mosaic" and "feedback von aufwind": a noun would have an article."""
    preposition = token.previous
    if preposition is None or token.previous_key not in CONTACT_PREPOSITIONS:
        return []
    if preposition.previous_key not in token.vocabulary.contact_words:
        return []
    if token.word.language == "de":
        return [token] if token.casing is not Casing.LOWER and is_unusual_noun(token) else []
    name = list_name_words_after(preposition)
    is_plural = any(item.key.endswith("s") for item in name)
    is_name = token.casing is Casing.CASELESS and not is_plural and any(map(is_unusual_noun, name))
    return name if is_name else []


def match_hungarian_contact_partner(token: Token) -> list[Token]:
    """Matches "visszajelzés jött a lendülettől"."""
    word = token.word
    if word.language != "hu" or word.frequency or not has_determiner(token):
        return []
    if token.casing is not Casing.CASELESS or not HUNGARIAN_PARTNER_PATTERN.search(token.key):
        return []
    neighbors = [*list_preceding_tokens(token, MAX_VERB_DISTANCE), *list_following_tokens(token, 1)]
    is_contact = any(item.key in token.vocabulary.contact_words for item in neighbors)
    is_everyday_noun = any(
        get_frequency(stem, "hu") >= UNCOMMON_FREQUENCY or stem in token.vocabulary.company_nouns
        for stem in word.stems
    )
    return [token] if is_contact and not is_everyday_noun and is_unusual_noun(token) else []


def has_client_verb(token: Token) -> bool:
    """The verb can come late in Hungarian, and after the German auxiliary "hat"."""
    vocabulary = token.vocabulary
    if token.word.language == "hu" or token.next_key == "hat":
        tokens = list_following_tokens(token, MAX_VERB_DISTANCE)
        return any(
            verb.key in vocabulary.deal_verbs or verb.key in vocabulary.client_verbs
            for verb in takewhile(lambda item: item.is_attached, tokens)
        )
    has_client_object = token.next is not None and token.next.next_key == "their"
    return token.next_key in vocabulary.client_verbs or (
        has_client_object and token.next_key.endswith("ed")
    )


def match_client_subject(token: Token) -> list[Token]:
    """Matches "orbit wants", "nachtigall hat gezahlt" and "a csalogány megint késve fizetett"."""
    if token.word.language == "hu":
        first = token.previous if token.previous_key in ("a", "az") else token
        is_bare = first is not None and first.is_sentence_start and len(token.word.stems) == 1
    else:
        is_bare = token.casing is not Casing.LOWER and not token.previous_key
    return [token] if is_bare and has_client_verb(token) and is_unusual_noun(token) else []


CASELESS_RULES = (
    match_introduced_name,
    match_name_before_trade,
    match_contact_partner,
    match_hungarian_contact_partner,
    match_client_subject,
)
