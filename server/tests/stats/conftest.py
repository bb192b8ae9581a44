import pytest

from dev.standins.services.results.audience import AudienceStandIn
from tests.stats.support import connect_channel


@pytest.fixture
def audience(standins):
    return standins.get(AudienceStandIn)


@pytest.fixture
def instagram(brand, standins):
    return connect_channel(brand, "instagram")
