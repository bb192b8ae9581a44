from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from weekvoice.api.common.views import WorkspaceView
from weekvoice.api.ideas.pages import build_idea_page
from weekvoice.api.ideas.serializers import (
    IdeaAssignmentSerializer,
    IdeaDestinationSerializer,
    IdeaDraftListSerializer,
    IdeaPageSerializer,
    IdeaQuerySerializer,
    IdeaSerializer,
    IdeaTextSerializer,
    NewIdeaSerializer,
)
from weekvoice.brands.selectors import get_brand, get_channel
from weekvoice.drafting.ideas.acceptance import accept_idea
from weekvoice.ideas.selectors import get_idea
from weekvoice.ideas.services import assign_idea, create_idea, edit_idea_text, set_idea_dismissed


class IdeaListView(WorkspaceView):
    @extend_schema(
        operation_id="listIdeas",
        tags=["ideas", "posts", "channels", "brands"],
        parameters=[IdeaQuerySerializer],
        responses=IdeaPageSerializer,
    )
    def get(self, request: Request) -> Response:
        page = build_idea_page(self.membership, **self.read_query(IdeaQuerySerializer))
        return Response(IdeaPageSerializer(page).data)

    @extend_schema(
        operation_id="createIdea",
        tags=["ideas"],
        request=NewIdeaSerializer,
        responses={201: IdeaSerializer},
    )
    def post(self, request: Request) -> Response:
        body = self.read_body(NewIdeaSerializer)
        brand_id = body.get("brand_id")
        idea = create_idea(
            self.membership,
            body["text"],
            origin=body["origin"],
            brand=get_brand(self.membership, brand_id) if brand_id else None,
            idea_id=body.get("id"),
        )
        return Response(IdeaSerializer(idea).data, status=201)


class IdeaView(WorkspaceView):
    @extend_schema(operation_id="getIdea", tags=["ideas"], responses=IdeaSerializer)
    def get(self, request: Request, idea_id: UUID) -> Response:
        return Response(IdeaSerializer(get_idea(self.membership, idea_id)).data)


class IdeaTextView(WorkspaceView):
    @extend_schema(
        operation_id="editIdeaText",
        tags=["ideas"],
        request=IdeaTextSerializer,
        responses={204: None},
    )
    def put(self, request: Request, idea_id: UUID) -> Response:
        idea = get_idea(self.membership, idea_id)
        edit_idea_text(idea.id, self.read_body(IdeaTextSerializer)["text"])
        return Response(status=204)


class IdeaAssignmentView(WorkspaceView):
    @extend_schema(
        operation_id="assignIdea",
        tags=["ideas"],
        request=IdeaAssignmentSerializer,
        responses={204: None},
    )
    def put(self, request: Request, idea_id: UUID) -> Response:
        idea = get_idea(self.membership, idea_id)
        body = self.read_body(IdeaAssignmentSerializer)
        channel = get_channel(self.membership, body["channel_id"])
        assign_idea(idea.id, channel=channel, slot=body.get("slot"))
        return Response(status=204)


class IdeaDismissalView(WorkspaceView):
    @extend_schema(operation_id="dismissIdea", tags=["ideas"], request=None, responses={204: None})
    def put(self, request: Request, idea_id: UUID) -> Response:
        set_idea_dismissed(get_idea(self.membership, idea_id).id, is_dismissed=True)
        return Response(status=204)

    @extend_schema(operation_id="restoreIdea", tags=["ideas"], responses={204: None})
    def delete(self, request: Request, idea_id: UUID) -> Response:
        set_idea_dismissed(get_idea(self.membership, idea_id).id, is_dismissed=False)
        return Response(status=204)


class IdeaDraftingView(WorkspaceView):
    def create_drafts(self, idea_id: UUID, *, is_split: bool) -> Response:
        idea = get_idea(self.membership, idea_id)
        body = self.read_body(IdeaDestinationSerializer)
        channel_id = body.get("channel_id")
        posts = accept_idea(
            self.membership,
            idea,
            is_split=is_split,
            channel=get_channel(self.membership, channel_id) if channel_id else None,
            slot=body.get("slot"),
        )
        return Response(IdeaDraftListSerializer({"results": posts}).data, status=201)


class IdeaAcceptanceView(IdeaDraftingView):
    @extend_schema(
        operation_id="acceptIdea",
        tags=["ideas", "posts"],
        request=IdeaDestinationSerializer,
        responses={201: IdeaDraftListSerializer},
    )
    def post(self, request: Request, idea_id: UUID) -> Response:
        return self.create_drafts(idea_id, is_split=False)


class IdeaSplitView(IdeaDraftingView):
    @extend_schema(
        operation_id="splitIdea",
        tags=["ideas", "posts"],
        request=IdeaDestinationSerializer,
        responses={201: IdeaDraftListSerializer},
    )
    def post(self, request: Request, idea_id: UUID) -> Response:
        return self.create_drafts(idea_id, is_split=True)
