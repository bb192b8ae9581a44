from dataclasses import asdict
from typing import Any
from uuid import UUID

from django.conf import settings
from django.core.files.images import get_image_dimensions
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from weekvoice.api.common.views import UserView, WorkspaceView
from weekvoice.api.media.editing_serializers import (
    AltTextSerializer,
    FramingOptionsSerializer,
    FramingSerializer,
    MediaLimitsSerializer,
    MediaUploadSerializer,
    PostTextCardSerializer,
    TextCardSerializer,
)
from weekvoice.api.media.serializers import MediaSerializer
from weekvoice.brands.selectors import get_brand
from weekvoice.core.rate_limits import enforce_rate_limit
from weekvoice.posts.selectors import get_post
from weekvoice.posts.text_cards import attach_text_card, create_text_card
from weekvoice.uploads.framing import RATIO_PRESETS, Framing
from weekvoice.uploads.links import FileVariant, build_media_url
from weekvoice.uploads.models import Media
from weekvoice.uploads.selectors import get_media
from weekvoice.uploads.services import (
    copy_with_alt_text,
    copy_with_framing,
    require_image,
    store_upload,
)

MEDIA_CREATION_RATE = "600/hour"


def build_created_response(media: Media) -> Response:
    return Response(MediaSerializer(media).data, status.HTTP_201_CREATED)


class MediaLimitsView(UserView):
    @extend_schema(operation_id="getMediaLimits", tags=["options"], responses=MediaLimitsSerializer)
    def get(self, request: Request) -> Response:
        """Lets the app refuse a video before it spends minutes on the upload."""
        return Response({"max_video_megabytes": settings.MAX_VIDEO_MEGABYTES})


class MediaCreationView(WorkspaceView):
    """Applies one rate limit to every request that stores a file."""

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        super().initial(request, *args, **kwargs)
        if request.method == "POST":
            enforce_rate_limit(scope="media", key=str(self.user.id), rate=MEDIA_CREATION_RATE)


class MediaUploadView(MediaCreationView):
    parser_classes = (MultiPartParser,)

    @extend_schema(
        operation_id="uploadMedia",
        tags=["media"],
        request=MediaUploadSerializer,
        responses={201: MediaSerializer},
    )
    def post(self, request: Request) -> Response:
        body = self.read_body(MediaUploadSerializer)
        media = store_upload(self.membership.workspace_id, body["file"], media_id=body.get("id"))
        return build_created_response(media)


class AltTextView(MediaCreationView):
    @extend_schema(
        operation_id="describeImage",
        tags=["media"],
        request=AltTextSerializer,
        responses={201: MediaSerializer},
    )
    def post(self, request: Request, media_id: UUID) -> Response:
        """Returns a copy with the alt text. The image itself never changes."""
        media = get_media(self.membership.workspace_id, media_id)
        alt_text = self.read_body(AltTextSerializer)["alt_text"]
        return build_created_response(copy_with_alt_text(media, alt_text))


class FramingView(MediaCreationView):
    @extend_schema(
        operation_id="getFramingOptions", tags=["options"], responses=FramingOptionsSerializer
    )
    def get(self, request: Request, media_id: UUID) -> Response:
        """Returns the uncropped image and the ratios that it can be given."""
        media = get_media(self.membership.workspace_id, media_id)
        require_image(media)
        width, height = get_image_dimensions(media.original_file or media.file, close=True)
        presets = [{"ratio": ratio, **asdict(preset)} for ratio, preset in RATIO_PRESETS.items()]
        return Response(
            {
                "original_url": build_media_url(media.id, FileVariant.ORIGINAL),
                "original_width": width,
                "original_height": height,
                "presets": presets,
            }
        )

    @extend_schema(
        operation_id="frameImage",
        tags=["media"],
        request=FramingSerializer,
        responses={201: MediaSerializer},
    )
    def post(self, request: Request, media_id: UUID) -> Response:
        """Returns a cropped or padded copy. The image itself never changes."""
        media = get_media(self.membership.workspace_id, media_id)
        framing = Framing(**self.read_body(FramingSerializer))
        return build_created_response(copy_with_framing(media, framing))


class TextCardView(MediaCreationView):
    @extend_schema(
        operation_id="createTextCard",
        tags=["media"],
        request=TextCardSerializer,
        responses={201: MediaSerializer},
    )
    def post(self, request: Request) -> Response:
        """Draws the opening line of `text` on the brand's color."""
        body = self.read_body(TextCardSerializer)
        brand = get_brand(self.membership, body["brand_id"])
        return build_created_response(create_text_card(brand, body["text"]))


class PostTextCardView(MediaCreationView):
    @extend_schema(
        operation_id="attachTextCard",
        tags=["posts"],
        request=PostTextCardSerializer,
        responses={204: None},
    )
    def post(self, request: Request, post_id: UUID) -> Response:
        """Adds a text card as a new revision. A post that already has media stays as it is."""
        post = get_post(self.membership, post_id)
        revision = self.read_body(PostTextCardSerializer)["revision"]
        attach_text_card(post, author=self.user, base_revision=revision)
        return Response(status=status.HTTP_204_NO_CONTENT)
