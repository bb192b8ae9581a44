"""The values that pass between the application and a network adapter."""

from collections.abc import Callable, Iterator, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from typing import IO, Any, Protocol

READ_BLOCK_BYTES = 256 * 1024


@dataclass(frozen=True)
class NetworkAccount:
    """A profile, page or channel that a consent can publish to.

    `access_token` is set where the account has a token of its own, as a Facebook page has.
    """

    network: str
    external_id: str
    name: str
    details: dict[str, str] = field(default_factory=dict)
    access_token: str = field(default="", repr=False)


@dataclass(frozen=True)
class ChannelAccess:
    access_token: str = field(repr=False)
    external_id: str
    details: Mapping[str, str] = field(default_factory=dict)


@dataclass(frozen=True, kw_only=True)
class MediaFile:
    """A network either downloads `url` or is sent the bytes."""

    url: str = field(repr=False)
    open_file: Callable[[], IO[bytes]]
    content_type: str
    byte_count: int
    duration_seconds: float | None
    alt_text: str

    def stream_bytes(self, start: int, stop: int) -> Iterator[bytes]:
        """Yields the bytes from offset `start` up to, not including, `stop`, in small blocks."""
        with self.open_file() as file:
            file.seek(start)
            for offset in range(start, stop, READ_BLOCK_BYTES):
                yield file.read(min(READ_BLOCK_BYTES, stop - offset))

    def build_range_headers(self, start: int, stop: int) -> dict[str, str]:
        return {
            "Content-Type": self.content_type,
            "Content-Length": str(stop - start),
            "Content-Range": f"bytes {start}-{stop - 1}/{self.byte_count}",
        }


class Progress(Protocol):
    """What an adapter has to remember across retries and crashes, such as an upload's id."""

    @property
    def values(self) -> Mapping[str, Any]: ...

    def save_values(self, **values: Any) -> None:
        """Commits `values` and renews the worker's lease. An upload calls it after every part."""


@dataclass(frozen=True, kw_only=True)
class OutgoingPost:
    text: str = field(repr=False)
    images: Sequence[MediaFile]
    video: MediaFile | None
    options: Mapping[str, Any]
    progress: Progress


@dataclass(frozen=True)
class RemotePost:
    """A post that is live. TikTok reveals neither id nor link of a private or unmoderated one."""

    external_id: str
    url: str


@dataclass(frozen=True)
class Receipt:
    """The network has accepted a post and is still processing it."""

    id: str
    details: dict[str, str] = field(default_factory=dict)


@dataclass(frozen=True)
class PastPost(RemotePost):
    text: str = field(repr=False)
    created_at: datetime
