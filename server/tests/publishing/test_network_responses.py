"""Responses of the real networks that the stand-ins' default accounts do not produce."""

import pytest

from dev.standins.services.networks.conditions import Processing
from dev.standins.services.networks.facebook import VIDEO_STATUSES
from dev.standins.services.networks.feed import FeedPost, FeedStandIn
from weekvoice.brands.models import Network
from weekvoice.integrations.networks.registry import NETWORK_ADAPTERS
from weekvoice.publishing.channel_checks import call_network


def list_post_ids(channel):
    adapter = NETWORK_ADAPTERS[channel.network]
    posts = call_network(channel, lambda access: list(adapter.iterate_posts(access)))
    return [post.external_id for post in posts]


@pytest.mark.parametrize(
    "paging",
    [
        {"links": [{"rel": "next", "href": "/rest/posts?q=author&start=50&count=50"}]},
        {"start": 0, "count": 50, "total": 51, "links": []},
    ],
)
def test_short_linkedin_page_continues_at_the_next_page(harness, standins, add_fault, paging):
    channel = harness.create_channel(Network.LINKEDIN_PAGE)
    standins.get(FeedStandIn).posts_by_owner[channel.external_id] = [
        FeedPost(id=str(index), owner_id=channel.external_id, text="") for index in range(51)
    ]
    second_page_ids = list_post_ids(channel)[50:]
    add_fault("/rest/posts", 200, {"elements": [{"id": "first", "createdAt": 0}], "paging": paging})

    assert second_page_ids
    assert list_post_ids(channel) == ["first", *second_page_ids]


def test_linkedin_page_missing_from_the_lookup_leaves_the_profile_connectable(
    connect_network, add_fault
):
    add_fault("/organizationsLookup", 200, {"results": {}}, count=2)

    assert len(connect_network(Network.LINKEDIN_PROFILE)) == 1


def test_facebook_page_with_profile_plus_tasks_is_offered(
    authorize_network, list_accounts, add_fault
):
    page = {
        "id": "7",
        "name": "Studio",
        "access_token": "token",
        "tasks": ["PROFILE_PLUS_CREATE_CONTENT"],
    }
    add_fault("/me/accounts", 200, {"data": [page]})

    accounts = list_accounts(authorize_network(Network.FB_PAGE))["results"]

    assert [account["name"] for account in accounts] == ["Studio"]


@pytest.mark.parametrize("video_status", ["expired", "upload_failed"])
def test_final_facebook_video_status_fails_the_post(harness, monkeypatch, video_status):
    monkeypatch.setitem(VIDEO_STATUSES, Processing.FINISHED, video_status)

    post = harness.publish_post(Network.FB_PAGE, media=[harness.create_video()])

    assert post.failure_reason == "media_rejected"


def test_youtube_channel_without_videos_has_no_posts(harness, add_fault):
    add_fault("/playlistItems", 404, {"error": {"errors": [{"reason": "playlistNotFound"}]}})

    assert list_post_ids(harness.create_channel(Network.YOUTUBE)) == []
