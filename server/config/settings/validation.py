"""Reads required variables. An error names the variable, never its value."""

import os
from collections.abc import Collection
from email.utils import parseaddr
from urllib.parse import urlsplit

from cryptography.fernet import Fernet
from django.core.exceptions import ImproperlyConfigured, ValidationError
from django.core.validators import validate_email

MIN_DISTINCT_CHARACTER_COUNT = 5


def is_set(name: str) -> bool:
    return bool(os.environ.get(name, "").strip())


def read_text(name: str) -> str:
    if not is_set(name):
        raise ImproperlyConfigured(f"{name} must be set and not empty")
    # Not `env.str`, which takes a value that starts with "$" for the name of another variable.
    return os.environ[name].strip()


def read_secret(name: str, *, min_length: int) -> str:
    value = read_text(name)
    if len(value) < min_length or len(set(value)) < MIN_DISTINCT_CHARACTER_COUNT:
        raise ImproperlyConfigured(f"{name} must have at least {min_length} random characters")
    return value


def read_fernet_keys(name: str) -> list[str]:
    keys = [key.strip() for key in read_text(name).split(",")]
    for index, key in enumerate(keys):
        try:
            Fernet(key)
        except ValueError:
            message = f"{name} must hold 32 bytes in Base64 at index={index}"
            raise ImproperlyConfigured(message) from None
    return keys


def is_valid_url(value: str, schemes: Collection[str]) -> bool:
    try:
        url = urlsplit(value)
        return url.scheme in schemes and bool(url.hostname) and url.port != 0
    except ValueError:
        return False


def read_url(name: str, schemes: Collection[str]) -> str:
    value = read_text(name)
    if not is_valid_url(value, schemes):
        raise ImproperlyConfigured(
            f"{name} must be a URL with a host, a percent-encoded password if any, "
            f"and one of the schemes {', '.join(schemes)}"
        )
    return value


def read_origin(name: str) -> str:
    value = read_url(name, ["https"]).rstrip("/")
    if value != f"https://{urlsplit(value).netloc}":
        raise ImproperlyConfigured(f"{name} must have no path or query")
    return value


def read_email_address(name: str, *, allows_display_name: bool = False) -> str:
    value = read_text(name)
    try:
        validate_email(parseaddr(value)[1] if allows_display_name else value)
    except ValidationError:
        raise ImproperlyConfigured(f"{name} must be an e-mail address") from None
    return value
