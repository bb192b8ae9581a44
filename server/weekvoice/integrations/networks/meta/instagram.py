import re
from collections.abc import Iterator
from datetime import datetime
from typing import Any

from weekvoice.integrations.errors import OutcomeUnknownError, ProviderError, RetryableError
from weekvoice.integrations.networks.adapter import NetworkAdapter
from weekvoice.integrations.networks.errors import MediaProcessingError, MediaRejectedError
from weekvoice.integrations.networks.lookup import PostLookup
from weekvoice.integrations.networks.meta.client import Edge, GraphClient, Node
from weekvoice.integrations.networks.meta.errors import SPAM_BLOCK, SUBCODE_RULES, apply_rules
from weekvoice.integrations.networks.meta.oauth import InstagramProvider, check_node_access
from weekvoice.integrations.networks.types import (
    ChannelAccess,
    MediaFile,
    NetworkAccount,
    OutgoingPost,
    PastPost,
    Progress,
    RemotePost,
)

SUBCODE_PATTERN = re.compile(r"\b2207\d{3}\b")


class Account(Node):
    username: str


class Page(Node):
    instagram_business_account: Account | None = None


class Container(Node):
    status_code: str
    status: str = ""


class MediaLink(Node):
    permalink: str = ""


class Media(MediaLink):
    caption: str = ""
    timestamp: datetime


def create_container(access: ChannelAccess, **fields: Any) -> str:
    client = GraphClient(access.access_token)
    return client.send_request("POST", f"/{access.external_id}/media", Node, json=fields).id


def fetch_container(access: ChannelAccess, container_id: str) -> Container:
    client = GraphClient(access.access_token)
    return client.fetch_node(f"/{container_id}", Container, fields="status_code,status")


def require_finished(access: ChannelAccess, container_id: str, progress: Progress) -> None:
    container = fetch_container(access, container_id)
    message = f"container_id={container_id} has status_code={container.status_code}"
    match container.status_code:
        case "FINISHED":
            return
        case "IN_PROGRESS":
            raise MediaProcessingError(message)
        case "PUBLISHED":
            raise OutcomeUnknownError(message)
    # The container is unusable, so a retry has to create new ones.
    progress.save_values(container_id=None, child_ids=[])
    if container.status_code == "EXPIRED":
        raise RetryableError(message)
    if subcode := SUBCODE_PATTERN.search(container.status):
        apply_rules(SUBCODE_RULES, int(subcode[0]), f"{message} subcode={subcode[0]}")
    raise MediaRejectedError(message)


def build_image_fields(image: MediaFile) -> dict[str, str]:
    return {"image_url": image.url} | ({"alt_text": image.alt_text} if image.alt_text else {})


def prepare_carousel_items(access: ChannelAccess, post: OutgoingPost) -> list[str]:
    child_ids = list(post.progress.values.get("child_ids", []))
    for image in post.images[len(child_ids) :]:
        fields = build_image_fields(image)
        child_ids.append(create_container(access, is_carousel_item=True, **fields))
        post.progress.save_values(child_ids=child_ids)
    for child_id in child_ids:
        require_finished(access, child_id, post.progress)
    return child_ids


def create_post_container(access: ChannelAccess, post: OutgoingPost) -> str:
    fields: dict[str, Any]
    if post.video:
        fields = {"media_type": "REELS", "video_url": post.video.url, "share_to_feed": True}
    elif len(post.images) == 1:
        fields = build_image_fields(post.images[0])
    else:
        child_ids = prepare_carousel_items(access, post)
        fields = {"media_type": "CAROUSEL", "children": ",".join(child_ids)}
    return create_container(access, caption=post.text, **fields)


def fetch_permalink(client: GraphClient, media_id: str) -> str:
    """The post is live by now, so a failure may cost only its link."""
    try:
        return client.fetch_node(f"/{media_id}", MediaLink, fields="permalink").permalink
    except ProviderError:
        return ""


class InstagramAdapter(NetworkAdapter):
    provider = InstagramProvider()

    def list_accounts(self, access_token: str) -> list[NetworkAccount]:
        pages = GraphClient(access_token).iterate_edge(
            "/me/accounts", Edge[Page], fields="id,instagram_business_account{id,username}"
        )
        accounts = filter(None, (page.instagram_business_account for page in pages))
        return [NetworkAccount("instagram", item.id, f"@{item.username}") for item in accounts]

    def check_access(self, access: ChannelAccess) -> None:
        check_node_access(access)

    def prepare_post(self, access: ChannelAccess, post: OutgoingPost) -> None:
        if not post.progress.values.get("container_id"):
            post.progress.save_values(container_id=create_post_container(access, post))
        require_finished(access, post.progress.values["container_id"], post.progress)

    def send_post(self, access: ChannelAccess, post: OutgoingPost) -> RemotePost:
        client = GraphClient(access.access_token)
        path = f"/{access.external_id}/media_publish"
        body = {"creation_id": post.progress.values["container_id"]}
        try:
            media = client.send_request("POST", path, Node, json=body, is_repeatable=False)
        except OutcomeUnknownError as error:
            if error.reason == SPAM_BLOCK:
                post.progress.save_values(is_spam_blocked=True)
            raise
        return RemotePost(media.id, fetch_permalink(client, media.id))

    def find_post(
        self, access: ChannelAccess, post: OutgoingPost, lookup: PostLookup
    ) -> RemotePost | None:
        if match := lookup.find_match(post.text, self.iterate_posts(access)):
            return match
        container = fetch_container(access, post.progress.values["container_id"])
        # After a spam block, the container of a live post keeps the status FINISHED.
        if container.status_code != "FINISHED" or post.progress.values.get("is_spam_blocked"):
            raise OutcomeUnknownError(
                f"container_id={container.id} has status_code={container.status_code}, "
                "and its media is not listed"
            )
        return None

    def iterate_posts(self, access: ChannelAccess) -> Iterator[PastPost]:
        media = GraphClient(access.access_token).iterate_edge(
            f"/{access.external_id}/media", Edge[Media], fields="id,caption,permalink,timestamp"
        )
        for item in media:
            yield PastPost(item.id, item.permalink, item.caption, item.timestamp)
