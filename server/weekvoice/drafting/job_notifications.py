from babel.dates import format_skeleton

from weekvoice.drafting.models import UNFINISHED_STATUSES, GenerationJob, JobSlotStatus
from weekvoice.notifications.models import NotificationKind
from weekvoice.notifications.services import NotificationTarget, notify_user
from weekvoice.workspaces.models import Role
from weekvoice.workspaces.selectors import list_users_with_roles


def notify_job_result(job: GenerationJob) -> None:
    """Tells each member once that an automatic job has ended, unless it had nothing to do."""
    if not job.is_automatic:
        return
    statuses = list(job.slots.values_list("status", flat=True))
    created_count = statuses.count(JobSlotStatus.CREATED)
    failed_count = statuses.count(JobSlotStatus.FAILED)
    is_running = any(status in UNFINISHED_STATUSES for status in statuses)
    if is_running or created_count + failed_count == 0:
        return
    for user in list_users_with_roles(job.workspace_id, list(Role)):
        notify_user(
            user=user,
            kind=NotificationKind.WEEK_READY,
            message_key="drafting.week_incomplete" if failed_count else "drafting.week_ready",
            values={
                "count": failed_count or created_count,
                "date": format_skeleton("MMMMd", job.week_start, locale=user.locale),
            },
            target=NotificationTarget(job.workspace_id, week_start=job.week_start),
            deduplication_key=str(job.id),
        )
