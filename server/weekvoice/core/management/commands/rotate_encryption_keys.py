from typing import Any

from django.apps import apps
from django.core.management.base import BaseCommand
from django.db import models, transaction

from weekvoice.core.encryption import EncryptedTextField


def reencrypt_rows(model: type[models.Model]) -> int:
    """Rewrites the encrypted fields of `model` and returns the row count."""
    field_names = [
        field.name for field in model._meta.fields if isinstance(field, EncryptedTextField)
    ]
    if not field_names:
        return 0
    primary_keys = list(model._base_manager.values_list("pk", flat=True))
    for primary_key in primary_keys:
        # The row lock keeps a concurrent token refresh from being overwritten.
        with transaction.atomic():
            for row in model._base_manager.select_for_update().filter(pk=primary_key):
                row.save(update_fields=field_names)
    return len(primary_keys)


class Command(BaseCommand):
    help = "Encrypts every encrypted field with the first key of FIELD_ENCRYPTION_KEYS."

    def handle(self, *args: Any, **options: Any) -> None:
        row_count = sum(reencrypt_rows(model) for model in apps.get_models())
        self.stdout.write(f"Encrypted {row_count} rows with the first key.")
