from typing import Any
from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from weekvoice.api.common.views import WorkspaceView
from weekvoice.api.weeks.serializers import (
    BrandFilterSerializer,
    FreeSlotListSerializer,
    FreeSlotQuerySerializer,
    GenerationJobSerializer,
    OpeningWeekSerializer,
    PromptRecordListSerializer,
    WeekOverviewSerializer,
    WeekSelectionSerializer,
)
from weekvoice.brands.selectors import get_brand, get_channel
from weekvoice.core.time_zones import get_week_start
from weekvoice.drafting.generation import generate_week
from weekvoice.drafting.job_reports import build_job_report
from weekvoice.drafting.job_runner import fail_stalled_jobs
from weekvoice.drafting.material_dismissal import dismiss_material
from weekvoice.drafting.models import GenerationJob
from weekvoice.drafting.prompt_records import list_prompt_records
from weekvoice.drafting.week_overview import build_week_overview, choose_opening_week
from weekvoice.posts.selectors import get_post
from weekvoice.scheduling.slots import find_next_slots
from weekvoice.workspaces.models import Membership


def get_brand_ids(membership: Membership, selection: dict[str, Any]) -> list[UUID]:
    return [get_brand(membership, selection["brand_id"]).id] if "brand_id" in selection else []


class OpeningWeekView(WorkspaceView):
    # Without the `posts` tag, the week on screen stays put while its posts change.
    @extend_schema(
        operation_id="getOpeningWeek",
        tags=["brands", "channels"],
        parameters=[BrandFilterSerializer],
        responses=OpeningWeekSerializer,
    )
    def get(self, request: Request) -> Response:
        brand_ids = get_brand_ids(self.membership, self.read_query(BrandFilterSerializer))
        week_start = choose_opening_week(self.membership.workspace_id, brand_ids)
        return Response(OpeningWeekSerializer({"week_start": week_start}).data)


class WeekOverviewView(WorkspaceView):
    @extend_schema(
        operation_id="getWeekOverview",
        tags=["weeks", "posts", "brands", "channels", "calendar"],
        parameters=[WeekSelectionSerializer],
        responses=WeekOverviewSerializer,
    )
    def get(self, request: Request) -> Response:
        query = self.read_query(WeekSelectionSerializer)
        week_start = get_week_start(query["week_start"])
        brand_ids = get_brand_ids(self.membership, query)
        # The periodic recovery cannot run while the only worker is down.
        fail_stalled_jobs(self.membership.workspace_id)
        overview = build_week_overview(self.membership, week_start, brand_ids)
        return Response(WeekOverviewSerializer(overview).data)


class GenerationView(WorkspaceView):
    @extend_schema(
        operation_id="generateWeek",
        tags=["weeks", "posts"],
        request=WeekSelectionSerializer,
        responses={202: GenerationJobSerializer},
    )
    def post(self, request: Request) -> Response:
        body = self.read_body(WeekSelectionSerializer)
        brand_ids = get_brand_ids(self.membership, body)
        job = generate_week(self.membership, week_start=body["week_start"], brand_ids=brand_ids)
        return Response(GenerationJobSerializer(build_job_report(job)).data, status=202)


class GenerationJobView(WorkspaceView):
    @extend_schema(
        operation_id="getGenerationJob", tags=["weeks"], responses=GenerationJobSerializer
    )
    def get(self, request: Request, job_id: UUID) -> Response:
        job = get_object_or_404(GenerationJob, id=job_id, workspace=self.membership.workspace)
        fail_stalled_jobs(job.workspace_id)
        return Response(GenerationJobSerializer(build_job_report(job)).data)


class MaterialDismissalView(WorkspaceView):
    @extend_schema(
        operation_id="dismissPostMaterial",
        tags=["weeks", "posts", "ideas"],
        request=None,
        responses={202: GenerationJobSerializer},
    )
    def post(self, request: Request, post_id: UUID) -> Response:
        job = dismiss_material(self.membership, get_post(self.membership, post_id))
        return Response(GenerationJobSerializer(build_job_report(job)).data, status=202)


class FreeSlotListView(WorkspaceView):
    @extend_schema(
        operation_id="listFreeSlots",
        tags=["posts", "brands", "calendar"],
        parameters=[FreeSlotQuerySerializer],
        responses=FreeSlotListSerializer,
    )
    def get(self, request: Request) -> Response:
        query = self.read_query(FreeSlotQuerySerializer)
        channel = get_channel(self.membership, query["channel_id"])
        slots = find_next_slots([channel], count=query["count"])[channel.id]
        return Response(FreeSlotListSerializer({"results": slots}).data)


class PromptRecordListView(WorkspaceView):
    @extend_schema(
        operation_id="listPromptRecords", tags=["posts"], responses=PromptRecordListSerializer
    )
    def get(self, request: Request, post_id: UUID) -> Response:
        records = list_prompt_records(get_post(self.membership, post_id))
        return Response(PromptRecordListSerializer({"results": records}).data)
