"""Connects the demo account's sources, with what a first sync of the stand-ins would store."""

from django.conf import settings

from dev.seed.account import DemoAccount
from dev.standins.grants import DEFAULT_ACCOUNT, build_standin_tokens
from dev.standins.services.sources.accounts import SampleAccount
from dev.standins.services.sources.feed import FEED_PATH, format_feed
from dev.standins.services.sources.hubspot import compute_hub_id
from dev.standins.services.sources.samples import COMPANIES, CONTACTS
from dev.standins.services.sources.subscription import format_calendar
from weekvoice.connections.authorization import hash_secret
from weekvoice.connections.credentials import create_credential
from weekvoice.connections.models import Credential
from weekvoice.integrations.oauth.provider import OAuthProvider
from weekvoice.integrations.sources.adapter import Snapshot, SourceAccount, SourceItem
from weekvoice.integrations.sources.calendars.ical_document import split_document
from weekvoice.integrations.sources.calendars.ical_reader import CalendarReader
from weekvoice.integrations.sources.feeds import parse_document, read_feed
from weekvoice.integrations.sources.oauth_providers import GoogleCalendarProvider, HubSpotProvider
from weekvoice.sources.models import Source
from weekvoice.sources.providers import PROVIDERS, create_adapter
from weekvoice.sources.storage import store_snapshot
from weekvoice.sources.sync import build_window


def create_demo_credential(
    demo: DemoAccount, provider: OAuthProvider, **metadata: str
) -> Credential:
    tokens = build_standin_tokens(provider, DEFAULT_ACCOUNT, **metadata)
    return create_credential(demo.membership.workspace_id, provider, tokens)


def create_source(demo: DemoAccount, credential: Credential, account: SourceAccount) -> Source:
    return demo.consultancy.sources.create(
        workspace=demo.membership.workspace,
        user=demo.membership.user,
        kind=PROVIDERS[credential.provider].kind,
        provider=credential.provider,
        account_hash=hash_secret(account.external_id),
        account_name=account.name,
        token_ref=credential,
    )


def store_recent_items(source: Source, items: list[SourceItem], names: set[str]) -> None:
    start = build_window(source).start
    recent_items = [item for item in items if item.date and item.date >= start]
    store_snapshot(source, Snapshot(items=recent_items, names=names))


def seed_calendar(demo: DemoAccount, sample: SampleAccount) -> None:
    address = sample.owner.address
    credential = create_demo_credential(demo, GoogleCalendarProvider())
    source = create_source(demo, credential, SourceAccount(address, address))
    document = split_document(format_calendar(sample.events, sample))
    reader = CalendarReader(build_window(source), [address])
    store_snapshot(source, reader.build_snapshot([document]))


def seed_crm(demo: DemoAccount, sample: SampleAccount) -> None:
    hub_id = str(compute_hub_id(sample.name))
    credential = create_demo_credential(demo, HubSpotProvider(), hub_id=hub_id)
    source = create_source(demo, credential, create_adapter(credential).fetch_account())
    items = [SourceItem(str(deal.id), "deal", deal.title, deal.won_at) for deal in sample.deals]
    store_recent_items(source, items, {*COMPANIES, *(person.name for person in CONTACTS)})


def seed_news(demo: DemoAccount, sample: SampleAccount) -> None:
    url = settings.STANDIN_URL + FEED_PATH.format(account=sample.name)
    credential = demo.membership.workspace.credentials.create(provider="feed", access_token=url)
    feed = read_feed(parse_document(format_feed(sample).encode()))
    source = create_source(demo, credential, SourceAccount(url, feed.title))
    store_recent_items(source, feed.items, set())


def seed_data(account: DemoAccount) -> None:
    sample = SampleAccount(DEFAULT_ACCOUNT)
    seed_calendar(account, sample)
    seed_crm(account, sample)
    seed_news(account, sample)
