from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP, Envelope, Session
from starlette.requests import Request
from starlette.responses import JSONResponse, Response
from starlette.routing import BaseRoute, Route

from dev.standins.base import StandIn, StandInRegistry


class SmtpStandIn(StandIn):
    """An aiosmtpd handler that keeps each message and prints its subject."""

    def __init__(self, registry: StandInRegistry) -> None:
        super().__init__(registry)
        self.messages: list[dict[str, str]] = []

    def get_routes(self) -> list[BaseRoute]:
        return [Route("/inspect/mail", self.list_messages)]

    async def list_messages(self, request: Request) -> Response:
        recipient = request.query_params.get("recipient", "").lower()
        return JSONResponse(
            [message for message in self.messages if recipient in ("", message["recipient"])]
        )

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802 (aiosmtpd's hook name)
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        subject = str(message["Subject"])
        for recipient in envelope.rcpt_tos:
            self.messages.append(
                {"recipient": recipient.lower(), "subject": subject, "body": message.get_content()}
            )
            print(f"Mail to {recipient}: {subject}", flush=True)
        return "250 OK"
