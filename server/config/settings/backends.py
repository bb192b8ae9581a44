"""Builds the PostgreSQL and Redis settings from their URLs."""

from typing import Any

from config.env import env


def build_databases(database_url: str) -> dict[str, Any]:
    database = env.db_url_config(database_url)
    pool = {"min_size": 1, "max_size": env.int("DATABASE_POOL_SIZE", default=10), "timeout": 15}
    database["OPTIONS"] = {**database.get("OPTIONS", {}), "pool": pool}
    database["CONN_HEALTH_CHECKS"] = True
    return {"default": database}


def build_caches(redis_url: str) -> dict[str, Any]:
    backend = "django.core.cache.backends.redis.RedisCache"
    return {"default": {"BACKEND": backend, "LOCATION": redis_url}}


def build_channel_layers(redis_url: str) -> dict[str, Any]:
    backend = "channels_redis.core.RedisChannelLayer"
    return {"default": {"BACKEND": backend, "CONFIG": {"hosts": [redis_url], "capacity": 1000}}}
