"""What the words around a token say about it."""

from weekvoice.masking.lexicon.entries import Prevalence
from weekvoice.masking.lexicon.inflection import HUNGARIAN_ENDINGS
from weekvoice.masking.lexicon.words import (
    VERY_COMMON_FREQUENCY,
    Category,
)
from weekvoice.masking.tokens import Casing, Token, list_following_tokens, list_preceding_tokens

YEAR_DIGIT_COUNT = 4
ENGLISH_CLIENT_PREPOSITIONS = ("with", "for", "at", "from")
ENGLISH_ADDRESSING_VERBS = ("speak", "spoke", "talk", "talked", "talking", "chatted", "wrote")
TITLE_SEPARATORS = (":", "-", "–", "—", "|")
GERMAN_ADJECTIVE_ENDINGS = ("e", "en", "er", "es", "em")
GERMAN_VERB_ENDINGS = ("en", "t", "te")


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
        and previous.key not in vocabulary.roles
        and previous.previous_key in vocabulary.determiners
    )
    is_count = previous.key.isdigit() and len(previous.key) < YEAR_DIGIT_COUNT
    return previous.key in vocabulary.determiners or is_count or is_adjective


def ends_phrase(token: Token) -> bool:
    return not token.next_key or token.next_key in token.vocabulary.function_words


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
        is_likely = token.is_capitalized or bool(token.word.name) or not token.word.frequency
        is_verb = token.word.language == "de" and token.key.endswith(GERMAN_VERB_ENDINGS)
        return is_likely or (token.previous.text in vocabulary.honorifics and not is_verb)
    if token.previous and token.previous_key in vocabulary.name_particles:
        title = token.previous.previous
        if title and token.previous.previous_key in vocabulary.titles and not has_determiner(title):
            return token.is_capitalized and token.previous_key not in vocabulary.determiners
    if token.next_key in vocabulary.trailing_titles and not is_cue(token):
        return token.is_capitalized or token.word.category is not Category.ORDINARY
    return False


def follows_initial(token: Token) -> bool:
    """Matches "von J. Kirch", but not "Plan B. Danach"."""
    initial = token.previous
    if initial is None or token.gap != ". " or not token.is_capitalized:
        return False
    is_letter = len(initial.text) == 1 and initial.text.isupper()
    return is_letter and initial.previous_key in token.vocabulary.person_cues


def has_greeting(token: Token) -> bool:
    """Matches "Hi Will," and a signature below "Best regards", but not "Best Price Ever"."""
    is_greeted = token.previous is not None and token.previous.key in token.vocabulary.greetings
    return is_greeted and token.next_key in ("", "for", "fur") and token.casing is not Casing.LOWER


def is_subject(token: Token) -> bool:
    verb, vocabulary = token.next_key, token.vocabulary
    has_verb = verb in vocabulary.person_verbs or verb in vocabulary.client_verbs
    return has_verb and not has_determiner(token)


def is_addressee(token: Token) -> bool:
    """Matches "spoke to june"."""
    verb = token.previous.previous_key if token.previous else ""
    return verb in ENGLISH_ADDRESSING_VERBS and token.previous_key == "to"


def is_possessive(token: Token) -> bool:
    return token.next is not None and token.next.gap.startswith(("'s", "’s"))


def has_person_cue(token: Token) -> bool:
    vocabulary = token.vocabulary
    is_introduced = (is_possessive(token) and token.word.category is Category.AMBIGUOUS) or (
        token.next_key == "from" and token.word.given_name == Prevalence.MAJOR
    )
    return (
        token.previous_key in vocabulary.person_cues
        or token.previous_key in vocabulary.roles
        or is_addressee(token)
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
    if token.key not in vocabulary.calendar_words or is_addressee(token):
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


def is_leading_verb(token: Token) -> bool:
    vocabulary = token.vocabulary
    verb_lists = (vocabulary.person_verbs, vocabulary.person_cues, vocabulary.deal_cues)
    return token.is_sentence_start and any(token.key in verbs for verbs in verb_lists)


def has_capitalized_neighbor(token: Token) -> bool:
    """A verb that starts the sentence does not count: "Sent Vivid the scope"."""
    previous, following = token.previous, token.next
    return bool(
        (
            previous
            and token.is_attached
            and previous.is_capitalized
            and not is_leading_verb(previous)
        )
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
    is_suffix = token.word.language == "hu" and token.gap.endswith("-") and not token.is_capitalized
    return is_suffix and (
        token.key in HUNGARIAN_ENDINGS or token.word.uninflected_name < Prevalence.MAJOR
    )
