from dataclasses import dataclass
from datetime import datetime

from weekvoice.brands.models import Brand
from weekvoice.core.time_zones import get_local_date
from weekvoice.scheduling.availability import UnavailableKind, find_unavailable_day

NON_POSTING_DAY = "non_posting_day"
TIME_WARNING_KINDS = [*UnavailableKind.values, NON_POSTING_DAY]


@dataclass(frozen=True)
class TimeWarning:
    """`kind` is one of `TIME_WARNING_KINDS`; `label` names the holiday, city or blocked day."""

    kind: str
    label: str = ""


def find_time_warning(brand: Brand, scheduled_at: datetime, language: str) -> TimeWarning | None:
    """Returns what the user has to confirm before setting `scheduled_at` manually."""
    day = get_local_date(scheduled_at, brand.timezone)
    if unavailable_day := find_unavailable_day(brand, day, language):
        return TimeWarning(unavailable_day.kind.value, unavailable_day.label)
    if day.weekday() not in brand.posting_days:
        return TimeWarning(NON_POSTING_DAY)
    return None
