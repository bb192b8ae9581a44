import pytest

from dev.standins.services.networks.feed import FeedPost, FeedStandIn
from tests.factories import ChannelFactory
from weekvoice.brands.models import Network

LISTABLE_NETWORKS = [network for network in Network.values if network != "linkedin_profile"]


def import_history(client, channel):
    return client.post(f"/api/v1/channels/{channel.id}/history-import").json()


@pytest.mark.parametrize("network", LISTABLE_NETWORKS)
def test_history_import_reads_pages_up_to_100_posts(client, harness, standins, network):
    channel = harness.create_channel(network)
    owner_id = channel.external_id
    standins.get(FeedStandIn).posts_by_owner[owner_id] = [
        FeedPost(id=str(index), owner_id=owner_id, text=f"Notes from workshop {index}")
        for index in range(110)
    ]

    assert import_history(client, channel)["importedCount"] == 100


def test_history_import_stores_linkedin_text_without_markup(client, harness, brand):
    post = harness.publish_post(text="Drei Fragen (Teil 2) zu Plan_B #Strategie")

    import_history(client, post.channel)

    assert brand.voice_samples.latest("published_on").text == post.text


def test_linkedin_profile_has_no_history(client, harness):
    channel = harness.create_channel(Network.LINKEDIN_PROFILE)

    assert import_history(client, channel)["code"] == "history_unavailable"


def test_history_import_needs_a_connection(client, brand):
    channel = ChannelFactory(brand=brand, network=Network.FB_PAGE)

    assert import_history(client, channel)["code"] == "channel_not_connected"


def test_tiktok_creator_has_the_accounts_current_settings(client, harness):
    channel = harness.create_channel(Network.TIKTOK)

    assert client.get(f"/api/v1/channels/{channel.id}/tiktok-creator").json() == {
        "nickname": "Studio Elf",
        "privacyLevels": ["PUBLIC_TO_EVERYONE", "MUTUAL_FOLLOW_FRIENDS", "SELF_ONLY"],
        "isCommentDisabled": False,
        "isDuetDisabled": False,
        "isStitchDisabled": True,
        "maxVideoSeconds": 180,
    }


@pytest.mark.parametrize(
    ("duration_seconds", "expected_blockers"),
    [(180, None), (181, [{"code": "video_too_long", "details": {"limit": 3}}])],
)
def test_duration_limit_of_the_tiktok_account_decides_approval(
    client, harness, duration_seconds, expected_blockers
):
    video = harness.create_video(duration_seconds=duration_seconds)
    post = harness.create_draft(Network.TIKTOK, media=[video])
    client.get(f"/api/v1/channels/{post.channel_id}/tiktok-creator")

    body = client.post(f"/api/v1/posts/{post.id}/approve", {"revision": 1}).json()

    assert body.get("details", {}).get("blockers") == expected_blockers
