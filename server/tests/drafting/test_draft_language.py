"""The interface is Hungarian, the brand German and the idea English."""

import pytest

from dev.standins.prose.language import detect_text_language
from dev.standins.prose.neutral_wording import list_neutral_sentences
from dev.standins.services.llm import LlmStandIn
from tests.drafting.generation_support import generate_week
from tests.factories import ChannelFactory

GERMAN_INSTRUCTION = "Write every field in German, whatever the language of the input."


@pytest.fixture
def post(client, workspace, standins):
    client.patch("/api/v1/me", {"locale": "hu"})
    ChannelFactory(brand__workspace=workspace, brand__language="de", brand__posting_days=[0])
    client.post("/api/v1/ideas", {"text": "Shorter meetings work better."})
    generate_week(client)
    return workspace.posts.get()


@pytest.fixture
def shortened_post(client, post):
    body = {"kind": "shorter", "baseRevision": 1}
    client.post(f"/api/v1/posts/{post.id}/rewrite", body)
    return post.workspace.posts.get(revision=2)


def list_languages(post):
    texts = [post.text, *post.opening_lines]
    return [detect_text_language(text, "en") for text in texts]


def get_last_instructions(standins):
    return standins.get(LlmStandIn).requests[-1]["messages"][0]["content"]


def test_draft_prompt_asks_for_the_language_of_the_brand(post, standins):
    assert GERMAN_INSTRUCTION in get_last_instructions(standins)


def test_shorter_prompt_asks_for_the_language_of_the_brand(shortened_post, standins):
    assert GERMAN_INSTRUCTION in get_last_instructions(standins)


def test_draft_and_opening_lines_are_in_the_language_of_the_brand(post):
    assert list_languages(post) == ["de"] * 4


def test_shorter_draft_and_opening_lines_are_in_the_language_of_the_brand(shortened_post):
    assert list_languages(shortened_post) == ["de"] * 4


def test_standin_quotes_material_that_it_cannot_translate(post):
    assert "Notiert, im Original: „Shorter meetings work better.“" in post.text


@pytest.mark.parametrize(
    ("language", "text", "expected"),
    [
        ("en", "Lunch with Mrs [CLIENT].", "Lunch with a client."),
        ("de", "Workshop mit Frau [CLIENT] von der [CLIENT_2].", "Workshop mit einem Kunden."),
        ("de", "Herr [CLIENT] hat zugesagt.", "Ein Kunde hat zugesagt."),
        ("de", "Wir lasen [CLIENT] Angebot.", "Wir lasen […] Angebot."),
        ("de", "Workshop, Auftrag über [AMOUNT].", "Workshop, dazu ein Auftrag."),
        ("hu", "A [CLIENT]. [AMOUNT] megbízást adott.", "Egy ügyfél megbízást adott."),
        ("hu", "[CLIENT] elküldtem az ajánlatot.", "Egy ügyfélnek elküldtem az ajánlatot."),
        ("hu", "[CLIENT] tárgyaltam.", "Egy ügyféllel tárgyaltam."),
    ],
)
def test_standin_words_placeholders_grammatically(language, text, expected):
    assert list_neutral_sentences(text, language) == [expected]
