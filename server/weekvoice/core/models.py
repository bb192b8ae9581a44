import uuid
from typing import Any

from django.db import models
from django.utils import timezone


class Language(models.TextChoices):
    ENGLISH = "en"
    GERMAN = "de"
    HUNGARIAN = "hu"


class BaseModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        abstract = True


def save_fields(row: models.Model, /, **fields: Any) -> None:
    """Writes only `fields`, so that a concurrent change of the row's other fields is kept."""
    for name, value in fields.items():
        setattr(row, name, value)
    row.save(update_fields=fields)
