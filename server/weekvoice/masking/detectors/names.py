"""Decides whether a word is a name, from its category, its letter case and its neighbors."""

import re

from weekvoice.masking.detectors.cues import (
    ENGLISH_CLIENT_PREPOSITIONS,
    follows_initial,
    has_determiner,
    has_greeting,
    has_person_cue,
    has_title,
    is_cue,
    is_date_word,
    is_hyphenated_suffix,
    is_lone_capital,
    is_possessive,
    is_speaker,
    is_subject,
)
from weekvoice.masking.detectors.places import has_place_cue, has_place_ending
from weekvoice.masking.detectors.surnames import is_client_surname
from weekvoice.masking.lexicon.entries import Prevalence
from weekvoice.masking.lexicon.ordinary_words import is_english_demonym
from weekvoice.masking.lexicon.words import (
    COMMON_FREQUENCY,
    RARE_FREQUENCY,
    UNCOMMON_FREQUENCY,
    VERY_COMMON_FREQUENCY,
    Category,
)
from weekvoice.masking.tokens import Casing, Token

MIN_CASELESS_NAME_LENGTH = 3
MIN_CASELESS_UNKNOWN_LENGTH = 5
# Two open syllables form a nickname more often than an abbreviation.
SHORT_NAME_PATTERN = re.compile(r"(?:[^aeiou][aeiouy]){2}")


def starts_full_name(token: Token) -> bool:
    """Matches a given name and a surname that are both ordinary words too: Mark Baker."""
    second = token.next
    if second is None or second.gap != " " or second.word.is_reserved or has_determiner(token):
        return False
    if second.is_capitalized != token.is_capitalized:
        return False
    given, family = (second, token) if token.word.language == "hu" else (token, second)
    min_prevalence = Prevalence.MINOR if token.is_capitalized else Prevalence.MAJOR
    is_given_name = given.word.given_name == Prevalence.MAJOR or (
        given.word.given_name >= min_prevalence and given.word.frequency < UNCOMMON_FREQUENCY
    )
    if not is_given_name or family.word.surname < min_prevalence:
        return False
    return bool(token.word.uninflected_name) and (
        token.is_capitalized or given.word.is_mostly_name or family.word.is_mostly_name
    )


def is_german_family_name(token: Token) -> bool:
    """Matches "die Schusters". The ordinary noun has that ending only in "des Schusters"."""
    word = token.word
    is_plural = token.previous_key in ("die", "den") and len(word.stems) > 1
    is_surname = word.surname == Prevalence.MAJOR and word.frequency < RARE_FREQUENCY
    return word.language == "de" and is_plural and is_surname


def is_marked_word_a_name(token: Token) -> bool:
    """English also capitalizes ordinary words in titles and places: Main Street, Good Friday."""
    word = token.word
    if word.language == "hu" or has_person_cue(token) or is_lone_capital(token):
        return True
    if has_determiner(token):
        return word.name == Prevalence.MAJOR and word.frequency < COMMON_FREQUENCY
    return word.given_name == Prevalence.MAJOR or word.frequency < COMMON_FREQUENCY


def is_caseless_word_a_name(token: Token) -> bool:
    word = token.word
    is_given_name = word.entry.given_name == Prevalence.MAJOR
    if has_person_cue(token):
        max_frequency = VERY_COMMON_FREQUENCY if is_given_name else RARE_FREQUENCY
        return word.is_mostly_name or word.frequency < max_frequency
    is_in_sentence = bool(token.previous_key or token.next_key)
    is_likely = word.is_mostly_name and (is_given_name or word.frequency < UNCOMMON_FREQUENCY)
    return is_in_sentence and (is_likely or not word.frequency)


def is_capitalized_word_a_name(token: Token) -> bool:
    word = token.word
    is_english = word.language == "en"
    is_imperative = is_english and token.next_key in token.vocabulary.determiners
    if is_imperative and token.is_sentence_start:
        return False
    is_plausible = word.name == Prevalence.MAJOR or word.frequency < UNCOMMON_FREQUENCY
    is_cued = has_person_cue(token) or (is_english and token.next_key.endswith("ed"))
    return word.is_mostly_name or word.frequency < RARE_FREQUENCY or (is_plausible and is_cued)


def is_ambiguous_word_a_name(token: Token) -> bool:
    word = token.word
    if is_cue(token) or token.key in token.vocabulary.business_words:
        return is_speaker(token)
    if has_greeting(token) or starts_full_name(token) or is_speaker(token):
        return True
    if is_german_family_name(token):
        return True
    if word.place > word.name or (word.place and has_place_cue(token)):
        return has_person_cue(token) and word.given_name == Prevalence.MAJOR
    if token.casing is Casing.MARKED_CAPITAL:
        return is_marked_word_a_name(token)
    if has_determiner(token) or token.is_in_tag or token.gap == "-":
        return False
    if token.casing is Casing.EXPECTED_CAPITAL:
        return is_capitalized_word_a_name(token)
    if token.casing is Casing.CASELESS:
        return is_caseless_word_a_name(token)
    return word.is_mostly_name and has_person_cue(token)


def is_caseless_client_acronym(token: Token) -> bool:
    """Matches the unknown word in "workshop for dkt" and "a dkt-nél"."""
    has_case_ending = token.next is not None and is_hyphenated_suffix(token.next)
    is_client = token.previous_key in ENGLISH_CLIENT_PREPOSITIONS or (
        has_case_ending and has_determiner(token)
    )
    return token.casing is Casing.CASELESS and is_client


def is_unknown_word_a_name(token: Token) -> bool:
    if token.is_in_tag:
        return False
    if token.is_capitalized:
        return True
    if len(token.key) < MIN_CASELESS_NAME_LENGTH:
        return is_subject(token)
    if has_person_cue(token) or is_caseless_client_acronym(token):
        return True
    if token.casing is Casing.ACRONYM:
        # English business text abbreviates far more ordinary terms than German or Hungarian.
        return token.word.language != "en" or token.previous_key in ENGLISH_CLIENT_PREPOSITIONS
    is_plausible = len(token.key) >= MIN_CASELESS_UNKNOWN_LENGTH or bool(
        SHORT_NAME_PATTERN.fullmatch(token.key)
    )
    is_in_sentence = bool(token.previous_key or token.next_key)
    return token.word.is_proper_noun or (is_plausible and is_in_sentence)


def is_listed_word_a_name(token: Token) -> bool:
    if token.is_in_tag or token.casing is Casing.LOWER:
        is_likely = token.word.name == Prevalence.MAJOR or has_person_cue(token)
        return is_likely and len(token.key) >= MIN_CASELESS_NAME_LENGTH
    if token.is_capitalized or len(token.key) >= MIN_CASELESS_NAME_LENGTH:
        return True
    return token.casing is Casing.CASELESS and (has_person_cue(token) or is_possessive(token))


def is_place_a_name(token: Token) -> bool:
    word = token.word
    is_given_name = word.given_name == Prevalence.MAJOR
    if token.casing is Casing.LOWER or token.is_in_tag:
        return False
    if has_place_cue(token) or has_place_ending(token):
        return False
    if word.place == Prevalence.DOMINANT and word.frequency:
        is_companion = token.previous_key in ("with", "mit")
        return is_given_name and (is_companion or is_subject(token) or has_greeting(token))
    if has_greeting(token) or is_speaker(token) or token.next_key in token.vocabulary.person_verbs:
        return True
    return not word.is_familiar_place or word.name >= word.place


def is_hungarian_word_a_name(token: Token) -> bool:
    """Hungarian capitalizes nothing but proper nouns, and forms nicknames with -i."""
    word = token.word
    if token.casing is Casing.ACRONYM:
        return has_determiner(token)
    is_nickname = word.frequency < UNCOMMON_FREQUENCY and any(
        stem[-1] == "i" for stem in word.stems
    )
    return token.casing is Casing.MARKED_CAPITAL or (is_nickname and has_person_cue(token))


def is_ordinary_word_a_name(token: Token) -> bool:
    word = token.word
    is_demonym = word.language == "en" and word.is_proper_noun and is_english_demonym(word.text)
    if word.place or is_demonym or token.is_in_tag or token.casing is Casing.LOWER:
        return False
    is_bare = not has_determiner(token)
    has_only_surname_form = word.has_surname_ending and not word.frequency
    if is_bare and token.is_capitalized and has_only_surname_form:
        return True
    if word.language == "de" and token.casing is Casing.CASELESS and has_only_surname_form:
        return True
    if word.language == "hu":
        return is_hungarian_word_a_name(token)
    if is_speaker(token) or is_lone_capital(token):
        return True
    if word.frequency >= RARE_FREQUENCY or word.is_abstract or not is_bare:
        return False
    if word.language == "de":
        return not word.frequency and (token.previous_key == "bei" or token.next_key == "zufolge")
    is_cued = is_subject(token) or (token.is_capitalized and has_person_cue(token))
    return token.casing is Casing.MARKED_CAPITAL or (is_cued and not word.key.endswith("s"))


def is_name(token: Token) -> bool:
    word = token.word
    if token.is_protected or len(token.key) < 2 or not token.key[:3].replace("'", "").isalpha():
        return False
    if token.key in token.vocabulary.function_words or token.key in token.vocabulary.titles:
        return False
    if has_title(token) or follows_initial(token):
        return token.key not in token.vocabulary.roles
    # Most words end here, without a dictionary lookup.
    if token.casing is Casing.LOWER and not word.name and not has_person_cue(token):
        return False
    if is_hyphenated_suffix(token) or (is_date_word(token) and not starts_full_name(token)):
        return False
    if is_client_surname(token):
        return True
    match word.category:
        case Category.NAME:
            return is_listed_word_a_name(token) and not (word.place and token.previous_key == "in")
        case Category.UNKNOWN:
            return is_unknown_word_a_name(token) and token.key not in token.vocabulary.roles
        case Category.AMBIGUOUS:
            return is_ambiguous_word_a_name(token)
        case Category.PLACE:
            return is_place_a_name(token)
        case Category.ORDINARY:
            return is_ordinary_word_a_name(token)
    return False
