from datetime import timedelta

import pytest
from django.core import mail
from django.utils import timezone

from dev.standins.services.networks.oauth import BufferOAuthStandIn, TikTokOAuthStandIn
from dev.standins.services.oauth.google import GoogleOAuthStandIn
from tests.publishing.support import (
    CREATE_PATHS,
    build_graph_error,
    list_notification_kinds,
    reload_row,
)
from weekvoice.brands.models import Network
from weekvoice.core.translation import load_catalog
from weekvoice.integrations.networks.errors import FailureReason
from weekvoice.publishing.tasks import dispatch_posts


def get_retry_seconds(post):
    return (post.publish_attempts.get().due_at - timezone.now()).total_seconds()


def build_google_error(reason):
    return {"error": {"errors": [{"reason": reason}]}}


def build_buffer_error(type_name):
    return {"data": {"createPost": {"__typename": type_name}}}


@pytest.mark.parametrize("network", Network.values)
def test_rate_limited_post_is_published_once_later(harness, add_fault, network):
    add_fault(CREATE_PATHS[network], 429, count=2)

    post = harness.publish_post(network)

    assert (post.status, len(harness.remote_posts)) == ("published", 1)


def test_retry_waits_for_retry_after(harness, add_fault, clock):
    harness.create_approved_post()
    add_fault("/rest/posts", 429, headers={"Retry-After": "600"})
    dispatch_posts()

    clock.shift(timedelta(seconds=500))
    dispatch_posts()

    assert harness.remote_posts == []


def test_retry_waits_for_the_minutes_in_metas_usage_header(harness, add_fault):
    post = harness.create_approved_post(Network.FB_PAGE)
    usage = '{"1": [{"estimated_time_to_regain_access": 19}]}'
    add_fault("/feed", 400, build_graph_error(80001), {"X-Business-Use-Case-Usage": usage})

    dispatch_posts()

    assert get_retry_seconds(post) == pytest.approx(19 * 60, abs=30)


def test_rate_limit_holds_back_the_channels_next_post(harness, add_fault):
    post = harness.create_approved_post()
    add_fault("/rest/posts", 429, headers={"Retry-After": "600"})
    dispatch_posts()

    harness.create_approved_post(channel=post.channel, text="Next")
    dispatch_posts()

    assert harness.remote_posts == []


def test_rate_limit_beyond_the_hour_fails_the_post_at_once(harness, add_fault):
    post = harness.create_approved_post()
    add_fault("/rest/posts", 429, headers={"Retry-After": "7200"})

    dispatch_posts()

    assert reload_row(post).failure_reason == "rate_limited"


def test_lasting_outage_fails_the_post_after_few_retries(harness, add_fault):
    add_fault("/creator_info", 503, count=1000)

    post = harness.publish_post(Network.TIKTOK)

    assert post.failure_reason == "provider_unavailable"
    assert 10 < post.publish_attempts.get().retry_count < 20


def test_long_deferral_does_not_delay_the_first_poll(harness, add_fault, clock):
    post = harness.create_approved_post(Network.SCHEDULER)
    add_fault("/api.buffer.com", 429, headers={"Retry-After": "600"})
    dispatch_posts()

    clock.shift(timedelta(minutes=11))
    dispatch_posts()

    assert get_retry_seconds(post) < 3


def test_change_request_stops_a_post_that_awaits_a_retry(client, harness, add_fault, clock):
    post = harness.create_approved_post()
    add_fault("/rest/posts", 429)
    dispatch_posts()

    client.post(f"/api/v1/posts/{post.id}/request-changes", {"revision": 1, "comment": "Stop"})
    clock.shift(timedelta(minutes=10))
    dispatch_posts()

    assert harness.remote_posts == []


@pytest.mark.parametrize("network", ["linkedin_profile", "fb_page", "tiktok", "scheduler"])
def test_revoked_token_fails_the_post_and_expires_the_channel(harness, connect_network, network):
    channel = connect_network(network)[0]
    harness.revoke_consents()

    post = harness.publish_post(channel=channel)

    assert (post.failure_reason, reload_row(channel).status) == ("credential_expired", "expired")
    assert list_notification_kinds() == ["channel_expired", "post_failed"]


@pytest.mark.parametrize(
    ("network", "standin_class"),
    [
        ("tiktok", TikTokOAuthStandIn),
        ("youtube", GoogleOAuthStandIn),
        ("scheduler", BufferOAuthStandIn),
    ],
)
def test_expired_access_token_is_refreshed(harness, standins, network, standin_class):
    channel = harness.create_channel(network)
    standins.get(standin_class).expire_access_token(channel.token_ref.access_token)

    assert harness.publish_post(channel=channel).status == "published"


def test_retired_linkedin_version_asks_for_no_reconnect(client, harness, settings):
    settings.LINKEDIN_API_VERSION = "202401"

    post = harness.publish_post()

    publication = client.get(f"/api/v1/posts/{post.id}/publication").json()
    assert (publication["reason"], post.channel.status) == ("api_version_retired", "connected")
    assert publication["actions"] == ["retry", "reschedule"]


@pytest.mark.parametrize(
    ("network", "status", "body", "expected_reason"),
    [
        ("linkedin_page", 403, {"code": "ACCESS_DENIED"}, "access_denied"),
        ("linkedin_page", 400, {"code": "FIELD_LENGTH_TOO_LONG"}, "text_too_long"),
        ("linkedin_page", 404, "Not Found", "provider_rejected"),
        ("fb_page", 400, build_graph_error(200), "access_denied"),
        ("fb_page", 400, build_graph_error(506), "duplicate_post"),
        ("fb_page", 400, build_graph_error(368, 1346003), "content_rejected"),
        ("fb_page", 400, build_graph_error(100), "provider_rejected"),
        ("instagram", 400, build_graph_error(9, 2207042), "daily_limit_reached"),
        ("youtube", 403, build_google_error("quotaExceeded"), "daily_limit_reached"),
        ("youtube", 401, build_google_error("youtubeSignupRequired"), "access_denied"),
        ("youtube", 400, build_google_error("invalidTitle"), "options_rejected"),
        ("scheduler", 200, build_buffer_error("LimitReachedError"), "daily_limit_reached"),
    ],
)
def test_refusal_becomes_a_failure_reason(
    harness, add_fault, network, status, body, expected_reason
):
    add_fault(CREATE_PATHS[network], status, body)

    assert harness.publish_post(network).failure_reason == expected_reason


def test_tiktok_posting_cap_with_status_200_fails_the_post(harness, add_fault):
    add_fault("/creator_info", 200, {"data": {}, "error": {"code": "spam_risk_too_many_posts"}})

    assert harness.publish_post(Network.TIKTOK).failure_reason == "daily_limit_reached"


def test_missing_media_file_fails_the_post_visibly(harness):
    image = harness.create_image()
    image.file.storage.delete(image.file.name)

    assert harness.publish_post(Network.FB_PAGE, media=[image]).failure_reason == "internal_error"


def test_failure_is_sent_by_email(harness, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        harness.publish_post(text="a" * 3001)

    (message,) = mail.outbox
    assert message.body.startswith("The text is too long for LinkedIn.")


def test_every_notified_reason_has_a_message():
    catalog = load_catalog("publishing", "en")

    assert [item for item in FailureReason if f"reason_{item}" not in catalog] == ["brand_paused"]
