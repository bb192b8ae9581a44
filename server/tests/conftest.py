import shutil
import socket
from datetime import UTC, datetime
from threading import Thread

import pytest
import time_machine
import uvicorn
from django.core.cache import cache
from django.core.management import call_command
from django.db import transaction
from django.test import override_settings
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings

from config.providers.registry import PROVIDER_URLS
from dev.push import RecordingPushGateway
from dev.seed.account import DEMO_EMAIL
from dev.standins.application import StandInApplication
from dev.standins.services.faults import Fault, FaultStandIn
from dev.standins.urls import redirect_provider_urls
from tests.factories import BrandFactory, ChannelFactory, WorkspaceFactory
from tests.support import JsonClient, create_client
from weekvoice.workspaces.models import Workspace

# A Friday, 11:00 in Berlin.
START_TIME = datetime(2027, 1, 8, 10, tzinfo=UTC)

hypothesis_settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.too_slow, HealthCheck.function_scoped_fixture],
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def clock():
    """Every test starts at `START_TIME` with the clock running; `move_to` and `shift` change it."""
    with time_machine.travel(START_TIME) as traveller:
        yield traveller


@pytest.fixture(autouse=True)
def _isolate_state(settings, tmp_path):
    settings.MEDIA_ROOT = str(tmp_path / "media")
    cache.clear()
    RecordingPushGateway.sends.clear()


@pytest.fixture
def workspace(db):
    return WorkspaceFactory()


@pytest.fixture
def membership(workspace):
    """The owner's membership."""
    return workspace.memberships.get(user=workspace.owner)


@pytest.fixture
def brand(workspace):
    return BrandFactory(workspace=workspace)


@pytest.fixture
def channel(brand):
    return ChannelFactory(brand=brand)


@pytest.fixture
def client(membership):
    return create_client(membership)


@pytest.fixture
def anonymous_client(db):
    return JsonClient()


@pytest.fixture(scope="session")
def standin_application():
    listener = socket.create_server(("127.0.0.1", 0))
    listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    application = StandInApplication(f"http://127.0.0.1:{listener.getsockname()[1]}")
    config = uvicorn.Config(application, lifespan="off", log_config=None, timeout_keep_alive=600)
    server = uvicorn.Server(config)
    Thread(target=server.run, args=([listener],), daemon=True).start()
    yield application
    server.should_exit = True


@pytest.fixture
def standins(standin_application, settings):
    """Points every adapter at stand-ins with fresh state and returns their registry."""
    standin_application.reset_state()
    url = standin_application.url
    settings.STANDIN_URL = url
    settings.PROVIDER_URLS = redirect_provider_urls(PROVIDER_URLS, url)
    settings.LLM_BASE_URL = f"{url}/llm/v1"
    settings.PRIVATE_ADDRESS_ALLOWLIST = [url.removeprefix("http://")]
    return standin_application.registry


@pytest.fixture
def add_fault(standins):
    """Takes the fields of a `Fault`, as in `add_fault("/chat/completions", 503, count=2)`."""
    return lambda *args, **kwargs: standins.get(FaultStandIn).faults.append(Fault(*args, **kwargs))


@pytest.fixture(scope="module")
def demo_media_directory(django_db_setup, django_db_blocker, tmp_path_factory):
    """Seeds the demo account once per module, in a transaction that encloses its tests."""
    media_directory = tmp_path_factory.mktemp("demo-media")
    with django_db_blocker.unblock(), transaction.atomic():
        with time_machine.travel(START_TIME), override_settings(MEDIA_ROOT=str(media_directory)):
            call_command("seed_demo")
        yield media_directory
        transaction.set_rollback(True)


@pytest.fixture
def demo_workspace(demo_media_directory, db, settings):
    shutil.copytree(demo_media_directory, settings.MEDIA_ROOT)
    return Workspace.objects.get(owner__email=DEMO_EMAIL)
