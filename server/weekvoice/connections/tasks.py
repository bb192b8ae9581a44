from datetime import timedelta

from django.utils import timezone

from weekvoice.connections.authorization import RESULT_LIFETIME
from weekvoice.connections.credentials import list_unreferenced_credentials
from weekvoice.connections.models import Authorization
from weekvoice.core.jobs import register_periodic_task

# A result redeemed just before it expires is unreferenced until its request stores it.
UNREFERENCED_CREDENTIAL_LIFETIME = RESULT_LIFETIME + timedelta(minutes=5)


@register_periodic_task(timedelta(minutes=10))
def delete_unused_credentials() -> None:
    now = timezone.now()
    Authorization.objects.filter(expires_at__lt=now).delete()
    cutoff = now - UNREFERENCED_CREDENTIAL_LIFETIME
    list_unreferenced_credentials().filter(created_at__lt=cutoff).delete()
