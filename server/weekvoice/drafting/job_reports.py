"""The state of a job, derived from its slots."""

from collections import Counter
from collections.abc import Collection
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from django.db import models

from weekvoice.drafting.models import UNFINISHED_STATUSES, GenerationJob, JobSlot, JobSlotStatus


class JobStatus(models.TextChoices):
    RUNNING = "running"
    SUCCEEDED = "succeeded"
    PARTIALLY_FAILED = "partially_failed"
    FAILED = "failed"


@dataclass(frozen=True)
class ReasonCount:
    reason: str
    count: int


@dataclass(frozen=True)
class JobReport:
    id: UUID
    week_start: date
    created_count: int
    pending_slots: list[JobSlot]
    skips: list[ReasonCount]
    failures: list[ReasonCount]

    @property
    def skipped_count(self) -> int:
        return sum(skip.count for skip in self.skips)

    @property
    def failed_count(self) -> int:
        return sum(failure.count for failure in self.failures)

    @property
    def status(self) -> JobStatus:
        if self.pending_slots:
            return JobStatus.RUNNING
        if not self.failures:
            return JobStatus.SUCCEEDED
        return JobStatus.PARTIALLY_FAILED if self.created_count else JobStatus.FAILED


def count_reasons(slots: Collection[JobSlot], status: JobSlotStatus) -> list[ReasonCount]:
    counts = Counter(slot.reason for slot in slots if slot.status == status)
    return [ReasonCount(reason, count) for reason, count in counts.most_common()]


def summarize_slots(job: GenerationJob, slots: Collection[JobSlot]) -> JobReport:
    return JobReport(
        id=job.id,
        week_start=job.week_start,
        created_count=sum(slot.status == JobSlotStatus.CREATED for slot in slots),
        pending_slots=[slot for slot in slots if slot.status in UNFINISHED_STATUSES],
        skips=count_reasons(slots, JobSlotStatus.SKIPPED),
        failures=count_reasons(slots, JobSlotStatus.FAILED),
    )


def build_job_report(job: GenerationJob) -> JobReport:
    return summarize_slots(job, list(job.slots.order_by("created_at")))


def find_week_report(week_start: date, channel_ids: Collection[UUID]) -> JobReport | None:
    """Reports on the channels' running jobs as one, or else on their latest job that had work."""
    slots = JobSlot.objects.filter(job__week_start=week_start, channel_id__in=channel_ids)
    attempted_slots = slots.exclude(status=JobSlotStatus.SKIPPED)
    latest_slot = attempted_slots.select_related("job").order_by("created_at").last()
    if latest_slot is None:
        return None
    unfinished_slots = slots.filter(status__in=UNFINISHED_STATUSES)
    job_ids = {latest_slot.job_id, *unfinished_slots.values_list("job", flat=True)}
    return summarize_slots(
        latest_slot.job, list(slots.filter(job__in=job_ids).order_by("created_at"))
    )
