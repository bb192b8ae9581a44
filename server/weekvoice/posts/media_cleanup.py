from datetime import timedelta
from itertools import chain
from uuid import UUID

from django.utils import timezone

from weekvoice.posts.models import Post, PostRevision
from weekvoice.uploads.models import Media

# Leaves time for a draft that waits on an offline phone to refer to its upload.
UNUSED_MEDIA_LIFETIME = timedelta(days=14)


def delete_unused_media(workspace_id: UUID) -> None:
    """Deletes the rows that no post refers to. Earlier revisions count, for undo."""
    posts = Post.objects.filter(workspace_id=workspace_id).values_list("media_ids", flat=True)
    revisions = PostRevision.objects.filter(post__workspace_id=workspace_id)
    used_ids = set(chain(*posts.union(revisions.values_list("media_ids", flat=True))))
    cutoff = timezone.now() - UNUSED_MEDIA_LIFETIME
    old_media = Media.objects.filter(workspace_id=workspace_id, created_at__lt=cutoff)
    unused_ids = set(old_media.values_list("id", flat=True)) - used_ids
    Media.objects.filter(id__in=unused_ids).delete()
