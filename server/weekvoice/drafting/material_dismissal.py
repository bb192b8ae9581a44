"""The "Don't use this" action of a draft."""

from django.db import transaction
from django.db.models import Q

from weekvoice.core.time_zones import get_local_date, get_week_start
from weekvoice.drafting.errors import NoMaterialError
from weekvoice.drafting.generation import list_active_channels, list_week_slots, start_job
from weekvoice.drafting.job_runner import lock_workspace_jobs
from weekvoice.drafting.models import UNFINISHED_STATUSES, DismissedEvent, GenerationJob, JobSlot
from weekvoice.ideas.models import Idea, IdeaStatus
from weekvoice.notifications.live import broadcast_change
from weekvoice.posts.locking import require_editable
from weekvoice.posts.models import Post, PostStatus
from weekvoice.posts.services import delete_post
from weekvoice.workspaces.models import Membership


def exclude_material(post: Post) -> Q:
    """Excludes the post's idea or event from drafting, and returns the filter for its uses."""
    if post.source_idea_id:
        Idea.objects.filter(id=post.source_idea_id).update(status=IdeaStatus.DISMISSED)
        broadcast_change(post.workspace_id, "ideas", [post.source_idea_id])
        return Q(source_idea_id=post.source_idea_id)
    if post.source_event_id:
        DismissedEvent.objects.get_or_create(source_event_id=post.source_event_id)
        return Q(source_event_id=post.source_event_id)
    raise NoMaterialError(f"post_id={post.id} has neither source_idea nor source_event")


@transaction.atomic
def dismiss_material(membership: Membership, post: Post) -> GenerationJob:
    """Deletes `post` and the untouched drafts from its material, and refills their slots.

    Other posts that somebody has edited or submitted stay. The job covers the week of `post`.
    """
    lock_workspace_jobs(post.workspace_id)
    uses_material = exclude_material(post)

    unfinished_slots = JobSlot.objects.filter(uses_material, status__in=UNFINISHED_STATUSES)
    freed_slots = set(unfinished_slots.values_list("channel", "local_date"))
    unfinished_slots.delete()

    is_untouched = Q(status=PostStatus.DRAFT, revision=1)
    posts = Post.objects.filter(Q(id=post.id) | uses_material & is_untouched)
    for draft in posts.select_for_update(no_key=True).prefetch_related("brand"):
        require_editable(draft)
        local_date = get_local_date(draft.scheduled_at, draft.brand.timezone)
        freed_slots.add((draft.channel_id, local_date))
        delete_post(draft.id)

    week_start = get_week_start(get_local_date(post.scheduled_at, post.brand.timezone))
    freed_channel_ids = {channel_id for channel_id, _ in freed_slots}
    channels = list_active_channels(post.workspace_id)
    freed_channels = [channel for channel in channels if channel.id in freed_channel_ids]
    week_slots = list_week_slots(freed_channels, week_start)
    slots = [slot for slot in week_slots if (slot.channel.id, slot.local_date) in freed_slots]
    job = GenerationJob(
        workspace_id=post.workspace_id,
        requested_by=membership.user,
        brand_ids=list({slot.channel.brand_id for slot in slots}),
        week_start=week_start,
    )
    start_job(job, slots)
    return job
