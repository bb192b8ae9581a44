import pytest

from weekvoice.voice.style import MeasuredStyle, detect_form_of_address, measure_style
from weekvoice.voice.text_features import measure_text


def test_measures_style_of_posts():
    texts = ["We cut it. It worked well.\n\nWould you try? 🚀\n\n#one #two", "Less is more."]

    assert measure_style(texts, "en") == MeasuredStyle(
        words_per_post=6,
        words_per_sentence=3,
        paragraphs_per_post=2,
        emoji_per_post=0.5,
        hashtags_per_post=1,
        percent_with_question=50,
        form_of_address=None,
    )


def test_posts_without_words_have_no_style():
    assert measure_style(["🚀 #launch"], "en") is None


def test_counts_joined_emoji_once():
    assert measure_text("👩‍👩‍👧 🇭🇺 👍🏽 ❤️ © 1").emoji_count == 4


def test_link_counts_as_neither_question_nor_hashtag():
    features = measure_text("Read https://example.org/?page=1#top")

    assert (features.question_count, features.hashtag_count) == (0, 0)


def test_ordinal_does_not_end_sentence():
    assert measure_text("Am 3. Mai geht es los.").sentence_count == 1


@pytest.mark.parametrize(
    ("language", "text", "expected"),
    [
        ("de", "Was meinst du dazu?", "informal"),
        ("de", "Was meinen Sie dazu?", "formal"),
        ("de", "Sie kam zu spät.", None),
        ("hu", "Neked mi vált be?", "informal"),
        ("hu", "Önnek mi vált be?", "formal"),
        ("en", "What do you think?", None),
    ],
)
def test_detects_form_of_address(language, text, expected):
    assert detect_form_of_address([text], language) == expected
