from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from weekvoice.api.calendar.serializers import (
    CalendarDaysSerializer,
    CalendarPeriodSerializer,
    CalendarQuerySerializer,
    NewBlockedDaySerializer,
    TravelNoticesSerializer,
)
from weekvoice.api.common.views import WorkspaceView
from weekvoice.api.locations.serializers import MovedPostCountSerializer
from weekvoice.api.posts.representations import list_post_summaries, serialize_post
from weekvoice.api.posts.serializers import PostSerializer
from weekvoice.brands.selectors import get_brand, list_brands
from weekvoice.posts.selectors import get_post
from weekvoice.scheduling.calendar_days import list_calendar_days
from weekvoice.scheduling.post_moves import revert_post_move
from weekvoice.scheduling.special_days import block_day, unblock_day
from weekvoice.scheduling.travel_notices import (
    dismiss_city_flags,
    list_flagged_posts,
    list_revertible_moves,
)


class CalendarView(WorkspaceView):
    @extend_schema(
        operation_id="getCalendar",
        tags=["calendar", "posts", "brands", "me"],
        parameters=[CalendarQuerySerializer],
        responses=CalendarPeriodSerializer,
    )
    def get(self, request: Request) -> Response:
        query = self.read_query(CalendarQuerySerializer)
        start_date, end_date = query["start_date"], query["end_date"]
        if "brand_id" in query:
            brands = [get_brand(self.membership, query["brand_id"])]
        else:
            brands = list(list_brands(self.membership).filter(is_archived=False))
        days = list_calendar_days(self.membership, brands, start_date, end_date)
        day_data = CalendarDaysSerializer(days, context={"language": self.user.locale}).data
        return Response({**day_data, "posts": list_post_summaries(self.membership, **query)})


class BlockedDayListView(WorkspaceView):
    @extend_schema(
        operation_id="blockDay",
        tags=["calendar", "posts"],
        request=NewBlockedDaySerializer,
        responses={201: MovedPostCountSerializer},
    )
    def post(self, request: Request) -> Response:
        body = self.read_body(NewBlockedDaySerializer)
        moved_post_count = block_day(
            self.membership, body["date"], label=body["reason"], brand_id=body.get("brand_id")
        )
        return Response({"moved_post_count": moved_post_count}, status=201)


class BlockedDayView(WorkspaceView):
    @extend_schema(operation_id="unblockDay", tags=["calendar", "posts"], responses={204: None})
    def delete(self, request: Request, blocked_day_id: UUID) -> Response:
        unblock_day(self.membership, blocked_day_id)
        return Response(status=204)


class TravelNoticesView(WorkspaceView):
    @extend_schema(
        operation_id="getTravelNotices",
        tags=["calendar", "posts", "me"],
        responses=TravelNoticesSerializer,
    )
    def get(self, request: Request) -> Response:
        notices = {
            "moves": list_revertible_moves(self.membership.workspace_id),
            "flagged_posts": list_flagged_posts(self.membership.workspace_id, self.user.locale),
        }
        return Response(TravelNoticesSerializer(notices).data)


class PostAnywayView(WorkspaceView):
    @extend_schema(
        operation_id="revertPostMove", tags=["posts"], request=None, responses=PostSerializer
    )
    def post(self, request: Request, post_id: UUID) -> Response:
        post = revert_post_move(self.membership, get_post(self.membership, post_id).id)
        return Response(serialize_post(post, self.membership))


class CityFlagListView(WorkspaceView):
    @extend_schema(operation_id="dismissCityFlags", tags=["calendar"], responses={204: None})
    def delete(self, request: Request, post_id: UUID) -> Response:
        dismiss_city_flags(get_post(self.membership, post_id))
        return Response(status=204)
