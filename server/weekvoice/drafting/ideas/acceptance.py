"""Turns an idea into one draft, or a long one into several."""

from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from datetime import date, datetime

from django.db import connection, transaction

from weekvoice.brands.models import Channel
from weekvoice.brands.selectors import list_channels
from weekvoice.core.database import release_connection
from weekvoice.core.time_zones import get_local_date
from weekvoice.drafting.drafts import save_draft, write_draft
from weekvoice.drafting.ideas.suggestions import resolve_channel
from weekvoice.drafting.material import Material, build_idea_material
from weekvoice.drafting.writing import Draft, is_repairable_repeat
from weekvoice.ideas.errors import (
    IdeaClosedError,
    IdeaNeedsChannelError,
    IdeaNeedsTextError,
    IdeaNotSplittableError,
)
from weekvoice.ideas.models import Idea, IdeaStatus
from weekvoice.ideas.selectors import NEEDS_TEXT
from weekvoice.ideas.services import lock_idea, update_idea_fields
from weekvoice.ideas.splitting import split_text
from weekvoice.posts.models import Post
from weekvoice.posts.services import PostTime
from weekvoice.scheduling.rescheduling import reserve_slots_from
from weekvoice.scheduling.slots import Slot, lock_channel_slots
from weekvoice.workspaces.models import Membership


def write_drafts(slots: Sequence[Slot], materials: Sequence[Material]) -> list[Draft]:
    """Writes the drafts concurrently, so that a split takes as long as one model call."""

    def write_slot_draft(slot: Slot, material: Material) -> Draft:
        try:
            return write_draft(slot.channel, slot.local_date, material)
        finally:
            release_connection()

    # Other threads have their own connections, which cannot see the rows of an open transaction.
    if connection.in_atomic_block:
        return list(map(write_slot_draft, slots, materials))
    release_connection()
    with ThreadPoolExecutor(len(slots)) as executor:
        return list(executor.map(write_slot_draft, slots, materials))


def write_distinct_drafts(slots: Sequence[Slot], materials: Sequence[Material]) -> list[Draft]:
    """Repairs each draft that repeats an earlier one, which its own check could not see."""
    drafts: list[Draft] = []
    for slot, material, draft in zip(slots, materials, write_drafts(slots, materials), strict=True):
        texts = [earlier_draft.text for earlier_draft in drafts]
        if is_repairable_repeat(draft, texts):
            draft = write_draft(
                slot.channel, slot.local_date, material, first_attempt=draft, unsaved_texts=texts
            )
        drafts.append(draft)
    return drafts


def list_materials(idea: Idea, channel: Channel, *, is_split: bool) -> list[Material]:
    if Idea.objects.filter(NEEDS_TEXT, id=idea.id).exists():
        raise IdeaNeedsTextError(f"idea_id={idea.id} has link_status={idea.link_status}")
    material = build_idea_material(idea, channel.brand)
    if not is_split:
        return [material]
    parts = split_text(idea.text)
    if len(parts) == 1:
        raise IdeaNotSplittableError(f"idea_id={idea.id} has split_count=0")
    return [replace(material, text=part.lstrip("# ")) for part in parts]


def list_idea_posts(idea: Idea) -> list[Post]:
    posts = list(idea.posts.order_by("scheduled_at"))
    if idea.status != IdeaStatus.USED or not posts:
        raise IdeaClosedError(f"idea_id={idea.id} has status={idea.status} and no posts")
    return posts


def get_start_date(idea: Idea, channel: Channel, slot: datetime | None) -> date | None:
    slot = slot or idea.suggested_slot
    return get_local_date(slot, channel.brand.timezone) if slot else None


def accept_idea(
    membership: Membership,
    idea: Idea,
    *,
    is_split: bool,
    channel: Channel | None = None,
    slot: datetime | None = None,
) -> list[Post]:
    """Drafts `idea` into the first free slots from `slot` on. Saves all of its drafts or none.

    A repeated request returns the posts of the first.
    """
    if idea.status != IdeaStatus.NEW:
        return list_idea_posts(idea)
    channel = channel or resolve_channel(
        idea, list(list_channels(membership).select_related("brand"))
    )
    if channel is None:
        raise IdeaNeedsChannelError(f"the brand of idea_id={idea.id} has no channel")
    materials = list_materials(idea, channel, is_split=is_split)
    start_date = get_start_date(idea, channel, slot)
    with transaction.atomic():
        slots = reserve_slots_from(channel, start_date, len(materials))
    drafts = write_distinct_drafts(slots, materials)

    with transaction.atomic():
        # A generation job also locks the channel before the idea, which prevents a deadlock.
        lock_channel_slots(channel.id)
        with lock_idea(idea.id) as locked_idea:
            if locked_idea.status == IdeaStatus.NEW:
                # A slot may have been filled while the model was writing.
                slots = reserve_slots_from(channel, start_date, len(materials))
                for draft, material, free_slot in zip(drafts, materials, slots, strict=True):
                    time = PostTime(**free_slot.get_time_fields())
                    save_draft(draft, material, channel, time, author=membership.user)
                update_idea_fields(locked_idea, status=IdeaStatus.USED, brand=channel.brand)
            return list_idea_posts(locked_idea)
