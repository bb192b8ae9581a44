"""Derives flight days and stays from flights and bookings. No query is made here."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from itertools import pairwise, zip_longest

from weekvoice.core.time_zones import get_local_date
from weekvoice.locations.models import City

LAYOVER_THRESHOLD = timedelta(hours=24)


@dataclass(frozen=True)
class Flight:
    departs_at: datetime
    arrives_at: datetime
    departure_city: City | None
    arrival_city: City | None

    def get_departure_date(self, home: City) -> date:
        return get_local_date(self.departs_at, (self.departure_city or home).timezone)

    def get_arrival_date(self, home: City) -> date:
        return get_local_date(self.arrives_at, (self.arrival_city or home).timezone)


@dataclass(frozen=True)
class Period:
    """The field names are those of `Location`."""

    place: City | None
    start_date: date
    end_date: date
    is_flight: bool = False

    def includes_period(self, other: "Period") -> bool:
        is_same_place = bool(self.place and other.place and self.place.is_near(other.place))
        return (
            is_same_place and self.start_date <= other.start_date <= other.end_date <= self.end_date
        )


# Consecutive flights with only layovers between them.
Journey = list[Flight]


def merge_duplicate_flights(flights: Iterable[Flight]) -> list[Flight]:
    """Each calendar has its own copy of a flight, and one may know a city that another lacks."""
    flights_by_departure: dict[datetime, Flight] = {}
    for flight in flights:
        known = flights_by_departure.get(flight.departs_at, flight)
        flights_by_departure[flight.departs_at] = Flight(
            flight.departs_at,
            max(known.arrives_at, flight.arrives_at),
            known.departure_city or flight.departure_city,
            known.arrival_city or flight.arrival_city,
        )
    return sorted(flights_by_departure.values(), key=lambda flight: flight.departs_at)


def group_journeys(flights: Iterable[Flight]) -> list[Journey]:
    journeys: list[Journey] = []
    for flight in merge_duplicate_flights(flights):
        if journeys and flight.departs_at - journeys[-1][-1].arrives_at < LAYOVER_THRESHOLD:
            journeys[-1].append(flight)
        else:
            journeys.append([flight])
    return journeys


def is_away(city: City | None, home: City) -> bool:
    return city is not None and not city.is_near(home)


def build_flight_period(journey: Journey, home: City) -> Period:
    ends = (journey[-1].arrival_city, journey[0].departure_city)
    place = next((city for city in ends if is_away(city, home)), None)
    # Across the date line, the local arrival date can precede the departure date.
    dates = (journey[0].get_departure_date(home), journey[-1].get_arrival_date(home))
    return Period(place, min(dates), max(dates), is_flight=True)


def build_stop(arrival: Flight, departure: Flight | None, home: City) -> Period:
    """The stop lasts until `departure` leaves that city. Otherwise only its first day is known."""
    city, start_date = arrival.arrival_city, arrival.get_arrival_date(home)
    if departure is None or (city and is_away(departure.departure_city, city)):
        return Period(city, start_date, start_date)
    return Period(city or departure.departure_city, start_date, departure.get_departure_date(home))


def derive_periods(
    flights: Iterable[Flight], bookings: Iterable[Period], home: City
) -> set[Period]:
    """`bookings` are hotel stays and trips. A hotel night during a layover is no stay either."""
    journeys = group_journeys(flights)
    layovers = [
        build_stop(arrival, departure, home)
        for journey in journeys
        for arrival, departure in pairwise(journey)
    ]
    stays = [
        build_stop(journey[-1], next_journey[0] if next_journey else None, home)
        for journey, next_journey in zip_longest(journeys, journeys[1:])
    ]
    stays += [
        booking
        for booking in bookings
        if not any(layover.includes_period(booking) for layover in layovers)
    ]
    flight_periods = {build_flight_period(journey, home) for journey in journeys}
    return flight_periods | {stay for stay in stays if is_away(stay.place, home)}
