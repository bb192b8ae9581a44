"""The limits that the networks' terms put on stored figures."""

from dataclasses import asdict
from datetime import timedelta

from django.db.models import Q
from django.utils import timezone

from weekvoice.brands.models import ChannelStatus, Network
from weekvoice.integrations.networks.statistics import PostFigures
from weekvoice.stats.models import ChannelStat, PostStat

RETENTION_PERIODS = {
    Network.LINKEDIN_PAGE: timedelta(days=365),
    Network.YOUTUBE: timedelta(days=30),
}
# YouTube lets an app keep a channel's own history for as long as it has access.
HAS_YOUTUBE_ACCESS = Q(channel__network=Network.YOUTUBE, channel__status=ChannelStatus.CONNECTED)


def delete_expired_figures() -> None:
    for network, retention_period in RETENTION_PERIODS.items():
        cutoff = timezone.now() - retention_period
        post_stats = PostStat.objects.filter(channel__network=network, fetched_at__lt=cutoff)
        post_stats.update(fetched_at=None, **asdict(PostFigures()))
        channel_stats = ChannelStat.objects.filter(channel__network=network, date__lt=cutoff.date())
        channel_stats.exclude(HAS_YOUTUBE_ACCESS).delete()
