from datetime import timedelta

import httpx
from django.core.files.base import ContentFile
from django.utils import timezone

from dev.seed.channels import connect_to_standin
from dev.standins.services.networks.conditions import ConditionsStandIn
from dev.standins.services.networks.downloads import DownloadStandIn
from dev.standins.services.networks.feed import FeedStandIn
from tests.factories import ChannelFactory, MediaFactory, PostFactory
from tests.reviews.factories import ApprovalFactory
from weekvoice.brands.models import Network
from weekvoice.integrations.http import get_client
from weekvoice.notifications.models import Notification
from weekvoice.posts.models import PostStatus
from weekvoice.publishing.models import PublishAttempt
from weekvoice.publishing.tasks import dispatch_posts
from weekvoice.uploads.models import MediaKind

REQUIRED_OPTIONS = {
    Network.TIKTOK: {"privacy_level": "PUBLIC_TO_EVERYONE"},
    Network.YOUTUBE: {"title": "One page", "visibility": "public", "made_for_kids": False},
}
CREATE_PATHS = {
    Network.LINKEDIN_PROFILE: "/rest/posts",
    Network.LINKEDIN_PAGE: "/rest/posts",
    Network.FB_PAGE: "/feed",
    Network.INSTAGRAM: "/media_publish",
    Network.TIKTOK: "/open-upload.tiktokapis.com",
    Network.YOUTUBE: "/upload/youtube",
    Network.SCHEDULER: "/api.buffer.com",
}


def build_graph_error(code, subcode=0):
    return {"error": {"code": code, "error_subcode": subcode}}


def list_notification_kinds():
    return sorted(Notification.objects.values_list("kind", flat=True))


def reload_row(row):
    row.refresh_from_db()
    return row


class PublishingHarness:
    """Creates a brand's channels and posts, and runs the dispatcher against the stand-ins."""

    def __init__(self, brand, standins, clock):
        self.brand = brand
        self.standins = standins
        self.clock = clock
        self.remote_posts = standins.get(FeedStandIn).posts
        self.conditions = standins.get(ConditionsStandIn).conditions
        self._media = []
        standins.get(DownloadStandIn).transport = httpx.MockTransport(self._serve_media)

    def _serve_media(self, request):
        (media,) = [media for media in self._media if str(media.id) in request.url.path]
        with media.file.open("rb") as file:
            headers = {"Content-Type": media.content_type}
            return httpx.Response(200, content=file.read(), headers=headers)

    def create_image(self, **fields):
        self._media.append(MediaFactory(workspace=self.brand.workspace, **fields))
        return self._media[-1]

    def create_video(self, byte_count=100_000, duration_seconds=10):
        return self.create_image(
            kind=MediaKind.VIDEO,
            content_type="video/mp4",
            file=ContentFile(bytes(byte_count), name="video.mp4"),
            duration_seconds=duration_seconds,
        )

    def create_channel(self, network=Network.LINKEDIN_PAGE):
        return connect_to_standin(ChannelFactory(brand=self.brand, network=network))

    def create_required_media(self, network):
        if network in (Network.TIKTOK, Network.YOUTUBE):
            return [self.create_video()]
        return [self.create_image()] if network == Network.INSTAGRAM else []

    def create_draft(self, network=Network.LINKEDIN_PAGE, *, channel=None, media=None, **fields):
        channel = channel or self.create_channel(network)
        media = media or self.create_required_media(channel.network)
        fields.setdefault("network_options", REQUIRED_OPTIONS.get(channel.network, {}))
        return PostFactory(channel=channel, media_ids=[item.id for item in media], **fields)

    def create_approved_post(self, network=Network.LINKEDIN_PAGE, *, due_in=timedelta(), **fields):
        post = self.create_draft(
            network, status=PostStatus.APPROVED, scheduled_at=timezone.now() + due_in, **fields
        )
        ApprovalFactory(post=post)
        return post

    def dispatch_until_idle(self):
        """Runs the dispatcher, and moves the clock on to each retry, poll and lookup."""
        dispatch_posts()
        pending = PublishAttempt.objects.filter(
            post__status=PostStatus.SCHEDULED, due_at__isnull=False
        )
        while attempt := pending.order_by("due_at").first():
            self.clock.move_to(max(timezone.now(), attempt.due_at + timedelta(seconds=1)))
            dispatch_posts()

    def publish_post(self, network=Network.LINKEDIN_PAGE, **fields):
        """Returns an approved, due post in its final status."""
        post = self.create_approved_post(network, **fields)
        self.dispatch_until_idle()
        return reload_row(post)

    def count_requests(self, path_part):
        return sum(
            path_part in request for request in self.standins.get(ConditionsStandIn).requests
        )

    def revoke_consents(self, account="demo"):
        """Applies to the tokens that the stand-ins have seen."""
        get_client().delete(f"{self.standins.url}/control/networks/consents/{account}")
