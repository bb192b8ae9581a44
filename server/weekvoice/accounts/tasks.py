from celery.schedules import crontab
from django.utils import timezone
from rest_framework_simplejwt.tokens import RefreshToken

from weekvoice.accounts.models import Session, SignInCode
from weekvoice.core.jobs import register_periodic_task


@register_periodic_task(crontab(hour=3, minute=10))
def delete_expired_sign_ins() -> None:
    now = timezone.now()
    SignInCode.objects.filter(expires_at__lt=now).delete()
    Session.objects.filter(refreshed_at__lt=now - RefreshToken.lifetime).delete()
