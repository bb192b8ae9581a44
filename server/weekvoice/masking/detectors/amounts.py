"""Finds each number in a text, then decides from its surroundings whether it is money."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from enum import IntEnum
from functools import lru_cache

from weekvoice.masking.detectors.number_words import NUMBER_WORD
from weekvoice.masking.folding import fold_word
from weekvoice.masking.lexicon.inflection import HUNGARIAN_CASE_ENDINGS, list_stems
from weekvoice.masking.lexicon.language import detect_language
from weekvoice.masking.lexicon.vocabulary import LANGUAGES, Words, load_vocabulary
from weekvoice.masking.placeholders import PlaceholderKind
from weekvoice.masking.spans import Span, find_pattern_spans

CONTEXT_LENGTH = 70
MAX_CUE_DISTANCE = 7
MIN_COMPOUND_CUE_LENGTH = 5
MONEY_NOUN_END_LENGTH = 10
MAX_AUDIENCE_DISTANCE = 4

VOCABULARY = load_vocabulary(*LANGUAGES)
NOUN_PHRASE_END_WORDS = (
    VOCABULARY.function_words | VOCABULARY.speech_verbs | VOCABULARY.client_verbs
) - VOCABULARY.count_nouns
ENDING = (
    rf"(?:{'|'.join(HUNGARIAN_CASE_ENDINGS)}|[rtdzk][ae]l|[aeo]?s"
    r"|(?:u?nk|j[ae]|[eo]?[md])(?:k[ae]l|[aeo]?t|b[oae]l)?)"
)
ADDED_FRACTION = r"(?: and (?:a half|a quarter|three quarters)| ?einhalb| es fel)"
DIGITS = (
    r"(?:(?:\d{1,3}(?:[ .,']\d{3}(?!\d)){1,5}|\d{1,3}(?:,\d\d){1,3},\d{3}|\d{1,15})"
    rf"(?:[.,]\d{{1,4}})?(?:[.,]-{{1,2}}| ?[½¼¾]| [13]/[24]|{ADDED_FRACTION})?|[½¼¾])"
)
SCALE_WORD = (
    r"(?:thousand|[mb]illion(?:en|s)?|tausend|milliard(?:en?)?|ezer|ezr(?=e)|millio|milla|misi)"
)
SCALE = rf"(?: ?(?:{SCALE_WORD}{ENDING}?|(?:mio|mrd|tsd|mill?)\b\.?|k\d?|mn?|bn)|[be]| e(?= ?ft))"
FRACTION = (
    r"(?:(?:a )?(?:half|quarter)(?: of)? an?|three quarters of a|(?:einer? )?(?:halben?|viertel))"
)
SPOKEN_SCALE = r" (?:k(?![a-z])|mille|milla|misi)"
SPELLED_NUMBER = (
    rf"(?:(?:{FRACTION}|a|a few|a couple(?: of)?|einer?) ?(?=hundred|{SCALE_WORD}))?{NUMBER_WORD}"
    rf"(?:(?:[ -]|{ADDED_FRACTION} | (?:and|point|komma|egesz|es|to|bis) ){NUMBER_WORD}){{0,12}}"
    rf"(?:{ADDED_FRACTION}?{SPOKEN_SCALE})?(?:{ADDED_FRACTION}|ezre[stk]|{ENDING})?|ezret"
)
CURRENCY = (
    rf"(?:(?:\b(?:us|[acst]|nz|hk))?[€$£¥₹₣₿]|(?<![a-z])"
    rf"(?:{'|'.join(sorted(VOCABULARY.currencies, key=len, reverse=True))})"
    rf"(?:(?:(?<=forint)|(?<=euro)|(?<=dollar)|(?<=frank)|(?<=rugo)|(?<=korona)){ENDING})?"
    r"(?![a-z]))"
)
LEADING_CURRENCY = (
    r"(?:(?:us|[acs]|nz|hk)?[€$£¥₹₣₿]"
    r"|(?:t?eur|euro|usd|gbp|chf|huf|cad|aud|pln|czk|sfr|fr(?=\. ?\d{1,3}'))\.?)"
)
NUMBER_PATTERN = re.compile(
    rf"(?:(?<!\w)|(?=[€$£]))(?P<leading_currency>{LEADING_CURRENCY} {{0,2}}-?)?"
    rf"(?:(?P<digits>{DIGITS})(?:{SCALE}?(?: ?- ?| to | bis )[€$£]?{DIGITS})?(?P<scale>{SCALE})?"
    rf"|(?P<words>{SPELLED_NUMBER}))"
    rf"(?:(?: {{0,2}}|-)(?P<currency>(?:us-|us |schweizer )?{CURRENCY})(?!\d{{3}}|\d[.,])|(?!\w))"
)
# Banknotes and slang for a thousand, which count as a currency.
COLLOQUIAL_AMOUNT_PATTERN = re.compile(
    r"\b(?:(?:half )?a (?:grand(?: and a half|(?! [a-z])|(?= (?:for|an?|per|on|in|to)\b))"
    r"|fiver|tenner)"
    rf"|(?:(?:ei)?nen|{NUMBER_WORD}) (?:tausender|hunderter|hunnis?|fuffi|funfziger|zwanni)"
    rf"|(?:{NUMBER_WORD}|\d{{1,3}}) (?:kiloert|rongy(?:ot|ert)?|lepedo(?:t|ert)))\b"
)
SPELLED_SCALE_PATTERN = re.compile(rf"{SCALE_WORD}|{SPOKEN_SCALE}|hundred|hundert|szaz")
VAGUE_NUMBER_PATTERN = re.compile(
    rf"(?:a |a few |eine? ?)?(?:{SPELLED_SCALE_PATTERN.pattern})\w{{0,3}}"
)
SPELLED_TENS_PATTERN = re.compile("teen|ty|.zehn|zig|ßig|ssig|tizen|ven|van|harminc|husz")
# "two fifty" omits its hundreds. Up to "two forty", it is more often a time.
SPOKEN_PRICE_PATTERN = re.compile(
    r"(?!nineteen|hundred)\w{3,9} (?:fif|six|seven|eigh|nine)ty(?:[ -]\w{3,5})?$"
)
TIME_OR_DATE_PATTERN = re.compile(r"[0-3]?\d\.[0-5]\d")
YEAR_PATTERN = re.compile(r"(?:1\d|20)\d\d(?: ?(?:-|to|bis) ?\d{2,4})?")
RECENT_YEAR_PATTERN = re.compile(r"20(?!00)[0-3]\d")
# A percentage, ordinal, time, date, ratio or suffixed number continues with one of these.
NON_AMOUNT_SUFFIX_PATTERN = re.compile(
    r" ?[%°]|[:./-]\d|\+? ?x\b"
    r"|-(?!ert|(?<=[a-z]-)|(?:[rb][oae]l?|[aeo]?t|[aeo]s|[rtzn][ae]l)\b)[a-z]"
)
NON_AMOUNT_PREFIX_PATTERN = re.compile(r"(?:\d[:./-]|[#§] ?|[a-z][-/=]|\b(?:team|group|age) of )$")
PERIOD_PATTERN = re.compile(
    r" (?:an? (?:hour|day|night|week|month|year|head|person|piece|pop|session|visit|lesson)"
    r"|im (?:monat|quartal|jahr)|die (?:stunde|nacht|woche)|das stuck|am tag)\b|/[a-z]"
)
PRICE_SUFFIX_PATTERN = re.compile(r"(?:(?<=ert)|-ert| for| fur)\b")
# Folded, "ezért" (therefore) looks like "ezer" (thousand) with an ending.
NUMBER_HOMOGRAPHS = ("ezert",)
SPELLED_CASE_ENDINGS = ("ert", "rol", "ra", "re", "vanat", "venet", "otot")
HYPHENATED_ENDING_PATTERN = re.compile(rf"-{ENDING}\b")
GERMAN_PARTICIPLE_PATTERN = re.compile(r"(?:an|ab|auf|aus|ein|weg)?ge[a-z]{3,20}t|bekommen")
HUNGARIAN_FEE_PATTERN = re.compile(rf"dija?{ENDING}?$")
SENTENCE_END_PATTERN = re.compile(r"[!?\n]|(?<=[a-z]{4})\. ")
CLAUSE_PATTERN = re.compile(r"\+?[ a-zß'-]*")
WORD_PATTERN = re.compile(r"[a-zß']+")


class Magnitude(IntEnum):
    """Up to `THOUSANDS`, the value is the digit count."""

    UNITS = 1
    TENS = 2
    HUNDREDS = 3
    THOUSANDS = 4
    SCALED = 5  # 4k, 1,2 Mio., twelve thousand


@dataclass(frozen=True)
class NumberContext:
    """The folded words around a number within its sentence, nearest first."""

    preceding_words: list[str]
    following_words: list[str]
    # The words up to the next punctuation mark, function word or verb, in their original case.
    noun_phrase: list[str]


def read_context(match: re.Match[str], text: str) -> NumberContext:
    before = match.string[max(0, match.start() - CONTEXT_LENGTH) : match.start()]
    suffix = HYPHENATED_ENDING_PATTERN.match(match.string, match.end())
    end = suffix.end() if suffix else match.end()
    after = match.string[end : end + CONTEXT_LENGTH]
    # A Hungarian number that counts a noun takes no ending itself.
    is_inflected = suffix or (match[0].endswith(SPELLED_CASE_ENDINGS))
    clause = None if is_inflected else CLAUSE_PATTERN.match(after)
    noun_phrase = []
    for word in list(WORD_PATTERN.finditer(clause[0] if clause else ""))[:2]:
        if word[0] in NOUN_PHRASE_END_WORDS:
            break
        noun_phrase.append(text[end + word.start() : end + word.end()])
    return NumberContext(
        preceding_words=WORD_PATTERN.findall(SENTENCE_END_PATTERN.split(before)[-1])[::-1],
        following_words=WORD_PATTERN.findall(SENTENCE_END_PATTERN.split(after)[0]),
        noun_phrase=noun_phrase,
    )


@lru_cache(maxsize=4096)
def is_money_cue(word: str) -> bool:
    if word in VOCABULARY.money_cues or HUNGARIAN_FEE_PATTERN.search(word):
        return True
    return any(cue in word for cue in VOCABULARY.money_cues if len(cue) >= MIN_COMPOUND_CUE_LENGTH)


def is_money_noun(word: str) -> bool:
    """The cue has to be near the end: Anzahlung, but not Verkaufsgespräche."""
    return word in VOCABULARY.money_cues or is_money_cue(word[-MONEY_NOUN_END_LENGTH:])


def contains_any(words: list[str], listed_words: Words) -> bool:
    return any(not listed_words.isdisjoint(list_stems(word, "hu")) for word in words)


def is_english_plural(word: str) -> bool:
    return word.endswith("s") and detect_language([fold_word(word)], "en") == "en"


def counts_something(context: NumberContext) -> bool:
    """Matches "85 new followers", "120 Zuhörer" and "12 000 embert"."""
    words = context.following_words[: len(context.noun_phrase)]
    if not words:
        return False
    if contains_any(words, VOCABULARY.count_nouns) or words[0] in VOCABULARY.calendar_words:
        return True
    has_noun = any(word.istitle() or is_english_plural(word) for word in context.noun_phrase)
    return has_noun and not any(map(is_money_noun, words))


def has_money_cue(context: NumberContext) -> bool:
    words = context.preceding_words[:MAX_CUE_DISTANCE] + context.following_words[:MAX_CUE_DISTANCE]
    return any(map(is_money_cue, words))


def is_label_or_date(match: re.Match[str], context: NumberContext) -> bool:
    before = match.string[max(0, match.start() - CONTEXT_LENGTH) : match.start()]
    previous_word = "".join(context.preceding_words[:1])
    is_labeled = before.rstrip(" .").endswith(previous_word) and (
        previous_word in VOCABULARY.number_labels
        or (
            previous_word in VOCABULARY.calendar_words and len(match[0]) <= 2 and match[0].isdigit()
        )
    )
    is_ordinal = len(match[0]) <= 5 and re.match(r"\. ?\w", match.string[match.end() :][:3])
    is_day = is_ordinal and contains_any(context.following_words[:1], VOCABULARY.calendar_words)
    return bool(
        is_labeled
        or is_day
        or NON_AMOUNT_PREFIX_PATTERN.search(before)
        or NON_AMOUNT_SUFFIX_PATTERN.match(match.string, match.end())
    )


def is_year(match: re.Match[str], context: NumberContext) -> bool:
    """Next to a money cue, 1200 or 2000 is a year only after a preposition of time."""
    if not YEAR_PATTERN.fullmatch(match[0]):
        return False
    follows_preposition = "".join(context.preceding_words[:1]) in ("in", "since", "seit", "jahr")
    is_recent = bool(RECENT_YEAR_PATTERN.match(match[0]))
    return follows_preposition or is_recent or not has_money_cue(context)


def has_money_qualifier(match: re.Match[str], context: NumberContext) -> bool:
    """Matches "750 per video", "99 a month" and "je 450"."""
    return (
        not VOCABULARY.money_qualifiers.isdisjoint(context.following_words[:1])
        or context.preceding_words[:1] == ["je"]
        or bool(PERIOD_PATTERN.match(match.string, match.end()))
    )


def has_price_preposition(match: re.Match[str], context: NumberContext) -> bool:
    """Matches "for 600", "400 für das Logo" and "600-ért"."""
    follows_preposition = not VOCABULARY.price_prepositions.isdisjoint(context.preceding_words[:1])
    return follows_preposition or bool(PRICE_SUFFIX_PATTERN.match(match.string, match.end()))


def classify_magnitude(match: re.Match[str]) -> Magnitude:
    if words := match["words"]:
        if VAGUE_NUMBER_PATTERN.fullmatch(words) or SPOKEN_PRICE_PATTERN.match(words):
            return Magnitude.HUNDREDS
        if SPELLED_SCALE_PATTERN.search(words):
            return Magnitude.SCALED
        return Magnitude.TENS if SPELLED_TENS_PATTERN.search(words) else Magnitude.UNITS
    if match["scale"]:
        return Magnitude.SCALED
    if TIME_OR_DATE_PATTERN.fullmatch(match["digits"]):
        return Magnitude.TENS
    return Magnitude(min(max(1, sum(map(str.isdecimal, match["digits"]))), Magnitude.THOUSANDS))


def is_amount(match: re.Match[str], text: str) -> bool:
    """Without a currency, a smaller number needs more evidence."""
    if match["leading_currency"] or match["currency"]:
        return True
    magnitude = classify_magnitude(match)
    if magnitude is Magnitude.UNITS or match[0] in NUMBER_HOMOGRAPHS:
        return False
    context = read_context(match, text)
    if is_label_or_date(match, context) or is_year(match, context):
        return False
    is_qualified = has_money_qualifier(match, context)
    if counts_something(context) and not is_qualified:
        return False
    is_bare = is_qualified or not context.noun_phrase or is_money_noun(context.following_words[0])
    is_new_price = context.preceding_words[:1] == ["auf"]
    if has_money_cue(context):
        return magnitude > Magnitude.TENS or is_bare or is_new_price
    if contains_any(context.preceding_words[:MAX_AUDIENCE_DISTANCE], VOCABULARY.audience_words):
        return False
    ends_phrase = is_bare or bool(GERMAN_PARTICIPLE_PATTERN.fullmatch(context.following_words[0]))
    is_price = ends_phrase and has_price_preposition(match, context)
    return (
        magnitude is Magnitude.SCALED
        or (magnitude is Magnitude.THOUSANDS and (is_bare or is_new_price))
        or (magnitude >= Magnitude.HUNDREDS and is_price)
        or is_qualified
    )


def find_amount_spans(text: str, folded_text: str) -> Iterator[Span]:
    yield from find_pattern_spans([COLLOQUIAL_AMOUNT_PATTERN], folded_text, PlaceholderKind.AMOUNT)
    for match in NUMBER_PATTERN.finditer(folded_text):
        if is_amount(match, text):
            yield Span(*match.span(), PlaceholderKind.AMOUNT)
