from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from weekvoice.accounts.billing import build_checkout_url, set_paid_until
from weekvoice.accounts.webhook_signature import verify_webhook_signature
from weekvoice.api.billing.serializers import BillingStatusSerializer, PlanChangeSerializer
from weekvoice.api.common.views import PublicView, UserView
from weekvoice.notifications.live import broadcast_change
from weekvoice.workspaces.models import Workspace


class BillingView(UserView):
    @extend_schema(operation_id="getBillingStatus", tags=["me"], responses=BillingStatusSerializer)
    def get(self, request: Request) -> Response:
        status = {"user": self.user, "checkout_url": build_checkout_url(self.user)}
        return Response(BillingStatusSerializer(status).data)


class BillingWebhookView(PublicView):
    @extend_schema(
        operation_id="receiveBillingWebhook",
        tags=["billing"],
        request=PlanChangeSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        signed_at = verify_webhook_signature(
            timestamp=request.headers.get("X-Weekvoice-Timestamp", ""),
            signature=request.headers.get("X-Weekvoice-Signature", ""),
            body=request.body,
        )
        change = self.read_body(PlanChangeSerializer)
        set_paid_until(**change, changed_at=signed_at)
        for workspace in Workspace.objects.filter(owner_id=change["user_id"]):
            broadcast_change(workspace.id, "me")
        return Response(status=204)
