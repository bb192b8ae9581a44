import json

import pytest

from dev.sample_article import SECTIONS
from dev.standins.services.llm import LlmStandIn
from tests.factories import ChannelFactory, IdeaFactory, PostFactory
from tests.support import create_client, run_concurrently
from weekvoice.ideas.models import IdeaStatus, LinkStatus
from weekvoice.posts.models import Post

pytestmark = pytest.mark.usefixtures("standins")

# About 2,000 words without a heading.
LONG_TEXT = "\n\n".join(paragraph for paragraph in SECTIONS.values() for _ in range(15))


def accept_idea(client, idea, action="accept", **body):
    return client.post(f"/api/v1/ideas/{idea.id}/{action}", body).json()


def list_dates(result):
    return [row["scheduledAt"][:10] for row in result["results"]]


def test_accept_idea_creates_draft_in_requested_slot(client, channel, workspace):
    idea = IdeaFactory(workspace=workspace)

    result = accept_idea(client, idea, channelId=channel.id, slot="2027-01-18T08:00:00Z")

    post = Post.objects.get()
    assert (list_dates(result), post.status) == (["2027-01-18"], "draft")
    assert post.source_idea.status == IdeaStatus.USED


def test_accept_idea_takes_next_slot_when_suggestion_was_filled(client, channel, workspace):
    PostFactory(channel=channel)

    result = accept_idea(client, IdeaFactory(workspace=workspace), slot="2027-01-11T08:00:00Z")

    assert list_dates(result) == ["2027-01-13"]


def test_accept_idea_masks_its_text(client, channel, workspace, standins):
    accept_idea(client, IdeaFactory(workspace=workspace, text="We won a €4,000 workshop."))

    assert "4,000" not in json.dumps(standins.get(LlmStandIn).requests[0])


def test_concurrent_accepts_create_one_draft(transactional_db):
    workspace = ChannelFactory().brand.workspace
    idea = IdeaFactory(workspace=workspace)
    clients = [create_client(workspace.memberships.get()) for _ in range(2)]

    first_result, second_result = run_concurrently(
        lambda: accept_idea(clients[0], idea), lambda: accept_idea(clients[1], idea)
    )

    assert (first_result, Post.objects.count()) == (second_result, 1)


def test_split_idea_fills_free_slots_across_weeks(client, channel, workspace):
    result = accept_idea(client, IdeaFactory(workspace=workspace, text=LONG_TEXT), "split")

    assert list_dates(result) == ["2027-01-11", "2027-01-13", "2027-01-18", "2027-01-20"]


def test_split_idea_writes_each_post_from_its_own_part(client, channel, workspace):
    accept_idea(client, IdeaFactory(workspace=workspace, text=LONG_TEXT), "split")

    assert Post.objects.values("text").distinct().count() == 4


def test_split_idea_keeps_idea_when_one_part_fails(client, channel, workspace, standins):
    idea = IdeaFactory(workspace=workspace, text=LONG_TEXT)
    standins.get(LlmStandIn).failure_counts["silence"] = 10

    error = accept_idea(client, idea, "split")

    idea.refresh_from_db()
    assert (error["code"], idea.status, Post.objects.count()) == ("llm_refused", "new", 0)


def test_split_idea_refuses_short_text(client, channel, workspace):
    error = accept_idea(client, IdeaFactory(workspace=workspace), "split")

    assert error["code"] == "idea_not_splittable"


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"status": IdeaStatus.DISMISSED}, "idea_closed"),
        ({"link_status": LinkStatus.FAILED, "word_count": 1}, "idea_needs_text"),
    ],
)
def test_accept_idea_refuses_unusable_idea(client, channel, workspace, fields, expected):
    assert accept_idea(client, IdeaFactory(workspace=workspace, **fields))["code"] == expected


def test_accept_idea_asks_for_channel(client, brand, workspace):
    assert accept_idea(client, IdeaFactory(workspace=workspace))["code"] == "idea_needs_channel"
