from datetime import UTC, date, datetime, timedelta

import pytest

from tests.factories import MembershipFactory, SourceFactory
from tests.locations.support import (
    MUNICH_READING,
    TODAY,
    VIENNA_READING,
    add_stay,
    create_location,
    get_calendar,
    get_city,
    list_travel_cities,
    reject_place,
    report_reading,
)
from weekvoice.locations.tasks import delete_old_locations
from weekvoice.scheduling.tasks import dispatch_travel_changes
from weekvoice.sources.models import TravelChange


@pytest.fixture
def calendar_source(workspace):
    """A synced calendar with flights to Lisbon and back, and 6 hours in Frankfurt."""
    source = SourceFactory(workspace=workspace)
    for departure, arrival, departs_at in [
        ("MUC", "FRA", datetime(2027, 1, 20, 6, tzinfo=UTC)),
        ("FRA", "LIS", datetime(2027, 1, 20, 13, tzinfo=UTC)),
        ("LIS", "MUC", datetime(2027, 1, 22, 14, tzinfo=UTC)),
    ]:
        source.trip_segments.create(
            user=source.user,
            departure_airport=departure,
            arrival_airport=arrival,
            departs_at=departs_at,
            arrives_at=departs_at + timedelta(hours=1),
        )
    TravelChange.objects.create(user=source.user)
    dispatch_travel_changes()
    return source


def test_synced_flights_become_travel_days(client, traveller, calendar_source):
    assert list_travel_cities(client) == {20: "Lisbon", 21: "Lisbon", 22: "Lisbon"}


def test_layover_city_is_not_recorded(traveller, calendar_source):
    assert {str(location.place) for location in traveller.locations.all()} == {"Lisbon"}


def test_removed_flights_end_their_travel_days(client, traveller, calendar_source):
    calendar_source.delete()
    TravelChange.objects.create(user=traveller)

    dispatch_travel_changes()

    assert list_travel_cities(client) == {}
    assert not TravelChange.objects.exists()


def test_no_travel_is_inferred_without_a_home_city(client, calendar_source):
    report_reading(client, VIENNA_READING)

    assert list_travel_cities(client) == {}


def test_choosing_a_home_city_applies_earlier_flights(client, calendar_source):
    client.put("/api/v1/locations/home", {"cityId": get_city("Munich").id})

    assert set(list_travel_cities(client)) == {20, 21, 22}


def test_manual_stay_requires_a_home_city(client):
    assert add_stay(client, "Rome", TODAY).json()["code"] == "home_city_required"


def test_device_precedes_manual_which_precedes_calendar(client, traveller):
    report_reading(client, VIENNA_READING)
    add_stay(client, "Rome", TODAY, "2027-01-09")
    create_location(traveller, "Lisbon", TODAY, date(2027, 1, 10), origin="calendar")

    assert list_travel_cities(client) == {8: "Vienna", 9: "Rome", 10: "Lisbon"}


def test_device_at_home_overrides_a_stay(client, traveller):
    create_location(traveller, "Lisbon", TODAY, origin="calendar")

    report_reading(client, MUNICH_READING)

    assert list_travel_cities(client) == {}


def test_flight_day_is_a_travel_day_while_the_device_is_at_home(client, traveller):
    create_location(traveller, "Lisbon", TODAY, origin="calendar", is_flight=True)

    report_reading(client, MUNICH_READING)

    assert list_travel_cities(client) == {8: "Lisbon"}


def test_reading_applies_to_the_date_in_the_given_zone(client, traveller, clock):
    clock.move_to(datetime(2027, 1, 8, 23, 30, tzinfo=UTC))

    report_reading(client, VIENNA_READING)

    assert list_travel_cities(client) == {9: "Vienna"}


def test_new_reading_replaces_the_one_of_that_day(client, traveller):
    report_reading(client, VIENNA_READING)
    report_reading(client, MUNICH_READING)

    assert str(traveller.locations.get().place) == "Munich"


def test_deleted_reading_yields_to_the_manual_stay(client, traveller):
    add_stay(client, "Rome", TODAY)
    report_reading(client, VIENNA_READING)

    client.delete("/api/v1/locations/device")

    assert list_travel_cities(client) == {8: "Rome"}


@pytest.mark.parametrize("fields", [{"latitude": 91}, {"longitude": "nan"}, {"timezone": "Mars"}])
def test_invalid_reading_is_refused(client, fields):
    assert report_reading(client, VIENNA_READING | fields).status_code == 400


@pytest.mark.parametrize("end_date", ["2027-01-07", "2028-06-01"])
def test_stay_with_invalid_range_is_refused(client, traveller, end_date):
    assert add_stay(client, "Rome", TODAY, end_date).status_code == 400


def test_rejection_suppresses_the_city_from_every_origin_on_that_date(client, traveller):
    add_stay(client, "Vienna", TODAY, "2027-01-09")
    create_location(traveller, "Vienna", TODAY, origin="calendar", is_flight=True)

    reject_place(client, "Vienna", TODAY)
    report_reading(client, VIENNA_READING)

    assert list_travel_cities(client) == {9: "Vienna"}


def test_rejection_can_be_undone(client, traveller):
    report_reading(client, VIENNA_READING)
    rejection = reject_place(client, "Vienna", TODAY)

    client.delete(f"/api/v1/locations/{rejection['id']}")

    assert list_travel_cities(client) == {8: "Vienna"}


def test_entering_a_rejected_city_undoes_the_rejection(client, traveller):
    report_reading(client, VIENNA_READING)
    reject_place(client, "Vienna", TODAY)

    add_stay(client, "Vienna", TODAY)

    assert list_travel_cities(client) == {8: "Vienna"}


@pytest.mark.parametrize("origin", ["device", "manual", "calendar"])
def test_changed_place_replaces_a_location_of_any_origin(client, traveller, origin):
    location = create_location(traveller, "Vienna", TODAY, origin=origin)

    add_stay(client, "Graz", TODAY, replacedLocationId=location.id)

    assert list_travel_cities(client) == {8: "Graz"}


def test_member_cannot_delete_another_members_stay(client, workspace):
    location = create_location(MembershipFactory(workspace=workspace).user, "Rome", TODAY)

    assert client.delete(f"/api/v1/locations/{location.id}").status_code == 404


def test_travel_day_blocks_no_posting_for_a_brand_that_allows_it(client, traveller, brand):
    client.patch(f"/api/v1/brands/{brand.id}", {"postsOnTravelDays": True})
    add_stay(client, "Rome", TODAY)

    [travel_day] = get_calendar(client)["travelDays"]

    assert travel_day["blocksPosting"] is False


@pytest.mark.parametrize(("origin", "retention_days"), [("device", 7), ("manual", 60)])
def test_location_is_deleted_after_its_retention(traveller, origin, retention_days):
    oldest_date = TODAY - timedelta(days=retention_days)
    retained_location = create_location(traveller, "Rome", oldest_date, origin=origin)
    create_location(traveller, "Rome", oldest_date - timedelta(days=1), origin=origin)

    delete_old_locations()

    assert traveller.locations.get() == retained_location
