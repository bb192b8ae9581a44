"""Connecting a channel: consent, choice of accounts, and storing their credentials."""

from collections.abc import Collection
from dataclasses import dataclass

from django.db import transaction
from django.utils import timezone

from weekvoice.brands.channels import create_channel
from weekvoice.brands.models import Brand, Channel, ChannelStatus
from weekvoice.brands.selectors import get_brand, get_channel
from weekvoice.connections.authorization import (
    get_authorization_result,
    redeem_authorization,
    start_authorization,
)
from weekvoice.connections.credentials import call_with_token, create_credential, release_credential
from weekvoice.connections.errors import convert_provider_errors
from weekvoice.connections.models import Credential
from weekvoice.core.errors import NotFoundError
from weekvoice.core.models import save_fields
from weekvoice.integrations.networks.registry import NETWORK_ADAPTERS
from weekvoice.integrations.networks.types import NetworkAccount
from weekvoice.integrations.oauth.tokens import TokenSet
from weekvoice.notifications.live import broadcast_change
from weekvoice.publishing.channel_checks import record_access_check
from weekvoice.publishing.errors import AccountMismatchError, NoAccountFoundError
from weekvoice.workspaces.access import MANAGER_ROLES, require_role
from weekvoice.workspaces.models import Membership

PURPOSE = "channel"


@dataclass(frozen=True)
class Consent:
    """`channel` is the one that the user set out to connect; None when adding channels."""

    brand: Brand
    network: str
    channel: Channel | None
    credential: Credential
    accounts: list[NetworkAccount]

    def list_choices(self) -> list[NetworkAccount]:
        """A channel keeps its first account for good, so that its posts are never redirected."""
        choices = [account for account in self.accounts if account.network == self.network]
        if self.channel and self.channel.external_id:
            choices = [item for item in choices if item.external_id == self.channel.external_id]
            if not choices:
                raise AccountMismatchError(
                    f"the consent does not cover the account of channel_id={self.channel.id}",
                    account_name=self.channel.account_name,
                )
        if not choices:
            raise NoAccountFoundError(f"the consent covers no account of network={self.network}")
        return choices


def start_channel_authorization(
    membership: Membership, *, brand: Brand, network: str, channel: Channel | None
) -> str:
    require_role(membership, MANAGER_ROLES)
    if channel and (channel.brand_id, channel.network) != (brand.id, network):
        raise NotFoundError(f"channel_id={channel.id} has another brand or network")
    context = {"brand_id": brand.id, "network": network, "channel_id": channel and channel.id}
    provider = NETWORK_ADAPTERS[network].provider
    return start_authorization(membership, provider, purpose=PURPOSE, context=context)


def load_consent(membership: Membership, result_id: str) -> Consent:
    require_role(membership, MANAGER_ROLES)
    result = get_authorization_result(membership, result_id, purpose=PURPOSE)
    network, channel_id = result.context["network"], result.context["channel_id"]
    brand = get_brand(membership, result.context["brand_id"])
    channel = get_channel(membership, channel_id) if channel_id else None
    adapter = NETWORK_ADAPTERS[network]
    with convert_provider_errors():
        accounts = call_with_token(result.credential, adapter.provider, adapter.list_accounts)
    return Consent(brand, network, channel, result.credential, accounts)


def list_connected_ids(brand: Brand) -> set[str]:
    channels = brand.channels.filter(status=ChannelStatus.CONNECTED)
    return set(channels.values_list("external_id", flat=True))


def attach_account(channel: Channel, account: NetworkAccount, credential: Credential) -> None:
    if account.access_token:
        tokens = TokenSet(account.access_token, scopes=credential.scopes)
        provider = NETWORK_ADAPTERS[account.network].provider
        credential = create_credential(credential.workspace_id, provider, tokens)
    previous_credential_id = channel.token_ref_id
    save_fields(
        channel,
        status=ChannelStatus.CONNECTED,
        external_id=account.external_id,
        external_details=account.details,
        account_name=account.name,
        token_ref=credential,
        last_sync_at=timezone.now(),
    )
    record_access_check(channel)
    release_credential(previous_credential_id)


def find_channel(consent: Consent, account: NetworkAccount) -> Channel | None:
    """Prefers the brand's channel of that account, then a planned one that was never connected."""
    channels = consent.brand.channels.filter(network=account.network, is_archived=False)
    planned_channels = channels.filter(external_id="").order_by("created_at")
    return (
        channels.filter(external_id=account.external_id).first()
        or (planned_channels.filter(id=consent.channel.id).first() if consent.channel else None)
        or planned_channels.first()
    )


def renew_channels(consent: Consent) -> None:
    """One consent renews every channel of the login, except those that the user disconnected."""
    channels = Channel.objects.filter(brand__workspace_id=consent.brand.workspace_id)
    accounts = {(account.network, account.external_id): account for account in consent.accounts}
    for channel in channels.exclude(status=ChannelStatus.DISCONNECTED):
        if account := accounts.get((channel.network, channel.external_id)):
            attach_account(channel, account, consent.credential)


def connect_accounts(
    membership: Membership, result_id: str, external_ids: Collection[str]
) -> list[Channel]:
    consent = load_consent(membership, result_id)
    accounts = [item for item in consent.list_choices() if item.external_id in external_ids]
    if len(accounts) != len(set(external_ids)):
        raise NotFoundError("external_ids names an account that the consent does not cover")
    channels = []
    with transaction.atomic():
        # Serializes the connections of a brand, so that an account gets one channel.
        Brand.objects.select_for_update(no_key=True).get(id=consent.brand.id)
        renew_channels(consent)
        for account in accounts:
            channel = find_channel(consent, account) or create_channel(
                membership, brand=consent.brand, network=account.network
            )
            attach_account(channel, account, consent.credential)
            channels.append(channel)
        redeem_authorization(membership, result_id, purpose=PURPOSE)
        release_credential(consent.credential.id)
        broadcast_change(membership.workspace_id, "channels")
    return channels
