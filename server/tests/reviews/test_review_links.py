import re
from datetime import timedelta

import pytest

from tests.factories import PostFactory
from tests.reviews.support import (
    build_batch_body,
    create_link,
    edit_text,
    get_status,
    send_client_decision,
    send_decision,
)
from weekvoice.reviews.selectors import has_current_approval


def get_review(client, link):
    return client.get(f"/api/v1/reviews/{link.token}")


def get_shown_post(client, link):
    return get_review(client, link).json()["posts"][0]


def test_link_url_ends_in_32_random_characters(client, link):
    url = client.get("/api/v1/review-links").json()["results"][0]["url"]

    assert re.search(r"/review/([0-9a-f]{32})$", url)[1] == link.token


@pytest.mark.usefixtures("link")
def test_sending_a_link_submits_its_drafts(post):
    assert get_status(post) == "in_review"


def test_link_refuses_posts_of_two_brands(client, workspace, post):
    body = build_batch_body([post, PostFactory(channel__brand__workspace=workspace)])

    assert client.post("/api/v1/review-links", body).json()["code"] == "mixed_brands"


def test_link_leaves_out_a_blocked_post(client, channel, post):
    link = create_link(client, post, PostFactory(channel=channel, text="Thanks, [CLIENT]."))

    assert list(link.posts.all()) == [post]


@pytest.mark.parametrize(("day_count", "expected_status"), [(29, 200), (30, 404)])
def test_link_expires_after_30_days(clock, anonymous_client, link, day_count, expected_status):
    clock.shift(timedelta(days=day_count))

    assert get_review(anonymous_client, link).status_code == expected_status


def test_revoked_link_cannot_approve(client, anonymous_client, link, post):
    client.delete(f"/api/v1/review-links/{link.id}")

    response = send_client_decision(anonymous_client, link, post, "approve")

    assert response.json()["code"] == "link_not_valid"


def test_link_list_counts_the_client_approvals(client, anonymous_client, channel, post):
    link = create_link(client, post, PostFactory(channel=channel))
    send_client_decision(anonymous_client, link, post, "approve")

    (summary,) = client.get("/api/v1/review-links").json()["results"]

    assert (summary["approvedCount"], summary["postCount"]) == (1, 2)


def test_client_approval_completes_a_one_step_post(anonymous_client, link, post):
    send_client_decision(anonymous_client, link, post, "approve")

    assert has_current_approval(post)


@pytest.mark.usefixtures("_two_step")
def test_two_links_count_as_one_approver(client, anonymous_client, link, post):
    send_client_decision(anonymous_client, link, post, "approve")
    send_client_decision(anonymous_client, create_link(client, post), post, "approve")

    assert get_status(post) == "approved_1"


@pytest.mark.usefixtures("_client_must_approve")
def test_team_cannot_replace_a_required_client_approval(client, approver_client, post):
    send_decision(client, post, "approve")
    send_decision(approver_client, post, "approve")

    assert get_status(post) == "approved_1"


@pytest.mark.usefixtures("_client_must_approve", "_two_step")
def test_client_gives_the_second_approval(client, anonymous_client, link, post):
    send_decision(client, post, "approve")
    send_client_decision(anonymous_client, link, post, "approve")

    assert get_status(post) == "approved"


@pytest.mark.parametrize("action", ["approve", "comment", "request-changes"])
def test_link_does_not_reach_another_post(client, anonymous_client, link, channel, action):
    other_post = PostFactory(channel=channel)
    create_link(client, other_post)

    response = send_client_decision(anonymous_client, link, other_post, action, text="A remark.")

    assert response.status_code == 404


def test_link_shows_the_sent_revision_after_an_edit(anonymous_client, editor_client, link, post):
    send_decision(editor_client, edit_text(post, "Prices rise by 40 %."), "submit")

    shown_post = get_shown_post(anonymous_client, link)

    assert (shown_post["text"], shown_post["state"]) == ("Prices rise by 10 %.", "revising")


@pytest.mark.parametrize("revision", [1, 2])
def test_client_cannot_approve_or_read_an_unsent_edit(
    anonymous_client, editor_client, link, post, revision
):
    send_decision(editor_client, edit_text(post, "Prices rise by 40 %."), "submit")

    response = send_client_decision(anonymous_client, link, post, "approve", revision=revision)

    assert response.json()["code"] == "revision_not_sent"
    assert "40 %" not in response.text


def test_approve_all_skips_an_unsent_edit(client, anonymous_client, editor_client, channel, post):
    other_post = PostFactory(channel=channel)
    link = create_link(client, post, other_post)
    edited_post = edit_text(post, "Prices rise by 40 %.")
    send_decision(editor_client, edited_post, "submit")

    body = build_batch_body([edited_post, other_post])
    anonymous_client.post(f"/api/v1/reviews/{link.token}/approve-all", body)

    assert (get_status(post), get_status(other_post)) == ("in_review", "approved")


def test_resent_post_is_marked_as_changed_on_the_first_link(client, anonymous_client, link, post):
    send_client_decision(anonymous_client, link, post, "approve")
    create_link(client, edit_text(post, "Prices rise by 40 %."))

    shown_post = get_shown_post(anonymous_client, link)

    assert shown_post["text"] == "Prices rise by 40 %."
    assert (shown_post["state"], shown_post["isChangedSinceDecision"]) == ("waiting", True)


def test_client_cannot_override_a_change_request_of_the_team(client, anonymous_client, link, post):
    send_decision(client, post, "request-changes", comment="The figure is wrong.")

    assert send_client_decision(anonymous_client, link, post, "approve").status_code == 409


def test_client_change_request_unschedules_the_post(anonymous_client, link, post):
    send_client_decision(anonymous_client, link, post, "approve")

    send_client_decision(anonymous_client, link, post, "request-changes", text="Please wait.")

    assert get_status(post) == "changes_requested"
    assert not has_current_approval(post)


def test_resubmit_without_an_edit_asks_the_client_again(client, anonymous_client, link, post):
    send_client_decision(anonymous_client, link, post, "request-changes", text="Is this right?")

    send_decision(client, post, "submit")

    assert get_shown_post(anonymous_client, link)["state"] == "waiting"


def test_client_sees_only_shared_comments(client, anonymous_client, link, post):
    comments_url = f"/api/v1/posts/{post.id}/comments"
    client.post(comments_url, {"text": "They never read these."})
    client.post(comments_url, {"text": "Is the figure right?", "isInternal": False})
    send_decision(client, post, "request-changes", comment="Too dull.")

    comments = get_shown_post(anonymous_client, link)["comments"]

    assert [(comment["author"], comment["text"]) for comment in comments] == [
        ("Example Agency", "Is the figure right?")
    ]


def test_client_cannot_approve_on_an_expired_plan(anonymous_client, workspace, link, post):
    workspace.owner.trial_ends_at = link.created_at
    workspace.owner.save()

    assert send_client_decision(anonymous_client, link, post, "approve").status_code == 402
