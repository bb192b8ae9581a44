from datetime import timedelta
from uuid import UUID

from celery import shared_task

from weekvoice.core.jobs import register_periodic_task
from weekvoice.ideas import links


@shared_task
def read_link(idea_id: str) -> None:
    links.read_link(UUID(idea_id))


@register_periodic_task(timedelta(minutes=1))
def fail_stalled_links() -> None:
    links.fail_stalled_links()
