"""Keeps tokens, sign-in codes and users' text out of the log.

They would get there through request paths, through exception messages that quote a value (a
`KeyError`, PostgreSQL's "Failing row contains") and through libraries that log their input.
"""

import logging
import traceback
from copy import copy
from typing import Any

import psycopg

from weekvoice.core.outages import OUTAGE_ERRORS

TRUSTED_LOGGER_PACKAGES = {"celery", "django", "kombu", "psycopg", "uvicorn", "weekvoice"}
TRUSTED_EXCEPTIONS = (*OUTAGE_ERRORS, ConnectionError, ImportError, NameError, PermissionError)


def describe_exception(error: BaseException) -> str:
    """Returns the type of `error`, with its message only if that type never quotes user data."""
    error_class = type(error)
    name = f"{error_class.__module__}.{error_class.__qualname__}".removeprefix("builtins.")
    if isinstance(error, TRUSTED_EXCEPTIONS) or name.startswith("weekvoice."):
        return f"{name}: {error}"
    if isinstance(error, psycopg.Error):
        return f"{name}: table={error.diag.table_name} constraint={error.diag.constraint_name}"
    return name


def list_exception_chain(error: BaseException | None) -> list[BaseException]:
    """Returns `error` and its causes, the first cause first."""
    chain: list[BaseException] = []
    while error is not None and error not in chain:
        chain.insert(0, error)
        error = error.__cause__ if error.__suppress_context__ else error.__context__
    return chain


def redact_argument(value: Any, record: logging.LogRecord) -> Any:
    if isinstance(value, BaseException):
        return describe_exception(value)
    request = getattr(record, "request", None)
    if request is not None and isinstance(value, str) and value.startswith("/"):
        return request.resolver_match.route if request.resolver_match else "<unknown route>"
    return value


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        record = copy(record)
        record.exc_text = None
        if record.name.partition(".")[0] not in TRUSTED_LOGGER_PACKAGES:
            record.msg, record.args = f"message of {record.filename}:{record.lineno} omitted", ()
        elif isinstance(record.args, tuple):
            record.args = tuple(redact_argument(value, record) for value in record.args)
        elif record.args and record.name == "celery.app.trace":
            # Celery passes the exception as its repr.
            record.args = {**record.args, "exc": "see the traceback"}
        return super().format(record)

    def formatException(self, exception_info: Any) -> str:  # noqa: N802 (overrides logging)
        return "\n".join(
            "Traceback (most recent call last):\n"
            f"{''.join(traceback.format_tb(error.__traceback__))}{describe_exception(error)}"
            for error in list_exception_chain(exception_info[1])
        )
