from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo


def convert_to_utc(local_date: date, local_time: time, zone_name: str) -> datetime:
    """A time that DST skips moves forward by the gap; a repeated time is its first occurrence."""
    return datetime.combine(local_date, local_time, ZoneInfo(zone_name)).astimezone(UTC)


def get_local_date(instant: datetime, zone_name: str) -> date:
    return instant.astimezone(ZoneInfo(zone_name)).date()


def get_week_start(day: date) -> date:
    return day - timedelta(days=day.weekday())


def list_dates(start_date: date, end_date: date) -> list[date]:
    """Returns the dates of the inclusive range."""
    return [start_date + timedelta(days=index) for index in range((end_date - start_date).days + 1)]
