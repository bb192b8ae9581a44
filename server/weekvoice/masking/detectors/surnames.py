"""Recognizes a common surname that is also an ordinary word where it labels a client's job."""

from weekvoice.masking.detectors.cues import ENGLISH_CLIENT_PREPOSITIONS, has_determiner, is_cue
from weekvoice.masking.lexicon.entries import Prevalence
from weekvoice.masking.lexicon.ordinary_words import is_german_adjective
from weekvoice.masking.lexicon.words import (
    COMMON_FREQUENCY,
    RARE_FREQUENCY,
    VERY_COMMON_FREQUENCY,
)
from weekvoice.masking.tokens import Casing, Token


def precedes_client_matter(token: Token) -> bool:
    """Matches "King wedding" and "Király esküvő"."""
    max_frequency = VERY_COMMON_FREQUENCY if token.is_capitalized else COMMON_FREQUENCY
    if token.next is None or not token.next_key or token.word.frequency >= max_frequency:
        return False
    return not token.vocabulary.client_matters.isdisjoint(token.next.word.stems)


def is_english_family_name(token: Token) -> bool:
    """Matches "the coopers" and "for the bakers"."""
    word = token.word
    if token.previous is None or token.previous_key != "the" or len(word.stems) == 1:
        return False
    is_client = token.previous.previous_key in ENGLISH_CLIENT_PREPOSITIONS
    return not word.frequency or (is_client and word.frequency < RARE_FREQUENCY)


def follows_german_noun(token: Token) -> bool:
    """Matches "Hochzeit König": two ordinary nouns would be written as one word."""
    noun = token.previous
    if noun is None or token.gap != " " or not (token.is_capitalized and noun.text[0].isupper()):
        return False
    return (
        token.word.language == "de"
        and bool(token.word.uninflected_name)
        and noun.word.frequency < COMMON_FREQUENCY
        and not (has_determiner(noun) or is_german_adjective(noun.word.text))
    )


def is_client_surname(token: Token) -> bool:
    word = token.word
    if word.surname < Prevalence.MAJOR or token.casing is Casing.LOWER or token.is_in_tag:
        return False
    is_generic = word.is_reserved or is_cue(token) or token.key in token.vocabulary.business_words
    if is_generic or word.place > word.name:
        return False
    return (
        precedes_client_matter(token) or is_english_family_name(token) or follows_german_noun(token)
    )
