from dataclasses import dataclass
from datetime import timedelta

from django.utils.module_loading import import_string

from weekvoice.connections.models import Credential
from weekvoice.integrations.notion.client import NotionProvider
from weekvoice.integrations.oauth.provider import OAuthProvider
from weekvoice.integrations.sources import oauth_providers
from weekvoice.integrations.sources.adapter import SourceAdapter
from weekvoice.sources.models import SourceKind, SourceProvider

ADAPTER_PACKAGE = "weekvoice.integrations.sources"


@dataclass(frozen=True)
class SyncPolicy:
    interval: timedelta
    past_period: timedelta
    future_period: timedelta = timedelta()


@dataclass(frozen=True)
class ProviderDefinition:
    """Adapters are named by path, so that a process loads only the parsers that it uses."""

    kind: SourceKind
    adapter_path: str
    oauth: OAuthProvider | None = None

    @property
    def is_configured(self) -> bool:
        return self.oauth is None or self.oauth.is_configured


SYNC_POLICIES: dict[str, SyncPolicy] = {
    SourceKind.CALENDAR: SyncPolicy(timedelta(minutes=30), timedelta(days=60), timedelta(days=180)),
    SourceKind.MAIL: SyncPolicy(timedelta(hours=3), timedelta(days=14)),
    SourceKind.CRM: SyncPolicy(timedelta(hours=1), timedelta(days=60)),
    SourceKind.NOTES: SyncPolicy(timedelta(hours=1), timedelta(days=60)),
    SourceKind.NEWS: SyncPolicy(timedelta(hours=1), timedelta(days=14)),
}

PROVIDERS: dict[str, ProviderDefinition] = {
    SourceProvider.GOOGLE_CALENDAR: ProviderDefinition(
        SourceKind.CALENDAR,
        "calendars.google.GoogleCalendarAdapter",
        oauth_providers.GoogleCalendarProvider(),
    ),
    SourceProvider.MICROSOFT_CALENDAR: ProviderDefinition(
        SourceKind.CALENDAR,
        "calendars.microsoft.MicrosoftCalendarAdapter",
        oauth_providers.MicrosoftCalendarProvider(),
    ),
    SourceProvider.CALDAV: ProviderDefinition(
        SourceKind.CALENDAR, "calendars.caldav.CalDavAdapter"
    ),
    SourceProvider.ICS: ProviderDefinition(
        SourceKind.CALENDAR, "calendars.subscription.SubscriptionAdapter"
    ),
    SourceProvider.HUBSPOT: ProviderDefinition(
        SourceKind.CRM, "crm.hubspot.HubSpotAdapter", oauth_providers.HubSpotProvider()
    ),
    SourceProvider.PIPEDRIVE: ProviderDefinition(
        SourceKind.CRM, "crm.pipedrive.PipedriveAdapter", oauth_providers.PipedriveProvider()
    ),
    SourceProvider.NOTION: ProviderDefinition(
        SourceKind.NOTES, "notes.NotionAdapter", NotionProvider()
    ),
    SourceProvider.FEED: ProviderDefinition(SourceKind.NEWS, "feeds.FeedAdapter"),
    SourceProvider.GMAIL: ProviderDefinition(
        SourceKind.MAIL, "mail.gmail.GmailAdapter", oauth_providers.GmailProvider()
    ),
    SourceProvider.MICROSOFT_MAIL: ProviderDefinition(
        SourceKind.MAIL,
        "mail.microsoft.MicrosoftMailAdapter",
        oauth_providers.MicrosoftMailProvider(),
    ),
    SourceProvider.IMAP: ProviderDefinition(SourceKind.MAIL, "mail.imap.ImapAdapter"),
}


def create_adapter(credential: Credential) -> SourceAdapter:
    path = f"{ADAPTER_PACKAGE}.{PROVIDERS[credential.provider].adapter_path}"
    adapter_class: type[SourceAdapter] = import_string(path)
    return adapter_class(credential.access_token, credential.metadata)
