"""Finds e-mail addresses, profiles, phone and account numbers and birth dates in folded text.

Every repetition is bounded, which keeps the matching time linear.
"""

import re
from collections.abc import Iterator

from weekvoice.masking.detectors.birth_dates import BIRTH_DATE_PATTERNS
from weekvoice.masking.detectors.number_words import NUMBER_WORD
from weekvoice.masking.placeholders import PlaceholderKind
from weekvoice.masking.spans import Span, find_pattern_spans

SPOKEN_DOT = r"(?: (?:dot|punkt|pont) | ?[(\[](?:dot|punkt|pont)[)\]] ?)"
SPOKEN_SYMBOL = r"(?:underscore|dash|hyphen|unterstrich|bindestrich|minus|kotojel|al(?:ul|a)vonas)"
SPOKEN_JOINER = rf"(?:{SPOKEN_DOT}| {SPOKEN_SYMBOL} |[.+-])"
SPOKEN_NAME = rf"\w{{1,40}}(?:{SPOKEN_JOINER}\w{{1,40}}){{0,4}}"
TOP_LEVEL_DOMAIN = (
    r"(?:com|org|net|io|co|me|biz|app|dev|info|shop|example"
    r"|uk|de|at|ch|hu|eu|ie|us|ca|au|nz|nl|be|fr|it|es|pt|se|no|dk|fi|pl|cz|sk|ro)\b"
)
EMAIL_PATTERNS = (
    r"(?<![\w.+-])\w[\w.+'%-]{0,127} ?@[\w-]{1,63}(?:\.[\w-]{1,63}){1,6}",
    r"\b\w[\w.+'%-]{0,63}@ ?[\w-]{2,63}(?:\.[\w-]{1,63}){0,6}",
    rf"\b{SPOKEN_NAME}(?: (?:at|kukac|@) | ?[(\[](?:at|kukac)[)\]] ?)"
    rf"(?:{SPOKEN_NAME}\.|(?:\w{{1,20}} ){{0,2}}?{SPOKEN_NAME}{SPOKEN_DOT}){TOP_LEVEL_DOMAIN}",
)

PROFILE_PATTERNS = (
    r"(?<![\w./@-])(?!www\.)[a-z][a-z\d-]{2,40}\.(?:com|co\.uk|de|at|ch|hu|io|eu|org)\b(?!/)",
    r"(?<![\w.@])@[a-z_][\w.]{0,40}\w",
    r"\b(?:linkedin\.com/(?:in|company)|xing\.com/profile|(?:facebook|instagram|twitter|x)\.com)"
    r"/(?P<profile>[\w%.-]{2,100}\w)",
)

PHONE_CUE = (
    r"\b(?:phone|mobile?|cell|tel|telefon\w{0,10}|handy\w{0,6}|fax|whatsapp|call|\w{0,8}nummer"
    r"|number|ring|text|landline|durchwahl|erreichbar|festnetz|(?:an|ruck|zuruck)?ruf(?:en)?"
    r"|\w{0,7}szam\w{0,3}|hivd|hivj\w{0,3}|\w{0,6}hivni|csorg\w{1,5})\b[^\d\n]{0,20}?"
)
NOT_A_DATE = r"(?!\d\d?[./-] ?\d\d?[./-] ?(?:20)?\d\d\b(?![./-]\d)|20\d\d[./-] ?\d\d?[./-] ?\d)"
NOT_A_RANGE = r"(?!\d\d\.\d\d\.? ?- ?\d\d\.\d\d)"
PHONE_DIGIT = r"(?:[ ./()-]{0,3}\d)"
SPOKEN_DIGITS = rf"(?:[ ,-]{{1,2}}(?:{NUMBER_WORD}|oh|o|double|triple|\d{{1,4}})\b)"
SINGLE_DIGIT_WORD = (
    r"(?:zero|oh|one|two|three|four|five|six|seven|eight|nine|double|triple|null|eins|zwei|zwo"
    r"|drei|vier|funf|sechs|sieben|acht|neun|nulla|egy|ketto|harom|negy|ot|hat|het|nyolc|kilenc)"
)
PHONE_PATTERNS = (
    rf"\(?\+ ?\d{PHONE_DIGIT}{{7,15}}(?!\d)",
    rf"(?<![\w+])(?<!\d[.,:/' -]){NOT_A_DATE}{NOT_A_RANGE}(?:\((?=\d{{2,5}}\)))?"
    rf"0{PHONE_DIGIT}{{7,15}}(?![\d:])",
    r"(?<![\w.,-])(?:1[ .-])?(?:\(\d{3}\) ?|\d{3}[ .-])\d{3}[ .-]\d{4}(?!\d)",
    r"(?<![\w.,-])\(?(?:[2357]0|1)[)/ -]{1,2}\d{3}[ -]?(?:\d{4}|\d\d[ -]\d\d)(?!\d)",
    r"(?<![\w.,/€$£-])[2-9]\d[1-9]-\d{4}(?<!00)(?![\w-])",
    r"(?<![\w.,/=-])\d{10,12}(?!\w)",
    rf"{PHONE_CUE}(?P<number>{NOT_A_DATE}{NOT_A_RANGE}\d(?:[ /-]?\d){{6,14}})(?![\d:])",
    rf"{PHONE_CUE}\b(?P<number>{NUMBER_WORD}(?:[ae]s)?{SPOKEN_DIGITS}{{3,20}})",
    rf"\b(?:zero|oh|null|nulla|plusz?){SPOKEN_DIGITS}{{4,20}}",
    rf"\b{SINGLE_DIGIT_WORD}(?:[ ,-]{{1,2}}{SINGLE_DIGIT_WORD}\b){{2}}{SPOKEN_DIGITS}{{4,20}}",
)

ACCOUNT_CUE = (
    r"\b(?:iban|bic|swift|account (?:number|no)|acct|sort code|routing number|konto(?:nummer)?|blz"
    r"|steuernummer|steuer-id|ust-?id\w{0,3}|(?:vat|tax) (?:id|number|no)|ssn|passport(?: number)?"
    r"|\w{0,4}szamlaszam\w{0,3}|adoszam\w{0,3}|adoazonosito|taj(?:[ -]szam\w?)?)\b"
)
ACCOUNT_PATTERNS = (
    r"\b[a-z]{2}\d\d[ -]?[a-z\d]{4}(?:[ -]?(?=[a-z]{0,3}\d)[a-z\d]{4}){2,7}(?:[ -]?\d{1,3})?\b",
    r"(?<![\d-])\d{8}[ -]\d{8}(?:[ -]\d{8})?(?!\d)",
    r"(?<![\d-])(?:\d{8}-\d-\d\d|\d{3}-\d\d-\d{4})(?!\d)",
    r"(?<![\w/=-])[3-6]\d{3}(?:[ -]?\d{4}){3}(?!\d)",
    r"\b(?:de|atu|hu|gb)\d{8,9}\b",
    rf"{ACCOUNT_CUE}[^\d\n]{{0,10}}?(?P<number>[a-z]{{0,3}}\d(?:[ /-]?\d){{5,30}})",
    rf"{ACCOUNT_CUE}:? (?:ist? |lautet )?(?P<number>(?:[a-z] ?[a-z] )?{NUMBER_WORD}"
    rf"(?:(?: [a-z]\b){{0,4}}{SPOKEN_DIGITS}){{3,34}})",
)

# Of two equal spans, the earlier kind wins.
PATTERNS_BY_KIND = {
    kind: [re.compile(pattern) for pattern in patterns]
    for kind, patterns in (
        (PlaceholderKind.EMAIL, EMAIL_PATTERNS),
        (PlaceholderKind.CLIENT, PROFILE_PATTERNS),
        (PlaceholderKind.BIRTH_DATE, BIRTH_DATE_PATTERNS),
        (PlaceholderKind.IBAN, ACCOUNT_PATTERNS),
        (PlaceholderKind.PHONE, PHONE_PATTERNS),
    )
}


def find_contact_spans(folded_text: str) -> Iterator[Span]:
    for kind, patterns in PATTERNS_BY_KIND.items():
        yield from find_pattern_spans(patterns, folded_text, kind)
