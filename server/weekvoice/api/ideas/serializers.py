from datetime import datetime, timedelta

from django.utils import timezone
from rest_framework import serializers

from weekvoice.api.common.serializers import BoundedDateTimeField, Serializer
from weekvoice.ideas.models import MAX_IDEA_LENGTH, IdeaOrigin, IdeaStatus, LinkStatus

MAX_OFFSET = 10_000
MAX_SLOT_DISTANCE = timedelta(weeks=54)


class IdeaQuerySerializer(Serializer):
    offset = serializers.IntegerField(min_value=0, max_value=MAX_OFFSET, default=0)
    brand_id = serializers.UUIDField(required=False, help_text="The assigned or suggested brand.")


class IdeaTextSerializer(Serializer):
    text = serializers.CharField(help_text=f"At most {MAX_IDEA_LENGTH} characters.")


class NewIdeaSerializer(IdeaTextSerializer):
    id = serializers.UUIDField(required=False, help_text="Makes a repeated request harmless.")
    origin = serializers.ChoiceField(IdeaOrigin.choices, default=IdeaOrigin.TYPED)
    brand_id = serializers.UUIDField(required=False, allow_null=True)


class IdeaSlotSerializer(Serializer):
    slot = BoundedDateTimeField(required=False, help_text="Defaults to the next free slot.")

    def validate_slot(self, slot: datetime) -> datetime:
        if abs(slot - timezone.now()) > MAX_SLOT_DISTANCE:
            raise serializers.ValidationError(f"slot={slot} is more than a year away")
        return slot


class IdeaAssignmentSerializer(IdeaSlotSerializer):
    channel_id = serializers.UUIDField()


class IdeaDestinationSerializer(IdeaSlotSerializer):
    channel_id = serializers.UUIDField(required=False, help_text="Defaults to the suggestion.")


class IdeaFieldsSerializer(Serializer):
    id = serializers.UUIDField()
    created_at = serializers.DateTimeField()
    origin = serializers.ChoiceField(IdeaOrigin.choices)
    brand_id = serializers.UUIDField(allow_null=True)
    suggested_brand_id = serializers.UUIDField(allow_null=True)
    suggested_channel_id = serializers.UUIDField(allow_null=True)
    suggested_slot = serializers.DateTimeField(allow_null=True)
    word_count = serializers.IntegerField()
    split_count = serializers.IntegerField(help_text="0 when the idea is too short to split.")
    url = serializers.CharField(allow_blank=True)
    link_status = serializers.ChoiceField(LinkStatus.choices)
    title = serializers.CharField(allow_blank=True)


class IdeaSerializer(IdeaFieldsSerializer):
    text = serializers.CharField()
    status = serializers.ChoiceField(IdeaStatus.choices)


class IdeaSummarySerializer(IdeaFieldsSerializer):
    excerpt = serializers.CharField()
    needs_text = serializers.BooleanField(help_text="The idea is a link that was not read.")


class IdeaPageSerializer(Serializer):
    results = IdeaSummarySerializer(many=True)
    total_count = serializers.IntegerField()
    next_offset = serializers.IntegerField(allow_null=True)


class IdeaDraftSerializer(Serializer):
    id = serializers.UUIDField()
    channel_id = serializers.UUIDField()
    scheduled_at = serializers.DateTimeField()


class IdeaDraftListSerializer(Serializer):
    results = IdeaDraftSerializer(many=True)
