import logging

import kombu.exceptions
import psycopg
import redis
from django import db

from weekvoice.core.errors import ServiceUnavailableError

logger = logging.getLogger(__name__)

RETRY_AFTER_SECONDS = 10
# What the clients of PostgreSQL and Redis raise when the server is down or overloaded.
OUTAGE_ERRORS = (
    db.OperationalError,
    db.InterfaceError,
    psycopg.OperationalError,
    redis.ConnectionError,
    redis.TimeoutError,
    kombu.exceptions.OperationalError,
)


def convert_outage(error: Exception) -> ServiceUnavailableError:
    """Logs the message of `error` instead of returning it, because it names internal hosts."""
    logger.error("a request failed with %s", error)
    return ServiceUnavailableError(
        f"PostgreSQL or Redis failed with {type(error).__name__}",
        retry_after_seconds=RETRY_AFTER_SECONDS,
    )
