from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from weekvoice.api.common.views import WorkspaceView
from weekvoice.api.inbox.pages import build_inbox_page
from weekvoice.api.inbox.serializers import (
    InboxPageSerializer,
    InboxQuerySerializer,
    InboxSummaryQuerySerializer,
    InboxSummarySerializer,
    ReplyDraftSerializer,
    ReplySerializer,
)
from weekvoice.inbox.models import CommentStatus
from weekvoice.inbox.replies import dismiss_comment, restore_comment, save_reply_draft, send_reply
from weekvoice.inbox.selectors import get_comment, list_comments, list_denied_channel_ids
from weekvoice.inbox.tasks import enqueue_suggestions

READ_TAGS = ["inbox", "channels"]


class InboxView(WorkspaceView):
    @extend_schema(
        operation_id="listInboxComments",
        tags=READ_TAGS,
        parameters=[InboxQuerySerializer],
        responses=InboxPageSerializer,
    )
    def get(self, request: Request) -> Response:
        return Response(build_inbox_page(self.membership, self.read_query(InboxQuerySerializer)))


class InboxSummaryView(WorkspaceView):
    @extend_schema(
        operation_id="getInboxSummary",
        tags=READ_TAGS,
        parameters=[InboxSummaryQuerySerializer],
        responses=InboxSummarySerializer,
    )
    def get(self, request: Request) -> Response:
        brand_id = self.read_query(InboxSummaryQuerySerializer).get("brand_id")
        new_comments = list_comments(self.membership, brand_id).filter(status=CommentStatus.NEW)
        denied_ids = list_denied_channel_ids(self.membership)
        return Response({"new_count": new_comments.count(), "denied_channel_ids": denied_ids})


class ReplyDraftView(WorkspaceView):
    @extend_schema(
        operation_id="saveReplyDraft",
        tags=["inbox"],
        request=ReplyDraftSerializer,
        responses={204: None},
    )
    def put(self, request: Request, comment_id: UUID) -> Response:
        comment = get_comment(self.membership, comment_id)
        save_reply_draft(comment, self.read_body(ReplyDraftSerializer)["text"])
        return Response(status=status.HTTP_204_NO_CONTENT)


class ReplySuggestionView(WorkspaceView):
    @extend_schema(operation_id="suggestReply", tags=["inbox"], request=None, responses={202: None})
    def post(self, request: Request, comment_id: UUID) -> Response:
        comment = get_comment(self.membership, comment_id)
        enqueue_suggestions(comment.workspace_id, [comment.id])
        return Response(status=status.HTTP_202_ACCEPTED)


class ReplyView(WorkspaceView):
    @extend_schema(
        operation_id="sendReply", tags=["inbox"], request=ReplySerializer, responses={204: None}
    )
    def post(self, request: Request, comment_id: UUID) -> Response:
        comment = get_comment(self.membership, comment_id)
        send_reply(self.membership, comment, **self.read_body(ReplySerializer))
        return Response(status=status.HTTP_204_NO_CONTENT)


class CommentDismissalView(WorkspaceView):
    @extend_schema(
        operation_id="dismissInboxComment", tags=["inbox"], request=None, responses={204: None}
    )
    def put(self, request: Request, comment_id: UUID) -> Response:
        dismiss_comment(get_comment(self.membership, comment_id))
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(operation_id="restoreInboxComment", tags=["inbox"], responses={204: None})
    def delete(self, request: Request, comment_id: UUID) -> Response:
        restore_comment(get_comment(self.membership, comment_id))
        return Response(status=status.HTTP_204_NO_CONTENT)
