"""Ranks topics and opening lines by reactions per reach."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import timedelta
from statistics import mean
from uuid import UUID

from django.db.models import Avg, Count, F, FloatField, QuerySet
from django.db.models.functions import Cast
from django.utils import timezone
from django.utils.text import Truncator

from weekvoice.brands.models import Channel
from weekvoice.core.text import get_opening_line
from weekvoice.stats.models import PostStat
from weekvoice.stats.periods import Period
from weekvoice.stats.selectors import list_post_stats

RANKING_LENGTH = 3
# One opening line can lead the posts of several channels.
OPENING_CANDIDATE_COUNT = 25
MAX_OPENING_LINE_LENGTH = 160
# Below this reach, a single reaction decides the ranking.
MIN_RANKED_REACH = 50
MIN_TOPIC_POST_COUNT = 2
TOPIC_HISTORY_PERIOD = timedelta(days=90)
MIN_TOPIC_WEIGHT = 0.75
MAX_TOPIC_WEIGHT = 1.25

REACTION_RATE = Cast("reactions", FloatField()) / F("reach")


@dataclass(frozen=True)
class RankedTopic:
    topic: str
    reaction_rate: float
    sample_count: int


@dataclass(frozen=True)
class RankedOpeningLine:
    post_id: UUID
    text: str
    reaction_rate: float
    reach: int | None
    web_visits: int | None


@dataclass(frozen=True)
class Rankings:
    """`sample_count` is the number of posts that were compared."""

    sample_count: int
    topics: list[RankedTopic]
    opening_lines: list[RankedOpeningLine]


def extract_opening_line(text: str) -> str:
    return Truncator(get_opening_line(text)).chars(MAX_OPENING_LINE_LENGTH)


def filter_rankable(stats: QuerySet[PostStat]) -> QuerySet[PostStat]:
    return stats.filter(reach__gte=MIN_RANKED_REACH, reactions__isnull=False)


def rank_opening_lines(stats: QuerySet[PostStat]) -> list[RankedOpeningLine]:
    ordering = (REACTION_RATE.desc(), F("reach").desc(), F("post_id").asc())
    # The subquery keeps the join with the posts' texts to the few candidates.
    candidate_ids = stats.filter(reactions__gt=0).order_by(*ordering).values("id")
    candidates = (
        PostStat.objects.filter(id__in=candidate_ids[:OPENING_CANDIDATE_COUNT])
        .annotate(rate=REACTION_RATE, text=F("post__text"))
        .order_by(*ordering)
    )
    lines: dict[str, RankedOpeningLine] = {}
    for stat in candidates:
        if text := extract_opening_line(stat.text):
            line = RankedOpeningLine(stat.post_id, text, stat.rate, stat.reach, stat.web_visits)
            lines.setdefault(text, line)
    return list(lines.values())[:RANKING_LENGTH]


def compute_rankings(channels: Sequence[Channel], period: Period) -> Rankings:
    stats = filter_rankable(list_post_stats(channels, period))
    rows = stats.values_list("topic").annotate(rate=Avg(REACTION_RATE), post_count=Count("*"))
    topics = [RankedTopic(*row) for row in rows.order_by("-rate", "topic")]
    recurring_topics = [
        topic for topic in topics if topic.topic and topic.sample_count >= MIN_TOPIC_POST_COUNT
    ]
    return Rankings(
        sample_count=sum(topic.sample_count for topic in topics),
        topics=recurring_topics[:RANKING_LENGTH],
        opening_lines=rank_opening_lines(stats),
    )


def compute_topic_weights(channels: Collection[Channel]) -> dict[UUID, dict[str, float]]:
    """Maps each channel id to its topics' rates relative to their mean. One query.

    A topic without an entry has too few results and counts as 1. The bounds keep a weak topic in
    the rotation, so that it can recover.
    """
    start_date = timezone.now().date() - TOPIC_HISTORY_PERIOD
    rows = (
        filter_rankable(PostStat.objects.filter(channel__in=channels, local_date__gte=start_date))
        .exclude(topic="")
        .values_list("channel_id", "topic")
        .annotate(rate=Avg(REACTION_RATE), post_count=Count("*"))
        .filter(post_count__gte=MIN_TOPIC_POST_COUNT)
    )
    rates_by_channel: dict[UUID, dict[str, float]] = defaultdict(dict)
    for channel_id, topic, rate, _post_count in rows:
        rates_by_channel[channel_id][topic] = rate
    return {channel.id: convert_to_weights(rates_by_channel[channel.id]) for channel in channels}


def convert_to_weights(rates: dict[str, float]) -> dict[str, float]:
    if not any(rates.values()):
        return {}
    mean_rate = mean(rates.values())
    return {
        topic: min(MAX_TOPIC_WEIGHT, max(MIN_TOPIC_WEIGHT, rate / mean_rate))
        for topic, rate in rates.items()
    }
