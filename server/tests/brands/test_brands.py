import pytest

from tests.factories import BrandFactory, MembershipFactory, UserFactory

FIELDS = {"name": "Nordlicht", "language": "de", "postingDays": [0, 2], "timezone": "Europe/Berlin"}


def create_brand(client, **fields):
    return client.post("/api/v1/brands", FIELDS | fields).json()


def test_new_brand_posts_at_nine(client):
    assert create_brand(client)["defaultTimes"] == ["09:00"]


@pytest.mark.parametrize(
    ("zone_name", "expected"), [("Europe/Budapest", "HU"), ("Europe/Kyiv", "UA"), ("UTC", "")]
)
def test_new_brand_observes_the_holidays_of_its_time_zone(client, zone_name, expected):
    assert create_brand(client, timezone=zone_name)["holidayCountry"] == expected


def test_new_brand_follows_a_sole_member(client, membership):
    assert create_brand(client)["followedUserId"] == str(membership.user_id)


def test_new_brand_of_a_team_follows_nobody(client, workspace):
    MembershipFactory(workspace=workspace)

    assert create_brand(client)["followedUserId"] is None


def test_posting_days_are_sorted_and_unique(client):
    assert create_brand(client, postingDays=[4, 0, 4])["postingDays"] == [0, 4]


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"timezone": "Mars/Olympus"}, "unknown_time_zone"),
        ({"postingDays": []}, "no_posting_day"),
        ({"postingDays": [7]}, "invalid_input"),
        ({"defaultTimes": ["25:00"]}, "invalid_input"),
        ({"websiteUrl": "javascript:alert(1)"}, "invalid_input"),
        ({"holidayCountry": "DE", "holidayRegion": "XX"}, "unknown_holiday_region"),
    ],
)
def test_invalid_brand_is_refused(client, fields, expected_code):
    assert create_brand(client, **fields)["code"] == expected_code


def test_brand_cannot_follow_a_non_member(client):
    assert create_brand(client, followedUserId=UserFactory().id)["code"] == "not_found"


def test_changing_the_holiday_country_clears_the_region(client, workspace):
    brand = BrandFactory(workspace=workspace, holiday_country="DE", holiday_region="BY")

    response = client.patch(f"/api/v1/brands/{brand.id}", {"holidayCountry": "HU"})

    assert response.json()["holidayRegion"] == ""


def test_brand_list_excludes_other_accounts(client):
    BrandFactory()

    assert client.get("/api/v1/brands").json() == {"results": []}


def test_holiday_regions_have_names(client):
    regions = client.get("/api/v1/holiday-countries/DE/regions").json()["results"]

    assert {"code": "BY", "name": "Bayern"} in regions


def test_country_names_follow_the_users_language(client, membership):
    membership.user.locale = "hu"

    countries = client.get("/api/v1/brand-options").json()["holidayCountries"]

    assert {"code": "DE", "name": "Németország"} in countries
