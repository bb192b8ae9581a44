from datetime import timedelta

import httpx
import pytest
from django.core.asgi import get_asgi_application

from dev.standins.services.networks.downloads import DownloadStandIn
from dev.standins.services.networks.feed import FeedMedia
from tests.publishing.support import reload_row
from weekvoice.brands.limits import SCHEDULER_SERVICE_LIMITS, get_channel_limits
from weekvoice.brands.models import Network
from weekvoice.integrations.http import get_client
from weekvoice.integrations.networks.buffer.adapter import SERVICE_NAMES
from weekvoice.integrations.networks.tiktok.upload import list_chunk_ranges
from weekvoice.publishing.tasks import link_moderated_posts


@pytest.mark.parametrize("image_count", [1, 3])
@pytest.mark.parametrize("network", ["linkedin_profile", "fb_page", "instagram", "scheduler"])
def test_images_arrive_in_order_with_alt_text(harness, network, image_count):
    images = [harness.create_image(alt_text=f"Sketch {index}") for index in range(image_count)]
    harness.conditions.pending_poll_count = 1

    harness.publish_post(network, media=images)

    expected_media = [FeedMedia(image.byte_count, image.alt_text) for image in images]
    assert [post.media for post in harness.remote_posts] == [expected_media]


@pytest.mark.parametrize("network", Network.values)
def test_video_is_published_after_processing(harness, network):
    harness.conditions.pending_poll_count = 2

    post = harness.publish_post(network, media=[harness.create_video()])

    assert [remote_post.id for remote_post in harness.remote_posts] == [post.external_post_id]


@pytest.mark.parametrize("network", ["linkedin_page", "tiktok", "youtube"])
def test_large_video_arrives_complete_in_chunks(harness, network):
    harness.publish_post(network, media=[harness.create_video(byte_count=20_000_123)])

    assert [post.media for post in harness.remote_posts] == [[FeedMedia(20_000_123)]]


@pytest.mark.parametrize("network", ["linkedin_page", "fb_page", "instagram", "tiktok", "youtube"])
def test_failed_processing_fails_the_post(harness, network):
    harness.conditions.fails_processing = True

    post = harness.publish_post(network, media=[harness.create_video()])

    assert post.failure_reason == "media_rejected"


@pytest.mark.parametrize("network", Network.values)
def test_live_link_shows_the_post(harness, network):
    post = harness.publish_post(network)

    assert get_client().get(post.external_url).text == post.text


def test_instagram_publishes_once_after_its_container_has_finished(harness):
    harness.conditions.pending_poll_count = 2

    post = harness.publish_post(Network.INSTAGRAM)

    assert (post.status, harness.count_requests("/media_publish")) == ("published", 1)


def test_instagram_refuses_an_image_outside_its_ratios(harness):
    image = harness.create_image(width=108, height=192)

    assert harness.publish_post(Network.INSTAGRAM, media=[image]).failure_reason == "media_rejected"


@pytest.mark.usefixtures("transactional_db")
def test_network_can_download_media_that_was_uploaded_10_days_earlier(harness, standins, clock):
    standins.get(DownloadStandIn).transport = httpx.ASGITransport(get_asgi_application())
    post = harness.create_approved_post(Network.INSTAGRAM, due_in=timedelta(days=10))

    clock.shift(timedelta(days=10))
    harness.dispatch_until_idle()

    assert reload_row(post).status == "published"


def test_self_serve_linkedin_app_does_not_poll_an_image(harness, settings):
    settings.LINKEDIN_COMMUNITY_MANAGEMENT = False

    post = harness.publish_post(Network.LINKEDIN_PROFILE, media=[harness.create_image()])

    assert (post.status, harness.count_requests("/rest/images/")) == ("published", 0)


def test_youtube_receives_the_posts_options(harness):
    options = {"title": "Logo", "visibility": "unlisted", "made_for_kids": True, "tags": ["type"]}

    harness.publish_post(Network.YOUTUBE, text="Description", network_options=options)

    assert harness.remote_posts[0].options == {
        "snippet": {
            "title": "Logo",
            "description": "Description",
            "tags": ["type"],
            "categoryId": "22",
        },
        "status": {"privacyStatus": "unlisted", "selfDeclaredMadeForKids": True},
    }


def test_tiktok_allows_only_interactions_that_user_and_account_allow(harness):
    options = {"privacy_level": "SELF_ONLY", "allow_comment": True, "allow_stitch": True}

    harness.publish_post(Network.TIKTOK, network_options=options)

    post_info = harness.remote_posts[0].options
    assert [name for name, value in post_info.items() if value is True] == [
        "disable_duet",
        "disable_stitch",
    ]


def test_tiktok_privacy_level_that_the_account_lost_fails_the_post(harness):
    options = {"privacy_level": "FOLLOWER_OF_CREATOR"}

    post = harness.publish_post(Network.TIKTOK, network_options=options)

    assert post.failure_reason == "options_rejected"


def test_tiktok_video_beyond_the_accounts_duration_is_not_uploaded(harness):
    post = harness.publish_post(Network.TIKTOK, media=[harness.create_video(duration_seconds=181)])

    assert (post.failure_reason, harness.count_requests("/video/init/")) == ("media_rejected", 0)


def test_private_tiktok_post_is_published_without_a_link(harness):
    post = harness.publish_post(Network.TIKTOK, network_options={"privacy_level": "SELF_ONLY"})

    assert (post.status, post.external_url) == ("published", "")


def test_tiktok_post_is_linked_after_moderation(harness, add_fault):
    body = {"data": {"status": "PUBLISH_COMPLETE"}, "error": {"code": "ok"}}
    add_fault("/status/fetch/", 200, body)
    post = harness.publish_post(Network.TIKTOK)

    link_moderated_posts()

    assert reload_row(post).external_post_id == harness.remote_posts[0].id


@pytest.mark.parametrize(
    ("byte_count", "expected_ranges"),
    [
        (1000, [(0, 1000)]),
        (19_999_999, [(0, 19_999_999)]),
        (20_000_123, [(0, 10_000_000), (10_000_000, 20_000_123)]),
    ],
)
def test_last_tiktok_chunk_takes_the_remainder(byte_count, expected_ranges):
    assert list_chunk_ranges(byte_count) == expected_ranges


def test_buffer_channel_has_the_text_limit_of_its_network(connect_network):
    channels = connect_network(Network.SCHEDULER)

    assert [get_channel_limits(item).max_text_length for item in channels] == [3000, 2196, 280]


def test_every_offered_buffer_service_has_limits():
    assert SERVICE_NAMES.keys() == SCHEDULER_SERVICE_LIMITS.keys()
