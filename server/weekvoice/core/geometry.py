from math import asin, cos, radians, sin, sqrt
from typing import NamedTuple

EARTH_RADIUS_KM = 6371


class Position(NamedTuple):
    latitude: float
    longitude: float


def compute_distance_km(start: Position, end: Position) -> float:
    """Returns the great-circle distance by the haversine formula."""
    latitude_term = sin(radians(end.latitude - start.latitude) / 2) ** 2
    longitude_term = sin(radians(end.longitude - start.longitude) / 2) ** 2
    scale = cos(radians(start.latitude)) * cos(radians(end.latitude))
    return 2 * EARTH_RADIUS_KM * asin(sqrt(min(1, latitude_term + scale * longitude_term)))
