import uuid

import pytest

from tests.factories import ChannelFactory, MediaFactory, MembershipFactory, PostFactory
from tests.support import create_client, run_concurrently
from weekvoice.notifications.models import Notification
from weekvoice.posts.models import Post
from weekvoice.reviews.selectors import has_current_approval


@pytest.fixture
def instagram(brand):
    return ChannelFactory(brand=brand, network="instagram")


@pytest.fixture
def body(workspace, channel, instagram):
    """A valid request for LinkedIn and Instagram."""
    return {
        "idempotencyKey": uuid.uuid4(),
        "timing": "now",
        "text": "Doors open in ten minutes.",
        "mediaIds": [MediaFactory(workspace=workspace).id],
        "targets": [{"channelId": channel.id}, {"channelId": instagram.id}],
    }


def send_post(client, body, **changes):
    return client.post("/api/v1/quick-posts", body | changes).json()


def check_post(client, body, **changes):
    return client.post("/api/v1/quick-posts/check", body | changes).json()


def list_values(response_body, name):
    return [post[name] for post in response_body["results"]]


def test_post_now_creates_approved_post_per_channel(client, body, channel, instagram):
    response_body = send_post(client, body)

    assert set(list_values(response_body, "channelId")) == {str(channel.id), str(instagram.id)}
    assert list_values(response_body, "timeReason") == ["immediate", "immediate"]
    assert [has_current_approval(post) for post in Post.objects.all()] == [True, True]


def test_editor_only_submits(workspace, body):
    editor_client = create_client(MembershipFactory(workspace=workspace, role="editor"))

    assert list_values(send_post(editor_client, body), "status") == ["in_review", "in_review"]


def test_submission_notifies_approver_once(workspace, body):
    send_post(create_client(MembershipFactory(workspace=workspace, role="editor")), body)

    assert Notification.objects.filter(user=workspace.owner).count() == 1


def test_two_step_counts_replayed_request_as_one_approval(client, workspace, body):
    workspace.two_step_approval = True
    workspace.save()
    send_post(client, body)

    assert list_values(send_post(client, body), "status") == ["approved_1", "approved_1"]


def test_concurrent_requests_with_one_key_create_one_post_per_channel(
    transactional_db, membership, body
):
    def send_request():
        return list_values(send_post(create_client(membership), body), "id")

    first_ids, second_ids = run_concurrently(send_request, send_request)

    assert first_ids == second_ids
    assert Post.objects.count() == 2


def test_replay_matches_text_whose_link_was_tagged(client, brand, body):
    brand.website_url = "https://nordlicht.example"
    brand.save()
    body["text"] = "Tickets: https://nordlicht.example/tickets"

    assert list_values(send_post(client, body), "id") == list_values(send_post(client, body), "id")


def test_reused_key_with_other_text_is_refused(client, body):
    send_post(client, body)

    assert send_post(client, body, text="Doors are open.")["code"] == "quick_post_already_sent"
    assert Post.objects.count() == 2


def test_text_over_one_limit_creates_no_post(client, body, instagram):
    response_body = send_post(client, body, text="a" * 2500)

    blocker = {"code": "text_too_long", "details": {"count": 300, "limit": 2200}}
    assert response_body["details"]["channels"] == [
        {"channelId": str(instagram.id), "maxTextLength": 2200, "blockers": [blocker]}
    ]
    assert not Post.objects.exists()


def test_channel_of_another_workspace_creates_no_post(client, body):
    body["targets"].append({"channelId": ChannelFactory().id})

    assert send_post(client, body)["code"] == "not_found"
    assert not Post.objects.exists()


def test_media_of_another_workspace_is_refused(client, body):
    assert send_post(client, body, mediaIds=[MediaFactory().id])["code"] == "media_not_found"


def test_repeated_channel_is_refused(client, body):
    assert send_post(client, body, targets=body["targets"] * 2)["code"] == "invalid_input"


def test_network_options_apply_to_their_own_channel(client, workspace, brand, channel, body):
    tiktok = ChannelFactory(brand=brand, network="tiktok")
    video = MediaFactory(workspace=workspace, kind="video", duration_seconds=20)
    body["targets"][1] = {"channelId": tiktok.id, "networkOptions": {"privacyLevel": "SELF_ONLY"}}

    send_post(client, body, mediaIds=[video.id])

    assert tiktok.posts.get().network_options == {"privacy_level": "SELF_ONLY"}
    assert channel.posts.get().network_options == {}


def test_next_slot_is_chosen_per_channel(client, body, channel, instagram):
    PostFactory(channel=channel, scheduled_at="2027-01-11T08:00Z")

    results = send_post(client, body, timing="next_slot")["results"]

    assert {post["channelId"]: post["scheduledAt"] for post in results} == {
        str(instagram.id): "2027-01-11T08:00:00Z",
        str(channel.id): "2027-01-13T08:00:00Z",
    }


def test_manual_time_applies_to_every_channel(client, body):
    response_body = send_post(client, body, timing="manual", scheduledAt="2027-01-12T14:30:00Z")

    assert list_values(response_body, "scheduledAt") == ["2027-01-12T14:30:00Z"] * 2


def test_manual_time_in_the_past_is_refused(client, body):
    response_body = send_post(client, body, timing="manual", scheduledAt="2027-01-08T09:00:00Z")

    assert response_body["code"] == "time_in_past"


def test_manual_timing_requires_time(client, body):
    assert send_post(client, body, timing="manual")["fields"][0]["field"] == "scheduledAt"


def test_check_lists_blockers_per_channel(client, body):
    checks = check_post(client, body, mediaIds=[])["channels"]

    assert [check["blockers"] for check in checks] == [[], [{"code": "needs_image", "details": {}}]]


def test_check_warns_once_per_brand_about_non_posting_day(client, body):
    warnings = check_post(client, body, scheduledAt="2027-01-12T14:30:00Z")["timeWarnings"]

    assert [warning["kind"] for warning in warnings] == ["non_posting_day"]
