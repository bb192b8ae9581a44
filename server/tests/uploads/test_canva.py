import pytest

from dev.seed.designs import create_design_connection
from dev.standins.services.canva import CanvaStandIn
from tests.connections.support import give_consent
from tests.factories import MembershipFactory, WorkspaceFactory
from tests.support import create_client
from tests.uploads.support import open_stored_image
from weekvoice.connections.models import Credential
from weekvoice.uploads.models import Media


@pytest.fixture
def canva(standins):
    return standins.get(CanvaStandIn)


@pytest.fixture
def credential(membership, canva):
    return create_design_connection(membership).credential


def connect_canva(client):
    url = client.post("/api/v1/design-connection/authorization").json()["authorizationUrl"]
    client.post("/api/v1/design-connection", {"resultId": give_consent(url)})


def get_status(client):
    return client.get("/api/v1/design-connection").json()["status"]


def list_designs(client, **query):
    return client.get("/api/v1/designs", query).json()


def start_export(client, title, page_number=1):
    design_id = list_designs(client, query=title)["results"][0]["id"]
    body = {"designId": design_id, "pageNumber": page_number}
    return client.post("/api/v1/design-exports", body).json()


def poll_import(client, export, poll_count):
    path = f"/api/v1/design-exports/{export['id']}/import"
    return [client.post(path).json() for _ in range(poll_count)]


def test_consent_connects_canva(client, canva):
    connect_canva(client)

    assert get_status(client) == "connected"
    assert list_designs(client)["results"][0]["title"] == "Open studio night"


def test_status_is_unavailable_without_client_credentials(client, settings):
    settings.OAUTH_CLIENTS = {"canva": {"client_id": "", "client_secret": ""}}

    assert get_status(client) == "unavailable"


def test_member_cannot_browse_designs_of_teammate(workspace, credential):
    teammate_client = create_client(MembershipFactory(workspace=workspace))

    assert list_designs(teammate_client)["code"] == "design_tool_not_connected"


def test_cursor_leads_to_remaining_designs(client, credential):
    first_page = list_designs(client)

    last_page = list_designs(client, cursor=first_page["nextCursor"])

    assert len({design["id"] for design in first_page["results"] + last_page["results"]}) == 31
    assert last_page["nextCursor"] is None


def test_design_without_optional_fields_is_listed(client, credential):
    design = list_designs(client, cursor="30")["results"][0]

    assert (design["title"], design["thumbnailUrl"], design["pageCount"]) == ("", None, 0)


def test_query_filters_designs(client, credential):
    results = list_designs(client, query="hiring")["results"]

    assert [design["title"] for design in results] == ["We are hiring"]


def test_import_stores_image_once_export_finishes(client, credential):
    pending, finished = poll_import(client, start_export(client, "Open studio"), 2)

    assert pending["media"] is None
    assert finished["media"]["origin"] == "design_tool"
    assert open_stored_image(finished["media"]).size == (1080, 1350)


def test_repeated_import_stores_one_image(client, credential):
    poll_import(client, start_export(client, "Open studio"), 4)

    assert Media.objects.count() == 1


def test_export_requests_only_chosen_page(client, credential, canva):
    export = start_export(client, "Three questions", page_number=2)

    assert canva.jobs[export["id"]].page_numbers == [2]


def test_export_of_missing_page_is_refused(client, credential):
    assert start_export(client, "Open studio", page_number=2)["code"] == "design_not_exportable"


@pytest.mark.parametrize(
    ("title", "expected_code"),
    [("Premium", "design_license_required"), ("Team announcement", "design_approval_required")],
)
def test_failed_export_job_names_its_cause(client, credential, title, expected_code):
    assert poll_import(client, start_export(client, title), 2)[-1]["code"] == expected_code


def test_expired_access_token_is_refreshed_once(client, credential, canva):
    canva.expire_access_token(credential.access_token)

    pages = [list_designs(client) for _ in range(2)]

    assert [len(page["results"]) for page in pages] == [24, 24]
    assert canva.refresh_count == 1


def test_revoked_consent_marks_connection_expired(client, credential, canva):
    canva.revoke_grant(credential.access_token)

    assert list_designs(client)["code"] == "reconnect_required"
    assert get_status(client) == "expired"


def test_reconnect_replaces_expired_connection(client, credential, canva):
    canva.revoke_grant(credential.access_token)
    list_designs(client)

    connect_canva(client)

    assert len(list_designs(client)["results"]) == 24
    assert get_status(client) == "connected"


@pytest.mark.parametrize("status", [429, 503])
def test_outage_keeps_connection(client, credential, add_fault, status):
    add_fault("/rest/v1/designs", status)

    assert list_designs(client)["code"] == "provider_unavailable"
    assert get_status(client) == "connected"


def test_disconnect_revokes_consent(client, credential, canva):
    client.delete("/api/v1/design-connection")

    assert canva.find_token_grant(credential.access_token) is None


def test_disconnect_deletes_tokens_during_outage(client, credential, add_fault):
    add_fault("/oauth/revoke", 503)

    client.delete("/api/v1/design-connection")

    assert get_status(client) == "disconnected"
    assert not Credential.objects.exists()


def test_disconnect_keeps_consent_used_in_another_workspace(client, membership, credential, canva):
    create_design_connection(MembershipFactory(workspace=WorkspaceFactory(), user=membership.user))

    client.delete("/api/v1/design-connection")

    assert canva.find_token_grant(credential.access_token) is not None
