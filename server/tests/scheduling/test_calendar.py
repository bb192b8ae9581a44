from django.db import connection
from django.test.utils import CaptureQueriesContext

from tests.factories import BrandFactory, MembershipFactory, PostFactory, WorkspaceFactory
from tests.locations.support import TODAY, create_home, create_location, follow_user, get_calendar


def create_travelling_brand(workspace):
    brand = BrandFactory(workspace=workspace, holiday_country="DE")
    user = follow_user(brand, MembershipFactory(workspace=workspace).user)
    create_location(user, "Rome", TODAY)
    brand.special_days.create(workspace=workspace, date=TODAY)
    PostFactory(channel__brand=brand)
    return brand


def count_calendar_queries(client):
    with CaptureQueriesContext(connection) as queries:
        get_calendar(client)
    return len(queries)


def test_regional_holiday_is_named_in_the_users_language(client, membership, workspace):
    membership.user.locale = "de"
    BrandFactory(workspace=workspace, holiday_country="DE", holiday_region="HH")
    bavarian_brand = BrandFactory(workspace=workspace, holiday_country="DE", holiday_region="BY")

    assert get_calendar(client)["holidays"][1] == {
        "date": "2027-01-06",
        "name": "Heilige Drei Könige",
        "brandIds": [str(bavarian_brand.id)],
    }


def test_brand_filter_omits_what_belongs_to_other_brands(client, brand, workspace):
    create_travelling_brand(workspace)

    assert get_calendar(client, brandId=brand.id) == {
        "posts": [],
        "holidays": [],
        "blockedDays": [],
        "travelDays": [],
        "rejections": [],
    }


def test_only_followed_members_travel_is_shown(client, workspace):
    brand = create_travelling_brand(workspace)
    other_user = MembershipFactory(workspace=workspace).user
    create_home(other_user)
    create_location(other_user, "Paris", TODAY)

    travel_days = get_calendar(client)["travelDays"]

    assert [day["userId"] for day in travel_days] == [str(brand.followed_user_id)]


def test_blocking_a_day_again_replaces_its_reason(client, brand):
    for reason in ("Offsite", "Team day"):
        client.post("/api/v1/blocked-days", {"date": TODAY, "reason": reason})

    assert [day["reason"] for day in get_calendar(client)["blockedDays"]] == ["Team day"]


def test_blocked_day_of_another_workspace_is_not_shown(client, brand):
    WorkspaceFactory().special_days.create(date=TODAY)

    assert get_calendar(client)["blockedDays"] == []


def test_query_count_does_not_grow_with_the_content(client, workspace):
    create_travelling_brand(workspace)
    query_count = count_calendar_queries(client)

    for _ in range(4):
        create_travelling_brand(workspace)

    assert count_calendar_queries(client) == query_count
