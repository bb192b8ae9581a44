from typing import Any, Protocol
from uuid import UUID

from django.conf import settings
from django.utils.module_loading import import_string

from weekvoice.accounts.models import Session
from weekvoice.notifications.live import get_user_group, send_event
from weekvoice.notifications.models import DeviceRegistration


class PushGateway(Protocol):
    def register_token(self, session: Session, token: str, device_name: str) -> None: ...

    def send_notification(self, user_id: UUID, payload: dict[str, Any]) -> None: ...


class WebSocketPushGateway:
    """Delivers to running apps. A closed app collects its notifications by background fetch."""

    def register_token(self, session: Session, token: str, device_name: str) -> None:
        DeviceRegistration.objects.update_or_create(
            session=session, defaults={"token": token, "device_name": device_name}
        )

    def send_notification(self, user_id: UUID, payload: dict[str, Any]) -> None:
        send_event(get_user_group(user_id), {"type": "notification", "notification": payload})


def get_push_gateway() -> PushGateway:
    gateway: PushGateway = import_string(settings.PUSH_GATEWAY)()
    return gateway
