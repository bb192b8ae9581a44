from datetime import timedelta

import httpx
import pytest
from django.utils import timezone

from tests.factories import ChannelFactory
from tests.publishing.support import reload_row
from weekvoice.brands.models import Channel, Network
from weekvoice.connections.models import Credential


def list_connections(client):
    return client.get("/api/v1/channel-connections").json()


@pytest.mark.parametrize(
    ("network", "expected_names"),
    [
        ("linkedin_profile", ["Mara Lindqvist"]),
        ("linkedin_page", ["Nordlicht", "Nordlicht Academy"]),
        ("fb_page", ["Nordlicht", "Studio Elf"]),
        ("instagram", ["@studio.elf"]),
        ("tiktok", ["Studio Elf"]),
        ("youtube", ["Studio Elf"]),
        ("scheduler", ["nordlicht (LinkedIn)", "nordlicht (Instagram)", "nordlicht (X)"]),
    ],
)
def test_consent_offers_only_accounts_that_can_publish(
    authorize_network, list_accounts, network, expected_names
):
    accounts = list_accounts(authorize_network(network))["results"]

    assert [account["name"] for account in accounts] == expected_names


def test_connecting_fills_a_planned_channel(connect_network, channel):
    assert connect_network(channel.network) == [channel]


def test_connecting_fills_the_chosen_one_of_two_planned_channels(connect_network, brand):
    _, second_channel = ChannelFactory.create_batch(2, brand=brand, network=Network.TIKTOK)

    assert connect_network(Network.TIKTOK, channel=second_channel) == [second_channel]


def test_connecting_an_account_twice_keeps_one_channel(connect_network):
    assert connect_network(Network.TIKTOK) == connect_network(Network.TIKTOK)


def test_adding_pages_leaves_the_profile_and_its_posts(harness, connect_network):
    (profile,) = connect_network(Network.LINKEDIN_PROFILE)
    for text in ("First", "Second"):
        harness.create_approved_post(channel=profile, text=text)

    connect_network(Network.LINKEDIN_PAGE)
    harness.dispatch_until_idle()

    assert Channel.objects.count() == 3
    assert [post.owner_id for post in harness.remote_posts] == [profile.external_id] * 2


def test_linkedin_channels_of_one_login_share_one_credential(connect_network):
    connect_network(Network.LINKEDIN_PROFILE)
    connect_network(Network.LINKEDIN_PAGE)

    assert Credential.objects.count() == 1


def test_facebook_keeps_only_the_page_tokens_which_do_not_expire(connect_network):
    connect_network(Network.FB_PAGE)

    assert list(Credential.objects.values_list("expires_at", flat=True)) == [None, None]


def test_instagram_gets_a_long_lived_token(connect_network):
    (channel,) = connect_network(Network.INSTAGRAM)

    assert channel.token_ref.expires_at > timezone.now() + timedelta(days=59)


def test_reconnect_keeps_the_channel(connect_network):
    _, channel = connect_network(Network.FB_PAGE)
    Channel.objects.update(status="expired")

    assert connect_network(Network.FB_PAGE, channel=channel) == [channel]


def test_reconnect_renews_the_other_channels_of_the_login(connect_network):
    channel, other_channel = connect_network(Network.FB_PAGE)
    Channel.objects.update(status="expired")

    connect_network(Network.FB_PAGE, channel=channel)

    assert reload_row(other_channel).status == "connected"


def test_reconnect_leaves_a_disconnected_channel_of_the_login(client, connect_network):
    channel, other_channel = connect_network(Network.FB_PAGE)
    client.delete(f"/api/v1/channels/{other_channel.id}/connection")

    connect_network(Network.FB_PAGE, channel=channel)

    assert reload_row(other_channel).status == "disconnected"


def test_reconnect_with_another_login_names_the_expected_account(
    connect_network, authorize_network, list_accounts
):
    (channel,) = connect_network(Network.INSTAGRAM)

    error = list_accounts(authorize_network(Network.INSTAGRAM, channel=channel, account="other"))

    assert (error["code"], error["details"]) == ("account_mismatch", {"accountName": "@studio.elf"})


def test_login_without_an_account_is_reported(authorize_network, list_accounts, add_fault):
    add_fault("/youtube/v3/channels", 200, {})

    assert list_accounts(authorize_network(Network.YOUTUBE))["code"] == "no_account_found"


@pytest.mark.parametrize("network", ["fb_page", "instagram", "tiktok", "youtube"])
def test_consent_without_the_publishing_scope_is_refused(authorize_network, list_accounts, network):
    result_id = authorize_network(network, scopes=["profile"])

    assert list_accounts(result_id)["code"] == "consent_incomplete"


def test_account_outside_the_consent_is_refused(client, authorize_network):
    body = {
        "resultId": authorize_network("linkedin_page"),
        "externalIds": ["urn:li:organization:1"],
    }

    assert client.post("/api/v1/channel-connections", body).status_code == 404


def test_self_serve_linkedin_app_connects_a_profile(connect_network, settings):
    settings.LINKEDIN_COMMUNITY_MANAGEMENT = False

    (channel,) = connect_network(Network.LINKEDIN_PROFILE)

    assert channel.token_ref.scopes == ["openid", "profile", "w_member_social"]


def test_self_serve_linkedin_app_offers_no_pages(client, settings):
    settings.LINKEDIN_COMMUNITY_MANAGEMENT = False

    networks = list_connections(client)["connectableNetworks"]

    assert set(Network.values) - set(networks) == {"linkedin_page"}


def test_meta_login_configuration_replaces_the_scopes(client, brand, settings):
    settings.META_LOGIN_CONFIG_ID = "42"
    body = {"brandId": brand.id, "network": "fb_page"}

    response = client.post("/api/v1/channel-authorizations", body)

    parameters = httpx.URL(response.json()["authorizationUrl"]).params
    assert (parameters.get("config_id"), parameters.get("scope")) == ("42", None)


def test_connection_list_counts_waiting_posts(client, harness):
    post = harness.create_approved_post(due_in=timedelta(days=1))
    harness.create_draft(channel=post.channel)

    assert list_connections(client)["results"][0]["waitingPostCount"] == 1


def test_connection_list_has_a_constant_query_count(client, harness, django_assert_num_queries):
    for network in Network:
        harness.create_channel(network)

    with django_assert_num_queries(3):
        list_connections(client)
