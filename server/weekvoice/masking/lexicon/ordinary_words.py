"""Tells ordinary words from proper nouns. Every `word` parameter is in lower case."""

import re
from collections.abc import Iterator
from itertools import combinations_with_replacement

from weekvoice.masking.folding import fold_word
from weekvoice.masking.lexicon.dictionaries import MAX_WORD_LENGTH, is_in_dictionary
from weekvoice.masking.lexicon.index import get_entry, get_frequency
from weekvoice.masking.lexicon.inflection import list_stems
from weekvoice.masking.lexicon.vocabulary import LANGUAGES, load_vocabulary

MIN_COMPOUND_PART_LENGTH = 4
# A listed name counts as a loanword only above this Zipf frequency in the lending language.
MIN_NAME_LOANWORD_FREQUENCY = 5.5
MIN_COLLOQUIAL_FREQUENCY = 4.0
DEMONYM_PATTERN = re.compile(r"(?:[aeic]an|ite|man|i)s?$")
GERMAN_NOUN_ENDING_PATTERN = re.compile(
    r"(?:ung|heit|keit|schaft|tion|tät|ismus|nis|tum|ment|enz|anz|erin|ist)(?:en|nen|s|se|e)?$"
)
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
    """The dictionary capitalizes nouns and names alike, but only nouns end compounds or inflect."""
    noun = word.capitalize()
    return is_in_dictionary(noun, "de") and (
        is_in_dictionary(f"Haupt{word}", "de")
        or bool(GERMAN_NOUN_ENDING_PATTERN.search(word))
        or (not is_listed_name(word) and has_german_plural(noun))
    )


def has_german_plural(noun: str) -> bool:
    return any(
        is_in_dictionary(noun + ending, "de")
        or (noun.endswith(ending) and is_in_dictionary(noun.removesuffix(ending), "de"))
        for ending in GERMAN_PLURAL_ENDINGS
    )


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


def is_compound_part(key: str, language: str) -> bool:
    return key in load_vocabulary(language).business_words or is_frequent_word(key, language)


def is_compound(key: str, language: str) -> bool:
    """A last part that is a surname marks a name: Feedbackgespräch, but not Sonnenberg."""
    for index in range(MIN_COMPOUND_PART_LENGTH, len(key) - MIN_COMPOUND_PART_LENGTH + 1):
        head, tail = key[:index], key[index:]
        if (
            not get_entry(tail).surname
            and is_compound_part(tail, language)
            and any(is_compound_part(part, language) for part in (head, head.removesuffix("s")))
        ):
            return True
    return False


def list_base_forms(key: str, language: str) -> set[str]:
    stems = set(list_stems(key, language))
    if language == "hu":
        stems |= {HUNGARIAN_INNER_SUFFIX_PATTERN.sub("", stem) for stem in stems}
    elif language == "de":
        stems |= {key.removesuffix(ending) for ending in (*GERMAN_PLURAL_ENDINGS, "es")}
    return {stem for stem in stems if len(stem) > MIN_COMPOUND_PART_LENGTH}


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
    return bool(DEMONYM_PATTERN.search(word)) and is_in_dictionary(f"{word.title()}s", "en")


def resembles_ordinary_word(word: str, language: str, *, is_name: bool) -> bool:
    """Accepts what the dictionary lacks: dropped accents, loanwords, compounds and derivations."""
    key = fold_word(word)
    if len(word) > MAX_WORD_LENGTH:
        return False
    if is_unaccented_word(word, language) or is_colloquial_word(word, language):
        return True
    min_frequency = MIN_NAME_LOANWORD_FREQUENCY if is_name else 0
    if any(
        get_frequency(key, other) > min_frequency and is_dictionary_word(word, other)
        for other in LANGUAGES
        if other != language
    ):
        return True
    return not is_name and any(
        DERIVED_WORD_PATTERNS[language].search(form)
        or (language == "en" and is_english_demonym(form))
        or (language != "en" and is_compound(form, language))
        or (language == "hu" and word.isascii() and is_frequent_word(form, language))
        for form in list_base_forms(key, language)
    )
