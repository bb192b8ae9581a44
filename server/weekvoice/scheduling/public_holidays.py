from datetime import date
from functools import lru_cache

import holidays

from weekvoice.brands.models import Brand

ENGLISH_CATALOG = "en_US"


def load_holiday_calendars() -> None:
    """The first use of any country imports the lunar and religious calendars that all share."""
    holidays.country_holidays("DE")


@lru_cache(maxsize=1024)
def load_holiday_names(country: str, region: str, year: int, language: str) -> dict[date, str]:
    """Names are in `language` where the country's calendar has it, and otherwise in English."""
    supported_languages = holidays.country_holidays(country).supported_languages
    catalog = language if language in supported_languages else ENGLISH_CATALOG
    return dict(holidays.country_holidays(country, region or None, year, language=catalog))


def list_holidays(brand: Brand, start_date: date, end_date: date, language: str) -> dict[date, str]:
    """Maps each public holiday of the brand's country and region in the range to its name."""
    country, region = brand.holiday_country, brand.holiday_region
    if not country:
        return {}
    return {
        day: name
        for year in range(start_date.year, end_date.year + 1)
        for day, name in load_holiday_names(country, region, year, language).items()
        if start_date <= day <= end_date
    }
