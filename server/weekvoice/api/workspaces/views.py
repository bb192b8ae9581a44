from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from weekvoice.api.common.views import WorkspaceView
from weekvoice.api.workspaces.serializers import (
    LogoUploadSerializer,
    MemberListSerializer,
    MemberRoleSerializer,
    MemberSerializer,
    OwnershipTransferSerializer,
    WorkspaceSerializer,
    WorkspaceSettingsSerializer,
)
from weekvoice.privacy.member_access import change_member_role, remove_member
from weekvoice.reviews.branding import replace_logo, upload_logo
from weekvoice.workspaces.members import transfer_ownership
from weekvoice.workspaces.selectors import get_member, list_members
from weekvoice.workspaces.services import update_workspace


class WorkspaceSettingsView(WorkspaceView):
    @extend_schema(operation_id="getWorkspace", tags=["workspace"], responses=WorkspaceSerializer)
    def get(self, request: Request) -> Response:
        return Response(WorkspaceSerializer(self.membership.workspace).data)

    @extend_schema(
        operation_id="updateWorkspace",
        tags=["workspace", "me", "posts"],
        request=WorkspaceSettingsSerializer,
        responses=WorkspaceSerializer,
    )
    def patch(self, request: Request) -> Response:
        update_workspace(self.membership, self.read_body(WorkspaceSettingsSerializer))
        return self.get(request)


class LogoView(WorkspaceView):
    parser_classes = (MultiPartParser,)

    @extend_schema(
        operation_id="uploadLogo",
        tags=["workspace"],
        request=LogoUploadSerializer,
        responses=WorkspaceSerializer,
    )
    def post(self, request: Request) -> Response:
        upload_logo(self.membership, **self.read_body(LogoUploadSerializer))
        return Response(WorkspaceSerializer(self.membership.workspace).data)

    @extend_schema(operation_id="removeLogo", tags=["workspace"], responses={204: None})
    def delete(self, request: Request) -> Response:
        replace_logo(self.membership, None)
        return Response(status=204)


class MemberListView(WorkspaceView):
    @extend_schema(operation_id="listMembers", tags=["members"], responses=MemberListSerializer)
    def get(self, request: Request) -> Response:
        return Response(MemberListSerializer({"results": list_members(self.membership)}).data)


class MemberView(WorkspaceView):
    methods_allowed_after_expiry = ("DELETE",)

    @extend_schema(
        operation_id="changeMemberRole",
        tags=["members", "invitations", "me"],
        request=MemberRoleSerializer,
        responses=MemberSerializer,
    )
    def put(self, request: Request, user_id: UUID) -> Response:
        member = get_member(self.membership, user_id)
        change_member_role(self.membership, member, **self.read_body(MemberRoleSerializer))
        return Response(MemberSerializer(member).data)

    @extend_schema(
        operation_id="removeMember", tags=["members", "invitations", "me"], responses={204: None}
    )
    def delete(self, request: Request, user_id: UUID) -> Response:
        """With the caller's own `userId`, leaves the workspace."""
        remove_member(self.membership, get_member(self.membership, user_id))
        return Response(status=204)


class OwnerView(WorkspaceView):
    # Account deletion stays open after expiry and requires the transfer.
    methods_allowed_after_expiry = ("PUT",)

    @extend_schema(
        operation_id="transferOwnership",
        tags=["members", "me"],
        request=OwnershipTransferSerializer,
        responses={204: None},
    )
    def put(self, request: Request) -> Response:
        member = get_member(self.membership, **self.read_body(OwnershipTransferSerializer))
        transfer_ownership(self.membership, member)
        return Response(status=204)
