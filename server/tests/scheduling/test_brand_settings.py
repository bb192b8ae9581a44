from datetime import UTC, datetime

import pytest

from tests.factories import PostFactory
from weekvoice.posts.models import PostStatus, TimeReason
from weekvoice.posts.tracking import has_tracked_link

# 09:00 in Berlin.
MONDAY_SLOT = datetime(2027, 1, 11, 8, tzinfo=UTC)
WEBSITE_URL = "https://site.example"
LINK_TEXT = "Read https://site.example/guide"


@pytest.fixture
def change_brand(client):
    def patch_brand_of(post, **fields):
        client.patch(f"/api/v1/brands/{post.brand_id}", fields)
        post.refresh_from_db()

    return patch_brand_of


def create_automatic_post(channel, **fields):
    defaults = {"scheduled_at": MONDAY_SLOT, "time_reason": TimeReason.DEFAULT_TIME}
    return PostFactory(channel=channel, **(defaults | fields))


def test_new_time_zone_keeps_the_local_time_of_an_automatic_post(channel, change_brand):
    post = create_automatic_post(channel)

    change_brand(post, timezone="Pacific/Honolulu")

    assert post.scheduled_at == datetime(2027, 1, 11, 19, tzinfo=UTC)


def test_new_time_zone_keeps_the_approval(channel, change_brand):
    post = create_automatic_post(channel, status=PostStatus.SCHEDULED)

    change_brand(post, timezone="America/New_York")

    assert (post.status, post.revision) == (PostStatus.SCHEDULED, 1)


def test_new_time_zone_keeps_the_instant_of_a_manual_time(channel, change_brand):
    post = PostFactory(channel=channel, scheduled_at=MONDAY_SLOT)

    change_brand(post, timezone="America/New_York")

    assert post.scheduled_at == MONDAY_SLOT


def test_new_time_zone_moves_no_post_into_the_past(channel, change_brand, clock):
    post = create_automatic_post(channel)
    clock.move_to(MONDAY_SLOT.replace(hour=6))

    change_brand(post, timezone="Asia/Tokyo")

    assert post.scheduled_at == MONDAY_SLOT


def test_post_returns_to_an_unblocked_day_in_the_new_time_zone(client, channel, change_brand):
    post = create_automatic_post(channel)
    client.post("/api/v1/blocked-days", {"date": "2027-01-11"})
    change_brand(post, timezone="America/New_York")

    client.delete(f"/api/v1/blocked-days/{post.workspace.special_days.get().id}")

    post.refresh_from_db()
    assert post.scheduled_at == datetime(2027, 1, 11, 14, tzinfo=UTC)


def test_new_website_tags_the_links_of_a_draft(channel, change_brand):
    post = PostFactory(channel=channel, text=LINK_TEXT)

    change_brand(post, websiteUrl=WEBSITE_URL)

    assert has_tracked_link(post.text, post.id)


@pytest.mark.parametrize("status", [PostStatus.IN_REVIEW, PostStatus.SCHEDULED])
def test_new_website_does_not_change_a_submitted_post(channel, change_brand, status):
    post = PostFactory(channel=channel, text=LINK_TEXT, status=status)

    change_brand(post, websiteUrl=WEBSITE_URL)

    assert (post.status, post.text) == (status, LINK_TEXT)


def test_tagging_is_no_undo_step(client, channel, change_brand):
    post = PostFactory(channel=channel, text=LINK_TEXT)

    change_brand(post, websiteUrl=WEBSITE_URL)

    assert client.get(f"/api/v1/posts/{post.id}").json()["canUndo"] is False


def test_undo_tags_a_text_from_before_the_website(client, channel, change_brand):
    post = PostFactory(channel=channel, text=LINK_TEXT)
    client.post(f"/api/v1/posts/{post.id}/revisions", {"baseRevision": 1, "text": "No link"})
    change_brand(post, websiteUrl=WEBSITE_URL)

    response = client.post(f"/api/v1/posts/{post.id}/undo", {"baseRevision": 2})

    assert has_tracked_link(response.json()["text"], post.id)
