"""Every connection goes to this module's own loopback server; a fake resolver does the rest."""

import gzip
import time
from contextlib import suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread

import pytest

from weekvoice.integrations import public_addresses
from weekvoice.integrations.errors import ProviderError
from weekvoice.integrations.public_addresses import connect_public_socket, is_public_address
from weekvoice.integrations.public_http import send_public_request


class Handler(BaseHTTPRequestHandler):
    def send_reply(self, status, body=b"", headers=()):
        self.send_response(status)
        for name, value in (*headers, ("Content-Length", len(body))):
            self.send_header(name, value)
        self.end_headers()
        self.wfile.write(body)

    def send_slow_headers(self):
        with suppress(OSError):
            self.wfile.write(b"HTTP/1.1 200 OK\r\nX-Slow: ")
            for _ in range(200):
                self.wfile.write(b"a")
                time.sleep(0.05)

    def do_GET(self):
        body = self.rfile.read(int(self.headers.get("Content-Length", 0)))
        self.server.requests.append((self.command, self.headers, body))
        path, _, query = self.path.partition("?")
        match path:
            case "/redirect":
                self.send_reply(302, headers=[("Location", query or "/redirect")])
            case "/gzip":
                body = gzip.compress(b"a" * int(query))
                self.send_reply(200, body, [("Content-Encoding", "gzip")])
            case "/slow":
                self.send_slow_headers()
            case _:
                self.send_reply(200, b"content")

    def do_PROPFIND(self):
        self.do_GET()

    def log_message(self, *_args):
        pass


@pytest.fixture
def server(settings, monkeypatch):
    """Every host name resolves to this server, but only `allowed.test` and `cdn.test` may."""
    with ThreadingHTTPServer(("127.0.0.1", 0), Handler) as http_server:
        port = http_server.server_port
        http_server.requests = []
        http_server.url = f"http://allowed.test:{port}"
        settings.PRIVATE_ADDRESS_ALLOWLIST = [f"allowed.test:{port}", f"cdn.test:{port}"]
        monkeypatch.setattr(public_addresses, "resolve_host", lambda _host, _port: ["127.0.0.1"])
        Thread(target=http_server.serve_forever, args=(0.01,), daemon=True).start()
        yield http_server
        http_server.shutdown()


def get_failure_reason(url, **options):
    with pytest.raises(ProviderError) as error_info:
        send_public_request("GET", url, **options)
    return error_info.value.reason


@pytest.mark.parametrize(
    "address",
    [
        *("127.0.0.1", "0.0.0.0", "10.1.2.3", "172.16.0.1", "192.168.1.1", "169.254.1.1"),
        *("100.64.0.1", "192.0.0.100", "224.0.0.1", "::1", "fd00::1", "fe80::1"),
        *("::ffff:10.1.2.3", "64:ff9b::a01:203", "2002:a01:203::"),
    ],
)
def test_is_public_address_rejects_special_ranges(address):
    assert not is_public_address(address)


@pytest.mark.parametrize("address", ["93.184.215.14", "2606:2800:21f:cb07::1"])
def test_is_public_address_accepts_global_unicast(address):
    assert is_public_address(address)


def test_resolution_refuses_host_with_one_private_address(monkeypatch):
    addresses = ["93.184.215.14", "10.1.2.3"]
    monkeypatch.setattr(public_addresses, "resolve_host", lambda _host, _port: addresses)

    with pytest.raises(ProviderError, match="non-public"):
        public_addresses.resolve_public_addresses("mixed.test", 443)


def test_allowlist_does_not_cover_another_port(server):
    with pytest.raises(ProviderError, match="non-public"):
        public_addresses.resolve_public_addresses("allowed.test", server.server_port + 1)


def test_request_connects_to_checked_address_with_original_host_header(server):
    response = send_public_request("GET", server.url)

    [(_method, headers, _body)] = server.requests
    assert (response.text, headers["Host"]) == ("content", f"allowed.test:{server.server_port}")


def test_request_to_private_address_is_not_sent(server):
    reason = get_failure_reason(f"http://other.test:{server.server_port}")

    assert (reason, server.requests) == ("address_not_public", [])


def test_socket_to_private_address_is_refused(server):
    with pytest.raises(ProviderError, match="non-public"):
        connect_public_socket("other.test", server.server_port, timeout_seconds=5)


def test_redirect_to_private_address_is_not_followed(server):
    reason = get_failure_reason(f"{server.url}/redirect?http://other.test:{server.server_port}")

    assert (reason, len(server.requests)) == ("address_not_public", 1)


def test_redirect_keeps_method_and_content(server):
    send_public_request("PROPFIND", f"{server.url}/redirect?/calendars", content=b"<propfind/>")

    method, _headers, body = server.requests[1]
    assert (method, body) == ("PROPFIND", b"<propfind/>")


def test_redirect_to_another_host_drops_credentials(server):
    url = f"{server.url}/redirect?http://cdn.test:{server.server_port}"

    send_public_request("GET", url, auth=("user", "password"))

    assert ["Authorization" in headers for _, headers, _ in server.requests] == [True, False]


def test_redirect_loop_ends(server):
    assert get_failure_reason(f"{server.url}/redirect") == "too_many_redirects"


def test_compressed_body_at_size_limit_is_decoded(server):
    response = send_public_request("GET", f"{server.url}/gzip?1000", max_byte_count=1000)

    assert response.content == b"a" * 1000


def test_size_limit_applies_to_decoded_body(server):
    reason = get_failure_reason(f"{server.url}/gzip?100000", max_byte_count=1000)

    assert reason == "response_too_large"


def test_timeout_covers_response_that_arrives_byte_by_byte(server):
    assert get_failure_reason(f"{server.url}/slow", timeout_seconds=0.3) == "timeout"


@pytest.mark.usefixtures("server")
@pytest.mark.parametrize(
    "url", ["ftp://other.test/a", "other.test", "http://", "http://other.test:99999", "http://[x]"]
)
def test_malformed_url_is_refused(url):
    assert get_failure_reason(url) == "invalid_url"
