from rest_framework import serializers

from weekvoice.accounts.models import Plan
from weekvoice.api.common.serializers import Serializer
from weekvoice.core.models import Language
from weekvoice.workspaces.models import Role


class SignInCodeSerializer(Serializer):
    email = serializers.EmailField(max_length=254)
    locale = serializers.ChoiceField(Language.choices, default=Language.ENGLISH.value)


class VerificationSerializer(SignInCodeSerializer):
    code = serializers.CharField(max_length=20)


class RefreshSerializer(Serializer):
    refresh = serializers.CharField(max_length=2000)


class TokenPairSerializer(RefreshSerializer):
    access = serializers.CharField()


class ProfileSerializer(Serializer):
    name = serializers.CharField(max_length=100, allow_blank=True)
    locale = serializers.ChoiceField(Language.choices)


class MyWorkspaceSerializer(Serializer):
    """A workspace of the user. Its plan is the owner's, which governs every member."""

    id = serializers.UUIDField(source="workspace_id")
    name = serializers.CharField(source="workspace.name")
    role = serializers.ChoiceField(Role.choices)
    plan = serializers.ChoiceField(Plan.choices, source="workspace.owner.plan")
    trial_ends_at = serializers.DateTimeField(source="workspace.owner.trial_ends_at")


class MeSerializer(Serializer):
    id = serializers.UUIDField(source="user.id")
    email = serializers.CharField(source="user.email")
    name = serializers.CharField(source="user.name")
    locale = serializers.ChoiceField(Language.choices, source="user.locale")
    plan = serializers.ChoiceField(Plan.choices, source="user.plan")
    trial_ends_at = serializers.DateTimeField(source="user.trial_ends_at")
    workspaces = MyWorkspaceSerializer(many=True, help_text="The default workspace is first.")
