from datetime import timedelta

import pytest
from django.utils import timezone

from dev.seed.channels import connect_to_standin
from tests.inbox.support import NETWORKS, list_inbox, send_reply
from weekvoice.inbox.tasks import collect_due_comments, sweep_inbox


def collect_again(clock):
    clock.shift(timedelta(minutes=6))
    collect_due_comments()


def list_texts(client, **query):
    return [item["text"] for item in list_inbox(client, **query)]


@pytest.mark.parametrize(
    ("network", "expected_author"),
    [("linkedin_page", ""), ("fb_page", "reader"), ("instagram", "@reader")],
)
def test_comment_arrives_once_with_its_post(client, comment, clock, expected_author):
    collect_again(clock)

    assert [(item["author"], item["postOpeningLine"]) for item in list_inbox(client)] == [
        (expected_author, "We cut the strategy down to one page.")
    ]


@pytest.mark.parametrize("network", ["linkedin_profile"])
def test_personal_profile_has_no_comments(client, add_comment):
    add_comment("Hello")

    collect_due_comments()

    assert list_inbox(client) == []


@pytest.mark.parametrize("network", NETWORKS)
def test_own_comment_is_hidden(client, post, add_comment):
    add_comment("The link is in our profile.", owner_id=post.channel.external_id)

    collect_due_comments()

    assert list_inbox(client) == []


@pytest.mark.parametrize("network", NETWORKS)
def test_reply_written_on_the_network_closes_the_comment(client, comment, add_comment, clock):
    add_comment("Igen!", owner_id=comment.channel.external_id, parent_id=comment.external_id)

    collect_again(clock)

    assert [item["suggestedReply"] for item in list_inbox(client, status="replied")] == ["Igen!"]


@pytest.mark.parametrize("network", NETWORKS)
def test_reply_leaves_the_rest_of_its_thread_open(client, comment, add_comment, clock):
    clock.shift(timedelta(seconds=5))
    add_comment("Engem is érdekel.", parent_id=comment.external_id)
    collect_again(clock)
    send_reply(client, comment)

    collect_again(clock)

    assert list_texts(client) == ["Engem is érdekel."]


def test_comment_deleted_on_the_network_leaves_the_inbox(client, comment, audience, clock):
    audience.comments[comment.post.external_post_id].clear()

    collect_again(clock)

    assert list_inbox(client) == []


def test_outage_keeps_the_comments(client, comment, add_fault, clock):
    add_fault("/comments", 503)

    collect_again(clock)

    assert list_texts(client) == [comment.text]


def test_missing_permission_is_reported_until_reconnect(client, post, add_fault, clock):
    add_fault("/comments", 400, {"error": {"code": 200}})
    collect_due_comments()
    denied_summary = client.get("/api/v1/inbox/summary").json()
    clock.shift(timedelta(minutes=1))

    connect_to_standin(post.channel)

    assert denied_summary["deniedChannelIds"] == [str(post.channel_id)]
    assert client.get("/api/v1/inbox/summary").json()["deniedChannelIds"] == []


def test_null_character_does_not_block_collection(client, add_comment):
    add_comment("Nice\0!")

    collect_due_comments()

    assert list_texts(client) == ["Nice!"]


def test_dismissed_comment_does_not_return(client, comment, clock):
    client.put(f"/api/v1/inbox/{comment.id}/dismissal")

    collect_again(clock)

    assert client.get("/api/v1/inbox/summary").json()["newCount"] == 0


def test_dismissal_can_be_undone(client, comment):
    client.put(f"/api/v1/inbox/{comment.id}/dismissal")

    client.delete(f"/api/v1/inbox/{comment.id}/dismissal")

    assert list_texts(client) == [comment.text]


@pytest.mark.parametrize(
    ("network", "hour_count", "expected_count"),
    [("linkedin_page", 47, 1), ("linkedin_page", 49, 0), ("fb_page", 49, 1), ("fb_page", 2161, 0)],
)
def test_retention_deletes_for_good(client, comment, clock, hour_count, expected_count):
    clock.shift(timedelta(hours=hour_count))

    sweep_inbox()
    collect_due_comments()

    assert len(list_inbox(client)) == expected_count


def test_pages_cover_comments_of_the_same_second(client, add_comment, django_assert_num_queries):
    created_at = timezone.now()
    for index in range(55):
        add_comment(f"Comment {index}", created_at=created_at)
    collect_due_comments()

    with django_assert_num_queries(2):
        first_page = list_inbox(client)
    last_item = first_page[-1]
    second_page = list_inbox(client, beforeTime=last_item["receivedAt"], beforeId=last_item["id"])

    assert (len(first_page), len(second_page)) == (30, 25)
    assert len({item["text"] for item in first_page + second_page}) == 55


def test_inbox_is_newest_first(client, add_comment):
    add_comment("Newer")
    add_comment("Older", created_at=timezone.now() - timedelta(minutes=5))

    collect_due_comments()

    assert list_texts(client) == ["Newer", "Older"]
