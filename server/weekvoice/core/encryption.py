from typing import TYPE_CHECKING, Any

from cryptography.fernet import Fernet, MultiFernet
from django.conf import settings
from django.db import models

if TYPE_CHECKING:
    TextField = models.TextField[str, str]
else:
    TextField = models.TextField


def build_cipher() -> MultiFernet:
    """Encrypts with the first of `FIELD_ENCRYPTION_KEYS` and decrypts with any of them."""
    return MultiFernet([Fernet(key) for key in settings.FIELD_ENCRYPTION_KEYS])


class EncryptedTextField(TextField):
    """Text encrypted at rest. The ciphertext is randomized, so lookups by value match nothing."""

    def get_prep_value(self, value: str | None) -> str | None:
        return None if value is None else build_cipher().encrypt(value.encode()).decode()

    def from_db_value(self, value: str | None, *_args: Any) -> str | None:
        return None if value is None else build_cipher().decrypt(value).decode()
