from argparse import ArgumentParser
from typing import Any

import psycopg
import redis
from django.conf import settings
from django.core.management import call_command
from django.core.management.base import BaseCommand, CommandError
from django.db import connection
from psycopg import sql


def check_redis() -> None:
    try:
        redis.Redis.from_url(settings.REDIS_URL, socket_connect_timeout=3).ping()
    except redis.RedisError:
        raise CommandError("Redis is not reachable: start it, or set REDIS_URL.") from None


def connect_to_maintenance_database() -> psycopg.Connection:
    parameters = connection.get_connection_params()
    parameters.update(dbname="postgres", connect_timeout=3)
    try:
        return psycopg.connect(**parameters, autocommit=True)
    except psycopg.OperationalError:
        raise CommandError(
            "PostgreSQL is not reachable or refused the login: start it, or set "
            "DATABASE_URL=postgres://USER:PASSWORD@localhost/weekvoice."
        ) from None


def create_database(*, should_reset: bool) -> None:
    name = connection.settings_dict["NAME"]
    identifier = sql.Identifier(name)
    with connect_to_maintenance_database() as maintenance:
        if should_reset:
            maintenance.execute(sql.SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(identifier))
        if maintenance.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            return
        try:
            maintenance.execute(
                sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0").format(identifier)
            )
        except psycopg.errors.InsufficientPrivilege:
            raise CommandError(
                f"The role in DATABASE_URL may not create database {name}: grant it CREATEDB."
            ) from None


class Command(BaseCommand):
    help = "Checks Redis and PostgreSQL, then creates and migrates the database of DATABASE_URL."
    requires_system_checks = ()

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--reset", action="store_true", help="drop the database first")

    def handle(self, *args: Any, reset: bool, **options: Any) -> None:
        check_redis()
        create_database(should_reset=reset)
        call_command("migrate", verbosity=0)
