from datetime import timedelta

import pytest
from django.utils import timezone

from dev.standins.services.networks.conditions import ConditionsStandIn
from tests.factories import MembershipFactory
from tests.inbox.support import NETWORKS, list_inbox, list_sent_replies, send_reply
from tests.support import create_client, run_concurrently
from weekvoice.inbox.models import InboxComment
from weekvoice.inbox.tasks import collect_due_comments


@pytest.mark.parametrize("network", NETWORKS)
def test_reply_is_sent_unescaped(client, comment, audience):
    send_reply(client, comment, "Gern (ab Montag) #Workshop")

    assert list_sent_replies(audience) == ["Gern (ab Montag) #Workshop"]
    assert InboxComment.objects.get().status == "replied"


@pytest.mark.parametrize("network", NETWORKS)
def test_reply_to_a_nested_comment_goes_to_its_thread(client, add_comment, audience):
    parent = add_comment("First")
    add_comment("Second", parent_id=parent.id)
    collect_due_comments()

    send_reply(client, InboxComment.objects.get(text="Second"))

    assert [reply.text for reply in audience.list_replies(parent)] == ["Second", "Köszönjük!"]


@pytest.mark.parametrize("network", NETWORKS)
def test_refused_reply_stays_new_with_its_text(client, comment, add_fault):
    add_fault(comment.external_id, 400)

    response = send_reply(client, comment, "Köszönjük!")

    assert response.json()["code"] == "reply_refused"
    assert [item["suggestedReply"] for item in list_inbox(client)] == ["Köszönjük!"]


def test_rate_limited_reply_can_be_sent_again(client, comment, add_fault, audience):
    add_fault(comment.external_id, 429)
    send_reply(client, comment)

    send_reply(client, comment)

    assert list_sent_replies(audience) == ["Köszönjük!"]


def test_second_reply_is_refused(client, comment, audience):
    send_reply(client, comment)

    response = send_reply(client, comment)

    assert response.json()["code"] == "comment_closed"
    assert len(list_sent_replies(audience)) == 1


def test_concurrent_replies_send_one(transactional_db, membership, comment, audience):
    clients = [create_client(membership) for _ in range(2)]

    run_concurrently(
        lambda: send_reply(clients[0], comment), lambda: send_reply(clients[1], comment)
    )

    assert len(list_sent_replies(audience)) == 1


@pytest.mark.parametrize("network", NETWORKS)
def test_reply_whose_response_was_lost_is_found_not_resent(client, comment, audience, standins):
    standins.get(ConditionsStandIn).conditions.drop_probability = 1
    first_response = send_reply(client, comment)

    second_response = send_reply(client, comment, isResendConfirmed=True)

    assert first_response.json()["code"] == "reply_outcome_unknown"
    assert second_response.status_code == 204
    assert len(list_sent_replies(audience)) == 1


@pytest.mark.parametrize(("is_confirmed", "expected_count"), [(False, 0), (True, 1)])
def test_unknown_outcome_needs_confirmation(
    client, comment, audience, add_fault, is_confirmed, expected_count
):
    add_fault(comment.external_id, 504)
    send_reply(client, comment)

    send_reply(client, comment, isResendConfirmed=is_confirmed)

    assert len(list_sent_replies(audience)) == expected_count


def test_claim_of_a_killed_process_becomes_unconfirmed(client, comment, clock):
    InboxComment.objects.update(sending_until=timezone.now() + timedelta(minutes=3))
    response = send_reply(client, comment)

    clock.shift(timedelta(minutes=4))

    assert response.json()["code"] == "reply_in_progress"
    assert list_inbox(client)[0]["isUnconfirmed"]


@pytest.mark.parametrize(
    ("network", "text", "expected_code"),
    [
        ("linkedin_page", "a" * 1249 + "🚀", "reply_too_long"),
        ("fb_page", "Thanks, [CLIENT]!", "reply_has_placeholder"),
        ("fb_page", "  ", "invalid_input"),
    ],
    ids=["too_long", "placeholder", "blank"],
)
def test_invalid_reply_is_refused(client, comment, text, expected_code):
    assert send_reply(client, comment, text).json()["code"] == expected_code


def test_approver_sees_the_reply_that_an_editor_prepared(client, workspace, comment):
    editor_client = create_client(MembershipFactory(workspace=workspace, role="editor"))

    editor_client.put(f"/api/v1/inbox/{comment.id}/draft", {"text": "Igen, van."})

    assert list_inbox(client)[0]["suggestedReply"] == "Igen, van."
