"""Regular expressions for typed and dictated birth dates in folded text."""

from weekvoice.masking.detectors.number_words import NUMBER_WORD, ORDINAL_WORD

BIRTH_CUE = (
    r"(?:born|dob|d\.o\.b|date of birth|birth ?da(?:y|te)|b-?day"
    r"|geb|geboren|geburts(?:tag|datum|jahr)|geb\.?[ -]?dat(?:um)?|(?:jg\.?|jahrgang)(?= 19| 200)"
    r"|szul|szuletett|szul(?:\.|et\w{1,4}) (?:datum|ido|ideje|ev)\w?|szul(?:etes|i)nap\w{0,4})"
)
BIRTH_SIGN = r"(?:\(\*|\(b\.|\bsz\.:?)"
LINKING_WORD = r"(?:on|in|is|was|the|am|im|ist|war|wurde|der|den|hat)"
MONTH = r"(?:jan|feb|mar|apr|ma[yij]|jun|jul|aug|sz?ep|o[ck]t|nov|de[cz])[a-z]{0,7}\.?"
DAY = rf"(?:\d\d?(?!\d)(?:st|nd|rd|th|-[a-z]{{1,4}})?|{ORDINAL_WORD}\b)"
SPOKEN_YEAR = rf"{NUMBER_WORD}(?:[ -](?:and |oh )?{NUMBER_WORD}){{0,3}}(?:b[ae]n)?\b"
YEAR = r"(?:19|20)\d\d"
YEAR_IN_DATE = rf"(?:{YEAR}|'?\d\d\b(?![.:]\d)|{SPOKEN_YEAR})"
DATE = (
    r"(?:\d{1,4}[./ -] ?\d\d?[./ -] ?\d{1,4}"
    rf"|(?:{YEAR_IN_DATE}\.? )?{MONTH} (?:the )?{DAY}(?:,? {YEAR_IN_DATE})?"
    rf"|{DAY}\.?[ -](?:of )?(?:{MONTH}|{ORDINAL_WORD}\b)(?:,?[ -]{YEAR_IN_DATE})?"
    rf"|(?:{MONTH} )?{YEAR}|\d\d?[./]\d\d?)"
)
# Beside a name, a full date this long ago needs no cue.
DISTANT_YEAR = r"(?:19[2-9]|20[01])\d"
DISTANT_DATE = rf"(?:(?:\d\d?[./-]){{2}}{DISTANT_YEAR}|{DISTANT_YEAR}(?:[./-] ?\d\d?){{2}})"
BIRTH_DATE_PATTERNS = (
    rf"(?:\b{BIRTH_CUE}[ .:,(-]{{1,3}}(?:{LINKING_WORD} ){{0,3}}|{BIRTH_SIGN} ?)(?P<date>{DATE})",
    rf"\b(?P<date>{DATE})(?:-[a-z]{{1,4}}|\.)? (?:(?:in )?\w{{1,30}} )?"
    r"(?:geboren|geburtstag|szulet(?:ett|tem))\b",
    rf"[a-z](?:, | \()(?P<date>{DISTANT_DATE})\b",
)
