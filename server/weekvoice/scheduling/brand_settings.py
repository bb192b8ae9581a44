"""A change of a brand's settings, with its effects on the posts that are already planned."""

from datetime import datetime
from typing import Any
from zoneinfo import ZoneInfo

from django.utils import timezone

from weekvoice.brands.models import Brand
from weekvoice.brands.services import update_brand
from weekvoice.core.models import save_fields
from weekvoice.core.time_zones import convert_to_utc
from weekvoice.posts.locking import lock_posts
from weekvoice.posts.revisions import tag_draft_links
from weekvoice.posts.transitions import update_post_fields
from weekvoice.scheduling.post_moves import list_movable_posts, update_post_times
from weekvoice.workspaces.models import Membership


def convert_post_times(brand: Brand, previous_zone_name: str) -> None:
    """Gives automatically timed posts the same local date and time in the brand's new zone.

    A post keeps its instant if that local time has already passed.
    """

    def convert_instant(instant: datetime) -> datetime:
        local = instant.astimezone(ZoneInfo(previous_zone_name))
        return convert_to_utc(local.date(), local.time(), brand.timezone)

    post_ids = list(list_movable_posts().filter(brand=brand).values_list("id", flat=True))
    with lock_posts(post_ids):
        for post in list_movable_posts().filter(id__in=post_ids).prefetch_related("moves"):
            scheduled_at = convert_instant(post.scheduled_at)
            if scheduled_at <= timezone.now():
                continue
            update_post_fields(post, scheduled_at=scheduled_at)
            for move in post.moves.all():
                save_fields(
                    move,
                    moved_from=convert_instant(move.moved_from),
                    moved_to=convert_instant(move.moved_to),
                )


def change_brand_settings(membership: Membership, brand: Brand, fields: dict[str, Any]) -> None:
    previous_zone_name, previous_website_url = brand.timezone, brand.website_url
    update_brand(membership, brand, fields)
    if brand.timezone != previous_zone_name:
        convert_post_times(brand, previous_zone_name)
    if brand.website_url != previous_website_url:
        tag_draft_links(brand, author=membership.user)
    update_post_times([brand])
