from datetime import date, datetime
from typing import Any

from rest_framework import serializers

MIN_YEAR = 2000
MAX_YEAR = 2100


class Serializer(serializers.Serializer[Any]):
    pass


def validate_data(serializer: serializers.Serializer[Any]) -> dict[str, Any]:
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


def validate_year(value: date | datetime) -> None:
    """Keeps date arithmetic and time zone conversion away from the ends of the calendar."""
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise serializers.ValidationError(f"year={value.year} is outside {MIN_YEAR}-{MAX_YEAR}")


class BoundedDateField(serializers.DateField):
    default_validators = [validate_year]


class BoundedDateTimeField(serializers.DateTimeField):
    default_validators = [validate_year]


class ColorField(serializers.RegexField):
    def __init__(self, **options: Any) -> None:
        super().__init__(r"^#[0-9A-Fa-f]{6}$", **options)
