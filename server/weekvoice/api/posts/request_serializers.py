from typing import Any

from rest_framework import serializers

from weekvoice.api.brands.serializers import LocalTimeField
from weekvoice.api.common.serializers import BoundedDateField, BoundedDateTimeField, Serializer
from weekvoice.api.media.serializers import MediaIdsField, NetworkOptionsSerializer
from weekvoice.drafting.rewrites import RewriteKind
from weekvoice.masking.placeholders import PLACEHOLDER_PATTERN

MAX_DAY_COUNT = 366
# Above every network's limit, so that a text that is too long can be saved and then shortened.
MAX_TEXT_LENGTH = 100_000
MAX_INSTRUCTION_LENGTH = 1000
MAX_REPLACEMENT_LENGTH = 200


class PostTextField(serializers.CharField):
    def __init__(self, **options: Any) -> None:
        super().__init__(
            allow_blank=True, trim_whitespace=False, max_length=MAX_TEXT_LENGTH, **options
        )


class PostQuerySerializer(Serializer):
    start_date = BoundedDateField(help_text="Inclusive, in each brand's time zone.")
    end_date = BoundedDateField(help_text="Inclusive, in each brand's time zone.")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if not 0 <= (attrs["end_date"] - attrs["start_date"]).days < MAX_DAY_COUNT:
            raise serializers.ValidationError(
                {"end_date": f"the range must hold 1 to MAX_DAY_COUNT={MAX_DAY_COUNT} days"}
            )
        return attrs


class NewPostSerializer(Serializer):
    id = serializers.UUIDField(required=False, help_text="Makes a repeated request harmless.")
    channel_id = serializers.UUIDField()
    text = PostTextField(default="")
    media_ids = MediaIdsField(required=False)
    network_options = NetworkOptionsSerializer(required=False)
    scheduled_at = BoundedDateTimeField(required=False, help_text="Defaults to the next free slot.")


class BaseRevisionSerializer(Serializer):
    base_revision = serializers.IntegerField(min_value=1, help_text="The revision that was edited.")


class PostChangesSerializer(BaseRevisionSerializer):
    text = PostTextField(required=False)
    channel_id = serializers.UUIDField(required=False)
    media_ids = MediaIdsField(required=False)
    network_options = NetworkOptionsSerializer(required=False)


class OpeningLineChoiceSerializer(BaseRevisionSerializer):
    index = serializers.IntegerField(min_value=0)


class PlaceholderReplacementSerializer(BaseRevisionSerializer):
    placeholder = serializers.CharField()
    replacement = serializers.CharField(max_length=MAX_REPLACEMENT_LENGTH)

    def validate_placeholder(self, placeholder: str) -> str:
        if not PLACEHOLDER_PATTERN.fullmatch(placeholder):
            raise serializers.ValidationError("the value is not a placeholder such as [CLIENT]")
        return placeholder


class RewriteSerializer(BaseRevisionSerializer):
    kind = serializers.ChoiceField(RewriteKind.choices)
    instruction = serializers.CharField(max_length=MAX_INSTRUCTION_LENGTH, required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["kind"] == RewriteKind.CUSTOM and "instruction" not in attrs:
            raise serializers.ValidationError(
                {"instruction": "kind=custom requires an instruction"}, code="required"
            )
        return attrs


class PostSlotSerializer(Serializer):
    local_date = BoundedDateField(help_text="In the brand's time zone.")


class PostTimeSerializer(PostSlotSerializer):
    local_time = LocalTimeField(help_text="In the brand's time zone.")
    is_confirmed = serializers.BooleanField(
        default=False, help_text="Overrides the warning of `time_needs_confirmation`."
    )


class DuplicateSerializer(Serializer):
    id = serializers.UUIDField(required=False, help_text="The id of the copy.")
    channel_id = serializers.UUIDField()
