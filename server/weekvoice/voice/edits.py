"""Finds what users changed in the AI's drafts."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime, timedelta
from itertools import groupby

from django.db.models import Exists, Max, OuterRef
from django.utils import timezone

from weekvoice.posts.models import PostRevision
from weekvoice.voice.models import VoiceProfile

MAX_EDIT_COUNT = 20
MAX_EDIT_AGE = timedelta(days=365)


@dataclass(frozen=True)
class Edit:
    """`before` is the AI's text and `after` is what a user made of it."""

    before: str
    after: str


def find_last_edit(revisions: Iterable[PostRevision], since: datetime) -> Edit | None:
    """Takes one post's revisions, oldest first. An edit that was undone does not count."""
    generated_text: str | None = None
    edit: Edit | None = None
    states: dict[int, tuple[str | None, Edit | None]] = {}
    previous_text = None
    for revision in revisions:
        is_new_text = revision.text.strip() and revision.text != previous_text
        if revision.restored_number:
            generated_text, edit = states[revision.restored_number]
        elif revision.is_generated:
            generated_text = revision.text
        elif generated_text and is_new_text and revision.created_at > since:
            edit = Edit(generated_text, revision.text) if revision.text != generated_text else None
        states[revision.number] = (generated_text, edit)
        previous_text = revision.text
    return edit


def list_recent_edits(profile: VoiceProfile) -> list[Edit]:
    """Returns at most one edit per post, newest first, in two queries."""
    since = timezone.now() - MAX_EDIT_AGE
    since = max(since, profile.edits_reset_at or since)
    earlier_generated_revisions = PostRevision.objects.filter(
        post_id=OuterRef("post_id"), number__lt=OuterRef("number"), is_generated=True
    )
    post_ids = list(
        PostRevision.objects.filter(
            Exists(earlier_generated_revisions),
            post__brand_id=profile.brand_id,
            is_generated=False,
            created_at__gt=since,
        )
        .values("post_id")
        .annotate(edited_at=Max("created_at"))
        .order_by("-edited_at")
        .values_list("post_id", flat=True)[:MAX_EDIT_COUNT]
    )
    revisions = PostRevision.objects.filter(post_id__in=post_ids).order_by("post_id", "number")
    edits_by_post_id = {
        post_id: find_last_edit(post_revisions, since)
        for post_id, post_revisions in groupby(revisions, lambda revision: revision.post_id)
    }
    return [edit for post_id in post_ids if (edit := edits_by_post_id.get(post_id))]
