from uuid import UUID

from django.db.models import F
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from weekvoice.api.common.views import WorkspaceView
from weekvoice.api.voice.serializers import (
    PastedPostsSerializer,
    PostExportSerializer,
    VoiceImportResultSerializer,
    VoiceProfileSerializer,
    VoiceSampleListSerializer,
    VoiceSettingsSerializer,
)
from weekvoice.brands.models import Brand, Network
from weekvoice.brands.selectors import get_brand
from weekvoice.voice.analysis import analyze_voice
from weekvoice.voice.linkedin_export import (
    MAX_EXPORT_BYTE_COUNT,
    read_linkedin_export,
    validate_byte_count,
)
from weekvoice.voice.models import SampleOrigin
from weekvoice.voice.past_posts import split_pasted_posts
from weekvoice.voice.selectors import get_sample, list_samples
from weekvoice.voice.services import (
    delete_all_samples,
    delete_sample,
    import_samples,
    reset_learned_edits,
    update_voice_profile,
)


def build_profile_response(brand: Brand) -> Response:
    analysis = analyze_voice(brand)
    profile = {
        "brand_id": brand.id,
        "style_notes": analysis.profile.style_notes,
        "banned_words": analysis.profile.banned_words,
        "updated_at": analysis.profile.updated_at,
        "sample_count": brand.voice_samples.count(),
        "measured_post_count": len(analysis.texts),
        "measured_style": analysis.style,
        "edit_count": len(analysis.edits),
        "habits": analysis.habits,
        "avoided_words": analysis.avoided_words,
        "best_posts": analysis.best_posts,
    }
    return Response(VoiceProfileSerializer(profile).data)


class VoiceProfileView(WorkspaceView):
    @extend_schema(
        operation_id="getVoiceProfile", tags=["voice", "posts"], responses=VoiceProfileSerializer
    )
    def get(self, request: Request, brand_id: UUID) -> Response:
        return build_profile_response(get_brand(self.membership, brand_id))

    @extend_schema(
        operation_id="updateVoiceProfile",
        tags=["voice"],
        request=VoiceSettingsSerializer,
        responses=VoiceProfileSerializer,
    )
    def patch(self, request: Request, brand_id: UUID) -> Response:
        brand = get_brand(self.membership, brand_id)
        update_voice_profile(brand, self.read_body(VoiceSettingsSerializer))
        return build_profile_response(brand)


class LearnedEditsView(WorkspaceView):
    @extend_schema(operation_id="resetLearnedEdits", tags=["voice"], responses={204: None})
    def delete(self, request: Request, brand_id: UUID) -> Response:
        reset_learned_edits(get_brand(self.membership, brand_id))
        return Response(status=204)


class VoiceSampleListView(WorkspaceView):
    @extend_schema(
        operation_id="listVoiceSamples", tags=["voice"], responses=VoiceSampleListSerializer
    )
    def get(self, request: Request, brand_id: UUID) -> Response:
        samples = list_samples(get_brand(self.membership, brand_id))
        rows = samples.values("id", "text", "published_on", sample_origin=F("origin"))
        return Response({"results": list(rows)})

    @extend_schema(
        operation_id="importPastedPosts",
        tags=["voice"],
        request=PastedPostsSerializer,
        responses=VoiceImportResultSerializer,
    )
    def post(self, request: Request, brand_id: UUID) -> Response:
        brand = get_brand(self.membership, brand_id)
        posts = split_pasted_posts(self.read_body(PastedPostsSerializer)["text"])
        result = import_samples(brand, posts, origin=SampleOrigin.PASTE)
        return Response(VoiceImportResultSerializer(result).data)

    @extend_schema(operation_id="deleteAllVoiceSamples", tags=["voice"], responses={204: None})
    def delete(self, request: Request, brand_id: UUID) -> Response:
        delete_all_samples(get_brand(self.membership, brand_id))
        return Response(status=204)


class VoiceSampleView(WorkspaceView):
    @extend_schema(operation_id="deleteVoiceSample", tags=["voice"], responses={204: None})
    def delete(self, request: Request, brand_id: UUID, sample_id: UUID) -> Response:
        brand = get_brand(self.membership, brand_id)
        delete_sample(brand, get_sample(brand, sample_id))
        return Response(status=204)


class PostExportView(WorkspaceView):
    parser_classes = (MultiPartParser,)

    @extend_schema(
        operation_id="importPostExport",
        tags=["voice"],
        request=PostExportSerializer,
        responses=VoiceImportResultSerializer,
    )
    def post(self, request: Request, brand_id: UUID) -> Response:
        brand = get_brand(self.membership, brand_id)
        file = self.read_body(PostExportSerializer)["file"]
        validate_byte_count(file.size, MAX_EXPORT_BYTE_COUNT)
        result = import_samples(
            brand,
            read_linkedin_export(file.read()),
            origin=SampleOrigin.LINKEDIN_EXPORT,
            network=Network.LINKEDIN_PROFILE,
        )
        return Response(VoiceImportResultSerializer(result).data)
