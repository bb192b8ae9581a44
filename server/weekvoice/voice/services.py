import hashlib
import re
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date
from typing import Any

from django.db import transaction
from django.utils import timezone

from weekvoice.brands.models import Brand
from weekvoice.masking.folding import normalize_text
from weekvoice.notifications.live import broadcast_change
from weekvoice.voice.models import SampleOrigin, VoiceProfile, VoiceSample
from weekvoice.voice.past_posts import PastPost
from weekvoice.voice.selectors import list_published_posts
from weekvoice.voice.text_features import extract_prose

MAX_SAMPLE_COUNT = 500
MIN_SAMPLE_WORD_COUNT = 3
MAX_SAMPLE_LENGTH = 10_000


@dataclass
class ImportResult:
    """Each post of an import is in exactly one count."""

    imported_count: int = 0
    duplicate_count: int = 0
    generated_count: int = 0
    too_short_count: int = 0
    too_long_count: int = 0
    over_limit_count: int = 0


def compute_fingerprint(text: str) -> str:
    """Ignores case, punctuation, hashtags and links, which networks rewrite."""
    words = re.findall(r"\w+", extract_prose(normalize_text(text)).casefold())
    return hashlib.sha256(" ".join(words).encode()).hexdigest()


@transaction.atomic
def import_samples(
    brand: Brand, posts: Iterable[PastPost], *, origin: SampleOrigin, network: str = ""
) -> ImportResult:
    """Stores the newest of `posts`, except those that were published as unedited AI drafts."""
    VoiceProfile.objects.select_for_update().get_or_create(brand=brand)
    fingerprints = set(brand.voice_samples.values_list("fingerprint", flat=True))
    generated_texts = list_published_posts(brand, is_generated=True).values_list("text", flat=True)
    generated_fingerprints = set(map(compute_fingerprint, generated_texts))
    result = ImportResult()
    samples = []
    for post in sorted(posts, key=lambda post: post.published_on or date.max, reverse=True):
        text = post.text.replace("\0", "").strip()
        if len(text) > MAX_SAMPLE_LENGTH:
            result.too_long_count += 1
        elif len(extract_prose(text).split()) < MIN_SAMPLE_WORD_COUNT:
            result.too_short_count += 1
        elif (fingerprint := compute_fingerprint(text)) in fingerprints:
            result.duplicate_count += 1
        elif fingerprint in generated_fingerprints:
            result.generated_count += 1
        elif len(fingerprints) >= MAX_SAMPLE_COUNT:
            result.over_limit_count += 1
        else:
            fingerprints.add(fingerprint)
            samples.append(
                VoiceSample(
                    brand=brand,
                    text=text,
                    fingerprint=fingerprint,
                    origin=origin,
                    network=network,
                    published_on=post.published_on,
                )
            )
    result.imported_count = len(VoiceSample.objects.bulk_create(samples))
    broadcast_change(brand.workspace_id, "voice", [brand.id])
    return result


def delete_sample(brand: Brand, sample: VoiceSample) -> None:
    sample.delete()
    broadcast_change(brand.workspace_id, "voice", [brand.id])


def delete_all_samples(brand: Brand) -> None:
    brand.voice_samples.all().delete()
    broadcast_change(brand.workspace_id, "voice", [brand.id])


def update_voice_profile(brand: Brand, fields: dict[str, Any]) -> None:
    VoiceProfile.objects.update_or_create(brand=brand, defaults=fields)
    broadcast_change(brand.workspace_id, "voice", [brand.id])


def reset_learned_edits(brand: Brand) -> None:
    update_voice_profile(brand, {"edits_reset_at": timezone.now()})
