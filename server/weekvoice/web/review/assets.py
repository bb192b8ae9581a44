from django.conf import settings
from django.http import HttpRequest, HttpResponse, HttpResponseBase
from django.shortcuts import get_object_or_404
from django.views.decorators.cache import cache_control
from django.views.decorators.http import require_safe

from weekvoice.reviews.branding import LOGO_DIRECTORY
from weekvoice.uploads.streaming import build_file_response
from weekvoice.workspaces.models import Workspace

CACHE_SECONDS = 365 * 24 * 60 * 60


@require_safe
@cache_control(public=True, immutable=True, max_age=CACHE_SECONDS)
def serve_font(request: HttpRequest, weight: str) -> HttpResponse:
    font_path = settings.FONT_DIRECTORY / f"PlusJakartaSans-{weight}.ttf"
    return HttpResponse(font_path.read_bytes(), content_type="font/ttf")


@require_safe
@cache_control(public=True, immutable=True, max_age=CACHE_SECONDS)
def serve_logo(request: HttpRequest, file_name: str) -> HttpResponseBase:
    workspace = get_object_or_404(Workspace, white_label_logo=f"{LOGO_DIRECTORY}{file_name}")
    return build_file_response(request, workspace.white_label_logo, "image/png")
