from django.db import connection


def release_connection() -> None:
    """Returns this thread's database connection to the pool. Call it before a slow HTTP request.

    The next query takes a connection again. Inside a transaction this does nothing.
    """
    if not connection.in_atomic_block:
        connection.close()
