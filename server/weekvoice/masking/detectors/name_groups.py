"""Extends single name words to whole names and joins them into spans."""

import re
from collections.abc import Iterator, Sequence

from weekvoice.masking.detectors.names import has_determiner, is_cue, is_hyphenated_suffix
from weekvoice.masking.detectors.places import has_place_cue
from weekvoice.masking.lexicon.entries import Prevalence
from weekvoice.masking.lexicon.words import (
    COMMON_FREQUENCY,
    RARE_FREQUENCY,
    UNCOMMON_FREQUENCY,
    VERY_COMMON_FREQUENCY,
    Category,
)
from weekvoice.masking.placeholders import PlaceholderKind
from weekvoice.masking.spans import Span
from weekvoice.masking.tokens import Casing, Token, list_following_tokens

MAX_PARTICLE_COUNT = 2
GENERATION_PATTERN = re.compile(r"[IVX]{2,5}|[JjSs]r")
INFLECTION_ENDINGS = {
    "en": ("s", "ed", "ing", "ly"),
    "de": ("en", "te", "ert", "ung"),
    "hu": ("ni", "t", "k", "m", "l", "n", "ra", "re"),
}
EMPLOYER_PREPOSITIONS = ("from", "at", "von", "bei")
NAME_GAP_PATTERN = re.compile(r"[ \u00a0]{0,2}[&+]?[ \u00a0]?|-")


def is_initial(token: Token) -> bool:
    has_period = token.next is not None and token.next.gap.startswith(".")
    is_letter = len(token.key) == 1 and token.key.isalpha()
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


def can_be_name_part(token: Token) -> bool:
    vocabulary = token.vocabulary
    return not (
        token.is_protected
        or not token.key[0].isalpha()
        or token.word.is_reserved
        or token.key in vocabulary.titles
        or token.key in vocabulary.trailing_titles
        or (token.key in vocabulary.person_verbs and not (token.is_capitalized and token.word.name))
        or is_hyphenated_suffix(token)
    )


def is_hyphenated(token: Token, name: Token) -> bool:
    return (token if token.previous is name else name).gap == "-"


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
        if word.is_mostly_name or prevalence == Prevalence.MAJOR:
            return word.frequency < VERY_COMMON_FREQUENCY or (
                is_surname_position and word.language == "hu"
            )
        return is_surname_position and word.frequency < COMMON_FREQUENCY
    is_inflected = word.key.endswith(INFLECTION_ENDINGS[word.language])
    is_rare = word.frequency < RARE_FREQUENCY and not is_inflected
    return (is_surname_position and is_rare) or (word.is_inflected_name and token.previous is name)


def is_next_word_a_name_part(token: Token, name: Token) -> bool:
    """For a capital that German or Title Case would give to an ordinary word too."""
    word = token.word
    is_genitive = name.key.endswith("s") and not name.word.uninflected_name
    if is_genitive:
        return word.name == Prevalence.MAJOR
    if is_hyphenated(token, name):
        return word.name == Prevalence.MAJOR or word.frequency < RARE_FREQUENCY
    is_uncommon = word.frequency < COMMON_FREQUENCY and not word.is_abstract
    return bool(word.name) or (is_uncommon and is_in_surname_position(token, name))


def is_previous_word_a_name_part(token: Token, name: Token) -> bool:
    """For a capital that the start of a sentence would give to an ordinary word too."""
    word = token.word
    if word.language != "hu":
        return bool(word.entry.given_name) and not has_determiner(token)
    if is_hyphenated(token, name) or word.uninflected_name:
        return True
    is_surname = name.next and name.next_key and name.next.is_capitalized
    is_rare = word.frequency < UNCOMMON_FREQUENCY and not word.is_abstract
    is_object = (
        not name.word.uninflected_name and len(name.word.stems) > 1 and not name.word.is_ordinary
    )
    return is_rare and not is_object and not is_surname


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


def is_name_part(token: Token, name: Token) -> bool:
    """Decides on `token`, which stands directly before or after the name word `name`."""
    word = token.word
    is_after = token.previous is name
    is_particle = token.key in token.vocabulary.name_particles and not is_after
    if is_particle and token.key not in token.vocabulary.function_words:
        return not token.is_protected
    if is_initial(token) or (is_after and GENERATION_PATTERN.fullmatch(token.text)):
        return not token.is_protected and token.casing is not Casing.LOWER
    if (
        is_after
        and token.text[0].isupper()
        and not token.vocabulary.company_nouns.isdisjoint(word.stems)
    ):
        return not token.is_protected
    if not can_be_name_part(token) or (name.is_capitalized and token.casing is Casing.LOWER):
        return False
    if not is_after and is_cue(token):
        return False
    if word.category in (Category.NAME, Category.UNKNOWN):
        return token.casing is not Casing.ACRONYM or word.category is Category.NAME
    if word.category is Category.PLACE or (word.place and not word.name):
        is_destination = is_after and not word.entry.place and not name.word.entry.given_name
        is_origin = not is_after and not word.entry.place and word.language != "hu"
        return not (is_destination or is_origin or has_place_cue(token))
    # Hungarian derives surnames from places with -i or -y: Szentirmai.
    is_derived_surname = (
        word.language == "hu" and token.key[-1] in "iy" and word.frequency < RARE_FREQUENCY
    )
    if is_derived_surname and not token.key.endswith("ni") and is_in_surname_position(token, name):
        return True
    return is_ordinary_word_a_name_part(token, name)


def list_particle_tokens(name: Token) -> list[Token]:
    """Returns the tokens of "van der Berg" after `name`, or nothing."""
    tokens = list_following_tokens(name, MAX_PARTICLE_COUNT + 1)
    for index, token in enumerate(tokens):
        if not token.is_attached:
            break
        if token.key not in token.vocabulary.name_particles:
            is_surname = can_be_name_part(token) and (
                token.word.category in (Category.NAME, Category.UNKNOWN)
                or token.casing is Casing.MARKED_CAPITAL
                or (token.is_capitalized and token.word.surname and name.word.entry.given_name)
            )
            starts_with_article = tokens[0].key in token.vocabulary.determiners
            return tokens[: index + 1] if index and is_surname and not starts_with_article else []
    return []


def list_coordinated_tokens(name: Token) -> Iterator[Token]:
    """Yields the other side of "Anna and Mark" or "Koch / Weber"."""
    conjunctions = name.vocabulary.conjunctions
    if (previous := name.previous) and name.gap.strip() in ("/", ","):
        yield previous
    elif previous and previous.previous and name.previous_key in conjunctions:
        yield previous.previous
    if (following := name.next) and following.gap.strip() in ("/", ","):
        yield following
    elif following and following.next and name.next_key in conjunctions:
        yield following.next


def is_coordinated_name(token: Token) -> bool:
    word = token.word
    if token.is_capitalized:
        is_rare = word.frequency < (
            UNCOMMON_FREQUENCY if word.uninflected_name else RARE_FREQUENCY
        ) and (word.language == "en" or bool(word.name))
        is_likely = word.name == Prevalence.MAJOR or (is_rare and not word.is_abstract)
    else:
        is_rare = token.casing is Casing.ACRONYM or not (word.frequency or word.is_abstract)
        is_likely = token.casing is not Casing.LOWER and (
            word.is_mostly_name or (is_rare and token.gap != ", ")
        )
    return (
        is_likely
        and word.place <= word.given_name
        and can_be_name_part(token)
        and not (has_determiner(token) or has_place_cue(token))
        and not is_cue(token)
        and token.key not in token.vocabulary.calendar_words
    )


def find_employer(name: Token) -> Token | None:
    """Returns the last word of "Jens von Lichtblick"."""
    if not name.word.given_name or name.next_key not in EMPLOYER_PREPOSITIONS:
        return None
    token = list_following_tokens(name, 2)[-1]
    word = token.word
    is_unusual = word.frequency < UNCOMMON_FREQUENCY and not (word.is_abstract or word.place)
    is_cased_alike = token.is_capitalized == name.is_capitalized
    return token if is_unusual and is_cased_alike and can_be_name_part(token) else None


def list_related_tokens(name: Token) -> Iterator[Token]:
    if name.previous and continues_name(name) and is_name_part(name.previous, name):
        yield name.previous
    if name.next and continues_name(name.next) and is_name_part(name.next, name):
        yield name.next
    if employer := find_employer(name):
        yield employer
    yield from list_particle_tokens(name)
    yield from filter(is_coordinated_name, list_coordinated_tokens(name))


def extend_names(names: set[Token]) -> set[Token]:
    extended_names = set(names)
    pending_names = list(names)
    while pending_names:
        for token in list_related_tokens(pending_names.pop()):
            if token not in extended_names:
                extended_names.add(token)
                pending_names.append(token)
    return extended_names


def find_repeated_names(tokens: Sequence[Token], names: set[Token]) -> Iterator[Token]:
    """After "Mrs Green", a capitalized "Green" elsewhere in the text is the same person."""
    name_keys = {name.key for name in names if name.word.name and name.is_capitalized}
    for token in tokens:
        is_repeated = token.key in name_keys and token.is_capitalized
        if is_repeated and can_be_name_part(token) and not has_determiner(token):
            yield token


def join_names(tokens: Sequence[Token], names: set[Token]) -> list[Span]:
    spans: list[Span] = []
    for token in filter(names.__contains__, tokens):
        is_legal_form = token.key in token.vocabulary.legal_forms and token.gap in (", ", ". ")
        if token.previous in names and (continues_name(token) or is_legal_form):
            spans[-1] = spans[-1]._replace(end=token.end)
        else:
            spans.append(Span(token.start, token.end, PlaceholderKind.CLIENT))
    return spans
