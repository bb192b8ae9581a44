"""Runs each job slot as a Celery task of its own.

A workspace has at most `LLM_CONCURRENCY` tasks queued or running, and each finished task queues
the next. Workspaces therefore take turns in the queue, however large their jobs are.
"""

from datetime import timedelta
from functools import lru_cache, partial
from threading import Lock
from uuid import UUID

from celery import shared_task
from django.conf import settings
from django.db import transaction
from django.db.models import Exists, OuterRef, Q
from django.utils import timezone

from weekvoice.brands.models import Brand, Channel
from weekvoice.core.errors import ApplicationError
from weekvoice.drafting.drafts import list_week_texts, save_draft, write_draft
from weekvoice.drafting.errors import GenerationInterruptedError
from weekvoice.drafting.job_notifications import notify_job_result
from weekvoice.drafting.material import Material, build_event_material, build_idea_material
from weekvoice.drafting.models import UNFINISHED_STATUSES, JobSlot, JobSlotStatus
from weekvoice.drafting.writing import Draft, is_repairable_repeat
from weekvoice.ideas.errors import IdeaClosedError
from weekvoice.ideas.models import IdeaStatus
from weekvoice.ideas.services import lock_idea, update_idea_fields
from weekvoice.notifications.live import broadcast_change
from weekvoice.posts.models import MaterialKind
from weekvoice.posts.services import PostTime
from weekvoice.scheduling.slots import FILLED, reserve_slot
from weekvoice.voice.context import VoiceContext, load_voice_context
from weekvoice.workspaces.models import Workspace

INTERRUPTED = GenerationInterruptedError.code
MAX_CACHED_VOICE_COUNT = 32

# Without it, the threads that start a job together would each analyze the same voice.
voice_cache_lock = Lock()


def lock_workspace_jobs(workspace_id: UUID) -> None:
    """Serializes the planning and dispatching of a workspace until the transaction ends."""
    Workspace.objects.select_for_update(no_key=True).filter(id=workspace_id).values("id").first()


@transaction.atomic
def dispatch_slots(workspace_id: UUID) -> None:
    lock_workspace_jobs(workspace_id)
    slots = JobSlot.objects.filter(job__workspace_id=workspace_id)
    running_count = slots.filter(status=JobSlotStatus.RUNNING).count()
    capacity = max(0, settings.LLM_CONCURRENCY - running_count)
    pending_slots = slots.filter(status=JobSlotStatus.PENDING).order_by("created_at")
    slot_ids = list(pending_slots.values_list("id", flat=True)[:capacity])
    JobSlot.objects.filter(id__in=slot_ids).update(
        status=JobSlotStatus.RUNNING, queued_at=timezone.now()
    )
    for slot_id in slot_ids:
        transaction.on_commit(partial(draft_slot.delay, str(slot_id)))


def build_slot_material(job_slot: JobSlot) -> Material:
    if job_slot.source_idea:
        return build_idea_material(job_slot.source_idea, job_slot.channel.brand)
    if job_slot.source_event:
        return build_event_material(job_slot.source_event, job_slot.channel.brand)
    return Material(kind=MaterialKind.TOPIC, text=job_slot.topic)


@lru_cache(maxsize=MAX_CACHED_VOICE_COUNT)
def load_job_voice(_job_id: UUID, brand: Brand) -> VoiceContext:
    """`_job_id` is part of the cache key, so that each job sees the latest edits."""
    return load_voice_context(brand)


def write_slot_draft(
    job_slot: JobSlot, material: Material, first_attempt: Draft | None = None
) -> Draft:
    with voice_cache_lock:
        voice = load_job_voice(job_slot.job_id, job_slot.channel.brand)
    return write_draft(
        job_slot.channel, job_slot.local_date, material, voice, first_attempt=first_attempt
    )


def finish_slot(job_slot: JobSlot, status: JobSlotStatus, reason: str = "") -> bool:
    """Returns False if the slot has already ended, as after a timeout."""
    running_slots = JobSlot.objects.filter(id=job_slot.id, status=JobSlotStatus.RUNNING)
    return running_slots.update(status=status, reason=reason) == 1


def mark_idea_used(idea_id: UUID, channel: Channel) -> None:
    """Raises if the idea was dismissed, reassigned or accepted while the model was writing.

    An idea that can be split stays in the ideas box, because one draft does not exhaust it. It
    gets the brand of `channel`, so that a later edit cannot suggest it to another brand.
    """
    with lock_idea(idea_id) as idea:
        is_dismissed = idea.status == IdeaStatus.DISMISSED
        is_reassigned = idea.brand_id not in (None, channel.brand_id)
        if is_dismissed or is_reassigned or idea.posts.filter(channel=channel).exists():
            raise IdeaClosedError(f"idea_id={idea.id} is no longer open to channel_id={channel.id}")
        if idea.status == IdeaStatus.NEW:
            status = IdeaStatus.NEW if idea.split_count else IdeaStatus.USED
            update_idea_fields(idea, status=status, brand=channel.brand)


@transaction.atomic
def fill_slot(job_slot: JobSlot, draft: Draft, material: Material) -> bool:
    """Saves `draft` unless the slot was taken while the model was writing.

    Returns False, and leaves the slot running, if `draft` needs a repair first.
    """
    channel = job_slot.channel
    # Of two drafts that finish together, the one that gets this lock second sees the other.
    Brand.objects.select_for_update(no_key=True).filter(id=channel.brand_id).values("id").first()
    if is_repairable_repeat(draft, list_week_texts(channel, job_slot.local_date)):
        return False
    slot = reserve_slot(channel, job_slot.local_date)
    if slot is None:
        finish_slot(job_slot, JobSlotStatus.SKIPPED, FILLED)
    elif finish_slot(job_slot, JobSlotStatus.CREATED):
        if material.idea_id:
            mark_idea_used(material.idea_id, channel)
        time = PostTime(**slot.get_time_fields())
        save_draft(draft, material, channel, time, author=job_slot.job.requested_by)
    return True


def claim_slot(job_slot_id: str) -> JobSlot | None:
    """Returns None for a slot that has ended or that another worker has taken."""
    slots = JobSlot.objects.filter(id=job_slot_id, status=JobSlotStatus.RUNNING)
    if not slots.filter(started_at=None).update(started_at=timezone.now()):
        return None
    related_names = ("job__requested_by", "channel__brand", "source_idea", "source_event")
    return slots.select_related(*related_names).first()


@shared_task
def draft_slot(job_slot_id: str) -> None:
    job_slot = claim_slot(job_slot_id)
    if job_slot is None:
        return
    try:
        material = build_slot_material(job_slot)
        draft = write_slot_draft(job_slot, material)
        while not fill_slot(job_slot, draft, material):
            draft = write_slot_draft(job_slot, material, first_attempt=draft)
    except ApplicationError as error:
        finish_slot(job_slot, JobSlotStatus.FAILED, error.code)
    except Exception:
        finish_slot(job_slot, JobSlotStatus.FAILED, INTERRUPTED)
        raise
    finally:
        dispatch_slots(job_slot.job.workspace_id)
        broadcast_change(job_slot.job.workspace_id, "weeks")
        notify_job_result(job_slot.job)


def fail_stalled_jobs(workspace_id: UUID) -> None:
    """Ends each job that has a slot whose worker died, so that it can be generated again."""
    deadline = timezone.now() - timedelta(seconds=2 * settings.LLM_TIMEOUT_SECONDS)
    # A long wait in the queue is no fault while the tasks ahead of it are still being taken.
    is_queue_advancing = Exists(
        JobSlot.objects.filter(queued_at__lte=OuterRef("queued_at"), started_at__gte=deadline)
    )
    is_never_taken = Q(~is_queue_advancing, started_at=None, queued_at__lt=deadline)
    stalled_slots = JobSlot.objects.filter(
        Q(started_at__lt=deadline) | is_never_taken,
        job__workspace_id=workspace_id,
        status=JobSlotStatus.RUNNING,
    )
    for job in {slot.job for slot in stalled_slots.select_related("job")}:
        with transaction.atomic():
            lock_workspace_jobs(workspace_id)
            unfinished_slots = job.slots.filter(status__in=UNFINISHED_STATUSES)
            unfinished_slots.update(status=JobSlotStatus.FAILED, reason=INTERRUPTED)
            broadcast_change(workspace_id, "weeks")
            notify_job_result(job)
