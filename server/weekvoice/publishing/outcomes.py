"""Records how a worker's turn at an attempt ended. Each function releases the claim."""

import logging
from dataclasses import asdict
from datetime import datetime
from typing import Any

from django.db import transaction
from django.utils import timezone

from weekvoice.integrations.errors import ProviderError, RetryableError
from weekvoice.integrations.networks.errors import FailureReason
from weekvoice.integrations.networks.types import Receipt, RemotePost
from weekvoice.posts.transitions import PostEvent
from weekvoice.publishing.claims import Claim
from weekvoice.publishing.models import AttemptState
from weekvoice.publishing.notifications import notify_posts_failed
from weekvoice.publishing.timing import (
    MAX_OUTCOME_DELAY,
    MAX_PUBLISH_DELAY,
    compute_poll_time,
    compute_retry_time,
)
from weekvoice.publishing.transitions import release_posts, transition_posts

logger = logging.getLogger(__name__)


def get_failure_reason(error: ProviderError) -> FailureReason:
    """Falls back to the reason of the error's class where users have no text for its own."""
    return FailureReason(
        error.reason if error.reason in set(FailureReason) else error.default_reason
    )


@transaction.atomic
def complete_attempt(claim: Claim, remote_post: RemotePost) -> None:
    claim.release_attempt(AttemptState.PUBLISHED, due_at=None, needs_broadcast=True)
    transition_posts(
        [claim.attempt.post_id],
        PostEvent.PUBLISH,
        published_at=timezone.now(),
        external_post_id=remote_post.external_id,
        external_url=remote_post.url,
    )


@transaction.atomic
def fail_attempt(claim: Claim, reason: FailureReason, cause: object) -> None:
    post = claim.attempt.post
    claim.release_attempt(AttemptState.FAILED, due_at=None, reason=reason, needs_broadcast=True)
    transition_posts([post.id], PostEvent.FAIL, failure_reason=reason)
    notify_posts_failed([post], reason)
    logger.warning("post_id=%s failed with reason=%s: %s", post.id, reason, cause)


@transaction.atomic
def defer_attempt(claim: Claim, error: RetryableError) -> None:
    """For a post that is certainly unsent. It fails if the retry would come too late."""
    attempt = claim.attempt
    retry_at = compute_retry_time(error, attempt.retry_count)
    if retry_at > attempt.scheduled_at + MAX_PUBLISH_DELAY:
        fail_attempt(claim, get_failure_reason(error), error)
        return
    claim.release_attempt(
        AttemptState.DEFERRED,
        due_at=retry_at,
        reason=get_failure_reason(error),
        retry_count=attempt.retry_count + 1,
        needs_broadcast=True,
    )
    release_posts([attempt.post_id])


def schedule_check(claim: Claim, state: AttemptState, check_at: datetime, **fields: Any) -> None:
    """For a post that may be on the network. It stays held until a check settles its outcome."""
    if check_at > claim.attempt.scheduled_at + MAX_OUTCOME_DELAY:
        fail_attempt(claim, FailureReason.OUTCOME_UNKNOWN, f"timeout in state={state}")
    else:
        claim.release_attempt(state, due_at=check_at, **fields)


def record_result(claim: Claim, result: RemotePost | Receipt) -> None:
    if isinstance(result, RemotePost):
        complete_attempt(claim, result)
    else:
        attempt = claim.attempt
        poll_count = attempt.lookup_count + 1 if attempt.state == AttemptState.CONFIRMING else 0
        schedule_check(
            claim,
            AttemptState.CONFIRMING,
            compute_poll_time(poll_count),
            receipt=asdict(result),
            lookup_count=poll_count,
        )
