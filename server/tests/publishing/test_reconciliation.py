from datetime import timedelta

import pytest

from dev.standins.services.networks.feed import FeedPost, FeedStandIn
from dev.standins.services.networks.instagram import InstagramStandIn
from tests.publishing.support import CREATE_PATHS, build_graph_error, reload_row
from weekvoice.brands.models import Brand, Network
from weekvoice.publishing import runner
from weekvoice.publishing.claims import claim_attempts
from weekvoice.publishing.dispatcher import claim_due_posts
from weekvoice.publishing.tasks import dispatch_posts

SEARCHABLE_NETWORKS = [network for network in Network.values if network != "linkedin_profile"]
BEYOND_LEASE = timedelta(minutes=4)


def exit_process(*_arguments):
    raise SystemExit


@pytest.mark.parametrize("network", SEARCHABLE_NETWORKS)
def test_post_is_linked_after_a_dropped_connection(harness, network):
    harness.conditions.drop_probability = 1

    post = harness.publish_post(network)

    assert [remote_post.id for remote_post in harness.remote_posts] == [post.external_post_id]


def test_facebook_video_is_linked_after_a_server_error(harness):
    harness.conditions.late_error_probability = 1

    post = harness.publish_post(Network.FB_PAGE, media=[harness.create_video()])

    assert [remote_post.id for remote_post in harness.remote_posts] == [post.external_post_id]


@pytest.mark.parametrize("network", SEARCHABLE_NETWORKS)
def test_post_is_linked_after_the_worker_died_before_saving_it(harness, monkeypatch, network):
    post = harness.create_approved_post(network)
    with monkeypatch.context() as patch:
        patch.setattr(runner, "record_result", exit_process)
        claim_due_posts()
        with pytest.raises(SystemExit):
            runner.run_attempt(*claim_attempts(1))

    harness.dispatch_until_idle()

    assert [item.id for item in harness.remote_posts] == [reload_row(post).external_post_id]


@pytest.mark.parametrize("network", SEARCHABLE_NETWORKS)
def test_post_that_the_network_never_stored_is_sent_again(harness, add_fault, network):
    add_fault(CREATE_PATHS[network], 503)

    post = harness.publish_post(network)

    assert [remote_post.id for remote_post in harness.remote_posts] == [post.external_post_id]


def test_profile_post_is_reported_as_unknown_and_not_resent(harness):
    harness.conditions.drop_probability = 1

    post = harness.publish_post(Network.LINKEDIN_PROFILE)

    assert (post.failure_reason, harness.count_requests("/rest/posts")) == ("outcome_unknown", 1)


def test_retry_of_an_unknown_outcome_links_the_duplicate(client, harness):
    harness.conditions.drop_probability = 1
    post = harness.publish_post(Network.LINKEDIN_PROFILE)

    client.post(f"/api/v1/posts/{post.id}/retry", {"revision": 1, "isConfirmedAbsent": True})
    harness.dispatch_until_idle()

    assert [item.id for item in harness.remote_posts] == [reload_row(post).external_post_id]


def test_duplicate_of_another_post_is_not_linked(harness):
    first_post = harness.publish_post()

    assert harness.publish_post(channel=first_post.channel).failure_reason == "duplicate_post"


def test_lookup_skips_an_identical_post_that_is_already_linked(harness, add_fault):
    first_post = harness.publish_post(Network.SCHEDULER)
    add_fault("/api.buffer.com", 503)

    second_post = harness.publish_post(channel=first_post.channel)

    assert second_post.external_post_id == harness.remote_posts[1].id


def test_unrecognized_new_post_prevents_a_resend(harness, standins, add_fault):
    channel = harness.create_channel()
    edited_post = FeedPost(id="urn:li:share:1", owner_id=channel.external_id, text="Edited")
    standins.get(FeedStandIn).posts_by_owner[channel.external_id].append(edited_post)
    add_fault("/rest/posts", 503)

    assert harness.publish_post(channel=channel).failure_reason == "outcome_unknown"


def test_outage_of_every_lookup_ends_as_unknown(harness, add_fault):
    add_fault("/rest/posts", 503, count=1000)

    assert harness.publish_post().failure_reason == "outcome_unknown"


def test_token_revoked_during_processing_ends_as_unknown(harness):
    post = harness.create_approved_post(Network.TIKTOK)
    harness.conditions.pending_poll_count = 1
    dispatch_posts()

    harness.revoke_consents()
    harness.dispatch_until_idle()

    assert reload_row(post).failure_reason == "outcome_unknown"


def test_instagram_post_that_is_live_despite_a_spam_block_is_linked(harness, standins):
    standins.get(InstagramStandIn).reports_false_spam_block = True

    post = harness.publish_post(Network.INSTAGRAM)

    assert [remote_post.id for remote_post in harness.remote_posts] == [post.external_post_id]


def test_instagram_spam_block_is_never_retried(harness, add_fault):
    add_fault("/media_publish", 403, build_graph_error(4, 2207051))

    post = harness.publish_post(Network.INSTAGRAM)

    assert (post.failure_reason, harness.remote_posts) == ("outcome_unknown", [])


def test_worker_that_lost_its_lease_does_not_send(harness, clock):
    harness.create_approved_post()
    claim_due_posts()
    (stale_claim,) = claim_attempts(1)
    clock.shift(BEYOND_LEASE)
    dispatch_posts()

    runner.run_attempt(stale_claim)

    assert harness.count_requests("/rest/posts") == 1


def test_post_of_a_dead_worker_respects_a_later_pause(harness, clock):
    harness.create_approved_post()
    claim_due_posts()
    claim_attempts(1)

    Brand.objects.update(is_paused=True)
    clock.shift(BEYOND_LEASE)
    dispatch_posts()

    assert harness.remote_posts == []


def test_post_queued_before_a_long_downtime_is_missed(harness, clock):
    post = harness.create_approved_post()
    claim_due_posts()

    clock.shift(timedelta(days=1))
    dispatch_posts()

    assert reload_row(post).failure_reason == "missed"
