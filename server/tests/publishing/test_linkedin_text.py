import pytest
from hypothesis import given
from hypothesis import strategies as st

from dev.standins.services.networks.linkedin import render_commentary
from weekvoice.integrations.networks.linkedin.little_text import escape_text, unescape_text

TEXT = "Drei Fragen (Teil 2) zu Plan_B [neu] #Strategie"
MARKUP_TEXTS = st.text("\\|{}@[]()<>#*_~ aő1\n🚀")


def test_reserved_characters_are_escaped_in_the_request_only(harness):
    post = harness.publish_post(text=TEXT)

    (remote_post,) = harness.remote_posts
    assert (post.text, remote_post.text) == (TEXT, TEXT)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (TEXT, r"Drei Fragen \(Teil 2\) zu Plan\_B \[neu\] #Strategie"),
        ("#Ötlet #2027goals", "#Ötlet #2027goals"),
        ("Rule #1 of C#", r"Rule \#1 of C\#"),
        ("https://example.com/#pricing", r"https://example.com/\#pricing"),
    ],
)
def test_escape_text_keeps_only_hashtags_unescaped(text, expected):
    assert escape_text(text) == expected


def test_standin_truncates_unescaped_text_as_linkedin_does():
    assert render_commentary(TEXT) == "Drei Fragen "


@given(MARKUP_TEXTS)
def test_escaped_text_is_never_truncated(text):
    assert render_commentary(escape_text(text)) == text


@given(MARKUP_TEXTS)
def test_unescape_text_reverses_escape_text(text):
    assert unescape_text(escape_text(text)) == text


def test_unescape_text_reads_hashtags_and_mentions():
    commentary = r"With @[Elf \(Studio\)](urn:li:organization:1) {hashtag|\#|Design}"

    assert unescape_text(commentary) == "With Elf (Studio) #Design"
