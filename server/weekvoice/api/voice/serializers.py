from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from weekvoice.api.common.serializers import Serializer
from weekvoice.brands.models import FormOfAddress
from weekvoice.voice.habits import EditHabit
from weekvoice.voice.models import (
    MAX_BANNED_WORD_COUNT,
    MAX_BANNED_WORD_LENGTH,
    MAX_STYLE_NOTES_LENGTH,
    SampleOrigin,
)

MAX_PASTED_TEXT_LENGTH = 200_000


class VoiceSettingsSerializer(Serializer):
    style_notes = serializers.CharField(max_length=MAX_STYLE_NOTES_LENGTH, allow_blank=True)
    banned_words = serializers.ListField(
        child=serializers.CharField(max_length=MAX_BANNED_WORD_LENGTH),
        max_length=MAX_BANNED_WORD_COUNT,
    )

    def validate_banned_words(self, words: list[str]) -> list[str]:
        return list({word.casefold(): word for word in words}.values())


class MeasuredStyleSerializer(Serializer):
    words_per_post = serializers.IntegerField()
    words_per_sentence = serializers.IntegerField()
    paragraphs_per_post = serializers.IntegerField()
    emoji_per_post = serializers.FloatField()
    hashtags_per_post = serializers.FloatField()
    percent_with_question = serializers.IntegerField()
    form_of_address = serializers.ChoiceField(FormOfAddress.choices, allow_null=True)


class LearnedHabitSerializer(Serializer):
    habit = serializers.ChoiceField(EditHabit.choices)
    edit_count = serializers.IntegerField()


class BestPostSerializer(Serializer):
    text = serializers.CharField()
    engagement_rate = serializers.FloatField(help_text="Reactions divided by reach.")


class VoiceProfileSerializer(VoiceSettingsSerializer):
    brand_id = serializers.UUIDField()
    updated_at = serializers.DateTimeField(allow_null=True)
    sample_count = serializers.IntegerField()
    measured_post_count = serializers.IntegerField()
    measured_style = MeasuredStyleSerializer(allow_null=True)
    edit_count = serializers.IntegerField()
    habits = LearnedHabitSerializer(many=True)
    avoided_words = serializers.ListField(child=serializers.CharField())
    best_posts = BestPostSerializer(many=True)


class VoiceSampleSerializer(Serializer):
    id = serializers.UUIDField()
    text = serializers.CharField()
    sample_origin = serializers.ChoiceField(SampleOrigin.choices)
    published_on = serializers.DateField(allow_null=True)


class VoiceSampleListSerializer(Serializer):
    results = VoiceSampleSerializer(many=True)


class PastedPostsSerializer(Serializer):
    text = serializers.CharField(
        max_length=MAX_PASTED_TEXT_LENGTH,
        help_text="Posts separated by a line of `---` or by two blank lines.",
    )


@extend_schema_field(OpenApiTypes.BINARY)
class ExportFileField(serializers.FileField):
    pass


class PostExportSerializer(Serializer):
    file = ExportFileField(allow_empty_file=True, help_text="LinkedIn's ZIP or its Shares.csv.")


class VoiceImportResultSerializer(Serializer):
    imported_count = serializers.IntegerField()
    duplicate_count = serializers.IntegerField()
    generated_count = serializers.IntegerField(help_text="Unedited AI drafts, which are skipped.")
    too_short_count = serializers.IntegerField()
    too_long_count = serializers.IntegerField()
    over_limit_count = serializers.IntegerField()
