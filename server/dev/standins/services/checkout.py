import time
from datetime import UTC, datetime, timedelta

import httpx
import orjson
from django.conf import settings
from starlette.requests import Request
from starlette.responses import HTMLResponse, Response
from starlette.routing import BaseRoute, Route

from dev.standins.base import StandIn
from weekvoice.accounts.webhook_signature import compute_webhook_signature

PAID_PERIOD = timedelta(days=30)
PAGE_HEAD = (
    '<!doctype html><meta name="viewport" content="width=device-width"><title>Checkout</title>'
)


class CheckoutStandIn(StandIn):
    """The operator's checkout. A POST pays for `userId` by calling the signed webhook."""

    def get_routes(self) -> list[BaseRoute]:
        return [
            Route("/checkout", self.show_form),
            Route("/checkout", self.complete_payment, methods=["POST"]),
        ]

    async def show_form(self, _request: Request) -> Response:
        return HTMLResponse(
            f'{PAGE_HEAD}<form method="post"><button>Pay for 30 days</button></form>'
        )

    async def complete_payment(self, request: Request) -> Response:
        paid_until = datetime.now(UTC) + PAID_PERIOD
        body = orjson.dumps({"userId": request.query_params["userId"], "paidUntil": paid_until})
        timestamp = str(int(time.time()))
        headers = {
            "Content-Type": "application/json",
            "X-Weekvoice-Timestamp": timestamp,
            "X-Weekvoice-Signature": compute_webhook_signature(timestamp=timestamp, body=body),
        }
        async with httpx.AsyncClient() as client:
            url = f"{settings.PUBLIC_URL}/api/v1/billing/webhook"
            (await client.post(url, content=body, headers=headers)).raise_for_status()
        return HTMLResponse(f"{PAGE_HEAD}<p>Paid. You can return to Weekvoice.</p>")
