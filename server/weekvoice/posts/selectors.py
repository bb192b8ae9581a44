from datetime import UTC, date, datetime, time, timedelta
from uuid import UUID

from django.db.models import DateField, F, Func, Q, QuerySet
from django.shortcuts import get_object_or_404

from weekvoice.posts.models import Post, PostStatus
from weekvoice.workspaces.models import Membership

IS_VISIBLE = Q(status=PostStatus.PUBLISHED) | Q(
    brand__is_archived=False, channel__is_archived=False
)
# Django's `TruncDate` takes one fixed zone; here each row has the zone of its brand.
LOCAL_DATE = Func(
    F("brand__timezone"),
    F("scheduled_at"),
    template="timezone(%(expressions)s)::date",
    output_field=DateField(),
)
SCHEDULE_ORDERING = ("scheduled_at", "brand__created_at", "channel__created_at", "id")


def list_visible_posts(workspace_id: UUID) -> QuerySet[Post]:
    """Excludes the unpublished posts of archived brands and removed channels."""
    return Post.objects.filter(IS_VISIBLE, workspace_id=workspace_id)


def build_date_condition(start_date: date, end_date: date) -> Q:
    """Matches the inclusive, brand-local dates. The queryset needs `local_date=LOCAL_DATE`."""
    # A range that is a day wider on both sides covers every zone and lets the index be used.
    earliest = datetime.combine(start_date - timedelta(days=1), time.min, UTC)
    latest = datetime.combine(end_date + timedelta(days=1), time.max, UTC)
    return Q(scheduled_at__range=(earliest, latest), local_date__range=(start_date, end_date))


def list_posts_between(workspace_id: UUID, start_date: date, end_date: date) -> QuerySet[Post]:
    """Returns the visible posts of the inclusive, brand-local dates, earliest first."""
    return (
        list_visible_posts(workspace_id)
        .alias(local_date=LOCAL_DATE)
        .filter(build_date_condition(start_date, end_date))
        .order_by(*SCHEDULE_ORDERING)
    )


def get_post(membership: Membership, post_id: UUID) -> Post:
    posts = list_visible_posts(membership.workspace_id).select_related("brand", "channel")
    post = get_object_or_404(posts, id=post_id)
    post.workspace = membership.workspace
    post.channel.brand = post.brand
    return post
