"""Classifies a word by the dictionaries and the word index."""

import re
from enum import Enum, auto
from functools import cached_property, lru_cache

from weekvoice.masking.folding import fold_word
from weekvoice.masking.lexicon.dictionaries import has_proper_homograph, is_in_dictionary
from weekvoice.masking.lexicon.entries import Prevalence
from weekvoice.masking.lexicon.index import get_entry, get_frequency
from weekvoice.masking.lexicon.inflection import list_stems
from weekvoice.masking.lexicon.ordinary_words import (
    DERIVED_WORD_PATTERNS,
    get_usual_spelling,
    is_dictionary_word,
    resembles_ordinary_word,
)
from weekvoice.masking.lexicon.vocabulary import load_vocabulary

MAX_CACHED_WORD_COUNT = 4096
# Zipf frequencies.
RARE_FREQUENCY = 3.5
UNCOMMON_FREQUENCY = 4.3
COMMON_FREQUENCY = 5.0
VERY_COMMON_FREQUENCY = 5.6
MAX_INFLECTION_FREQUENCY_GAP = 1.2
MAX_LANGUAGE_FREQUENCY_GAP = 0.55

ENGLISH_ENDINGS = ("s", "es", "ed", "ing")
HUNGARIAN_PERSON_ENDING_PATTERN = re.compile(r"(?:[ae]l|n[ae]k|tol|h[oe]z|ne|ek)$")
SURNAME_ENDING_PATTERNS = {
    "en": re.compile(r".{3}(?:son|ton|ley|worth)$"),
    "de": re.compile(
        r"(?:bach|bauer|berg(?:er)?|brink|dorf|feld|hausen|hof(?:er)?|huber|kamp|mann|me[iy]er"
        r"|muller|schmidt|stein|wald)$"
    ),
    # Excludes infinitives and the adjectives of abstract nouns, such as árazási.
    "hu": re.compile(r"(?<![ae]s|[ae]g|gy|ia|.n)i$|(?<![gln])y$"),
}
# Derive an adjective or an inhabitant from a place: Kenyan, Berliner, debreceni.
PLACE_ENDING_PATTERNS = {
    "en": re.compile(r"(?:ian|(?<=a)n|i)s?$"),
    "de": re.compile(r"er(?:n|in)?$"),
    "hu": re.compile(r"i(?:ak|ek)?$|(?<=[rs])ott$"),
}


class Category(Enum):
    RESERVED = auto()  # A function word, a network or a business term: never a name by itself.
    ORDINARY = auto()
    AMBIGUOUS = auto()  # An ordinary word that is also a listed name: Baker, Koch, Virág.
    NAME = auto()
    PLACE = auto()
    UNKNOWN = auto()


class Word:
    """A lower-case word. Dictionary lookups are slow, so they happen on first use."""

    def __init__(self, text: str, language: str) -> None:
        self.text = text
        self.language = language
        self.key = fold_word(text)
        self.stems = list_stems(self.key, language)
        entries = [get_entry(stem) for stem in self.stems]
        self.entry = entries[0]
        self.frequency = self.entry.frequencies.get(language, 0)
        self.given_name = max(entry.given_name for entry in entries)
        self.surname = max(entry.surname for entry in entries)
        self.name = max(self.given_name, self.surname)

    @property
    def uninflected_name(self) -> int:
        return max(self.entry.given_name, self.entry.surname)

    @property
    def is_inflected_name(self) -> bool:
        """Whether this is a common name with an ending that names often take."""
        if self.name < Prevalence.MAJOR or self.frequency >= UNCOMMON_FREQUENCY:
            return False
        if self.language == "hu":
            return bool(HUNGARIAN_PERSON_ENDING_PATTERN.search(self.key)) or not self.frequency
        return self.language == "de"

    @property
    def has_surname_ending(self) -> bool:
        is_rare = self.frequency < RARE_FREQUENCY
        return is_rare and bool(SURNAME_ENDING_PATTERNS[self.language].search(self.key))

    @property
    def is_abstract(self) -> bool:
        return bool(DERIVED_WORD_PATTERNS[self.language].search(self.key))

    @cached_property
    def place(self) -> int:
        """Towns named like an ordinary word (Summit) do not count. Szegeden only looks like one."""
        place = self.find_place_prevalence()
        min_prevalence = Prevalence.MAJOR if self.language == "hu" else Prevalence.DOMINANT
        is_ordinary_word = 0 < place < min_prevalence and self.is_dictionary_word
        return Prevalence.NONE if is_ordinary_word else place

    def find_place_prevalence(self) -> int:
        if self.uninflected_name:
            return self.entry.place
        base = PLACE_ENDING_PATTERNS[self.language].sub("", self.key)
        is_derived = base != self.key and get_frequency(base, self.language)
        return max(get_entry(key).place for key in (*self.stems, base if is_derived else self.key))

    @cached_property
    def is_reserved(self) -> bool:
        vocabulary = load_vocabulary(self.language)
        stems = [self.key] if self.uninflected_name else self.stems
        return self.key in vocabulary.function_words or any(
            stem in vocabulary.public_names
            or (stem in vocabulary.business_words and not self.uninflected_name)
            or (stem in vocabulary.calendar_words and self.given_name < Prevalence.MAJOR)
            for stem in stems
        )

    @cached_property
    def is_dictionary_word(self) -> bool:
        return is_dictionary_word(self.text, self.language)

    @cached_property
    def is_proper_noun(self) -> bool:
        return not self.is_dictionary_word and is_in_dictionary(self.text.title(), self.language)

    @cached_property
    def is_familiar_place(self) -> bool:
        """Whether writers of this language mention the place. Many small towns are names too."""
        stems = [stem for stem in self.stems if get_entry(stem).place]
        is_frequent = any(get_frequency(stem, self.language) for stem in (self.key, *stems))
        if self.place >= Prevalence.MAJOR:
            return is_frequent or self.is_proper_noun
        # A frequent word that no dictionary lists is a nickname, even if a town shares it: Basti.
        spelling = get_usual_spelling(self.text, self.language)
        return is_frequent and is_in_dictionary(spelling.title(), self.language)

    @cached_property
    def category(self) -> Category:
        if self.is_reserved:
            return Category.RESERVED
        if self.is_dictionary_word:
            is_name = (
                self.uninflected_name
                or self.is_inflected_name
                or (self.language == "en" and not self.place and has_proper_homograph(self.text))
            )
            return Category.AMBIGUOUS if is_name else Category.ORDINARY
        if self.place >= Prevalence.MAJOR or (self.place and not self.name):
            return Category.PLACE
        if resembles_ordinary_word(self.text, self.language, is_name=bool(self.name)):
            return Category.AMBIGUOUS if self.name else Category.ORDINARY
        return Category.NAME if self.name else Category.UNKNOWN

    @property
    def is_ordinary(self) -> bool:
        return self.category in (Category.RESERVED, Category.ORDINARY, Category.AMBIGUOUS)

    @cached_property
    def is_mostly_name(self) -> bool:
        """Whether an ambiguous word is the name more often than the ordinary word."""
        if self.name < Prevalence.MAJOR or self.frequency >= VERY_COMMON_FREQUENCY:
            return False
        if self.language != "en":
            is_name_form = bool(self.uninflected_name) or self.is_inflected_name
            return is_name_form and self.frequency < COMMON_FREQUENCY
        if self.frequency >= COMMON_FREQUENCY and self.given_name < Prevalence.MAJOR:
            return False
        return self.has_rare_inflections or self.is_international

    @property
    def has_rare_inflections(self) -> bool:
        """An ordinary English word has frequent inflections (marked); a name has not (toms)."""
        inflected_frequency = max(
            get_frequency(stem + ending, "en")
            for stem in (self.key, self.key.removesuffix("e"))
            for ending in ENGLISH_ENDINGS
        )
        gap = self.frequency - inflected_frequency
        return not self.frequency or gap > MAX_INFLECTION_FREQUENCY_GAP

    @property
    def is_international(self) -> bool:
        """A name is about as frequent in German as in English; an ordinary word is not."""
        gap = self.frequency - get_frequency(self.key, "de")
        return self.uninflected_name == Prevalence.MAJOR and abs(gap) <= MAX_LANGUAGE_FREQUENCY_GAP


@lru_cache(maxsize=MAX_CACHED_WORD_COUNT)
def get_word(text: str, language: str) -> Word:
    return Word(text, language)
