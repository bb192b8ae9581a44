"""TikTok's chunked file upload. It starts to publish when it receives the last chunk."""

from collections.abc import Mapping
from typing import Any

import httpx
from pydantic import BaseModel

from weekvoice.integrations.errors import PermanentError, RetryableError
from weekvoice.integrations.http import check_status, send_request
from weekvoice.integrations.networks.adapter import require_video
from weekvoice.integrations.networks.errors import FailureReason, MediaRejectedError
from weekvoice.integrations.networks.tiktok.client import Envelope, TikTokClient
from weekvoice.integrations.networks.tiktok.creator import CreatorInfo
from weekvoice.integrations.networks.types import MediaFile, OutgoingPost, Progress

CHUNK_BYTES = 10_000_000
STALE_UPLOAD_STATUSES = (httpx.codes.FORBIDDEN, httpx.codes.REQUESTED_RANGE_NOT_SATISFIABLE)


class Upload(BaseModel):
    publish_id: str
    upload_url: str


def list_chunk_ranges(byte_count: int) -> list[tuple[int, int]]:
    """Returns the start and stop offsets. The last chunk also takes the remainder."""
    starts = [index * CHUNK_BYTES for index in range(max(1, byte_count // CHUNK_BYTES))]
    return list(zip(starts, [*starts[1:], byte_count], strict=True))


def validate_post(post: OutgoingPost, creator: CreatorInfo) -> None:
    """The account's settings can have changed since the post was approved."""
    privacy_level = post.options.get("privacy_level")
    if privacy_level not in creator.privacy_level_options:
        message = f"the account does not offer privacy_level={privacy_level}"
        raise PermanentError(message, reason=FailureReason.OPTIONS_REJECTED)
    duration_seconds = require_video(post).duration_seconds or 0
    if duration_seconds > creator.max_video_post_duration_sec:
        raise MediaRejectedError(
            f"duration_seconds={duration_seconds} exceeds "
            f"max_video_post_duration_sec={creator.max_video_post_duration_sec}"
        )


def build_post_info(text: str, options: Mapping[str, Any], creator: CreatorInfo) -> dict[str, Any]:
    return {
        "title": text,
        "privacy_level": options["privacy_level"],
        "disable_comment": creator.comment_disabled or not options.get("allow_comment"),
        "disable_duet": creator.duet_disabled or not options.get("allow_duet"),
        "disable_stitch": creator.stitch_disabled or not options.get("allow_stitch"),
        "brand_organic_toggle": bool(options.get("promotes_own_brand")),
        "brand_content_toggle": bool(options.get("is_branded_content")),
    }


def start_upload(client: TikTokClient, post: OutgoingPost, creator: CreatorInfo) -> Upload:
    validate_post(post, creator)
    byte_count = require_video(post).byte_count
    chunk_count = len(list_chunk_ranges(byte_count))
    body = {
        "post_info": build_post_info(post.text, post.options, creator),
        "source_info": {
            "source": "FILE_UPLOAD",
            "video_size": byte_count,
            "chunk_size": CHUNK_BYTES if chunk_count > 1 else byte_count,
            "total_chunk_count": chunk_count,
        },
    }
    return client.send_request("POST", "/post/publish/video/init/", Envelope[Upload], json=body)


def upload_chunks(upload_url: str, video: MediaFile, progress: Progress) -> None:
    for start, stop in list_chunk_ranges(video.byte_count):
        progress.save_values(uploaded_byte_count=start)
        is_repeatable = stop < video.byte_count
        response = send_request(
            "PUT",
            upload_url,
            headers=video.build_range_headers(start, stop),
            content=video.stream_bytes(start, stop),
            is_repeatable=is_repeatable,
        )
        if response.status_code in STALE_UPLOAD_STATUSES:
            raise RetryableError(f"the upload URL answered status={response.status_code}")
        check_status(response, is_repeatable=is_repeatable)
