"""Removes the endings that a name can take. All words are folded."""

from itertools import product

MIN_STEM_LENGTH = 3
MAX_ENDING_LENGTH = 9

HUNGARIAN_CASE_ENDINGS = (
    *("t", "at", "et", "ot", "nak", "nek", "val", "vel", "nal", "nel", "tol", "rol", "bol"),
    *("hoz", "hez", "ban", "ben", "ba", "be", "ra", "re", "n", "on", "en", "ert", "ig", "kent"),
)
# Wife of (-né), family of (-ék) and belonging to (-é).
HUNGARIAN_NAME_SUFFIXES = ("ne", "ek", "e", "neek")
HUNGARIAN_ENDINGS = frozenset(
    map("".join, product(("", *HUNGARIAN_NAME_SUFFIXES), ("", *HUNGARIAN_CASE_ENDINGS)))
)
HUNGARIAN_DOUBLED_DIGRAPHS = ("ccs", "ggy", "lly", "nny", "ssz", "tty", "zzs")


def list_assimilated_stems(key: str) -> list[str]:
    """The ending -val/-vel doubles a final consonant: Ödönnel, Kováccsal, but Kiss-sel, Tóthtal."""
    if not key.endswith(("al", "el")):
        return []
    stem = key[:-2]
    if stem.endswith(HUNGARIAN_DOUBLED_DIGRAPHS):
        return [stem[:-3] + stem[-2:]]
    if stem.endswith((stem[-1:] * 2, "tht")):
        return [stem[:-1], stem]
    return []


def list_stems(key: str, language: str) -> list[str]:
    """Returns `key` and each stem that it could be an inflected form of, longest first."""
    if language == "hu":
        lengths = range(1, MAX_ENDING_LENGTH + 1)
        stems = [key[:-length] for length in lengths if key[-length:] in HUNGARIAN_ENDINGS]
        stems += list_assimilated_stems(key)
    else:
        stems = [key[:-1]] if key.endswith("s") else []
    return [key, *(stem for stem in stems if len(stem) >= MIN_STEM_LENGTH)]
