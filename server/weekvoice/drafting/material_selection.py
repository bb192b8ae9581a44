"""Gives each free slot of a week its material: ideas, then source events, then topics."""

from collections import Counter, defaultdict
from collections.abc import Collection
from dataclasses import dataclass, field
from datetime import date, timedelta
from uuid import UUID

from django.db.models import Q
from django.utils import timezone

from weekvoice.brands.models import Brand, Channel
from weekvoice.drafting.event_ranking import list_ranked_events
from weekvoice.drafting.material import build_material_label
from weekvoice.drafting.models import UNFINISHED_STATUSES, GenerationJob, JobSlot, JobSlotStatus
from weekvoice.ideas.models import Idea, IdeaStatus
from weekvoice.ideas.selectors import list_usable_ideas
from weekvoice.llm.errors import LlmRefusedError
from weekvoice.posts.models import Post
from weekvoice.scheduling.slots import Slot
from weekvoice.sources.models import SourceEvent, SourceEventKind
from weekvoice.stats.rankings import compute_topic_weights

HISTORY_PERIOD = timedelta(days=60)


@dataclass
class ChannelHistory:
    """What a channel has covered. `labels` catches the other occurrences of a recurring meeting."""

    material_ids: set[UUID | None] = field(default_factory=set)
    labels: set[str] = field(default_factory=set)
    topic_counts: Counter[str] = field(default_factory=Counter)
    topic_weights: dict[str, float] = field(default_factory=dict)

    def take_idea_id(self, idea_ids: list[UUID]) -> UUID | None:
        for idea_id in idea_ids:
            if idea_id not in self.material_ids:
                self.material_ids.add(idea_id)
                return idea_id
        return None

    def take_event_id(self, events: list[SourceEvent]) -> UUID | None:
        for event in events:
            label = build_material_label(event.title)
            # Different deals can have one title once the client's name is masked.
            is_repeat = label in self.labels and event.kind != SourceEventKind.DEAL
            if event.id not in self.material_ids and not is_repeat:
                self.material_ids.add(event.id)
                self.labels.add(label)
                return event.id
        return None

    def take_topic(self, topics: list[str], day_topic_counts: Counter[str]) -> str:
        """Uses topics in proportion to their weights; among equals, one that the day lacks."""

        def get_sort_key(name: str) -> tuple[float, int]:
            weighted_count = (self.topic_counts[name] + 1) / self.topic_weights.get(name, 1)
            return weighted_count, day_topic_counts[name]

        topic = min(topics, key=get_sort_key, default="")
        self.topic_counts[topic] += 1
        day_topic_counts[topic] += 1
        return topic


def load_histories(channels: Collection[Channel]) -> dict[UUID, ChannelHistory]:
    """Job slots add the drafts that are being written, were deleted, or the model refused."""
    histories = {
        channel_id: ChannelHistory(topic_weights=weights)
        for channel_id, weights in compute_topic_weights(channels).items()
    }
    posts = Post.objects.filter(
        Q(scheduled_at__gte=timezone.now() - HISTORY_PERIOD) | Q(source_idea__isnull=False),
        channel__in=channels,
    )
    for post in posts.values("channel", "source_idea", "source_event", "material_label", "topic"):
        history = histories[post["channel"]]
        history.material_ids |= {post["source_idea"], post["source_event"]}
        history.labels.add(post["material_label"])
        history.topic_counts[post["topic"]] += 1
    job_slots = JobSlot.objects.filter(
        Q(status__in=(*UNFINISHED_STATUSES, JobSlotStatus.CREATED))
        | Q(reason=LlmRefusedError.code),
        channel__in=channels,
    )
    for slot in job_slots.values("channel", "source_idea", "source_event"):
        histories[slot["channel"]].material_ids |= {slot["source_idea"], slot["source_event"]}
    return histories


def list_idea_ids(workspace_id: UUID, week_start: date) -> dict[UUID | None, list[UUID]]:
    """Maps each brand id to its ideas, oldest first.

    An idea that an earlier job used in this week still serves the channels that it missed.
    """
    used_slots = JobSlot.objects.filter(job__workspace_id=workspace_id, job__week_start=week_start)
    ideas = Idea.objects.filter(
        Q(id__in=list_usable_ideas(workspace_id).values("id"))
        | Q(id__in=used_slots.values("source_idea"), status=IdeaStatus.USED),
        workspace_id=workspace_id,
    ).order_by("created_at")
    brands = Brand.objects.filter(workspace_id=workspace_id, is_archived=False)
    brand_ids = list(brands.values_list("id", flat=True))
    default_brand_id = brand_ids[0] if len(brand_ids) == 1 else None

    idea_ids: dict[UUID | None, list[UUID]] = defaultdict(list)
    for idea in ideas.values("id", "brand", "suggested_brand"):
        idea_ids[idea["brand"] or idea["suggested_brand"] or default_brand_id].append(idea["id"])
    return idea_ids


def assign_material(job: GenerationJob, slots: list[Slot]) -> list[JobSlot]:
    """Returns an unsaved, pending job slot for each of `slots`, in a constant number of queries."""
    channels = {slot.channel for slot in slots}
    histories = load_histories(channels)
    idea_ids = list_idea_ids(job.workspace_id, job.week_start)
    events = list_ranked_events({channel.brand for channel in channels})
    topic_counts_by_day: dict[date, Counter[str]] = defaultdict(Counter)

    def build_job_slot(channel: Channel, local_date: date) -> JobSlot:
        brand, history = channel.brand, histories[channel.id]
        job_slot = JobSlot(
            job=job, channel=channel, local_date=local_date, status=JobSlotStatus.PENDING
        )
        if idea_id := history.take_idea_id(idea_ids[brand.id]):
            job_slot.source_idea_id = idea_id
        elif event_id := history.take_event_id(events[brand.id]):
            job_slot.source_event_id = event_id
        else:
            job_slot.topic = history.take_topic(brand.topics, topic_counts_by_day[local_date])
        return job_slot

    return [build_job_slot(slot.channel, slot.local_date) for slot in slots]
