import os
import re
import runpy
import subprocess
import sys
from unittest import mock

import pytest
from django.core.exceptions import ImproperlyConfigured

from config.env import SERVER_DIRECTORY

FERNET_KEY = "dGVzdC1vbmx5LWVuY3J5cHRpb24ta2V5LTMyLWJ5dGU="
ENVIRONMENT = {
    "SECRET_KEY": "test-only-secret-key-" * 3,
    "FIELD_ENCRYPTION_KEYS": FERNET_KEY,
    "PUBLIC_URL": "https://weekvoice.example",
    "OPERATOR_NAME": "Example Ltd",
    "OPERATOR_EMAIL": "privacy@weekvoice.example",
    "DATABASE_URL": "postgres://weekvoice:password@database.example/weekvoice",
    "REDIS_URL": "redis://redis.example/0",
    "EMAIL_URL": "smtp+tls://weekvoice:password@smtp.example:587",
    "DEFAULT_FROM_EMAIL": "Weekvoice <hello@weekvoice.example>",
    "LLM_BASE_URL": "https://llm.example/v1",
    "LLM_MODEL": "example-model",
    "LLM_API_KEY": "test-only-key",
    "BILLING_WEBHOOK_SECRET": "test-only-webhook-secret-" * 2,
}
CHECKOUT_ENVIRONMENT = {**ENVIRONMENT, "BILLING_CHECKOUT_URL": "https://pay.example/checkout"}


def load_settings(**overrides):
    """An override of None removes the variable."""
    values = {**CHECKOUT_ENVIRONMENT, **overrides}
    environment = {name: value for name, value in values.items() if value is not None}
    with mock.patch.dict(os.environ, environment, clear=True):
        return runpy.run_module("config.settings.production")


@pytest.mark.parametrize("value", [None, "", " "])
@pytest.mark.parametrize("name", ENVIRONMENT)
def test_missing_or_empty_variable_is_refused(name, value):
    with pytest.raises(ImproperlyConfigured, match=f"^{name} must be set"):
        load_settings(**{name: value})


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "changeme"),
        ("SECRET_KEY", "x" * 60),
        ("FIELD_ENCRYPTION_KEYS", "changeme"),
        ("FIELD_ENCRYPTION_KEYS", f"{FERNET_KEY},{FERNET_KEY[1:]}"),
        ("PUBLIC_URL", "http://weekvoice.example"),
        ("PUBLIC_URL", "https://weekvoice.example/app"),
        ("OPERATOR_EMAIL", "nobody"),
        ("DATABASE_URL", "sqlite:///weekvoice.db"),
        ("DATABASE_URL", "postgres://weekvoice:pass#word@database.example/weekvoice"),
        ("REDIS_URL", "redis.example:6379"),
        ("EMAIL_URL", "consolemail://localhost"),
        ("DEFAULT_FROM_EMAIL", "Weekvoice"),
        ("LLM_BASE_URL", "llm.example/v1"),
        ("BILLING_CHECKOUT_URL", "pay.example"),
        ("BILLING_WEBHOOK_SECRET", "changeme"),
    ],
)
def test_malformed_value_is_refused_without_being_quoted(name, value):
    with pytest.raises(ImproperlyConfigured, match=f"^{name} must") as error_info:
        load_settings(**{name: value})

    assert value not in str(error_info.value)


def test_billing_is_optional():
    settings = load_settings(BILLING_CHECKOUT_URL=None, BILLING_WEBHOOK_SECRET=None)

    assert settings["BILLING_WEBHOOK_SECRET"] == ""


def test_secret_may_start_with_a_dollar_sign():
    assert load_settings(LLM_API_KEY="$key")["LLM_API_KEY"] == "$key"


def test_deployment_check_is_clean():
    command = [sys.executable, "manage.py", "check", "--deploy", "--fail-level", "DEBUG"]

    result = subprocess.run(
        command, cwd=SERVER_DIRECTORY, env=ENVIRONMENT, capture_output=True, text=True
    )

    assert (result.returncode, result.stderr) == (0, "")


def test_operations_guide_names_every_variable():
    source = "".join(path.read_text() for path in (SERVER_DIRECTORY / "config").rglob("*.py"))
    names = set(re.findall(r'(?:env|validation)\.\w+\(\s*"(\w+)"', source))
    guide = (SERVER_DIRECTORY.parent / "docs" / "operations.md").read_text("utf-8")

    assert {name for name in names if f"`{name}`" not in guide} == set()
