from uuid import uuid4

import pytest

from tests.factories import ChannelFactory, PostFactory
from weekvoice.brands.models import Network
from weekvoice.posts.models import Post, PostStatus
from weekvoice.posts.text_edits import substitute_placeholder


def test_create_post_takes_next_free_slot(client, channel):
    response = client.post("/api/v1/posts", {"channelId": channel.id, "text": "Hello"})

    assert response.json()["scheduledAt"] == "2027-01-11T08:00:00Z"


def test_get_post_returns_blockers(client, channel):
    post = PostFactory(channel=channel, text="Thanks, [CLIENT]!")

    assert client.get(f"/api/v1/posts/{post.id}").json()["blockers"] == [
        {"code": "placeholder_left", "details": {"placeholder": "[CLIENT]"}}
    ]


def test_save_revision_keeps_surrounding_whitespace(client, channel):
    url = f"/api/v1/posts/{PostFactory(channel=channel).id}/revisions"

    assert client.post(url, {"baseRevision": 1, "text": " Hi \n"}).json()["text"] == " Hi \n"


def test_save_over_newer_revision_returns_newer_text(client, channel):
    url = f"/api/v1/posts/{PostFactory(channel=channel, revision=3).id}/revisions"
    client.post(url, {"baseRevision": 3, "text": "From the phone"})

    response = client.post(url, {"baseRevision": 3, "text": "From the tablet"})

    assert response.status_code == 409
    assert response.json()["details"] == {"revision": 4, "text": "From the phone"}


def test_choose_opening_line_replaces_first_line_only(client, channel):
    post = PostFactory(channel=channel, text="One\nOne\n\nEnd", opening_lines=["One", "Two"])

    response = client.put(f"/api/v1/posts/{post.id}/opening-line", {"baseRevision": 1, "index": 1})

    assert response.json()["text"] == "Two\nOne\n\nEnd"


def test_choose_opening_line_keeps_text_marked_as_generated(client, channel):
    post = PostFactory(channel=channel, opening_lines=["Two"], first_revision__is_generated=True)

    client.put(f"/api/v1/posts/{post.id}/opening-line", {"baseRevision": 1, "index": 0})

    assert post.revisions.get(number=2).is_generated


def test_replace_placeholder_updates_text_and_opening_lines(client, channel):
    post = PostFactory(channel=channel, text="For [CLIENT]", opening_lines=["Ask [CLIENT]"])
    body = {"baseRevision": 1, "placeholder": "[CLIENT]", "replacement": "a client"}

    result = client.post(f"/api/v1/posts/{post.id}/replace-placeholder", body).json()

    assert (result["text"], result["openingLines"]) == ("For a client", ["Ask a client"])


@pytest.mark.parametrize(
    ("replacement", "expected"),
    [("a client", "A client met a client."), ("eBay", "eBay met eBay.")],
)
def test_substitute_placeholder_capitalizes_plain_word_at_sentence_start(replacement, expected):
    assert substitute_placeholder("[CLIENT] met [CLIENT].", "[CLIENT]", replacement) == expected


def test_duplicate_post_creates_draft_on_same_date(client, channel, brand):
    post = PostFactory(channel=channel, status=PostStatus.SCHEDULED)
    page = ChannelFactory(brand=brand, network=Network.FB_PAGE)

    result = client.post(f"/api/v1/posts/{post.id}/duplicate", {"channelId": page.id}).json()

    assert [result[name] for name in ("network", "status", "localDate", "text")] == [
        "fb_page",
        "draft",
        "2027-01-11",
        post.text,
    ]


def test_duplicate_post_skips_filled_slot(client, channel, brand):
    post = PostFactory(channel=channel)
    page = PostFactory(channel__brand=brand).channel

    result = client.post(f"/api/v1/posts/{post.id}/duplicate", {"channelId": page.id}).json()

    assert result["localDate"] == "2027-01-13"


def test_duplicate_post_replay_creates_one_copy(client, channel):
    url = f"/api/v1/posts/{PostFactory(channel=channel).id}/duplicate"
    body = {"channelId": channel.id, "id": uuid4()}

    client.post(url, body)
    client.post(url, body)

    assert Post.objects.count() == 2


def test_duplicate_post_refuses_channel_of_another_brand(client, channel, workspace):
    url = f"/api/v1/posts/{PostFactory(channel=channel).id}/duplicate"

    response = client.post(url, {"channelId": ChannelFactory(brand__workspace=workspace).id})

    assert response.json()["code"] == "channel_unavailable"


def test_delete_post_removes_post(client, channel):
    client.delete(f"/api/v1/posts/{PostFactory(channel=channel).id}")

    assert not Post.objects.exists()
