from datetime import timedelta

from celery import shared_task
from celery.schedules import crontab
from django.db.models import QuerySet
from django.utils import timezone

from weekvoice.core.jobs import register_periodic_task
from weekvoice.core.mail import send_email
from weekvoice.notifications.models import Notification

RETENTION_PERIOD = timedelta(days=60)
EMAIL_RETRY_DELAY = timedelta(minutes=5)
MAX_EMAIL_AGE = timedelta(days=1)


def list_due_emails() -> QuerySet[Notification]:
    now = timezone.now()
    return Notification.objects.filter(email_due_at__lte=now, created_at__gt=now - MAX_EMAIL_AGE)


@shared_task
def send_notification_email(notification_id: str) -> None:
    """Postponing the e-mail claims it; after a failure it therefore becomes due again."""
    retry_at = timezone.now() + EMAIL_RETRY_DELAY
    if not list_due_emails().filter(id=notification_id).update(email_due_at=retry_at):
        return
    notification = Notification.objects.select_related("user").get(id=notification_id)
    send_email(
        recipient=notification.user.email, subject=notification.title, body=notification.body
    )
    Notification.objects.filter(id=notification_id).update(email_due_at=None)


@register_periodic_task(timedelta(minutes=1))
def send_due_emails() -> None:
    for notification_id in list_due_emails().values_list("id", flat=True):
        send_notification_email.delay(str(notification_id))


@register_periodic_task(crontab(hour=3, minute=20))
def delete_old_notifications() -> None:
    Notification.objects.filter(created_at__lt=timezone.now() - RETENTION_PERIOD).delete()
