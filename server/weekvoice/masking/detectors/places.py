from collections.abc import Iterator, Sequence
from itertools import takewhile

from weekvoice.masking.lexicon.entries import Prevalence
from weekvoice.masking.lexicon.index import get_entry
from weekvoice.masking.tokens import Token, list_following_tokens

MAX_PLACE_WORD_COUNT = 4
PLACE_ENDINGS = ("ban", "ben", "ba", "be", "bol", "on", "en")


def has_place_cue(token: Token) -> bool:
    """The word "to" also precedes people, so it counts only for a word that is mainly a place."""
    if token.previous_key == "to":
        return token.word.place > token.word.name
    return token.previous_key in token.vocabulary.place_cues


def has_place_ending(token: Token) -> bool:
    """Matches the Hungarian cases for in, into and out of, which people rarely take."""
    word = token.word
    return word.language == "hu" and not word.entry.place and word.key.endswith(PLACE_ENDINGS)


def find_compound_place_tokens(tokens: Sequence[Token]) -> Iterator[Token]:
    """Yields the words of place names such as San Francisco, which alone would pass as names."""
    for token in tokens:
        if not token.word.entry.starts_place_name:
            continue
        could_start_name = token.word.given_name or token.key in token.vocabulary.name_particles
        could_be_person = could_start_name and not has_place_cue(token)
        min_prevalence = Prevalence.MAJOR if could_be_person else Prevalence.MINOR
        place_tokens = [token]
        following_tokens = list_following_tokens(token, MAX_PLACE_WORD_COUNT - 1)
        for last_token in takewhile(lambda item: item.is_attached, following_tokens):
            prefix = " ".join(item.key for item in place_tokens)
            place_tokens.append(last_token)
            entries = (get_entry(f"{prefix} {stem}") for stem in last_token.word.stems)
            if any(entry.place >= min_prevalence for entry in entries):
                yield from place_tokens
