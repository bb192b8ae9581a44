"""Figures collected from the network change the next generated week."""

from datetime import UTC, datetime, timedelta

import pytest

from dev.standins.services.results.audience import Figures
from tests.drafting.generation_support import generate_week, list_sent_data
from tests.factories import BrandFactory, PublishedPostFactory
from tests.stats.support import connect_channel
from weekvoice.stats.tasks import collect_due_statistics

# 09:00 and 17:00 in Berlin.
DEFAULT_TIME = datetime(2027, 1, 6, 8, tzinfo=UTC)
EVENING_TIME = datetime(2027, 1, 6, 16, tzinfo=UTC)


@pytest.fixture
def channel(workspace, audience):
    """Has five weak morning posts on pricing, and five strong evening posts on hiring."""
    brand = BrandFactory(workspace=workspace, topics=["Pricing", "Hiring"])
    channel = connect_channel(brand, "fb_page")
    series = [("Pricing", DEFAULT_TIME, 10), ("Hiring", EVENING_TIME, 90)]
    for topic, published_at, reaction_count in series:
        for index in range(5):
            post = PublishedPostFactory(
                channel=channel,
                topic=topic,
                text=f"A lesson about {topic.lower()}, part {index}.",
                published_at=published_at - timedelta(days=index),
            )
            audience.figures[post.external_post_id] = Figures(1000, reaction_count, 0)
    return channel


def list_drafts(channel):
    return channel.posts.filter(status="draft").order_by("scheduled_at")


def test_week_without_results_uses_the_defaults(client, channel, standins):
    generate_week(client)

    drafts = [(draft.scheduled_at.hour, draft.topic) for draft in list_drafts(channel)]
    assert drafts == [(DEFAULT_TIME.hour, "Pricing"), (DEFAULT_TIME.hour, "Hiring")]
    assert list_sent_data(standins)[0]["voice"]["best_posts"] == []


def test_results_change_the_posting_hour(client, channel):
    collect_due_statistics()

    generate_week(client)

    assert [draft.scheduled_at.hour for draft in list_drafts(channel)] == [EVENING_TIME.hour] * 2


def test_results_change_the_voice_samples(client, channel, standins):
    collect_due_statistics()

    generate_week(client)

    best_posts = list_sent_data(standins)[0]["voice"]["best_posts"]
    assert {text.partition(",")[0] for text in best_posts} == {"A lesson about hiring"}


def test_results_change_the_topic_preference(client, channel):
    collect_due_statistics()

    generate_week(client)

    assert [draft.topic for draft in list_drafts(channel)] == ["Hiring", "Hiring"]
