import pytest

from tests.drafting.generation_support import generate_week, list_sent_data
from tests.factories import ChannelFactory, PostFactory
from tests.voice.support import change_text, create_edited_draft, get_voice_path
from weekvoice.voice.analysis import analyze_voice
from weekvoice.voice.edits import Edit
from weekvoice.voice.habits import classify_edit, learn_avoided_words, learn_habits

TEXT = "Say the number, then wait."
TAGGED_TEXT = f"{TEXT}\n\n#pricing #sales"
HASHTAG_REMOVAL = Edit(TAGGED_TEXT, TEXT)


def test_removing_hashtags_from_three_drafts_reaches_next_prompt(client, channel, standins):
    for draft in PostFactory.create_batch(
        3, channel=channel, text=TAGGED_TEXT, first_revision__is_generated=True
    ):
        client.post(f"/api/v1/posts/{draft.id}/revisions", {"baseRevision": 1, "text": TEXT})

    generate_week(client)

    habits = list_sent_data(standins)[0]["voice"]["edit_habits"]
    assert habits == [{"habit": "removes_hashtags", "edit_count": 3}]


def test_two_edits_are_no_habit():
    assert learn_habits([HASHTAG_REMOVAL] * 2) == []


def test_contradicting_edits_cancel_habit():
    assert learn_habits([HASHTAG_REMOVAL] * 3 + [Edit(TEXT, TAGGED_TEXT)] * 2) == []


@pytest.mark.parametrize(
    ("before", "after", "expected_habit"),
    [
        (TAGGED_TEXT, f"{TEXT} #pricing", "reduces_hashtags"),
        (f"{TEXT} 🚀", TEXT, "removes_emoji"),
        (f"{TEXT} Agree?", TEXT, "removes_questions"),
        ("We did it!", "We did it.", "removes_exclamations"),
        ("Say it — then wait.", "Say it, then wait.", "removes_dashes"),
        ("Say it. Then wait.", "Say it.\n\nThen wait.", "adds_line_breaks"),
        (f"{TEXT}\n\nThe silence does the rest.", TEXT, "shortens"),
    ],
)
def test_classifies_edit(before, after, expected_habit):
    assert classify_edit(Edit(before, after)) == [expected_habit]


def test_learns_word_replaced_in_three_drafts():
    edits = [Edit(f"We leverage {noun}.", f"We use {noun}.") for noun in ("data", "maps", "time")]

    assert learn_avoided_words(edits) == ["leverage"]


def test_successive_saves_are_one_edit(brand, channel):
    post = create_edited_draft(channel, TAGGED_TEXT, f"{TEXT}\n\n#pricing")

    change_text(post, TEXT)

    assert analyze_voice(brand).edits == [HASHTAG_REMOVAL]


def test_ai_rewrite_is_not_part_of_edit(brand, channel):
    post = create_edited_draft(channel, TAGGED_TEXT, TEXT)

    change_text(post, "Say it.", is_generated=True)

    assert analyze_voice(brand).edits == [HASHTAG_REMOVAL]


def test_change_to_handwritten_post_is_no_edit(brand, channel):
    change_text(PostFactory(channel=channel, text=TAGGED_TEXT), TEXT)

    assert analyze_voice(brand).edits == []


def test_undone_edit_is_ignored(client, brand, channel):
    post = create_edited_draft(channel, TAGGED_TEXT, TEXT)

    client.post(f"/api/v1/posts/{post.id}/undo", {"baseRevision": post.revision})

    assert analyze_voice(brand).edits == []


def test_edit_of_other_brand_is_ignored(brand):
    create_edited_draft(ChannelFactory(brand__workspace=brand.workspace), TAGGED_TEXT, TEXT)

    assert analyze_voice(brand).edits == []


def test_reset_forgets_earlier_edits(client, brand, channel):
    create_edited_draft(channel, TAGGED_TEXT, TEXT)

    client.delete(f"{get_voice_path(brand)}/edits")

    assert client.get(get_voice_path(brand)).json()["editCount"] == 0
