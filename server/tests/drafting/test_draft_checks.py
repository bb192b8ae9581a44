from datetime import date

import pytest

from tests.drafting.generation_support import generate_week, list_sent_data
from tests.factories import IdeaFactory, PostFactory
from tests.llm.support import COMPLETIONS_PATH, OPENING_LINES, build_draft_json, build_reply
from weekvoice.drafting.checks import find_banned_words
from weekvoice.drafting.drafts import write_draft
from weekvoice.drafting.figures import find_unsupported_figures
from weekvoice.drafting.material import MAX_MATERIAL_LENGTH, Material
from weekvoice.drafting.prompt_records import list_unsupported_figures
from weekvoice.llm.errors import LlmInvalidOutputError
from weekvoice.posts.models import MaterialKind
from weekvoice.voice.models import VoiceProfile


@pytest.fixture
def add_reply(add_fault):
    """Sets the model's next reply. The stand-in logs only the requests after it."""
    return lambda count=1, **fields: add_fault(
        COMPLETIONS_PATH, 200, build_reply(build_draft_json(**fields)), count=count
    )


def write_idea_draft(channel):
    material = Material(kind=MaterialKind.IDEA, text="We cut 40 slides.")
    return write_draft(channel, date(2027, 1, 11), material)


def list_reported_problems(standins):
    return [item["kind"] for item in list_sent_data(standins)[0]["rejected_draft"]["problems"]]


def test_valid_draft_needs_no_repair(channel, add_reply):
    add_reply(body="It had 40 slides.")

    assert write_idea_draft(channel).text == "One page is enough.\n\nIt had 40 slides."


@pytest.mark.parametrize(
    ("fields", "expected_kind"),
    [
        ({"body": "🚀" * 1500}, "too_long"),
        ({"opening_lines": ["One page.", "one page!", "Why?"]}, "opening_line_count"),
        ({"body": "Thanks, [CLIENT]."}, "placeholders"),
        ({"body": "Sales rose by 73%."}, "unsupported_figures"),
        ({"opening_lines": ["One page.", "Why?", "Thanks, [CLIENT]."]}, "placeholders"),
    ],
)
def test_problem_is_sent_back_for_repair(channel, add_reply, standins, fields, expected_kind):
    add_reply(**fields)

    draft = write_idea_draft(channel)

    assert list_reported_problems(standins) == [expected_kind]
    assert draft.problems == []


def test_banned_word_is_sent_back_for_repair(channel, add_reply, standins):
    VoiceProfile.objects.create(brand=channel.brand, banned_words=["synergy"])
    add_reply(body="Pure Synergy.")

    write_idea_draft(channel)

    assert list_reported_problems(standins) == ["banned_words"]


def test_opening_of_another_post_that_week_is_sent_back_for_repair(channel, add_reply, standins):
    PostFactory(channel=channel, text=f"{OPENING_LINES[0]}\n\nSomething else.")
    add_reply()

    write_idea_draft(channel)

    assert list_reported_problems(standins) == ["repeated_post"]


def test_draft_is_repaired_only_once(channel, add_reply):
    add_reply(count=2, body="Thanks, [CLIENT].")

    assert write_idea_draft(channel).text.endswith("Thanks, [CLIENT].")


def test_failed_repair_keeps_the_first_draft(channel, add_reply, add_fault):
    add_reply(body="Sales rose by 73%.")
    add_fault(COMPLETIONS_PATH, 401)

    assert write_idea_draft(channel).text.endswith("Sales rose by 73%.")


def test_empty_draft_is_an_error(channel, add_reply):
    add_reply(count=2, opening_lines=[], body="")

    with pytest.raises(LlmInvalidOutputError):
        write_idea_draft(channel)


def test_opening_line_repeated_in_the_body_appears_once(channel, add_reply):
    add_reply(body=f"{OPENING_LINES[0]}\n\nBody.")

    assert write_idea_draft(channel).text == f"{OPENING_LINES[0]}\n\nBody."


def test_long_material_is_cut_after_a_sentence():
    text = "a" * (MAX_MATERIAL_LENGTH - 15) + ". Call +49 170 1234567 today."

    assert "+49" not in Material(kind=MaterialKind.IDEA, text=text).excerpt


@pytest.mark.parametrize(
    ("text", "expected"),
    [("Spannende Zeiten", ["spannend"]), ("entspannend", []), ("Los🚀", ["🚀"])],
)
def test_banned_word_matches_at_the_start_of_a_word(text, expected):
    assert find_banned_words(text, ["spannend", "🚀"]) == expected


@pytest.mark.parametrize(
    ("text", "material_text", "expected"),
    [
        ("Up 40 % in 3 weeks.", "Took 3 weeks", ["40 %"]),
        ("4.000 Gäste, 2,5 Tage", "4,000 guests in 2.5 days", []),
        ("4 000 vendég", "4000 guests", []),
        ("It took 25 days.", "2.5 days", ["25"]),
        ("1. Plan\n2) Do", "", []),
        ("B2B in Q3, #2027 [CLIENT_2] https://example.com/42", "", []),
    ],
)
def test_figure_is_unsupported_unless_the_material_has_it(text, material_text, expected):
    assert find_unsupported_figures(text, material_text) == expected


def test_saved_draft_is_checked_against_its_material(client, workspace, channel, standins):
    idea = IdeaFactory(workspace=workspace, text="We cut 40 slides.")
    generate_week(client)
    post = idea.posts.get()

    post.text = "We cut 40 slides and 12 meetings."

    assert list_unsupported_figures(post) == ["12"]


def test_handwritten_post_has_no_unsupported_figures(channel):
    assert list_unsupported_figures(PostFactory(channel=channel, text="12 meetings")) == []
