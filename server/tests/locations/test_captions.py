import pytest

from tests.drafting.generation_support import generate_week, list_post_values, list_sent_data
from tests.factories import IdeaFactory, PostFactory, PublishedPostFactory
from tests.locations.support import (
    MUNICH_READING,
    TODAY,
    VIENNA_READING,
    add_stay,
    reject_place,
    report_reading,
)

pytestmark = pytest.mark.usefixtures("traveller")


def rewrite_post(client, channel):
    """Rewrites a new post of Monday, 11 January."""
    post = PostFactory(channel=channel)
    client.post(f"/api/v1/posts/{post.id}/rewrite", {"kind": "more_personal", "baseRevision": 1})


def list_flagged_posts(client):
    return client.get("/api/v1/travel-notices").json()["flaggedPosts"]


def test_generated_week_names_the_current_city(client, channel, standins):
    report_reading(client, VIENNA_READING)

    generate_week(client)

    assert ["Vienna" in text for text in list_post_values(channel, "text")] == [True, True]


def test_generated_week_omits_a_rejected_city(client, channel, standins):
    report_reading(client, VIENNA_READING)
    reject_place(client, "Vienna", TODAY)

    generate_week(client)

    assert ["Vienna" in text for text in list_post_values(channel, "text")] == [False, False]


def test_accepted_idea_names_the_current_city(client, channel, workspace, standins):
    report_reading(client, VIENNA_READING)
    idea = IdeaFactory(workspace=workspace)

    client.post(f"/api/v1/ideas/{idea.id}/accept", {"channelId": channel.id})

    assert "Vienna" in channel.posts.get().text


def test_rewrite_receives_the_current_stay_with_its_dates(client, channel, standins):
    add_stay(client, "Vienna", "2027-01-07", "2027-01-09")
    report_reading(client, VIENNA_READING)

    rewrite_post(client, channel)

    expected_stay = {"city": "Vienna", "start_date": "2027-01-07", "end_date": "2027-01-09"}
    assert list_sent_data(standins)[0]["stay"] == expected_stay


def test_stay_on_the_post_date_precedes_the_current_one(client, channel, standins):
    report_reading(client, VIENNA_READING)
    add_stay(client, "Rome", "2027-01-11")

    rewrite_post(client, channel)

    assert list_sent_data(standins)[0]["stay"]["city"] == "Rome"


def test_city_is_named_in_the_brands_language(client, channel, standins):
    client.patch(f"/api/v1/brands/{channel.brand_id}", {"language": "hu"})
    report_reading(client, VIENNA_READING)

    rewrite_post(client, channel)

    assert list_sent_data(standins)[0]["stay"]["city"] == "Bécs"


def test_home_city_is_not_sent(client, channel, standins):
    report_reading(client, MUNICH_READING)

    rewrite_post(client, channel)

    assert "stay" not in list_sent_data(standins)[0]


def test_brand_that_follows_nobody_gets_no_stay(client, channel, standins):
    client.patch(f"/api/v1/brands/{channel.brand_id}", {"followedUserId": None})
    report_reading(client, VIENNA_READING)

    rewrite_post(client, channel)

    assert "stay" not in list_sent_data(standins)[0]


@pytest.fixture
def flagged_post(client, channel):
    post = PostFactory(channel=channel, text="Greetings from Vienna.")
    PostFactory(channel=channel, text="Greetings from my desk.")
    PublishedPostFactory(channel=channel, text="Vienna was cold.")
    report_reading(client, VIENNA_READING)
    reject_place(client, "Vienna", TODAY)
    return post


def test_rejection_flags_the_unpublished_posts_that_name_the_city(client, flagged_post):
    assert list_flagged_posts(client) == [{"postId": str(flagged_post.id), "cityName": "Vienna"}]


def test_flag_ends_when_the_city_is_edited_out(client, flagged_post):
    flagged_post.text = "Greetings."
    flagged_post.save()

    assert list_flagged_posts(client) == []


def test_flag_ends_when_the_rejection_is_undone(client, flagged_post):
    client.delete(f"/api/v1/locations/{flagged_post.city_flags.get().rejection_id}")

    assert list_flagged_posts(client) == []


def test_flag_can_be_dismissed(client, flagged_post):
    client.delete(f"/api/v1/posts/{flagged_post.id}/city-flags")

    assert list_flagged_posts(client) == []
