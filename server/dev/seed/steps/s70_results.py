"""Figures, comments, competitors and reports, each equal to what the stand-ins report later."""

from datetime import timedelta
from random import Random
from zoneinfo import ZoneInfo

from django.utils import timezone

from dev.seed.account import DemoAccount
from dev.seed.results import create_analytics_connection, create_notion_export
from dev.seed.steps.s50_posts import BEST_HOUR
from dev.standins.services.results.audience import (
    DEMO_COMMENTS,
    Figures,
    build_demo_comments,
    compute_follower_count,
)
from dev.standins.services.results.google_analytics import derive_session_count
from dev.standins.services.results.linkedin import build_comment_urn
from dev.standins.services.results.meta import OWN_USERNAME, build_profile
from weekvoice.brands.models import Channel, ChannelStatus, Network
from weekvoice.brands.selectors import list_channels
from weekvoice.core.time_zones import get_local_date
from weekvoice.inbox.models import CommentCheck, DraftState
from weekvoice.integrations.networks.meta.profiles import InstagramProfile
from weekvoice.posts.models import Post, PostRevision, PostStatus
from weekvoice.posts.tracking import tag_link
from weekvoice.reports.building import build_report, get_due_month, mark_reports_requested
from weekvoice.stats.collection import get_copied_fields
from weekvoice.stats.competitors import measure_profile
from weekvoice.stats.models import ChannelStat, FollowerCheck, PostStat
from weekvoice.stats.periods import build_period

HISTORY_DAY_COUNT = 88
TYPICAL_REACH: dict[str, int] = {
    Network.LINKEDIN_PROFILE: 820,
    Network.LINKEDIN_PAGE: 330,
    Network.FB_PAGE: 240,
    Network.INSTAGRAM: 560,
}
LINKED_POST_STEP = 3
COMPETITOR_HANDLES = ("atelier.beispiel", "muster.design", "pelda.muhely")


def invent_figures(post: Post, random: Random) -> Figures:
    """Reach grows over time. Early posts and the brand's first topic get more reactions."""
    age_days = (timezone.now() - post.scheduled_at).days
    reach = TYPICAL_REACH[post.channel.network] * (1 - age_days / 170) * random.uniform(0.7, 1.4)
    rate = random.uniform(0.025, 0.042)
    if post.scheduled_at.astimezone(ZoneInfo(post.brand.timezone)).hour == BEST_HOUR:
        rate += 0.025
    if post.topic == post.brand.topics[0]:
        rate += 0.015
    return Figures(round(reach), round(reach * rate), random.randint(2, 7))


def append_site_link(post: Post) -> None:
    link = tag_link(post.brand.website_url, network=post.channel.network, post_id=post.id)
    post.text = f"{post.text}\n\n{link}"
    PostRevision.objects.filter(post=post, number=post.revision).update(text=post.text)


def seed_comments(post: Post) -> None:
    network = post.channel.network
    comments = build_demo_comments(post.external_post_id)
    for comment, entry in zip(comments, DEMO_COMMENTS.get(network, []), strict=True):
        is_linkedin = network == Network.LINKEDIN_PAGE
        post.inbox_comments.create(
            workspace_id=post.workspace_id,
            channel=post.channel,
            external_id=comment.id,
            external_thread_id=build_comment_urn(comment) if is_linkedin else comment.id,
            author=f"@{comment.author}" if network == Network.INSTAGRAM else comment.author,
            text=comment.text,
            received_at=comment.created_at,
            suggested_reply=entry["reply"],
            draft_state=DraftState.SUGGESTED,
        )


def seed_post_results(channel: Channel) -> None:
    now, random = timezone.now(), Random(channel.network)
    recent_posts = channel.posts.select_related("brand").filter(
        status=PostStatus.PUBLISHED, published_at__gte=now - timedelta(days=HISTORY_DAY_COUNT)
    )
    posts, stats = list(recent_posts.order_by("-published_at")), []
    for index, post in enumerate(posts):
        figures = invent_figures(post, random)
        suffix = f"comments-{channel.network}" if index == 0 else post.id.hex
        post.external_post_id = figures.build_post_id(suffix)
        stats.append(
            PostStat(post=post, fetched_at=now, **vars(figures), **get_copied_fields(post))
        )
        if post.brand.website_url and index % LINKED_POST_STEP == 0:
            append_site_link(post)
            stats[-1].web_visits = derive_session_count(str(post.id))
    Post.objects.bulk_update(posts, ["external_post_id", "text"])
    PostStat.objects.bulk_create(stats)
    CommentCheck.objects.bulk_create(CommentCheck(post=post, checked_at=now) for post in posts)
    seed_comments(posts[0])


def seed_followers(channel: Channel) -> None:
    today = get_local_date(timezone.now(), channel.brand.timezone)
    stats: list[ChannelStat] = []
    for day in build_period(end_date=today, day_count=2 * HISTORY_DAY_COUNT).list_dates():
        count = compute_follower_count(channel.external_id, day)
        gain = count - stats[-1].followers if stats else None
        stats.append(ChannelStat(channel=channel, date=day, followers=count, follower_gain=gain))
    ChannelStat.objects.bulk_create(stats)
    FollowerCheck.objects.create(channel=channel, checked_at=timezone.now())


def seed_competitors(channel: Channel) -> None:
    for handle in (OWN_USERNAME, *COMPETITOR_HANDLES):
        is_own = handle == OWN_USERNAME
        body = build_profile(channel.external_id if is_own else handle, handle)
        figures = measure_profile(InstagramProfile.model_validate(body))
        channel.brand.competitors.create(handle=handle, is_own=is_own, **figures)


def seed_data(account: DemoAccount) -> None:
    workspace = account.membership.workspace
    channels = list_channels(account.membership).filter(status=ChannelStatus.CONNECTED)
    for channel in channels:
        seed_post_results(channel)
        seed_followers(channel)
    seed_competitors(channels.get(network=Network.INSTAGRAM))
    create_analytics_connection(account.consultancy)
    create_notion_export(workspace)
    mark_reports_requested(workspace, get_due_month(), is_scheduled=True)
    for report in workspace.reports.all():
        build_report(report)
