"""Why a figure is unavailable."""

from django.db import models

from weekvoice.brands.models import Channel, ChannelStatus
from weekvoice.integrations.networks.result_adapters import get_statistics_adapters


class Metric(models.TextChoices):
    REACH = "reach"
    REACTIONS = "reactions"
    COMMENTS = "comments"
    FOLLOWERS = "followers"
    WEB_VISITS = "web_visits"


POST_METRICS = (Metric.REACH, Metric.REACTIONS, Metric.COMMENTS, Metric.WEB_VISITS)


class GapReason(models.TextChoices):
    NOT_PROVIDED = "not_provided"
    NOT_CONNECTED = "not_connected"
    NOT_LINKED = "not_linked"
    WITHHELD = "withheld"
    PENDING = "pending"
    NO_ANALYTICS = "no_analytics"
    NO_TRACKED_LINK = "no_tracked_link"


def explain_network_gap(
    channel: Channel, metric: Metric, *, is_linked: bool, was_requested: bool
) -> GapReason:
    """`is_linked` is False for a post whose id on the network is unknown."""
    adapter = get_statistics_adapters().get(channel.network)
    if adapter is None:
        return GapReason.NOT_PROVIDED
    if channel.status != ChannelStatus.CONNECTED:
        return GapReason.NOT_CONNECTED
    if metric == Metric.REACH and not adapter.has_reach:
        return GapReason.NOT_PROVIDED
    if not is_linked:
        return GapReason.NOT_LINKED
    return GapReason.WITHHELD if was_requested else GapReason.PENDING


def explain_visit_gap(channel: Channel, *, has_tracked_link: bool) -> GapReason:
    if not hasattr(channel.brand, "analytics_connection"):
        return GapReason.NO_ANALYTICS
    return GapReason.PENDING if has_tracked_link else GapReason.NO_TRACKED_LINK
