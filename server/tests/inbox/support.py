from django.test import TestCase

from weekvoice.inbox.tasks import collect_due_comments

NETWORKS = ["linkedin_page", "fb_page", "instagram"]


def collect_and_suggest():
    with TestCase.captureOnCommitCallbacks(execute=True):
        collect_due_comments()


def list_inbox(client, **query):
    return client.get("/api/v1/inbox", query).json()["results"]


def send_reply(client, comment, text="Köszönjük!", **body):
    return client.post(f"/api/v1/inbox/{comment.id}/reply", {"text": text, **body})


def list_sent_replies(audience):
    return [item.text for items in audience.comments.values() for item in items if item.owner_id]
