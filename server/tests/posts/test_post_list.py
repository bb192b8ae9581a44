import gzip
import random
from datetime import datetime

import pytest

from dev.sample_article import SECTIONS
from tests.factories import ChannelFactory, MediaFactory, PostFactory, PublishedPostFactory
from weekvoice.brands.models import Network
from weekvoice.posts.models import Post, PostStatus

WEEK_URL = "/api/v1/posts?startDate=2027-01-11&endDate=2027-01-17"


def list_week(client):
    return client.get(WEEK_URL).json()["results"]


def test_list_posts_uses_inclusive_dates_in_zone_of_each_brand(client, workspace):
    for zone_name, offset in (("Pacific/Auckland", "+13:00"), ("America/Los_Angeles", "-08:00")):
        channel = ChannelFactory(brand__workspace=workspace, brand__timezone=zone_name)
        for local_time in ("10T23:59", "11T00:00", "17T23:59", "18T00:00"):
            scheduled_at = datetime.fromisoformat(f"2027-01-{local_time}{offset}")
            PostFactory(channel=channel, scheduled_at=scheduled_at)

    local_dates = [row["localDate"] for row in list_week(client)]

    assert local_dates == ["2027-01-11", "2027-01-11", "2027-01-17", "2027-01-17"]


def test_list_posts_shows_only_published_posts_of_removed_channel(client, brand):
    draft = PostFactory(channel=ChannelFactory(brand=brand, is_archived=True))
    published_post = PublishedPostFactory(channel=draft.channel, published_at=draft.scheduled_at)

    assert [row["id"] for row in list_week(client)] == [str(published_post.id)]


def test_list_posts_hides_drafts_of_archived_brand(client, workspace):
    PostFactory(channel__brand__workspace=workspace, channel__brand__is_archived=True)

    assert list_week(client) == []


def test_list_posts_names_missing_media(client, brand):
    for network in (Network.FB_PAGE, Network.INSTAGRAM, Network.TIKTOK):
        PostFactory(channel=ChannelFactory(brand=brand, network=network))

    assert [row["missingMedia"] for row in list_week(client)] == [None, "image", "video"]


def test_list_posts_names_missing_media_of_network_behind_scheduler(client, brand):
    details = {"service": "instagram"}
    PostFactory(channel=ChannelFactory(brand=brand, network="scheduler", external_details=details))

    assert list_week(client)[0]["missingMedia"] == "image"


def test_list_posts_links_thumbnail_of_first_media(client, channel, workspace):
    media_ids = [MediaFactory(workspace=workspace).id for _ in range(2)]
    PostFactory(channel=channel, media_ids=media_ids)

    assert f"/media/{media_ids[0]}/thumbnail/" in list_week(client)[0]["thumbnailUrl"]


@pytest.mark.parametrize(("length", "expected"), [(88, "a" * 88), (89, "a" * 87 + "…")])
def test_list_posts_marks_truncated_excerpt(client, channel, length, expected):
    PostFactory(channel=channel, text="a" * length)

    assert list_week(client)[0]["excerpt"] == expected


def test_list_posts_refuses_reversed_range(client):
    response = client.get("/api/v1/posts?startDate=2027-01-11&endDate=2027-01-10")

    assert (response.status_code, response.json()["fields"][0]["field"]) == (400, "endDate")


def create_full_week(channel):
    words = " ".join(SECTIONS.values()).split()
    generator = random.Random(0)
    Post.objects.bulk_create(
        PostFactory.build(
            channel=channel,
            status=generator.choice(PostStatus.values),
            text=" ".join(generator.choices(words, k=150)),
            material_label=" ".join(generator.choices(words, k=15)),
            media_ids=[MediaFactory.build(workspace=None).id] if index % 2 == 0 else [],
            first_revision=None,
        )
        for index in range(95)
    )


def test_list_posts_makes_two_queries_after_reading_session(
    client, channel, django_assert_num_queries
):
    create_full_week(channel)

    with django_assert_num_queries(2):
        assert len(list_week(client)) == 95


def test_list_posts_stays_under_14_kilobytes_gzipped(client, channel):
    create_full_week(channel)

    assert len(gzip.compress(client.get(WEEK_URL).content, compresslevel=6)) < 14_000
