import pytest

from tests.reviews.support import edit_text, send_client_decision, send_decision
from weekvoice.posts.models import Post
from weekvoice.reviews.selectors import annotate_review_state


def load_post(membership):
    return annotate_review_state(Post.objects.all(), membership).get()


def test_submitted_post_waits_for_approvers_only(editor_client, editor, approver, post):
    send_decision(editor_client, post, "submit")

    assert load_post(approver).is_waiting_for_me
    assert not load_post(editor).is_waiting_for_me


@pytest.mark.usefixtures("_two_step")
def test_first_approval_waits_for_the_other_approvers(client, membership, approver, post):
    send_decision(client, post, "approve")

    assert load_post(approver).is_waiting_for_me
    assert not load_post(membership).is_waiting_for_me


def test_change_request_waits_for_the_author(client, approver_client, membership, approver, post):
    send_decision(client, post, "submit")
    send_decision(approver_client, post, "request-changes", comment="Shorter.")

    assert load_post(membership).is_waiting_for_me
    assert not load_post(approver).is_waiting_for_me


@pytest.mark.usefixtures("link")
def test_sent_post_waits_for_the_client_instead_of_the_team(membership):
    post = load_post(membership)

    assert (post.is_with_client, post.is_waiting_for_me) == (True, False)


def test_post_of_a_revoked_link_is_not_with_the_client(client, membership, link):
    client.delete(f"/api/v1/review-links/{link.id}")

    assert not load_post(membership).is_with_client


@pytest.mark.usefixtures("link")
def test_revision_that_was_not_sent_is_not_with_the_client(editor_client, membership, post):
    send_decision(editor_client, edit_text(post, "Another text."), "submit")

    assert not load_post(membership).is_with_client


@pytest.mark.usefixtures("_two_step")
def test_client_approval_returns_the_post_to_the_team(anonymous_client, membership, link, post):
    send_client_decision(anonymous_client, link, post, "approve")

    post = load_post(membership)
    assert (post.is_with_client, post.is_waiting_for_me) == (False, True)
