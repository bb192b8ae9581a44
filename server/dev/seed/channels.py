"""Connects a channel to a stand-in login without a consent, for demo data, tests and benchmarks."""

from dataclasses import replace

from dev.standins.grants import DEFAULT_ACCOUNT, build_standin_tokens
from dev.standins.services.networks.accounts import Login
from dev.standins.services.networks.graph import build_page_token
from weekvoice.brands.models import Channel, Network
from weekvoice.connections.credentials import create_credential
from weekvoice.integrations.networks.registry import NETWORK_ADAPTERS
from weekvoice.integrations.networks.types import NetworkAccount
from weekvoice.publishing.channel_connections import attach_account


def build_standin_account(network: str, login: Login) -> NetworkAccount:
    """Returns the first account that the stand-in of `network` lists for `login`."""
    match network:
        case Network.LINKEDIN_PROFILE:
            return NetworkAccount(network, login.linkedin_member_urn, "Mara Lindqvist")
        case Network.LINKEDIN_PAGE:
            return NetworkAccount(network, *next(iter(login.linkedin_pages.items())))
        case Network.FB_PAGE:
            return NetworkAccount(network, *next(iter(login.facebook_pages.items())))
        case Network.INSTAGRAM:
            return NetworkAccount(network, login.instagram_id, "@studio.elf")
        case Network.TIKTOK:
            return NetworkAccount(network, login.tiktok_open_id, "Studio Elf")
        case Network.YOUTUBE:
            return NetworkAccount(network, login.youtube_channel_id, "Studio Elf")
    channel_id, service = next(iter(login.buffer_services.items()))
    details = {"organization_id": login.buffer_organization_id, "service": service}
    return NetworkAccount(network, channel_id, "nordlicht (LinkedIn)", details)


def connect_to_standin(channel: Channel, account: str = DEFAULT_ACCOUNT) -> Channel:
    provider = NETWORK_ADAPTERS[channel.network].provider
    network_account = build_standin_account(channel.network, Login(account))
    tokens = build_standin_tokens(provider, account)
    if provider.client_name in ("linkedin", "meta"):
        tokens = replace(tokens, refresh_token="")
    if channel.network == Network.FB_PAGE:
        page_token = build_page_token(tokens.access_token, network_account.external_id)
        tokens = replace(tokens, access_token=page_token)
    credential = create_credential(channel.brand.workspace_id, provider, tokens)
    attach_account(channel, network_account, credential)
    return channel
