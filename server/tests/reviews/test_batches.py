from datetime import timedelta

import pytest
from django.utils import timezone

from tests.factories import MediaFactory, PostFactory
from tests.reviews.support import build_batch_body, get_status, send_decision
from weekvoice.reviews.selectors import has_current_approval

QUEUE_URL = "/api/v1/review-queue?weekStart=2027-01-11"


def approve_posts(client, posts):
    return client.post("/api/v1/approvals", build_batch_body(posts)).json()


def list_queue_ids(client):
    return [item["id"] for item in client.get(QUEUE_URL).json()["results"]]


def test_blocked_post_does_not_stop_the_batch(client, channel, post):
    approve_posts(client, [PostFactory(channel=channel, text="Thanks, [CLIENT]."), post])

    assert get_status(post) == "approved"


def test_batch_lists_each_blocked_post_with_its_reason(client, channel):
    post = PostFactory(channel=channel, text="Thanks, [CLIENT].")

    blocker = {"code": "placeholder_left", "details": {"placeholder": "[CLIENT]"}}
    assert approve_posts(client, [post])["refusals"] == [
        {"id": str(post.id), "code": "post_blocked", "blockers": [blocker]}
    ]


def test_batch_does_not_override_a_change_request(client, channel):
    post = PostFactory(channel=channel, status="changes_requested")

    assert approve_posts(client, [post])["refusals"][0]["code"] == "changes_pending"


def test_late_posts_of_one_channel_get_separate_slots(client, channel):
    scheduled_at = timezone.now() - timedelta(days=1)
    posts = PostFactory.create_batch(2, channel=channel, scheduled_at=scheduled_at)

    results = approve_posts(client, posts)["results"]

    assert [result["scheduledAt"][:10] for result in results] == ["2027-01-11", "2027-01-13"]


def test_batch_stores_a_final_approval_for_each_post(client, channel):
    posts = PostFactory.create_batch(2, channel=channel)

    approve_posts(client, posts)

    assert [has_current_approval(post) for post in posts] == [True, True]


def test_post_listed_twice_is_approved_once(client, post):
    refusals = approve_posts(client, [post, post])["refusals"]

    assert ([refusal["code"] for refusal in refusals], post.approvals.count()) == (
        ["already_approved"],
        1,
    )


def test_late_post_without_a_free_slot_stays_unapproved(client, channel):
    channel.brand.posting_days = []
    channel.brand.save()
    post = PostFactory(channel=channel, scheduled_at=timezone.now() - timedelta(days=1))

    approve_posts(client, [post])

    assert (get_status(post), post.approvals.count()) == ("draft", 0)


@pytest.mark.parametrize("path", ["approvals", "submissions", "review-links"])
def test_batch_has_a_constant_query_count(client, channel, path, django_assert_max_num_queries):
    media = MediaFactory(workspace=channel.brand.workspace)
    posts = PostFactory.create_batch(20, channel=channel, media_ids=[media.id])

    with django_assert_max_num_queries(18):
        response = client.post(f"/api/v1/{path}", build_batch_body(posts))

    assert response.json()["refusals"] == []


def test_queue_omits_approved_posts(client, channel, post):
    send_decision(client, PostFactory(channel=channel), "approve")

    assert list_queue_ids(client) == [str(post.id)]


@pytest.mark.usefixtures("_two_step")
def test_first_approval_leaves_the_post_in_other_queues_only(client, approver_client, post):
    send_decision(client, post, "approve")

    assert (list_queue_ids(client), list_queue_ids(approver_client)) == ([], [str(post.id)])


@pytest.mark.usefixtures("link")
def test_queue_omits_a_post_that_waits_for_the_client(client):
    assert list_queue_ids(client) == []


@pytest.mark.usefixtures("_client_must_approve")
def test_queue_omits_a_post_that_needs_only_a_review_link(client, approver_client, post):
    send_decision(client, post, "approve")

    assert list_queue_ids(approver_client) == []


def test_queue_of_an_editor_omits_submitted_posts(editor_client, channel, post):
    send_decision(editor_client, PostFactory(channel=channel), "submit")

    assert list_queue_ids(editor_client) == [str(post.id)]


def test_queue_has_a_constant_query_count(client, channel, django_assert_max_num_queries):
    media = MediaFactory(workspace=channel.brand.workspace)
    PostFactory.create_batch(10, channel=channel, status="approved_1", media_ids=[media.id])

    with django_assert_max_num_queries(5):
        assert len(list_queue_ids(client)) == 10
