"""The dates on which a brand does not post, and why. Every slot and warning is based on this."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from django.db import models

from weekvoice.brands.models import Brand
from weekvoice.core.models import Language
from weekvoice.scheduling.public_holidays import list_holidays


class UnavailableKind(models.TextChoices):
    HOLIDAY = "holiday"
    TRAVEL = "travel"
    BLOCKED = "blocked"


@dataclass(frozen=True)
class UnavailableDay:
    kind: UnavailableKind
    label: str


def list_unavailable_days(
    brands: Collection[Brand], start_date: date, end_date: date, language: str = Language.ENGLISH
) -> dict[UUID, dict[date, UnavailableDay]]:
    """Maps each brand id to its unavailable brand-local dates in the inclusive range.

    Labels are in `language`. The query count does not depend on the number of brands.
    """
    return {
        brand.id: {
            day: UnavailableDay(UnavailableKind.HOLIDAY, name)
            for day, name in list_holidays(brand, start_date, end_date, language).items()
        }
        for brand in brands
    }
