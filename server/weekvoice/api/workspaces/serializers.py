from rest_framework import serializers

from weekvoice.api.common.serializers import ColorField, Serializer
from weekvoice.reviews.branding import build_logo_url
from weekvoice.workspaces.models import Role, Workspace

ASSIGNABLE_ROLES = [role for role in Role.values if role != Role.OWNER]


class WorkspaceSettingsSerializer(Serializer):
    name = serializers.CharField(max_length=100)
    two_step_approval = serializers.BooleanField()
    white_label_color = ColorField(allow_blank=True)


class WorkspaceSerializer(Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    two_step_approval = serializers.BooleanField()
    white_label_color = serializers.CharField()
    white_label_logo_url = serializers.SerializerMethodField()

    def get_white_label_logo_url(self, workspace: Workspace) -> str | None:
        return build_logo_url(workspace)


class LogoUploadSerializer(Serializer):
    file = serializers.FileField()


class MemberRoleSerializer(Serializer):
    role = serializers.ChoiceField(ASSIGNABLE_ROLES)


class MemberSerializer(Serializer):
    user_id = serializers.UUIDField()
    name = serializers.CharField(source="user.display_name")
    email = serializers.CharField(source="user.email")
    role = serializers.ChoiceField(Role.choices)


class MemberListSerializer(Serializer):
    results = MemberSerializer(many=True)


class OwnershipTransferSerializer(Serializer):
    user_id = serializers.UUIDField()


class NewInvitationSerializer(MemberRoleSerializer):
    email = serializers.EmailField(max_length=254)


class InvitationSerializer(MemberRoleSerializer):
    id = serializers.UUIDField()
    email = serializers.CharField()
    expires_at = serializers.DateTimeField()


class InvitationListSerializer(Serializer):
    results = InvitationSerializer(many=True)


class ReceivedInvitationSerializer(MemberRoleSerializer):
    id = serializers.UUIDField()
    workspace_id = serializers.UUIDField()
    workspace_name = serializers.CharField(source="workspace.name")
    inviter_name = serializers.CharField(source="invited_by.display_name")


class ReceivedInvitationListSerializer(Serializer):
    results = ReceivedInvitationSerializer(many=True)
