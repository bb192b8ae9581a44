from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from django.db import transaction
from django.shortcuts import get_object_or_404

from weekvoice.brands.models import Brand, Channel
from weekvoice.core.errors import NotFoundError
from weekvoice.core.models import save_fields
from weekvoice.ideas.errors import IdeaClosedError
from weekvoice.ideas.links import find_shared_url
from weekvoice.ideas.models import Idea, IdeaOrigin, IdeaStatus, LinkStatus
from weekvoice.ideas.tasks import read_link
from weekvoice.ideas.text_fields import build_text_fields
from weekvoice.notifications.live import broadcast_change
from weekvoice.workspaces.models import Membership


def update_idea_fields(idea: Idea, **fields: Any) -> None:
    save_fields(idea, **fields)
    broadcast_change(idea.workspace_id, "ideas", [idea.id])


@contextmanager
def lock_idea(idea_id: UUID) -> Iterator[Idea]:
    with transaction.atomic():
        yield get_object_or_404(Idea.objects.select_for_update(no_key=True), id=idea_id)


def require_unused(idea: Idea) -> None:
    if idea.status == IdeaStatus.USED:
        raise IdeaClosedError(f"idea_id={idea.id} has status={idea.status}")


@transaction.atomic
def create_idea(
    membership: Membership,
    text: str,
    *,
    origin: str = IdeaOrigin.TYPED,
    brand: Brand | None = None,
    idea_id: UUID | None = None,
) -> Idea:
    """Stores an idea with its suggested brand. A known `idea_id` returns that idea unchanged."""
    url = find_shared_url(text)
    idea, is_created = Idea.objects.get_or_create(
        id=idea_id or uuid4(),
        defaults={
            "workspace_id": membership.workspace_id,
            "created_by": membership.user,
            "origin": origin,
            "brand": brand,
            "url": url,
            "link_status": LinkStatus.PENDING if url else LinkStatus.NONE,
        },
    )
    if idea.workspace_id != membership.workspace_id:
        raise NotFoundError(f"idea_id={idea.id} is not in workspace_id={membership.workspace_id}")
    if is_created:
        update_idea_fields(idea, **build_text_fields(idea, text))
        if url:
            transaction.on_commit(lambda: read_link.delay(str(idea.id)), robust=True)
    return idea


def edit_idea_text(idea_id: UUID, text: str) -> None:
    """The user's text takes the place of an article that could not be read."""
    with lock_idea(idea_id) as idea:
        require_unused(idea)
        if text == idea.text:
            return
        fields = build_text_fields(idea, text)
        if idea.url:
            fields["link_status"] = LinkStatus.FAILED if find_shared_url(text) else LinkStatus.READ
        update_idea_fields(idea, **fields)


def assign_idea(idea_id: UUID, *, channel: Channel, slot: datetime | None) -> None:
    """Records the user's choice. With `slot=None` the next free slot is suggested."""
    with lock_idea(idea_id) as idea:
        require_unused(idea)
        update_idea_fields(
            idea, brand=channel.brand, suggested_channel=channel, suggested_slot=slot
        )


def set_idea_dismissed(idea_id: UUID, *, is_dismissed: bool) -> None:
    with lock_idea(idea_id) as idea:
        require_unused(idea)
        update_idea_fields(idea, status=IdeaStatus.DISMISSED if is_dismissed else IdeaStatus.NEW)
