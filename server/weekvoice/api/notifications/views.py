from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from weekvoice.api.common.views import UserView
from weekvoice.api.notifications.serializers import (
    DeviceSerializer,
    NotificationListSerializer,
    NotificationQuerySerializer,
)
from weekvoice.notifications.gateway import get_push_gateway

MAX_NOTIFICATION_COUNT = 200


class NotificationListView(UserView):
    @extend_schema(
        operation_id="listNotifications",
        tags=["notifications"],
        parameters=[NotificationQuerySerializer],
        responses=NotificationListSerializer,
    )
    def get(self, request: Request) -> Response:
        """Returns the newest notifications of the user's current workspaces, newest first."""
        workspace_ids = self.user.memberships.values("workspace_id")
        notifications = self.user.notifications.filter(workspace_id__in=workspace_ids)
        if created_after := self.read_query(NotificationQuerySerializer).get("created_after"):
            notifications = notifications.filter(created_at__gt=created_after)
        results = notifications.order_by("-created_at")[:MAX_NOTIFICATION_COUNT]
        return Response(NotificationListSerializer({"results": results}).data)


class DeviceView(UserView):
    @extend_schema(
        operation_id="registerDevice",
        tags=["devices"],
        request=DeviceSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        get_push_gateway().register_token(self.session, **self.read_body(DeviceSerializer))
        return Response(status=204)
