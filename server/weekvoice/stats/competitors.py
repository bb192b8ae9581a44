"""The Instagram benchmark: followers and engagement of a brand beside other accounts."""

import re
from datetime import timedelta
from functools import partial
from statistics import mean
from typing import Any

from django.db import transaction
from django.db.models import Exists, OuterRef, QuerySet
from django.utils import timezone

from weekvoice.brands.channel_access import call_channel
from weekvoice.brands.models import Brand, Channel, Network
from weekvoice.connections.errors import convert_provider_errors
from weekvoice.core.rate_limits import enforce_rate_limit
from weekvoice.integrations.errors import PermanentError
from weekvoice.integrations.networks.meta.profiles import (
    HANDLE_PATTERN,
    InstagramProfile,
    fetch_other_profile,
    fetch_own_profile,
)
from weekvoice.notifications.live import broadcast_change
from weekvoice.stats.errors import (
    CompetitorExistsError,
    CompetitorLimitError,
    CompetitorNotFoundError,
    InstagramRequiredError,
    InvalidHandleError,
)
from weekvoice.stats.models import Competitor
from weekvoice.stats.polling import list_polled_channels

MAX_COMPETITOR_COUNT = 5
REFRESH_INTERVAL = timedelta(days=1)
# Lookups count against an hourly limit that all customers share.
LOOKUP_RATE = "60/hour"
PROFILE_URL_PATTERN = re.compile(
    r"(?:https?://)?(?:www\.|m\.)?(?:instagram\.com|instagr\.am)/(?:_u/|stories/)?([^/?#]*).*"
)
NON_PROFILE_PATHS = {"p", "reel", "reels", "tv", "explore", "accounts", "share", "highlights"}


def parse_handle(text: str) -> str:
    """Reads `name`, `@name` or the URL of a profile."""
    text = text.strip().lower()
    url_match = PROFILE_URL_PATTERN.fullmatch(text)
    handle = (url_match[1] if url_match else text).removeprefix("@")
    if not HANDLE_PATTERN.fullmatch(handle) or (url_match and handle in NON_PROFILE_PATHS):
        raise InvalidHandleError("handle is neither an Instagram username nor a profile URL")
    return handle


def measure_profile(profile: InstagramProfile | None) -> dict[str, Any]:
    """Engagement is (likes + comments) / followers, averaged over the posts that show likes."""
    follower_count = profile.followers_count if profile else None
    interaction_counts = [
        media.like_count + (media.comments_count or 0)
        for media in (profile.media.data if profile else [])
        if media.like_count is not None
    ]
    engagement = None
    if follower_count and interaction_counts:
        engagement = mean(interaction_counts) / follower_count
    return {
        "followers": follower_count,
        "avg_engagement": engagement,
        "sample_count": len(interaction_counts),
        "fetched_at": timezone.now(),
    }


def find_instagram_channel(brand: Brand) -> Channel | None:
    channels = list_polled_channels([Network.INSTAGRAM]).filter(brand=brand)
    return channels.order_by("created_at").first()


def find_profile(channel: Channel, handle: str) -> InstagramProfile | None:
    try:
        return call_channel(channel, partial(fetch_other_profile, handle=handle))
    except PermanentError as error:
        if error.reason == "not_found":
            return None
        raise


def refresh_own_account(channel: Channel) -> None:
    profile = call_channel(channel, fetch_own_profile)
    accounts = channel.brand.competitors
    accounts.filter(is_own=True).exclude(handle=profile.username).delete()
    accounts.update_or_create(
        handle=profile.username, defaults={"is_own": True, **measure_profile(profile)}
    )


def require_free_entry(brand: Brand, handle: str) -> None:
    if brand.competitors.filter(handle=handle).exists():
        raise CompetitorExistsError(f"brand_id={brand.id} already lists handle", handle=handle)
    if brand.competitors.filter(is_own=False).count() >= MAX_COMPETITOR_COUNT:
        raise CompetitorLimitError(
            f"brand_id={brand.id} has MAX_COMPETITOR_COUNT={MAX_COMPETITOR_COUNT} competitors",
            max_count=MAX_COMPETITOR_COUNT,
        )


def add_competitor(brand: Brand, text: str) -> Competitor:
    handle = parse_handle(text)
    channel = find_instagram_channel(brand)
    if channel is None:
        raise InstagramRequiredError(f"brand_id={brand.id} has no connected Instagram channel")
    require_free_entry(brand, handle)
    enforce_rate_limit(scope="competitor", key=str(brand.workspace_id), rate=LOOKUP_RATE)
    with convert_provider_errors():
        profile = find_profile(channel, handle)
        if profile is None:
            raise CompetitorNotFoundError("handle is not a professional account", handle=handle)
        refresh_own_account(channel)
    with transaction.atomic():
        require_free_entry(Brand.objects.select_for_update(no_key=True).get(id=brand.id), handle)
        broadcast_change(brand.workspace_id, "competitors")
        return brand.competitors.create(handle=handle, **measure_profile(profile))


def remove_competitor(competitor: Competitor) -> None:
    competitor.delete()
    broadcast_change(competitor.brand.workspace_id, "competitors")


def list_stale_accounts() -> QuerySet[Competitor]:
    return Competitor.objects.filter(fetched_at__lte=timezone.now() - REFRESH_INTERVAL)


def list_due_brands() -> QuerySet[Brand]:
    return Brand.objects.filter(
        Exists(list_stale_accounts().filter(brand=OuterRef("id"))),
        Exists(list_polled_channels([Network.INSTAGRAM]).filter(brand=OuterRef("id"))),
    )


def refresh_benchmark(brand: Brand) -> None:
    if channel := find_instagram_channel(brand):
        refresh_own_account(channel)
        for competitor in list_stale_accounts().filter(brand=brand):
            figures = measure_profile(find_profile(channel, competitor.handle))
            Competitor.objects.filter(id=competitor.id).update(**figures)
        broadcast_change(brand.workspace_id, "competitors")
