from datetime import date, timedelta

import pytest
from django.utils import timezone

from tests.factories import PostFactory
from tests.reviews.support import build_batch_body, send_client_decision, send_decision
from weekvoice.core.models import save_fields
from weekvoice.notifications.models import Notification
from weekvoice.reviews.tasks import send_client_review_reminders


def list_recipients(kind):
    return [notification.user for notification in Notification.objects.filter(kind=kind)]


def test_submission_notifies_every_approver(editor_client, membership, approver, post):
    send_decision(editor_client, post, "submit")

    assert set(list_recipients("approval_requested")) == {membership.user, approver.user}


def test_approval_request_names_the_post_and_revision(editor_client, post):
    send_decision(editor_client, post, "submit")

    assert Notification.objects.values_list("post_id", "revision").get() == (post.id, 1)


def test_batch_submission_makes_one_notification_for_the_week(editor_client, channel):
    posts = PostFactory.create_batch(3, channel=channel)

    editor_client.post("/api/v1/submissions", build_batch_body(posts))

    assert Notification.objects.values_list("title", "week_start").get() == (
        "3 posts are waiting for your approval",
        date(2027, 1, 11),
    )


@pytest.mark.usefixtures("_two_step")
def test_first_approval_notifies_the_other_approver(client, approver, post):
    send_decision(client, post, "approve")

    assert list_recipients("approval_requested") == [approver.user]


@pytest.mark.usefixtures("approver")
def test_final_approval_notifies_nobody(client, post):
    send_decision(client, post, "approve")

    assert not Notification.objects.exists()


def test_change_request_is_mailed_to_the_submitter(
    client, editor_client, editor, post, mailoutbox, django_capture_on_commit_callbacks
):
    send_decision(editor_client, post, "submit")

    with django_capture_on_commit_callbacks(execute=True):
        send_decision(client, post, "request-changes", comment="Check the figure.")

    assert [message.to for message in mailoutbox] == [[editor.user.email]]
    assert "Check the figure." in mailoutbox[0].body


def test_removed_member_hears_of_no_change_request(client, editor_client, editor, post):
    send_decision(editor_client, post, "submit")
    client.delete(f"/api/v1/members/{editor.user_id}")

    send_decision(client, post, "request-changes", comment="Check the figure.")

    assert list_recipients("changes_requested") == []


@pytest.mark.parametrize(
    ("action", "kind"),
    [
        ("approve", "client_approved"),
        ("comment", "client_commented"),
        ("request-changes", "changes_requested"),
    ],
)
def test_client_answer_notifies_the_sender(anonymous_client, link, post, action, kind):
    send_client_decision(anonymous_client, link, post, action, text="A remark.")

    assert list_recipients(kind) == [link.created_by]


@pytest.mark.parametrize(("hours_before_slot", "expected_count"), [(25, 0), (23, 1)])
def test_sender_is_reminded_once_a_day_ahead(clock, link, post, hours_before_slot, expected_count):
    clock.move_to(post.scheduled_at - timedelta(hours=hours_before_slot))

    send_client_review_reminders()
    send_client_review_reminders()

    assert list_recipients("client_review_pending") == [link.created_by] * expected_count


def test_answered_post_causes_no_reminder(clock, anonymous_client, link, post):
    send_client_decision(anonymous_client, link, post, "approve")
    clock.move_to(post.scheduled_at - timedelta(hours=23))

    send_client_review_reminders()

    assert list_recipients("client_review_pending") == []


def test_paused_brand_causes_no_reminder(clock, link, post):
    save_fields(post.brand, is_paused=True)
    clock.move_to(post.scheduled_at - timedelta(hours=23))

    send_client_review_reminders()

    assert list_recipients("client_review_pending") == []


def test_expired_plan_causes_no_reminder(clock, link, post):
    save_fields(post.workspace.owner, trial_ends_at=timezone.now())
    clock.move_to(post.scheduled_at - timedelta(hours=23))

    send_client_review_reminders()

    assert list_recipients("client_review_pending") == []
