from uuid import UUID, uuid4

from django.db import transaction

from weekvoice.accounts.models import User
from weekvoice.brands.models import Channel
from weekvoice.core.time_zones import get_local_date
from weekvoice.drafting.models import PromptRecord
from weekvoice.posts.models import Post
from weekvoice.posts.revisions import PostContent, get_current_revision, validate_content
from weekvoice.posts.services import PostOrigin, PostTime, create_post
from weekvoice.scheduling.rescheduling import reserve_slots_from


def copy_prompt_records(post: Post, duplicate: Post) -> None:
    """Keeps "See what was sent" and the check of figures working for `duplicate`."""
    records = list(post.prompt_records.all())
    for record in records:
        record.id = uuid4()
        record.post = duplicate
    PromptRecord.objects.bulk_create(records)


@transaction.atomic
def duplicate_post(
    post: Post, channel: Channel, *, author: User, duplicate_id: UUID | None = None
) -> Post:
    """Copies `post` as a draft into the first free slot of `channel` from the same date on.

    `channel` must belong to the same brand, so that one client's material never reaches another's.
    """
    content = PostContent(
        channel=channel,
        text=post.text,
        media_ids=post.media_ids,
        network_options=post.network_options if channel.network == post.channel.network else {},
    )
    validate_content(content, post.brand)
    [slot] = reserve_slots_from(channel, get_local_date(post.scheduled_at, post.brand.timezone), 1)
    duplicate = create_post(
        content,
        PostTime(**slot.get_time_fields()),
        author=author,
        origin=PostOrigin(**{name: getattr(post, name) for name in vars(PostOrigin())}),
        is_generated=get_current_revision(post).is_generated,
        post_id=duplicate_id,
    )
    if not duplicate.prompt_records.exists():
        copy_prompt_records(post, duplicate)
    return duplicate
