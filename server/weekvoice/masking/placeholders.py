import re

from django.db import models


class PlaceholderKind(models.TextChoices):
    CLIENT = "client"
    AMOUNT = "amount"
    EMAIL = "email"
    PHONE = "phone"
    IBAN = "iban"
    ADDRESS = "address"
    BIRTH_DATE = "birth_date"


PLACEHOLDER_PATTERN = re.compile(rf"\[(?P<kind>{'|'.join(PlaceholderKind.names)})(?:_\d{{1,6}})?\]")


def format_placeholder(kind: PlaceholderKind, number: int) -> str:
    return f"[{kind.name}]" if number == 1 else f"[{kind.name}_{number}]"


def find_placeholders(text: str) -> list[str]:
    """Returns the distinct placeholders of `text`, such as `[CLIENT_2]`, in order of appearance."""
    return list(dict.fromkeys(match[0] for match in PLACEHOLDER_PATTERN.finditer(text)))
