from typing import Any

from rest_framework import serializers

from weekvoice.api.common.serializers import Serializer
from weekvoice.api.media.serializers import MediaSerializer
from weekvoice.api.reviews.serializers import (
    ReviewedRevisionSerializer,
    RevisionReferenceListSerializer,
)
from weekvoice.brands.models import Network
from weekvoice.reviews.branding import build_logo_url
from weekvoice.reviews.client_posts import ClientState
from weekvoice.reviews.models import MAX_CLIENT_NAME_LENGTH, MAX_COMMENT_LENGTH


class ClientAuthorSerializer(Serializer):
    author = serializers.CharField(max_length=MAX_CLIENT_NAME_LENGTH, allow_blank=True, default="")


class NewClientCommentSerializer(ClientAuthorSerializer):
    post_id = serializers.UUIDField()
    text = serializers.CharField(max_length=MAX_COMMENT_LENGTH)


class ClientChangeRequestSerializer(NewClientCommentSerializer, ReviewedRevisionSerializer):
    pass


class ClientApprovalSerializer(ClientChangeRequestSerializer):
    text = serializers.CharField(max_length=MAX_COMMENT_LENGTH, allow_blank=True, default="")


class ClientBatchApprovalSerializer(ClientAuthorSerializer, RevisionReferenceListSerializer):
    pass


class ClientCommentSerializer(Serializer):
    author = serializers.CharField()
    is_by_client = serializers.BooleanField()
    text = serializers.CharField()
    created_at = serializers.DateTimeField()


class ClientPostSerializer(Serializer):
    id = serializers.UUIDField()
    revision = serializers.IntegerField()
    network = serializers.ChoiceField(Network.choices)
    title = serializers.CharField()
    text = serializers.CharField()
    media = MediaSerializer(many=True)
    scheduled_at = serializers.DateTimeField()
    state = serializers.ChoiceField(ClientState.choices)
    is_outdated = serializers.BooleanField()
    is_changed_since_decision = serializers.BooleanField()
    is_scheduled = serializers.BooleanField()
    can_approve = serializers.BooleanField()
    can_request_changes = serializers.BooleanField()
    comments = ClientCommentSerializer(many=True)


class ClientReviewSerializer(Serializer):
    workspace_name = serializers.CharField(source="link.workspace.name")
    white_label_color = serializers.CharField(source="link.workspace.white_label_color")
    white_label_logo_url = serializers.SerializerMethodField()
    brand_name = serializers.CharField(source="link.brand.name")
    language = serializers.CharField(source="link.brand.language")
    timezone = serializers.CharField(source="link.brand.timezone")
    expires_at = serializers.DateTimeField(source="link.expires_at")
    posts = ClientPostSerializer(many=True)

    def get_white_label_logo_url(self, review: dict[str, Any]) -> str | None:
        return build_logo_url(review["link"].workspace)
