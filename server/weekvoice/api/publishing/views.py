from dataclasses import asdict
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from weekvoice.api.common.views import WorkspaceView
from weekvoice.api.publishing.serializers import (
    ManualPublicationSerializer,
    PostRetrySerializer,
    PublicationSerializer,
)
from weekvoice.posts.selectors import get_post
from weekvoice.publishing.selectors import get_publication, list_publication_actions
from weekvoice.publishing.services import mark_post_published, retry_post


class PublicationView(WorkspaceView):
    @extend_schema(
        operation_id="getPublication",
        tags=["posts", "channels", "brands"],
        responses=PublicationSerializer,
    )
    def get(self, request: Request, post_id: UUID) -> Response:
        post = get_post(self.membership, post_id)
        publication = get_publication(post)
        actions = list_publication_actions(self.membership, post, publication.phase)
        return Response(PublicationSerializer({**asdict(publication), "actions": actions}).data)


class RetryView(WorkspaceView):
    @extend_schema(
        operation_id="retryPost", tags=["posts"], request=PostRetrySerializer, responses={204: None}
    )
    def post(self, request: Request, post_id: UUID) -> Response:
        post = get_post(self.membership, post_id)
        retry_post(self.membership, post.id, **self.read_body(PostRetrySerializer))
        return Response(status=204)


class MarkPublishedView(WorkspaceView):
    @extend_schema(
        operation_id="markPostPublished",
        tags=["posts"],
        request=ManualPublicationSerializer,
        responses={204: None},
    )
    def post(self, request: Request, post_id: UUID) -> Response:
        post = get_post(self.membership, post_id)
        body = self.read_body(ManualPublicationSerializer)
        mark_post_published(self.membership, post.id, **body)
        return Response(status=204)
