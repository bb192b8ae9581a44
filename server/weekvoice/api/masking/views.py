from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from weekvoice.api.common.views import WorkspaceView
from weekvoice.api.masking.serializers import (
    MaskingPreviewInputSerializer,
    MaskingPreviewSerializer,
    NewSensitiveTermSerializer,
    SensitiveTermListSerializer,
    SensitiveTermSerializer,
)
from weekvoice.core.rate_limits import enforce_rate_limit
from weekvoice.masking.selectors import (
    count_source_terms,
    get_user_term,
    get_workspace_masker,
    list_user_terms,
)
from weekvoice.masking.services import add_term, remove_term
from weekvoice.masking.session import MaskingSession

PREVIEW_RATE = "60/minute"


class SensitiveTermListView(WorkspaceView):
    @extend_schema(
        operation_id="listSensitiveTerms", tags=["masking"], responses=SensitiveTermListSerializer
    )
    def get(self, request: Request) -> Response:
        terms = {
            "results": list_user_terms(self.membership),
            "source_term_count": count_source_terms(self.membership),
        }
        return Response(SensitiveTermListSerializer(terms).data)

    @extend_schema(
        operation_id="addSensitiveTerm",
        tags=["masking"],
        request=NewSensitiveTermSerializer,
        responses={201: SensitiveTermSerializer},
    )
    def post(self, request: Request) -> Response:
        term = add_term(self.membership, **self.read_body(NewSensitiveTermSerializer))
        return Response(SensitiveTermSerializer(term).data, status=201)


class SensitiveTermView(WorkspaceView):
    @extend_schema(operation_id="removeSensitiveTerm", tags=["masking"], responses={204: None})
    def delete(self, request: Request, term_id: UUID) -> Response:
        remove_term(self.membership, get_user_term(self.membership, term_id))
        return Response(status=204)


class MaskingPreviewView(WorkspaceView):
    methods_allowed_after_expiry = ("POST",)

    @extend_schema(
        operation_id="previewMasking",
        tags=["masking"],
        request=MaskingPreviewInputSerializer,
        responses=MaskingPreviewSerializer,
    )
    def post(self, request: Request) -> Response:
        """Returns the text as the AI would receive it. Nothing is stored or sent."""
        body = self.read_body(MaskingPreviewInputSerializer)
        enforce_rate_limit(scope="masking_preview", key=str(self.user.id), rate=PREVIEW_RATE)
        masker = get_workspace_masker(self.membership.workspace_id)
        return Response({"text": MaskingSession(masker, body["language"]).mask_text(body["text"])})
