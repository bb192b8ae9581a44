from collections.abc import Iterator
from datetime import datetime

from pydantic import BaseModel

from weekvoice.integrations.errors import OutcomeUnknownError
from weekvoice.integrations.http import build_url
from weekvoice.integrations.networks.adapter import NetworkAdapter
from weekvoice.integrations.networks.errors import FailureReason, PostRejectedError
from weekvoice.integrations.networks.lookup import PostLookup
from weekvoice.integrations.networks.meta.client import Edge, GraphClient, Node
from weekvoice.integrations.networks.meta.oauth import FacebookProvider, check_node_access
from weekvoice.integrations.networks.types import (
    ChannelAccess,
    MediaFile,
    NetworkAccount,
    OutgoingPost,
    PastPost,
    Receipt,
    RemotePost,
)

PUBLISHING_TASKS = {"CREATE_CONTENT", "PROFILE_PLUS_CREATE_CONTENT"}
FAILED_VIDEO_STATUSES = ("error", "expired", "upload_failed")


class Page(Node):
    name: str
    access_token: str = ""
    tasks: set[str] = set()


class PagePost(Node):
    message: str = ""
    created_time: datetime


class ListedVideo(Node):
    description: str = ""
    created_time: datetime


class VideoStatus(BaseModel):
    video_status: str


class Video(Node):
    status: VideoStatus
    post_id: str = ""


def build_post_url(post_id: str) -> str:
    """`post_id` has the form `<page id>_<story id>`."""
    page_id, _, story_id = post_id.partition("_")
    return build_url("facebook_web", f"/{page_id}/posts/{story_id}")


def upload_photo(access: ChannelAccess, image: MediaFile) -> str:
    """The photo stays invisible until a post attaches it."""
    fields = {"published": "false"}
    if image.alt_text:
        fields["alt_text_custom"] = image.alt_text
    with image.open_file() as file:
        photo = GraphClient(access.access_token).send_request(
            "POST",
            f"/{access.external_id}/photos",
            Node,
            data=fields,
            files={"source": ("photo.jpg", file, image.content_type)},
        )
    return photo.id


def find_video(access: ChannelAccess, text: str, lookup: PostLookup) -> Receipt:
    videos = GraphClient(access.access_token).iterate_edge(
        f"/{access.external_id}/videos", Edge[ListedVideo], fields="id,description,created_time"
    )
    match = lookup.find_match(
        text, (PastPost(video.id, "", video.description, video.created_time) for video in videos)
    )
    if match is None:
        raise OutcomeUnknownError("Facebook may still be downloading or processing the video")
    return Receipt(match.external_id)


class FacebookAdapter(NetworkAdapter):
    provider = FacebookProvider()

    def list_accounts(self, access_token: str) -> list[NetworkAccount]:
        pages = GraphClient(access_token).iterate_edge(
            "/me/accounts", Edge[Page], fields="id,name,access_token,tasks"
        )
        return [
            NetworkAccount("fb_page", page.id, page.name, access_token=page.access_token)
            for page in pages
            if page.access_token and page.tasks & PUBLISHING_TASKS
        ]

    def check_access(self, access: ChannelAccess) -> None:
        check_node_access(access)

    def prepare_post(self, access: ChannelAccess, post: OutgoingPost) -> None:
        photo_ids = list(post.progress.values.get("photo_ids", []))
        for image in post.images[len(photo_ids) :]:
            photo_ids.append(upload_photo(access, image))
            post.progress.save_values(photo_ids=photo_ids)

    def send_post(self, access: ChannelAccess, post: OutgoingPost) -> RemotePost | Receipt:
        body: dict[str, object]
        if post.video:
            edge, body = "videos", {"file_url": post.video.url, "description": post.text}
        else:
            edge, body = "feed", {"message": post.text}
        if photo_ids := post.progress.values.get("photo_ids"):
            body["attached_media"] = [{"media_fbid": photo_id} for photo_id in photo_ids]
        node = GraphClient(access.access_token).send_request(
            "POST", f"/{access.external_id}/{edge}", Node, json=body, is_repeatable=False
        )
        return Receipt(node.id) if post.video else RemotePost(node.id, build_post_url(node.id))

    def confirm_post(self, access: ChannelAccess, receipt: Receipt) -> RemotePost | Receipt:
        client = GraphClient(access.access_token)
        video = client.fetch_node(f"/{receipt.id}", Video, fields="status,post_id")
        if video.status.video_status in FAILED_VIDEO_STATUSES:
            message = f"video_id={video.id} has video_status={video.status.video_status}"
            raise PostRejectedError(message, reason=FailureReason.MEDIA_REJECTED)
        if video.status.video_status != "ready" or not video.post_id:
            return receipt
        post_id = f"{access.external_id}_{video.post_id.rpartition('_')[2]}"
        return RemotePost(post_id, build_post_url(post_id))

    def find_post(
        self, access: ChannelAccess, post: OutgoingPost, lookup: PostLookup
    ) -> RemotePost | Receipt | None:
        if post.video:
            return find_video(access, post.text, lookup)
        return lookup.find_match(post.text, self.iterate_posts(access))

    def iterate_posts(self, access: ChannelAccess) -> Iterator[PastPost]:
        posts = GraphClient(access.access_token).iterate_edge(
            f"/{access.external_id}/published_posts",
            Edge[PagePost],
            fields="id,message,created_time",
        )
        for post in posts:
            yield PastPost(post.id, build_post_url(post.id), post.message, post.created_time)
