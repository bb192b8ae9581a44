from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from weekvoice.api.common.views import UserView, WorkspaceView
from weekvoice.api.workspaces.serializers import (
    InvitationListSerializer,
    InvitationSerializer,
    NewInvitationSerializer,
    ReceivedInvitationListSerializer,
)
from weekvoice.workspaces.access import MANAGER_ROLES, require_role
from weekvoice.workspaces.invitations import (
    accept_invitation,
    cancel_invitation,
    delete_invitation,
    invite_member,
)
from weekvoice.workspaces.selectors import list_received_invitations, list_sent_invitations


class InvitationListView(WorkspaceView):
    @extend_schema(
        operation_id="listInvitations", tags=["invitations"], responses=InvitationListSerializer
    )
    def get(self, request: Request) -> Response:
        require_role(self.membership, MANAGER_ROLES)
        invitations = list_sent_invitations(self.membership)
        return Response(InvitationListSerializer({"results": invitations}).data)

    @extend_schema(
        operation_id="inviteMember",
        tags=["invitations"],
        request=NewInvitationSerializer,
        responses={201: InvitationSerializer},
    )
    def post(self, request: Request) -> Response:
        invitation = invite_member(self.membership, **self.read_body(NewInvitationSerializer))
        return Response(InvitationSerializer(invitation).data, status=201)


class InvitationView(WorkspaceView):
    methods_allowed_after_expiry = ("DELETE",)

    @extend_schema(operation_id="cancelInvitation", tags=["invitations"], responses={204: None})
    def delete(self, request: Request, invitation_id: UUID) -> Response:
        invitation = get_object_or_404(list_sent_invitations(self.membership), id=invitation_id)
        cancel_invitation(self.membership, invitation)
        return Response(status=204)


class ReceivedInvitationListView(UserView):
    @extend_schema(
        operation_id="listReceivedInvitations",
        tags=["invitations"],
        responses=ReceivedInvitationListSerializer,
    )
    def get(self, request: Request) -> Response:
        invitations = list_received_invitations(self.user)
        return Response(ReceivedInvitationListSerializer({"results": invitations}).data)


class ReceivedInvitationView(UserView):
    @extend_schema(operation_id="declineInvitation", tags=["invitations"], responses={204: None})
    def delete(self, request: Request, invitation_id: UUID) -> Response:
        delete_invitation(get_object_or_404(list_received_invitations(self.user), id=invitation_id))
        return Response(status=204)


class InvitationAcceptanceView(UserView):
    @extend_schema(
        operation_id="acceptInvitation",
        tags=["invitations", "me"],
        request=None,
        responses={204: None},
    )
    def post(self, request: Request, invitation_id: UUID) -> Response:
        invitation = get_object_or_404(list_received_invitations(self.user), id=invitation_id)
        accept_invitation(self.user, invitation)
        return Response(status=204)
