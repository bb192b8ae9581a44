from datetime import timedelta
from itertools import chain
from uuid import UUID

from django.core.files.storage import default_storage
from django.utils import timezone

from weekvoice.uploads.models import UPLOAD_DIRECTORY, Media

# A file is written before its row is committed.
MIN_ORPHAN_AGE = timedelta(hours=1)


def list_directory(path: str) -> tuple[list[str], list[str]]:
    """Returns the names of the directories and files in `path`, which need not exist."""
    try:
        return default_storage.listdir(path)
    except FileNotFoundError:
        return [], []


def list_stored_workspace_ids() -> list[UUID]:
    """Includes deleted workspaces whose files remain."""
    directory_names, _ = list_directory(UPLOAD_DIRECTORY)
    return [UUID(name) for name in directory_names]


def list_workspace_files(workspace_id: UUID) -> list[str]:
    directory = f"{UPLOAD_DIRECTORY}/{workspace_id}"
    _, file_names = list_directory(directory)
    return [f"{directory}/{name}" for name in file_names]


def delete_workspace_files(workspace_id: UUID) -> None:
    """Deletes every media file of a workspace. Call it after the workspace's deletion commits."""
    for path in list_workspace_files(workspace_id):
        default_storage.delete(path)


def delete_orphaned_files(workspace_id: UUID) -> None:
    """Deletes the files that no `Media` row names."""
    media = Media.objects.filter(workspace_id=workspace_id)
    used_paths = set(chain(*media.values_list("file", "thumbnail", "original_file")))
    cutoff = timezone.now() - MIN_ORPHAN_AGE
    for path in list_workspace_files(workspace_id):
        if path not in used_paths and default_storage.get_modified_time(path) < cutoff:
            default_storage.delete(path)
