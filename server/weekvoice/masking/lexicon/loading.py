from weekvoice.masking.lexicon.dictionaries import load_dictionaries
from weekvoice.masking.lexicon.index import load_index
from weekvoice.masking.lexicon.vocabulary import LANGUAGES, load_vocabulary


def load_lexicons() -> None:
    """Loads now what the first masked text of each language would otherwise wait for."""
    load_index()
    for language in LANGUAGES:
        load_vocabulary(language)
        load_dictionaries(language)
