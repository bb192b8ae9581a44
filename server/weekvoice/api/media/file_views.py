import time
from uuid import UUID

from django.http import Http404, HttpRequest, HttpResponseBase
from django.shortcuts import get_object_or_404
from django.utils.cache import patch_cache_control
from django.views.decorators.http import require_safe

from weekvoice.uploads.links import FileVariant, is_valid_link
from weekvoice.uploads.models import Media
from weekvoice.uploads.streaming import build_file_response


@require_safe
def serve_media_file(
    request: HttpRequest, media_id: UUID, variant: str, expiry_timestamp: int, signature: str
) -> HttpResponseBase:
    """A plain Django view: the signature is the authorization, and any Accept header is valid."""
    if not is_valid_link(media_id, variant, expiry_timestamp, signature):
        raise Http404
    media = get_object_or_404(Media, id=media_id)
    if variant == FileVariant.THUMBNAIL and media.thumbnail:
        response = build_file_response(request, media.thumbnail, "image/jpeg")
    elif variant == FileVariant.ORIGINAL and media.original_file:
        response = build_file_response(request, media.original_file, media.content_type)
    else:
        response = build_file_response(request, media.file, media.content_type)
    max_age = expiry_timestamp - int(time.time())
    patch_cache_control(response, private=True, immutable=True, max_age=max_age)
    return response
