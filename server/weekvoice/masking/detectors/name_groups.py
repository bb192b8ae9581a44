"""Extends single name words to whole names and joins them into spans."""

from collections.abc import Iterator, Sequence
from itertools import takewhile

from weekvoice.masking.detectors.cues import (
    ENGLISH_CLIENT_PREPOSITIONS,
    has_determiner,
    is_cue,
    is_date_word,
)
from weekvoice.masking.detectors.name_parts import can_be_name_part, continues_name, is_name_part
from weekvoice.masking.detectors.places import has_place_cue
from weekvoice.masking.lexicon.entries import Prevalence
from weekvoice.masking.lexicon.words import (
    RARE_FREQUENCY,
    UNCOMMON_FREQUENCY,
    Category,
)
from weekvoice.masking.placeholders import PlaceholderKind
from weekvoice.masking.spans import Span
from weekvoice.masking.tokens import Casing, Token, list_following_tokens

MAX_PARTICLE_COUNT = 2
MAX_RUN_WORD_COUNT = 5
NAME_SEPARATORS = ("/", ",", "./.", "<>")
EMPLOYER_PREPOSITIONS = ("from", "at", "von", "bei")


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
    if (previous := name.previous) and name.gap.strip() in NAME_SEPARATORS:
        yield previous
    elif previous and previous.previous and name.previous_key in conjunctions:
        yield previous.previous
    if (following := name.next) and following.gap.strip() in NAME_SEPARATORS:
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
        if (
            is_repeated
            and can_be_name_part(token)
            and not (has_determiner(token) or is_date_word(token))
        ):
            yield token


def continues_proper_name(token: Token) -> bool:
    vocabulary = token.vocabulary
    kept_words = (vocabulary.public_names, vocabulary.calendar_words, vocabulary.titles)
    return (
        token.is_capitalized
        and not (token.is_protected or token.word.place or is_cue(token))
        and not any(token.key in words for words in kept_words)
    )


def find_partly_masked_names(tokens: Sequence[Token], names: set[Token]) -> Iterator[Token]:
    """In "a workshop for Two Rivers Credit Union", one name word hides the whole run."""
    for preposition in tokens:
        if preposition.text in ENGLISH_CLIENT_PREPOSITIONS:
            following_tokens = list_following_tokens(preposition, MAX_RUN_WORD_COUNT)
            attached_tokens = takewhile(lambda token: token.is_attached, following_tokens)
            run = list(takewhile(continues_proper_name, attached_tokens))
            if not names.isdisjoint(run):
                yield from run


def join_names(tokens: Sequence[Token], names: set[Token]) -> list[Span]:
    spans: list[Span] = []
    for token in filter(names.__contains__, tokens):
        is_legal_form = token.key in token.vocabulary.legal_forms and token.gap in (", ", ". ")
        if token.previous in names and (continues_name(token) or is_legal_form):
            spans[-1] = spans[-1]._replace(end=token.end)
        else:
            spans.append(Span(token.start, token.end, PlaceholderKind.CLIENT))
    return spans
