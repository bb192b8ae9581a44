"""Decides whether a word next to a name belongs to that name."""

import re

from weekvoice.masking.detectors.cues import (
    TITLE_SEPARATORS,
    ends_phrase,
    has_determiner,
    is_cue,
    is_hyphenated_suffix,
    is_title,
)
from weekvoice.masking.detectors.places import has_place_cue
from weekvoice.masking.lexicon.entries import Prevalence
from weekvoice.masking.lexicon.words import (
    COMMON_FREQUENCY,
    RARE_FREQUENCY,
    UNCOMMON_FREQUENCY,
    VERY_COMMON_FREQUENCY,
    Category,
)
from weekvoice.masking.tokens import Casing, Token

MAX_NICKNAME_LENGTH = 5
MAX_ABBREVIATION_LENGTH = 3
HUNGARIAN_DIGRAPHS = ("Cs", "Gy", "Ny", "Sz", "Zs")
GENERATION_PATTERN = re.compile(r"[IVX]{2,5}|[JjSs]r")
NAME_GAP_PATTERN = re.compile(r"[ \u00a0]{0,2}[&+]?[ \u00a0]?|-")
INFLECTION_ENDINGS = {
    "en": ("s", "ed", "ing", "ly"),
    "de": ("en", "te", "ert", "ung"),
    "hu": ("ni", "t", "k", "m", "l", "n", "ra", "re"),
}


def is_initial(token: Token) -> bool:
    has_period = token.next is not None and token.next.gap.startswith(".")
    is_digraph = has_period and token.word.language == "hu" and token.text in HUNGARIAN_DIGRAPHS
    is_letter = is_digraph or (len(token.key) == 1 and token.key.isalpha())
    vocabulary = token.vocabulary
    is_word = token.key in vocabulary.function_words or token.key in vocabulary.conjunctions
    return is_letter and (
        has_period or (token.casing is not Casing.LOWER and not is_word and not is_cue(token))
    )


def continues_name(token: Token) -> bool:
    """Whether `token` and the one before it are written like two parts of one name."""
    follows_initial = token.previous is not None and is_initial(token.previous)
    return bool(NAME_GAP_PATTERN.fullmatch(token.gap)) or (
        follows_initial and token.gap in (".", ". ", ".-")
    )


def is_abbreviation_homonym(token: Token) -> bool:
    """Matches a listed name that only its letter case tells from an abbreviation: Lan, not LAN."""
    return (
        len(token.key) <= MAX_ABBREVIATION_LENGTH
        and token.key in token.vocabulary.public_names
        and token.text.istitle()
        and bool(token.word.uninflected_name)
    )


def can_be_name_part(token: Token) -> bool:
    vocabulary = token.vocabulary
    return not (
        token.is_protected
        or not token.key[0].isalpha()
        or (token.word.is_reserved and not is_abbreviation_homonym(token))
        or is_title(token)
        or (token.key in vocabulary.person_verbs and not (token.is_capitalized and token.word.name))
        or is_hyphenated_suffix(token)
    )


def get_gap(token: Token, name: Token) -> str:
    return (token if token.previous is name else name).gap


def is_hyphenated(token: Token, name: Token) -> bool:
    return get_gap(token, name) == "-"


def is_in_surname_position(token: Token, name: Token) -> bool:
    """The surname follows the given name or an initial, except in Hungarian."""
    if token.next is name:
        return token.word.language == "hu" and bool(name.word.given_name)
    is_western_order = token.word.language != "hu" or token.is_capitalized
    is_first_unknown_word = (
        name.is_capitalized and name.word.category is Category.UNKNOWN and not has_determiner(name)
    )
    is_given_name = name.word.entry.given_name or is_initial(name)
    is_rare = token.word.frequency < UNCOMMON_FREQUENCY
    return is_western_order and bool(is_given_name or (is_first_unknown_word and is_rare))


def is_caseless_word_a_name_part(token: Token, name: Token) -> bool:
    word = token.word
    is_surname_position = is_in_surname_position(token, name)
    if word.uninflected_name:
        if is_hyphenated(token, name):
            return True
        prevalence = word.surname if is_surname_position else word.given_name
        is_object = name.previous_key in name.vocabulary.person_cues
        if word.is_mostly_name or prevalence == Prevalence.MAJOR:
            return word.frequency < VERY_COMMON_FREQUENCY or (
                is_surname_position
                and (word.language == "hu" or (ends_phrase(token) and is_object))
            )
        starts_name = token.next is name and word.entry.given_name and not token.previous_key
        return bool(is_surname_position or starts_name) and word.frequency < COMMON_FREQUENCY
    is_inflected = word.key.endswith(INFLECTION_ENDINGS[word.language])
    # In "sandra holz wegen", nothing but the name explains the word before the preposition.
    is_enclosed = (
        ends_phrase(token) and word.language == "de" and name.word.category is Category.NAME
    )
    max_frequency = COMMON_FREQUENCY if is_enclosed and word.key[-1] != "t" else RARE_FREQUENCY
    is_rare = word.frequency < max_frequency and not is_inflected
    return (is_surname_position and is_rare) or (word.is_inflected_name and token.previous is name)


def is_next_word_a_name_part(token: Token, name: Token) -> bool:
    """For a capital that German or Title Case would give to an ordinary word too."""
    word = token.word
    is_genitive = name.key.endswith("s") and not name.word.uninflected_name
    if is_genitive:
        return word.name == Prevalence.MAJOR
    if is_hyphenated(token, name):
        return word.name == Prevalence.MAJOR or word.frequency < RARE_FREQUENCY
    is_plausible = word.frequency < VERY_COMMON_FREQUENCY and not word.is_abstract
    return bool(word.name) or (is_plausible and is_in_surname_position(token, name))


def is_previous_word_a_name_part(token: Token, name: Token) -> bool:
    """For a capital that the start of a sentence would give to an ordinary word too."""
    word = token.word
    is_rare = word.frequency < UNCOMMON_FREQUENCY and not word.is_abstract
    precedes_full_name = name.next and name.next_key and name.next.is_capitalized
    if word.language != "hu":
        is_nickname = is_rare and len(word.key) <= MAX_NICKNAME_LENGTH and not precedes_full_name
        return bool(word.entry.given_name or is_nickname) and not has_determiner(token)
    if is_hyphenated(token, name) or word.uninflected_name:
        return True
    # In "Séta Annával", the case ending shows that the name is the first word's complement.
    is_complement = len(name.word.stems) > 1 and not (
        name.word.uninflected_name or name.word.is_ordinary
    )
    # A married name needs a surname, and a title's second part is often a whole name.
    expects_surname = name.key.endswith("ne") or token.gap.strip() in TITLE_SEPARATORS
    is_plausible = expects_surname and word.frequency < COMMON_FREQUENCY and not word.is_abstract
    is_bare_name = name.key.endswith("ne") or not is_complement
    return (is_rare or is_plausible) and is_bare_name and not precedes_full_name


def is_ordinary_word_a_name_part(token: Token, name: Token) -> bool:
    word = token.word
    if token.casing is Casing.MARKED_CAPITAL:
        is_plausible = bool(word.name) or word.frequency < COMMON_FREQUENCY
        return is_plausible or is_in_surname_position(token, name)
    if not token.is_capitalized:
        return is_caseless_word_a_name_part(token, name)
    if token.previous is name:
        return is_next_word_a_name_part(token, name)
    return is_previous_word_a_name_part(token, name)


def is_name_affix(token: Token, name: Token) -> bool:
    """Matches initials, the "de" of de Vries, the "Jr" of Smith Jr and the "Labs" of Novak Labs."""
    vocabulary = token.vocabulary
    is_initials = token.casing is Casing.ACRONYM and len(token.key) == 2
    if is_initial(token) or (is_initials and not token.word.is_reserved and not is_title(token)):
        return token.casing is not Casing.LOWER
    if token.next is name:
        return token.key in vocabulary.name_particles and token.key not in vocabulary.function_words
    is_company_noun = not vocabulary.company_nouns.isdisjoint(token.word.stems)
    return bool(GENERATION_PATTERN.fullmatch(token.text)) or (
        is_company_noun and token.text[0].isupper()
    )


def is_month_a_given_name(token: Token, name: Token) -> bool:
    """Matches "May Wong", but not "in May Wong left"."""
    vocabulary = token.vocabulary
    if token.next is not name or token.key not in vocabulary.calendar_words:
        return False
    is_date = token.previous_key in vocabulary.date_cues or has_determiner(token)
    precedes_surname = name.word.surname > name.word.given_name
    return (
        bool(token.word.entry.given_name)
        and token.is_capitalized
        and precedes_surname
        and not is_date
    )


def is_place_a_name_part(token: Token, name: Token) -> bool:
    """An inflected place belongs to the sentence: "Annával Szegeden", "der Berliner Uwe Lang"."""
    if has_place_cue(token):
        return is_hyphenated(token, name) and bool(token.word.name)
    return bool(token.word.entry.place) or (
        bool(name.word.entry.given_name) if token.previous is name else token.word.language == "hu"
    )


def is_name_part(token: Token, name: Token) -> bool:
    """Decides on `token`, which stands directly before or after the name word `name`."""
    word = token.word
    if is_name_affix(token, name) or is_month_a_given_name(token, name):
        return not token.is_protected
    if not can_be_name_part(token) or (name.is_capitalized and token.casing is Casing.LOWER):
        return False
    if token.next is name and is_cue(token):
        return False
    if token.is_capitalized and name.is_capitalized and get_gap(token, name) == " & ":
        return True
    if word.category in (Category.NAME, Category.UNKNOWN):
        return token.casing is not Casing.ACRONYM or word.category is Category.NAME
    if word.category is Category.PLACE or (word.place and not word.name):
        return is_place_a_name_part(token, name)
    if word.has_surname_ending and is_in_surname_position(token, name):
        return True
    return is_ordinary_word_a_name_part(token, name)
