from celery.schedules import crontab

from weekvoice.core.jobs import register_periodic_task
from weekvoice.posts.media_cleanup import delete_unused_media
from weekvoice.uploads.cleanup import delete_orphaned_files, list_stored_workspace_ids


@register_periodic_task(crontab(hour=3, minute=20))
def clean_up_media() -> None:
    for workspace_id in list_stored_workspace_ids():
        delete_unused_media(workspace_id)
        delete_orphaned_files(workspace_id)
