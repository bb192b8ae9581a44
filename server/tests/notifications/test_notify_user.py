from uuid import uuid4

import pytest
from django.core import mail

from dev.push import RecordingPushGateway
from weekvoice.core import translation
from weekvoice.notifications.models import NotificationKind
from weekvoice.notifications.services import NotificationTarget, notify_user


@pytest.fixture
def send_notification(membership, monkeypatch, django_capture_on_commit_callbacks):
    catalog = {"sample_title": "Title", "sample_body": {"one": "1 post", "other": "{count} posts"}}
    monkeypatch.setattr(translation, "load_catalog", lambda _package, _language: catalog)

    def notify_owner(kind=NotificationKind.WEEK_READY, workspace_id=membership.workspace_id):
        with django_capture_on_commit_callbacks(execute=True):
            notify_user(
                user=membership.user,
                kind=kind,
                message_key="tests.sample",
                values={"count": 2},
                target=NotificationTarget(workspace_id),
                deduplication_key="key",
            )

    return notify_owner


def test_notification_is_pushed_once_per_key(send_notification):
    send_notification()
    send_notification()

    assert [payload["body"] for _user_id, payload in RecordingPushGateway.sends] == ["2 posts"]


def test_failure_is_also_sent_by_mail(send_notification, membership):
    send_notification(NotificationKind.POST_FAILED)

    assert [message.to for message in mail.outbox] == [[membership.user.email]]


def test_notification_is_listed_when_the_gateway_fails(send_notification, client, monkeypatch):
    def raise_error(*_args):
        raise ConnectionError

    monkeypatch.setattr(RecordingPushGateway, "send_notification", raise_error)

    send_notification()

    assert len(client.get("/api/v1/notifications").json()["results"]) == 1


def test_notification_of_a_former_workspace_is_not_listed(send_notification, client):
    send_notification(workspace_id=uuid4())

    assert client.get("/api/v1/notifications").json()["results"] == []
