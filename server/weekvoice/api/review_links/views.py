from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from weekvoice.api.common.views import WorkspaceView
from weekvoice.api.review_links.serializers import (
    CreatedReviewLinkSerializer,
    ReviewLinkListSerializer,
)
from weekvoice.api.reviews.serializers import RevisionReferenceListSerializer
from weekvoice.reviews.links import create_review_link, list_review_links, revoke_review_link


class ReviewLinkListView(WorkspaceView):
    @extend_schema(
        operation_id="listReviewLinks",
        tags=["reviewLinks", "posts"],
        responses=ReviewLinkListSerializer,
    )
    def get(self, request: Request) -> Response:
        links = list_review_links(self.membership)
        return Response(ReviewLinkListSerializer({"results": links}).data)

    @extend_schema(
        operation_id="createReviewLink",
        tags=["reviewLinks", "posts"],
        request=RevisionReferenceListSerializer,
        responses=CreatedReviewLinkSerializer,
    )
    def post(self, request: Request) -> Response:
        references = self.read_body(RevisionReferenceListSerializer)["posts"]
        link, batch = create_review_link(self.membership, references)
        return Response(CreatedReviewLinkSerializer({"link": link, **vars(batch)}).data)


class ReviewLinkView(WorkspaceView):
    methods_allowed_after_expiry = ("DELETE",)

    @extend_schema(
        operation_id="revokeReviewLink", tags=["reviewLinks", "posts"], responses={204: None}
    )
    def delete(self, request: Request, link_id: UUID) -> Response:
        link = get_object_or_404(self.membership.workspace.review_links, id=link_id)
        revoke_review_link(self.membership, link)
        return Response(status=204)
