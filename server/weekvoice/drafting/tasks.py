from datetime import timedelta

from celery.schedules import crontab
from django.template.loader import get_template
from django.utils import timezone

from weekvoice.core.jobs import register_periodic_task, run_at_worker_start
from weekvoice.drafting.automatic_generation import start_automatic_jobs
from weekvoice.drafting.drafts import DRAFT_PROMPT
from weekvoice.drafting.job_runner import dispatch_slots, fail_stalled_jobs
from weekvoice.drafting.material_selection import HISTORY_PERIOD
from weekvoice.drafting.models import UNFINISHED_STATUSES, GenerationJob, JobSlot
from weekvoice.integrations.http import get_client
from weekvoice.scheduling.public_holidays import load_holiday_calendars


@run_at_worker_start
def preload_drafting() -> None:
    """Each thread of a worker's first job would otherwise load these for itself."""
    get_client()
    get_template(DRAFT_PROMPT.template_name)
    load_holiday_calendars()


@register_periodic_task(timedelta(minutes=10))
def generate_due_weeks() -> None:
    start_automatic_jobs()


@register_periodic_task(timedelta(seconds=30))
def recover_generation_jobs() -> None:
    unfinished_slots = JobSlot.objects.filter(status__in=UNFINISHED_STATUSES)
    for workspace_id in set(unfinished_slots.values_list("job__workspace", flat=True)):
        fail_stalled_jobs(workspace_id)
        dispatch_slots(workspace_id)


@register_periodic_task(crontab(hour=3, minute=40))
def delete_old_generation_jobs() -> None:
    GenerationJob.objects.filter(created_at__lt=timezone.now() - HISTORY_PERIOD).delete()
