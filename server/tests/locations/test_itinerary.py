from datetime import date, datetime, timedelta

from tests.locations.support import get_city
from weekvoice.locations.itinerary import Flight, Period, derive_periods


def build_flight(departure_name, arrival_name, departs_at, hours=1):
    """`departs_at` is a UTC time in 2027, such as "01-20T06:00"."""
    start = datetime.fromisoformat(f"2027-{departs_at}Z")
    cities = [name and get_city(name) for name in (departure_name, arrival_name)]
    return Flight(start, start + timedelta(hours=hours), *cities)


def list_periods(flights, bookings=(), *, is_flight=False):
    """Returns the city and the first and last day of the month of each period."""
    return {
        (period.place and str(period.place), period.start_date.day, period.end_date.day)
        for period in derive_periods(flights, bookings, get_city("Munich"))
        if period.is_flight == is_flight
    }


def test_six_hour_stop_is_no_stay():
    flights = [
        build_flight("Munich", "Frankfurt", "01-20T06:00"),
        build_flight("Frankfurt", "Lisbon", "01-20T13:00"),
        build_flight("Lisbon", "Munich", "01-22T14:00"),
    ]

    assert list_periods(flights) == {("Lisbon", 20, 22)}


def test_stop_of_exactly_24_hours_is_a_stay():
    flights = [
        build_flight("Munich", "Vienna", "01-20T06:00"),
        build_flight("Vienna", "Munich", "01-21T07:00"),
    ]

    assert list_periods(flights) == {("Vienna", 20, 21)}


def test_stop_is_measured_in_utc_across_a_clock_change():
    # 12:00 to 12:59 on Vienna's clocks, but one minute short of 24 hours.
    flights = [
        build_flight("Munich", "Vienna", "03-27T10:00"),
        build_flight("Vienna", "Munich", "03-28T10:59"),
    ]

    assert list_periods(flights) == set()


def test_hotel_night_during_a_layover_is_no_stay():
    flights = [
        build_flight("Munich", "Frankfurt", "01-20T19:00"),
        build_flight("Frankfurt", "Lisbon", "01-21T07:00"),
    ]
    hotel = Period(get_city("Frankfurt"), date(2027, 1, 20), date(2027, 1, 21))

    assert list_periods(flights, [hotel]) == {("Lisbon", 21, 21)}


def test_overnight_flight_covers_the_local_dates_of_both_ends():
    flights = [build_flight("New York", "Munich", "01-21T02:00", hours=8)]

    assert list_periods(flights, is_flight=True) == {("New York", 20, 21)}


def test_day_trip_is_a_flight_day_without_a_city():
    flights = [
        build_flight("Munich", "Berlin", "01-20T06:00"),
        build_flight("Berlin", "Munich", "01-20T18:00"),
    ]

    assert list_periods(flights, is_flight=True) == {(None, 20, 20)}


def test_stay_does_not_last_until_a_flight_from_another_city():
    flights = [
        build_flight("Munich", "Berlin", "01-05T06:00"),
        build_flight("Munich", "Rome", "01-25T06:00"),
    ]

    assert list_periods(flights) == {("Berlin", 5, 5), ("Rome", 25, 25)}


def test_unknown_arrival_city_comes_from_the_next_departure():
    flights = [
        build_flight("Munich", None, "01-20T06:00"),
        build_flight("Rome", "Munich", "01-23T06:00"),
    ]

    assert list_periods(flights) == {("Rome", 20, 23)}


def test_copies_of_a_flight_are_merged():
    flights = [
        build_flight(None, "Rome", "01-20T06:00"),
        build_flight("Munich", None, "01-20T06:00"),
    ]

    assert list_periods(flights) == {("Rome", 20, 20)}


def test_booking_within_50_km_of_home_is_no_stay():
    dates = (date(2027, 1, 20), date(2027, 1, 21))
    bookings = [Period(get_city(name), *dates) for name in ("Freising", "Augsburg")]

    assert list_periods([], bookings) == {("Augsburg", 20, 21)}
