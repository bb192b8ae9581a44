from datetime import timedelta

import pytest
from django.test import TestCase
from django.utils import timezone

from dev.standins.services.llm import LlmStandIn
from tests.drafting.generation_support import create_event, generate_week, list_post_values
from tests.factories import (
    BrandFactory,
    ChannelFactory,
    IdeaFactory,
    PostFactory,
    PublishedPostFactory,
)
from weekvoice.brands.models import Network
from weekvoice.posts.revisions import save_revision

pytestmark = pytest.mark.usefixtures("standins")

FOLLOWING_MONDAY = "2027-01-18"


def dismiss_material(client, post):
    with TestCase.captureOnCommitCallbacks(execute=True):
        return client.post(f"/api/v1/posts/{post.id}/dismiss-material")


def test_material_is_used_in_order_of_kind(client, workspace):
    channel = ChannelFactory(brand__workspace=workspace, brand__posting_days=list(range(7)))
    for kind in ("mail", "news", "trip", "note", "meeting", "deal"):
        create_event(channel.brand, kind=kind, title=f"About the {kind}")
    IdeaFactory(workspace=workspace)

    generate_week(client)

    expected = ["idea", "deal", "meeting", "note", "news", "mail", "topic"]
    assert list_post_values(channel, "material_kind") == expected


def test_idea_is_used_once_on_each_channel(client, workspace, channel):
    other_channel = ChannelFactory(brand=channel.brand, network=Network.FB_PAGE)
    idea = IdeaFactory(workspace=workspace)

    generate_week(client)

    assert list_post_values(channel, "source_idea") == [idea.id, None]
    assert list_post_values(other_channel, "source_idea") == [idea.id, None]


@pytest.mark.parametrize(("split_count", "expected_status"), [(0, "used"), (4, "new")])
def test_drafted_idea_leaves_the_box_unless_it_can_be_split(
    client, workspace, channel, split_count, expected_status
):
    idea = IdeaFactory(workspace=workspace, split_count=split_count)

    generate_week(client)

    idea.refresh_from_db()
    assert idea.status == expected_status


def test_resumed_job_gives_the_idea_to_the_channel_that_failed(client, channel, add_fault):
    ChannelFactory(brand=channel.brand, network=Network.FB_PAGE)
    idea = IdeaFactory(workspace=channel.brand.workspace)
    add_fault("/chat/completions", 401)
    generate_week(client)

    generate_week(client)

    assert list_post_values(channel, "source_idea") == [idea.id, None]


def test_material_that_the_model_refused_does_not_block_its_slot(client, channel, standins):
    event = create_event(channel.brand)
    standins.get(LlmStandIn).failure_counts[event.title] = 100
    generate_week(client)

    generate_week(client)

    assert list_post_values(channel, "material_kind") == ["topic", "topic"]


@pytest.mark.parametrize("field_name", ["brand", "suggested_brand"])
def test_idea_feeds_only_its_own_brand(client, workspace, channel, field_name):
    ChannelFactory(brand__workspace=workspace)
    idea = IdeaFactory(workspace=workspace, **{field_name: channel.brand})

    generate_week(client)

    assert [post.brand for post in idea.posts.all()] == [channel.brand]


def test_event_feeds_only_the_brands_of_its_source(client, workspace, channel):
    create_event(BrandFactory(workspace=workspace), kind="deal")

    generate_week(client)

    assert list_post_values(channel, "material_kind") == ["topic", "topic"]


def test_event_is_not_used_again_in_the_next_week(client, channel):
    event = create_event(channel.brand, kind="deal")
    generate_week(client)

    generate_week(client, weekStart=FOLLOWING_MONDAY)

    assert event.posts.count() == 1


def test_recurring_meeting_becomes_one_draft(client, channel):
    create_event(channel.brand, title="Weekly planning")
    create_event(channel.brand, title="Weekly planning")

    generate_week(client)

    assert list_post_values(channel, "material_kind") == ["meeting", "topic"]


def test_old_meeting_is_not_material(client, channel):
    create_event(channel.brand, date=timezone.now() - timedelta(days=15))

    generate_week(client)

    assert list_post_values(channel, "material_kind") == ["topic", "topic"]


def test_news_on_a_brand_topic_comes_first(client, workspace):
    channel = ChannelFactory(brand__workspace=workspace, brand__topics=["Pricing"])
    create_event(channel.brand, kind="news", title="A mild winter ahead")
    earlier = timezone.now() - timedelta(days=3)
    relevant_news = create_event(channel.brand, kind="news", title="Prices rise", date=earlier)

    generate_week(client)

    assert list_post_values(channel, "source_event")[0] == relevant_news.id


def test_news_draft_ends_with_the_link(client, channel):
    news = create_event(channel.brand, kind="news", url="https://news.example/2027/prices")

    generate_week(client)

    assert news.posts.get().text.endswith("\n\nhttps://news.example/2027/prices")


def test_topic_drafts_rotate_through_the_topics(client, workspace):
    topics = ["Pricing", "Hiring", "Focus"]
    channel = ChannelFactory(brand__workspace=workspace, brand__topics=topics)
    generate_week(client)

    generate_week(client, weekStart=FOLLOWING_MONDAY)

    assert list_post_values(channel, "material_label") == [*topics, "Pricing"]


def test_prompt_record_holds_the_masked_request(client, workspace, channel, standins):
    idea = IdeaFactory(workspace=workspace, text="Anna Schneider signed for €4,000.")
    generate_week(client)

    [record] = client.get(f"/api/v1/posts/{idea.posts.get().id}/prompt-records").json()["results"]

    assert "[CLIENT] signed for [AMOUNT]." in record["sentText"]
    assert record["sentText"] == standins.get(LlmStandIn).requests[0]["messages"][1]["content"]


def test_dismissal_refills_the_slots_from_other_material(client, channel):
    other_channel = ChannelFactory(brand=channel.brand, network=Network.FB_PAGE)
    event = create_event(channel.brand)
    generate_week(client)

    dismiss_material(client, event.posts.get(channel=channel))

    assert list_post_values(channel, "material_kind") == ["topic", "topic"]
    assert list_post_values(other_channel, "material_kind") == ["topic", "topic"]


def test_dismissal_keeps_an_edited_draft_on_another_channel(client, workspace, channel):
    idea = IdeaFactory(workspace=workspace)
    post, edited_post = PostFactory.create_batch(2, channel__brand=channel.brand, source_idea=idea)
    save_revision(edited_post.id, author=workspace.owner, base_revision=1, text="Mine")

    dismiss_material(client, post)

    assert list(idea.posts.all()) == [edited_post]


def test_dismissed_event_does_not_feed_a_new_channel(client, channel):
    event = create_event(channel.brand)
    dismiss_material(client, PostFactory(channel=channel, source_event=event))
    ChannelFactory(brand=channel.brand, network=Network.FB_PAGE)

    generate_week(client)

    assert not event.posts.exists()


def test_dismissal_refuses_a_published_post(client, channel):
    post = PublishedPostFactory(channel=channel, source_event=create_event(channel.brand))

    assert dismiss_material(client, post).json()["code"] == "post_published"


def test_dismissal_refuses_a_post_without_material(client, channel):
    assert dismiss_material(client, PostFactory(channel=channel)).json()["code"] == "no_material"
