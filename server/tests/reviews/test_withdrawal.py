from django.utils import timezone

from tests.factories import PostFactory
from tests.reviews.support import get_status, send_client_decision, send_decision
from weekvoice.reviews.selectors import has_current_approval


def test_withdraw_returns_an_approved_post_to_draft(client, post):
    send_decision(client, post, "approve")

    assert send_decision(client, post, "withdraw").json()["status"] == "draft"
    assert not has_current_approval(post)


def test_withdrawn_post_can_be_approved_again(client, post):
    send_decision(client, post, "approve")
    send_decision(client, post, "withdraw")

    assert send_decision(client, post, "approve").json()["status"] == "approved"


def test_client_cannot_approve_a_withdrawn_post(client, link, post):
    send_decision(client, post, "withdraw")

    send_client_decision(client, link, post, "approve")

    assert get_status(post) == "draft"


def test_withdraw_is_refused_once_publishing_has_started(client, channel):
    post = PostFactory(channel=channel, status="scheduled", publishing_started_at=timezone.now())

    assert send_decision(client, post, "withdraw").json()["code"] == "post_publishing"
