from dataclasses import dataclass

from weekvoice.brands.models import Brand
from weekvoice.voice.edits import Edit, list_recent_edits
from weekvoice.voice.habits import LearnedHabit, learn_avoided_words, learn_habits
from weekvoice.voice.models import VoiceProfile
from weekvoice.voice.selectors import AuthoredText, get_voice_profile, list_authored_texts
from weekvoice.voice.style import MeasuredStyle, measure_style

MAX_BEST_POST_COUNT = 2


@dataclass(frozen=True)
class VoiceAnalysis:
    """All that is known about a brand's voice. The Voice screen and the prompts both use it."""

    profile: VoiceProfile
    texts: list[AuthoredText]
    best_posts: list[AuthoredText]
    style: MeasuredStyle | None
    edits: list[Edit]
    habits: list[LearnedHabit]
    avoided_words: list[str]


def select_best_posts(texts: list[AuthoredText]) -> list[AuthoredText]:
    """Returns the top posts of the better half, so that a weak post never serves as a model."""
    ranked_posts = [text for text in texts if text.engagement_rate]
    ranked_posts.sort(key=lambda post: post.engagement_rate or 0, reverse=True)
    return ranked_posts[: min(MAX_BEST_POST_COUNT, (len(ranked_posts) + 1) // 2)]


def analyze_voice(brand: Brand) -> VoiceAnalysis:
    profile = get_voice_profile(brand)
    texts = list_authored_texts(brand)
    edits = list_recent_edits(profile)
    return VoiceAnalysis(
        profile=profile,
        texts=texts,
        best_posts=select_best_posts(texts),
        style=measure_style([item.text for item in texts], brand.language),
        edits=edits,
        habits=learn_habits(edits),
        avoided_words=learn_avoided_words(edits),
    )
