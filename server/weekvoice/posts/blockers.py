"""Why a post cannot be approved yet."""

import re
from collections.abc import Iterator, Mapping, Sequence
from typing import Any

from django.db import models

from weekvoice.brands.limits import NetworkLimits, get_channel_limits
from weekvoice.brands.models import Channel
from weekvoice.core.text import count_utf16_units
from weekvoice.masking.placeholders import find_placeholders
from weekvoice.uploads.blockers import (
    Blocker,
    MediaBlockerCode,
    list_media_blockers,
    list_option_blockers,
)
from weekvoice.uploads.models import Media

HASHTAG_PATTERN = re.compile(r"(?<![\w/])#\w")
MENTION_PATTERN = re.compile(r"(?<![\w/])@\w")


class TextBlockerCode(models.TextChoices):
    EMPTY_TEXT = "empty_text"
    TEXT_TOO_LONG = "text_too_long"
    PLACEHOLDER_LEFT = "placeholder_left"
    FORBIDDEN_CHARACTERS = "forbidden_characters"
    TOO_MANY_HASHTAGS = "too_many_hashtags"
    TOO_MANY_MENTIONS = "too_many_mentions"


BLOCKER_CODES = [*TextBlockerCode.values, *MediaBlockerCode.values]


def count_excess_length(limits: NetworkLimits, text: str) -> int:
    """Returns how many characters to remove, which is zero or less for a text that fits."""
    excess_count = count_utf16_units(text) - limits.max_text_length
    if limits.max_text_bytes is None:
        return excess_count
    return max(excess_count, len(text.encode()) - limits.max_text_bytes)


def find_text_blockers(limits: NetworkLimits, text: str) -> Iterator[Blocker]:
    if (excess_count := count_excess_length(limits, text)) > 0:
        details = {"count": excess_count, "limit": limits.max_text_length}
        yield Blocker(TextBlockerCode.TEXT_TOO_LONG, details)
    for placeholder in find_placeholders(text):
        yield Blocker(TextBlockerCode.PLACEHOLDER_LEFT, {"placeholder": placeholder})
    if characters := sorted(set(limits.forbidden_characters) & set(text)):
        yield Blocker(TextBlockerCode.FORBIDDEN_CHARACTERS, {"characters": " ".join(characters)})
    for code, pattern, limit in (
        (TextBlockerCode.TOO_MANY_HASHTAGS, HASHTAG_PATTERN, limits.max_hashtag_count),
        (TextBlockerCode.TOO_MANY_MENTIONS, MENTION_PATTERN, limits.max_mention_count),
    ):
        if limit is not None and len(pattern.findall(text)) > limit:
            yield Blocker(code, {"limit": limit})


def list_content_blockers(
    channel: Channel, text: str, media: Sequence[Media], network_options: Mapping[str, Any]
) -> list[Blocker]:
    """Makes no query. A post with media needs no text."""
    limits = get_channel_limits(channel)
    is_empty = not text.strip() and not media
    return [
        *([Blocker(TextBlockerCode.EMPTY_TEXT)] if is_empty else []),
        *find_text_blockers(limits, text),
        *list_media_blockers(limits, media),
        *list_option_blockers(channel.network, network_options),
    ]
