"""A message here only wakes a worker up. The work is in PostgreSQL, so none can be lost."""

from datetime import timedelta

from celery import shared_task
from celery.schedules import crontab

from weekvoice.core.jobs import register_periodic_task
from weekvoice.publishing import channel_checks, dispatcher, late_links
from weekvoice.publishing.claims import (
    claim_attempts,
    list_claimable_attempts,
    release_stalled_attempts,
)
from weekvoice.publishing.health import record_heartbeat
from weekvoice.publishing.runner import run_attempt

DISPATCH_INTERVAL = timedelta(seconds=1)
MAX_WAKEUP_COUNT = 64
MAX_BATCH_SIZE = 4
WAKEUP_EXPIRY_SECONDS = 30


@shared_task(expires=WAKEUP_EXPIRY_SECONDS)
def run_attempts(batch_size: int) -> None:
    while claims := claim_attempts(batch_size):
        for claim in claims:
            run_attempt(claim)


def wake_workers() -> None:
    """A claim is the largest cost of a post, so in a backlog each one takes several attempts."""
    attempt_count = list_claimable_attempts()[: MAX_WAKEUP_COUNT * MAX_BATCH_SIZE].count()
    for _ in range(min(attempt_count, MAX_WAKEUP_COUNT)):
        run_attempts.delay(batch_size=max(1, attempt_count // MAX_WAKEUP_COUNT))


@register_periodic_task(DISPATCH_INTERVAL)
def dispatch_posts() -> None:
    release_stalled_attempts()
    dispatcher.update_scheduled_statuses()
    dispatcher.claim_due_posts()
    # The broadcast locks the new attempts, so a worker that was already awake would skip them.
    dispatcher.broadcast_attempt_changes()
    wake_workers()
    record_heartbeat()


@shared_task
def check_channel(channel_id: str) -> None:
    channels = channel_checks.list_unchecked_channels().select_related("brand", "token_ref")
    if channel := channels.filter(id=channel_id).first():
        channel_checks.check_channel(channel)


@register_periodic_task(crontab(minute=17))
def check_channels() -> None:
    for channel_id in channel_checks.list_unchecked_channels().values_list("id", flat=True):
        # Not on the publishing queue, where a day's checks could delay a post.
        check_channel.apply_async((str(channel_id),), queue="default")


@register_periodic_task(crontab(minute="7,37"))
def link_moderated_posts() -> None:
    late_links.link_moderated_posts()
