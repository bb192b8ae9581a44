"""The grammar words and context cues of `vocabularies/`, where each list is explained."""

import tomllib
from collections import defaultdict
from dataclasses import dataclass
from functools import cache
from importlib.resources import files

from weekvoice.masking.folding import fold_word

LANGUAGES = ("en", "de", "hu")

Words = frozenset[str]


@dataclass(frozen=True)
class Vocabulary:
    """Every word is folded."""

    function_words: Words
    determiners: Words
    conjunctions: Words
    place_cues: Words
    calendar_words: Words
    date_cues: Words
    public_names: Words
    business_words: Words

    titles: Words
    honorifics: Words
    trailing_titles: Words
    roles: Words
    person_cues: Words
    greetings: Words
    person_verbs: Words
    speech_verbs: Words
    name_particles: Words
    client_matters: Words

    legal_forms: Words
    company_nouns: Words
    company_prefixes: Words
    company_cues: Words
    deal_cues: Words
    deal_verbs: Words
    client_verbs: Words
    contract_nouns: Words
    deal_outcomes: Words
    contact_words: Words
    naming_words: Words

    currencies: Words
    money_cues: Words
    price_prepositions: Words
    money_qualifiers: Words
    count_nouns: Words
    audience_words: Words
    number_labels: Words


@cache
def load_vocabulary(*languages: str) -> Vocabulary:
    """Unites the lists of `languages` with those that all languages share."""
    word_lists: defaultdict[str, Words] = defaultdict(frozenset)
    for name in ("shared", *languages):
        path = files("weekvoice.masking.lexicon") / "vocabularies" / f"{name}.toml"
        for list_name, words in tomllib.loads(path.read_text(encoding="utf-8")).items():
            word_lists[list_name] |= frozenset(fold_word(words).split())
    return Vocabulary(**word_lists)
