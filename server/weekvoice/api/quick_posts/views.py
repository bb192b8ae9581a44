from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from weekvoice.api.common.views import WorkspaceView
from weekvoice.api.quick_posts.serializers import (
    QuickPostCheckSerializer,
    QuickPostContentSerializer,
    QuickPostSerializer,
    SentPostListSerializer,
)
from weekvoice.brands.selectors import list_channels
from weekvoice.core.errors import NotFoundError
from weekvoice.posts.revisions import PostContent
from weekvoice.reviews.quick_posts.checks import check_contents
from weekvoice.reviews.quick_posts.services import QuickPost, send_quick_post
from weekvoice.scheduling.time_warnings import find_time_warning
from weekvoice.workspaces.models import Membership


def build_contents(membership: Membership, body: dict[str, Any]) -> list[PostContent]:
    channel_ids = [target["channel_id"] for target in body["targets"]]
    channels = list_channels(membership).select_related("brand").in_bulk(channel_ids)
    if len(channels) < len(channel_ids):
        raise NotFoundError(f"a channel_id is not in workspace_id={membership.workspace_id}")
    return [
        PostContent(
            channel=channels[target["channel_id"]],
            text=body["text"],
            media_ids=body["media_ids"],
            network_options=target.get("network_options", {}),
        )
        for target in body["targets"]
    ]


class QuickPostCheckView(WorkspaceView):
    methods_allowed_after_expiry = ("POST",)

    @extend_schema(
        operation_id="checkQuickPost",
        tags=["quickPostChecks"],
        request=QuickPostContentSerializer,
        responses=QuickPostCheckSerializer,
    )
    def post(self, request: Request) -> Response:
        """Returns each channel's blockers and the warnings for `scheduledAt`. Stores nothing."""
        body = self.read_body(QuickPostContentSerializer)
        contents = build_contents(self.membership, body)
        time_warnings = [
            {"brand_id": brand.id, "kind": warning.kind, "name": warning.label}
            for brand in dict.fromkeys(content.channel.brand for content in contents)
            if "scheduled_at" in body
            and (warning := find_time_warning(brand, body["scheduled_at"], self.user.locale))
        ]
        channels = check_contents(self.membership.workspace_id, contents)
        result = {"channels": channels, "time_warnings": time_warnings}
        return Response(QuickPostCheckSerializer(result).data)


class QuickPostView(WorkspaceView):
    @extend_schema(
        operation_id="sendQuickPost",
        tags=["posts"],
        request=QuickPostSerializer,
        responses={201: SentPostListSerializer},
    )
    def post(self, request: Request) -> Response:
        body = self.read_body(QuickPostSerializer)
        quick_post = QuickPost(
            idempotency_key=body["idempotency_key"],
            contents=build_contents(self.membership, body),
            timing=body["timing"],
            scheduled_at=body.get("scheduled_at"),
        )
        posts = send_quick_post(self.membership, quick_post)
        return Response(SentPostListSerializer({"results": posts}).data, status.HTTP_201_CREATED)
