"""TikTok reveals a post's id only after moderation, which can take hours."""

import logging
from datetime import timedelta
from functools import partial

from django.utils import timezone

from weekvoice.brands.models import ChannelStatus
from weekvoice.integrations.errors import ProviderError
from weekvoice.integrations.networks.registry import NETWORK_ADAPTERS
from weekvoice.integrations.networks.types import Receipt, RemotePost
from weekvoice.notifications.live import broadcast_change
from weekvoice.posts.models import Post
from weekvoice.publishing.channel_checks import call_network
from weekvoice.publishing.models import AttemptState, PublishAttempt

logger = logging.getLogger(__name__)

MAX_MODERATION_DELAY = timedelta(days=1)


def link_post(attempt: PublishAttempt) -> None:
    adapter = NETWORK_ADAPTERS[attempt.channel.network]
    receipt = Receipt(**attempt.receipt)
    result = call_network(attempt.channel, partial(adapter.confirm_post, receipt=receipt))
    if isinstance(result, RemotePost) and result.external_id:
        Post.objects.filter(id=attempt.post_id).update(
            external_post_id=result.external_id, external_url=result.url
        )
        broadcast_change(attempt.post.workspace_id, "posts", [attempt.post_id])


def link_moderated_posts() -> None:
    attempts = PublishAttempt.objects.filter(
        state=AttemptState.PUBLISHED,
        channel__status=ChannelStatus.CONNECTED,
        post__external_post_id="",
        post__published_at__gt=timezone.now() - MAX_MODERATION_DELAY,
    )
    for attempt in attempts.select_related("post", "channel__token_ref"):
        try:
            link_post(attempt)
        except ProviderError as error:
            logger.info("post_id=%s is still unlinked: %s", attempt.post_id, error)
