"""Finds companies whose names consist of ordinary words, by legal form and by context."""

from collections.abc import Iterator, Sequence
from itertools import takewhile

from weekvoice.masking.detectors.caseless_companies import CASELESS_RULES
from weekvoice.masking.detectors.coined_names import COINED_NAME_RULES
from weekvoice.masking.detectors.company_words import (
    MAX_VERB_DISTANCE,
    is_generic,
    is_lead_in,
    is_specific,
    list_capitalized_run,
    list_name_before,
)
from weekvoice.masking.detectors.cues import (
    ENGLISH_CLIENT_PREPOSITIONS,
    has_determiner,
    has_person_cue,
    is_subject,
)
from weekvoice.masking.detectors.deal_names import DEAL_NAME_RULES
from weekvoice.masking.detectors.german_companies import GERMAN_RULES
from weekvoice.masking.lexicon.entries import Prevalence
from weekvoice.masking.lexicon.words import (
    RARE_FREQUENCY,
    UNCOMMON_FREQUENCY,
    Category,
)
from weekvoice.masking.tokens import Casing, Token, list_following_tokens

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
        is_meeting_title = token.previous_key in ("with", "w") and (
            topic in token.vocabulary.business_words or topic in token.vocabulary.contact_words
        )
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


CONTEXT_RULES = (
    match_deal_subject,
    match_company_noun,
    match_company_cue,
    match_capitalized_run,
    match_partnership,
    *CASELESS_RULES,
    *COINED_NAME_RULES,
    *DEAL_NAME_RULES,
    *GERMAN_RULES,
)


def find_company_tokens(tokens: Sequence[Token]) -> Iterator[Token]:
    for token in tokens:
        yield from match_legal_form(token)
        if token.key in token.vocabulary.function_words:
            continue
        for match_name in CONTEXT_RULES:
            for item in match_name(token):
                if not item.is_protected and item.key not in item.vocabulary.titles:
                    yield item
