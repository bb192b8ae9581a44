from threading import Thread

import pytest

from dev.standins.imap import ImapServer
from dev.standins.services.sources.accounts import SampleAccounts
from tests.factories import WorkspaceFactory
from tests.sources.support import build_connection_fields, run_sync
from weekvoice.sources.services import connect_source


@pytest.fixture
def workspace(db):
    return WorkspaceFactory(owner__email="mara@weekvoice.example")


@pytest.fixture
def account(standins):
    """The owner's data at the stand-ins."""
    return standins.get(SampleAccounts).get_account("mara")


@pytest.fixture
def imap_server(standins, settings, tmp_path):
    settings.IMAP_CA_FILE = str(tmp_path / "ca.pem")
    with ImapServer(standins, 0, tmp_path / "ca.pem") as server:
        settings.IMAP_PORT = server.server_address[1]
        settings.PRIVATE_ADDRESS_ALLOWLIST += [f"127.0.0.1:{settings.IMAP_PORT}"]
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()


@pytest.fixture
def sync_new_source(request, standins, membership, brand):
    """Connects a provider's stand-in account to `brand` and runs the first sync."""

    def sync_source(provider):
        if provider == "imap":
            request.getfixturevalue("imap_server")
        fields = build_connection_fields(membership, provider)
        source = connect_source(membership, provider=provider, brand_ids=[brand.id], fields=fields)
        return run_sync(source)

    return sync_source


@pytest.fixture
def sleep_delays(monkeypatch):
    delays = []
    monkeypatch.setattr("weekvoice.integrations.fetching.sleep", delays.append)
    return delays
