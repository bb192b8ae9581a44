from functools import cache
from threading import Lock

from hunspell import Hunspell

from weekvoice.masking.lexicon.storage import get_lexicon_directory

MAX_WORD_LENGTH = 50

load_lock = Lock()


@cache
def read_dictionaries(language: str) -> tuple[Hunspell, ...]:
    directory = str(get_lexicon_directory())
    if language == "en":
        return Hunspell("en_US"), Hunspell("en_GB", hunspell_data_dir=directory)
    return (Hunspell(f"{language}_{language.upper()}", hunspell_data_dir=directory),)


def load_dictionaries(language: str) -> tuple[Hunspell, ...]:
    with load_lock:
        return read_dictionaries(language)


def check_spelling(dictionary: Hunspell, word: str) -> bool:
    try:
        return bool(dictionary.spell(word))
    except UnicodeEncodeError:
        # A Latin-1 dictionary holds no word with other characters.
        return False


def is_in_dictionary(word: str, language: str) -> bool:
    """Case-sensitive as spelling is: a proper noun in lower case is not in the dictionary."""
    return len(word) <= MAX_WORD_LENGTH and any(
        check_spelling(dictionary, word) for dictionary in load_dictionaries(language)
    )


def has_proper_homograph(word: str) -> bool:
    """Whether the English dictionaries list `word` as a proper noun, whatever else it means."""
    proper_noun = word.title()
    return (
        word.isascii()
        and len(word) <= MAX_WORD_LENGTH
        and any(proper_noun in item.stem(proper_noun) for item in load_dictionaries("en"))
    )
