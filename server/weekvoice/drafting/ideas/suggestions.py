"""Gives each waiting idea a channel and free slots that no other idea has."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, field
from uuid import UUID

from weekvoice.brands.models import Channel
from weekvoice.core.time_zones import get_local_date
from weekvoice.ideas.matching import match_channel
from weekvoice.ideas.models import Idea
from weekvoice.scheduling.slots import Slot, find_free_slots, find_next_slots


@dataclass(frozen=True)
class Suggestion:
    idea: Idea
    channel: Channel
    slots: list[Slot] = field(default_factory=list)

    @property
    def missing_slot_count(self) -> int:
        return max(self.idea.split_count, 1) - len(self.slots)


def resolve_channel(idea: Idea, channels: Sequence[Channel]) -> Channel | None:
    """Returns the stored channel, or another of the idea's brand if it is not among `channels`."""
    brand_id = idea.brand_id or idea.suggested_brand_id
    candidates = [channel for channel in channels if channel.brand_id == brand_id]
    if not candidates and idea.brand_id is None:
        candidates = list(channels)
    stored_channels = [item for item in candidates if item.id == idea.suggested_channel_id]
    return match_channel("", stored_channels or candidates)


def assign_chosen_slots(suggestions: Sequence[Suggestion]) -> None:
    """Gives an idea the slot that the user chose for it, if that slot is still free."""
    choices = [
        (item, get_local_date(item.idea.suggested_slot, item.channel.brand.timezone))
        for item in suggestions
        if item.idea.suggested_slot
    ]
    if not choices:
        return
    dates = [local_date for _item, local_date in choices]
    channels = {item.channel for item, _date in choices}
    free_slots = {
        (slot.channel.id, slot.local_date): slot
        for slot in find_free_slots(channels, min(dates), max(dates))
    }
    for suggestion, local_date in choices:
        if slot := free_slots.pop((suggestion.channel.id, local_date), None):
            suggestion.slots.append(slot)


def assign_next_slots(suggestions: Sequence[Suggestion]) -> None:
    slot_counts: Counter[Channel] = Counter()
    for suggestion in suggestions:
        slot_counts[suggestion.channel] += max(suggestion.idea.split_count, 1)
    next_slots = find_next_slots(slot_counts, count=max(slot_counts.values()))
    taken_slots = {slot for suggestion in suggestions for slot in suggestion.slots}
    for suggestion in suggestions:
        slots = [
            slot
            for slot in next_slots[suggestion.channel.id]
            if slot not in taken_slots
            and all(slot.local_date > chosen.local_date for chosen in suggestion.slots)
        ]
        suggestion.slots.extend(slots[: suggestion.missing_slot_count])
        taken_slots.update(suggestion.slots)


def suggest_slots(ideas: Sequence[Idea], channels: Sequence[Channel]) -> dict[UUID, Suggestion]:
    """Maps idea ids to suggestions, with a constant query count. Earlier ideas get earlier slots.

    An idea that can be split gets one slot per part. An idea without a channel is omitted.
    """
    suggestions = [
        Suggestion(idea, channel) for idea in ideas if (channel := resolve_channel(idea, channels))
    ]
    if suggestions:
        assign_chosen_slots(suggestions)
        assign_next_slots(suggestions)
    return {suggestion.idea.id: suggestion for suggestion in suggestions}
