from rest_framework import serializers

from weekvoice.api.common.serializers import Serializer
from weekvoice.core.models import Language
from weekvoice.masking.models import TermRule
from weekvoice.masking.services import MAX_TERM_LENGTH

MAX_PREVIEW_LENGTH = 5000


class NewSensitiveTermSerializer(Serializer):
    text = serializers.CharField(max_length=MAX_TERM_LENGTH)
    rule = serializers.ChoiceField(TermRule.choices)


class SensitiveTermSerializer(NewSensitiveTermSerializer):
    id = serializers.UUIDField()


class SensitiveTermListSerializer(Serializer):
    results = SensitiveTermSerializer(many=True)
    source_term_count = serializers.IntegerField(help_text="Names from connected sources.")


class MaskingPreviewInputSerializer(Serializer):
    text = serializers.CharField(max_length=MAX_PREVIEW_LENGTH)
    language = serializers.ChoiceField(Language.choices)


class MaskingPreviewSerializer(Serializer):
    text = serializers.CharField()
