"""Responses. The requests are in `request_serializers`."""

from rest_framework import serializers

from weekvoice.api.common.serializers import Serializer
from weekvoice.api.media.serializers import MediaSerializer, NetworkOptionsSerializer
from weekvoice.api.posts.blocker_serializers import BlockerSerializer
from weekvoice.brands.models import Network
from weekvoice.core.models import Language
from weekvoice.masking.placeholders import PlaceholderKind
from weekvoice.posts.models import MaterialKind, PostStatus, TimeReason
from weekvoice.reviews.actions import ReviewAction
from weekvoice.uploads.models import MediaKind


class PostFieldsSerializer(Serializer):
    id = serializers.UUIDField()
    brand_id = serializers.UUIDField()
    channel_id = serializers.UUIDField()
    network = serializers.ChoiceField(Network.choices)
    status = serializers.ChoiceField(PostStatus.choices)
    revision = serializers.IntegerField()
    scheduled_at = serializers.DateTimeField()
    local_date = serializers.DateField(help_text="The date in the brand's time zone.")
    time_reason = serializers.ChoiceField(TimeReason.choices)
    material_kind = serializers.ChoiceField(MaterialKind.choices)
    material_label = serializers.CharField(allow_blank=True)
    failure_reason = serializers.CharField(allow_blank=True)


class PostSummarySerializer(PostFieldsSerializer):
    excerpt = serializers.CharField(allow_blank=True)
    thumbnail_url = serializers.CharField(allow_null=True)
    missing_media = serializers.ChoiceField(MediaKind.choices, allow_null=True)
    is_waiting_for_me = serializers.BooleanField()
    is_with_client = serializers.BooleanField()
    needs_review_link = serializers.BooleanField(
        help_text="Only the client's approval is missing, and no valid link shows the post."
    )


class PostListSerializer(Serializer):
    results = PostSummarySerializer(many=True)


class HiddenCountSerializer(Serializer):
    kind = serializers.ChoiceField(PlaceholderKind.choices)
    count = serializers.IntegerField()


class PostSerializer(PostFieldsSerializer):
    text = serializers.CharField(allow_blank=True)
    media_ids = serializers.ListField(child=serializers.UUIDField())
    media = MediaSerializer(many=True)
    network_options = NetworkOptionsSerializer()
    opening_lines = serializers.ListField(child=serializers.CharField())
    topic = serializers.CharField(allow_blank=True)
    time_sample_count = serializers.IntegerField()
    source_idea_id = serializers.UUIDField(allow_null=True)
    source_event_id = serializers.UUIDField(allow_null=True)
    created_by_id = serializers.UUIDField(allow_null=True)

    brand_name = serializers.CharField()
    language = serializers.ChoiceField(Language.choices)
    timezone = serializers.CharField()
    max_text_length = serializers.IntegerField()
    fold_length = serializers.IntegerField()

    is_editable = serializers.BooleanField()
    can_undo = serializers.BooleanField()
    allowed_actions = serializers.ListField(child=serializers.ChoiceField(ReviewAction.choices))
    blockers = BlockerSerializer(many=True)
    unsupported_figures = serializers.ListField(child=serializers.CharField())
    has_outdated_text_card = serializers.BooleanField()
    hidden_counts = HiddenCountSerializer(
        many=True, allow_null=True, help_text="Null when nothing was sent to the AI."
    )

    publishing_started_at = serializers.DateTimeField(allow_null=True)
    published_at = serializers.DateTimeField(allow_null=True)
    external_post_id = serializers.CharField(allow_blank=True)
    external_url = serializers.CharField(allow_blank=True)
