from rest_framework import serializers

from weekvoice.api.common.serializers import BoundedDateField, Serializer
from weekvoice.api.posts.serializers import HiddenCountSerializer
from weekvoice.drafting.job_reports import JobStatus
from weekvoice.posts.models import TimeReason
from weekvoice.scheduling.availability import UnavailableKind
from weekvoice.scheduling.slots import SKIP_REASONS

MAX_FREE_SLOT_COUNT = 30


class BrandFilterSerializer(Serializer):
    brand_id = serializers.UUIDField(required=False, help_text="Without it, every brand.")


class WeekSelectionSerializer(BrandFilterSerializer):
    week_start = BoundedDateField(help_text="Any date stands for the week that contains it.")


class FreeSlotQuerySerializer(Serializer):
    channel_id = serializers.UUIDField()
    count = serializers.IntegerField(min_value=1, max_value=MAX_FREE_SLOT_COUNT, default=6)


class FreeSlotSerializer(Serializer):
    channel_id = serializers.UUIDField(source="channel.id")
    local_date = serializers.DateField()
    scheduled_at = serializers.DateTimeField()
    time_reason = serializers.ChoiceField(TimeReason.values)
    time_sample_count = serializers.IntegerField()


class FreeSlotListSerializer(Serializer):
    results = FreeSlotSerializer(many=True)


class PendingSlotSerializer(Serializer):
    channel_id = serializers.UUIDField()
    local_date = serializers.DateField()


class SkipCountSerializer(Serializer):
    reason = serializers.ChoiceField(SKIP_REASONS)
    count = serializers.IntegerField()


class FailureCountSerializer(Serializer):
    reason = serializers.CharField(help_text="An error code.")
    count = serializers.IntegerField()


class GenerationJobSerializer(Serializer):
    id = serializers.UUIDField()
    week_start = serializers.DateField()
    status = serializers.ChoiceField(JobStatus.values)
    created_count = serializers.IntegerField()
    skipped_count = serializers.IntegerField()
    failed_count = serializers.IntegerField()
    pending_slots = PendingSlotSerializer(many=True)
    skips = SkipCountSerializer(many=True)
    failures = FailureCountSerializer(many=True)


class UnavailableDateSerializer(Serializer):
    local_date = serializers.DateField()
    kind = serializers.ChoiceField(UnavailableKind.values)
    name = serializers.CharField()


class WeekOverviewSerializer(Serializer):
    week_start = serializers.DateField()
    channel_count = serializers.IntegerField(help_text="Excludes the channels of paused brands.")
    free_slots = FreeSlotSerializer(many=True)
    unavailable_days = UnavailableDateSerializer(many=True)
    job = GenerationJobSerializer(allow_null=True)


class OpeningWeekSerializer(Serializer):
    week_start = serializers.DateField()


class PromptRecordSerializer(Serializer):
    id = serializers.UUIDField()
    created_at = serializers.DateTimeField()
    instructions = serializers.CharField(help_text="The system message; it holds no user text.")
    sent_text = serializers.CharField(help_text="The user message, a masked JSON document.")
    hidden_counts = HiddenCountSerializer(many=True)


class PromptRecordListSerializer(Serializer):
    results = PromptRecordSerializer(many=True)
