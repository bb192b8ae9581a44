from datetime import UTC, datetime, time, timedelta

import pytest
from django.utils import timezone

from tests.drafting.generation_support import NEXT_MONDAY, start_generation
from tests.factories import ChannelFactory, PostFactory

CURRENT_MONDAY = "2027-01-04"


def get_opening_week(client, **query):
    return client.get("/api/v1/weeks/opening", query).json()["weekStart"]


def get_overview(client, **query):
    return client.get("/api/v1/weeks/overview", {"weekStart": NEXT_MONDAY, **query}).json()


@pytest.mark.parametrize(
    ("posting_days", "expected"),
    [([5], CURRENT_MONDAY), ([0, 2], NEXT_MONDAY), ([0, 5], NEXT_MONDAY)],
)
def test_next_week_opens_once_a_slot_has_passed(client, workspace, posting_days, expected):
    ChannelFactory(brand__workspace=workspace, brand__posting_days=posting_days)

    assert get_opening_week(client) == expected


def test_current_week_opens_while_it_has_a_post_to_come(client, channel):
    PostFactory(channel=channel, scheduled_at=timezone.now() + timedelta(days=1))

    assert get_opening_week(client) == CURRENT_MONDAY


def test_opening_week_follows_the_brand_filter(client, workspace, channel):
    weekend_brand = ChannelFactory(brand__workspace=workspace, brand__posting_days=[5]).brand

    assert get_opening_week(client, brandId=weekend_brand.id) == CURRENT_MONDAY


def test_current_week_is_that_of_the_brand_time_zone(client, workspace, clock):
    ChannelFactory(
        brand__workspace=workspace,
        brand__timezone="America/Los_Angeles",
        brand__posting_days=[6],
        brand__default_times=[time(20)],
    )
    clock.move_to(datetime(2027, 1, 11, 2, tzinfo=UTC))

    assert get_opening_week(client) == CURRENT_MONDAY


def test_overview_lists_the_free_slots(client, channel):
    PostFactory(channel=channel, scheduled_at=datetime(2027, 1, 11, 8, tzinfo=UTC))

    assert [slot["localDate"] for slot in get_overview(client)["freeSlots"]] == ["2027-01-13"]


def test_overview_lists_a_shared_holiday_once(client, workspace):
    ChannelFactory.create_batch(2, brand__workspace=workspace, brand__holiday_country="DE")

    assert get_overview(client, weekStart="2027-03-29")["unavailableDays"] == [
        {"localDate": "2027-03-29", "kind": "holiday", "name": "Easter Monday"}
    ]


def test_overview_keeps_the_running_job_after_a_second_request(client, channel):
    job_id = start_generation(client).json()["id"]

    start_generation(client)

    assert get_overview(client)["job"]["id"] == job_id


def test_free_slot_list_starts_with_the_next_slot(client, channel):
    response = client.get("/api/v1/free-slots", {"channelId": channel.id, "count": 3})

    dates = [slot["localDate"] for slot in response.json()["results"]]
    assert dates == ["2027-01-11", "2027-01-13", "2027-01-18"]
