"""Divides a long text into the parts from which separate posts are written."""

import re
from itertools import pairwise

MAX_UNSPLIT_WORD_COUNT = 1500
MIN_HEADING_COUNT = 3
MIN_PART_COUNT = 2
MAX_PART_COUNT = 6
WORDS_PER_PART = 500
# A short text with many headings gives no more than `SHORT_TEXT_PART_COUNT` thin parts.
SHORT_TEXT_PART_COUNT = 4
MIN_WORDS_PER_PART = 200

MAX_TITLE_WORD_COUNT = 8
MIN_SECTION_WORD_COUNT = 6
# A short question is more often a line of dialogue, so it needs a full paragraph after it.
MIN_ANSWER_WORD_COUNT = 25

MARKUP_HEADING_PATTERN = re.compile(r"^ {0,3}#{1,6}[ \t]+\S|<h[1-6][\s>]", re.I | re.M)
UNDERLINE_PATTERN = re.compile(r"={3,}|-{3,}")
LINE_PATTERN = re.compile(r"\S[^\r\n]*")
TITLE_START_PATTERN = re.compile(r"[*_\"'„“]{0,2}[^\W_]")
PARAGRAPH_START_PATTERN = re.compile(r"(?<=[\r\n])(?=[^\r\n])")
SENTENCE_START_PATTERN = re.compile(r"(?<=[.!?…]\s)")
WORD_START_PATTERN = re.compile(r"(?<=\s)(?=\S)")
SENTENCE_ENDINGS = tuple('.!?…:"”“»)')


def count_words(text: str) -> int:
    """Counts the tokens that hold a letter or digit, so `##` and `-` are no words."""
    return sum(any(map(str.isalnum, token)) for token in text.split())


def is_title_line(line: str, next_line: str) -> bool:
    if not TITLE_START_PATTERN.match(line) or len(line.split()) > MAX_TITLE_WORD_COUNT:
        return False
    if line.rstrip("*_\"'”“").endswith((".", ",", ";", "!", "…")) or "://" in line:
        return False
    if UNDERLINE_PATTERN.fullmatch(next_line):
        return True
    min_word_count = MIN_ANSWER_WORD_COUNT if line.endswith("?") else MIN_SECTION_WORD_COUNT
    is_list = next_line.startswith(("- ", "* ", "• "))
    is_prose = next_line.endswith(SENTENCE_ENDINGS) or count_words(next_line) > MAX_TITLE_WORD_COUNT
    is_continuation = next_line[0].islower() and not line[0].islower()
    return is_list or (
        is_prose and not is_continuation and count_words(next_line) >= min_word_count
    )


def find_heading_indexes(text: str) -> list[int]:
    """Returns where each Markdown heading, HTML heading or stand-alone title line starts."""
    indexes = {match.start() for match in MARKUP_HEADING_PATTERN.finditer(text)}
    is_paragraph_start = True
    for match, next_match in pairwise(LINE_PATTERN.finditer(text)):
        line = match[0].rstrip()
        if is_paragraph_start and is_title_line(line, next_match[0].rstrip()):
            indexes.add(match.start())
        has_blank_line = text.count("\n", match.end(), next_match.start()) > 1
        is_paragraph_start = has_blank_line or line.endswith(SENTENCE_ENDINGS)
    return sorted(indexes)


def compute_split_count(text: str) -> int:
    """Returns 2 to 6 for a text of over 1,500 words or with at least 3 headings, otherwise 0."""
    word_count = count_words(text)
    heading_count = len(find_heading_indexes(text))
    if heading_count >= MIN_HEADING_COUNT:
        supported_count = max(word_count // MIN_WORDS_PER_PART, SHORT_TEXT_PART_COUNT)
        return min(heading_count, supported_count, MAX_PART_COUNT)
    if word_count > MAX_UNSPLIT_WORD_COUNT:
        return min(round(word_count / WORDS_PER_PART), MAX_PART_COUNT)
    return 0


def find_cut_index(text: str, heading_indexes: list[int], start_index: int, part_count: int) -> int:
    """Returns where the first of `part_count` parts of `text[start_index:]` ends.

    The cut is at a heading if enough remain. Otherwise it is at the strongest boundary within
    half a part of an even division.
    """
    part_length = (len(text) - start_index) // part_count
    even_index = start_index + part_length
    headings = [index for index in heading_indexes if index > start_index]
    later_cut_count = part_count - 2
    window = (even_index - part_length // 2, even_index + part_length // 2)
    candidate_lists = (
        headings[: max(len(headings) - later_cut_count, 0)],
        [index for index in headings if window[0] <= index <= window[1]],
        *(
            [match.start() for match in pattern.finditer(text, *window)]
            for pattern in (PARAGRAPH_START_PATTERN, SENTENCE_START_PATTERN, WORD_START_PATTERN)
        ),
    )
    candidates = next(filter(None, candidate_lists), [even_index])
    return min(candidates, key=lambda index: abs(index - even_index))


def split_text(text: str) -> list[str]:
    """Returns `compute_split_count(text)` consecutive parts, or the whole text if that is 0."""
    text = text.strip()
    heading_indexes = find_heading_indexes(text)
    indexes = [0]
    for part_count in range(compute_split_count(text), MIN_PART_COUNT - 1, -1):
        indexes.append(find_cut_index(text, heading_indexes, indexes[-1], part_count))
    return [text[start:end].strip() for start, end in pairwise([*indexes, len(text)])]
