"""Ideas that are a shared link: a URL, alone or with a title or short note."""

import re
from datetime import timedelta
from typing import Any
from uuid import UUID

from django.utils import timezone

from weekvoice.core.database import release_connection
from weekvoice.core.errors import RateLimitedError
from weekvoice.core.links import find_links
from weekvoice.core.rate_limits import enforce_rate_limit
from weekvoice.ideas.errors import IdeaTooLongError
from weekvoice.ideas.models import MAX_TITLE_LENGTH, MAX_URL_LENGTH, Idea, LinkStatus
from weekvoice.ideas.splitting import count_words
from weekvoice.ideas.text_fields import build_text_fields
from weekvoice.integrations.articles import fetch_article
from weekvoice.integrations.errors import ProviderError
from weekvoice.notifications.live import broadcast_change

MAX_NOTE_WORD_COUNT = 30
READ_RATE = "120/hour"
READ_TIMEOUT = timedelta(minutes=3)


def find_shared_url(text: str) -> str:
    """Returns the only link of a short `text`, or an empty string."""
    links = [link for _index, link in find_links(text)]
    if len(links) != 1 or count_words(text.replace(links[0], "")) > MAX_NOTE_WORD_COUNT:
        return ""
    url = links[0] if re.match("https?://", links[0], re.IGNORECASE) else f"https://{links[0]}"
    return url if len(url) <= MAX_URL_LENGTH else ""


def finish_reading(idea: Idea, link_status: LinkStatus, **fields: Any) -> None:
    """Does nothing if the user has edited the text in the meantime."""
    pending_ideas = Idea.objects.filter(id=idea.id, link_status=LinkStatus.PENDING, text=idea.text)
    if pending_ideas.update(link_status=link_status, **fields):
        broadcast_change(idea.workspace_id, "ideas", [idea.id])


def read_link(idea_id: UUID) -> None:
    """Appends the linked article to the idea. On failure the idea keeps its link."""
    idea = Idea.objects.filter(id=idea_id, link_status=LinkStatus.PENDING).first()
    if idea is None:
        return
    release_connection()
    try:
        enforce_rate_limit(scope="idea_link", key=str(idea.workspace_id), rate=READ_RATE)
        article = fetch_article(idea.url)
        idea.refresh_from_db(fields=["brand", "suggested_channel"])
        fields = build_text_fields(idea, f"{idea.text}\n\n{article.text}")
    except (ProviderError, IdeaTooLongError, RateLimitedError):
        finish_reading(idea, LinkStatus.FAILED)
    else:
        finish_reading(idea, LinkStatus.READ, title=article.title[:MAX_TITLE_LENGTH], **fields)


def fail_stalled_links() -> None:
    """Ends the reads whose task was lost, so that the app asks for the text instead."""
    for idea in Idea.objects.filter(
        link_status=LinkStatus.PENDING, created_at__lt=timezone.now() - READ_TIMEOUT
    ):
        finish_reading(idea, LinkStatus.FAILED)
