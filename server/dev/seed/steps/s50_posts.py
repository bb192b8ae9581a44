"""Thirteen weeks of published posts, and a current and next week that are partly planned."""

import tomllib
from dataclasses import dataclass
from datetime import time, timedelta
from itertools import cycle
from pathlib import Path

from django.utils import timezone

from dev.seed.account import DemoAccount
from weekvoice.accounts.models import User
from weekvoice.brands.limits import RequiredMedia, get_channel_limits
from weekvoice.brands.models import Brand, ChannelStatus, Network
from weekvoice.core.time_zones import convert_to_utc, get_local_date, get_week_start
from weekvoice.drafting.context import build_draft_context
from weekvoice.drafting.drafts import DRAFT_PROMPT, describe_task
from weekvoice.drafting.generation import list_active_channels
from weekvoice.drafting.material import Material, build_material_label
from weekvoice.drafting.prompt_records import save_prompt_records
from weekvoice.drafting.writing import DraftOutput
from weekvoice.ideas.models import Idea, IdeaStatus
from weekvoice.llm.gateway import Completion, build_user_message
from weekvoice.masking.selectors import get_brand_masker
from weekvoice.masking.session import MaskingSession
from weekvoice.posts.models import MaterialKind, Post, PostRevision, PostStatus, TimeReason
from weekvoice.scheduling.slots import PAST, Slot, list_slots
from weekvoice.voice.context import VoiceContext, load_voice_context

TEXT_DIRECTORY = Path(__file__).parents[1] / "texts"
HISTORY_PERIOD = timedelta(weeks=13)
BEST_HOUR = 8
PUBLISHED_HOURS = (BEST_HOUR, 12, 17, BEST_HOUR, 12)
UPCOMING_STATUSES = (PostStatus.SCHEDULED, PostStatus.DRAFT, PostStatus.IN_REVIEW, PostStatus.DRAFT)
FREE_SLOT_COUNTS = {"en": 2, "de": 1}


@dataclass(frozen=True)
class DemoText:
    material: Material
    output: DraftOutput


def load_texts(language: str) -> list[DemoText]:
    entries = tomllib.loads((TEXT_DIRECTORY / f"posts_{language}.toml").read_text("utf-8"))["posts"]
    return [
        DemoText(
            Material(kind=MaterialKind(entry.pop("kind")), text=entry.pop("material")),
            DraftOutput(**entry),
        )
        for entry in entries
    ]


def build_post(slot: Slot, text: DemoText, author: User, opening_index: int = 0) -> Post:
    return Post(
        workspace_id=slot.channel.brand.workspace_id,
        brand=slot.channel.brand,
        channel=slot.channel,
        created_by=author,
        text=f"{text.output.opening_lines[opening_index]}\n\n{text.output.body}",
        opening_lines=text.output.opening_lines,
        topic=text.output.topic,
        material_kind=text.material.kind,
        material_label=build_material_label(text.material.text),
        **slot.get_time_fields(),
    )


def build_published_post(slot: Slot, text: DemoText, author: User, index: int) -> Post:
    post = build_post(slot, text, author, index % len(text.output.opening_lines))
    local_time = time(PUBLISHED_HOURS[index % len(PUBLISHED_HOURS)])
    published_at = convert_to_utc(slot.local_date, local_time, post.brand.timezone)
    if published_at < timezone.now():
        post.scheduled_at = published_at
    post.status = PostStatus.PUBLISHED
    post.published_at = post.scheduled_at
    post.created_at = post.scheduled_at - timedelta(days=3)
    post.external_post_id = f"demo-{post.id.hex}"
    return post


def build_upcoming_post(slot: Slot, text: DemoText, author: User, status: PostStatus) -> Post:
    post, channel = build_post(slot, text, author), slot.channel
    if get_channel_limits(channel).required_media == RequiredMedia.NONE:
        post.status = status
    if post.status == PostStatus.SCHEDULED and channel.status != ChannelStatus.CONNECTED:
        post.status = PostStatus.APPROVED
    best_time = convert_to_utc(slot.local_date, time(BEST_HOUR), post.brand.timezone)
    if channel.network == Network.LINKEDIN_PROFILE and best_time > timezone.now():
        post.scheduled_at, post.time_reason = best_time, TimeReason.BEST_HOUR
        post.time_sample_count = channel.posts.count()
    if text.material.kind in (MaterialKind.IDEA, MaterialKind.VOICE_NOTE):
        post.source_idea = Idea.objects.create(
            workspace_id=post.workspace_id, text=text.material.text, status=IdeaStatus.USED
        )
    return post


def save_posts(posts: list[Post], *, is_generated: bool) -> None:
    Post.objects.bulk_create(posts)
    PostRevision.objects.bulk_create(
        PostRevision(
            post=post,
            number=1,
            author=post.created_by,
            is_generated=is_generated,
            channel=post.channel,
            text=post.text,
            created_at=post.created_at,
        )
        for post in posts
    )


def save_demo_prompt(post: Post, slot: Slot, text: DemoText, voice: VoiceContext) -> None:
    """Records the request that generation would have sent for `post`."""
    context = build_draft_context(slot.channel, slot.local_date, text.material.text, voice)
    session = MaskingSession(get_brand_masker(post.brand), post.brand.language)
    data = context.data | describe_task(slot.channel, slot.local_date, text.material)
    instructions = DRAFT_PROMPT.render_instructions(context.options)
    completion = Completion(text.output, instructions, build_user_message(data, session), session)
    save_prompt_records(post, [completion], text.material.text)


def seed_brand_posts(brand: Brand, author: User) -> None:
    texts = load_texts(brand.language)
    today = get_local_date(timezone.now(), brand.timezone)
    channels = list_active_channels(brand.workspace_id, [brand.id])
    slots = list_slots(channels, today - HISTORY_PERIOD, get_week_start(today) + timedelta(days=13))

    # Counting backwards through both lists keeps the recent texts apart from the upcoming ones.
    past_slots = [slot for slot in reversed(slots) if slot.skip_reason == PAST]
    published_posts = [
        build_published_post(slot, text, author, index)
        for index, (slot, text) in enumerate(zip(past_slots, cycle(reversed(texts))))
    ]
    save_posts(published_posts, is_generated=False)

    free_slots = [slot for slot in slots if slot.skip_reason is None]
    planned_slots = free_slots[: -FREE_SLOT_COUNTS[brand.language]]
    upcoming_posts = [
        build_upcoming_post(slot, text, author, status)
        for slot, text, status in zip(planned_slots, cycle(texts), cycle(UPCOMING_STATUSES))
    ]
    save_posts(upcoming_posts, is_generated=True)
    voice = load_voice_context(brand)
    for post, slot, text in zip(upcoming_posts, planned_slots, cycle(texts), strict=False):
        save_demo_prompt(post, slot, text, voice)


def seed_data(account: DemoAccount) -> None:
    for brand in (account.consultancy, account.studio):
        seed_brand_posts(brand, account.membership.user)
