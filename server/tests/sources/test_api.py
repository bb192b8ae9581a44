import pytest

from tests.factories import BrandFactory, MembershipFactory, PostFactory, SourceFactory
from tests.sources.support import build_connection_fields
from tests.support import create_client
from weekvoice.api.sources.serializers import SourceUrlField
from weekvoice.connections.models import Credential
from weekvoice.masking.models import SensitiveTerm
from weekvoice.sources.models import Source, SourceEvent, Trip, TripSegment


@pytest.fixture
def post_source(standins, client, membership, brand):
    def post_fields(provider, **overrides):
        fields = build_connection_fields(membership, provider) | overrides
        return client.post(
            "/api/v1/sources", {"provider": provider, "brandIds": [brand.id]} | fields
        )

    return post_fields


def test_connecting_starts_first_sync(post_source, client, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        assert post_source("hubspot").json()["isSyncing"]

    (source,) = client.get("/api/v1/sources").json()["results"]
    assert (source["isSyncing"], source["eventCount"]) == (False, 1)


def test_connecting_same_account_again_adds_brand(post_source, workspace):
    post_source("hubspot")

    post_source("hubspot", brandIds=[BrandFactory(workspace=workspace).id])

    assert Source.objects.get().brands.count() == 2
    assert Credential.objects.count() == 1


def test_connecting_refuses_brand_of_another_workspace(post_source):
    assert post_source("feed", brandIds=[BrandFactory().id]).status_code == 404


def test_consent_for_one_provider_connects_no_other(post_source, membership):
    response = post_source("gmail", **build_connection_fields(membership, "google_calendar"))

    assert response.json()["code"] == "authorization_expired"


def test_missing_form_field_is_named(client):
    body = {"provider": "caldav", "brandIds": [], "url": "https://example.com", "username": "mara"}

    assert "password" in client.post("/api/v1/sources", body).json()["message"]


@pytest.mark.parametrize(
    ("provider", "path", "expected_reason"),
    [
        ("ics", "/news.example/mara/", "not_a_calendar"),
        ("ics", "/missing.ics", "link_revoked"),
        ("feed", "/calendar.example/mara/basic.ics", "not_a_feed"),
        ("caldav", "/news.example/mara/", "not_caldav"),
    ],
)
def test_wrong_url_is_explained(post_source, standins, provider, path, expected_reason):
    response = post_source(provider, url=standins.url + path)

    assert response.json()["details"] == {"reason": expected_reason}
    assert not Credential.objects.exists()


@pytest.mark.parametrize("provider", ["ics", "feed", "caldav", "imap"])
def test_private_address_is_refused(post_source, imap_server, settings, provider):
    settings.PRIVATE_ADDRESS_ALLOWLIST = []

    response = post_source(provider, url=settings.STANDIN_URL.replace("http:", "https:"))

    assert response.json()["details"] == {"reason": "address_not_public"}


def test_caldav_password_is_not_sent_without_tls(post_source, settings):
    settings.PRIVATE_ADDRESS_ALLOWLIST = []

    assert post_source("caldav").json()["details"] == {"reason": "tls_required"}


@pytest.mark.parametrize("provider", ["caldav", "imap"])
@pytest.mark.parametrize("password", ["wrong", "jelszó", 'a"\r\nA2 LOGOUT'])
def test_wrong_password_is_explained(post_source, imap_server, provider, password):
    response = post_source(provider, password=password)

    assert response.json()["details"] == {"reason": "credential_expired"}


def test_imap_refuses_untrusted_certificate(post_source, imap_server, settings):
    settings.IMAP_CA_FILE = ""

    assert post_source("imap").json()["details"] == {"reason": "invalid_certificate"}


def test_imap_refuses_certificate_of_another_host(post_source, imap_server, settings):
    settings.PRIVATE_ADDRESS_ALLOWLIST = [f"localhost:{settings.IMAP_PORT}"]

    response = post_source("imap", host="localhost")

    assert response.json()["details"] == {"reason": "invalid_certificate"}


def test_imap_stops_reading_oversized_responses(post_source, imap_server, monkeypatch):
    module = "weekvoice.integrations.sources.mail.imap_connection"
    monkeypatch.setattr(f"{module}.MAX_SESSION_BYTE_COUNT", 80)

    assert post_source("imap").json()["details"] == {"reason": "response_too_large"}


def test_web_page_leads_to_its_feed(post_source, standins):
    response = post_source("feed", url=f"{standins.url}/news.example/mara/")

    assert response.json()["accountName"] == "Small Business Journal"


@pytest.mark.parametrize("url", ["webcal://example.com/a.ics", " example.com/a.ics\n"])
def test_url_gets_https_scheme(url):
    assert SourceUrlField().run_validation(url) == "https://example.com/a.ics"


def test_source_count_is_limited(post_source, monkeypatch):
    monkeypatch.setattr("weekvoice.sources.services.MAX_SOURCE_COUNT", 1)
    post_source("feed")

    assert post_source("ics").json()["code"] == "too_many_sources"
    assert Source.objects.count() == 1


@pytest.mark.parametrize(("provider", "secret"), [("caldav", "app-password"), ("ics", "basic.ics")])
def test_secret_never_reaches_app(sync_new_source, client, provider, secret):
    source = sync_new_source(provider)

    for path in ["/api/v1/sources", f"/api/v1/sources/{source.id}/details"]:
        assert secret not in client.get(path).text


def test_reconnecting_keeps_source_and_events(sync_new_source, client, membership):
    source = sync_new_source("hubspot")
    Source.objects.update(status="expired")

    fields = build_connection_fields(membership, "hubspot")
    client.put(f"/api/v1/sources/{source.id}/credential", fields)

    assert (Source.objects.get().status, source.events.count()) == ("connected", 1)


def test_reconnecting_refuses_another_account(sync_new_source, client, membership):
    source = sync_new_source("hubspot")

    fields = build_connection_fields(membership, "hubspot", account_name="other")
    response = client.put(f"/api/v1/sources/{source.id}/credential", fields)

    assert response.json()["code"] == "source_account_mismatch"


@pytest.mark.parametrize("model", [SourceEvent, TripSegment, Trip, SensitiveTerm, Credential])
def test_disconnecting_deletes_everything_read(sync_new_source, client, model):
    source = sync_new_source("ics")
    assert model.objects.exists()

    client.delete(f"/api/v1/sources/{source.id}")

    assert not model.objects.exists()


def test_disconnecting_keeps_drafts(sync_new_source, client, channel):
    source = sync_new_source("feed")
    PostFactory(channel=channel, source_event=source.events.first())

    client.delete(f"/api/v1/sources/{source.id}")

    assert channel.posts.get().source_event is None


def test_owner_cannot_read_events_of_colleague(client, workspace):
    source = SourceFactory(workspace=workspace, user=MembershipFactory(workspace=workspace).user)

    assert client.get(f"/api/v1/sources/{source.id}/details").status_code == 404


def test_editor_can_disconnect_own_source(workspace):
    editor = MembershipFactory(workspace=workspace)
    source = SourceFactory(workspace=workspace, user=editor.user)

    assert create_client(editor).delete(f"/api/v1/sources/{source.id}").status_code == 204


def test_provider_list_marks_unconfigured_provider(client, settings):
    empty_client = {"client_id": "", "client_secret": ""}
    settings.OAUTH_CLIENTS = settings.OAUTH_CLIENTS | {"hubspot": empty_client}

    providers = client.get("/api/v1/source-providers").json()["results"]

    assert [item["provider"] for item in providers if not item["isConfigured"]] == ["hubspot"]


def test_source_list_has_constant_query_count(client, workspace, django_assert_num_queries):
    SourceFactory.create_batch(5, workspace=workspace)

    with django_assert_num_queries(3):
        client.get("/api/v1/sources")
