from datetime import timedelta

from celery import shared_task
from celery.schedules import crontab
from django.utils import timezone

from weekvoice.core.errors import MailUnavailableError
from weekvoice.core.jobs import register_periodic_task
from weekvoice.core.mail import send_email
from weekvoice.notifications.models import Notification

RETENTION_PERIOD = timedelta(days=60)


@shared_task(autoretry_for=(MailUnavailableError,), retry_backoff=30, max_retries=8)
def send_notification_email(notification_id: str) -> None:
    notification = Notification.objects.select_related("user").filter(id=notification_id).first()
    if notification:
        send_email(
            recipient=notification.user.email, subject=notification.title, body=notification.body
        )


@register_periodic_task(crontab(hour=3, minute=20))
def delete_old_notifications() -> None:
    Notification.objects.filter(created_at__lt=timezone.now() - RETENTION_PERIOD).delete()
