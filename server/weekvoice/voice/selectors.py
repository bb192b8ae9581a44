from dataclasses import dataclass
from uuid import UUID

from django.db.models import F, QuerySet
from django.db.models.functions import Coalesce, TruncDate
from django.shortcuts import get_object_or_404

from weekvoice.brands.models import Brand
from weekvoice.posts.models import Post, PostStatus
from weekvoice.stats.rankings import MIN_RANKED_REACH
from weekvoice.voice.models import VoiceProfile, VoiceSample

MAX_IMPORTED_TEXT_COUNT = 200
MAX_PUBLISHED_TEXT_COUNT = 100


@dataclass(frozen=True)
class AuthoredText:
    """A text that a person wrote or edited. `engagement_rate` is None if it is unknown."""

    text: str
    network: str
    engagement_rate: float | None = None


def get_voice_profile(brand: Brand) -> VoiceProfile:
    """Returns an unsaved, empty profile for a brand that has none."""
    return VoiceProfile.objects.filter(brand=brand).first() or VoiceProfile(brand_id=brand.id)


def list_samples(brand: Brand) -> QuerySet[VoiceSample]:
    """Newest first. A sample without a date counts from its import."""
    sample_date = Coalesce("published_on", TruncDate("created_at"))
    return VoiceSample.objects.filter(brand=brand).order_by(sample_date.desc(), "-created_at", "id")


def get_sample(brand: Brand, sample_id: UUID) -> VoiceSample:
    return get_object_or_404(VoiceSample, brand=brand, id=sample_id)


def list_published_posts(brand: Brand, *, is_generated: bool) -> QuerySet[Post]:
    """Selects by whether the published revision is the AI's unedited text."""
    return Post.objects.filter(
        brand=brand,
        status=PostStatus.PUBLISHED,
        revisions__number=F("revision"),
        revisions__is_generated=is_generated,
    ).order_by("-published_at")


def compute_engagement_rate(reactions: int | None, reach: int | None) -> float | None:
    if reactions is None or reach is None or reach < MIN_RANKED_REACH:
        return None
    return reactions / reach


def list_authored_texts(brand: Brand) -> list[AuthoredText]:
    """Returns the newest imported samples, then the newest published posts in a user's words."""
    samples = list_samples(brand).values_list("text", "network")[:MAX_IMPORTED_TEXT_COUNT]
    posts = list_published_posts(brand, is_generated=False).exclude(text="")
    post_rows = posts.values_list("text", "channel__network", "stat__reactions", "stat__reach")
    texts = {text: AuthoredText(text, network) for text, network in samples}
    for text, network, reactions, reach in post_rows[:MAX_PUBLISHED_TEXT_COUNT]:
        engagement_rate = compute_engagement_rate(reactions, reach)
        if text not in texts or engagement_rate:
            texts[text] = AuthoredText(text, network, engagement_rate)
    return list(texts.values())
