"""Writes a new post from material, and saves it."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import date, timedelta
from enum import StrEnum

from django.db import transaction

from weekvoice.accounts.models import User
from weekvoice.brands.models import Channel, Network
from weekvoice.core.text import count_utf16_units, get_opening_line
from weekvoice.core.time_zones import get_week_start
from weekvoice.drafting.context import build_draft_context
from weekvoice.drafting.material import Material, build_material_label
from weekvoice.drafting.prompt_records import save_prompt_records
from weekvoice.drafting.writing import Draft, DraftOutput, write_checked_draft
from weekvoice.llm.prompts import Prompt
from weekvoice.masking.placeholders import find_placeholders
from weekvoice.posts.models import Post
from weekvoice.posts.revisions import PostContent
from weekvoice.posts.selectors import list_posts_between
from weekvoice.posts.services import PostOrigin, PostTime, create_post
from weekvoice.uploads.network_options import MAX_YOUTUBE_TITLE_LENGTH
from weekvoice.voice.context import VoiceContext

DRAFT_PROMPT = Prompt(
    name="draft", template_name="drafting/prompts/draft.txt", output_model=DraftOutput
)


class Angle(StrEnum):
    OPINION = "opinion"
    HOW_TO = "how_to"
    PRINCIPLE = "principle"
    MISTAKE = "mistake"
    QUESTION = "question"
    CONTRAST = "contrast"
    CHECKLIST = "checklist"


def choose_angle(channel: Channel, local_date: date) -> Angle:
    """Differs on each day of a channel's week, on each channel of a day, and from week to week.

    The drafts of a week are written concurrently, so they cannot take their cue from each other.
    """
    channel_index = channel.brand.channels.filter(created_at__lt=channel.created_at).count()
    index = local_date.weekday() + local_date.isocalendar().week + channel_index
    return list(Angle)[index % len(Angle)]


def list_week_texts(channel: Channel, local_date: date) -> list[str]:
    """Returns the texts that the channel's brand has on any channel in the week of `local_date`."""
    brand, week_start = channel.brand, get_week_start(local_date)
    posts = list_posts_between(brand.workspace_id, week_start, week_start + timedelta(days=6))
    return list(posts.filter(brand=brand).values_list("text", flat=True))


def describe_task(channel: Channel, local_date: date, material: Material) -> dict[str, object]:
    return {
        "angle": choose_angle(channel, local_date),
        "material": {"kind": material.kind, "date": material.event_date, "text": material.excerpt},
    }


def write_draft(
    channel: Channel,
    local_date: date,
    material: Material,
    voice: VoiceContext | None = None,
    *,
    first_attempt: Draft | None = None,
    unsaved_texts: Sequence[str] = (),
) -> Draft:
    """Calls the model, so it must not run inside a transaction. `local_date` is brand-local.

    The draft must repeat neither the brand's posts of that week nor `unsaved_texts`.
    """
    context = build_draft_context(channel, local_date, material.excerpt, voice)
    return write_checked_draft(
        DRAFT_PROMPT,
        context,
        data=describe_task(channel, local_date, material),
        rules=replace(
            context.rules,
            max_length=context.rules.max_length - count_utf16_units(material.citation),
            material_text=join_known_facts(channel, material),
        ),
        list_other_texts=lambda: [*list_week_texts(channel, local_date), *unsaved_texts],
        first_attempt=first_attempt,
    )


def join_known_facts(channel: Channel, material: Material) -> str:
    """Returns the text whose figures a draft may use."""
    brand, event_date = channel.brand, material.event_date
    date_text = f"{event_date.day}/{event_date.year}" if event_date else ""
    return "\n".join([material.excerpt, date_text, brand.name, brand.audience, *brand.topics])


def build_network_options(draft: Draft, channel: Channel) -> dict[str, str]:
    title = get_opening_line(draft.text)
    is_short = count_utf16_units(title) <= MAX_YOUTUBE_TITLE_LENGTH
    is_usable = is_short and not find_placeholders(title)
    return {"title": title} if channel.network == Network.YOUTUBE and is_usable else {}


@transaction.atomic
def save_draft(
    draft: Draft, material: Material, channel: Channel, time: PostTime, *, author: User | None
) -> Post:
    origin = PostOrigin(
        material_kind=material.kind,
        material_label=build_material_label(material.title or material.text),
        source_idea_id=material.idea_id,
        source_event_id=material.event_id,
        topic=draft.topic,
        opening_lines=draft.opening_lines,
    )
    content = PostContent(
        channel=channel,
        text=draft.text + material.citation,
        network_options=build_network_options(draft, channel),
    )
    post = create_post(content, time, author=author, origin=origin, is_generated=True)
    save_prompt_records(post, draft.completions, join_known_facts(channel, material))
    return post
