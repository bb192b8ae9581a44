from uuid import uuid4

import pytest
from django.core import mail
from django.test import override_settings

from dev.push import RecordingPushGateway
from weekvoice.core import translation
from weekvoice.notifications.models import NotificationKind
from weekvoice.notifications.services import NotificationTarget, notify_user
from weekvoice.notifications.tasks import (
    EMAIL_RETRY_DELAY,
    send_due_emails,
    send_notification_email,
)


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


def test_mail_whose_task_was_lost_is_sent_later(send_notification, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(send_notification_email, "delay", lambda _notification_id: None)
        send_notification(NotificationKind.POST_FAILED)

    send_due_emails()

    assert len(mail.outbox) == 1


def test_mail_is_retried_after_an_smtp_failure(send_notification, clock, unused_tcp_port):
    smtp_backend = "django.core.mail.backends.smtp.EmailBackend"
    with override_settings(EMAIL_BACKEND=smtp_backend, EMAIL_PORT=unused_tcp_port):
        send_notification(NotificationKind.POST_FAILED)
    clock.shift(EMAIL_RETRY_DELAY)

    send_due_emails()

    assert len(mail.outbox) == 1


def test_sent_mail_is_not_repeated(send_notification, clock):
    send_notification(NotificationKind.POST_FAILED)
    clock.shift(EMAIL_RETRY_DELAY)

    send_due_emails()

    assert len(mail.outbox) == 1


def test_notification_is_listed_when_the_gateway_fails(send_notification, client, monkeypatch):
    def raise_error(*_args):
        raise ConnectionError

    monkeypatch.setattr(RecordingPushGateway, "send_notification", raise_error)

    send_notification()

    assert len(client.get("/api/v1/notifications").json()["results"]) == 1


def test_notification_of_a_former_workspace_is_not_listed(send_notification, client):
    send_notification(workspace_id=uuid4())

    assert client.get("/api/v1/notifications").json()["results"] == []
