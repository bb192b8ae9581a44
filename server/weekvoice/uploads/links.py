"""Signed, expiring URLs. They need no bearer token, so networks and browsers can fetch them."""

import time
from enum import StrEnum
from functools import lru_cache
from uuid import UUID

from django.conf import settings
from django.core.signing import Signer
from django.utils.crypto import constant_time_compare

# A URL is the same throughout one window, which keeps image caches valid, and lasts one more.
SIGNING_WINDOW_SECONDS = 24 * 60 * 60
# 132 bits in Base64; RFC 2104 allows truncating an HMAC to half. Signatures do not compress.
SIGNATURE_LENGTH = 22
# The app refetches a list, with the same thumbnails, after every change to one of its posts.
MAX_CACHED_SIGNATURE_COUNT = 4096


class FileVariant(StrEnum):
    FILE = "file"
    THUMBNAIL = "thumbnail"
    ORIGINAL = "original"


@lru_cache(maxsize=MAX_CACHED_SIGNATURE_COUNT)
def compute_signature(
    media_id: UUID, variant: str, expiry_timestamp: int, secret_key: str | bytes
) -> str:
    signer = Signer(key=secret_key, salt=__name__)
    return signer.signature(f"{media_id}:{variant}:{expiry_timestamp}")[:SIGNATURE_LENGTH]


def build_media_url(media_id: UUID, variant: FileVariant = FileVariant.FILE) -> str:
    """Returns an absolute URL that is valid for 24 to 48 hours. Makes no query."""
    window_index = int(time.time()) // SIGNING_WINDOW_SECONDS
    expiry_timestamp = (window_index + 2) * SIGNING_WINDOW_SECONDS
    signature = compute_signature(media_id, variant, expiry_timestamp, settings.SECRET_KEY)
    return f"{settings.PUBLIC_URL}/api/v1/media/{media_id}/{variant}/{expiry_timestamp}/{signature}"


def build_thumbnail_url(media_id: UUID) -> str:
    """Returns the URL of a small JPEG of an image, or of a video's first frame."""
    return build_media_url(media_id, FileVariant.THUMBNAIL)


def is_valid_link(media_id: UUID, variant: str, expiry_timestamp: int, signature: str) -> bool:
    """Accepts the previous keys too, so that a rotation fails no download of a network."""
    return time.time() < expiry_timestamp and any(
        constant_time_compare(
            signature, compute_signature(media_id, variant, expiry_timestamp, key)
        )
        for key in (settings.SECRET_KEY, *settings.SECRET_KEY_FALLBACKS)
    )
