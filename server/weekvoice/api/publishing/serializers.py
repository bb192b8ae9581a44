from rest_framework import serializers

from weekvoice.api.common.serializers import Serializer
from weekvoice.integrations.networks.errors import FailureReason
from weekvoice.publishing.selectors import PublicationAction, PublicationPhase


class PublicationSerializer(Serializer):
    phase = serializers.ChoiceField(PublicationPhase.choices)
    reason = serializers.ChoiceField([reason.value for reason in FailureReason], allow_null=True)
    retry_at = serializers.DateTimeField(allow_null=True)
    actions = serializers.ListField(
        child=serializers.ChoiceField(PublicationAction.choices),
        help_text="What the member may do, the recommended action first.",
    )


class ManualPublicationSerializer(Serializer):
    revision = serializers.IntegerField(min_value=1)


class PostRetrySerializer(ManualPublicationSerializer):
    is_confirmed_absent = serializers.BooleanField(
        default=False, help_text="The user has checked that the post is not on the network."
    )
