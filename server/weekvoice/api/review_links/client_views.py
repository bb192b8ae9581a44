"""The client review page as JSON. The token is the only credential; every reply is the review."""

from typing import Any

from django.utils.decorators import method_decorator
from django.views.decorators.cache import never_cache
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from weekvoice.api.common.views import PublicView
from weekvoice.api.review_links.client_serializers import (
    ClientApprovalSerializer,
    ClientBatchApprovalSerializer,
    ClientChangeRequestSerializer,
    ClientReviewSerializer,
    NewClientCommentSerializer,
)
from weekvoice.core.client_address import get_client_address
from weekvoice.reviews.client_posts import list_client_posts
from weekvoice.reviews.client_services import (
    approve_all_as_client,
    approve_as_client,
    comment_as_client,
    open_link,
    request_changes_as_client,
)
from weekvoice.reviews.models import ReviewLink


@extend_schema(tags=["clientReview"], responses=ClientReviewSerializer)
@method_decorator(never_cache, name="dispatch")
class ClientView(PublicView):
    link: ReviewLink

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        super().initial(request, *args, **kwargs)
        self.link = open_link(kwargs["token"], client_address=get_client_address(request))

    def build_review_response(self) -> Response:
        review = {"link": self.link, "posts": list_client_posts(self.link)}
        return Response(ClientReviewSerializer(review).data)


class ClientReviewView(ClientView):
    @extend_schema(operation_id="getClientReview")
    def get(self, request: Request, token: str) -> Response:
        return self.build_review_response()


class ClientCommentView(ClientView):
    @extend_schema(operation_id="commentAsClient", request=NewClientCommentSerializer)
    def post(self, request: Request, token: str) -> Response:
        comment_as_client(self.link, **self.read_body(NewClientCommentSerializer))
        return self.build_review_response()


class ClientApprovalView(ClientView):
    @extend_schema(operation_id="approveAsClient", request=ClientApprovalSerializer)
    def post(self, request: Request, token: str) -> Response:
        approve_as_client(self.link, **self.read_body(ClientApprovalSerializer))
        return self.build_review_response()


class ClientChangeRequestView(ClientView):
    @extend_schema(operation_id="requestChangesAsClient", request=ClientChangeRequestSerializer)
    def post(self, request: Request, token: str) -> Response:
        request_changes_as_client(self.link, **self.read_body(ClientChangeRequestSerializer))
        return self.build_review_response()


class ClientBatchApprovalView(ClientView):
    @extend_schema(operation_id="approveAllAsClient", request=ClientBatchApprovalSerializer)
    def post(self, request: Request, token: str) -> Response:
        """Skips each post that cannot be approved; the states in the reply show which."""
        body = self.read_body(ClientBatchApprovalSerializer)
        approve_all_as_client(self.link, body["posts"], author=body["author"])
        return self.build_review_response()
