import socket
from datetime import UTC
from urllib.parse import urlsplit

import pytest
import time_machine
from django.db import connection

from benchmarks.processes import run_processes, wait_until
from benchmarks.servers import RedisServer
from config.env import env
from tests.publishing.support import reload_row


@pytest.fixture
def redis_server(tmp_path):
    server = RedisServer(tmp_path)
    yield server
    server.crash_process()


def build_test_database_url():
    url = urlsplit(env.str("DATABASE_URL", default="postgres://localhost/weekvoice"))
    return f"postgres://{url.netloc}/{connection.settings_dict['NAME']}?{url.query}"


def refuse_first_connection(port):
    with socket.create_server(("127.0.0.1", port)) as listener:
        listener.settimeout(120)
        listener.accept()[0].close()


@pytest.mark.usefixtures("transactional_db")
def test_worker_that_starts_before_redis_publishes(harness, standins, redis_server, clock):
    # The Procfile's processes read the real clock.
    clock.move_to(time_machine.escape_hatch.datetime.datetime.now(UTC))
    post = harness.create_approved_post()
    variables = {
        "DJANGO_SETTINGS_MODULE": "dev.settings",
        "DATABASE_URL": build_test_database_url(),
        "REDIS_URL": redis_server.url,
        "STANDIN_PORT": str(urlsplit(standins.url).port),
    }

    with run_processes("publisher", "beat", **variables):
        refuse_first_connection(redis_server.port)
        redis_server.start_process()
        wait_until(lambda: reload_row(post).status == "published")

    assert [remote_post.id for remote_post in harness.remote_posts] == [post.external_post_id]
