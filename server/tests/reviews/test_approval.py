from datetime import UTC, datetime, timedelta

import pytest
from django.utils import timezone

from tests.factories import ChannelFactory, PostFactory
from tests.reviews.support import edit_text, get_status, send_decision
from tests.support import create_client, run_concurrently
from weekvoice.posts.models import Post, PostStatus, TimeReason
from weekvoice.reviews.actions import list_review_actions
from weekvoice.reviews.selectors import has_current_approval

with_two_step = pytest.mark.usefixtures("_two_step")


def set_two_step(client, is_enabled):
    client.patch("/api/v1/workspace", {"twoStepApproval": is_enabled})


def test_submit_puts_a_draft_in_review(editor_client, post):
    assert send_decision(editor_client, post, "submit").json()["status"] == "in_review"


def test_approve_on_a_draft_implies_submit(client, post):
    assert send_decision(client, post, "approve").json()["status"] == "approved"
    assert has_current_approval(post)


@with_two_step
def test_first_of_two_approvals_is_not_a_current_approval(client, post):
    assert send_decision(client, post, "approve").json()["status"] == "approved_1"
    assert not has_current_approval(post)


@with_two_step
def test_approve_rejects_second_approval_by_same_user(client, post):
    send_decision(client, post, "approve")

    assert send_decision(client, post, "approve").json()["code"] == "already_approved"
    assert get_status(post) == "approved_1"


@with_two_step
def test_second_approver_completes_the_approval(client, approver_client, post):
    send_decision(client, post, "approve")

    assert send_decision(approver_client, post, "approve").json()["status"] == "approved"
    assert sorted(post.approvals.values_list("step", flat=True)) == [1, 2]


@with_two_step
@pytest.mark.django_db(transaction=True)
def test_simultaneous_approvals_by_one_user_count_once(membership, post):
    first_client, second_client = create_client(membership), create_client(membership)

    responses = run_concurrently(
        lambda: send_decision(first_client, post, "approve"),
        lambda: send_decision(second_client, post, "approve"),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert (get_status(post), post.approvals.count()) == ("approved_1", 1)


@with_two_step
@pytest.mark.django_db(transaction=True)
def test_simultaneous_approvals_by_two_users_both_count(client, approver_client, post):
    run_concurrently(
        lambda: send_decision(client, post, "approve"),
        lambda: send_decision(approver_client, post, "approve"),
    )

    assert get_status(post) == "approved"


def test_enabling_two_step_keeps_an_approved_post_approved(client, post):
    send_decision(client, post, "approve")

    set_two_step(client, True)

    assert get_status(post) == "approved"
    assert has_current_approval(post)


@with_two_step
def test_disabling_two_step_approves_nothing(client, post):
    send_decision(client, post, "approve")

    set_two_step(client, False)

    assert get_status(post) == "approved_1"
    assert not has_current_approval(post)


@with_two_step
def test_first_approver_can_complete_a_post_after_two_step_is_disabled(client, post):
    send_decision(client, post, "approve")
    set_two_step(client, False)

    assert send_decision(client, post, "approve").json()["status"] == "approved"
    assert has_current_approval(post)


def test_approving_the_revision_before_an_edit_conflicts(client, editor_client, post):
    send_decision(editor_client, post, "submit")
    edit_text(post, "Prices rise by 40 %.")

    response = send_decision(client, post, "approve")

    assert (response.status_code, response.json()["code"]) == (409, "revision_conflict")
    assert get_status(post) == "draft"


def test_editing_a_scheduled_post_ends_its_approval(client, post):
    send_decision(client, post, "approve")
    Post.objects.update(status=PostStatus.SCHEDULED)

    edited_post = edit_text(post, "Prices rise by 40 %.")

    assert edited_post.status == "draft"
    assert not has_current_approval(edited_post)


@with_two_step
def test_approval_of_an_earlier_revision_does_not_count(client, approver_client, post):
    send_decision(client, post, "approve")
    edited_post = edit_text(post, "Prices rise by 40 %.")

    assert send_decision(approver_client, edited_post, "approve").json()["status"] == "approved_1"


@pytest.mark.parametrize(
    ("network", "text", "expected_code"),
    [
        ("linkedin_profile", "a" * 3001, "text_too_long"),
        ("linkedin_profile", "A workshop with [CLIENT].", "placeholder_left"),
        ("instagram", "Three sketches.", "needs_image"),
    ],
    ids=["too long", "placeholder", "no image"],
)
def test_blocked_post_is_refused_with_the_reason(client, brand, network, text, expected_code):
    post = PostFactory(channel=ChannelFactory(brand=brand, network=network), text=text)

    blockers = send_decision(client, post, "approve").json()["details"]["blockers"]

    assert [blocker["code"] for blocker in blockers] == [expected_code]
    assert get_status(post) == "draft"


@pytest.mark.parametrize("status", [PostStatus.FAILED, PostStatus.PUBLISHED])
def test_approve_does_not_queue_a_finished_post_again(client, channel, status):
    post = PostFactory(channel=channel, status=status)

    assert send_decision(client, post, "approve").status_code == 409
    assert not post.approvals.exists()


def test_late_post_moves_to_the_next_free_slot(client, channel):
    PostFactory(channel=channel, scheduled_at=datetime(2027, 1, 11, 8, tzinfo=UTC))
    post = PostFactory(channel=channel, scheduled_at=timezone.now() - timedelta(minutes=1))

    result = send_decision(client, post, "approve").json()

    assert (result["isMoved"], result["scheduledAt"]) == (True, "2027-01-13T08:00:00Z")


def test_late_post_now_goes_out_at_its_approval(client, channel):
    start_time = timezone.now()
    post = PostFactory(
        channel=channel,
        scheduled_at=start_time - timedelta(hours=3),
        time_reason=TimeReason.IMMEDIATE,
    )

    send_decision(client, post, "approve")

    assert start_time <= Post.objects.get().scheduled_at <= timezone.now()


def test_change_request_unschedules_an_approved_post(client, approver_client, post):
    send_decision(client, post, "approve")

    send_decision(approver_client, post, "request-changes", comment="Wrong figure.")

    assert get_status(post) == "changes_requested"
    assert not has_current_approval(post)


def test_change_request_needs_a_comment(client, post):
    send_decision(client, post, "submit")

    assert send_decision(client, post, "request-changes", comment=" ").status_code == 400


def test_change_request_is_refused_once_publishing_has_started(client, post):
    send_decision(client, post, "approve")
    Post.objects.update(publishing_started_at=timezone.now())

    response = send_decision(client, post, "request-changes", comment="Stop.")

    assert response.json()["code"] == "post_publishing"


@with_two_step
def test_resubmitted_post_needs_both_approvals_again(client, approver_client, post):
    send_decision(client, post, "approve")
    send_decision(approver_client, post, "request-changes", comment="Is the figure right?")
    send_decision(client, post, "submit")

    assert send_decision(approver_client, post, "approve").json()["status"] == "approved_1"


@pytest.mark.parametrize(
    ("status", "expected"),
    [
        ("draft", ["submit", "approve", "send_review_link"]),
        ("in_review", ["approve", "request_changes", "send_review_link"]),
        ("scheduled", ["request_changes", "send_review_link"]),
        ("published", []),
    ],
)
def test_actions_of_an_approver(approver, channel, status, expected):
    assert list_review_actions(PostFactory(channel=channel, status=status), approver) == expected


def test_editor_can_only_submit(editor, post):
    assert list_review_actions(post, editor) == ["submit"]


@with_two_step
def test_first_approver_is_not_offered_approve_again(client, membership, post):
    send_decision(client, post, "approve")

    assert "approve" not in list_review_actions(Post.objects.get(), membership)
