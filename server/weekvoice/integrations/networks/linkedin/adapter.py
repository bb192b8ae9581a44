from collections.abc import Iterator
from datetime import datetime
from typing import Any

from django.conf import settings

from weekvoice.integrations.errors import OutcomeUnknownError
from weekvoice.integrations.networks.adapter import NetworkAdapter
from weekvoice.integrations.networks.errors import AccessDeniedError, MediaProcessingError
from weekvoice.integrations.networks.linkedin.accounts import (
    fetch_pages,
    fetch_profile,
    list_page_urns,
)
from weekvoice.integrations.networks.linkedin.client import (
    Collection,
    LinkedInClient,
    build_post_url,
    encode_urn,
)
from weekvoice.integrations.networks.linkedin.little_text import escape_text, unescape_text
from weekvoice.integrations.networks.linkedin.media import (
    require_available,
    upload_image,
    upload_video,
)
from weekvoice.integrations.networks.linkedin.oauth import LinkedInPageProvider, LinkedInProvider
from weekvoice.integrations.networks.lookup import PostLookup
from weekvoice.integrations.networks.types import (
    ChannelAccess,
    MediaFile,
    NetworkAccount,
    OutgoingPost,
    PastPost,
    Progress,
    RemotePost,
)
from weekvoice.integrations.responses import CamelCaseModel

IMAGE_PROCESSING_SECONDS = 10
DISTRIBUTION = {
    "feedDistribution": "MAIN_FEED",
    "targetEntities": [],
    "thirdPartyDistributionChannels": [],
}


class Post(CamelCaseModel):
    id: str
    commentary: str = ""
    created_at: datetime


def prepare_video(access: ChannelAccess, video: MediaFile, progress: Progress) -> None:
    client = LinkedInClient(access.access_token)
    if "video_urn" not in progress.values:
        progress.save_values(video_urn=upload_video(client, access.external_id, video, progress))
    require_available(client, "videos", progress.values["video_urn"])


def prepare_images(access: ChannelAccess, post: OutgoingPost) -> None:
    client = LinkedInClient(access.access_token)
    image_urns = list(post.progress.values.get("image_urns", []))
    remaining_images = post.images[len(image_urns) :]
    for image in remaining_images:
        image_urns.append(upload_image(client, access.external_id, image))
        post.progress.save_values(image_urns=image_urns)
    if settings.LINKEDIN_COMMUNITY_MANAGEMENT:
        for image_urn in image_urns:
            require_available(client, "images", image_urn)
    elif remaining_images:
        raise MediaProcessingError(
            "a self-serve token cannot read the status of an image, so a fixed delay applies",
            retry_after_seconds=IMAGE_PROCESSING_SECONDS,
        )


def build_content(post: OutgoingPost) -> dict[str, Any]:
    if post.video:
        return {"media": {"id": post.progress.values["video_urn"]}}
    images = [
        {"id": image_urn} | ({"altText": image.alt_text} if image.alt_text else {})
        for image_urn, image in zip(post.progress.values["image_urns"], post.images, strict=True)
    ]
    return {"media": images[0]} if len(images) == 1 else {"multiImage": {"images": images}}


class LinkedInAdapter(NetworkAdapter):
    """The `external_id` of a channel is the URN of its author."""

    def list_accounts(self, access_token: str) -> list[NetworkAccount]:
        client = LinkedInClient(access_token)
        pages = fetch_pages(client) if settings.LINKEDIN_COMMUNITY_MANAGEMENT else []
        return [fetch_profile(client), *pages]

    def prepare_post(self, access: ChannelAccess, post: OutgoingPost) -> None:
        if post.video:
            prepare_video(access, post.video, post.progress)
        elif post.images:
            prepare_images(access, post)

    def send_post(self, access: ChannelAccess, post: OutgoingPost) -> RemotePost:
        body: dict[str, Any] = {
            "author": access.external_id,
            "commentary": escape_text(post.text),
            "visibility": "PUBLIC",
            "lifecycleState": "PUBLISHED",
            "distribution": DISTRIBUTION,
        }
        if post.video or post.images:
            body["content"] = build_content(post)
        client = LinkedInClient(access.access_token)
        response = client.send_request("POST", "/rest/posts", json=body, is_repeatable=False)
        post_urn = response.headers.get("x-restli-id")
        if not post_urn:
            raise OutcomeUnknownError("LinkedIn accepted the post without header x-restli-id")
        return RemotePost(post_urn, build_post_url(post_urn))

    def find_post(
        self, access: ChannelAccess, post: OutgoingPost, lookup: PostLookup
    ) -> RemotePost | None:
        return lookup.find_match(post.text, self.iterate_posts(access))


class LinkedInProfileAdapter(LinkedInAdapter):
    provider = LinkedInProvider()
    can_list_posts = False

    def check_access(self, access: ChannelAccess) -> None:
        fetch_profile(LinkedInClient(access.access_token))

    def iterate_posts(self, access: ChannelAccess) -> Iterator[PastPost]:
        raise AccessDeniedError("listing a member's posts needs the closed scope r_member_social")


class LinkedInPageAdapter(LinkedInAdapter):
    provider = LinkedInPageProvider()

    def check_access(self, access: ChannelAccess) -> None:
        if access.external_id not in list_page_urns(LinkedInClient(access.access_token)):
            raise AccessDeniedError(f"the member has no role on page={access.external_id}")

    def iterate_posts(self, access: ChannelAccess) -> Iterator[PastPost]:
        path = f"/rest/posts?q=author&author={encode_urn(access.external_id)}&sortBy=CREATED"
        for post in LinkedInClient(access.access_token).iterate_elements(path, Collection[Post]):
            text = unescape_text(post.commentary)
            yield PastPost(post.id, build_post_url(post.id), text, post.created_at)
