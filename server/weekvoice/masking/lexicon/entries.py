from dataclasses import dataclass, field
from enum import IntEnum

INDEX_FILE_NAME = "words.marisa"


class Prevalence(IntEnum):
    """How likely users of the three languages are to mean a name or a place by a word."""

    NONE = 0
    MINOR = 1
    MAJOR = 2
    # Only for countries, states and the largest cities.
    DOMINANT = 3


@dataclass(slots=True)
class Entry:
    """What the word lists say about one folded word. The dictionaries are keyed by language."""

    given_name: int = Prevalence.NONE
    surname: int = Prevalence.NONE
    place: int = Prevalence.NONE
    starts_place_name: bool = False
    # On the Zipf scale: 3 is once per million words, 6 is once per thousand.
    frequencies: dict[str, float] = field(default_factory=dict)
    # The usual spelling, if it has accents.
    spellings: dict[str, str] = field(default_factory=dict)
