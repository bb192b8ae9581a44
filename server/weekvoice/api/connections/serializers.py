from rest_framework import serializers

from weekvoice.api.common.serializers import Serializer


class AuthorizationUrlSerializer(Serializer):
    authorization_url = serializers.URLField()


class AuthorizationResultSerializer(Serializer):
    result_id = serializers.CharField(max_length=100)
