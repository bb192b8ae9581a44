"""What the words around a token say about it."""

from weekvoice.masking.lexicon.entries import Prevalence
from weekvoice.masking.lexicon.words import (
    VERY_COMMON_FREQUENCY,
    Category,
)
from weekvoice.masking.tokens import Casing, Token, list_following_tokens, list_preceding_tokens

YEAR_DIGIT_COUNT = 4
ENGLISH_CLIENT_PREPOSITIONS = ("with", "for", "at", "from")
GERMAN_ADJECTIVE_ENDINGS = ("e", "en", "er", "es", "em")


def has_determiner(token: Token) -> bool:
    """Whether an article or a number precedes `token`, in German also before an adjective."""
    previous = token.previous
    if previous is None or not token.previous_key:
        return False
    vocabulary = token.vocabulary
    is_adjective = (
        token.word.language == "de"
        and not previous.is_capitalized
        and previous.key.endswith(GERMAN_ADJECTIVE_ENDINGS)
        and previous.key not in vocabulary.function_words
        and previous.previous_key in vocabulary.determiners
    )
    is_count = previous.key.isdigit() and len(previous.key) < YEAR_DIGIT_COUNT
    return previous.key in vocabulary.determiners or is_count or is_adjective


def is_cue(token: Token) -> bool:
    vocabulary = token.vocabulary
    cue_lists = (vocabulary.roles, vocabulary.greetings, vocabulary.person_cues)
    return any(token.key in cues for cues in cue_lists)


def is_title(token: Token) -> bool:
    return token.key in token.vocabulary.titles or token.key in token.vocabulary.trailing_titles


def has_title(token: Token) -> bool:
    """Matches "Frau Koch", "Dr. von Alten" and "Kiss úr", but not "eine Frau Kaffee kochen"."""
    vocabulary = token.vocabulary
    if token.previous and token.previous_key in vocabulary.titles:
        if has_determiner(token.previous):
            return token.casing is not Casing.LOWER and token.word.category is not Category.ORDINARY
        return token.is_capitalized or bool(token.word.name) or not token.word.frequency
    if token.previous and token.previous_key in vocabulary.name_particles:
        title = token.previous.previous
        if title and token.previous.previous_key in vocabulary.titles and not has_determiner(title):
            return token.is_capitalized and token.previous_key not in vocabulary.determiners
    if token.next_key in vocabulary.trailing_titles and not is_cue(token):
        return token.is_capitalized or token.word.category is not Category.ORDINARY
    return False


def has_greeting(token: Token) -> bool:
    """Matches "Hi Will," and a signature below "Best regards", but not "Best Price Ever"."""
    is_greeted = token.previous is not None and token.previous.key in token.vocabulary.greetings
    return is_greeted and not token.next_key and token.casing is not Casing.LOWER


def is_subject(token: Token) -> bool:
    return token.next_key in token.vocabulary.person_verbs and not has_determiner(token)


def has_person_cue(token: Token) -> bool:
    vocabulary = token.vocabulary
    is_possessive = token.next is not None and token.next.gap.startswith(("'s", "’s"))
    is_introduced = (is_possessive and token.word.category is Category.AMBIGUOUS) or (
        token.next_key == "from" and token.word.given_name == Prevalence.MAJOR
    )
    return (
        token.previous_key in vocabulary.person_cues
        or token.previous_key in vocabulary.roles
        or is_subject(token)
        or (is_introduced and not has_determiner(token))
    )


def is_speaker(token: Token) -> bool:
    """Matches the subject after a quotation: "…", sagt Koch."""
    verb = token.previous
    return (
        verb is not None
        and token.is_capitalized
        and token.previous_key in token.vocabulary.speech_verbs
        and "," in verb.gap
        and not (token.next and token.next.is_attached and token.next.is_capitalized)
    )


def is_date_word(token: Token) -> bool:
    """Tells the months April, May, June, August and Jan from the given names."""
    vocabulary = token.vocabulary
    if token.key not in vocabulary.calendar_words:
        return False
    neighbors = [*list_preceding_tokens(token, 1), *list_following_tokens(token, 1)]
    if token.previous_key in vocabulary.date_cues or has_determiner(token):
        return True
    if has_person_cue(token) or has_greeting(token):
        return token.next_key[:1].isdigit()
    if any(item.key[0].isdigit() for item in neighbors):
        return True
    nearby_tokens = [*list_preceding_tokens(token, 2), *list_following_tokens(token, 2)]
    is_in_month_list = any(item.key in vocabulary.calendar_words for item in nearby_tokens)
    return is_in_month_list or not (token.key == "jan" or token.casing is Casing.MARKED_CAPITAL)


def has_capitalized_neighbor(token: Token) -> bool:
    previous, following = token.previous, token.next
    return bool(
        (previous and token.is_attached and previous.is_capitalized)
        or (following and following.is_attached and following.is_capitalized)
    )


def is_lone_capital(token: Token) -> bool:
    """Matches "we asked Blunt about it": no title that the word belongs to, and no article.

    A very rare word counts after an article too: "the Tidewater pitch".
    """
    return (
        token.casing is Casing.MARKED_CAPITAL
        and token.word.frequency < VERY_COMMON_FREQUENCY
        and not (has_capitalized_neighbor(token) or is_cue(token))
        and not (has_determiner(token) and token.word.frequency)
        and not token.next_key[:1].isdigit()
    )


def is_hyphenated_suffix(token: Token) -> bool:
    """Matches the Hungarian ending in Kft.-vel or 12-én."""
    return token.word.language == "hu" and token.gap.endswith("-") and not token.is_capitalized
