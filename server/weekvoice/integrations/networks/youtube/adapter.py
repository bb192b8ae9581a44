from collections.abc import Iterator
from datetime import datetime
from typing import Any

from weekvoice.integrations.errors import PermanentError
from weekvoice.integrations.http import build_url
from weekvoice.integrations.networks.adapter import NetworkAdapter, require_video
from weekvoice.integrations.networks.errors import (
    AccessDeniedError,
    FailureReason,
    PostRejectedError,
)
from weekvoice.integrations.networks.lookup import PostLookup
from weekvoice.integrations.networks.types import (
    ChannelAccess,
    NetworkAccount,
    OutgoingPost,
    PastPost,
    Receipt,
    RemotePost,
)
from weekvoice.integrations.networks.youtube.client import ItemList, YouTubeClient
from weekvoice.integrations.networks.youtube.oauth import YouTubeProvider
from weekvoice.integrations.networks.youtube.upload import UploadSession, start_upload
from weekvoice.integrations.responses import CamelCaseModel

PEOPLE_AND_BLOGS_CATEGORY_ID = "22"
REASONS_BY_REJECTION_REASON = {
    "duplicate": FailureReason.DUPLICATE_POST,
    "length": FailureReason.MEDIA_REJECTED,
}


class Snippet(CamelCaseModel):
    title: str
    description: str = ""
    published_at: datetime


class RelatedPlaylists(CamelCaseModel):
    uploads: str


class ChannelDetails(CamelCaseModel):
    related_playlists: RelatedPlaylists


class Channel(CamelCaseModel):
    id: str
    snippet: Snippet
    content_details: ChannelDetails


class PlaylistItemDetails(CamelCaseModel):
    video_id: str


class PlaylistItem(CamelCaseModel):
    snippet: Snippet
    content_details: PlaylistItemDetails


class VideoStatus(CamelCaseModel):
    upload_status: str
    rejection_reason: str = ""


class Video(CamelCaseModel):
    status: VideoStatus


def build_video_url(video_id: str) -> str:
    return build_url("youtube_web", f"/watch?v={video_id}")


def build_video_resource(post: OutgoingPost) -> dict[str, Any]:
    """Approval requires the options without a default. An omitted visibility would mean public."""
    return {
        "snippet": {
            "title": post.options["title"],
            "description": post.text,
            "tags": post.options.get("tags", []),
            "categoryId": post.options.get("category_id") or PEOPLE_AND_BLOGS_CATEGORY_ID,
        },
        "status": {
            "privacyStatus": post.options["visibility"],
            "selfDeclaredMadeForKids": post.options["made_for_kids"],
        },
    }


def list_channels(access_token: str) -> list[Channel]:
    client = YouTubeClient(access_token)
    part = "snippet,contentDetails"
    return client.fetch_list("/channels", ItemList[Channel], part=part, mine=True).items


def fetch_channel(access: ChannelAccess) -> Channel:
    for channel in list_channels(access.access_token):
        if channel.id == access.external_id:
            return channel
    raise AccessDeniedError(f"the token does not own channel_id={access.external_id}")


def iterate_uploads(access: ChannelAccess) -> Iterator[PlaylistItem]:
    playlist_id = fetch_channel(access).content_details.related_playlists.uploads
    try:
        yield from YouTubeClient(access.access_token).iterate_items(
            "/playlistItems",
            ItemList[PlaylistItem],
            part="snippet,contentDetails",
            playlistId=playlist_id,
        )
    except PermanentError as error:
        # A channel without videos names an uploads playlist that does not exist.
        if error.reason != "not_found":
            raise


def get_upload_session(access: ChannelAccess, post: OutgoingPost) -> UploadSession:
    upload_url = post.progress.values["upload_url"]
    return UploadSession(access.access_token, upload_url, require_video(post))


class YouTubeAdapter(NetworkAdapter):
    provider = YouTubeProvider()

    def list_accounts(self, access_token: str) -> list[NetworkAccount]:
        channels = list_channels(access_token)
        return [NetworkAccount("youtube", item.id, item.snippet.title) for item in channels]

    def check_access(self, access: ChannelAccess) -> None:
        fetch_channel(access)

    def prepare_post(self, access: ChannelAccess, post: OutgoingPost) -> None:
        if "upload_url" not in post.progress.values:
            resource = build_video_resource(post)
            upload_url = start_upload(access.access_token, require_video(post), resource)
            post.progress.save_values(upload_url=upload_url)

    def send_post(self, access: ChannelAccess, post: OutgoingPost) -> Receipt:
        return get_upload_session(access, post).send_remaining_bytes(post.progress)

    def confirm_post(self, access: ChannelAccess, receipt: Receipt) -> RemotePost | Receipt:
        client = YouTubeClient(access.access_token)
        videos = client.fetch_list("/videos", ItemList[Video], part="status", id=receipt.id).items
        # A video can be missing from the response just after its upload.
        if not videos or videos[0].status.upload_status == "uploaded":
            return receipt
        status = videos[0].status
        if status.upload_status == "processed":
            return RemotePost(receipt.id, build_video_url(receipt.id))
        reason = FailureReason.MEDIA_REJECTED
        if status.upload_status == "rejected":
            reason = REASONS_BY_REJECTION_REASON.get(
                status.rejection_reason, FailureReason.CONTENT_REJECTED
            )
        raise PostRejectedError(f"video_id={receipt.id} has {status}", reason=reason)

    def find_post(
        self, access: ChannelAccess, post: OutgoingPost, lookup: PostLookup
    ) -> Receipt | None:
        position = get_upload_session(access, post).fetch_position()
        return position if isinstance(position, Receipt) else None

    def iterate_posts(self, access: ChannelAccess) -> Iterator[PastPost]:
        for item in iterate_uploads(access):
            video_id, snippet = item.content_details.video_id, item.snippet
            url = build_video_url(video_id)
            yield PastPost(video_id, url, snippet.description, snippet.published_at)
