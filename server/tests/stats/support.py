from datetime import timedelta

from django.utils import timezone

from dev.seed.channels import connect_to_standin
from tests.factories import ChannelFactory, PostStatFactory, PublishedPostFactory
from weekvoice.posts.tracking import tag_link

INVALID_PARAMETER_BODY = {"error": {"code": 100, "message": "(#100)"}}


def connect_channel(brand, network):
    return connect_to_standin(ChannelFactory(brand=brand, network=network))


def create_published_post(channel, *, age=timedelta(hours=1), **fields):
    return PublishedPostFactory(channel=channel, published_at=timezone.now() - age, **fields)


def create_linked_post(channel):
    post = create_published_post(channel)
    post.text = tag_link("https://nordlicht.example/a", network=channel.network, post_id=post.id)
    post.save()
    return post


def create_stat(channel, *, age_days=1, text="One page.", topic="", **figures):
    post = create_published_post(channel, age=timedelta(days=age_days), text=text, topic=topic)
    return PostStatFactory(post=post, **figures)


def get_stats(client, **query):
    return client.get("/api/v1/stats", query).json()


def get_metric(client, metric, **query):
    return next(item for item in get_stats(client, **query)["metrics"] if item["metric"] == metric)


def list_gap_reasons(client, metric):
    return [gap["reason"] for gap in get_metric(client, metric)["gaps"]]


def get_post_figures(client):
    """Maps each metric of the newest post to its value, or else to the reason it has none."""
    figures = client.get("/api/v1/stats/posts").json()["results"][0]["figures"]
    return {figure["metric"]: figure["gapReason"] or figure["value"] for figure in figures}
