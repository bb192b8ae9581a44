from collections.abc import Mapping
from dataclasses import asdict, dataclass
from datetime import date
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from weekvoice.accounts.models import User
from weekvoice.core.translation import translate_message
from weekvoice.notifications.gateway import get_push_gateway
from weekvoice.notifications.models import Notification, NotificationKind
from weekvoice.notifications.tasks import send_notification_email

EMAILED_KINDS = {
    NotificationKind.CHANGES_REQUESTED,
    NotificationKind.POST_FAILED,
    NotificationKind.POSTS_MISSED,
    NotificationKind.CHANNEL_EXPIRING,
    NotificationKind.CHANNEL_EXPIRED,
    NotificationKind.REPORT_READY,
}
PAYLOAD_FIELDS = (
    "id",
    "kind",
    "title",
    "body",
    "created_at",
    "workspace_id",
    "post_id",
    "revision",
    "channel_id",
    "week_start",
)


@dataclass(frozen=True)
class NotificationTarget:
    workspace_id: UUID
    post_id: UUID | None = None
    revision: int | None = None
    channel_id: UUID | None = None
    week_start: date | None = None


def notify_user(
    *,
    user: User,
    kind: NotificationKind,
    message_key: str,
    values: Mapping[str, Any],
    target: NotificationTarget,
    deduplication_key: str,
) -> None:
    """Stores a notification once per `kind` and `deduplication_key`; delivers it after commit.

    Its texts are the messages `<message_key>_title` and `<message_key>_body` in the user's
    language. A delivery failure is logged, never raised.
    """
    notification, is_created = Notification.objects.get_or_create(
        user=user,
        kind=kind,
        deduplication_key=deduplication_key,
        defaults={
            "title": translate_message(user.locale, f"{message_key}_title", **values),
            "body": translate_message(user.locale, f"{message_key}_body", **values),
            "email_due_at": timezone.now() if kind in EMAILED_KINDS else None,
            **asdict(target),
        },
    )
    if not is_created:
        return
    payload = {name: getattr(notification, name) for name in PAYLOAD_FIELDS}
    gateway = get_push_gateway()
    transaction.on_commit(lambda: gateway.send_notification(user.id, payload), robust=True)
    if notification.email_due_at:
        notification_id = str(notification.id)
        transaction.on_commit(lambda: send_notification_email.delay(notification_id), robust=True)
