from datetime import timedelta
from functools import partial

from celery import shared_task
from celery.schedules import crontab

from weekvoice.core.jobs import register_periodic_task
from weekvoice.stats.collection import collect_statistics, list_due_channels
from weekvoice.stats.competitors import list_due_brands, refresh_benchmark
from weekvoice.stats.polling import poll_exclusively
from weekvoice.stats.retention import delete_expired_figures
from weekvoice.stats.web_visits import collect_web_visits, list_due_connections

DISPATCH_SECONDS = 5 * 60


@shared_task(expires=DISPATCH_SECONDS)
def run_statistics_collection(channel_id: str) -> None:
    if channel := list_due_channels().filter(id=channel_id).first():
        name = f"statistics:{channel.id}:{channel.token_ref_id}"
        poll_exclusively(name, partial(collect_statistics, channel))


@shared_task(expires=DISPATCH_SECONDS)
def run_web_visit_collection(connection_id: str) -> None:
    if connection := list_due_connections().filter(id=connection_id).first():
        name = f"web_visits:{connection.credential_id}"
        poll_exclusively(name, partial(collect_web_visits, connection))


@shared_task(expires=DISPATCH_SECONDS)
def run_benchmark_refresh(brand_id: str) -> None:
    if brand := list_due_brands().filter(id=brand_id).first():
        poll_exclusively(f"benchmark:{brand.id}", partial(refresh_benchmark, brand))


@register_periodic_task(timedelta(seconds=DISPATCH_SECONDS))
def collect_due_statistics() -> None:
    for channel_id in list_due_channels().values_list("id", flat=True):
        run_statistics_collection.delay(str(channel_id))
    for connection_id in list_due_connections().values_list("id", flat=True):
        run_web_visit_collection.delay(str(connection_id))
    for brand_id in list_due_brands().values_list("id", flat=True):
        run_benchmark_refresh.delay(str(brand_id))


@register_periodic_task(crontab(hour="3", minute="20"))
def enforce_statistics_retention() -> None:
    delete_expired_figures()
