"""Finds streets with house numbers, and postal codes. The city stays readable."""

import re
from collections.abc import Iterator

from weekvoice.masking.detectors import number_words
from weekvoice.masking.lexicon.index import get_entry
from weekvoice.masking.lexicon.vocabulary import load_vocabulary
from weekvoice.masking.placeholders import PlaceholderKind
from weekvoice.masking.spans import Span, find_pattern_spans

HOUSE_NUMBER = (
    r"\d{1,3}(?: ?[a-d]\b(?! \w)|[a-z])?(?:[/-](?:\d{1,3}|[a-z])\b){0,2}(?![.,:]?\d| ?%|\w)"
)
COUNT_NOUN = "|".join(sorted(load_vocabulary("de", "hu").count_nouns))
NOT_A_COUNT = rf"(?! (?:{COUNT_NOUN})(?:ig|r[ae])?\b)"
GERMAN_FUNCTION_WORD = "|".join(sorted(load_vocabulary("de").function_words))
# No word follows, other than a function word or a participle.
GERMAN_PHRASE_END = (
    rf"(?! (?!(?:{GERMAN_FUNCTION_WORD}|[a-z]{{0,6}}ge[a-z]{{3,20}}(?:t|en))\b)[a-z])"
)
ENGLISH_SPOKEN_NUMBER = (
    rf"(?!one (?!hundred|oh))\b{number_words.ENGLISH_NUMBER}"
    rf"(?:[ -](?:and |oh )?{number_words.ENGLISH_NUMBER}){{0,3}}"
)
GERMAN_SPOKEN_NUMBER = rf"{number_words.GERMAN_NUMBER}\b{NOT_A_COUNT}"
HUNGARIAN_SPOKEN_NUMBER = (
    rf"(?!egy |ket ){number_words.HUNGARIAN_NUMBER}"
    rf"(?:b[ae]n?|[br]ol|r[ae]|n[ae]l|h[eo]z|[aeo]?s)?\b{NOT_A_COUNT}"
)
ENGLISH_NUMBER = r"(?:(?i:flat|apt|unit|suite) \w{1,4},? )?(?<![\w:.,])\d{1,5}[A-Za-z]?,?"
ENGLISH_NAME_WORD = (
    r"(?!(?i:the|a|an|to|of|on|in|at|for|and|our|from|down|up|minutes?|hours?|days?|years?) )"
    r"[\w'.]{1,20}"
)
ENGLISH_UNIT = r"(?:\.?,? (?i:apt|apartment|suite|unit|flat|floor)\.? #?\d\w{0,4})?"
ENGLISH_STREET_TYPE = (
    r"(?:street|st|road|rd|avenue|ave|lane|ln|boulevard|blvd|crescent|terrace|mews|grove|quay"
    r"|wharf|plaza|parkway|pkwy|hwy|gdns|cres|tce)"
)
# These street types are also ordinary words, so they need a capital or a preposition.
AMBIGUOUS_ENGLISH_STREET_TYPE = (
    r"(?:Way|Drive|Dr|Place|Pl|Court|Ct|Close|Square|Sq|Gardens|Row|Highway|Hill"
    r"|Parade|Walk|Circle|Trail|Rise|Green|Yard|Alley|Loop)"
)
GERMAN_PLACE_PREPOSITION = r"(?:am|im|zum|zur|(?:an|auf|in|unter|hinter|vor) de[mnr])"
GERMAN_LANDMARK = (
    r"(?:markt|bahnhof|hafen|park|berg|bach|graben|hang|grund|feld|wiesen?|muhle|hof(?:en)?|garten"
    r"|anger|tal|wald|see|teich|brunnen|kirche|tor|kamp|acker|winkel|heide|hohe|ring|deich)"
)
GERMAN_STREET_TYPE = (
    r"(?:stra(?:ß|ss)e|str\.?|gasse|allee|weg|platz|damm|ufer|chaussee|steig"
    r"|stieg|pfad|(?<![aeiou])ring)"
)
GERMAN_NON_STREET = (
    r"(?!(?:arbeits|park|stell|sitz|start|spitzen|listen|tabellen|um|ruck|heim)[pw])"
)
GERMAN_UNIT = r"(?:,? (?:whg\.?|wohnung|top|tur|stiege) ?\d{1,3}\b){0,2}"
GERMAN_POSTAL_CODE = r"(?:(?:, ?| in |\n| )(?P<postal_code>(?:[a-z]{1,2}-)?\d{4,5})(?= [a-z]))?"
HUNGARIAN_STREET_TYPE = (
    r"(?:utca|u\.|ut|utja|ter|tere|korut|krt\.?|koz|setany|rakpart|fasor|sor|sugarut|dulo)"
)
HUNGARIAN_FLOOR = r"(?:\.?,? (?:\d\d?|[ivx]{1,4})\.? ?(?:emelet|em\.|/) ?(?:\d\d?\b)?)?"

FOLDED_PATTERNS = [
    re.compile(pattern)
    for pattern in (
        rf"{ENGLISH_NUMBER} (?:{ENGLISH_NAME_WORD} ){{1,3}}"
        rf"{ENGLISH_STREET_TYPE}\b{ENGLISH_UNIT}",
        rf"\b(?:at|to|on|for|number|address is) "
        rf"(?P<street>(?:{ENGLISH_NUMBER}|{ENGLISH_SPOKEN_NUMBER})"
        rf" (?:{ENGLISH_NAME_WORD} ){{1,2}}"
        rf"(?:{ENGLISH_STREET_TYPE}|{AMBIGUOUS_ENGLISH_STREET_TYPE.lower()}))\b",
        rf"\b{ENGLISH_NAME_WORD} {ENGLISH_STREET_TYPE},? (?:number|no\.?)"
        rf" (?:{HOUSE_NUMBER}|{ENGLISH_SPOKEN_NUMBER}\b)",
        r"\b(?!q\d|h[12] )[a-z]{1,2}\d[a-z\d]? \d(?!st|nd|rd|th)[abd-hjlnp-uw-z]{2}\b",
        r"\b(?:p\.? ?o\.? box|postfach|postafiok|pf\.) ?\d[\d ]{0,8}(?<! )",
        rf"\b(?P<street>(?:{GERMAN_NON_STREET}[a-zß][a-zß-]{{2,40}}{GERMAN_STREET_TYPE}"
        r"|(?!der |einer |dieser |die |eine )[a-zß]{2,30}er? "
        r"(?:stra(?:ß|ss)e|str\.|allee|gasse))"
        rf"(?: nr\.?| nummer)?(?: ?{HOUSE_NUMBER}| {GERMAN_SPOKEN_NUMBER}){GERMAN_UNIT})"
        rf"{GERMAN_POSTAL_CODE}",
        rf"\b(?P<street>{GERMAN_PLACE_PREPOSITION} (?:[a-zß]{{2,20}}en )?[a-zß]{{0,20}}"
        rf"{GERMAN_LANDMARK} {HOUSE_NUMBER}){GERMAN_PHRASE_END}{GERMAN_POSTAL_CODE}",
        r"\b(?:(?P<postal_code>\d{4}) [a-z]{2,30},? )?"
        r"(?P<street>(?!az? |egy )[a-z-]{2,25} (?:(?!az? )[a-z]{2,25} )??"
        rf"{HUNGARIAN_STREET_TYPE} ?{HOUSE_NUMBER}{HUNGARIAN_FLOOR})(?! (?:ora|perc|nap|km))",
        rf"\b(?!az? |egy )[a-z-]{{2,25}} (?:utca|u\.|u(?= \d{{1,3}}-)|korut|krt\.?|koz|setany)"
        rf" (?:\d{{1,3}}\b{NOT_A_COUNT}|{HUNGARIAN_SPOKEN_NUMBER})",
        rf"\baz? (?P<street>(?:[a-z-]{{2,25}} ){{1,2}}"
        rf"(?:{HUNGARIAN_STREET_TYPE} \d{{1,3}}(?=-[a-z])|(?:ut|ter) {HUNGARIAN_SPOKEN_NUMBER}))",
        rf"\b[a-z-]{{2,25}} {HUNGARIAN_STREET_TYPE}(?:b[ae]n?|[eo]n|r[ae]|i) (?:az? )?"
        rf"(?:\d{{1,3}}(?:\.|-[aeo]s)?|{HUNGARIAN_SPOKEN_NUMBER})(?= szam| alatt)",
        r"\b(?:hrsz|helyrajzi szam\w?|flurstuck|flst)[.: ]{1,3}(?P<parcel>\d[\d/]{1,14})",
        r"\b\d[\d/]{1,14}(?= hrsz\b)",
    )
]
CASED_PATTERNS = [
    re.compile(pattern)
    for pattern in (
        rf"{ENGLISH_NUMBER} (?:(?=[A-Z])(?!\w{{1,20}}s ){ENGLISH_NAME_WORD} ){{1,2}}"
        rf"{AMBIGUOUS_ENGLISH_STREET_TYPE}\b{ENGLISH_UNIT}",
        r"\b(?i:(?:lives?|living) at|(?:deliver\w{0,2}|moved|moving) to|address(?: is|:))"
        rf" (?P<street>{ENGLISH_NUMBER}(?: [A-Z]\w{{1,20}}){{1,3}})",
        rf"\b(?i:wohnt|wohnhaft|\w{{0,10}}adresse|anschrift):? (?P<street>"
        rf"(?i:{GERMAN_PLACE_PREPOSITION} )?(?:[A-ZÄÖÜ][\w-]{{1,30}} ){{1,3}}{HOUSE_NUMBER})",
        rf"(?<=[a-z], )[A-ZÄÖÜ]\w{{2,20}}{GERMAN_LANDMARK} {HOUSE_NUMBER}(?! \w)",
        r"(?<=[a-z]),? [A-Z]{2} (?P<postal_code>\d{5}(?:-\d{4})?)\b",
        r"\b(?P<street>(?:(?!Der |Jeder |Unser |Dieser )[A-ZÄÖÜ]\w{2,30}er (?:Platz|Weg|Ring|Damm)"
        r"|Am (?:Markt|Bahnhof|Hafen|\w{0,20}(?:[Pp]ark|[Bb]erg|[Bb]ach|[Gg]raben|[Hh]ang)))"
        rf" {HOUSE_NUMBER})(?i:{GERMAN_POSTAL_CODE})",
        r"\b(?P<street>(?:(?:Am|Im|Zum|Zur|(?:An|Auf|In|Unter) de[mnr]) (?:[A-ZÄÖÜ]\w{2,20} )?)?"
        rf"[A-ZÄÖÜ][\w-]{{2,40}} {HOUSE_NUMBER})(?:, ?|\n)(?P<postal_code>\d{{5}}) (?=[A-ZÄÖÜ])",
    )
]
POSTAL_CODE_PATTERN = re.compile(r"(?<![\w.,])(\d{5}|1\d{3}(?= wien| budapest)) ([a-z]{3,30})\b")


def find_address_spans(text: str, folded_text: str) -> Iterator[Span]:
    yield from find_pattern_spans(FOLDED_PATTERNS, folded_text, PlaceholderKind.ADDRESS)
    yield from find_pattern_spans(CASED_PATTERNS, text, PlaceholderKind.ADDRESS)
    for match in POSTAL_CODE_PATTERN.finditer(folded_text):
        if get_entry(match[2]).place and not match[1].endswith("000"):
            yield Span(*match.span(1), PlaceholderKind.ADDRESS)
