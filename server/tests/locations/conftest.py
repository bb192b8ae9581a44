import pytest

from tests.locations.support import follow_user


@pytest.fixture
def traveller(brand, membership):
    """The owner, who lives in Munich and whom `brand` follows."""
    return follow_user(brand, membership.user)
