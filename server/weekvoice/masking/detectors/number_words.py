"""Regular expression fragments for spelled-out numbers in folded text."""

ENGLISH_NUMBER = (
    r"(?:zero|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve"
    r"|(?:thir|four|fif|six|seven|eigh|nine)teen|(?:twen|thir|for|fif|six|seven|eigh|nine)ty"
    r"|hundred|thousand|[mb]illion)"
)
GERMAN_NUMBER_PART = (
    r"(?:null|eins|zwei|zwo|drei(?:ßig|ssig)?|vier(?:zig)?|fue?nf(?:zig)?|sech(?:s|zig|zehn)"
    r"|sieb(?:en|zig|zehn)|acht(?:zig)?|neun(?:zig)?|zehn|elf|zwoe?lf|zwanzig|hundert|tausend"
    r"|million(?:en)?|milliarden?|anderthalb|(?:ein){1,2}halb|ein(?=und|hundert|tausend))"
)
GERMAN_NUMBER = rf"{GERMAN_NUMBER_PART}(?:(?:und)?{GERMAN_NUMBER_PART}){{0,11}}"
HUNGARIAN_NUMBER = (
    r"(?:nulla|egy|ketto|ket|harom|negy(?:ven)?|ot(?:ven)?|hat(?:van)?|het(?:ven)?|nyolc(?:van)?"
    r"|kilenc(?:ven)?|tiz(?:en)?|husz(?:on)?|harminc|szaz|ezer|millio|milliard|masfel"
    r"|fel(?= ?mill)){1,12}"
)
NUMBER_WORD = rf"(?:{ENGLISH_NUMBER}|{GERMAN_NUMBER}|{HUNGARIAN_NUMBER})"

# Ordinals cover the days of a month.
ENGLISH_ORDINAL = (
    r"(?:(?:twenty|thirty)[ -])?(?:first|second|third|(?:twen|thir)tieth"
    r"|(?:thir|four|fif|six|seven|eigh|nine?|ten|eleven|twelf)(?:teen)?th)"
)
GERMAN_ORDINAL = (
    r"(?:ers|zwei|drit|vier|funf|sechs|sieb|ach|neun|elf|zwolf|[a-z]{0,4}zehn"
    r"|(?:[a-z]{3,6}und)?(?:zwanzig|drei(?:ß|ss)ig)s)te[nr]?"
)
HUNGARIAN_ORDINAL = (
    r"(?:elsej|(?:tizen|huszon|harminc)?"
    r"(?:egy|kett|mas|harm|negy|ot|hat|het|nyolc|kilenc|tiz|husz|harminc)[aeo]dik)(?:[ae]n?)?"
)
ORDINAL_WORD = rf"(?:{ENGLISH_ORDINAL}|{GERMAN_ORDINAL}|{HUNGARIAN_ORDINAL})"
