"""Delimits the words that could form a company's name."""

import re
from collections.abc import Sequence

from weekvoice.masking.detectors.cues import (
    is_cue,
)
from weekvoice.masking.detectors.name_parts import continues_name
from weekvoice.masking.lexicon.ordinary_words import is_german_adjective
from weekvoice.masking.lexicon.words import (
    UNCOMMON_FREQUENCY,
)
from weekvoice.masking.tokens import Casing, Token, list_following_tokens, list_preceding_tokens

MAX_NAME_WORD_COUNT = 5
MAX_CASELESS_NAME_WORD_COUNT = 2
MAX_VERB_DISTANCE = 6
# A longer word is usually a descriptive compound.
MAX_SHORT_NAME_LENGTH = 10
# Compounds and endings make ordinary German and Hungarian words rarer than English ones.
MAX_UNUSUAL_FREQUENCIES = {"en": UNCOMMON_FREQUENCY, "de": 3.8, "hu": 3.8}
# Plurals, adjectives, participles, jobs and tasks: suppliers, Steuerberater, Badumbau, könyvelő.
GENERIC_ENDING_PATTERNS = {
    "en": re.compile(r"(?:[^isu]s|[eo]r|ian|ed|ly|al)$"),
    "de": re.compile(
        r"(?:e[nr]|ern|[^e]in|[^asu]s|eur|[ae]nt|ekt|erei|arzt|amt|team|anwalt|graf"
        r"|bau|arbeit|kurs|plan|pflicht|pflege|schutz)$"
    ),
    "hu": re.compile(r"(?:[isou]|[aeoun]k|bb|[tl]t|l[ae]n|[aeo]m|[ae]sz|barat)$"),
}


def is_generic(token: Token) -> bool:
    vocabulary = token.vocabulary
    return token.word.is_reserved or any(
        token.key in words
        for words in (vocabulary.business_words, vocabulary.roles, vocabulary.calendar_words)
    )


def is_lead_in(token: Token) -> bool:
    """Matches a sentence's first word that is capitalized for that reason alone."""
    is_verb = token.word.language == "en" and token.key.endswith("ed") and len(token.key) > 4
    is_deal_cue = token.key in token.vocabulary.deal_cues
    return token.is_sentence_start and (
        is_generic(token) or is_cue(token) or is_deal_cue or is_verb
    )


def is_specific(run: Sequence[Token]) -> bool:
    """Whether capitalized words could name a company, unlike "Customer Retention" or "Berlin"."""
    return not any(map(is_generic, run)) and not all(
        item.word.place or item.word.is_abstract or item.is_protected for item in run
    )


def list_name_before(suffix: Token) -> list[Token]:
    """Returns the words of the name that ends with `suffix`, nearest first."""
    name: list[Token] = []
    following = suffix
    for token in list_preceding_tokens(suffix, MAX_NAME_WORD_COUNT):
        if not continues_name(following) and not (following is suffix and suffix.gap == ", "):
            break
        is_lower_case_name = not (name[0] if name else token).text[0].isupper()
        if token.key in token.vocabulary.conjunctions:
            if len(name) != 1 or name[0].key not in token.vocabulary.company_nouns:
                break
        elif token.key in token.vocabulary.function_words or (name and is_lead_in(token)):
            break
        elif is_lower_case_name or token.casing is Casing.CASELESS:
            if len(name) >= MAX_CASELESS_NAME_WORD_COUNT:
                break
        elif token.casing is Casing.LOWER:
            break
        name.append(token)
        following = token
    return name


def list_capitalized_run(first: Token) -> list[Token]:
    run: list[Token] = []
    for token in (first, *list_following_tokens(first, MAX_NAME_WORD_COUNT - 1)):
        is_capitalized = token.is_capitalized or token.casing is Casing.ACRONYM
        is_function_word = token.key in token.vocabulary.function_words
        if not is_capitalized or is_function_word or (run and not continues_name(token)):
            break
        run.append(token)
    return run


def could_be_name_word(token: Token) -> bool:
    vocabulary = token.vocabulary
    cue_lists = (
        vocabulary.person_verbs,
        vocabulary.deal_cues,
        vocabulary.deal_verbs,
        vocabulary.money_cues,
    )
    return (
        token.key.isalpha()
        and not (is_generic(token) or is_cue(token) or token.key in vocabulary.determiners)
        and not any(token.key in cues for cues in cue_lists)
    )


def is_unusual_noun(token: Token) -> bool:
    """Whether `token` is a rare singular noun that names neither a job nor an abstract thing."""
    word = token.word
    if word.frequency >= MAX_UNUSUAL_FREQUENCIES[word.language]:
        return False
    if not (could_be_name_word(token) and is_specific([token])):
        return False
    base_form = word.stems[-1] if word.language == "hu" else word.key
    is_german_verb = word.language == "de" and not token.is_capitalized and word.key.endswith("t")
    if is_german_verb or GENERIC_ENDING_PATTERNS[word.language].search(base_form):
        return False
    return not (word.language == "de" and is_german_adjective(word.text))
