from uuid import UUID

from django.db import transaction

from weekvoice.locations.airports import find_flight_city
from weekvoice.locations.cities import save_cities
from weekvoice.locations.itinerary import Flight, Period, derive_periods
from weekvoice.locations.models import Location, LocationOrigin
from weekvoice.locations.place_text import find_place_city
from weekvoice.locations.selectors import find_home_city, lock_user_locations
from weekvoice.sources.models import Trip, TripSegment


def build_flight(segment: TripSegment) -> Flight:
    return Flight(
        departs_at=segment.departs_at,
        arrives_at=segment.arrives_at,
        departure_city=find_flight_city(
            segment.departure_airport, segment.departure_city, segment.departure_country
        ),
        arrival_city=find_flight_city(
            segment.arrival_airport, segment.arrival_city, segment.arrival_country
        ),
    )


def list_flights(user_id: UUID) -> list[Flight]:
    flights = []
    for segment in TripSegment.objects.filter(user_id=user_id).order_by("created_at"):
        flight = build_flight(segment)
        # With none of these, it is an event such as a talk on "Flight to Quality".
        if segment.flight_number or flight.departure_city or flight.arrival_city:
            flights.append(flight)
    return flights


def list_bookings(user_id: UUID, home_country: str) -> list[Period]:
    return [
        Period(find_place_city(trip.place, home_country), trip.start_date, trip.end_date)
        for trip in Trip.objects.filter(user_id=user_id)
    ]


@transaction.atomic
def rebuild_calendar_locations(user_id: UUID) -> None:
    """Replaces the locations that come from calendars. Without a home city there are none."""
    lock_user_locations(user_id)
    Location.objects.filter(user_id=user_id, origin=LocationOrigin.CALENDAR).delete()
    if not (home := find_home_city(user_id)):
        return
    periods = derive_periods(list_flights(user_id), list_bookings(user_id, home.country), home)
    save_cities(*(period.place for period in periods))
    Location.objects.bulk_create(
        Location(user_id=user_id, origin=LocationOrigin.CALENDAR, **vars(period))
        for period in periods
    )
