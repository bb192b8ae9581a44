"""Detects what a request by a non-member revealed or changed, in any table."""

import re

from django.db import connection

UUID_PATTERN = re.compile(r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}")


def read_all_rows():
    """Returns every row of the database as text."""
    table_names = connection.introspection.django_table_names()
    with connection.cursor() as cursor:
        cursor.execute(
            " UNION ALL ".join(f'SELECT t::text FROM "{name}" t' for name in table_names)
        )
        return {row for (row,) in cursor.fetchall()}


def find_ids(value):
    return set(UUID_PATTERN.findall(str(value)))


def list_violations(*, rule, call, response, foreign_rows):
    """`foreign_rows` were read before the non-member's account existed."""
    foreign_ids = find_ids(foreign_rows)
    current_rows = read_all_rows()
    response_ids = set() if response.streaming else find_ids(response.content)
    names_foreign_row = bool(find_ids(call) & foreign_ids) and not rule.ignores_foreign_ids
    checks = {
        "accepted a foreign id": names_foreign_row and response.status_code not in (400, 404),
        "revealed a foreign id": (response_ids - find_ids(call)) & foreign_ids,
        "changed a foreign row": foreign_rows - current_rows,
        "stored a foreign id": find_ids(current_rows - foreign_rows) & foreign_ids,
    }
    return [violation for violation, evidence in checks.items() if evidence]
