import pytest

from tests.factories import MembershipFactory, PostFactory
from tests.reviews.factories import ApprovalFactory
from tests.support import create_client
from weekvoice.posts.models import PostStatus
from weekvoice.reviews.selectors import has_current_approval
from weekvoice.workspaces.models import Role


def set_time(client, post, local_date, local_time="10:15", *, is_confirmed=False):
    body = {"localDate": local_date, "localTime": local_time, "isConfirmed": is_confirmed}
    return client.put(f"/api/v1/posts/{post.id}/time", body).json()


def move_to_slot(client, post, local_date):
    return client.put(f"/api/v1/posts/{post.id}/slot", {"localDate": local_date}).json()


@pytest.mark.parametrize(
    ("local_date", "local_time", "expected"),
    [
        ("2027-06-08", "10:15", "2027-06-08T08:15:00Z"),
        ("2027-03-28", "02:30", "2027-03-28T01:30:00Z"),
        ("2027-10-31", "02:30", "2027-10-31T00:30:00Z"),
    ],
)
def test_set_time_converts_from_zone_of_brand(client, channel, local_date, local_time, expected):
    post = PostFactory(channel=channel)

    result = set_time(client, post, local_date, local_time, is_confirmed=True)

    assert result["scheduledAt"] == expected


def test_set_time_refuses_past_time(client, channel):
    assert set_time(client, PostFactory(channel=channel), "2027-01-04")["code"] == "time_in_past"


def test_set_time_warns_about_non_posting_day(client, channel):
    error = set_time(client, PostFactory(channel=channel), "2027-01-12")

    assert error["code"] == "time_needs_confirmation"
    assert error["details"]["kind"] == "non_posting_day"


def test_set_time_warns_once_per_date(client, channel):
    post = PostFactory(channel=channel)
    set_time(client, post, "2027-01-12", is_confirmed=True)

    assert set_time(client, post, "2027-01-12", "11:00")["scheduledAt"] == "2027-01-12T10:00:00Z"


@pytest.mark.parametrize(
    ("role", "expected"), [(Role.APPROVER, ("scheduled", True)), (Role.EDITOR, ("draft", False))]
)
def test_set_time_keeps_approval_only_for_approver(channel, workspace, role, expected):
    post = ApprovalFactory(post=PostFactory(channel=channel, status=PostStatus.SCHEDULED)).post

    set_time(create_client(MembershipFactory(workspace=workspace, role=role)), post, "2027-01-13")

    post.refresh_from_db()
    assert (post.status, has_current_approval(post)) == expected


def test_set_time_by_editor_adds_no_undo_step(channel, workspace):
    post = PostFactory(channel=channel, status=PostStatus.IN_REVIEW)
    client = create_client(MembershipFactory(workspace=workspace, role=Role.EDITOR))

    assert set_time(client, post, "2027-01-13")["canUndo"] is False


@pytest.mark.parametrize(
    ("failure_reason", "expected"), [("missed", "approved"), ("outcome_unknown", "failed")]
)
def test_set_time_queues_failed_post_only_if_certainly_unsent(
    client, channel, failure_reason, expected
):
    post = PostFactory(channel=channel, status=PostStatus.FAILED, failure_reason=failure_reason)

    assert set_time(client, post, "2027-01-13")["status"] == expected


def test_move_to_slot_uses_time_of_slot(client, channel):
    result = move_to_slot(client, PostFactory(channel=channel), "2027-01-13")

    assert (result["scheduledAt"], result["timeReason"]) == ("2027-01-13T08:00:00Z", "default_time")


def test_move_to_slot_refuses_filled_slot(client, channel):
    move_to_slot(client, PostFactory(channel=channel), "2027-01-13")

    assert move_to_slot(client, PostFactory(channel=channel), "2027-01-13")["code"] == "slot_taken"
