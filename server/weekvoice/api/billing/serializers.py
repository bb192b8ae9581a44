from rest_framework import serializers

from weekvoice.accounts.models import Plan
from weekvoice.api.common.serializers import BoundedDateTimeField, Serializer


class BillingStatusSerializer(Serializer):
    plan = serializers.ChoiceField(Plan.choices, source="user.plan")
    trial_ends_at = serializers.DateTimeField(source="user.trial_ends_at")
    paid_until = serializers.DateTimeField(source="user.paid_until", allow_null=True)
    checkout_url = serializers.URLField(
        allow_null=True, help_text="Null when the operator has configured no checkout."
    )


class PlanChangeSerializer(Serializer):
    user_id = serializers.UUIDField()
    paid_until = BoundedDateTimeField(allow_null=True)
