from rest_framework import serializers

from weekvoice.api.common.serializers import Serializer
from weekvoice.posts.blockers import BLOCKER_CODES


class BlockerDetailsSerializer(Serializer):
    count = serializers.IntegerField(required=False)
    limit = serializers.IntegerField(required=False)
    position = serializers.IntegerField(required=False)
    placeholder = serializers.CharField(required=False)
    characters = serializers.CharField(required=False)


class BlockerSerializer(Serializer):
    code = serializers.ChoiceField(BLOCKER_CODES)
    details = BlockerDetailsSerializer()
