from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from weekvoice.api.common.views import WorkspaceView
from weekvoice.api.competitors.serializers import (
    CompetitorListSerializer,
    CompetitorSerializer,
    NewCompetitorSerializer,
)
from weekvoice.brands.selectors import get_brand
from weekvoice.stats.competitors import MAX_COMPETITOR_COUNT, add_competitor, remove_competitor
from weekvoice.stats.selectors import list_competitors


class CompetitorListView(WorkspaceView):
    @extend_schema(
        operation_id="listCompetitors", tags=["competitors"], responses=CompetitorListSerializer
    )
    def get(self, request: Request) -> Response:
        competitors = list_competitors(self.membership.workspace_id)
        body = {"max_count": MAX_COMPETITOR_COUNT, "results": competitors}
        return Response(CompetitorListSerializer(body).data)

    @extend_schema(
        operation_id="addCompetitor",
        tags=["competitors"],
        request=NewCompetitorSerializer,
        responses={201: CompetitorSerializer},
    )
    def post(self, request: Request) -> Response:
        body = self.read_body(NewCompetitorSerializer)
        competitor = add_competitor(get_brand(self.membership, body["brand_id"]), body["handle"])
        return Response(CompetitorSerializer(competitor).data, status.HTTP_201_CREATED)


class CompetitorView(WorkspaceView):
    @extend_schema(operation_id="removeCompetitor", tags=["competitors"], responses={204: None})
    def delete(self, request: Request, competitor_id: UUID) -> Response:
        competitors = list_competitors(self.membership.workspace_id)
        remove_competitor(get_object_or_404(competitors, id=competitor_id, is_own=False))
        return Response(status=status.HTTP_204_NO_CONTENT)
