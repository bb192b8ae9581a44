from functools import cache
from typing import NamedTuple

import airportsdata

from weekvoice.core.geometry import Position, compute_distance_km
from weekvoice.locations.cities import MAX_CITY_DISTANCE_KM, find_nearest_city, list_cities_named
from weekvoice.locations.models import City


class Airport(NamedTuple):
    city_name: str
    position: Position


@cache
def load_airports() -> dict[str, Airport]:
    return {
        code: Airport(entry["city"], Position(entry["lat"], entry["lon"]))
        for code, entry in airportsdata.load("IATA").items()
    }


def find_airport_city(code: str) -> City | None:
    """Returns the city that the airport serves, which is rarely the nearest one."""
    if not (airport := load_airports().get(code)):
        return None
    for name in airport.city_name.split("/"):
        for city in list_cities_named(name, includes_aliases=True):
            if compute_distance_km(city.position, airport.position) <= MAX_CITY_DISTANCE_KM:
                return city
    return find_nearest_city(airport.position)


def find_flight_city(airport_code: str, city_name: str, country: str) -> City | None:
    """Resolves one end of a `TripSegment`. Any of the values may be blank."""
    if airport_code:
        return find_airport_city(airport_code)
    cities = list_cities_named(city_name, includes_aliases=True)
    return next((city for city in cities if country in ("", city.country)), None)
