from dataclasses import dataclass
from datetime import timedelta

from django.core.cache import cache
from django.db import Error as DatabaseError
from django.db import connection
from django.utils import timezone
from redis import RedisError

HEARTBEAT_KEY = "publishing:heartbeat"
MAX_HEARTBEAT_AGE = timedelta(minutes=5)


@dataclass(frozen=True)
class Health:
    database: bool
    redis: bool
    dispatcher: bool


def record_heartbeat() -> None:
    cache.set(HEARTBEAT_KEY, timezone.now(), timeout=None)


def is_database_reachable() -> bool:
    try:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
    except DatabaseError:
        return False
    return True


def check_health() -> Health:
    """A fresh heartbeat proves that beat, the broker and a publishing worker all work."""
    try:
        heartbeat = cache.get(HEARTBEAT_KEY)
    except RedisError:
        return Health(database=is_database_reachable(), redis=False, dispatcher=False)
    is_fresh = heartbeat is not None and timezone.now() - heartbeat <= MAX_HEARTBEAT_AGE
    return Health(database=is_database_reachable(), redis=True, dispatcher=is_fresh)
