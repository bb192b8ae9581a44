"""The dates on which a brand does not post, and why. Every slot and warning is based on this."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from django.db import models

from weekvoice.brands.models import Brand
from weekvoice.core.models import Language
from weekvoice.locations.timeline import load_timelines
from weekvoice.scheduling.models import SpecialDay
from weekvoice.scheduling.public_holidays import list_holidays


class UnavailableKind(models.TextChoices):
    HOLIDAY = "holiday"
    TRAVEL = "travel"
    BLOCKED = "blocked"


@dataclass(frozen=True)
class UnavailableDay:
    kind: UnavailableKind
    label: str


def list_blocked_days(
    brands: Collection[Brand], start_date: date, end_date: date
) -> list[SpecialDay]:
    special_days = SpecialDay.objects.filter(
        models.Q(brand=None) | models.Q(brand__in=brands),
        workspace_id__in={brand.workspace_id for brand in brands},
        date__range=(start_date, end_date),
    )
    return list(special_days.order_by("date", "created_at"))


def list_traveller_ids(brands: Collection[Brand]) -> set[UUID]:
    """Returns the members on whose travel days at least one of `brands` does not post."""
    return {
        brand.followed_user_id
        for brand in brands
        if brand.followed_user_id and not brand.posts_on_travel_days
    }


def list_unavailable_days(
    brands: Collection[Brand], start_date: date, end_date: date, language: str = Language.ENGLISH
) -> dict[UUID, dict[date, UnavailableDay]]:
    """Maps each brand id to its unavailable brand-local dates in the inclusive range.

    Labels are in `language`. On one date, a blocked day precedes travel, and travel a holiday.
    The query count does not depend on the number of brands.
    """
    blocked_days = list_blocked_days(brands, start_date, end_date)
    timelines = load_timelines(list_traveller_ids(brands), start_date, end_date)
    travel_days = {
        user_id: timeline.list_travel_days(start_date, end_date)
        for user_id, timeline in timelines.items()
    }

    def list_brand_days(brand: Brand) -> dict[date, UnavailableDay]:
        days = {
            day: UnavailableDay(UnavailableKind.HOLIDAY, name)
            for day, name in list_holidays(brand, start_date, end_date, language).items()
        }
        if brand.followed_user_id in travel_days and not brand.posts_on_travel_days:
            for day, location in travel_days[brand.followed_user_id].items():
                label = location.place.get_name(language) if location.place else ""
                days[day] = UnavailableDay(UnavailableKind.TRAVEL, label)
        for blocked_day in blocked_days:
            is_same_workspace = blocked_day.workspace_id == brand.workspace_id
            if is_same_workspace and blocked_day.brand_id in (None, brand.id):
                days[blocked_day.date] = UnavailableDay(UnavailableKind.BLOCKED, blocked_day.label)
        return days

    return {brand.id: list_brand_days(brand) for brand in brands}


def find_unavailable_day(
    brand: Brand, day: date, language: str = Language.ENGLISH
) -> UnavailableDay | None:
    return list_unavailable_days([brand], day, day, language)[brand.id].get(day)
