from datetime import timedelta

import pytest

from dev.standins.services.results.meta import OWN_USERNAME, MetaResultsStandIn
from weekvoice.stats.competitors import parse_handle
from weekvoice.stats.errors import InvalidHandleError
from weekvoice.stats.tasks import collect_due_statistics


@pytest.fixture
def add_competitor(client, brand):
    return lambda handle: client.post(
        "/api/v1/competitors", {"brandId": brand.id, "handle": handle}
    ).json()


def set_profile(standins, handle, follower_count, media):
    profile = {"username": handle, "followers_count": follower_count, "media": {"data": media}}
    standins.get(MetaResultsStandIn).profiles[handle] = profile


def list_values(client, field_name):
    results = client.get("/api/v1/competitors").json()["results"]
    return {item["handle"]: item[field_name] for item in results}


@pytest.mark.parametrize(
    "text",
    [
        "muster.design",
        " @Muster.Design ",
        "https://www.instagram.com/muster.design/",
        "instagram.com/muster.design?igsh=abc",
        "https://instagram.com/muster.design/reels/",
    ],
)
def test_parse_handle_reads_names_and_profile_urls(text):
    assert parse_handle(text) == "muster.design"


@pytest.mark.parametrize(
    "text", ["@", "two words", "a){id}", "a" * 31, "https://www.instagram.com/p/Cabc/", "x.com/a"]
)
def test_parse_handle_rejects_other_text(text):
    with pytest.raises(InvalidHandleError):
        parse_handle(text)


def test_engagement_is_computed_alike_for_the_brand(client, instagram, standins, add_competitor):
    media = [{"like_count": 18, "comments_count": 2}, {"like_count": 40, "comments_count": 0}]
    set_profile(standins, OWN_USERNAME, 1000, media)
    set_profile(standins, "rival", 3000, media)

    add_competitor("@rival")

    assert list_values(client, "avgEngagement") == {OWN_USERNAME: 0.03, "rival": 0.01}


def test_hidden_likes_leave_engagement_unavailable(instagram, standins, add_competitor):
    set_profile(standins, "rival", 3000, [{"comments_count": 4}])

    assert add_competitor("rival")["avgEngagement"] is None


def test_personal_account_is_refused(instagram, add_competitor):
    assert add_competitor("my.personal")["code"] == "competitor_not_found"


def test_own_account_is_not_a_competitor(instagram, add_competitor):
    assert add_competitor(OWN_USERNAME)["code"] == "competitor_exists"


def test_sixth_competitor_is_refused(instagram, add_competitor):
    codes = [add_competitor(f"rival{index}").get("code") for index in range(6)]

    assert codes == [None] * 5 + ["competitor_limit_reached"]


def test_competitor_requires_a_connected_instagram_channel(add_competitor):
    assert add_competitor("rival")["code"] == "instagram_required"


def test_benchmark_is_refreshed_daily(client, instagram, standins, add_competitor, clock):
    add_competitor("rival")
    set_profile(standins, "rival", 4321, [])
    clock.shift(timedelta(hours=25))

    collect_due_statistics()

    assert list_values(client, "followers")["rival"] == 4321
