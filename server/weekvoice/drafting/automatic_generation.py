"""Drafts each brand's next week once, on the morning of its generation day."""

from collections import defaultdict
from datetime import date, time, timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from weekvoice.accounts.billing import build_active_plan_filter
from weekvoice.brands.models import Brand
from weekvoice.core.time_zones import convert_to_utc, get_local_date, get_week_start
from weekvoice.drafting.generation import list_active_channels, list_week_slots, start_job
from weekvoice.drafting.job_runner import lock_workspace_jobs
from weekvoice.drafting.models import GenerationJob

GENERATION_TIME = time(7)


def find_due_week_start(brand: Brand) -> date | None:
    """Returns next Monday from the generation time until the week ends, which covers an outage.

    A brand that was created after that time waits a week: its owner is still setting it up.
    """
    now = timezone.now()
    week_start = get_week_start(get_local_date(now, brand.timezone))
    due_date = week_start + timedelta(days=brand.generation_day)
    due_at = convert_to_utc(due_date, GENERATION_TIME, brand.timezone)
    return week_start + timedelta(weeks=1) if brand.created_at <= due_at <= now else None


@transaction.atomic
def start_automatic_job(workspace_id: UUID, week_start: date, brand_ids: set[UUID]) -> None:
    lock_workspace_jobs(workspace_id)
    earlier_jobs = GenerationJob.objects.filter(
        workspace_id=workspace_id, week_start=week_start, is_automatic=True
    )
    remaining_ids = brand_ids.difference(*earlier_jobs.values_list("brand_ids", flat=True))
    if not remaining_ids:
        return
    job = GenerationJob(
        workspace_id=workspace_id,
        brand_ids=list(remaining_ids),
        week_start=week_start,
        is_automatic=True,
    )
    start_job(job, list_week_slots(list_active_channels(workspace_id, remaining_ids), week_start))


def start_automatic_jobs() -> None:
    """The brands of a workspace that are due together share one job and one notification."""
    brands = Brand.objects.filter(generates_automatically=True, is_paused=False, is_archived=False)
    due_brand_ids: dict[tuple[UUID, date], set[UUID]] = defaultdict(set)
    for brand in brands.filter(build_active_plan_filter("workspace__owner")):
        if week_start := find_due_week_start(brand):
            due_brand_ids[brand.workspace_id, week_start].add(brand.id)
    for (workspace_id, week_start), brand_ids in due_brand_ids.items():
        start_automatic_job(workspace_id, week_start, brand_ids)
