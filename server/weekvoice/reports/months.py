"""Months, written as `YYYY-MM`."""

import calendar
from datetime import date, timedelta

from babel.dates import format_skeleton

from weekvoice.stats.periods import Period


def get_month(day: date) -> str:
    return f"{day:%Y-%m}"


def get_month_period(month: str) -> Period:
    start_date = date.fromisoformat(f"{month}-01")
    _, day_count = calendar.monthrange(start_date.year, start_date.month)
    return Period(start_date, start_date.replace(day=day_count))


def get_previous_month(month: str) -> str:
    return get_month(get_month_period(month).start_date - timedelta(days=1))


def get_compared_periods(month: str, today: date) -> tuple[Period, Period]:
    """A month that has not ended is compared with as many days of the month before."""
    period, previous_period = get_month_period(month), get_month_period(get_previous_month(month))
    if today >= period.end_date:
        return period, previous_period
    elapsed_time = max(today - period.start_date, timedelta(0))
    previous_end_date = min(previous_period.start_date + elapsed_time, previous_period.end_date)
    return (
        Period(period.start_date, period.start_date + elapsed_time),
        Period(previous_period.start_date, previous_end_date),
    )


def format_month(month: str, language: str) -> str:
    return format_skeleton("yMMMM", get_month_period(month).start_date, locale=language)
