"""Looks words up in a memory-mapped index of names, places and word frequencies."""

from functools import cache, lru_cache

import orjson
from marisa_trie import BytesTrie

from weekvoice.masking.lexicon.entries import INDEX_FILE_NAME, Entry
from weekvoice.masking.lexicon.storage import get_lexicon_directory

MAX_CACHED_ENTRY_COUNT = 4096
EMPTY_ENTRY = Entry()


@cache
def load_index() -> BytesTrie:
    return BytesTrie().mmap(str(get_lexicon_directory() / INDEX_FILE_NAME))


@lru_cache(maxsize=MAX_CACHED_ENTRY_COUNT)
def get_entry(key: str) -> Entry:
    values = load_index().get(key)
    return Entry(**orjson.loads(values[0])) if values else EMPTY_ENTRY


def get_frequency(key: str, language: str) -> float:
    """Returns 0 for a word that occurs less than once per million."""
    return get_entry(key).frequencies.get(language, 0)
