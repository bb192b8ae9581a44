from dataclasses import dataclass
from datetime import datetime
from typing import Any

from django.db import models
from django.db.models import Count, Q

from weekvoice.brands.models import ChannelStatus
from weekvoice.brands.selectors import list_channels
from weekvoice.integrations.networks.errors import FailureReason
from weekvoice.integrations.networks.registry import NETWORK_ADAPTERS
from weekvoice.posts.models import Post, PostStatus
from weekvoice.posts.transitions import PUBLISHABLE_STATUSES
from weekvoice.publishing.channel_checks import get_upcoming_expiry
from weekvoice.publishing.models import AttemptState, PublishAttempt
from weekvoice.workspaces.access import APPROVER_ROLES, MANAGER_ROLES
from weekvoice.workspaces.models import Membership

BROKEN_STATUSES = (ChannelStatus.EXPIRED, ChannelStatus.ERROR)


class PublicationPhase(models.TextChoices):
    UNAPPROVED = "unapproved"
    WAITING = "waiting"
    PAUSED = "paused"
    NEEDS_RECONNECT = "needs_reconnect"
    NOT_CONNECTED = "not_connected"
    DUE_BY_HAND = "due_by_hand"
    PUBLISHING = "publishing"
    RETRYING = "retrying"
    PUBLISHED = "published"
    FAILED = "failed"
    OUTCOME_UNKNOWN = "outcome_unknown"


class PublicationAction(models.TextChoices):
    CONNECT = "connect"
    RECONNECT = "reconnect"
    RETRY = "retry"
    RESCHEDULE = "reschedule"
    SHARE = "share"
    MARK_POSTED = "mark_posted"


@dataclass(frozen=True)
class Publication:
    phase: PublicationPhase
    reason: str | None = None
    retry_at: datetime | None = None


def find_current_attempt(post: Post) -> PublishAttempt | None:
    attempts = post.publish_attempts.filter(revision=post.revision, scheduled_at=post.scheduled_at)
    return attempts.first()


def get_pending_publication(post: Post) -> Publication:
    if post.publishing_started_at:
        return Publication(PublicationPhase.PUBLISHING)
    attempt = find_current_attempt(post)
    if attempt and attempt.state == AttemptState.REMINDED:
        return Publication(PublicationPhase.DUE_BY_HAND)
    if post.brand.is_paused:
        return Publication(PublicationPhase.PAUSED)
    if post.channel.status == ChannelStatus.DISCONNECTED:
        return Publication(PublicationPhase.NOT_CONNECTED)
    if post.channel.status in BROKEN_STATUSES:
        return Publication(PublicationPhase.NEEDS_RECONNECT)
    if attempt is None or not attempt.reason:
        return Publication(PublicationPhase.WAITING)
    if attempt.reason == FailureReason.MEDIA_PROCESSING:
        return Publication(PublicationPhase.PUBLISHING)
    return Publication(PublicationPhase.RETRYING, attempt.reason, attempt.due_at)


def get_publication(post: Post) -> Publication:
    if post.status in PUBLISHABLE_STATUSES:
        return get_pending_publication(post)
    if post.status == PostStatus.PUBLISHED:
        return Publication(PublicationPhase.PUBLISHED)
    if post.status != PostStatus.FAILED:
        return Publication(PublicationPhase.UNAPPROVED)
    if post.failure_reason == FailureReason.OUTCOME_UNKNOWN:
        return Publication(PublicationPhase.OUTCOME_UNKNOWN)
    return Publication(PublicationPhase.FAILED, post.failure_reason or None)


def list_recovery_actions(post: Post) -> list[PublicationAction]:
    """Returns the ways to get a post out now, given the state of its channel and brand."""
    if post.channel.status == ChannelStatus.DISCONNECTED:
        return [PublicationAction.SHARE, PublicationAction.MARK_POSTED]
    if post.channel.status in BROKEN_STATUSES:
        return [PublicationAction.RECONNECT]
    return [] if post.brand.is_paused else [PublicationAction.RETRY]


def list_phase_actions(post: Post, phase: PublicationPhase) -> list[PublicationAction]:
    match phase:
        case PublicationPhase.NOT_CONNECTED:
            return [PublicationAction.CONNECT]
        case PublicationPhase.NEEDS_RECONNECT:
            return [PublicationAction.RECONNECT]
        case PublicationPhase.DUE_BY_HAND:
            by_hand = [PublicationAction.SHARE, PublicationAction.MARK_POSTED]
            return [*by_hand, *list_recovery_actions(post)]
        case PublicationPhase.OUTCOME_UNKNOWN:
            return [PublicationAction.MARK_POSTED, *list_recovery_actions(post)]
        case PublicationPhase.FAILED if post.failure_reason == FailureReason.ACCESS_DENIED:
            return [*list_recovery_actions(post), PublicationAction.RECONNECT]
        case PublicationPhase.FAILED:
            return [*list_recovery_actions(post), PublicationAction.RESCHEDULE]
    return []


def list_publication_actions(
    membership: Membership, post: Post, phase: PublicationPhase
) -> list[PublicationAction]:
    """Returns what the member may do, the recommended action first."""
    if membership.role not in APPROVER_ROLES:
        return []
    can_connect = (
        membership.role in MANAGER_ROLES
        and NETWORK_ADAPTERS[post.channel.network].provider.is_configured
    )
    return [
        action
        for action in dict.fromkeys(list_phase_actions(post, phase))
        if can_connect or action not in (PublicationAction.CONNECT, PublicationAction.RECONNECT)
    ]


def list_connectable_networks() -> list[str]:
    return [name for name, adapter in NETWORK_ADAPTERS.items() if adapter.provider.is_configured]


def list_channel_connections(membership: Membership) -> list[dict[str, Any]]:
    waiting_posts = Post.objects.filter(
        Q(status__in=PUBLISHABLE_STATUSES)
        | Q(status=PostStatus.FAILED, failure_reason=FailureReason.CREDENTIAL_EXPIRED),
        workspace_id=membership.workspace_id,
    )
    post_counts = dict(waiting_posts.values_list("channel_id").annotate(Count("id")))
    return [
        {
            "id": channel.id,
            "brand_id": channel.brand_id,
            "brand_name": channel.brand.name,
            "network": channel.network,
            "status": channel.status,
            "account_name": channel.account_name,
            "last_sync_at": channel.last_sync_at,
            "expires_at": get_upcoming_expiry(channel.token_ref),
            "waiting_post_count": post_counts.get(channel.id, 0),
            "has_history": NETWORK_ADAPTERS[channel.network].can_list_posts,
        }
        for channel in list_channels(membership).select_related("brand", "token_ref")
    ]
