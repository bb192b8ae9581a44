import pytest

from weekvoice.brands.limits import NETWORK_LIMITS
from weekvoice.brands.models import Channel, Network
from weekvoice.posts.blockers import find_text_blockers, list_content_blockers
from weekvoice.uploads.blockers import Blocker


def list_text_blockers(network, text):
    return list(find_text_blockers(NETWORK_LIMITS[network], text))


def test_length_is_counted_in_utf16_units():
    blockers = list_text_blockers(Network.INSTAGRAM, "a" * 2198 + "🚀🚀")

    assert blockers == [Blocker("text_too_long", {"count": 2, "limit": 2200})]


def test_text_at_limit_has_no_blocker():
    assert list_text_blockers(Network.LINKEDIN_PROFILE, "a" * 3000) == []


def test_each_leftover_placeholder_blocks_once():
    blockers = list_text_blockers(Network.FB_PAGE, "[CLIENT] paid [AMOUNT_2], [CLIENT] said [sic]")

    assert [blocker.details["placeholder"] for blocker in blockers] == ["[CLIENT]", "[AMOUNT_2]"]


@pytest.mark.parametrize(
    ("network", "text", "expected"),
    [
        (Network.YOUTUBE, "ő" * 2501, "text_too_long"),
        (Network.YOUTUBE, "a > b", "forbidden_characters"),
        (Network.INSTAGRAM, "#a " * 31, "too_many_hashtags"),
        (Network.INSTAGRAM, "@a " * 21, "too_many_mentions"),
    ],
)
def test_network_specific_text_rule_blocks(network, text, expected):
    assert [blocker.code for blocker in list_text_blockers(network, text)] == [expected]


def test_content_blockers_cover_text_and_media():
    blockers = list_content_blockers(Channel(network=Network.INSTAGRAM), " \n", [], {})

    assert [blocker.code for blocker in blockers] == ["empty_text", "needs_image"]
