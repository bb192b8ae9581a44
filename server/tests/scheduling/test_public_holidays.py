from datetime import UTC, date, datetime

import pytest

from tests.factories import BrandFactory
from weekvoice.brands.models import Brand
from weekvoice.scheduling.public_holidays import list_holidays
from weekvoice.scheduling.time_warnings import TimeWarning, find_time_warning

NEW_YEAR = date(2027, 1, 1)
EPIPHANY = date(2027, 1, 6)


@pytest.mark.parametrize(
    ("country", "language", "expected"),
    [
        ("DE", "de", "Neujahr"),
        ("DE", "en", "New Year's Day"),
        ("HU", "hu", "Újév"),
        ("JP", "hu", "New Year's Day"),
    ],
)
def test_holiday_name_is_localized_with_english_as_the_fallback(country, language, expected):
    brand = Brand(holiday_country=country)

    assert list_holidays(brand, NEW_YEAR, NEW_YEAR, language) == {NEW_YEAR: expected}


@pytest.mark.parametrize(("region", "expected"), [("BY", [EPIPHANY]), ("BE", [])])
def test_regional_holiday_applies_only_in_its_region(region, expected):
    brand = Brand(holiday_country="DE", holiday_region=region)

    assert list(list_holidays(brand, EPIPHANY, EPIPHANY, "en")) == expected


@pytest.mark.parametrize(
    ("scheduled_at", "expected"),
    [
        (datetime(2027, 3, 28, 23, tzinfo=UTC), TimeWarning("holiday", "Ostermontag")),
        (datetime(2027, 3, 30, 9, tzinfo=UTC), TimeWarning("non_posting_day")),
        (datetime(2027, 3, 31, 9, tzinfo=UTC), None),
    ],
)
def test_time_warning_depends_on_the_brand_local_date(db, scheduled_at, expected):
    assert find_time_warning(BrandFactory(holiday_country="DE"), scheduled_at, "de") == expected
