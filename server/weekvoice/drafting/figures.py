"""Finds the figures of a draft that its material does not contain."""

import re

from weekvoice.masking.placeholders import PLACEHOLDER_PATTERN

FIGURE_PATTERN = re.compile(r"(?<![\w#@])\d+(?:[.,:'’]\d+|[ \u00a0\u202f]\d{3}(?!\d))*(?:\s?%)?")
# The digits of links, list numbering and placeholders state no fact.
IGNORED_PATTERN = re.compile(
    rf"(?:https?://|www\.)\S+|^[ \t]*\d{{1,2}}[.)/] |\d\ufe0f?\u20e3|{PLACEHOLDER_PATTERN.pattern}",
    re.MULTILINE,
)
GROUP_SEPARATOR_PATTERN = re.compile(r"[.,'’](?=\d{3}(?!\d))|\s")


def list_figures(text: str) -> list[str]:
    return FIGURE_PATTERN.findall(IGNORED_PATTERN.sub(" ", text))


def normalize_figure(figure: str) -> str:
    """Gives `4,000`, `4.000` and `4 000` one spelling, and likewise `2.5` and `2,5 %`."""
    return GROUP_SEPARATOR_PATTERN.sub("", figure).replace(",", ".").removesuffix("%")


def find_unsupported_figures(text: str, material_text: str) -> list[str]:
    """Returns each such figure once, spelled as in `text`. Number words are not checked."""
    supported_figures = {normalize_figure(figure) for figure in list_figures(material_text)}
    figures = dict.fromkeys(list_figures(text))
    return [figure for figure in figures if normalize_figure(figure) not in supported_figures]
