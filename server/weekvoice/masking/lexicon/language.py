from collections.abc import Iterable
from itertools import islice

from weekvoice.masking.lexicon.index import get_entry
from weekvoice.masking.lexicon.vocabulary import LANGUAGES

MAX_SAMPLE_WORD_COUNT = 200
# Stands in for the Zipf frequency of a word below the lists' cutoff of 3.
UNLISTED_FREQUENCY = 2.0
DEFAULT_LANGUAGE_BONUS = 1.5
MIN_INDICATIVE_NAME_FREQUENCY = 5.5


def detect_language(keys: Iterable[str], default_language: str) -> str:
    """Returns the language in which the folded words are most frequent. Names do not count."""
    scores = dict.fromkeys(LANGUAGES, 0.0)
    scores[default_language] += DEFAULT_LANGUAGE_BONUS
    for entry in map(get_entry, islice(keys, MAX_SAMPLE_WORD_COUNT)):
        max_frequency = max(entry.frequencies.values(), default=0)
        is_name = entry.given_name or entry.surname
        if not is_name or max_frequency >= MIN_INDICATIVE_NAME_FREQUENCY:
            for language in LANGUAGES:
                scores[language] += entry.frequencies.get(language, UNLISTED_FREQUENCY)
    return max(scores, key=lambda language: scores[language])
