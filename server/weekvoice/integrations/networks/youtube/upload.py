"""Google's resumable upload. The video comes into existence with its last byte."""

from dataclasses import dataclass, field
from typing import Any

import httpx
from pydantic import BaseModel

from weekvoice.integrations.errors import OutcomeUnknownError, RetryableError
from weekvoice.integrations.http import build_bearer_header, build_url, parse_response, send_request
from weekvoice.integrations.networks.types import MediaFile, Progress, Receipt
from weekvoice.integrations.networks.youtube.client import check_response

# Has to be a multiple of 256 KiB.
CHUNK_BYTES = 8 * 1024 * 1024
RESUME_INCOMPLETE = 308


class CreatedVideo(BaseModel):
    id: str


def start_upload(access_token: str, video: MediaFile, resource: dict[str, Any]) -> str:
    """Returns the URL of a new upload session."""
    headers = build_bearer_header(access_token) | {
        "X-Upload-Content-Length": str(video.byte_count),
        "X-Upload-Content-Type": video.content_type,
    }
    response = send_request(
        "POST",
        build_url("youtube_upload", "/videos"),
        headers=headers,
        params={"uploadType": "resumable", "part": "snippet,status"},
        json=resource,
    )
    check_response(response)
    return response.headers["Location"]


@dataclass(frozen=True)
class UploadSession:
    """A request yields the offset to continue from, or the receipt of the complete video."""

    access_token: str = field(repr=False)
    url: str = field(repr=False)
    video: MediaFile

    def send_request(
        self, headers: dict[str, str], *, is_repeatable: bool = True, **options: Any
    ) -> int | Receipt:
        headers |= build_bearer_header(self.access_token)
        response = send_request(
            "PUT", self.url, headers=headers, is_repeatable=is_repeatable, **options
        )
        if response.status_code == RESUME_INCOMPLETE:
            received_range = response.headers.get("Range")
            return int(received_range.rpartition("-")[2]) + 1 if received_range else 0
        if response.status_code == httpx.codes.NOT_FOUND:
            raise OutcomeUnknownError("the upload session has expired, complete or not")
        check_response(response, is_repeatable=is_repeatable)
        return Receipt(parse_response(response, CreatedVideo, is_repeatable=is_repeatable).id)

    def fetch_position(self) -> int | Receipt:
        return self.send_request({"Content-Range": f"bytes */{self.video.byte_count}"})

    def send_chunk(self, start: int) -> int | Receipt:
        stop = min(start + CHUNK_BYTES, self.video.byte_count)
        position = self.send_request(
            self.video.build_range_headers(start, stop),
            content=self.video.stream_bytes(start, stop),
            is_repeatable=stop < self.video.byte_count,
        )
        if position == start:
            raise RetryableError(f"the upload made no progress at offset={start}")
        return position

    def send_remaining_bytes(self, progress: Progress) -> Receipt:
        position = self.fetch_position()
        while isinstance(position, int):
            progress.save_values(uploaded_byte_count=position)
            position = self.send_chunk(position)
        return position
