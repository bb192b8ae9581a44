from collections.abc import Iterator
from datetime import datetime

from pydantic import BaseModel

from weekvoice.integrations.fetching import iterate_items
from weekvoice.integrations.http import build_url
from weekvoice.integrations.networks.adapter import NetworkAdapter, require_video
from weekvoice.integrations.networks.errors import FailureReason, PostRejectedError
from weekvoice.integrations.networks.lookup import PostLookup
from weekvoice.integrations.networks.tiktok.client import Envelope, TikTokClient
from weekvoice.integrations.networks.tiktok.creator import fetch_creator_info
from weekvoice.integrations.networks.tiktok.oauth import TikTokProvider
from weekvoice.integrations.networks.tiktok.upload import start_upload, upload_chunks
from weekvoice.integrations.networks.types import (
    ChannelAccess,
    NetworkAccount,
    OutgoingPost,
    PastPost,
    Receipt,
    RemotePost,
)

PAGE_SIZE = 20
REASONS_BY_FAIL_REASON = {
    "auth_removed": FailureReason.ACCESS_DENIED,
    "duration_check_failed": FailureReason.MEDIA_REJECTED,
    "file_format_check_failed": FailureReason.MEDIA_REJECTED,
    "frame_rate_check_failed": FailureReason.MEDIA_REJECTED,
    "picture_size_check_failed": FailureReason.MEDIA_REJECTED,
    "internal": FailureReason.PROVIDER_UNAVAILABLE,
    "spam_risk": FailureReason.CONTENT_REJECTED,
    "spam_risk_text": FailureReason.CONTENT_REJECTED,
    "spam_risk_too_many_posts": FailureReason.DAILY_LIMIT_REACHED,
}


class User(BaseModel):
    open_id: str
    display_name: str


class UserInfo(BaseModel):
    user: User


class PublishStatus(BaseModel):
    status: str
    fail_reason: str = ""
    uploaded_bytes: int | None = None
    # TikTok's spelling.
    publicaly_available_post_id: list[int] = []


class Video(BaseModel):
    id: str
    create_time: datetime
    video_description: str = ""
    share_url: str = ""


class VideoPage(BaseModel):
    videos: list[Video] = []
    cursor: int = 0
    has_more: bool = False


def fetch_user(access_token: str) -> User:
    client = TikTokClient(access_token)
    fields = "open_id,display_name"
    return client.send_request("GET", "/user/info/", Envelope[UserInfo], fields=fields).user


def fetch_status(access: ChannelAccess, publish_id: str) -> PublishStatus:
    return TikTokClient(access.access_token).send_request(
        "POST",
        "/post/publish/status/fetch/",
        Envelope[PublishStatus],
        json={"publish_id": publish_id},
    )


def build_receipt(post: OutgoingPost) -> Receipt:
    values = post.progress.values
    return Receipt(values["publish_id"], {"username": values["username"]})


class TikTokAdapter(NetworkAdapter):
    provider = TikTokProvider()

    def list_accounts(self, access_token: str) -> list[NetworkAccount]:
        user = fetch_user(access_token)
        return [NetworkAccount("tiktok", user.open_id, user.display_name)]

    def check_access(self, access: ChannelAccess) -> None:
        fetch_user(access.access_token)

    def prepare_post(self, access: ChannelAccess, post: OutgoingPost) -> None:
        """Always starts a new upload. An incomplete earlier one never becomes a post."""
        creator = fetch_creator_info(access)
        upload = start_upload(TikTokClient(access.access_token), post, creator)
        post.progress.save_values(username=creator.creator_username, **upload.model_dump())

    def send_post(self, access: ChannelAccess, post: OutgoingPost) -> Receipt:
        upload_chunks(post.progress.values["upload_url"], require_video(post), post.progress)
        return build_receipt(post)

    def confirm_post(self, access: ChannelAccess, receipt: Receipt) -> RemotePost | Receipt:
        status = fetch_status(access, receipt.id)
        if status.status == "FAILED":
            raise PostRejectedError(
                f"publish_id={receipt.id} has fail_reason={status.fail_reason}",
                reason=REASONS_BY_FAIL_REASON.get(status.fail_reason),
            )
        if status.status != "PUBLISH_COMPLETE":
            return receipt
        if not status.publicaly_available_post_id:
            return RemotePost(external_id="", url="")
        video_id = str(status.publicaly_available_post_id[0])
        path = f"/@{receipt.details['username']}/video/{video_id}"
        return RemotePost(video_id, build_url("tiktok_web", path))

    def find_post(
        self, access: ChannelAccess, post: OutgoingPost, lookup: PostLookup
    ) -> Receipt | None:
        receipt = build_receipt(post)
        status = fetch_status(access, receipt.id)
        is_incomplete = (
            status.status == "PROCESSING_UPLOAD"
            and status.uploaded_bytes is not None
            and status.uploaded_bytes < require_video(post).byte_count
        )
        return None if is_incomplete else receipt

    def iterate_posts(self, access: ChannelAccess) -> Iterator[PastPost]:
        def fetch_page(cursor: str) -> tuple[list[Video], str | None]:
            page = TikTokClient(access.access_token).send_request(
                "POST",
                "/video/list/",
                Envelope[VideoPage],
                fields="id,create_time,video_description,share_url",
                json={"max_count": PAGE_SIZE} | ({"cursor": int(cursor)} if cursor else {}),
            )
            return page.videos, str(page.cursor) if page.has_more else None

        for item in iterate_items(fetch_page):
            yield PastPost(item.id, item.share_url, item.video_description, item.create_time)
