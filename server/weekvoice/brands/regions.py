"""The time zones, countries and regions that a brand can choose from."""

from functools import cache
from zoneinfo import available_timezones

import holidays
from babel.core import get_global
from holidays.registry import COUNTRIES


@cache
def get_time_zone_names() -> frozenset[str]:
    return frozenset(available_timezones() - {"localtime", "Factory"})


@cache
def get_holiday_countries() -> frozenset[str]:
    return frozenset(alpha_2_code for _class_name, alpha_2_code, *_aliases in COUNTRIES.values())


def get_holiday_country(zone_name: str) -> str:
    """Returns the country of `zone_name`, or "" when it has none or no holiday calendar."""
    canonical_name = get_global("zone_aliases").get(zone_name, zone_name)
    country = get_global("zone_territories").get(canonical_name, "")
    return country if country in get_holiday_countries() else ""


@cache
def get_holiday_regions(country: str) -> dict[str, str]:
    """Maps each region code of `country` to its name."""
    calendar = holidays.country_holidays(country)
    aliases = calendar.get_subdivision_aliases()
    return {code: max(aliases[code], key=len, default=code) for code in calendar.subdivisions}
