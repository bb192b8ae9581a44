import pytest

from tests.drafting.generation_support import generate_week, list_post_values, list_sent_data
from tests.factories import BrandFactory, IdeaFactory

pytestmark = pytest.mark.usefixtures("standins", "channel")


@pytest.fixture
def send_idea(client, brand, standins):
    """Drafts an idea for `brand` and returns its text as the model received it."""

    def get_sent_text(text):
        IdeaFactory(workspace=brand.workspace, brand=brand, text=text)
        generate_week(client)
        return list_sent_data(standins)[0]["material"]["text"]

    return get_sent_text


def test_name_of_another_brand_is_masked(workspace, send_idea):
    BrandFactory(workspace=workspace, name="Daily Bread")

    assert send_idea("Nordlicht and daily bread met.") == "Nordlicht and [CLIENT] met."


def test_single_word_of_another_brand_name_stays(workspace, send_idea):
    BrandFactory(workspace=workspace, name="Leadership Lab")

    assert send_idea("Leadership needs time.") == "Leadership needs time."


def test_never_hide_list_keeps_the_name_of_another_brand(client, workspace, send_idea):
    BrandFactory(workspace=workspace, name="Daily Bread")
    client.post("/api/v1/sensitive-terms", {"text": "Daily Bread", "rule": "never_hide"})

    assert send_idea("We visited Daily Bread.") == "We visited Daily Bread."


def test_idea_that_names_a_brand_without_a_channel_feeds_no_other(client, workspace, channel):
    BrandFactory(workspace=workspace, name="Daily Bread")
    client.post("/api/v1/ideas", {"text": "Daily Bread opens a second shop."})

    generate_week(client)

    assert list_post_values(channel, "material_kind") == ["topic", "topic"]
