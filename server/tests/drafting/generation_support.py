import json

from django.test import TestCase

from dev.standins.services.llm import LlmStandIn
from tests.factories import SourceEventFactory

NEXT_MONDAY = "2027-01-11"


def start_generation(client, **body):
    """Starts a job whose tasks never run, because the test's transaction is not committed."""
    return client.post("/api/v1/weeks/generate", {"weekStart": NEXT_MONDAY, **body})


def get_job(client, job_id):
    return client.get(f"/api/v1/generation-jobs/{job_id}").json()


def generate_week(client, **body):
    """Runs a job to its end and returns it."""
    with TestCase.captureOnCommitCallbacks(execute=True):
        response = start_generation(client, **body)
    return get_job(client, response.json()["id"])


def create_event(brand, **fields):
    event = SourceEventFactory(source__workspace=brand.workspace, **fields)
    event.source.brands.add(brand)
    return event


def list_sent_data(standins):
    requests = standins.get(LlmStandIn).requests
    return [json.loads(request["messages"][1]["content"]) for request in requests]


def list_post_values(channel, field_name):
    return list(channel.posts.order_by("scheduled_at").values_list(field_name, flat=True))
