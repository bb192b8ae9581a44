from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection
from rest_framework.test import APIClient

from weekvoice.accounts.models import Session


class JsonClient(APIClient):
    default_format = "json"


def create_client(membership):
    """Returns a client that acts as `membership`, however far a test moves the clock."""
    client = JsonClient(headers={"X-Workspace-Id": str(membership.workspace_id)})
    client.force_authenticate(membership.user, Session.objects.create(user=membership.user))
    return client


def run_concurrently(*functions):
    """Starts `functions` together and returns their results. Needs `transactional_db`."""
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
