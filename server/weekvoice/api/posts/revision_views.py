"""Operations that create a revision. Each answers 409 when `baseRevision` is out of date."""

from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from weekvoice.api.common.views import WorkspaceView
from weekvoice.api.posts.representations import serialize_post
from weekvoice.api.posts.request_serializers import (
    BaseRevisionSerializer,
    OpeningLineChoiceSerializer,
    PlaceholderReplacementSerializer,
    PostChangesSerializer,
    RewriteSerializer,
)
from weekvoice.api.posts.serializers import PostSerializer
from weekvoice.brands.selectors import get_channel
from weekvoice.drafting.rewrites import RewriteKind, rewrite_post
from weekvoice.posts.revisions import save_revision, undo_revision
from weekvoice.posts.selectors import get_post
from weekvoice.posts.text_edits import choose_opening_line, replace_placeholder


class PostRevisionView(WorkspaceView):
    @extend_schema(
        operation_id="savePostRevision",
        tags=["posts"],
        request=PostChangesSerializer,
        responses=PostSerializer,
    )
    def post(self, request: Request, post_id: UUID) -> Response:
        post = get_post(self.membership, post_id)
        body = self.read_body(PostChangesSerializer)
        if "channel_id" in body:
            body["channel"] = get_channel(self.membership, body.pop("channel_id"))
        post = save_revision(post.id, author=self.user, **body)
        return Response(serialize_post(post, self.membership))


class PostUndoView(WorkspaceView):
    @extend_schema(
        operation_id="undoPostRevision",
        tags=["posts"],
        request=BaseRevisionSerializer,
        responses=PostSerializer,
    )
    def post(self, request: Request, post_id: UUID) -> Response:
        post = get_post(self.membership, post_id)
        post = undo_revision(post.id, author=self.user, **self.read_body(BaseRevisionSerializer))
        return Response(serialize_post(post, self.membership))


class OpeningLineView(WorkspaceView):
    @extend_schema(
        operation_id="chooseOpeningLine",
        tags=["posts"],
        request=OpeningLineChoiceSerializer,
        responses=PostSerializer,
    )
    def put(self, request: Request, post_id: UUID) -> Response:
        post = get_post(self.membership, post_id)
        body = self.read_body(OpeningLineChoiceSerializer)
        post = choose_opening_line(post.id, author=self.user, **body)
        return Response(serialize_post(post, self.membership))


class PlaceholderView(WorkspaceView):
    @extend_schema(
        operation_id="replacePlaceholder",
        tags=["posts"],
        request=PlaceholderReplacementSerializer,
        responses=PostSerializer,
    )
    def post(self, request: Request, post_id: UUID) -> Response:
        post = get_post(self.membership, post_id)
        body = self.read_body(PlaceholderReplacementSerializer)
        post = replace_placeholder(post.id, author=self.user, **body)
        return Response(serialize_post(post, self.membership))


class PostRewriteView(WorkspaceView):
    @extend_schema(
        operation_id="rewritePost",
        tags=["posts"],
        request=RewriteSerializer,
        responses=PostSerializer,
    )
    def post(self, request: Request, post_id: UUID) -> Response:
        post = get_post(self.membership, post_id)
        body = self.read_body(RewriteSerializer)
        post = rewrite_post(
            post,
            RewriteKind(body["kind"]),
            instruction=body.get("instruction", ""),
            author=self.user,
            base_revision=body["base_revision"],
        )
        return Response(serialize_post(post, self.membership))
