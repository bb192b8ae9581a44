"""Chooses the brand and channel that fit an idea.

The choice is lexical and takes milliseconds, so an idea has its brand as soon as it is saved.
"""

import re
from collections import Counter
from collections.abc import Sequence
from uuid import UUID

from weekvoice.brands.limits import RequiredMedia, get_channel_limits
from weekvoice.brands.models import Brand, Channel, ChannelStatus, Network
from weekvoice.core.models import Language
from weekvoice.masking.folding import fold_word, normalize_text

MATCHED_TEXT_LENGTH = 5000
# A common prefix matches the inflected forms of a word in all three languages.
STEM_LENGTH = 4
MAX_SUFFIX_LENGTH = 4
BRAND_NAME_SCORE = 20
TOPIC_SCORE = 4
NAME_WORD_SCORE = 3
LANGUAGE_SCORE = 3
AUDIENCE_SCORE = 1

FUNCTION_WORDS = {
    Language.ENGLISH: "the and with that this from have what about our your for not we of to why",
    Language.GERMAN: "der die das und mit nicht ein eine einen wir ich ist fur auf von zu uber",
    Language.HUNGARIAN: "az es hogy nem egy van volt mert csak mint vagy meg ez ma mi miert hogyan",
}
WORD_LANGUAGES = {
    word: language for language, words in FUNCTION_WORDS.items() for word in words.split()
}
MEDIA_PATTERNS = {
    RequiredMedia.IMAGE_OR_VIDEO: re.compile(r"\b(photo|foto|pictur|bilder|fenykep|sketch|skizz)"),
    RequiredMedia.VIDEO: re.compile(r"\b(video|clips?\b|gefilmt|filmed)"),
}


def list_words(text: str) -> list[str]:
    return re.findall(r"[^\W_]+", fold_word(normalize_text(text[:MATCHED_TEXT_LENGTH])))


def build_stems(words: Sequence[str]) -> set[str]:
    return {word[:STEM_LENGTH] for word in words if len(word) > 1 and word not in WORD_LANGUAGES}


def detect_language(words: Sequence[str]) -> Language | None:
    counts = Counter(WORD_LANGUAGES[word] for word in words if word in WORD_LANGUAGES)
    return counts.most_common(1)[0][0] if counts else None


def contains_name(folded_text: str, name: str) -> bool:
    """A `name` longer than STEM_LENGTH may carry a case suffix, as in "Nordlichtnél"."""
    suffix_length = MAX_SUFFIX_LENGTH if len(name) > STEM_LENGTH else 0
    pattern = rf" {re.escape(name)}\w{{0,{suffix_length}}} "
    return re.search(pattern, f" {folded_text} ") is not None


def match_brand(text: str, brands: Sequence[Brand]) -> Brand | None:
    """A tie goes to the first of `brands` that is not paused."""
    words = list_words(text)
    folded_text = " ".join(words)
    stems = build_stems(words)
    language = detect_language(words)

    def compute_score(brand: Brand) -> int:
        name_words = list_words(brand.name)
        long_name_words = [word for word in name_words if len(word) > STEM_LENGTH]
        return (
            BRAND_NAME_SCORE * contains_name(folded_text, " ".join(name_words))
            + NAME_WORD_SCORE * sum(contains_name(folded_text, word) for word in long_name_words)
            + TOPIC_SCORE * len(stems & build_stems(list_words(" ".join(brand.topics))))
            + AUDIENCE_SCORE * len(stems & build_stems(list_words(brand.audience)))
            + LANGUAGE_SCORE * (brand.language == language)
        )

    return max(brands, key=lambda brand: (compute_score(brand), not brand.is_paused), default=None)


def match_channel(text: str, channels: Sequence[Channel]) -> Channel | None:
    """Prefers a network that `text` names, then one for the media it mentions, then plain text."""
    words = list_words(text)
    folded_text = " ".join(words)

    def compute_rank(channel: Channel) -> tuple[bool, ...]:
        required_media = get_channel_limits(channel).required_media
        media_pattern = MEDIA_PATTERNS.get(required_media)
        return (
            Network(channel.network).label.lower() in words,
            bool(media_pattern and media_pattern.search(folded_text)),
            required_media == RequiredMedia.NONE,
            channel.status == ChannelStatus.CONNECTED,
        )

    return max(channels, key=compute_rank, default=None)


def build_suggestion_fields(
    workspace_id: UUID, text: str, chosen_brand_id: UUID | None
) -> dict[str, Brand | Channel | None]:
    """Returns the `Idea` fields for `text`. Of equal matches, a brand with a channel wins."""
    brands = Brand.objects.filter(workspace_id=workspace_id, is_archived=False)
    if chosen_brand_id:
        brands = brands.filter(id=chosen_brand_id)
    all_brands = list(brands.order_by("created_at"))
    channels = Channel.objects.filter(brand__in=all_brands, is_archived=False).order_by(
        "created_at"
    )
    brand_ids = {channel.brand_id for channel in channels}
    brand = match_brand(text, sorted(all_brands, key=lambda item: item.id not in brand_ids))
    brand_channels = [channel for channel in channels if brand and channel.brand_id == brand.id]
    return {"suggested_brand": brand, "suggested_channel": match_channel(text, brand_channels)}
