"""Finds a channel's lost access before a post does."""

import logging
from collections.abc import Callable
from datetime import datetime, timedelta
from typing import TypeVar

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from weekvoice.accounts.billing import build_active_plan_filter
from weekvoice.brands.channel_access import call_channel
from weekvoice.brands.models import Channel, ChannelStatus
from weekvoice.connections.models import Credential
from weekvoice.integrations.errors import CredentialExpiredError, ProviderError
from weekvoice.integrations.networks.errors import AccessDeniedError
from weekvoice.integrations.networks.registry import NETWORK_ADAPTERS
from weekvoice.integrations.networks.types import ChannelAccess
from weekvoice.notifications.live import broadcast_change
from weekvoice.notifications.models import NotificationKind
from weekvoice.publishing.models import AccessCheck
from weekvoice.publishing.notifications import notify_access_ending

logger = logging.getLogger(__name__)

# Below 24 hours, so that an hourly run checks each channel at least once a day.
CHECK_INTERVAL = timedelta(hours=23)
EXPIRY_WARNING_PERIOD = timedelta(days=7)

ResultT = TypeVar("ResultT")


def get_upcoming_expiry(credential: Credential | None) -> datetime | None:
    """Returns the time from which a new consent is needed, if it is within the warning period."""
    if credential is None:
        return None
    ends_at = credential.refresh_expires_at if credential.refresh_token else credential.expires_at
    return ends_at if ends_at and ends_at <= timezone.now() + EXPIRY_WARNING_PERIOD else None


@transaction.atomic
def set_channel_status(channel: Channel, status: ChannelStatus) -> None:
    """Does nothing if the channel was reconnected or disconnected since it was loaded."""
    unchanged = Channel.objects.filter(id=channel.id, token_ref_id=channel.token_ref_id)
    if unchanged.exclude(status__in=(status, ChannelStatus.DISCONNECTED)).update(status=status):
        broadcast_change(channel.brand.workspace_id, "channels", [channel.id])
        if status != ChannelStatus.CONNECTED:
            notify_access_ending(channel, NotificationKind.CHANNEL_EXPIRED, timezone.now())


def call_network(channel: Channel, function: Callable[[ChannelAccess], ResultT]) -> ResultT:
    """Like `call_channel`, but a refused token also marks the channel as expired."""
    try:
        return call_channel(channel, function)
    except CredentialExpiredError:
        set_channel_status(channel, ChannelStatus.EXPIRED)
        raise


def list_unchecked_channels() -> QuerySet[Channel]:
    return Channel.objects.filter(
        build_active_plan_filter("brand__workspace__owner"),
        status__in=(ChannelStatus.CONNECTED, ChannelStatus.ERROR),
        brand__is_archived=False,
    ).exclude(access_check__checked_at__gt=timezone.now() - CHECK_INTERVAL)


def record_access_check(channel: Channel) -> None:
    AccessCheck.objects.update_or_create(channel=channel, defaults={"checked_at": timezone.now()})


def check_channel(channel: Channel) -> None:
    """An outage changes nothing, so the next run checks the channel again."""
    try:
        call_network(channel, NETWORK_ADAPTERS[channel.network].check_access)
    except CredentialExpiredError:
        return
    except AccessDeniedError:
        set_channel_status(channel, ChannelStatus.ERROR)
        record_access_check(channel)
        return
    except ProviderError as error:
        logger.warning("channel_id=%s could not be checked: %s", channel.id, error)
    else:
        set_channel_status(channel, ChannelStatus.CONNECTED)
        Channel.objects.filter(id=channel.id).update(last_sync_at=timezone.now())
        record_access_check(channel)
    if expires_at := get_upcoming_expiry(channel.token_ref):
        notify_access_ending(channel, NotificationKind.CHANNEL_EXPIRING, expires_at)
