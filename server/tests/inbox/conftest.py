import pytest

from dev.standins.services.results.audience import AudienceStandIn
from tests.stats.support import connect_channel, create_published_post
from weekvoice.inbox.tasks import collect_due_comments


@pytest.fixture
def audience(standins):
    return standins.get(AudienceStandIn)


@pytest.fixture
def network():
    return "fb_page"


@pytest.fixture
def post(brand, standins, network):
    return create_published_post(connect_channel(brand, network))


@pytest.fixture
def add_comment(audience, post):
    """Adds a comment to `post` on the network."""
    return lambda text, **fields: audience.add_comment(post.external_post_id, text, **fields)


@pytest.fixture
def comment(post, add_comment):
    """A collected comment whose suggestion is still pending."""
    add_comment("Van erről sablonotok?", author="reader")
    collect_due_comments()
    return post.inbox_comments.get()
