import httpx

from weekvoice.integrations.errors import CredentialExpiredError
from weekvoice.integrations.http import check_status
from weekvoice.integrations.public_http import send_public_request
from weekvoice.integrations.sources.adapter import (
    Snapshot,
    SourceAccount,
    SourceAdapter,
    SyncWindow,
)
from weekvoice.integrations.sources.calendars.ical_document import CalendarDocument, split_document
from weekvoice.integrations.sources.calendars.ical_reader import (
    MAX_CALENDAR_BYTE_COUNT,
    CalendarReader,
)

REVOKED_STATUS_CODES = (401, 403, 404, 410)


class SubscriptionAdapter(SourceAdapter):
    """An ICS file whose URL is the credential. `metadata` holds `user_address`."""

    def fetch_document(self) -> CalendarDocument:
        response = send_public_request("GET", self.secret, max_byte_count=MAX_CALENDAR_BYTE_COUNT)
        if response.status_code in REVOKED_STATUS_CODES:
            message = f"the calendar URL answered status={response.status_code}"
            raise CredentialExpiredError(message, reason="link_revoked")
        check_status(response)
        return split_document(response.content)

    def fetch_account(self) -> SourceAccount:
        return SourceAccount(self.secret, self.fetch_document().name or httpx.URL(self.secret).host)

    def fetch_snapshot(self, window: SyncWindow) -> Snapshot:
        document = self.fetch_document()
        # Google names a primary calendar after its owner's address.
        reader = CalendarReader(window, [self.metadata["user_address"], document.name])
        return reader.build_snapshot([document])
