"""Lookups in the bundled city list."""

from math import cos, pi, radians, sqrt

from weekvoice.core.errors import NotFoundError
from weekvoice.core.geometry import Position, compute_distance_km
from weekvoice.locations.city_index import build_name_key, query_cities
from weekvoice.locations.models import City

MAX_SEARCH_RESULT_COUNT = 20
MIN_ALIAS_PREFIX_LENGTH = 5
MAX_CITY_DISTANCE_KM = 100
KM_PER_DEGREE = 111
URBAN_INHABITANTS_PER_KM2 = 3000
MAX_CITY_RADIUS_KM = 20


def get_city(city_id: int) -> City:
    if cities := query_cities("WHERE id = :id", id=city_id):
        return cities[0]
    raise NotFoundError(f"city_id={city_id} is not in the city list")


def search_cities(text: str) -> list[City]:
    """Matches the start of a name. A short `text` has to match an alias in full."""
    if not (key := build_name_key(text)):
        return []
    return query_cities(
        """JOIN name ON city_id = id WHERE key GLOB :pattern
        AND (NOT is_alias OR key = :key OR :matches_alias_prefix)
        GROUP BY id ORDER BY min(is_alias AND key != :key), population DESC LIMIT :limit""",
        key=key,
        matches_alias_prefix=len(key) >= MIN_ALIAS_PREFIX_LENGTH,
        pattern=f"{key}*",
        limit=MAX_SEARCH_RESULT_COUNT,
    )


def list_cities_named(name: str, *, includes_aliases: bool) -> list[City]:
    """Returns the exact matches of `name`, the likeliest first."""
    return query_cities(
        """JOIN name ON city_id = id WHERE key = :key AND (:includes_aliases OR NOT is_alias)
        ORDER BY is_alias, population DESC""",
        key=build_name_key(name),
        includes_aliases=includes_aliases,
    )


def list_cities_around(position: Position) -> list[City]:
    """Returns the cities within `MAX_CITY_DISTANCE_KM`, the nearest first."""
    latitude_span = MAX_CITY_DISTANCE_KM / KM_PER_DEGREE
    cities = query_cities(
        """WHERE latitude BETWEEN :latitude - :latitude_span AND :latitude + :latitude_span
        AND min(abs(longitude - :longitude), 360 - abs(longitude - :longitude)) < :longitude_span
        """,
        latitude_span=latitude_span,
        longitude_span=latitude_span / cos(radians(position.latitude)),
        **position._asdict(),
    )
    distances = {city: compute_distance_km(position, city.position) for city in cities}
    nearby_cities = [city for city in cities if distances[city] <= MAX_CITY_DISTANCE_KM]
    return sorted(nearby_cities, key=lambda city: distances[city])


def includes_place(city: City, place: City) -> bool:
    """The list has no boundaries, so a city is a circle whose area follows its population.

    A place outside the circle belongs to it if it is named after it, as Hamburg-Nord is.
    """
    radius_km = min(sqrt(city.population / URBAN_INHABITANTS_PER_KM2 / pi), MAX_CITY_RADIUS_KM)
    if build_name_key(str(place)).startswith(f"{build_name_key(str(city))} "):
        radius_km = MAX_CITY_RADIUS_KM
    distance_km = compute_distance_km(city.position, place.position)
    return city.country == place.country and distance_km <= radius_km


def find_nearest_city(position: Position) -> City | None:
    """A district counts as its city: returns the largest one that includes the nearest place."""
    if not (cities := list_cities_around(position)):
        return None
    candidates = [city for city in cities if includes_place(city, cities[0])]
    return max(candidates, key=lambda city: city.population)


def save_cities(*cities: City | None) -> None:
    """Stores the cities that rows are about to refer to."""
    City.objects.bulk_create({city for city in cities if city}, ignore_conflicts=True)
