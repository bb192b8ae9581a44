"""Finds the client in a deal name, a calendar title or a mail subject."""

from itertools import takewhile

from weekvoice.masking.detectors.company_words import (
    MAX_SHORT_NAME_LENGTH,
    is_generic,
    is_lead_in,
    is_specific,
    is_unusual_noun,
    list_capitalized_run,
)
from weekvoice.masking.detectors.cues import (
    TITLE_SEPARATORS,
    ends_phrase,
)
from weekvoice.masking.lexicon.ordinary_words import is_german_adjective
from weekvoice.masking.lexicon.words import (
    RARE_FREQUENCY,
)
from weekvoice.masking.tokens import Casing, Token, list_following_tokens

MAX_CONTRACT_NOUN_DISTANCE = 3


def is_contract_noun(token: Token) -> bool:
    return token.key.endswith(tuple(token.vocabulary.contract_nouns))


def match_deal_name(token: Token) -> list[Token]:
    """Matches the rare first word of "Kupferdraht - Wartungsvertrag"."""
    if not (token.is_sentence_start and token.is_capitalized) or is_contract_noun(token):
        return []
    description = takewhile(
        lambda item: item.key not in item.vocabulary.function_words and "," not in item.gap,
        list_following_tokens(token, MAX_CONTRACT_NOUN_DISTANCE),
    )
    is_deal = token.word.frequency < RARE_FREQUENCY and any(map(is_contract_noun, description))
    is_name = is_deal and is_specific([token]) and not is_lead_in(token)
    return [token] if is_name and not is_german_adjective(token.word.text) else []


def match_deal_outcome(token: Token) -> list[Token]:
    """Matches "Closed Won: Lighthouse"."""
    outcome = token.previous
    if outcome is None or outcome.key not in token.vocabulary.deal_outcomes:
        return []
    run = list(takewhile(lambda item: not is_generic(item), list_capitalized_run(token)))
    return run if token.gap.strip() in TITLE_SEPARATORS and is_specific(run) else []


def match_deal_object(token: Token) -> list[Token]:
    """Matches "invoice bramble" and "Verlängerungsgespräch - Kobalt"."""
    cue, vocabulary = token.previous, token.vocabulary
    if cue is None or token.gap.strip() not in ("", *TITLE_SEPARATORS) or token.gap == "-":
        return []
    if token.casing is Casing.LOWER or len(token.key) > MAX_SHORT_NAME_LENGTH:
        return []
    # A Hungarian object would have an article.
    is_object = token.is_capitalized or token.word.language != "hu"
    is_cued = is_object and (cue.key in vocabulary.deal_cues or is_contract_noun(cue))
    return [token] if is_cued and ends_phrase(token) and is_unusual_noun(token) else []


def match_venue(token: Token) -> list[Token]:
    """Matches "Training @ Monarch"."""
    if token.gap != " @ " or not is_unusual_noun(token):
        return []
    return list_capitalized_run(token)


DEAL_NAME_RULES = (match_deal_name, match_deal_outcome, match_deal_object, match_venue)
