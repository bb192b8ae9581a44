from dataclasses import dataclass
from datetime import date, timedelta

from weekvoice.core.time_zones import list_dates


@dataclass(frozen=True)
class Period:
    """Inclusive, brand-local dates."""

    start_date: date
    end_date: date

    @property
    def bounds(self) -> tuple[date, date]:
        return self.start_date, self.end_date

    @property
    def day_count(self) -> int:
        return (self.end_date - self.start_date).days + 1

    def list_dates(self) -> list[date]:
        return list_dates(self.start_date, self.end_date)


def build_period(*, end_date: date, day_count: int) -> Period:
    return Period(end_date - timedelta(days=day_count - 1), end_date)


def get_preceding_period(period: Period) -> Period:
    return build_period(end_date=period.start_date - timedelta(days=1), day_count=period.day_count)
