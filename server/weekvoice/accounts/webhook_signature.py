import hmac
from datetime import UTC, datetime

from django.conf import settings
from django.utils import timezone
from django.utils.crypto import constant_time_compare

from weekvoice.core.errors import NotAuthenticatedError

SIGNATURE_TOLERANCE_SECONDS = 300


def compute_webhook_signature(*, timestamp: str, body: bytes) -> str:
    secret = settings.BILLING_WEBHOOK_SECRET.encode()
    return hmac.new(secret, f"{timestamp}.".encode() + body, "sha256").hexdigest()


def verify_webhook_signature(*, timestamp: str, signature: str, body: bytes) -> datetime:
    """Returns the signing time. `timestamp` is in Unix seconds."""
    expected_signature = compute_webhook_signature(timestamp=timestamp, body=body)
    if not (
        settings.BILLING_WEBHOOK_SECRET
        and constant_time_compare(signature, expected_signature)
        and timestamp.isdecimal()
        and abs(timezone.now().timestamp() - int(timestamp)) <= SIGNATURE_TOLERANCE_SECONDS
    ):
        raise NotAuthenticatedError("webhook signature or timestamp is invalid")
    return datetime.fromtimestamp(int(timestamp), UTC)
