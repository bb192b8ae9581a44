"""Finds companies whose names consist of ordinary words, by legal form and by context."""

from collections.abc import Iterator, Sequence
from itertools import takewhile

from weekvoice.masking.detectors.cues import (
    ENGLISH_CLIENT_PREPOSITIONS,
    GERMAN_ADJECTIVE_ENDINGS,
    has_determiner,
    has_person_cue,
    is_cue,
    is_subject,
)
from weekvoice.masking.detectors.name_parts import continues_name
from weekvoice.masking.lexicon.entries import Prevalence
from weekvoice.masking.lexicon.words import RARE_FREQUENCY, UNCOMMON_FREQUENCY, Category
from weekvoice.masking.tokens import Casing, Token, list_following_tokens, list_preceding_tokens

MAX_NAME_WORD_COUNT = 5
MAX_VERB_DISTANCE = 6
MAX_CASELESS_NAME_WORD_COUNT = 2
# These legal forms are also words or other abbreviations, so their exact spelling counts.
AMBIGUOUS_LEGAL_FORMS = {
    form.lower(): form
    for form in ("AB", "Co", "Corporation", "Incorporated", "Limited", "OG", "SA", "SE", "SpA")
}


def is_legal_form(token: Token) -> bool:
    if token.key in AMBIGUOUS_LEGAL_FORMS:
        return (
            token.text == AMBIGUOUS_LEGAL_FORMS[token.key] and token.casing is not Casing.CASELESS
        )
    return token.key in token.vocabulary.legal_forms


def is_generic(token: Token) -> bool:
    vocabulary = token.vocabulary
    return token.word.is_reserved or any(
        token.key in words
        for words in (vocabulary.business_words, vocabulary.roles, vocabulary.calendar_words)
    )


def is_lead_in(token: Token) -> bool:
    """Matches a sentence's first word that is capitalized for that reason alone."""
    is_verb = token.word.language == "en" and token.key.endswith("ed") and len(token.key) > 4
    is_deal_cue = token.key in token.vocabulary.deal_cues
    return token.is_sentence_start and (
        is_generic(token) or is_cue(token) or is_deal_cue or is_verb
    )


def list_name_before(suffix: Token) -> list[Token]:
    """Returns the words of the name that ends with `suffix`, nearest first."""
    name: list[Token] = []
    following = suffix
    for token in list_preceding_tokens(suffix, MAX_NAME_WORD_COUNT):
        if not continues_name(following) and not (following is suffix and suffix.gap == ", "):
            break
        is_lower_case_name = not (name[0] if name else token).text[0].isupper()
        if token.key in token.vocabulary.conjunctions:
            if len(name) != 1 or name[0].key not in token.vocabulary.company_nouns:
                break
        elif token.key in token.vocabulary.function_words or (name and is_lead_in(token)):
            break
        elif is_lower_case_name or token.casing is Casing.CASELESS:
            if len(name) >= MAX_CASELESS_NAME_WORD_COUNT:
                break
        elif token.casing is Casing.LOWER:
            break
        name.append(token)
        following = token
    return name


def list_capitalized_run(first: Token) -> list[Token]:
    run: list[Token] = []
    for token in (first, *list_following_tokens(first, MAX_NAME_WORD_COUNT - 1)):
        is_capitalized = token.is_capitalized or token.casing is Casing.ACRONYM
        is_function_word = token.key in token.vocabulary.function_words
        if not is_capitalized or is_function_word or (run and not continues_name(token)):
            break
        run.append(token)
    return run


def match_legal_form(token: Token) -> list[Token]:
    """Matches "Blue Harbor Ltd"."""
    name = list_name_before(token) if is_legal_form(token) else []
    if all(item.is_protected for item in name):
        return []
    further_forms = list_following_tokens(token, 1)
    return [*name, token, *filter(is_legal_form, further_forms)]


def match_company_noun(token: Token) -> list[Token]:
    """Matches "Riverside Bakery"."""
    if not token.is_capitalized or token.vocabulary.company_nouns.isdisjoint(token.word.stems):
        return []
    name = [item for item in list_name_before(token) if item.text[0].isupper()]
    is_name = any(
        not is_generic(item)
        and (token.casing is Casing.MARKED_CAPITAL or item.word.frequency < UNCOMMON_FREQUENCY)
        for item in name
    )
    return [*name, token] if is_name and not token.is_in_tag else []


def is_specific(run: Sequence[Token]) -> bool:
    """Whether capitalized words could name a company, unlike "Customer Retention" or "Berlin"."""
    return not any(map(is_generic, run)) and not all(
        item.word.place or item.word.is_abstract or item.is_protected for item in run
    )


def match_company_cue(token: Token) -> list[Token]:
    """Matches the name in "our client Blue Harbor", "Kickoff Blue Harbor" or "Firma Sonne"."""
    cue = token.previous
    vocabulary = token.vocabulary
    if cue is None or token.gap.strip(" \"“„»'") not in ("", ":", ",", "."):
        return []
    is_apposition = token.gap.strip(" \"“„»'") == "" or cue.key == "fa"
    if cue.key in vocabulary.company_prefixes and is_apposition:
        is_caseless_name = token.casing is Casing.CASELESS and token.word.name
        return [token] if is_caseless_name else list_capitalized_run(token)
    if "." in token.gap or not (
        cue.key in vocabulary.company_cues or cue.key in vocabulary.deal_cues
    ):
        return []
    if token.casing in (Casing.LOWER, Casing.CASELESS):
        return [token] if token.word.category in (Category.NAME, Category.UNKNOWN) else []
    run = list(takewhile(lambda item: not is_generic(item), list_capitalized_run(token)))
    if not is_specific(run):
        return []
    if run[-1].casing is not Casing.EXPECTED_CAPITAL:
        return run
    if token.word.language == "en":
        ends_phrase = not run[-1].next_key and not run[-1].key.endswith("s")
        is_unusual = len(run) > 1 or token.word.name or token.word.frequency < RARE_FREQUENCY
        return run if cue.key in vocabulary.deal_cues and ends_phrase and is_unusual else []
    is_name = token.word.name == Prevalence.MAJOR or (len(run) > 1 and run[1].gap == " ")
    return run if is_name and "," not in token.gap else []


def match_capitalized_run(token: Token) -> list[Token]:
    """Matches English capitals that only a name explains: "a workshop for Blue Harbor"."""
    if token.word.language != "en" or token.is_in_tag or not token.is_capitalized:
        return []
    is_inside_run = token.previous and token.previous.casing is Casing.MARKED_CAPITAL
    if has_determiner(token) or is_lead_in(token) or (is_inside_run and token.is_attached):
        return []
    run = list_capitalized_run(token)
    if not is_specific(run):
        return []
    if run[-1].casing is Casing.EXPECTED_CAPITAL:
        topic = token.previous.previous_key if token.previous else ""
        is_meeting_title = token.previous_key == "with" and topic in token.vocabulary.business_words
        return run if is_meeting_title and not run[-1].key.endswith("s") else []
    is_parenthetical = len(run) > 1 and token.gap.endswith("(")
    is_cued = token.previous_key in ENGLISH_CLIENT_PREPOSITIONS or is_subject(run[-1])
    return run if is_cued or is_parenthetical else []


def match_partnership(token: Token) -> list[Token]:
    """Matches "von Kranich & Moos"."""
    if token.next is None or token.next.gap != " & " or not has_person_cue(token):
        return []
    run = list_capitalized_run(token)
    return run if len(run) > 1 and is_specific(run) else []


def match_deal_subject(token: Token) -> list[Token]:
    """Matches "Nimbus renewed", "The Little Pottery signed" and "Nimbus hat gestern gekündigt"."""
    vocabulary = token.vocabulary
    follows_article = token.previous and token.previous.is_sentence_start and has_determiner(token)
    run = list_capitalized_run(token) if token.is_sentence_start or follows_article else []
    if len(run) <= bool(follows_article) or not is_specific(run) or is_lead_in(token):
        return []
    if len(run) == 1 and token.word.frequency >= UNCOMMON_FREQUENCY:
        return []
    has_auxiliary = run[-1].next_key in ("hat", "has", "just", "finally")
    verbs = list_following_tokens(run[-1], MAX_VERB_DISTANCE if has_auxiliary else 1)
    # Without an auxiliary, a German participle follows its object: "Mietvertrag gekündigt".
    is_active = has_auxiliary or token.word.language != "de"
    return run if is_active and any(verb.key in vocabulary.deal_verbs for verb in verbs) else []


def match_german_subject(token: Token) -> list[Token]:
    """Matches "Leuchtturm Recht will": two ordinary nouns would be written as one word."""
    is_noun = not token.key.endswith(GERMAN_ADJECTIVE_ENDINGS)
    is_uncommon = token.word.frequency < UNCOMMON_FREQUENCY
    if not (token.word.language == "de" and token.is_sentence_start and is_noun and is_uncommon):
        return []
    run = [] if token.key in token.vocabulary.company_prefixes else list_capitalized_run(token)
    is_spaced = len(run) > 1 and run[1].gap == " "
    return run if is_spaced and is_specific(run) and is_subject(run[-1]) else []


CONTEXT_RULES = (
    match_german_subject,
    match_deal_subject,
    match_company_noun,
    match_company_cue,
    match_capitalized_run,
    match_partnership,
)


def find_company_tokens(tokens: Sequence[Token]) -> Iterator[Token]:
    for token in tokens:
        yield from match_legal_form(token)
        for match_name in CONTEXT_RULES:
            for item in match_name(token):
                if not item.is_protected and item.key not in item.vocabulary.titles:
                    yield item
