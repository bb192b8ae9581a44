"""Builds the PostgreSQL and Redis settings from their URLs."""

from typing import Any

from config.env import env

REDIS_TIMEOUTS = {"socket_connect_timeout": 2, "socket_timeout": 3}


def build_databases(database_url: str, *, pool_timeout_seconds: float = 15) -> dict[str, Any]:
    """A query waits `pool_timeout_seconds` for a connection, also while PostgreSQL is down."""
    database = env.db_url_config(database_url)
    max_size = env.int("DATABASE_POOL_SIZE", default=10)
    database["OPTIONS"] = {
        "connect_timeout": 5,
        # Milliseconds. Ends a query whose server has gone without closing the connection.
        "tcp_user_timeout": 10_000,
        **database.get("OPTIONS", {}),
        "pool": {"min_size": 1, "max_size": max_size, "timeout": pool_timeout_seconds},
    }
    database["CONN_HEALTH_CHECKS"] = True
    return {"default": database}


def build_caches(redis_url: str) -> dict[str, Any]:
    backend = "django.core.cache.backends.redis.RedisCache"
    return {"default": {"BACKEND": backend, "LOCATION": redis_url, "OPTIONS": REDIS_TIMEOUTS}}


def build_channel_layers(redis_url: str) -> dict[str, Any]:
    backend = "channels_redis.core.RedisChannelLayer"
    # The read timeout has to exceed the 5 seconds for which an idle consumer blocks.
    host = {"address": redis_url, **REDIS_TIMEOUTS, "socket_timeout": 15}
    return {"default": {"BACKEND": backend, "CONFIG": {"hosts": [host], "capacity": 1000}}}
