"""The holidays, blocked days and travel days that the Calendar screen shows."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from weekvoice.brands.models import Brand
from weekvoice.locations.models import Location
from weekvoice.locations.timeline import load_timelines
from weekvoice.scheduling.availability import list_blocked_days, list_traveller_ids
from weekvoice.scheduling.models import SpecialDay
from weekvoice.scheduling.public_holidays import list_holidays
from weekvoice.workspaces.models import Membership


@dataclass(frozen=True)
class Holiday:
    date: date
    name: str
    brand_ids: list[UUID]


@dataclass(frozen=True)
class TravelDay:
    date: date
    location: Location
    user_id: UUID
    user_name: str
    blocks_posting: bool


@dataclass(frozen=True)
class CalendarDays:
    holidays: list[Holiday]
    blocked_days: list[SpecialDay]
    travel_days: list[TravelDay]
    rejections: list[Location]


def group_holidays(
    brands: list[Brand], start_date: date, end_date: date, language: str
) -> list[Holiday]:
    brand_ids = defaultdict(list)
    for brand in brands:
        for day, name in list_holidays(brand, start_date, end_date, language).items():
            brand_ids[day, name].append(brand.id)
    return [Holiday(day, name, ids) for (day, name), ids in sorted(brand_ids.items())]


def list_calendar_days(
    membership: Membership, brands: list[Brand], start_date: date, end_date: date
) -> CalendarDays:
    """Travel days are the member's own and those of the members whom `brands` follow."""
    user = membership.user
    followed_user_ids = {brand.followed_user_id for brand in brands if brand.followed_user_id}
    timelines = load_timelines({user.id, *followed_user_ids}, start_date, end_date)
    own_locations = timelines[user.id].locations if user.id in timelines else []
    traveller_ids = list_traveller_ids(brands)
    return CalendarDays(
        holidays=group_holidays(brands, start_date, end_date, user.locale),
        blocked_days=list_blocked_days(brands, start_date, end_date),
        travel_days=[
            TravelDay(day, location, user_id, timeline.user.display_name, user_id in traveller_ids)
            for user_id, timeline in timelines.items()
            for day, location in timeline.list_travel_days(start_date, end_date).items()
        ],
        rejections=[location for location in own_locations if location.rejected],
    )
