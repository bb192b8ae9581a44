from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from weekvoice.api.common.views import WorkspaceView
from weekvoice.api.reviews.serializers import (
    ChangeRequestSerializer,
    HistorySerializer,
    NewReviewCommentSerializer,
    ReviewBatchSerializer,
    ReviewedRevisionSerializer,
    ReviewQueueQuerySerializer,
    ReviewQueueSerializer,
    ReviewResultSerializer,
    RevisionReferenceListSerializer,
)
from weekvoice.posts.selectors import get_post
from weekvoice.reviews.comments import add_comment
from weekvoice.reviews.history import list_history
from weekvoice.reviews.queue import list_review_queue
from weekvoice.reviews.services import (
    approve_post,
    approve_posts,
    request_changes,
    submit_post,
    submit_posts,
    withdraw_post,
)


class SubmissionView(WorkspaceView):
    @extend_schema(
        operation_id="submitPost",
        tags=["posts"],
        request=ReviewedRevisionSerializer,
        responses=ReviewResultSerializer,
    )
    def post(self, request: Request, post_id: UUID) -> Response:
        post = get_post(self.membership, post_id)
        result = submit_post(self.membership, post, **self.read_body(ReviewedRevisionSerializer))
        return Response(ReviewResultSerializer(result).data)


class ApprovalView(WorkspaceView):
    @extend_schema(
        operation_id="approvePost",
        tags=["posts"],
        request=ReviewedRevisionSerializer,
        responses=ReviewResultSerializer,
    )
    def post(self, request: Request, post_id: UUID) -> Response:
        post = get_post(self.membership, post_id)
        result = approve_post(self.membership, post, **self.read_body(ReviewedRevisionSerializer))
        return Response(ReviewResultSerializer(result).data)


class ChangeRequestView(WorkspaceView):
    @extend_schema(
        operation_id="requestChanges",
        tags=["posts"],
        request=ChangeRequestSerializer,
        responses=ReviewResultSerializer,
    )
    def post(self, request: Request, post_id: UUID) -> Response:
        post = get_post(self.membership, post_id)
        result = request_changes(self.membership, post, **self.read_body(ChangeRequestSerializer))
        return Response(ReviewResultSerializer(result).data)


class WithdrawalView(WorkspaceView):
    @extend_schema(
        operation_id="withdrawPost",
        tags=["posts"],
        request=ReviewedRevisionSerializer,
        responses=ReviewResultSerializer,
    )
    def post(self, request: Request, post_id: UUID) -> Response:
        post = get_post(self.membership, post_id)
        result = withdraw_post(self.membership, post, **self.read_body(ReviewedRevisionSerializer))
        return Response(ReviewResultSerializer(result).data)


class BatchSubmissionView(WorkspaceView):
    @extend_schema(
        operation_id="submitPosts",
        tags=["posts"],
        request=RevisionReferenceListSerializer,
        responses=ReviewBatchSerializer,
    )
    def post(self, request: Request) -> Response:
        references = self.read_body(RevisionReferenceListSerializer)["posts"]
        return Response(ReviewBatchSerializer(submit_posts(self.membership, references)).data)


class BatchApprovalView(WorkspaceView):
    @extend_schema(
        operation_id="approvePosts",
        tags=["posts"],
        request=RevisionReferenceListSerializer,
        responses=ReviewBatchSerializer,
    )
    def post(self, request: Request) -> Response:
        references = self.read_body(RevisionReferenceListSerializer)["posts"]
        return Response(ReviewBatchSerializer(approve_posts(self.membership, references)).data)


class HistoryView(WorkspaceView):
    @extend_schema(
        operation_id="getPostHistory", tags=["reviews", "posts"], responses=HistorySerializer
    )
    def get(self, request: Request, post_id: UUID) -> Response:
        entries = list_history(get_post(self.membership, post_id))
        return Response(HistorySerializer({"results": entries}).data)


class CommentView(WorkspaceView):
    @extend_schema(
        operation_id="addReviewComment",
        tags=["reviews"],
        request=NewReviewCommentSerializer,
        responses={204: None},
    )
    def post(self, request: Request, post_id: UUID) -> Response:
        post = get_post(self.membership, post_id)
        add_comment(self.membership, post, **self.read_body(NewReviewCommentSerializer))
        return Response(status=204)


class ReviewQueueView(WorkspaceView):
    @extend_schema(
        operation_id="getReviewQueue",
        tags=["posts"],
        parameters=[ReviewQueueQuerySerializer],
        responses=ReviewQueueSerializer,
    )
    def get(self, request: Request) -> Response:
        items = list_review_queue(self.membership, **self.read_query(ReviewQueueQuerySerializer))
        return Response(ReviewQueueSerializer({"results": items}).data)
