"""What the app says on a post: that it was moved, or that it names a rejected city."""

from dataclasses import dataclass
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from weekvoice.locations.models import Location
from weekvoice.locations.place_text import names_city
from weekvoice.notifications.live import broadcast_change
from weekvoice.posts.models import Post
from weekvoice.posts.transitions import UNPUBLISHED_STATUSES
from weekvoice.scheduling.models import CityFlag, PostMove
from weekvoice.scheduling.post_moves import list_current_moves


@dataclass(frozen=True)
class FlaggedPost:
    post_id: UUID
    city_name: str


def flag_posts(rejection: Location) -> None:
    if not (city := rejection.place):
        return
    posts = Post.objects.filter(
        brand__followed_user_id=rejection.user_id, status__in=UNPUBLISHED_STATUSES
    )
    flags = [
        CityFlag(post_id=post_id, rejection=rejection)
        for post_id, text, language in posts.values_list("id", "text", "brand__language")
        if names_city(text, city, language)
    ]
    CityFlag.objects.bulk_create(flags, ignore_conflicts=True)


def dismiss_city_flags(post: Post) -> None:
    post.city_flags.all().delete()
    broadcast_change(post.workspace_id, "calendar")


def list_flagged_posts(workspace_id: UUID, language: str) -> list[FlaggedPost]:
    """A flag applies for as long as the post is unpublished and its text names the city."""
    flags = CityFlag.objects.filter(
        post__workspace_id=workspace_id, post__status__in=UNPUBLISHED_STATUSES
    )
    return [
        FlaggedPost(flag.post_id, city.get_name(language))
        for flag in flags.select_related("post__brand", "rejection__place").order_by("created_at")
        if (city := flag.rejection.place)
        and names_city(flag.post.text, city, flag.post.brand.language)
    ]


def list_revertible_moves(workspace_id: UUID) -> QuerySet[PostMove]:
    return list_current_moves().filter(
        post__workspace_id=workspace_id, moved_from__gt=timezone.now()
    )
