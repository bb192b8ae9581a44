"""Finds streets with house numbers, and postal codes. The city stays readable."""

import re
from collections.abc import Iterator

from weekvoice.masking.lexicon.index import get_entry
from weekvoice.masking.placeholders import PlaceholderKind
from weekvoice.masking.spans import Span, find_pattern_spans

HOUSE_NUMBER = (
    r"\d{1,3}(?: ?[a-d]\b(?! \w)|[a-z])?(?:[/-](?:\d{1,3}|[a-z])\b){0,2}(?![.,:]?\d| ?%|\w)"
)
ENGLISH_NUMBER = r"(?:(?i:flat|apt|unit|suite) \w{1,4},? )?(?<![\w:.,])\d{1,5}[A-Za-z]?,?"
ENGLISH_NAME_WORD = (
    r"(?!(?i:the|a|an|to|of|on|in|at|for|and|our|from|down|up|minutes?|hours?|days?|years?) )"
    r"[\w'.]{1,20}"
)
ENGLISH_UNIT = r"(?:\.?,? (?i:apt|apartment|suite|unit|flat|floor)\.? #?\d\w{0,4})?"
GERMAN_STREET_TYPE = r"(?:stra(?:ß|ss)e|str\.?|gasse|allee|weg|platz|damm|ufer|chaussee|steig)"
GERMAN_NON_STREET = (
    r"(?!(?:arbeits|park|stell|sitz|start|spitzen|listen|tabellen|um|ruck|heim)[pw])"
)
GERMAN_POSTAL_CODE = r"(?:(?:, ?| in |\n| )(?P<postal_code>(?:[a-z]{1,2}-)?\d{4,5})(?= [a-z]))?"
HUNGARIAN_STREET_TYPE = (
    r"(?:utca|u\.|ut|utja|ter|tere|korut|krt\.?|koz|setany|rakpart|fasor|sor|sugarut|dulo)"
)
HUNGARIAN_FLOOR = r"(?:\.?,? (?:\d\d?|[ivx]{1,4})\.? ?(?:emelet|em\.|/) ?(?:\d\d?\b)?)?"

FOLDED_PATTERNS = [
    re.compile(pattern)
    for pattern in (
        rf"{ENGLISH_NUMBER} (?:{ENGLISH_NAME_WORD} ){{1,3}}"
        rf"(?:street|st|road|rd|avenue|ave|lane|boulevard|blvd|crescent|terrace)\b{ENGLISH_UNIT}",
        r"\b(?!q\d|h[12] )[a-z]{1,2}\d[a-z\d]? \d(?!st|nd|rd|th)[abd-hjlnp-uw-z]{2}\b",
        r"\b(?:p\.? ?o\.? box|postfach|postafiok|pf\.) ?\d[\d ]{0,8}(?<! )",
        rf"\b(?P<street>(?:{GERMAN_NON_STREET}[a-zß][a-zß-]{{2,40}}{GERMAN_STREET_TYPE}"
        r"|(?!der |einer |dieser |die |eine )[a-zß]{2,30}er? "
        r"(?:stra(?:ß|ss)e|str\.|allee|gasse))"
        rf" ?{HOUSE_NUMBER}){GERMAN_POSTAL_CODE}",
        r"\b(?:(?P<postal_code>\d{4}) [a-z]{2,30},? )?"
        r"(?P<street>(?!az? |egy )[a-z-]{2,25} (?:(?!az? )[a-z]{2,25} )??"
        rf"{HUNGARIAN_STREET_TYPE} ?{HOUSE_NUMBER}{HUNGARIAN_FLOOR})(?! (?:ora|perc|nap|km))",
    )
]
# These street types are also ordinary words, so they count only when capitalized.
CASED_PATTERNS = [
    re.compile(pattern)
    for pattern in (
        rf"{ENGLISH_NUMBER} (?:(?=[A-Z])(?!\w{{1,20}}s ){ENGLISH_NAME_WORD} ){{1,2}}"
        r"(?:Way|Drive|Dr|Place|Court|Close|Square|Gardens|Row|Mews|Parkway|Highway|Hill|Grove"
        rf"|Parade|Walk|Circle|Plaza|Quay|Wharf)\b{ENGLISH_UNIT}",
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
