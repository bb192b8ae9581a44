from typing import Any, ClassVar
from uuid import UUID

from weekvoice.notifications.gateway import WebSocketPushGateway


class RecordingPushGateway(WebSocketPushGateway):
    sends: ClassVar[list[tuple[UUID, dict[str, Any]]]] = []

    def send_notification(self, user_id: UUID, payload: dict[str, Any]) -> None:
        self.sends.append((user_id, payload))
        super().send_notification(user_id, payload)
