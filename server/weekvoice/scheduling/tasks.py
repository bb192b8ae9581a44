from datetime import timedelta
from uuid import UUID

from celery import shared_task

from weekvoice.core.jobs import register_periodic_task
from weekvoice.scheduling.travel import apply_calendar_changes
from weekvoice.sources.models import TravelChange


@shared_task
def update_user_travel(user_id: str) -> None:
    if TravelChange.objects.filter(user_id=user_id).exists():
        apply_calendar_changes(UUID(user_id))


@register_periodic_task(timedelta(seconds=10))
def dispatch_travel_changes() -> None:
    for user_id in TravelChange.objects.values_list("user_id", flat=True).distinct():
        update_user_travel.delay(str(user_id))
