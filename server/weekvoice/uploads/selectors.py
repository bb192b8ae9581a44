from collections.abc import Iterable, Sequence
from uuid import UUID

from django.shortcuts import get_object_or_404

from weekvoice.uploads.errors import MediaNotFoundError
from weekvoice.uploads.models import Media


def find_media(workspace_id: UUID, media_id: UUID) -> Media | None:
    return Media.objects.filter(workspace_id=workspace_id, id=media_id).first()


def get_media(workspace_id: UUID, media_id: UUID) -> Media:
    return get_object_or_404(Media, workspace_id=workspace_id, id=media_id)


def get_media_by_id(workspace_id: UUID, media_ids: Iterable[UUID]) -> dict[UUID, Media]:
    """Loads the workspace's media among `media_ids` in at most one query."""
    return Media.objects.filter(workspace_id=workspace_id).in_bulk(set(media_ids))


def list_media(workspace_id: UUID, media_ids: Sequence[UUID]) -> list[Media]:
    """Returns the media in the order of `media_ids`; raises if one is not in the workspace."""
    media_by_id = get_media_by_id(workspace_id, media_ids)
    for media_id in media_ids:
        if media_id not in media_by_id:
            raise MediaNotFoundError(f"media_id={media_id} is not in workspace_id={workspace_id}")
    return [media_by_id[media_id] for media_id in media_ids]
