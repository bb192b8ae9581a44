from collections import defaultdict
from datetime import datetime

from babel.dates import format_skeleton

from weekvoice.accounts.models import User
from weekvoice.brands.models import Network
from weekvoice.core.time_zones import get_local_date, get_week_start
from weekvoice.notifications.models import NotificationKind
from weekvoice.notifications.services import NotificationTarget, notify_user
from weekvoice.scheduling.models import PostMove
from weekvoice.workspaces.access import has_active_plan

MAX_SEPARATE_NOTIFICATION_COUNT = 3


def notify_move(user: User, move: PostMove) -> None:
    post = move.post

    def format_day(instant: datetime) -> str:
        day = get_local_date(instant, post.brand.timezone)
        return format_skeleton("MMMEd", day, locale=user.locale)

    notify_user(
        user=user,
        kind=NotificationKind.POST_MOVED,
        message_key="scheduling.post_moved",
        values={
            "brand": post.brand.name,
            "network": Network(post.channel.network).label,
            "previous_date": format_day(move.moved_from),
            "date": format_day(move.moved_to),
        },
        target=NotificationTarget(post.workspace_id, post_id=post.id, revision=post.revision),
        deduplication_key=str(move.id),
    )


def notify_move_summary(user: User, moves: list[PostMove]) -> None:
    first_move = min(moves, key=lambda move: move.moved_to)
    brand = first_move.post.brand
    week_start = get_week_start(get_local_date(first_move.moved_to, brand.timezone))
    notify_user(
        user=user,
        kind=NotificationKind.POST_MOVED,
        message_key="scheduling.posts_moved",
        values={"count": len(moves)},
        target=NotificationTarget(brand.workspace_id, week_start=week_start),
        deduplication_key=str(first_move.id),
    )


def notify_moves(moves: list[PostMove]) -> None:
    """Tells the travelling member of each moved post, or once per workspace if there are many.

    An expired workspace is not notified. Its posts still move, in case the plan is renewed.
    """
    moves_by_member = defaultdict(list)
    for move in moves:
        if has_active_plan(move.post.workspace):
            moves_by_member[move.post.workspace_id, move.post.brand.followed_user_id].append(move)
    for member_moves in moves_by_member.values():
        if not (user := member_moves[0].post.brand.followed_user):
            continue
        if len(member_moves) > MAX_SEPARATE_NOTIFICATION_COUNT:
            notify_move_summary(user, member_moves)
        else:
            for move in member_moves:
                notify_move(user, move)
