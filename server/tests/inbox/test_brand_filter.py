import pytest

from tests.factories import BrandFactory
from tests.inbox.support import list_inbox

pytestmark = pytest.mark.usefixtures("comment")


@pytest.fixture
def other_brand(workspace):
    return BrandFactory(workspace=workspace)


def get_new_count(client, brand):
    return client.get("/api/v1/inbox/summary", {"brandId": brand.id}).json()["newCount"]


def test_inbox_lists_only_the_comments_of_the_brand(client, brand, other_brand):
    assert len(list_inbox(client, brandId=brand.id)) == 1
    assert list_inbox(client, brandId=other_brand.id) == []


def test_summary_counts_only_the_comments_of_the_brand(client, brand, other_brand):
    assert (get_new_count(client, brand), get_new_count(client, other_brand)) == (1, 0)
