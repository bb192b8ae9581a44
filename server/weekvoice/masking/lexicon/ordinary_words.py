"""Tells ordinary words from proper nouns. Every `word` parameter is in lower case."""

import re
from collections.abc import Iterator
from functools import lru_cache
from itertools import combinations_with_replacement

from weekvoice.masking.folding import fold_word
from weekvoice.masking.lexicon.dictionaries import (
    MAX_WORD_LENGTH,
    has_proper_homograph,
    is_in_dictionary,
)
from weekvoice.masking.lexicon.index import get_entry, get_frequency
from weekvoice.masking.lexicon.inflection import list_stems
from weekvoice.masking.lexicon.vocabulary import load_vocabulary

MIN_LONG_COMPOUND_LENGTH = 15
SHORT_COMPOUND_TAILS = {
    "de": ("amt", "app", "art", "bau", "box", "job", "mix", "ort", "rat", "ruf", "tag", "weg"),
    "hu": ("dij", "ido", "nap", "ora"),
}
MIN_HEAD_LENGTHS = {"de": 3, "hu": 2}
MIN_TAIL_LENGTH = 3
MIN_RARE_PART_LENGTH = 5
MIN_SHORT_PART_FREQUENCY = 3.7
MIN_BASE_FORM_LENGTH = 5
MAX_CACHED_COMPOUND_COUNT = 1024
# A listed name counts as a loanword only above this Zipf frequency in the lending language.
MIN_NAME_LOANWORD_FREQUENCY = 5.5
MIN_COLLOQUIAL_FREQUENCY = 4.0
DEMONYM_ENDINGS = ("ian", "ean", "can", "ite", "ist")
GERMAN_NOUN_ENDING_PATTERN = re.compile(
    r"(?:ung|heit|keit|schaft|tion|tät|ismus|nis|tum|ment|enz|anz|erin|ist)(?:en|nen|s|se|e)?$"
)
GERMAN_ADJECTIVE_ENDING_PATTERN = re.compile(r"e[mnrs]?$")
GERMAN_PLURAL_ENDINGS = ("e", "en", "n")
# Folded endings that derive ordinary words and that names rarely have.
DERIVED_WORD_PATTERNS = {
    "en": re.compile(
        r".{4}(?:ing|tions?|ness|ments?|ships?|ability|i[sz]ed?|able|is[mt]s?|fully|[nm]ese)$"
    ),
    "de": re.compile(r".{4}(?:(?:ung|heit|keit|schaft|tion|itat)(?:en)?|innen|ier(?:t|en))$"),
    "hu": re.compile(r".{4}(?:[sz][ae]g|[tlz][ae]s|cio)(?:[aeo]?k|[aei]|[ou]nk|[aeo]m)?$"),
}
HUNGARIAN_INNER_SUFFIX_PATTERN = re.compile(r"(?:j?[ae]i?|[aeo]?[kmd]|[aeu]?i?nk|j?uk|i|[aeo]?s)$")
UMLAUTS = {"a": "ä", "o": "ö", "u": "ü"}
MIN_RESTORED_WORD_LENGTH = 8
MAX_VOWEL_COUNT = 5


def is_german_noun(word: str) -> bool:
    """For the nouns that have no lower-case form in the dictionary. Unlike names, they inflect."""
    noun = word.capitalize()
    return is_in_dictionary(noun, "de") and (
        bool(GERMAN_NOUN_ENDING_PATTERN.search(word))
        or (not is_listed_name(word) and has_german_plural(noun))
    )


def has_german_plural(noun: str) -> bool:
    return any(
        is_in_dictionary(noun + ending, "de")
        or (noun.endswith(ending) and is_in_dictionary(noun.removesuffix(ending), "de"))
        for ending in GERMAN_PLURAL_ENDINGS
    )


def is_german_adjective(word: str) -> bool:
    """Matches an inflected adjective. Only adjectives have a dative in -em."""
    dative, ending_count = GERMAN_ADJECTIVE_ENDING_PATTERN.subn("em", word)
    return bool(ending_count) and is_in_dictionary(dative, "de")


def is_listed_name(word: str) -> bool:
    entry = get_entry(fold_word(word))
    return bool(entry.given_name or entry.surname)


def is_dictionary_word(word: str, language: str) -> bool:
    return is_in_dictionary(word, language) or (language == "de" and is_german_noun(word))


def get_usual_spelling(word: str, language: str) -> str:
    return get_entry(fold_word(word)).spellings.get(language, word)


def is_frequent_word(key: str, language: str) -> bool:
    """Whether `key` is the folded form of a dictionary word on the frequency list."""
    if not get_frequency(key, language):
        return False
    spelling = get_usual_spelling(key, language)
    return is_dictionary_word(spelling, language) or (
        "ss" in spelling and is_dictionary_word(spelling.replace("ss", "ß"), language)
    )


def is_compound_part(word: str, language: str) -> bool:
    key = fold_word(word)
    if len(key) < MIN_RARE_PART_LENGTH and get_frequency(key, language) < MIN_SHORT_PART_FREQUENCY:
        return False
    return (
        key in load_vocabulary(language).business_words
        or is_dictionary_word(word, language)
        or (
            word.isascii()
            and get_usual_spelling(key, language) != key
            and is_frequent_word(key, language)
        )
    )


def is_compound_head(word: str, language: str) -> bool:
    """A German head can gain an -s or lose its ending: Verkaufs-gespräch, Erd-beben, Rück-flug."""
    if language == "de":
        forms = (word, word.removesuffix("s"), f"{word}e", f"{word}en", f"zu{word}")
        if any(is_in_dictionary(form, language) for form in forms):
            return True
    if fold_word(word) in load_vocabulary(language).function_words:
        return False
    return is_compound_part(word, language) or is_compound(word, language)


def is_compound_tail(word: str, language: str) -> bool:
    """Most words of three letters also end names by chance."""
    if len(word) == MIN_TAIL_LENGTH:
        return fold_word(word) in SHORT_COMPOUND_TAILS[language]
    return is_compound_part(word, language)


@lru_cache(maxsize=MAX_CACHED_COMPOUND_COUNT)
def is_compound(word: str, language: str) -> bool:
    """Names are rarely very long, so there the last part alone decides."""
    is_long = len(word) >= MIN_LONG_COMPOUND_LENGTH
    return any(
        is_compound_tail(word[index:], language)
        and (is_long or is_compound_head(word[:index], language))
        for index in range(MIN_HEAD_LENGTHS[language], len(word) - MIN_TAIL_LENGTH + 1)
    )


def list_base_forms(key: str, language: str) -> set[str]:
    stems = set(list_stems(key, language))
    if language == "hu":
        stems |= {HUNGARIAN_INNER_SUFFIX_PATTERN.sub("", stem) for stem in stems}
    elif language == "de":
        stems |= {key.removesuffix(ending) for ending in (*GERMAN_PLURAL_ENDINGS, "es")}
    return {stem for stem in stems if len(stem) >= MIN_BASE_FORM_LENGTH}


def list_umlaut_spellings(word: str) -> Iterator[str]:
    """Yields `word` with ae, oe and ue as umlauts, and with one or two vowels as umlauts."""
    yield re.sub("([aou])e", lambda match: UMLAUTS[match[1]], word)
    yield word.replace("ss", "ß")
    if len(word) >= MIN_RESTORED_WORD_LENGTH:
        indices = [index for index, letter in enumerate(word) if letter in UMLAUTS][
            :MAX_VOWEL_COUNT
        ]
        for chosen in combinations_with_replacement(indices, 2):
            yield "".join(
                UMLAUTS[letter] if index in chosen else letter for index, letter in enumerate(word)
            )


def is_unaccented_word(word: str, language: str) -> bool:
    if language == "en" or not word.isascii():
        return False
    return is_frequent_word(word, language) or (
        language == "de"
        and not is_listed_name(word)
        and any(is_dictionary_word(spelling, "de") for spelling in list_umlaut_spellings(word))
    )


def is_colloquial_word(word: str, language: str) -> bool:
    """A frequent name is frequent in other languages too, or the dictionary knows it."""
    frequencies = get_entry(fold_word(word)).frequencies
    return (
        frequencies.keys() == {language}
        and frequencies[language] >= MIN_COLLOQUIAL_FREQUENCY
        and not is_listed_name(word)
        and not is_in_dictionary(get_usual_spelling(word, language).title(), language)
    )


def is_english_demonym(word: str) -> bool:
    singular = word.removesuffix("s")
    has_plural = is_in_dictionary(f"{singular.title()}s", "en")
    return word.endswith(("ese", "nic", "ism")) or (
        has_plural and singular.endswith(DEMONYM_ENDINGS)
    )


def is_loanword(word: str, language: str, *, is_name: bool) -> bool:
    frequencies = [
        frequency
        for other_language, frequency in get_entry(fold_word(word)).frequencies.items()
        if other_language != language and is_dictionary_word(word, other_language)
    ]
    if not frequencies:
        return False
    could_be_name = is_name or has_proper_homograph(word)
    return not could_be_name or max(frequencies) > MIN_NAME_LOANWORD_FREQUENCY


def is_derived_word(word: str, language: str) -> bool:
    base_forms = list_base_forms(fold_word(word), language)
    if any(map(DERIVED_WORD_PATTERNS[language].search, base_forms)):
        return True
    if language == "en":
        # A German title with several loanwords is easily taken for English.
        return len(word) >= MIN_LONG_COMPOUND_LENGTH and is_compound(word, "de")
    unaccented_forms = base_forms if word.isascii() else set()
    if language == "hu" and any(is_frequent_word(form, language) for form in unaccented_forms):
        return True
    return any(is_compound(form, language) for form in (word, *unaccented_forms))


def resembles_ordinary_word(word: str, language: str, *, is_name: bool) -> bool:
    """Accepts what the dictionary lacks: dropped accents, loanwords, compounds and derivations."""
    if len(word) > MAX_WORD_LENGTH:
        return False
    if (
        is_unaccented_word(word, language)
        or is_colloquial_word(word, language)
        or is_loanword(word, language, is_name=is_name)
    ):
        return True
    if is_name:
        return False
    if is_in_dictionary(word.title(), language):
        return language == "en" and is_english_demonym(word)
    return is_derived_word(word, language)
