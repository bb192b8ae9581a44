"""Gives each attempt to one worker at a time. PostgreSQL is the queue."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from django.db import transaction
from django.db.models import Q, QuerySet
from django.utils import timezone

from weekvoice.publishing.models import AttemptState, PublishAttempt
from weekvoice.publishing.timing import compute_lease_expiry
from weekvoice.publishing.transitions import release_posts

SENT_STATES = (AttemptState.SENDING, AttemptState.CONFIRMING)


class ClaimLostError(Exception):
    """The lease expired and the attempt was taken over, or it was deleted."""


@dataclass(frozen=True)
class Claim:
    """A worker's exclusive access to `attempt`. It is also the adapter's `Progress`."""

    attempt: PublishAttempt
    id: UUID

    @property
    def values(self) -> Mapping[str, Any]:
        return dict(self.attempt.progress)

    def save_values(self, **values: Any) -> None:
        self.renew_lease(progress=self.attempt.progress | values)

    def renew_lease(self, **fields: Any) -> None:
        self._save_fields(due_at=compute_lease_expiry(), **fields)

    def release_attempt(
        self, state: AttemptState, *, due_at: datetime | None, **fields: Any
    ) -> None:
        self._save_fields(state=state, due_at=due_at, claim_id=None, **fields)

    def _save_fields(self, **fields: Any) -> None:
        attempt = self.attempt
        claimed = PublishAttempt.objects.filter(id=attempt.id, claim_id=self.id)
        if not claimed.update(**fields):
            raise ClaimLostError(f"attempt_id={attempt.id} lost claim_id={self.id}")
        for name, value in fields.items():
            setattr(attempt, name, value)


def list_claimable_attempts() -> QuerySet[PublishAttempt]:
    now = timezone.now()
    return PublishAttempt.objects.filter(
        Q(state=AttemptState.PREPARING, claim_id=None, due_at__gt=now)
        | Q(state__in=SENT_STATES, due_at__lte=now)
    )


@transaction.atomic
def claim_attempts(max_count: int) -> list[Claim]:
    attempts = list(
        list_claimable_attempts()
        .select_related("post", "channel__token_ref")
        .select_for_update(of=["self"], skip_locked=True)
        .order_by("due_at")[:max_count]
    )
    claim_id = uuid4()
    PublishAttempt.objects.filter(id__in=[attempt.id for attempt in attempts]).update(
        claim_id=claim_id, due_at=compute_lease_expiry()
    )
    return [Claim(attempt, claim_id) for attempt in attempts]


@transaction.atomic
def release_stalled_attempts() -> None:
    """Takes back unsent posts whose lease has expired, so that the dispatcher checks them anew."""
    post_ids_by_attempt = dict(
        PublishAttempt.objects.filter(state=AttemptState.PREPARING, due_at__lte=timezone.now())
        .select_for_update(skip_locked=True)
        .values_list("id", "post_id")
    )
    if post_ids_by_attempt:
        PublishAttempt.objects.filter(id__in=post_ids_by_attempt).update(
            state=AttemptState.DEFERRED, due_at=None, claim_id=None, needs_broadcast=True
        )
        release_posts(post_ids_by_attempt.values())
