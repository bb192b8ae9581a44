"""Decides whether a word is a name, from its category, its letter case and its neighbors."""

from weekvoice.masking.detectors.places import has_place_cue, has_place_ending
from weekvoice.masking.lexicon.entries import Prevalence
from weekvoice.masking.lexicon.ordinary_words import is_english_demonym
from weekvoice.masking.lexicon.words import (
    COMMON_FREQUENCY,
    RARE_FREQUENCY,
    UNCOMMON_FREQUENCY,
    VERY_COMMON_FREQUENCY,
    Category,
)
from weekvoice.masking.tokens import Casing, Token, list_following_tokens, list_preceding_tokens

YEAR_DIGIT_COUNT = 4
MIN_CASELESS_NAME_LENGTH = 3
MIN_CASELESS_UNKNOWN_LENGTH = 5
ENGLISH_CLIENT_PREPOSITIONS = ("with", "for", "at", "from")
GERMAN_ADJECTIVE_ENDINGS = ("e", "en", "er", "es", "em")
GERMAN_SURNAME_ENDINGS = (
    *("bach", "bauer", "berg", "berger", "brink", "dorf", "feld", "hof", "hofer", "huber"),
    *("hausen", "kamp", "mann", "meier", "meyer", "muller", "schmidt", "stein", "wald"),
)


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


def has_title(token: Token) -> bool:
    if token.previous_key not in token.vocabulary.titles:
        if token.next_key not in token.vocabulary.trailing_titles:
            return False
        return (
            token.is_capitalized and token.key not in token.vocabulary.greetings
        ) or token.word.category is not Category.ORDINARY
    if token.previous and has_determiner(token.previous):
        return token.word.category is not Category.ORDINARY and token.casing is not Casing.LOWER
    return token.is_capitalized or bool(token.word.name) or not token.word.frequency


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


def is_marked_word_a_name(token: Token) -> bool:
    """English also capitalizes ordinary words in titles and places: Main Street, Good Friday."""
    word = token.word
    if word.language == "hu" or has_person_cue(token) or is_lone_capital(token):
        return True
    if has_determiner(token):
        return word.name == Prevalence.MAJOR and word.frequency < COMMON_FREQUENCY
    return word.given_name == Prevalence.MAJOR or word.frequency < COMMON_FREQUENCY


def is_ambiguous_word_a_name(token: Token) -> bool:
    word = token.word
    if is_cue(token) or token.key in token.vocabulary.business_words:
        return is_speaker(token)
    if has_greeting(token) or starts_full_name(token) or is_speaker(token):
        return True
    if word.place > word.name or (word.place and has_place_cue(token)):
        return has_person_cue(token) and word.given_name == Prevalence.MAJOR
    if token.casing is Casing.MARKED_CAPITAL:
        return is_marked_word_a_name(token)
    if has_determiner(token) or token.is_in_tag or token.gap == "-":
        return False
    is_imperative = word.language == "en" and token.next_key in token.vocabulary.determiners
    if is_imperative and token.is_sentence_start:
        return False
    is_rare = word.frequency < RARE_FREQUENCY
    if token.casing is Casing.EXPECTED_CAPITAL:
        is_plausible = word.name == Prevalence.MAJOR or word.frequency < UNCOMMON_FREQUENCY
        is_cued = has_person_cue(token) or (word.language == "en" and token.next_key.endswith("ed"))
        return word.is_mostly_name or is_rare or (is_plausible and is_cued)
    if token.casing is Casing.CASELESS:
        is_given_name = word.entry.given_name == Prevalence.MAJOR
        if has_person_cue(token):
            return (
                word.is_mostly_name
                or is_rare
                or (is_given_name and word.frequency < VERY_COMMON_FREQUENCY)
            )
        is_in_sentence = bool(token.previous_key or token.next_key)
        is_likely = word.is_mostly_name and (is_given_name or word.frequency < UNCOMMON_FREQUENCY)
        return is_in_sentence and (is_likely or not word.frequency)
    return word.is_mostly_name and has_person_cue(token)


def is_unknown_word_a_name(token: Token) -> bool:
    if token.is_in_tag:
        return False
    if token.is_capitalized:
        return True
    if len(token.key) < MIN_CASELESS_NAME_LENGTH:
        return False
    if has_person_cue(token):
        return True
    if token.casing is Casing.ACRONYM:
        # English business text abbreviates far more ordinary terms than German or Hungarian.
        return token.word.language != "en" or token.previous_key in ENGLISH_CLIENT_PREPOSITIONS
    is_long = len(token.key) >= MIN_CASELESS_UNKNOWN_LENGTH
    is_in_sentence = bool(token.previous_key or token.next_key)
    return token.word.is_proper_noun or (is_long and is_in_sentence)


def is_listed_word_a_name(token: Token) -> bool:
    if token.is_in_tag or token.casing is Casing.LOWER:
        is_likely = token.word.name == Prevalence.MAJOR or has_person_cue(token)
        return is_likely and len(token.key) >= MIN_CASELESS_NAME_LENGTH
    return token.is_capitalized or len(token.key) >= MIN_CASELESS_NAME_LENGTH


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


def is_lone_capital(token: Token) -> bool:
    """Matches "we asked Blunt about it": no article, and no title that the word belongs to."""
    previous, following = token.previous, token.next
    has_capitalized_neighbor = (previous and token.is_attached and previous.is_capitalized) or (
        following and following.is_attached and following.is_capitalized
    )
    return (
        token.casing is Casing.MARKED_CAPITAL
        and token.word.frequency < VERY_COMMON_FREQUENCY
        and not (has_capitalized_neighbor or has_determiner(token) or is_cue(token))
        and not token.next_key[:1].isdigit()
    )


def is_ordinary_word_a_name(token: Token) -> bool:
    word = token.word
    is_demonym = word.language == "en" and word.is_proper_noun and is_english_demonym(word.text)
    if word.place or is_demonym or token.is_in_tag or token.casing is Casing.LOWER:
        return False
    if word.language == "hu":
        # Hungarian capitalizes nothing but proper nouns.
        is_acronym = token.casing is Casing.ACRONYM and has_determiner(token)
        is_nickname = (
            any(stem.endswith("i") for stem in word.stems) and word.frequency < UNCOMMON_FREQUENCY
        )
        return (
            token.casing is Casing.MARKED_CAPITAL
            or is_acronym
            or (is_nickname and has_person_cue(token))
        )
    if is_speaker(token) or is_lone_capital(token):
        return True
    if word.frequency >= RARE_FREQUENCY or word.is_abstract or has_determiner(token):
        return False
    if word.language == "en":
        is_cued = is_subject(token) or (token.is_capitalized and has_person_cue(token))
        return token.casing is Casing.MARKED_CAPITAL or (is_cued and not word.key.endswith("s"))
    has_surname_ending = token.is_capitalized and word.key.endswith(GERMAN_SURNAME_ENDINGS)
    return not word.frequency and (has_surname_ending or token.previous_key == "bei")


def is_hyphenated_suffix(token: Token) -> bool:
    """Matches the Hungarian ending in Kft.-vel or 12-én."""
    return token.word.language == "hu" and token.gap.endswith("-") and not token.is_capitalized


def is_name(token: Token) -> bool:
    word = token.word
    if token.is_protected or len(token.key) < 2 or not token.key[:3].replace("'", "").isalpha():
        return False
    if token.key in token.vocabulary.function_words or token.key in token.vocabulary.titles:
        return False
    if has_title(token):
        return token.key not in token.vocabulary.roles
    # Most words end here, without a dictionary lookup.
    if token.casing is Casing.LOWER and not word.name and not has_person_cue(token):
        return False
    if is_hyphenated_suffix(token) or (is_date_word(token) and not starts_full_name(token)):
        return False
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
