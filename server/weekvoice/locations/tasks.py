from datetime import timedelta

from celery.schedules import crontab
from django.db.models import Q
from django.utils import timezone

from weekvoice.core.jobs import register_periodic_task
from weekvoice.locations.models import Location, LocationOrigin

READING_RETENTION = timedelta(days=7)
LOCATION_RETENTION = timedelta(days=60)


@register_periodic_task(crontab(hour=3, minute=40))
def delete_old_locations() -> None:
    today = timezone.now().date()
    is_old_reading = Q(origin=LocationOrigin.DEVICE, end_date__lt=today - READING_RETENTION)
    Location.objects.filter(is_old_reading | Q(end_date__lt=today - LOCATION_RETENTION)).delete()
