from datetime import timedelta

import pytest
from django.utils import timezone

from tests.factories import MembershipFactory
from tests.publishing.support import reload_row
from tests.support import create_client
from weekvoice.brands.models import Brand, Channel, Network
from weekvoice.posts.revisions import save_revision
from weekvoice.posts.services import PostTime, change_post_time
from weekvoice.publishing.dispatcher import claim_due_posts
from weekvoice.publishing.tasks import dispatch_posts


def get_publication(client, post):
    return client.get(f"/api/v1/posts/{post.id}/publication").json()


def retry_post(client, post, **fields):
    return client.post(f"/api/v1/posts/{post.id}/retry", {"revision": post.revision, **fields})


def mark_published(client, post):
    return client.post(f"/api/v1/posts/{post.id}/mark-published", {"revision": post.revision})


@pytest.fixture
def missed_post(harness):
    return harness.publish_post(due_in=-timedelta(hours=2))


@pytest.fixture
def unknown_post(harness):
    harness.conditions.late_error_probability = 1
    return harness.publish_post(Network.LINKEDIN_PROFILE)


@pytest.fixture
def reminded_post(harness, channel):
    return harness.publish_post(channel=channel)


@pytest.mark.parametrize(
    ("fixture_name", "expected_phase", "expected_actions"),
    [
        ("missed_post", "failed", ["retry", "reschedule"]),
        ("unknown_post", "outcome_unknown", ["mark_posted", "retry"]),
        ("reminded_post", "due_by_hand", ["share", "mark_posted"]),
    ],
)
def test_due_post_offers_its_remedies(
    request, client, fixture_name, expected_phase, expected_actions
):
    publication = get_publication(client, request.getfixturevalue(fixture_name))

    assert (publication["phase"], publication["actions"]) == (expected_phase, expected_actions)


@pytest.mark.parametrize(
    ("channel_status", "expected_phase", "expected_actions"),
    [
        ("connected", "waiting", []),
        ("disconnected", "not_connected", ["connect"]),
        ("expired", "needs_reconnect", ["reconnect"]),
    ],
)
def test_future_post_reflects_its_channel(
    client, harness, channel_status, expected_phase, expected_actions
):
    post = harness.create_approved_post(due_in=timedelta(days=1))
    Channel.objects.update(status=channel_status)

    publication = get_publication(client, post)

    assert (publication["phase"], publication["actions"]) == (expected_phase, expected_actions)


def test_deferred_post_shows_why_it_waits(client, harness, add_fault):
    post = harness.create_approved_post()
    add_fault("/rest/posts", 429)
    dispatch_posts()

    publication = get_publication(client, post)

    assert (publication["phase"], publication["reason"]) == ("retrying", "rate_limited")


def test_editor_is_offered_no_action(workspace, missed_post):
    client = create_client(MembershipFactory(workspace=workspace, role="editor"))

    assert get_publication(client, missed_post)["actions"] == []


def test_retry_publishes_now_with_the_existing_approval(client, missed_post):
    retry_post(client, missed_post)
    dispatch_posts()

    assert reload_row(missed_post).status == "published"


def test_reschedule_keeps_the_approval(membership, missed_post, clock):
    change_post_time(membership, missed_post.id, PostTime(timezone.now() + timedelta(days=1)))

    clock.shift(timedelta(days=1))
    dispatch_posts()

    assert reload_row(missed_post).status == "published"


def test_retry_does_not_publish_a_scheduled_post_early(client, harness):
    post = harness.create_approved_post(due_in=timedelta(days=1))

    assert retry_post(client, post).json()["code"] == "invalid_transition"


def test_retry_of_an_unknown_outcome_needs_the_users_check(client, unknown_post):
    assert retry_post(client, unknown_post).json()["code"] == "outcome_check_required"


def test_edit_and_new_approval_do_not_skip_the_users_check(client, harness, unknown_post, clock):
    save_revision(unknown_post.id, author=None, base_revision=1, text="Edited")
    client.post(f"/api/v1/posts/{unknown_post.id}/approve", {"revision": 2})
    clock.move_to(reload_row(unknown_post).scheduled_at + timedelta(seconds=1))

    dispatch_posts()

    assert reload_row(unknown_post).failure_reason == "outcome_unknown"
    assert len(harness.remote_posts) == 1


def test_retry_on_an_expired_channel_asks_to_reconnect(client, missed_post):
    Channel.objects.update(status="expired")

    assert retry_post(client, missed_post).json()["code"] == "reconnect_required"


def test_retry_for_a_paused_brand_is_refused(client, missed_post):
    Brand.objects.update(is_paused=True)

    assert retry_post(client, missed_post).json()["code"] == "brand_paused"


def test_reminded_post_can_be_published_after_connecting(client, reminded_post, connect_network):
    connect_network(reminded_post.channel.network)

    retry_post(client, reminded_post, isConfirmedAbsent=True)
    dispatch_posts()

    assert reload_row(reminded_post).status == "published"


def test_reminded_post_can_be_marked_as_posted(client, reminded_post):
    mark_published(client, reminded_post)

    assert reload_row(reminded_post).status == "published"


def test_draft_cannot_be_marked_as_posted(client, harness):
    assert mark_published(client, harness.create_draft()).json()["code"] == "invalid_transition"


def test_post_that_is_being_sent_cannot_be_marked_as_posted(client, harness):
    post = harness.create_approved_post()
    claim_due_posts()

    assert mark_published(client, post).json()["code"] == "post_publishing"
