import pytest
from hypothesis import given
from hypothesis import strategies as st

from weekvoice.ideas.splitting import compute_split_count, count_words, split_text

PARAGRAPH = "We asked the team what it would stop doing, and the plan shrank by half."
FRAGMENTS = st.sampled_from(
    ["# Heading", "<h2>Heading</h2>", "A title", "---", PARAGRAPH, "word " * 700, "x" * 3000, "ő"]
)
SEPARATORS = st.sampled_from([" ", "\n", "\n\n", "\r\n\r\n", " " * 5000])
TEXTS = st.lists(st.tuples(FRAGMENTS, SEPARATORS).map("".join), min_size=1, max_size=12).map(
    "".join
)


@pytest.mark.parametrize(("word_count", "expected"), [(1500, 0), (1501, 3), (2140, 4), (30_000, 6)])
def test_split_count_follows_word_count(word_count, expected):
    assert compute_split_count("word " * word_count) == expected


@pytest.mark.parametrize(
    "heading",
    [
        "## Pricing\n",
        "<h2>Pricing</h2>",
        "Pricing\n\n",
        "Pricing\r\n",
        "1. Árazás\n",
        "Preis\n===\n",
    ],
)
@pytest.mark.parametrize(("heading_count", "expected"), [(2, 0), (3, 3)])
def test_split_count_follows_heading_count(heading, heading_count, expected):
    assert compute_split_count(f"{heading}{PARAGRAPH}\n\n" * heading_count) == expected


@pytest.mark.parametrize(
    "text",
    [
        "call the printer\nbook the room\nsend the agenda\nbuy markers",
        f"#pricing\n{PARAGRAPH}\n" * 3,
        f"- first point\n{PARAGRAPH}\n" * 3,
        "We asked the team what it would\nstop doing, and the plan shrank by half.\n\n" * 3,
        f"Why?\n{PARAGRAPH}\n" * 3,
    ],
    ids=["to-do list", "hashtags", "bullets", "wrapped lines", "dialogue"],
)
def test_short_lines_that_are_no_headings_offer_no_split(text):
    assert compute_split_count(text) == 0


def test_split_text_cuts_at_headings():
    sections = [f"# One\n{PARAGRAPH}", f"# Two\n{PARAGRAPH * 9}", f"# Three\n{PARAGRAPH}"]

    assert split_text("\n\n".join(sections)) == sections


def test_split_text_cuts_unbroken_text_evenly_at_sentence_ends():
    parts = split_text(f"{PARAGRAPH} " * 136)

    assert [(count_words(part), part[-1]) for part in parts] == [(510, ".")] * 4


@given(TEXTS)
def test_split_text_keeps_every_character_in_order(text):
    assert "".join("".join(split_text(text)).split()) == "".join(text.split())


@given(TEXTS)
def test_split_text_returns_offered_number_of_non_empty_parts(text):
    split_count = compute_split_count(text)

    assert split_count in (0, 2, 3, 4, 5, 6)
    assert [bool(part) for part in split_text(text)] == [True] * max(split_count, 1)
