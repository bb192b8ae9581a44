"""HTTP for user-supplied URLs: public addresses only, with caps on decoded size and total time."""

import ssl
import time
import zlib
from collections.abc import Iterable, Mapping
from functools import cache
from typing import Any

import httpcore
import httpx

from weekvoice.integrations.errors import PermanentError, RetryableError
from weekvoice.integrations.http import USER_AGENT
from weekvoice.integrations.public_addresses import resolve_public_addresses

MAX_BYTE_COUNT = 5 * 1024 * 1024
MAX_REDIRECT_COUNT = 5
MAX_PORT = 65535
TOTAL_TIMEOUT_SECONDS = 20.0
CONNECT_TIMEOUT_SECONDS = 5.0
GZIP_WINDOW_BITS = zlib.MAX_WBITS | 16


@cache
def get_ssl_context() -> ssl.SSLContext:
    return httpx.create_ssl_context()


def get_remaining_seconds(deadline: float) -> float:
    remaining_seconds = deadline - time.monotonic()
    if remaining_seconds <= 0:
        raise httpcore.TimeoutException
    return remaining_seconds


class DeadlineStream(httpcore.NetworkStream):
    """Replaces per-operation timeouts, which a server that sends byte by byte never reaches."""

    def __init__(self, stream: httpcore.NetworkStream, deadline: float) -> None:
        self.stream = stream
        self.deadline = deadline

    def read(self, max_bytes: int, timeout: float | None = None) -> bytes:
        return self.stream.read(max_bytes, get_remaining_seconds(self.deadline))

    def write(self, buffer: bytes, timeout: float | None = None) -> None:
        self.stream.write(buffer, get_remaining_seconds(self.deadline))

    def close(self) -> None:
        self.stream.close()

    def start_tls(
        self,
        ssl_context: ssl.SSLContext,
        server_hostname: str | None = None,
        timeout: float | None = None,
    ) -> httpcore.NetworkStream:
        remaining_seconds = get_remaining_seconds(self.deadline)
        stream = self.stream.start_tls(ssl_context, server_hostname, remaining_seconds)
        return DeadlineStream(stream, self.deadline)

    def get_extra_info(self, info: str) -> Any:
        return self.stream.get_extra_info(info)


class PublicNetworkBackend(httpcore.NetworkBackend):
    """Connects to an address that it has checked. TLS still verifies the URL's host name."""

    def __init__(self, deadline: float) -> None:
        self.deadline = deadline

    def connect_tcp(self, host: str, port: int, *_args: Any, **_options: Any) -> DeadlineStream:
        for address in resolve_public_addresses(host, port):
            timeout = min(CONNECT_TIMEOUT_SECONDS, get_remaining_seconds(self.deadline))
            try:
                stream = httpcore.SyncBackend().connect_tcp(address, port, timeout)
            except (httpcore.ConnectError, httpcore.ConnectTimeout):
                continue
            return DeadlineStream(stream, self.deadline)
        raise httpcore.ConnectError


def read_body(chunks: Iterable[bytes], *, is_compressed: bool, max_byte_count: int) -> bytes:
    """Decompresses here because httpx's decoder has no limit on its output."""
    decompressor = zlib.decompressobj(GZIP_WINDOW_BITS)
    body = bytearray()
    for chunk in chunks:
        max_length = max_byte_count + 1 - len(body)
        body += decompressor.decompress(chunk, max_length) if is_compressed else chunk
        if len(body) + len(decompressor.unused_data) > max_byte_count:
            raise PermanentError(
                f"response exceeds max_byte_count={max_byte_count}", reason="response_too_large"
            )
    return bytes(body)


class PublicTransport(httpx.BaseTransport):
    """Opens a checked connection for each request and returns its complete, decoded response."""

    def __init__(self, *, deadline: float, max_byte_count: int) -> None:
        self.backend = PublicNetworkBackend(deadline)
        self.max_byte_count = max_byte_count

    def handle_request(self, request: httpx.Request) -> httpx.Response:
        url = request.url
        is_valid_port = url.port is None or 0 < url.port <= MAX_PORT
        if url.scheme not in ("http", "https") or not url.raw_host or not is_valid_port:
            raise httpx.InvalidURL("scheme, host or port is invalid")
        target = httpcore.URL(
            scheme=url.raw_scheme, host=url.raw_host, port=url.port, target=url.raw_path
        )
        with (
            httpcore.ConnectionPool(get_ssl_context(), network_backend=self.backend) as pool,
            pool.stream(
                request.method, target, headers=request.headers.raw, content=request.read() or None
            ) as response,
        ):
            headers = httpx.Headers(response.headers)
            body = read_body(
                response.iter_stream(),
                is_compressed="gzip" in headers.pop("Content-Encoding", "").lower(),
                max_byte_count=self.max_byte_count,
            )
        return httpx.Response(response.status, headers=headers, content=body)


def may_forward_credentials(url: httpx.URL, next_url: httpx.URL) -> bool:
    is_same_address = (url.host, url.port) == (next_url.host, next_url.port)
    return is_same_address and next_url.scheme in (url.scheme, "https")


def send_public_request(
    method: str,
    url: str,
    *,
    headers: Mapping[str, str] | None = None,
    content: bytes | str | None = None,
    auth: httpx.Auth | tuple[str, str] | None = None,
    max_byte_count: int = MAX_BYTE_COUNT,
    timeout_seconds: float = TOTAL_TIMEOUT_SECONDS,
) -> httpx.Response:
    """Sends a repeatable request and returns the final response, whatever its status.

    A redirect keeps `method` and `content`, as WebDAV discovery requires, and drops `auth` when it
    leaves the origin. Raises `PermanentError` (`invalid_url`, `address_not_public`,
    `response_too_large`, `too_many_redirects`) or `RetryableError` (`host_not_found`, `timeout`,
    `provider_unavailable`).
    """
    deadline = time.monotonic() + timeout_seconds
    client = httpx.Client(
        transport=PublicTransport(deadline=deadline, max_byte_count=max_byte_count),
        headers={"User-Agent": USER_AGENT, "Accept-Encoding": "gzip"},
        trust_env=False,
    )
    try:
        with client:
            for _ in range(MAX_REDIRECT_COUNT + 1):
                response = client.request(method, url, headers=headers, content=content, auth=auth)
                if response.next_request is None:
                    return response
                if not may_forward_credentials(response.url, response.next_request.url):
                    auth = None
                url = str(response.next_request.url)
    # The messages omit the URL, because a private calendar's URL is a secret.
    except (httpx.InvalidURL, httpx.RemoteProtocolError, ValueError):
        raise PermanentError("url is not a valid HTTP(S) URL", reason="invalid_url") from None
    except httpcore.TimeoutException:
        message = f"{method} exceeded timeout_seconds={timeout_seconds}"
        raise RetryableError(message, reason="timeout") from None
    except (httpcore.NetworkError, httpcore.ProtocolError, httpx.HTTPError, zlib.error) as error:
        raise RetryableError(f"{method} failed with {type(error).__name__}") from None
    raise PermanentError(
        f"redirects exceed MAX_REDIRECT_COUNT={MAX_REDIRECT_COUNT}", reason="too_many_redirects"
    )
