"""The consents that sources ask for. Every scope is read-only."""

from typing import Any

from weekvoice.integrations.oauth.google import GoogleProvider
from weekvoice.integrations.oauth.microsoft import MicrosoftProvider
from weekvoice.integrations.oauth.provider import OAuthProvider

HUBSPOT_API_VERSION = "2026-09"


class GoogleCalendarProvider(GoogleProvider):
    name = "google_calendar"
    scopes = (
        "https://www.googleapis.com/auth/calendar.events.readonly",
        "https://www.googleapis.com/auth/calendar.calendarlist.readonly",
    )


class GmailProvider(GoogleProvider):
    name = "gmail"
    scopes = ("https://www.googleapis.com/auth/gmail.metadata",)


class MicrosoftCalendarProvider(MicrosoftProvider):
    name = "microsoft_calendar"
    scopes = ("User.Read", "Calendars.ReadBasic")


class MicrosoftMailProvider(MicrosoftProvider):
    name = "microsoft_mail"
    scopes = ("User.Read", "Mail.ReadBasic")


class HubSpotProvider(OAuthProvider):
    name = "hubspot"
    client_name = "hubspot"
    authorization_endpoint = ("hubspot_app", "/oauth/authorize")
    token_endpoint = ("hubspot", f"/oauth/{HUBSPOT_API_VERSION}/token")
    scopes = (
        "oauth",
        "crm.objects.deals.read",
        "crm.objects.companies.read",
        "crm.objects.contacts.read",
    )
    metadata_fields = ("hub_id",)
    expired_error_codes = ("invalid_grant", "BAD_REFRESH_TOKEN", "BAD_HUB")

    def read_error_code(self, body: dict[str, Any]) -> str:
        status = str(body.get("status"))
        return status if status in self.expired_error_codes else super().read_error_code(body)


class PipedriveProvider(OAuthProvider):
    """The scopes are part of the app registration."""

    name = "pipedrive"
    client_name = "pipedrive"
    authorization_endpoint = ("pipedrive_oauth", "/authorize")
    token_endpoint = ("pipedrive_oauth", "/token")
    client_authentication = "basic"
    metadata_fields = ("api_domain",)
