from uuid import UUID, uuid4

from django.conf import settings
from django.core.files import File
from django.db import IntegrityError, transaction
from django.db.models import Sum
from django.utils import timezone
from PIL import Image

from weekvoice.brands.models import Brand
from weekvoice.core.database import release_connection
from weekvoice.uploads.errors import MediaIdConflictError, MediaStorageFullError, NotAnImageError
from weekvoice.uploads.framing import Framing, frame_image
from weekvoice.uploads.images import encode_jpeg, encode_thumbnail, flatten_transparency, load_image
from weekvoice.uploads.models import Media, MediaKind, MediaOrigin
from weekvoice.uploads.selectors import find_media
from weekvoice.uploads.text_cards.rendering import render_text_card
from weekvoice.uploads.videos import NormalizedVideo, is_video, normalize_video

GIGABYTE = 1_000_000_000


def check_storage_quota(workspace_id: UUID, added_byte_count: int) -> None:
    max_gigabytes = settings.MAX_WORKSPACE_MEDIA_GIGABYTES
    media = Media.objects.filter(workspace_id=workspace_id)
    byte_count = media.aggregate(total=Sum("byte_count", default=0))["total"] + added_byte_count
    if byte_count > max_gigabytes * GIGABYTE:
        raise MediaStorageFullError(
            f"media of workspace_id={workspace_id} would exceed max_gigabytes={max_gigabytes}",
            max_gigabytes=max_gigabytes,
        )


def insert_media(media: Media) -> Media:
    """Stores `media`. If a concurrent replay stored its id first, returns that row instead."""
    check_storage_quota(media.workspace_id, media.byte_count)
    try:
        with transaction.atomic():
            media.save(force_insert=True)
    except IntegrityError:
        if existing := find_media(media.workspace_id, media.id):
            return existing
        raise MediaIdConflictError(f"media_id={media.id} is already in use") from None
    return media


def store_image(media: Media, image: Image.Image) -> Media:
    """Stores the unsaved `media` with the RGB `image` as its content."""
    media.kind = MediaKind.IMAGE
    media.content_type = "image/jpeg"
    media.file = encode_jpeg(image)
    media.thumbnail = encode_thumbnail(image)
    media.byte_count = media.file.size
    media.width, media.height = image.size
    return insert_media(media)


def store_video(media: Media, video: NormalizedVideo) -> Media:
    media.kind = MediaKind.VIDEO
    media.content_type = "video/mp4"
    media.file = video.file
    media.thumbnail = encode_thumbnail(video.first_frame)
    media.byte_count = video.file.size
    media.width, media.height = video.first_frame.size
    media.duration_seconds = video.duration_seconds
    return insert_media(media)


def store_upload(
    workspace_id: UUID,
    file: "File[bytes]",
    *,
    media_id: UUID | None = None,
    origin: MediaOrigin = MediaOrigin.UPLOAD,
) -> Media:
    """Stores an untrusted image or video. A known `media_id` returns that media unchanged."""
    media = Media(id=media_id or uuid4(), workspace_id=workspace_id, origin=origin)
    if existing := find_media(workspace_id, media.id):
        return existing
    release_connection()
    if not is_video(file):
        return store_image(media, flatten_transparency(load_image(file)))
    with normalize_video(file) as video:
        return store_video(media, video)


def store_text_card(brand: Brand, headline: str) -> Media:
    media = Media(
        workspace_id=brand.workspace_id,
        origin=MediaOrigin.TEXT_CARD,
        alt_text=headline,
        headline=headline,
    )
    return store_image(media, render_text_card(headline, brand.color))


def require_image(media: Media) -> None:
    if media.kind != MediaKind.IMAGE:
        raise NotAnImageError(f"media_id={media.id} has kind={media.kind}")


def copy_with_alt_text(media: Media, alt_text: str) -> Media:
    require_image(media)
    if alt_text == media.alt_text:
        return media
    copy = Media.objects.get(id=media.id)
    copy.id, copy.created_at, copy.alt_text = uuid4(), timezone.now(), alt_text
    return insert_media(copy)


def copy_with_framing(media: Media, framing: Framing) -> Media:
    """Starts from the original image, so a second crop can recover what the first cut off."""
    require_image(media)
    original_file = media.original_file or media.file
    copy = Media(
        workspace_id=media.workspace_id,
        origin=media.origin,
        original_file=original_file.name,
        alt_text=media.alt_text,
        headline=media.headline,
    )
    with original_file.open("rb"), Image.open(original_file) as image:
        return store_image(copy, frame_image(image, framing))
