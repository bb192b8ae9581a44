from dataclasses import dataclass
from datetime import date
from typing import Any

from babel.dates import format_date, format_interval, format_skeleton
from babel.numbers import format_decimal

from weekvoice.core.translation import translate_message
from weekvoice.stats.periods import Period

NO_VALUE = "–"
# English dates put the day first, as in the app.
BABEL_LOCALES = {"en": "en_GB", "de": "de", "hu": "hu"}


@dataclass(frozen=True)
class Wording:
    """Texts, numbers and dates in a report's language."""

    language: str

    @property
    def locale(self) -> str:
        return BABEL_LOCALES[self.language]

    def translate(self, key: str, **values: Any) -> str:
        return translate_message(self.language, f"reports.{key}", **values)

    def format_count(self, value: int | None) -> str:
        return NO_VALUE if value is None else format_decimal(value, locale=self.locale)

    def format_percent(self, ratio: float, pattern: str = "#,##0.0") -> str:
        number = format_decimal(100 * ratio, pattern, locale=self.locale)
        return self.translate("percent", number=number)

    def format_day(self, day: date) -> str:
        return format_skeleton("MMMd", day, locale=self.locale)

    def format_full_date(self, day: date) -> str:
        return format_date(day, "long", locale=self.locale)

    def format_period(self, period: Period) -> str:
        return format_interval(*period.bounds, "yMMMd", locale=self.locale)
