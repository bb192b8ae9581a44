"""What an approver does about a post that the dispatcher could not publish."""

from uuid import UUID

from django.utils import timezone

from weekvoice.brands.models import ChannelStatus
from weekvoice.connections.errors import ReconnectRequiredError
from weekvoice.integrations.networks.errors import FailureReason
from weekvoice.posts.locking import lock_post, require_not_publishing, require_revision
from weekvoice.posts.models import Post, TimeReason
from weekvoice.posts.transitions import PostEvent, apply_event, update_post_fields
from weekvoice.publishing.errors import (
    BrandPausedError,
    ChannelNotConnectedError,
    OutcomeCheckRequiredError,
)
from weekvoice.publishing.models import AttemptState
from weekvoice.publishing.selectors import PublicationPhase, get_publication
from weekvoice.workspaces.access import APPROVER_ROLES, require_role
from weekvoice.workspaces.models import Membership

POSSIBLY_LIVE_PHASES = (PublicationPhase.OUTCOME_UNKNOWN, PublicationPhase.DUE_BY_HAND)


def require_working_channel(post: Post) -> None:
    message = f"channel_id={post.channel_id} has status={post.channel.status}"
    if post.channel.status == ChannelStatus.DISCONNECTED:
        raise ChannelNotConnectedError(message)
    if post.channel.status != ChannelStatus.CONNECTED:
        raise ReconnectRequiredError(message)
    if post.brand.is_paused:
        raise BrandPausedError(f"brand_id={post.brand_id} has is_paused=True")


def retry_post(
    membership: Membership, post_id: UUID, *, revision: int, is_confirmed_absent: bool
) -> None:
    """Publishes a failed post now. One that may be live needs `is_confirmed_absent`."""
    require_role(membership, APPROVER_ROLES)
    with lock_post(post_id) as post:
        require_revision(post, revision)
        require_working_channel(post)
        phase = get_publication(post).phase
        if phase in POSSIBLY_LIVE_PHASES and not is_confirmed_absent:
            raise OutcomeCheckRequiredError(f"phase={phase} requires is_confirmed_absent=True")
        post.publish_attempts.filter(reason=FailureReason.OUTCOME_UNKNOWN).update(
            state=AttemptState.ABSENT
        )
        time_fields = {"scheduled_at": timezone.now(), "time_reason": TimeReason.IMMEDIATE}
        if phase == PublicationPhase.DUE_BY_HAND:
            update_post_fields(post, **time_fields)
        else:
            apply_event(post, PostEvent.RETRY, **time_fields)


def mark_post_published(membership: Membership, post_id: UUID, *, revision: int) -> None:
    """Records that an approved post is on the network, although no adapter confirmed it."""
    require_role(membership, APPROVER_ROLES)
    with lock_post(post_id) as post:
        require_revision(post, revision)
        require_not_publishing(post)
        apply_event(post, PostEvent.CONFIRM_PUBLISHED, published_at=timezone.now())
