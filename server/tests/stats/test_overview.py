from datetime import UTC, date, datetime

import pytest

from tests.factories import ChannelFactory, PostStatFactory
from tests.stats.support import (
    connect_channel,
    create_published_post,
    create_stat,
    get_metric,
    get_post_figures,
    get_stats,
    list_gap_reasons,
)
from weekvoice.stats.collection import save_follower_count


def test_stats_compare_with_the_preceding_period(client, channel):
    for age_days, reach in ((0, 100), (6, 200), (7, 40), (13, 10), (14, 9000)):
        create_stat(channel, age_days=age_days, reach=reach)

    reach = get_metric(client, "reach", dayCount=7)

    assert (reach["value"], reach["previousValue"]) == (300, 50)


def test_post_counts_on_its_brand_local_date(client, channel):
    late_evening = datetime(2027, 1, 7, 23, 30, tzinfo=UTC)
    PostStatFactory(post__channel=channel, post__published_at=late_evening, reach=70)

    assert get_metric(client, "reach", dayCount=2)["dailyValues"] == [None, 70]


def test_stats_filter_by_channel(client, brand, channel):
    create_stat(channel, reach=100)
    create_stat(ChannelFactory(brand=brand), reach=200)

    assert get_metric(client, "reach", channelId=channel.id)["value"] == 100


def test_empty_workspace_has_no_figures(client):
    assert {item["value"] for item in get_stats(client)["metrics"]} == {None}


def test_newly_connected_channel_is_not_follower_growth(client, brand, channel):
    save_follower_count(channel, date(2027, 1, 6), 100)
    save_follower_count(channel, date(2027, 1, 8), 110)
    save_follower_count(ChannelFactory(brand=brand), date(2027, 1, 8), 5000)

    followers = get_metric(client, "followers", dayCount=4)

    assert (followers["value"], followers["previousValue"]) == (5110, 5100)
    assert followers["dailyValues"] == [None, 5100, 5100, 5110]


@pytest.mark.parametrize(
    ("network", "external_id", "expected"),
    [
        ("tiktok", "1", "not_provided"),
        ("scheduler", "1", "not_provided"),
        ("instagram", "", "not_linked"),
        ("instagram", "1", "pending"),
    ],
)
def test_missing_reach_has_a_reason(client, brand, network, external_id, expected):
    create_published_post(connect_channel(brand, network), external_post_id=external_id)

    assert list_gap_reasons(client, "reach") == [expected]
    assert get_post_figures(client)["reach"] == expected


def test_topics_rank_by_mean_rate_and_need_two_posts(client, channel):
    results = [("Pricing", 20), ("Pricing", 40), ("Teams", 50), ("Teams", 70), ("Luck", 900)]
    for topic, reaction_count in results:
        create_stat(channel, topic=topic, reach=1000, reactions=reaction_count)

    assert get_stats(client)["rankings"]["topics"] == [
        {"topic": "Teams", "reactionRate": pytest.approx(0.06), "sampleCount": 2},
        {"topic": "Pricing", "reactionRate": pytest.approx(0.03), "sampleCount": 2},
    ]


def test_opening_line_is_ranked_once(client, channel):
    for text, reaction_count in (("Good.\n\nA", 50), ("Best.\n\nB", 90), ("Best.\n\nC", 80)):
        create_stat(channel, text=text, reactions=reaction_count)

    lines = get_stats(client)["rankings"]["openingLines"]

    assert [line["text"] for line in lines] == ["Best.", "Good."]


@pytest.mark.parametrize("reach", [None, 0, 49])
def test_rankings_exclude_missing_and_tiny_reach(client, channel, reach):
    create_stat(channel, reach=reach)

    assert get_stats(client)["rankings"] == {"sampleCount": 0, "topics": [], "openingLines": []}


def test_post_results_sort_unavailable_figures_last(client, channel):
    for text, reach in (("Small", 10), ("Unknown", None), ("Large", 900)):
        create_stat(channel, text=text, reach=reach)

    results = client.get("/api/v1/stats/posts", {"ordering": "reach"}).json()["results"]

    assert [result["openingLine"] for result in results] == ["Large", "Small", "Unknown"]


@pytest.mark.parametrize(("path", "query_count"), [("stats", 9), ("stats/posts", 3)])
@pytest.mark.parametrize("channel_count", [1, 6])
def test_query_count_is_constant(
    client, brand, django_assert_num_queries, path, query_count, channel_count
):
    for channel in ChannelFactory.create_batch(channel_count, brand=brand):
        create_stat(channel)
        create_published_post(channel)

    with django_assert_num_queries(query_count):
        client.get(f"/api/v1/{path}")
