from typing import Any

from rest_framework import serializers

from weekvoice.api.common.serializers import BoundedDateField, Serializer
from weekvoice.api.media.serializers import MediaSerializer
from weekvoice.api.posts.blocker_serializers import BlockerSerializer
from weekvoice.brands.models import Network
from weekvoice.posts.models import PostStatus
from weekvoice.reviews.batches import MAX_BATCH_SIZE, RevisionReference
from weekvoice.reviews.history import EntryKind
from weekvoice.reviews.models import MAX_COMMENT_LENGTH
from weekvoice.reviews.queue import QueueItem


class ReviewedRevisionSerializer(Serializer):
    revision = serializers.IntegerField(min_value=1, help_text="The revision that was on screen.")


class ChangeRequestSerializer(ReviewedRevisionSerializer):
    comment = serializers.CharField(max_length=MAX_COMMENT_LENGTH)


class RevisionReferenceSerializer(ReviewedRevisionSerializer):
    id = serializers.UUIDField()


class RevisionReferenceListSerializer(Serializer):
    posts = serializers.ListField(
        child=RevisionReferenceSerializer(), min_length=1, max_length=MAX_BATCH_SIZE
    )

    def validate_posts(self, posts: list[dict[str, Any]]) -> list[RevisionReference]:
        return [RevisionReference(**post) for post in posts]


class ReviewResultSerializer(Serializer):
    id = serializers.UUIDField(source="post.id")
    status = serializers.ChoiceField(PostStatus.choices, source="post.status")
    scheduled_at = serializers.DateTimeField(source="post.scheduled_at")
    is_moved = serializers.BooleanField(help_text="The time had passed; this is the next slot.")


class RefusalSerializer(Serializer):
    id = serializers.UUIDField()
    code = serializers.CharField(help_text="The error code that a request for this post gets.")
    blockers = BlockerSerializer(many=True)


class ReviewBatchSerializer(Serializer):
    results = ReviewResultSerializer(many=True)
    refusals = RefusalSerializer(many=True)


class NewReviewCommentSerializer(Serializer):
    text = serializers.CharField(max_length=MAX_COMMENT_LENGTH)
    is_internal = serializers.BooleanField(default=True)


class HistoryEntrySerializer(Serializer):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(EntryKind.choices)
    created_at = serializers.DateTimeField()
    author_name = serializers.CharField()
    is_by_client = serializers.BooleanField()
    is_superseded = serializers.BooleanField()
    text = serializers.CharField()
    is_internal = serializers.BooleanField()


class HistorySerializer(Serializer):
    results = HistoryEntrySerializer(many=True)


class ReviewQueueQuerySerializer(Serializer):
    week_start = BoundedDateField()
    brand_id = serializers.UUIDField(required=False)


class ReviewQueueItemSerializer(Serializer):
    id = serializers.UUIDField(source="post.id")
    revision = serializers.IntegerField(source="post.revision")
    brand_id = serializers.UUIDField(source="post.brand_id")
    brand_name = serializers.CharField(source="post.brand.name")
    timezone = serializers.CharField(source="post.brand.timezone")
    network = serializers.ChoiceField(Network.choices, source="post.channel.network")
    status = serializers.ChoiceField(PostStatus.choices, source="post.status")
    scheduled_at = serializers.DateTimeField(source="post.scheduled_at")
    title = serializers.SerializerMethodField()
    text = serializers.CharField(source="post.text")
    media = MediaSerializer(many=True)
    blockers = BlockerSerializer(many=True)
    is_with_client = serializers.BooleanField()
    is_late = serializers.BooleanField()

    def get_title(self, item: QueueItem) -> str:
        return str(item.post.network_options.get("title", ""))


class ReviewQueueSerializer(Serializer):
    results = ReviewQueueItemSerializer(many=True)
