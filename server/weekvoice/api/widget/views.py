from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from weekvoice.accounts.billing import build_active_plan_filter
from weekvoice.api.common.views import WorkspaceView
from weekvoice.api.widget.serializers import UpcomingPostListSerializer
from weekvoice.posts.selectors import list_visible_posts
from weekvoice.posts.transitions import PUBLISHABLE_STATUSES

MAX_UPCOMING_POST_COUNT = 20


class UpcomingPostListView(WorkspaceView):
    @extend_schema(
        operation_id="listUpcomingPosts",
        tags=["posts", "brands"],
        responses=UpcomingPostListSerializer,
    )
    def get(self, request: Request) -> Response:
        """Returns the next fully approved posts, earliest first, for the home-screen widget."""
        rows = (
            list_visible_posts(self.membership.workspace_id)
            .filter(status__in=PUBLISHABLE_STATUSES, scheduled_at__gt=timezone.now())
            .filter(build_active_plan_filter("workspace__owner"), brand__is_paused=False)
            .order_by("scheduled_at", "id")
            .values(
                "id", "scheduled_at", "text", "brand__timezone", "brand__name", "channel__network"
            )[:MAX_UPCOMING_POST_COUNT]
        )
        return Response(UpcomingPostListSerializer({"results": rows}).data)
