"""Attributes Google Analytics sessions to posts by the `utm_content` of their links."""

from datetime import timedelta
from functools import partial

from django.db.models import QuerySet
from django.utils import timezone

from weekvoice.accounts.billing import build_active_plan_filter
from weekvoice.brands.models import Network
from weekvoice.connections.credentials import call_with_token
from weekvoice.integrations.errors import CredentialExpiredError, PermanentError
from weekvoice.integrations.google_analytics import AnalyticsProvider, fetch_session_counts
from weekvoice.notifications.live import broadcast_change
from weekvoice.posts.models import Post, PostStatus
from weekvoice.posts.tracking import has_tracked_link
from weekvoice.stats.collection import save_post_stat
from weekvoice.stats.models import AnalyticsConnection, AnalyticsStatus

SYNC_INTERVAL = timedelta(hours=6)
TRACKING_PERIOD = timedelta(days=90)
NETWORKS_WITHOUT_LINKS = (Network.INSTAGRAM, Network.TIKTOK)


def is_measurable(post: Post) -> bool:
    has_clickable_links = post.channel.network not in NETWORKS_WITHOUT_LINKS
    return has_clickable_links and has_tracked_link(post.text, post.id)


def list_due_connections() -> QuerySet[AnalyticsConnection]:
    return (
        AnalyticsConnection.objects.select_related("brand", "credential")
        .filter(build_active_plan_filter("brand__workspace__owner"), brand__is_archived=False)
        .exclude(status=AnalyticsStatus.EXPIRED)
        .exclude(last_sync_at__gt=timezone.now() - SYNC_INTERVAL)
    )


def save_visit_counts(connection: AnalyticsConnection) -> None:
    """Overwrites each total, because Google revises the last two days."""
    start_time = timezone.now() - TRACKING_PERIOD
    recent_posts = connection.brand.posts.select_related("channel").filter(
        status=PostStatus.PUBLISHED, published_at__gte=start_time
    )
    posts = {str(post.id): post for post in recent_posts if is_measurable(post)}
    if not posts:
        return
    fetch_counts = partial(
        fetch_session_counts,
        property_id=connection.property_id,
        utm_contents=list(posts),
        # One more day covers any time zone of the property.
        start_date=start_time.date() - timedelta(days=1),
    )
    counts = call_with_token(connection.credential, AnalyticsProvider(), fetch_counts)
    for post_id in posts.keys() & counts.keys():
        save_post_stat(posts[post_id], web_visits=counts[post_id])


def collect_web_visits(connection: AnalyticsConnection) -> None:
    status = AnalyticsStatus.CONNECTED
    try:
        save_visit_counts(connection)
    except CredentialExpiredError:
        status = AnalyticsStatus.EXPIRED
    except PermanentError:
        status = AnalyticsStatus.ERROR
    AnalyticsConnection.objects.filter(id=connection.id, credential=connection.credential).update(
        status=status, last_sync_at=timezone.now()
    )
    broadcast_change(connection.brand.workspace_id, "analytics")
