"""RFC 822 dates whose day and month names are localized, which feedparser does not read."""

import re
from datetime import UTC, datetime
from email.utils import parsedate_to_datetime
from functools import cache

from babel.dates import get_month_names

# In these languages, the first three letters of a month's name identify the month.
LANGUAGES = ("en", "de", "hu", "es", "it", "nl", "pt")
DATE_PATTERN = re.compile(r"\b(?P<day>\d\d?) (?P<month>[^\W\d]{3})\w{0,9}\.? (?P<rest>\d{4} .+)")


@cache
def get_english_months_by_prefix() -> dict[str, str]:
    english_names = get_month_names(locale="en")
    return {
        name[:3].lower(): english_names[number]
        for language in LANGUAGES
        for width in ("abbreviated", "wide")
        for number, name in get_month_names(width, locale=language).items()
    }


def parse_localized_date(text: str) -> datetime | None:
    """Reads `Mi, 24 Okt 2018 19:42:40 +0200`. A time without an offset is in UTC."""
    match = DATE_PATTERN.search(text)
    if match is None:
        return None
    try:
        month = get_english_months_by_prefix()[match["month"].lower()]
        instant: datetime = parsedate_to_datetime(f"{match['day']} {month} {match['rest']}")
        return instant.replace(tzinfo=instant.tzinfo or UTC).astimezone(UTC)
    except (KeyError, ValueError, OverflowError):
        return None
