from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime

from babel.dates import format_date
from django.db.models import Q, QuerySet

from weekvoice.accounts.models import User
from weekvoice.brands.models import Channel, Network
from weekvoice.core.time_zones import get_local_date
from weekvoice.core.translation import translate_message
from weekvoice.integrations.networks.errors import FailureReason
from weekvoice.notifications.models import NotificationKind
from weekvoice.notifications.services import NotificationTarget, notify_user
from weekvoice.posts.models import Post
from weekvoice.posts.transitions import PUBLISHABLE_STATUSES
from weekvoice.reviews.notifications import build_excerpt, build_target
from weekvoice.workspaces.access import APPROVER_ROLES, MANAGER_ROLES
from weekvoice.workspaces.selectors import list_users_with_roles

MAX_LISTED_POST_COUNT = 5


def describe_channel(channel: Channel) -> dict[str, str]:
    return {
        "brand": channel.brand.name,
        "network": Network(channel.network).label,
        "account": channel.account_name or channel.brand.name,
    }


def format_day(instant: datetime, zone_name: str, locale: str) -> str:
    return format_date(get_local_date(instant, zone_name), "medium", locale=locale)


def format_post_list(posts: Sequence[Post], locale: str) -> str:
    lines = [
        f"{format_day(post.scheduled_at, post.brand.timezone, locale)}: {build_excerpt(post.text)}"
        for post in posts[:MAX_LISTED_POST_COUNT]
    ]
    return "\n".join([*lines, "…"] if len(posts) > MAX_LISTED_POST_COUNT else lines)


def build_deduplication_key(post: Post) -> str:
    return f"{post.id}:{post.revision}:{post.scheduled_at.isoformat()}"


def list_responsible_users(posts: Sequence[Post]) -> QuerySet[User]:
    """Returns the approvers of the posts' workspace, and the authors who are still members."""
    author_ids = {post.created_by_id for post in posts}
    return User.objects.filter(
        Q(memberships__role__in=APPROVER_ROLES) | Q(id__in=author_ids),
        memberships__workspace_id=posts[0].workspace_id,
    )


def notify_post_due(post: Post) -> None:
    for user in list_users_with_roles(post.workspace_id, APPROVER_ROLES):
        notify_user(
            user=user,
            kind=NotificationKind.POST_DUE,
            message_key="publishing.post_due",
            values=describe_channel(post.channel) | {"excerpt": build_excerpt(post.text)},
            target=build_target([post]),
            deduplication_key=build_deduplication_key(post),
        )


def notify_workspace_of_failure(posts: Sequence[Post], reason: FailureReason) -> None:
    is_missed = reason == FailureReason.MISSED
    is_unknown = reason == FailureReason.OUTCOME_UNKNOWN
    network = ", ".join(sorted({Network(post.channel.network).label for post in posts}))
    for user in list_responsible_users(posts):
        explanation = translate_message(user.locale, f"publishing.reason_{reason}", network=network)
        notify_user(
            user=user,
            kind=NotificationKind.POSTS_MISSED if is_missed else NotificationKind.POST_FAILED,
            message_key="publishing.outcome_unknown" if is_unknown else "publishing.posts_failed",
            values={
                "count": len(posts),
                "brand": posts[0].brand.name,
                "network": network,
                "reason": explanation,
                "posts": format_post_list(posts, user.locale),
            },
            target=build_target(posts),
            deduplication_key=build_deduplication_key(posts[0]),
        )


def notify_posts_failed(posts: Sequence[Post], reason: FailureReason) -> None:
    """Sends one notification per workspace."""
    posts_by_workspace = defaultdict(list)
    for post in posts:
        posts_by_workspace[post.workspace_id].append(post)
    for workspace_posts in posts_by_workspace.values():
        notify_workspace_of_failure(workspace_posts, reason)


def notify_access_ending(channel: Channel, kind: NotificationKind, ends_at: datetime) -> None:
    """Names the approved posts that are due after `ends_at`. Sent once per kind and credential."""
    posts = list(
        channel.posts.filter(status__in=PUBLISHABLE_STATUSES, scheduled_at__gt=ends_at)
        .select_related("brand")
        .order_by("scheduled_at")
    )
    workspace_id = channel.brand.workspace_id
    for user in list_users_with_roles(workspace_id, MANAGER_ROLES):
        posts_at_risk = translate_message(
            user.locale,
            "publishing.posts_at_risk",
            count=len(posts),
            posts=format_post_list(posts, user.locale),
        )
        values = {
            "date": format_day(ends_at, channel.brand.timezone, user.locale),
            "posts_at_risk": posts_at_risk if posts else "",
        }
        notify_user(
            user=user,
            kind=kind,
            message_key=f"publishing.{kind}",
            values=describe_channel(channel) | values,
            target=NotificationTarget(workspace_id, channel_id=channel.id),
            deduplication_key=f"{channel.id}:{channel.token_ref_id}",
        )
