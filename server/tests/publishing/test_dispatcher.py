import json
from datetime import UTC, datetime, timedelta

import pytest
from django.utils import timezone

from dev.push import RecordingPushGateway
from tests.publishing.support import list_notification_kinds, reload_row
from tests.support import run_concurrently
from weekvoice.accounts.models import User
from weekvoice.brands.models import Brand, Channel, Network
from weekvoice.notifications import live
from weekvoice.posts.models import Post, PostStatus
from weekvoice.publishing.dispatcher import claim_due_posts
from weekvoice.publishing.tasks import dispatch_posts, run_attempts
from weekvoice.reviews.models import Approval


@pytest.mark.parametrize("network", Network.values)
def test_post_travels_from_draft_to_published(client, harness, connect_network, clock, network):
    post = harness.create_draft(channel=connect_network(network)[0])
    client.post(f"/api/v1/posts/{post.id}/approve", {"revision": 1})
    clock.move_to(post.scheduled_at + timedelta(seconds=1))

    harness.dispatch_until_idle()

    (remote_post,) = harness.remote_posts
    post.refresh_from_db()
    assert (post.status, post.text) == ("published", remote_post.text)
    assert post.external_post_id == remote_post.id


def test_approved_post_becomes_scheduled_and_waits_for_its_time(harness):
    post = harness.create_approved_post(due_in=timedelta(hours=1))

    dispatch_posts()

    assert (reload_row(post).status, harness.remote_posts) == ("scheduled", [])


def test_disconnecting_returns_a_scheduled_post_to_approved(client, harness):
    post = harness.create_approved_post(due_in=timedelta(hours=1))
    dispatch_posts()

    client.delete(f"/api/v1/channels/{post.channel_id}/connection")
    dispatch_posts()

    assert reload_row(post).status == "approved"


@pytest.mark.parametrize("status", sorted(set(PostStatus.values) - {"approved", "scheduled"}))
def test_due_post_in_another_status_is_not_sent(harness, status):
    harness.create_approved_post()
    Post.objects.update(status=status)

    dispatch_posts()

    assert harness.remote_posts == []


@pytest.mark.parametrize("change", [{"revision": 2}, {"is_void": True}, {"is_final": False}])
def test_post_without_a_current_approval_returns_to_draft(harness, change):
    post = harness.create_approved_post()
    Approval.objects.update(**change)

    dispatch_posts()

    assert (reload_row(post).status, harness.remote_posts) == ("draft", [])


def test_claimed_post_cannot_be_changed(client, harness):
    post = harness.create_approved_post()
    claim_due_posts()

    body = {"revision": 1, "comment": "Stop"}
    response = client.post(f"/api/v1/posts/{post.id}/request-changes", body)

    assert response.json()["code"] == "post_publishing"


@pytest.fixture
def backlog(harness):
    """Posts that were due two days, one day and 20 minutes ago."""
    channel = harness.create_channel()
    delays = [timedelta(days=day_count, minutes=20) for day_count in (2, 1, 0)]
    return [harness.create_approved_post(channel=channel, due_in=-delay) for delay in delays]


def test_after_downtime_only_the_recent_post_is_sent(backlog):
    dispatch_posts()

    outcomes = [(reload_row(post).status, post.failure_reason) for post in backlog]
    assert outcomes == [("failed", "missed"), ("failed", "missed"), ("published", "")]


@pytest.mark.usefixtures("backlog")
def test_missed_posts_share_one_notification():
    dispatch_posts()

    assert list_notification_kinds() == ["posts_missed"]


def test_repeated_local_time_publishes_once(harness, clock):
    first_occurrence = datetime(2027, 10, 31, 0, 30, tzinfo=UTC)
    clock.move_to(first_occurrence)
    harness.publish_post(Network.SCHEDULER)

    clock.move_to(first_occurrence + timedelta(hours=1))
    dispatch_posts()

    assert len(harness.remote_posts) == 1


@pytest.mark.parametrize(
    ("model", "field_name"),
    [(Brand, "is_paused"), (Brand, "is_archived"), (Channel, "is_archived")],
)
def test_paused_or_archived_post_is_not_sent(harness, model, field_name):
    harness.create_approved_post()
    model.objects.update(**{field_name: True})

    dispatch_posts()

    assert harness.remote_posts == []


@pytest.mark.parametrize(
    ("pause_minutes", "expected_outcome"),
    [(30, ("published", "")), (61, ("failed", "brand_paused"))],
)
def test_resumed_brand_sends_only_posts_of_the_last_hour(
    harness, clock, pause_minutes, expected_outcome
):
    post = harness.create_approved_post()
    Brand.objects.update(is_paused=True)
    clock.shift(timedelta(minutes=pause_minutes))
    dispatch_posts()

    Brand.objects.update(is_paused=False)
    dispatch_posts()

    assert (reload_row(post).status, post.failure_reason) == expected_outcome


def test_payment_publishes_no_post_that_was_due_while_the_plan_was_expired(harness):
    post = harness.create_approved_post()
    User.objects.update(trial_ends_at=timezone.now())
    dispatch_posts()

    User.objects.update(paid_until=timezone.now() + timedelta(days=30))
    dispatch_posts()

    assert (reload_row(post).failure_reason, harness.remote_posts) == ("plan_expired", [])


def test_due_post_of_a_planned_channel_gets_one_reminder(harness, channel):
    harness.create_approved_post(channel=channel)

    dispatch_posts()
    dispatch_posts()

    assert list_notification_kinds() == ["post_due"]


def test_reminded_post_does_not_become_missed(harness, channel, clock):
    post = harness.create_approved_post(channel=channel)
    dispatch_posts()

    clock.shift(timedelta(days=1))
    dispatch_posts()

    assert reload_row(post).status == "approved"


def test_connecting_after_the_reminder_does_not_send_the_post(harness, channel, connect_network):
    harness.create_approved_post(channel=channel)
    dispatch_posts()

    connect_network(channel.network)
    dispatch_posts()

    assert harness.remote_posts == []


def test_failing_push_gateway_does_not_repeat_a_post(
    harness, channel, monkeypatch, django_capture_on_commit_callbacks
):
    def raise_error(*_arguments):
        raise ConnectionError("the push gateway is unavailable")

    monkeypatch.setattr(RecordingPushGateway, "send_notification", raise_error)
    post = harness.create_approved_post()
    # This post's reminder is what calls the gateway.
    harness.create_approved_post(channel=channel)

    for _ in range(3):
        with django_capture_on_commit_callbacks(execute=True):
            dispatch_posts()

    assert harness.count_requests("/rest/posts") == 1
    assert reload_row(post).external_post_id == harness.remote_posts[0].id


def test_published_posts_share_one_live_event(harness, monkeypatch):
    channel = harness.create_channel()
    posts = [harness.create_approved_post(channel=channel, text=text) for text in "ABC"]
    dispatch_posts()
    batches = []
    monkeypatch.setattr(live, "send_after_commit", batches.append)

    dispatch_posts()

    (message,) = [message for batch in batches for message in batch.values()]
    assert set(json.loads(message["json"])["ids"]) == {str(post.id) for post in posts}


def test_workers_wake_after_the_broadcast_that_locks_their_attempts(harness, monkeypatch):
    harness.create_approved_post()
    calls = []
    monkeypatch.setattr(live, "send_after_commit", lambda _messages: calls.append("broadcast"))
    monkeypatch.setattr(run_attempts, "delay", lambda **_arguments: calls.append("wake"))

    dispatch_posts()

    assert calls == ["broadcast", "wake"]


@pytest.mark.usefixtures("transactional_db")
def test_concurrent_dispatchers_send_each_post_once(harness):
    channel = harness.create_channel()
    for index in range(20):
        harness.create_approved_post(channel=channel, text=f"Post {index}")

    run_concurrently(*[dispatch_posts] * 6)
    dispatch_posts()

    assert (harness.count_requests("/rest/posts"), len(harness.remote_posts)) == (20, 20)
