"""Makes the network calls of an attempt. No database connection is held during a call."""

import logging
from collections.abc import Callable
from functools import partial

from django.db import Error as DatabaseError

from weekvoice.integrations.errors import OutcomeUnknownError, ProviderError, RetryableError
from weekvoice.integrations.networks.errors import (
    DuplicatePostError,
    FailureReason,
    PostRejectedError,
)
from weekvoice.integrations.networks.lookup import MAX_CLOCK_SKEW, PostLookup
from weekvoice.integrations.networks.registry import NETWORK_ADAPTERS
from weekvoice.integrations.networks.types import MediaFile, OutgoingPost, Receipt
from weekvoice.posts.models import Post
from weekvoice.publishing.channel_checks import call_network
from weekvoice.publishing.claims import Claim, ClaimLostError
from weekvoice.publishing.models import AttemptState, PublishAttempt
from weekvoice.publishing.outcomes import (
    complete_attempt,
    defer_attempt,
    fail_attempt,
    get_failure_reason,
    record_result,
    schedule_check,
)
from weekvoice.publishing.timing import compute_lookup_time, compute_retry_time
from weekvoice.uploads.links import build_media_url
from weekvoice.uploads.models import Media, MediaKind
from weekvoice.uploads.selectors import list_media

logger = logging.getLogger(__name__)

# A network can list a post late, so one lookup without it proves nothing.
MAX_LOOKUP_COUNT = 3


def build_media_file(media: Media) -> MediaFile:
    return MediaFile(
        url=build_media_url(media.id),
        open_file=partial(media.file.storage.open, media.file.name, "rb"),
        content_type=media.content_type,
        byte_count=media.byte_count,
        duration_seconds=media.duration_seconds,
        alt_text=media.alt_text,
    )


def build_outgoing_post(claim: Claim) -> OutgoingPost:
    post = claim.attempt.post
    media = list_media(post.workspace_id, post.media_ids) if post.media_ids else []
    videos = (build_media_file(item) for item in media if item.kind == MediaKind.VIDEO)
    return OutgoingPost(
        text=post.text,
        images=[build_media_file(item) for item in media if item.kind == MediaKind.IMAGE],
        video=next(videos, None),
        options=post.network_options,
        progress=claim,
    )


def build_lookup(attempt: PublishAttempt) -> PostLookup:
    other_posts = Post.objects.filter(
        channel__brand__workspace_id=attempt.post.workspace_id,
        channel__external_id=attempt.channel.external_id,
        published_at__gte=attempt.created_at - 2 * MAX_CLOCK_SKEW,
    )
    linked_ids = set(other_posts.values_list("external_post_id", flat=True))
    return PostLookup(attempt.created_at, linked_ids)


def resolve_duplicate(claim: Claim, error: DuplicatePostError) -> None:
    """The existing post is this one if an earlier attempt's outcome stayed unknown."""
    attempt = claim.attempt
    unresolved_attempts = attempt.post.publish_attempts.filter(
        revision=attempt.revision, reason=FailureReason.OUTCOME_UNKNOWN
    )
    if error.existing_post and unresolved_attempts.exists():
        complete_attempt(claim, error.existing_post)
    else:
        fail_attempt(claim, FailureReason.DUPLICATE_POST, error)


def send_post(claim: Claim) -> None:
    channel = claim.attempt.channel
    adapter = NETWORK_ADAPTERS[channel.network]
    post = build_outgoing_post(claim)
    try:
        call_network(channel, partial(adapter.prepare_post, post=post))
        claim.renew_lease(state=AttemptState.SENDING)
        result = call_network(channel, partial(adapter.send_post, post=post))
    except OutcomeUnknownError:
        schedule_check(claim, AttemptState.SENDING, compute_lookup_time())
    except RetryableError as error:
        defer_attempt(claim, error)
    except DuplicatePostError as error:
        resolve_duplicate(claim, error)
    except ProviderError as error:
        fail_attempt(claim, get_failure_reason(error), error)
    else:
        record_result(claim, result)


def handle_check_error(claim: Claim, error: ProviderError) -> None:
    """A failed lookup or poll says nothing about the post itself."""
    attempt = claim.attempt
    if isinstance(error, RetryableError):
        check_at = compute_retry_time(error, attempt.retry_count)
        state = AttemptState(attempt.state)
        schedule_check(claim, state, check_at, retry_count=attempt.retry_count + 1)
    else:
        fail_attempt(claim, FailureReason.OUTCOME_UNKNOWN, error)


def reconcile_post(claim: Claim) -> None:
    attempt = claim.attempt
    find_post = partial(
        NETWORK_ADAPTERS[attempt.channel.network].find_post,
        post=build_outgoing_post(claim),
        lookup=build_lookup(attempt),
    )
    result = ambiguity = None
    try:
        result = call_network(attempt.channel, find_post)
    except OutcomeUnknownError as error:
        ambiguity = error
    except ProviderError as error:
        handle_check_error(claim, error)
        return
    lookup_count = attempt.lookup_count + 1
    if result:
        record_result(claim, result)
    elif lookup_count < MAX_LOOKUP_COUNT:
        check_at = compute_lookup_time()
        schedule_check(claim, AttemptState.SENDING, check_at, lookup_count=lookup_count)
    elif ambiguity:
        fail_attempt(claim, FailureReason.OUTCOME_UNKNOWN, ambiguity)
    else:
        defer_attempt(claim, RetryableError("the network did not receive the post"))


def confirm_post(claim: Claim) -> None:
    attempt = claim.attempt
    adapter = NETWORK_ADAPTERS[attempt.channel.network]
    receipt = Receipt(**attempt.receipt)
    try:
        result = call_network(attempt.channel, partial(adapter.confirm_post, receipt=receipt))
    except PostRejectedError as error:
        fail_attempt(claim, get_failure_reason(error), error)
    except ProviderError as error:
        handle_check_error(claim, error)
    else:
        record_result(claim, result)


STEPS_BY_STATE: dict[str, Callable[[Claim], None]] = {
    AttemptState.PREPARING: send_post,
    AttemptState.SENDING: reconcile_post,
    AttemptState.CONFIRMING: confirm_post,
}


def run_attempt(claim: Claim) -> None:
    """After a database error nothing can be recorded; the expiry of the lease recovers it."""
    attempt = claim.attempt
    try:
        STEPS_BY_STATE[attempt.state](claim)
    except ClaimLostError as error:
        logger.warning("%s", error)
    except DatabaseError:
        raise
    except Exception as error:
        logger.exception("attempt_id=%s raised in state=%s", attempt.id, attempt.state)
        is_unsent = attempt.state == AttemptState.PREPARING
        reason = FailureReason.INTERNAL_ERROR if is_unsent else FailureReason.OUTCOME_UNKNOWN
        fail_attempt(claim, reason, type(error).__name__)
