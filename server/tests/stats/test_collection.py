from datetime import timedelta

import pytest

from dev.standins.services.networks.conditions import ConditionsStandIn
from dev.standins.services.results.audience import Figures, compute_follower_count
from tests.stats.support import (
    INVALID_PARAMETER_BODY,
    connect_channel,
    create_published_post,
    create_stat,
    get_metric,
    get_post_figures,
    list_gap_reasons,
)
from weekvoice.stats.models import PostStat
from weekvoice.stats.tasks import collect_due_statistics, enforce_statistics_retention


def count_requests(standins, path_part=""):
    return sum(path_part in request for request in standins.get(ConditionsStandIn).requests)


@pytest.mark.parametrize(
    ("network", "external_id", "expected"),
    [
        ("linkedin_profile", "urn:li:share:1", (500, None, 12, 3)),
        ("linkedin_profile", "urn:li:ugcPost:1", (500, None, 12, 3)),
        ("linkedin_page", "urn:li:share:1", (500, None, 12, 3)),
        ("linkedin_page", "urn:li:ugcPost:1", (500, None, 12, 3)),
        ("fb_page", "10_1", (500, None, 12, 3)),
        ("instagram", "171", (500, None, 12, 3)),
        ("tiktok", "7300000000000000001", (None, 500, 12, 3)),
        ("youtube", "video1", (None, 500, 12, 3)),
    ],
)
def test_collection_stores_post_figures(brand, audience, network, external_id, expected):
    create_published_post(connect_channel(brand, network), external_post_id=external_id)
    audience.figures[external_id] = Figures(500, 12, 3)

    collect_due_statistics()

    assert PostStat.objects.values_list("reach", "views", "reactions", "comments").get() == expected


@pytest.mark.parametrize(
    "network", ["linkedin_profile", "linkedin_page", "fb_page", "instagram", "tiktok", "youtube"]
)
def test_collection_stores_follower_count(client, brand, standins, network):
    channel = connect_channel(brand, network)
    fixed_counts = {"tiktok": 1840, "youtube": 612}

    collect_due_statistics()

    expected = fixed_counts.get(network) or compute_follower_count(channel.external_id)
    assert get_metric(client, "followers")["value"] == expected


def test_second_snapshot_replaces_the_first(client, instagram, audience, clock):
    post = create_published_post(instagram)
    for reaction_count in (12, 15):
        audience.figures[post.external_post_id] = Figures(500, reaction_count, 3)
        collect_due_statistics()
        clock.shift(timedelta(hours=3))

    assert get_metric(client, "reactions")["value"] == 15


def test_refused_reach_is_unavailable_beside_other_figures(client, instagram, audience, add_fault):
    audience.figures[create_published_post(instagram).external_post_id] = Figures(500, 15, 3)
    add_fault("/insights", 400, INVALID_PARAMETER_BODY)

    collect_due_statistics()

    assert get_metric(client, "reach")["value"] is None
    assert list_gap_reasons(client, "reach") == ["withheld"]
    assert get_metric(client, "reactions")["value"] == 15


def test_linkedin_page_post_without_activity_counts_zero(client, brand, audience):
    post = create_published_post(connect_channel(brand, "linkedin_page"))
    audience.figures[post.external_post_id] = Figures(0, 0, 0)

    collect_due_statistics()

    assert get_post_figures(client)["reach"] == 0


def test_post_deleted_on_the_network_keeps_its_figures(client, instagram, add_fault, clock):
    stat = create_stat(instagram, reactions=15)
    clock.shift(timedelta(days=2))
    add_fault(stat.post.external_post_id, 400, INVALID_PARAMETER_BODY, count=2)

    collect_due_statistics()

    assert get_post_figures(client)["reactions"] == 15


@pytest.mark.parametrize(("age_days", "expected_count"), [(0, 3), (3, 1), (40, 1), (91, 0)])
def test_older_posts_are_polled_less_often(instagram, standins, clock, age_days, expected_count):
    create_published_post(instagram, age=timedelta(days=age_days))

    for _ in range(3):
        collect_due_statistics()
        clock.shift(timedelta(hours=9))

    assert count_requests(standins, "/insights") == expected_count


def test_collection_stops_at_the_daily_quota_and_resumes(brand, standins, clock):
    channel = connect_channel(brand, "linkedin_profile")
    for _ in range(26):
        create_published_post(channel, age=timedelta(days=40))

    collect_due_statistics()
    first_day_count = PostStat.objects.count()
    clock.shift(timedelta(days=1))
    collect_due_statistics()

    assert (first_day_count, PostStat.objects.count()) == (25, 26)


def test_collection_waits_for_retry_after(instagram, standins, add_fault, clock):
    create_published_post(instagram)
    add_fault(instagram.external_id, 429, headers={"Retry-After": "7200"})
    collect_due_statistics()

    clock.shift(timedelta(hours=1))
    collect_due_statistics()
    early_request_count = count_requests(standins)
    clock.shift(timedelta(hours=2))
    collect_due_statistics()

    assert (early_request_count, PostStat.objects.count()) == (0, 1)


def test_self_serve_linkedin_app_reads_no_statistics(client, brand, standins, settings):
    settings.LINKEDIN_COMMUNITY_MANAGEMENT = False
    create_published_post(connect_channel(brand, "linkedin_profile"))

    collect_due_statistics()

    assert count_requests(standins) == 0
    assert list_gap_reasons(client, "reach") == ["not_provided"]


def test_old_youtube_figures_are_refreshed_before_they_expire(brand, audience, clock):
    stat = create_stat(connect_channel(brand, "youtube"), age_days=200)
    audience.figures[stat.post.external_post_id] = Figures(900, 77, 3)
    clock.shift(timedelta(days=26))

    collect_due_statistics()

    assert PostStat.objects.get().reactions == 77


@pytest.mark.parametrize(
    ("network", "day_count", "expected"),
    [
        ("youtube", 29, 40),
        ("youtube", 31, None),
        ("linkedin_page", 364, 40),
        ("linkedin_page", 366, None),
        ("instagram", 366, 40),
    ],
)
def test_retention_follows_each_networks_terms(brand, clock, network, day_count, expected):
    create_stat(connect_channel(brand, network), reactions=40)
    clock.shift(timedelta(days=day_count))

    enforce_statistics_retention()

    assert PostStat.objects.get().reactions == expected
