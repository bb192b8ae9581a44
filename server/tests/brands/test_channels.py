import pytest

from tests.factories import ChannelFactory, PublishedPostFactory
from weekvoice.brands.models import Network
from weekvoice.connections.models import Credential


@pytest.mark.parametrize("network", Network.values)
def test_new_channel_is_disconnected(client, brand, network):
    response = client.post("/api/v1/channels", {"brandId": brand.id, "network": network})

    assert response.json()["status"] == "disconnected"


def test_removed_channel_is_not_listed(client, channel):
    client.delete(f"/api/v1/channels/{channel.id}")

    assert client.get("/api/v1/channels").json() == {"results": []}


def test_removed_channel_keeps_its_published_posts(client, channel):
    post = PublishedPostFactory(channel=channel)

    client.delete(f"/api/v1/channels/{channel.id}")

    assert list(channel.posts.all()) == [post]


@pytest.mark.parametrize(("channel_count", "expected_count"), [(1, 0), (2, 1)])
def test_credential_is_deleted_with_its_last_channel(client, brand, channel_count, expected_count):
    credential = Credential.objects.create(workspace=brand.workspace, access_token="token")
    channels = ChannelFactory.create_batch(channel_count, brand=brand, token_ref=credential)

    client.delete(f"/api/v1/channels/{channels[0].id}")

    assert Credential.objects.count() == expected_count
