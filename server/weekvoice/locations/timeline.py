"""Where a user is on a date: by the device first, then a manual entry, then the calendar."""

from collections.abc import Collection
from dataclasses import dataclass, field
from datetime import date, timedelta
from uuid import UUID

from django.utils import timezone

from weekvoice.accounts.models import User
from weekvoice.brands.models import Brand
from weekvoice.core.time_zones import get_local_date, list_dates
from weekvoice.locations.itinerary import is_away
from weekvoice.locations.models import City, Location, LocationOrigin

ONE_DAY = timedelta(days=1)
MAX_STAY_DURATION = timedelta(days=366)


@dataclass(frozen=True)
class Stay:
    city: City
    start_date: date
    end_date: date


def get_priority_key(location: Location) -> tuple[float, ...]:
    """The lowest key wins. Within an origin, that is the latest entry or the latest arrival."""
    origin_index = LocationOrigin.values.index(location.origin)
    if location.origin != LocationOrigin.CALENDAR:
        return origin_index, -location.created_at.timestamp()
    start, end = location.start_date.toordinal(), location.end_date.toordinal()
    return origin_index, -start, end, location.place_id or 0


@dataclass(frozen=True)
class Timeline:
    user: User
    home: City
    locations: list[Location] = field(default_factory=list)

    def list_candidates(self, day: date) -> list[Location]:
        """Returns the locations of `day` by priority, without the places rejected for it."""
        locations = [item for item in self.locations if item.start_date <= day <= item.end_date]
        rejected_place_ids = {item.place_id for item in locations if item.rejected}
        candidates = [item for item in locations if item.place_id not in rejected_place_ids]
        return sorted(candidates, key=get_priority_key)

    def find_away_location(self, day: date) -> Location | None:
        location = next((item for item in self.list_candidates(day) if not item.is_flight), None)
        return location if location and is_away(location.place, self.home) else None

    def find_away_city(self, day: date) -> City | None:
        location = self.find_away_location(day)
        return location.place if location else None

    def find_travel_location(self, day: date) -> Location | None:
        """A flight makes a travel day even while the user is still, or again, at home."""
        flights = (item for item in self.list_candidates(day) if item.is_flight)
        return self.find_away_location(day) or next(flights, None)

    def list_travel_days(self, start_date: date, end_date: date) -> dict[date, Location]:
        return {
            day: location
            for day in list_dates(start_date, end_date)
            if (location := self.find_travel_location(day))
        }

    def find_stay(self, day: date) -> Stay | None:
        """Returns the consecutive days around `day` that the user spends in one other city."""
        if not (city := self.find_away_city(day)):
            return None
        start_date = end_date = day
        while self.find_away_city(start_date - ONE_DAY) == city:
            start_date -= ONE_DAY
        while self.find_away_city(end_date + ONE_DAY) == city:
            end_date += ONE_DAY
        return Stay(city, start_date, end_date)


def load_timelines(
    user_ids: Collection[UUID], start_date: date, end_date: date
) -> dict[UUID, Timeline]:
    """One query. Omits users without a home city or without a location in the inclusive range."""
    locations = Location.objects.filter(
        user_id__in=user_ids,
        user__home__isnull=False,
        start_date__lte=end_date,
        end_date__gte=start_date,
    )
    timelines: dict[UUID, Timeline] = {}
    for location in locations.select_related("place", "user__home__city"):
        user = location.user
        timelines.setdefault(user.id, Timeline(user, user.home.city)).locations.append(location)
    return timelines


def find_caption_stay(brand: Brand, local_date: date) -> Stay | None:
    """Returns the followed member's stay on `local_date`, or else their current one."""
    if not (user_id := brand.followed_user_id):
        return None
    today = get_local_date(timezone.now(), brand.timezone)
    start_date = min(today, local_date) - MAX_STAY_DURATION
    end_date = max(today, local_date) + MAX_STAY_DURATION
    if not (timeline := load_timelines([user_id], start_date, end_date).get(user_id)):
        return None
    return timeline.find_stay(local_date) or timeline.find_stay(today)
