from datetime import timedelta

from celery.schedules import crontab
from django.db.models import Prefetch
from django.utils import timezone

from weekvoice.accounts.billing import build_active_plan_filter
from weekvoice.core.jobs import register_periodic_task
from weekvoice.notifications.models import NotificationKind
from weekvoice.notifications.services import notify_user
from weekvoice.posts.models import Post
from weekvoice.posts.selectors import IS_VISIBLE
from weekvoice.posts.transitions import IN_REVIEW_STATUSES
from weekvoice.reviews.links import list_valid_links
from weekvoice.reviews.models import ReviewLink
from weekvoice.reviews.notifications import build_excerpt, build_target
from weekvoice.reviews.states import load_review_states

REMINDER_LEAD_TIME = timedelta(hours=24)


@register_periodic_task(timedelta(minutes=5))
def send_client_review_reminders() -> None:
    """Tells each link's creator, once per post and time, that the client has not answered."""
    now = timezone.now()
    posts = (
        Post.objects.filter(IS_VISIBLE, status__in=IN_REVIEW_STATUSES)
        .filter(build_active_plan_filter("workspace__owner"), brand__is_paused=False)
        .filter(scheduled_at__range=(now, now + REMINDER_LEAD_TIME))
        .select_related("brand")
        .prefetch_related(Prefetch("review_links", list_valid_links().select_related("created_by")))
    )
    states = load_review_states(list(posts))
    for post in posts:
        if not states[post.id].is_with_client:
            continue
        for link in post.review_links.all():
            notify_user(
                user=link.created_by,
                kind=NotificationKind.CLIENT_REVIEW_PENDING,
                message_key="reviews.client_review_pending",
                values={"brand": post.brand.name, "excerpt": build_excerpt(post.text)},
                target=build_target([post]),
                deduplication_key=f"{post.id}:{post.scheduled_at.isoformat()}",
            )


@register_periodic_task(crontab(hour=3, minute=50))
def delete_expired_links() -> None:
    """The decisions and comments made through a link stay."""
    ReviewLink.objects.filter(expires_at__lt=timezone.now()).delete()
