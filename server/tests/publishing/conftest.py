import pytest

from tests.connections.support import give_consent
from tests.publishing.support import PublishingHarness
from weekvoice.brands.models import Channel


@pytest.fixture
def harness(brand, standins, clock):
    return PublishingHarness(brand, standins, clock)


@pytest.fixture
def authorize_network(client, brand, standins):
    """Gives a consent in the browser and returns its result id."""

    def give_network_consent(network, *, channel=None, **consent_options):
        body = {"brandId": brand.id, "network": network}
        if channel:
            body["channelId"] = channel.id
        response = client.post("/api/v1/channel-authorizations", body)
        return give_consent(response.json()["authorizationUrl"], **consent_options)

    return give_network_consent


@pytest.fixture
def list_accounts(client):
    path = "/api/v1/channel-authorizations/accounts"
    return lambda result_id: client.post(path, {"resultId": result_id}).json()


@pytest.fixture
def connect_network(client, authorize_network, list_accounts):
    """Connects every account that a consent offers and returns the channels."""

    def connect_all_accounts(network, **options):
        result_id = authorize_network(network, **options)
        external_ids = [account["externalId"] for account in list_accounts(result_id)["results"]]
        body = {"resultId": result_id, "externalIds": external_ids}
        results = client.post("/api/v1/channel-connections", body).json()["results"]
        return [Channel.objects.get(id=result["id"]) for result in results]

    return connect_all_accounts
