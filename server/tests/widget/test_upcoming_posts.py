from datetime import timedelta

import pytest
from django.utils import timezone

from tests.factories import PostFactory
from weekvoice.api.widget.views import MAX_UPCOMING_POST_COUNT
from weekvoice.posts.models import PostStatus


def list_upcoming_posts(client):
    return client.get("/api/v1/upcoming-posts").json()["results"]


def create_post(channel, *, hour_offset=1, status=PostStatus.APPROVED, **fields):
    scheduled_at = timezone.now() + timedelta(hours=hour_offset)
    return PostFactory(channel=channel, status=status, scheduled_at=scheduled_at, **fields)


def test_approved_and_scheduled_posts_are_listed_earliest_first(client, channel):
    later_post = create_post(channel, hour_offset=2)
    earlier_post = create_post(channel, status=PostStatus.SCHEDULED)

    post_ids = [post["id"] for post in list_upcoming_posts(client)]

    assert post_ids == [str(earlier_post.id), str(later_post.id)]


@pytest.mark.parametrize("status", [PostStatus.DRAFT, PostStatus.APPROVED_1, PostStatus.FAILED])
def test_unpublishable_post_is_omitted(client, channel, status):
    create_post(channel, status=status)

    assert list_upcoming_posts(client) == []


def test_overdue_post_is_omitted(client, channel):
    create_post(channel, hour_offset=-1)

    assert list_upcoming_posts(client) == []


@pytest.mark.parametrize(
    ("text", "expected_line"),
    [("\n One page.\r\n\r\nThen we talked.", "One page."), ("", ""), ("a" * 200, "a" * 159 + "…")],
)
def test_first_line_is_trimmed_and_truncated(client, channel, text, expected_line):
    create_post(channel, text=text)

    assert list_upcoming_posts(client)[0]["firstLine"] == expected_line


def test_post_of_paused_brand_is_omitted(client, brand, channel):
    create_post(channel)
    brand.is_paused = True
    brand.save()

    assert list_upcoming_posts(client) == []


def test_post_is_omitted_after_plan_expiry(client, workspace, channel):
    create_post(channel)
    workspace.owner.trial_ends_at = timezone.now()
    workspace.owner.save()

    assert list_upcoming_posts(client) == []


def test_list_length_is_limited(client, channel):
    PostFactory.create_batch(
        MAX_UPCOMING_POST_COUNT + 1, channel=channel, status=PostStatus.APPROVED
    )

    assert len(list_upcoming_posts(client)) == MAX_UPCOMING_POST_COUNT
