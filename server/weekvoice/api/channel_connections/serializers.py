from rest_framework import serializers

from weekvoice.api.brands.serializers import NewChannelSerializer
from weekvoice.api.common.serializers import Serializer
from weekvoice.api.connections.serializers import AuthorizationResultSerializer
from weekvoice.brands.channels import MAX_CHANNELS_PER_BRAND
from weekvoice.brands.models import ChannelStatus, Network
from weekvoice.uploads.network_options import TikTokPrivacyLevel


class ChannelAuthorizationSerializer(NewChannelSerializer):
    channel_id = serializers.UUIDField(
        required=False, help_text="The channel to connect or reconnect. Omit it to add channels."
    )


class AuthorizedAccountSerializer(Serializer):
    external_id = serializers.CharField()
    name = serializers.CharField()
    is_connected = serializers.BooleanField(help_text="Whether the brand already publishes to it.")


class AuthorizedAccountListSerializer(Serializer):
    results = AuthorizedAccountSerializer(many=True)


class AccountChoiceSerializer(AuthorizationResultSerializer):
    external_ids = serializers.ListField(
        child=serializers.CharField(max_length=255), min_length=1, max_length=MAX_CHANNELS_PER_BRAND
    )


class ChannelConnectionSerializer(NewChannelSerializer):
    id = serializers.UUIDField()
    brand_name = serializers.CharField()
    status = serializers.ChoiceField(ChannelStatus.choices)
    account_name = serializers.CharField()
    last_sync_at = serializers.DateTimeField(allow_null=True)
    expires_at = serializers.DateTimeField(
        allow_null=True, help_text="Set when the access ends within 7 days."
    )
    waiting_post_count = serializers.IntegerField()
    has_history = serializers.BooleanField(help_text="Whether the network lists past posts.")


class ChannelConnectionListSerializer(Serializer):
    results = ChannelConnectionSerializer(many=True)
    connectable_networks = serializers.ListField(child=serializers.ChoiceField(Network.choices))


class TikTokCreatorSerializer(Serializer):
    nickname = serializers.CharField(source="creator_nickname")
    privacy_levels = serializers.ListField(
        child=serializers.ChoiceField(TikTokPrivacyLevel.choices), source="privacy_level_options"
    )
    is_comment_disabled = serializers.BooleanField(source="comment_disabled")
    is_duet_disabled = serializers.BooleanField(source="duet_disabled")
    is_stitch_disabled = serializers.BooleanField(source="stitch_disabled")
    max_video_seconds = serializers.IntegerField(source="max_video_post_duration_sec")
