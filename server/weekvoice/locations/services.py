"""A user's changes to their locations. Call `scheduling.travel.apply_travel` after each."""

from datetime import date
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from weekvoice.accounts.models import User
from weekvoice.core.geometry import Position
from weekvoice.locations.calendar_locations import rebuild_calendar_locations
from weekvoice.locations.cities import find_nearest_city, get_city, save_cities
from weekvoice.locations.errors import HomeCityRequiredError
from weekvoice.locations.models import City, Home, Location, LocationOrigin
from weekvoice.locations.selectors import find_home_city, list_recent_readings, lock_user_locations


@transaction.atomic
def set_home_city(user: User, city_id: int) -> None:
    city = get_city(city_id)
    lock_user_locations(user.id)
    save_cities(city)
    Home.objects.update_or_create(user=user, defaults={"city": city})
    rebuild_calendar_locations(user.id)


@transaction.atomic
def record_device_reading(user: User, position: Position, today: date) -> bool:
    """Stores the city at `position`, never `position` itself. Returns whether the city changed."""
    city = find_nearest_city(position)
    lock_user_locations(user.id)
    readings = user.locations.filter(origin=LocationOrigin.DEVICE, start_date=today)
    if readings.filter(place=city).exists():
        return False
    deleted_count, _ = readings.delete()
    if city is None:
        return deleted_count > 0
    save_cities(city)
    user.locations.create(
        origin=LocationOrigin.DEVICE, place=city, start_date=today, end_date=today
    )
    return True


def delete_device_reading(user: User) -> None:
    list_recent_readings(user).delete()


@transaction.atomic
def reject_place(user: User, city_id: int | None, day: date) -> Location:
    """Records "I'm not here". `city_id` is None for a flight day without a known city."""
    lock_user_locations(user.id)
    rejection, _ = user.locations.get_or_create(
        origin=LocationOrigin.MANUAL,
        rejected=True,
        place=get_object_or_404(City, id=city_id) if city_id else None,
        start_date=day,
        end_date=day,
    )
    return rejection


def withdraw_location(location: Location) -> None:
    """Lets a new manual stay replace `location`. It already outranks one from a calendar."""
    if location.origin == LocationOrigin.MANUAL:
        location.delete()
    elif location.origin == LocationOrigin.DEVICE:
        reject_place(location.user, location.place_id, location.start_date)


@transaction.atomic
def add_manual_stay(
    user: User,
    *,
    city_id: int,
    start_date: date,
    end_date: date,
    replaced_location_id: UUID | None = None,
) -> Location:
    """Also undoes "I'm not here" for that city on those dates."""
    if not find_home_city(user.id):
        raise HomeCityRequiredError(f"user_id={user.id} has no home city")
    city = get_city(city_id)
    lock_user_locations(user.id)
    save_cities(city)
    if replaced_location_id and (
        replaced_location := user.locations.filter(id=replaced_location_id).first()
    ):
        withdraw_location(replaced_location)
    rejections = user.locations.filter(rejected=True, place=city)
    rejections.filter(start_date__range=(start_date, end_date)).delete()
    return user.locations.create(
        origin=LocationOrigin.MANUAL, place=city, start_date=start_date, end_date=end_date
    )


def delete_manual_location(user: User, location_id: UUID) -> None:
    """Removes a manual stay, or undoes a rejection."""
    get_object_or_404(user.locations.all(), id=location_id, origin=LocationOrigin.MANUAL).delete()
