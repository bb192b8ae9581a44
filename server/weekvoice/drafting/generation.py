"""Starts the jobs that fill a week's free slots."""

from collections.abc import Collection
from datetime import date, timedelta
from uuid import UUID

from django.db import transaction

from weekvoice.brands.models import Channel
from weekvoice.core.rate_limits import enforce_rate_limit
from weekvoice.core.time_zones import get_week_start
from weekvoice.drafting.errors import NoActiveChannelError
from weekvoice.drafting.job_runner import dispatch_slots, fail_stalled_jobs, lock_workspace_jobs
from weekvoice.drafting.material_selection import assign_material
from weekvoice.drafting.models import UNFINISHED_STATUSES, GenerationJob, JobSlot, JobSlotStatus
from weekvoice.notifications.live import broadcast_change
from weekvoice.scheduling.slots import FILLED, Slot, list_slots
from weekvoice.workspaces.models import Membership

GENERATION_RATE = "60/minute"


def list_active_channels(workspace_id: UUID, brand_ids: Collection[UUID] = ()) -> list[Channel]:
    """Returns the channels that get drafts. Empty `brand_ids` stand for every brand."""
    channels = Channel.objects.filter(
        brand__workspace_id=workspace_id,
        brand__is_archived=False,
        brand__is_paused=False,
        is_archived=False,
    )
    if brand_ids:
        channels = channels.filter(brand_id__in=brand_ids)
    return list(channels.select_related("brand").order_by("brand__created_at", "created_at"))


def list_week_slots(channels: Collection[Channel], week_start: date) -> list[Slot]:
    return list_slots(channels, week_start, week_start + timedelta(days=6))


@transaction.atomic
def start_job(job: GenerationJob, slots: list[Slot]) -> None:
    """Saves `job` and queues the free `slots`. A slot that another job holds counts as filled."""
    lock_workspace_jobs(job.workspace_id)
    fail_stalled_jobs(job.workspace_id)
    unfinished_slots = JobSlot.objects.filter(
        job__workspace_id=job.workspace_id, status__in=UNFINISHED_STATUSES
    )
    held_slots = set(unfinished_slots.values_list("channel", "local_date"))

    free_slots, skipped_slots = [], []
    for slot in slots:
        if slot.skip_reason is None and (slot.channel.id, slot.local_date) not in held_slots:
            free_slots.append(slot)
        else:
            skipped_slots.append(
                JobSlot(
                    job=job,
                    channel=slot.channel,
                    local_date=slot.local_date,
                    status=JobSlotStatus.SKIPPED,
                    reason=slot.skip_reason or FILLED,
                )
            )
    job.save()
    JobSlot.objects.bulk_create([*skipped_slots, *assign_material(job, free_slots)])
    dispatch_slots(job.workspace_id)
    broadcast_change(job.workspace_id, "weeks")


def generate_week(
    membership: Membership, *, week_start: date, brand_ids: Collection[UUID] = ()
) -> GenerationJob:
    """Any date of a week stands for that week."""
    enforce_rate_limit(scope="generation", key=str(membership.workspace_id), rate=GENERATION_RATE)
    channels = list_active_channels(membership.workspace_id, brand_ids)
    if not channels:
        raise NoActiveChannelError("brand_ids selects no channel of an active brand")
    job = GenerationJob(
        workspace_id=membership.workspace_id,
        requested_by=membership.user,
        brand_ids=list({channel.brand_id for channel in channels}),
        week_start=get_week_start(week_start),
    )
    start_job(job, list_week_slots(channels, job.week_start))
    return job
