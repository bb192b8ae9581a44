import pytest

from tests.reviews.support import edit_text, send_client_decision, send_decision
from tests.support import create_client


def get_summary(membership):
    response = create_client(membership).get(
        "/api/v1/posts?startDate=2027-01-11&endDate=2027-01-17"
    )
    return response.json()["results"][0]


def test_submitted_post_waits_for_approvers_only(editor_client, editor, approver, post):
    send_decision(editor_client, post, "submit")

    assert get_summary(approver)["isWaitingForMe"]
    assert not get_summary(editor)["isWaitingForMe"]


@pytest.mark.usefixtures("_two_step")
def test_first_approval_waits_for_the_other_approvers(client, membership, approver, post):
    send_decision(client, post, "approve")

    assert get_summary(approver)["isWaitingForMe"]
    assert not get_summary(membership)["isWaitingForMe"]


def test_change_request_waits_for_the_author(client, approver_client, membership, approver, post):
    send_decision(client, post, "submit")
    send_decision(approver_client, post, "request-changes", comment="Shorter.")

    assert get_summary(membership)["isWaitingForMe"]
    assert not get_summary(approver)["isWaitingForMe"]


@pytest.mark.usefixtures("link")
def test_sent_post_waits_for_the_client_instead_of_the_team(membership):
    summary = get_summary(membership)

    assert (summary["isWithClient"], summary["isWaitingForMe"]) == (True, False)


def test_post_of_a_revoked_link_is_not_with_the_client(client, membership, link):
    client.delete(f"/api/v1/review-links/{link.id}")

    assert not get_summary(membership)["isWithClient"]


@pytest.mark.usefixtures("link")
def test_revision_that_was_not_sent_is_not_with_the_client(editor_client, membership, post):
    send_decision(editor_client, edit_text(post, "Another text."), "submit")

    assert not get_summary(membership)["isWithClient"]


@pytest.mark.usefixtures("_two_step")
def test_client_approval_returns_the_post_to_the_team(anonymous_client, membership, link, post):
    send_client_decision(anonymous_client, link, post, "approve")

    summary = get_summary(membership)
    assert (summary["isWithClient"], summary["isWaitingForMe"]) == (False, True)


@pytest.mark.usefixtures("_client_must_approve")
def test_team_approval_without_a_link_needs_a_review_link(client, membership, post):
    send_decision(client, post, "approve")

    assert get_summary(membership)["needsReviewLink"]


@pytest.mark.usefixtures("_client_must_approve", "link")
def test_sent_post_needs_no_review_link(client, membership, post):
    send_decision(client, post, "approve")

    assert not get_summary(membership)["needsReviewLink"]
