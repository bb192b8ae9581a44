from typing import Any

from rest_framework import serializers

from weekvoice.api.common.serializers import BoundedDateTimeField, Serializer
from weekvoice.brands.models import Network
from weekvoice.inbox.models import CommentStatus, DraftState

# Above every network's limit, so that a draft that is too long can still be saved.
MAX_DRAFT_LENGTH = 10_000


class InboxSummaryQuerySerializer(Serializer):
    brand_id = serializers.UUIDField(required=False)


class InboxQuerySerializer(InboxSummaryQuerySerializer):
    status = serializers.ChoiceField(CommentStatus.choices, default=CommentStatus.NEW.value)
    channel_id = serializers.UUIDField(required=False)
    before_time = BoundedDateTimeField(
        required=False, help_text="`receivedAt` of the previous page's last comment."
    )
    before_id = serializers.UUIDField(required=False, help_text="`id` of the same comment.")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if ("before_time" in attrs) != ("before_id" in attrs):
            raise serializers.ValidationError("before_time and before_id must be given together")
        return attrs


class InboxCommentSerializer(Serializer):
    id = serializers.UUIDField()
    channel_id = serializers.UUIDField()
    network = serializers.ChoiceField(Network.choices)
    post_id = serializers.UUIDField()
    post_opening_line = serializers.CharField(allow_blank=True)
    post_url = serializers.CharField(allow_blank=True)
    external_post_id = serializers.CharField()
    author = serializers.CharField(allow_blank=True)
    text = serializers.CharField()
    received_at = serializers.DateTimeField()
    status = serializers.ChoiceField(CommentStatus.choices)
    suggested_reply = serializers.CharField(allow_blank=True)
    draft_state = serializers.ChoiceField(DraftState.choices)
    is_unconfirmed = serializers.BooleanField(help_text="An earlier reply may have been sent.")


class InboxPageSerializer(Serializer):
    results = InboxCommentSerializer(many=True)
    has_more = serializers.BooleanField()


class InboxSummarySerializer(Serializer):
    new_count = serializers.IntegerField()
    denied_channel_ids = serializers.ListField(
        child=serializers.UUIDField(),
        help_text="Connected without the permission to read comments.",
    )


class ReplyDraftSerializer(Serializer):
    text = serializers.CharField(
        max_length=MAX_DRAFT_LENGTH, allow_blank=True, trim_whitespace=False
    )


class ReplySerializer(Serializer):
    text = serializers.CharField(max_length=MAX_DRAFT_LENGTH)
    is_resend_confirmed = serializers.BooleanField(default=False)
