from datetime import timedelta
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from weekvoice.accounts.models import User
from weekvoice.locations.models import City, Home, Location, LocationOrigin

ONE_DAY = timedelta(days=1)


def lock_user_locations(user_id: UUID) -> None:
    """Serializes the writers of a user's locations until the current transaction ends."""
    User.objects.select_for_update(no_key=True).filter(id=user_id).values("id").first()


def find_home_city(user_id: UUID) -> City | None:
    home = Home.objects.select_related("city").filter(user_id=user_id).first()
    return home.city if home else None


def list_recent_readings(user: User) -> QuerySet[Location]:
    return user.locations.filter(
        origin=LocationOrigin.DEVICE, created_at__gt=timezone.now() - ONE_DAY
    )


def find_device_city(user: User) -> City | None:
    reading = list_recent_readings(user).select_related("place").order_by("created_at").last()
    return reading.place if reading else None


def list_manual_stays(user: User) -> QuerySet[Location]:
    """Returns the stays that have not yet ended in every time zone, earliest first."""
    stays = user.locations.filter(
        origin=LocationOrigin.MANUAL, rejected=False, end_date__gte=timezone.now().date() - ONE_DAY
    )
    return stays.select_related("place").order_by("start_date", "created_at")
